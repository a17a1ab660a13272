import type { LatLng } from "@roundway/core/geo/coordinates";
import { decodePolyline } from "@roundway/core/geo/polyline";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import type { MapEventHandlers, MapLine, MapMarker } from "@/lib/map/map-scene";
import { hasErrorCode } from "@/lib/route-builder/failures";
import { createPositionMarkers } from "@/lib/routes/route-scene";
import { usePalette } from "./use-app-theme";
import { useBuildDraft } from "./use-build-draft";
import type { SnapEditor } from "./use-snap-editor";

const SNAP_MARKER_PREFIX = "snap-point-";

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
