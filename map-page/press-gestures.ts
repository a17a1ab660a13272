import * as L from "leaflet";

const LONG_PRESS_DURATION_MS = 500;

/** Reports taps and long presses on the map itself. A right click counts as a long press. */
export function subscribeToPresses(
  map: L.Map,
  onPress: (event: L.LeafletMouseEvent) => void,
  onLongPress: (position: L.LatLng) => void,
): void {
  const container = map.getContainer();
  let timer: number | undefined;
  let hasReportedLongPress = false;
  const cancelTimer = (): void => window.clearTimeout(timer);
  const reportLongPress = (event: MouseEvent): void => {
    const isOnControl = (event.target as Element).closest(
      ".leaflet-interactive",
    );
    // Android also fires `contextmenu` for a long touch.
    if (hasReportedLongPress || isOnControl) return;
    hasReportedLongPress = true;
    onLongPress(map.mouseEventToLatLng(event).wrap());
  };

  container.addEventListener("pointerdown", (event) => {
    cancelTimer();
    hasReportedLongPress = false;
    if (!event.isPrimary) return;
    timer = window.setTimeout(
      () => reportLongPress(event),
      LONG_PRESS_DURATION_MS,
    );
  });
  container.addEventListener("contextmenu", (event) => {
    event.preventDefault();
    reportLongPress(event);
  });
  L.DomEvent.on(container, "pointerup pointercancel pointerleave", cancelTimer);
  map.on("dragstart", cancelTimer);
  map.on("click", (event) => {
    if (!hasReportedLongPress) onPress(event);
  });
}
