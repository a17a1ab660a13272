import { padBounds } from "@roundway/core/geo/bounds";
import { getBounds, type LatLng } from "@roundway/core/geo/coordinates";
import { decodePolyline } from "@roundway/core/geo/polyline";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import type {
  MapCamera,
  MapEventHandlers,
  MapLine,
  MapMarker,
} from "@/lib/map/map-scene";
import { hasErrorCode } from "@/lib/route-builder/failures";
import { createPositionMarkers } from "@/lib/routes/route-scene";
import { usePalette } from "./use-app-theme";
import { useBuildDraft } from "./use-build-draft";
import { useRegions } from "./use-regions";
import type { SnapEditor } from "./use-snap-editor";

const START_ZOOM = 14.5;
const FIT_MARGIN_M = 150;
const SNAP_MARKER_PREFIX = "snap-point-";

/** Frames the start, with the landmark or the Snap points that were there when the mode opened. Later taps and fixes do not reframe. */
export function useBuildCamera(position: LatLng | null): {
  camera: MapCamera | null;
  centerOnStart(): void;
} {
  const [{ mode, customStart, landmark, snapPoints }] = useBuildDraft();
  const { data: regions } = useRegions();
  const start = customStart ?? position;
  const subjectKey = JSON.stringify(
    mode === "snap" ? mode : [mode, customStart, landmark?.id, start !== null],
  );
  const [frame, setFrame] = useState({
    subjectKey: "",
    positions: [] as LatLng[],
    requestId: 0,
  });
  if (
    frame.subjectKey !== subjectKey ||
    (mode === "snap" && snapPoints.length === 0 && frame.positions.length > 0)
  ) {
    const landmarkPositions =
      mode === "landmark" && landmark ? [landmark, start ?? landmark] : [];
    setFrame({
      ...frame,
      subjectKey,
      positions: mode === "snap" ? snapPoints : landmarkPositions,
    });
  }

  const { positions, requestId } = frame;
  const center = start ?? regions?.at(0)?.start;
  let camera: MapCamera | null = null;
  if (positions.length > 0)
    camera = {
      kind: "fit",
      bounds: padBounds(getBounds(positions), FIT_MARGIN_M),
    };
  else if (center)
    camera = {
      kind: center === position ? "follow" : "center",
      position: { lat: center.lat, lng: center.lng },
      zoom: START_ZOOM,
      requestId,
    };
  return {
    camera,
    centerOnStart: () =>
      setFrame({ subjectKey, positions: [], requestId: requestId + 1 }),
  };
}

/** Returns what the Build screen draws on the map, with the handlers of its markers. */
export function useBuildScene(
  position: LatLng | null,
  snapEditor: SnapEditor,
): MapEventHandlers & { lines: MapLine[]; markers: MapMarker[] } {
  const { t } = useTranslation();
  const palette = usePalette();
  const [{ mode, customStart, landmark }] = useBuildDraft();
  const { route, error, displayedPoints } = snapEditor;
  const positions = useMemo(
    () => route && decodePolyline(route.polyline),
    [route],
  );
  const markers = createPositionMarkers(position);

  if (mode !== "snap") {
    if (customStart)
      markers.push({
        id: "start",
        kind: "start",
        position: customStart,
        accessibilityLabel: t("build.start.marker"),
      });
    if (mode === "landmark" && landmark)
      markers.push({
        id: "landmark",
        kind: "landmark",
        position: landmark,
        label: landmark.name,
      });
    return { lines: [], markers };
  }

  const failedIndex = hasErrorCode(error, "point_not_routable")
    ? error.details.pointIndex
    : undefined;
  const getPointIndex = (markerId: string): number =>
    Number(markerId.slice(SNAP_MARKER_PREFIX.length));
  return {
    lines: positions
      ? [
          {
            id: "snap-route",
            positions,
            color: palette.accent,
            variant: "selected",
            hasArrows: true,
          },
        ]
      : [],
    markers: markers.concat(
      displayedPoints.map((point, index) => ({
        id: SNAP_MARKER_PREFIX + index,
        kind: "snapPoint",
        position: point,
        number: index + 1,
        hasError: index === failedIndex,
        accessibilityLabel: t("build.snap.point", { number: index + 1 }),
      })),
    ),
    onPress: snapEditor.addPoint,
    onLongPress: snapEditor.addPoint,
    onMarkerPress: (markerId) =>
      snapEditor.removePoint(getPointIndex(markerId)),
    onMarkerDragEnd: (markerId, point) =>
      snapEditor.movePoint(getPointIndex(markerId), point),
  };
}
