import * as L from "leaflet";
import type { MapMarker } from "@/lib/map/map-scene";
import { sendToHost } from "../host-channel";
import { glideMarker } from "../motion";

/** From the lowest kind to the topmost. */
const KIND_ORDER: MapMarker["kind"][] = [
  "finish",
  "start",
  "landmark",
  "position",
  "option",
  "snapPoint",
  "athlete",
  "cursor",
];
/** Larger than a view's height, by which Leaflet orders markers of one level. */
const Z_INDEX_STEP = 10_000;
const TOUCH_TARGET_SIZE = 44;

/** Fills `element` for `marker`; map-page.css gives each kind its shape. Text is never parsed as HTML. */
function renderMarker(element: HTMLElement, marker: MapMarker): void {
  const symbol = element.querySelector<HTMLElement>(".symbol")!;
  const label = element.querySelector(".label")!;
  const headingDeg =
    "headingDeg" in marker ? (marker.headingDeg ?? null) : null;
  symbol.textContent = "number" in marker ? String(marker.number) : "";
  label.textContent = "label" in marker ? marker.label : "";
  element.style.setProperty(
    "--color",
    ("color" in marker && marker.color) || null,
  );
  element.style.setProperty("--heading", `${headingDeg ?? 0}deg`);
  element.classList.toggle("has-heading", headingDeg !== null);
  element.classList.toggle(
    "is-selected",
    "isSelected" in marker && !!marker.isSelected,
  );
  element.classList.toggle(
    "has-error",
    "hasError" in marker && !!marker.hasError,
  );
  element.classList.toggle("is-stale", "isStale" in marker && !!marker.isStale);
  element.ariaLabel = marker.accessibilityLabel ?? null;
  if (marker.accessibilityLabel) element.role ??= "img";
  Object.assign(element.dataset, {
    markerId: marker.id,
    kind: marker.kind,
    lat: marker.position.lat,
    lng: marker.position.lng,
  });
}

export class MarkerOverlay {
  private markersByKey = new Map<string, L.Marker>();
  private draggedMarker: L.Marker | undefined;

  constructor(private readonly map: L.Map) {}

  setMarkers(markers: readonly MapMarker[]): void {
    const previousMarkers = this.markersByKey;
    this.markersByKey = new Map();
    for (const marker of markers) {
      const { id, kind, position } = marker;
      const key = `${kind}/${id}`;
      const drawnMarker = previousMarkers.get(key) ?? this.createMarker(marker);
      previousMarkers.delete(key);
      this.markersByKey.set(key, drawnMarker);
      renderMarker(drawnMarker.getElement()!, marker);
      const isSelected = kind === "option" && marker.isSelected;
      drawnMarker.setZIndexOffset(
        (KIND_ORDER.indexOf(kind) + (isSelected ? 0.5 : 0)) * Z_INDEX_STEP,
      );
      if (
        drawnMarker === this.draggedMarker ||
        drawnMarker.getLatLng().equals(position)
      )
        continue;
      if (kind === "position" || kind === "athlete")
        glideMarker(drawnMarker, position);
      else drawnMarker.setLatLng(position);
    }
    for (const drawnMarker of previousMarkers.values()) drawnMarker.remove();
  }

  private createMarker({ id: markerId, kind, position }: MapMarker): L.Marker {
    const isPressable = kind === "option" || kind === "snapPoint";
    const reportPress = (): void =>
      sendToHost({ type: "markerPress", markerId });
    const marker = L.marker(position, {
      icon: L.divIcon({
        className: "marker",
        html: '<div class="symbol"></div><div class="label" dir="auto"></div>',
        iconSize: [TOUCH_TARGET_SIZE, TOUCH_TARGET_SIZE],
      }),
      interactive: isPressable,
      keyboard: isPressable,
      autoPanOnFocus: false,
      draggable: kind === "snapPoint",
    });
    marker.on({
      click: reportPress,
      keypress: ({ originalEvent: { key } }) => {
        if (key === "Enter" || key === " ") reportPress();
      },
      dragstart: () => (this.draggedMarker = marker),
      dragend: () => {
        this.draggedMarker = undefined;
        sendToHost({
          type: "markerDragEnd",
          markerId,
          position: marker.getLatLng().wrap(),
        });
      },
    });
    return marker.addTo(this.map);
  }
}
