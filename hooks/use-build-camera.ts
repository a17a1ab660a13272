import { padBounds } from "@roundway/core/geo/bounds";
import { getBounds, type LatLng } from "@roundway/core/geo/coordinates";
import { useState } from "react";
import type { MapCamera } from "@/lib/map/map-scene";
import type { BuildDraft } from "@/lib/route-builder/draft";
import { useBuildDraft } from "./use-build-draft";
import { useRegions } from "./use-regions";

const START_ZOOM = 14.5;
const FIT_MARGIN_M = 150;

/** `start` stays centred on the start, `none` leaves the map where the user put it, and positions are fitted. */
type CameraTarget = "start" | "none" | LatLng[];

function getCameraTarget(
  { mode, landmark, snapPoints }: BuildDraft,
  start: LatLng | null,
): CameraTarget {
  if (mode === "snap" && snapPoints.length > 0) return snapPoints;
  return mode === "landmark" && landmark
    ? [landmark, start ?? landmark]
    : "start";
}

/** Reframes the map when the mode, start or landmark changes. A Snap tap or a dropped pin does not move it. */
export function useBuildCamera(position: LatLng | null): {
  camera: MapCamera | null;
  centerOnStart(): void;
} {
  const [draft] = useBuildDraft();
  const { data: regions } = useRegions();
  const { mode, landmark, customStart } = draft;
  const start = customStart ?? position;
  const inputKey = [mode, landmark?.id, start !== null].join();
  const [view, setView] = useState({
    inputKey,
    customStart,
    target: getCameraTarget(draft, start),
    requestId: 0,
  });
  if (view.inputKey !== inputKey || view.customStart !== customStart) {
    const isNewPin =
      customStart && !customStart.name && customStart !== view.customStart;
    setView({
      ...view,
      inputKey,
      customStart,
      target: isNewPin ? "none" : getCameraTarget(draft, start),
    });
  }

  const { target, requestId } = view;
  const center = start ?? regions?.at(0)?.start;
  let camera: MapCamera | null = null;
  if (Array.isArray(target))
    camera = {
      kind: "fit",
      bounds: padBounds(getBounds(target), FIT_MARGIN_M),
    };
  else if (target === "start" && center)
    camera = {
      kind: center === position ? "follow" : "center",
      position: { lat: center.lat, lng: center.lng },
      zoom: START_ZOOM,
      requestId,
    };
  return {
    camera,
    centerOnStart: () =>
      setView({ ...view, target: "start", requestId: requestId + 1 }),
  };
}
