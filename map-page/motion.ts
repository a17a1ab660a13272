import {
  getDistanceM,
  interpolatePosition,
  type LatLng,
} from "@roundway/core/geo/coordinates";
import type * as L from "leaflet";

export const GLIDE_DURATION_MS = 900;
/** A longer move is a relocation, not travel. */
const MAX_GLIDE_DISTANCE_M = 500;

const glideFrameIds = new WeakMap<L.Marker, number>();

export function isMotionAllowed(): boolean {
  return !matchMedia("(prefers-reduced-motion: reduce)").matches;
}

/** Moves `marker` with the easing of Leaflet's pan, so that a following camera keeps it centred. */
export function glideMarker(marker: L.Marker, target: LatLng): void {
  cancelAnimationFrame(glideFrameIds.get(marker) ?? 0);
  const origin = marker.getLatLng();
  if (
    !isMotionAllowed() ||
    getDistanceM(origin, target) > MAX_GLIDE_DISTANCE_M
  ) {
    marker.setLatLng(target);
    return;
  }
  const startMs = performance.now();
  const drawFrame = (): void => {
    const progress = Math.min(
      1,
      (performance.now() - startMs) / GLIDE_DURATION_MS,
    );
    marker.setLatLng(
      interpolatePosition(origin, target, 1 - (1 - progress) ** 2),
    );
    if (progress < 1)
      glideFrameIds.set(marker, requestAnimationFrame(drawFrame));
  };
  drawFrame();
}
