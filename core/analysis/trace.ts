import type { LatLng } from "../geo/coordinates";
import { decodePolyline, encodePolyline } from "../geo/polyline";
import { simplifyLines } from "../geo/simplify-lines";
import type { TrackPoint } from "../schemas/track";

const DEFAULT_MAX_POINT_COUNT = 2000;
/** A point takes at most 12 characters, so the preview always fits its schema. */
const MAX_PREVIEW_POINT_COUNT = 150;

export function splitSegments(points: readonly TrackPoint[]): TrackPoint[][] {
  const segments: TrackPoint[][] = [];
  points.forEach((point, index) => {
    if (point.segmentIndex !== points[index - 1]?.segmentIndex)
      segments.push([]);
    segments[segments.length - 1].push(point);
  });
  return segments;
}

/** Returns one simplified line per segment. */
export function getTraceSegments(
  points: readonly TrackPoint[],
  maxPointCount = DEFAULT_MAX_POINT_COUNT,
): LatLng[][] {
  return simplifyLines(splitSegments(points), maxPointCount);
}

export function createPreviewPolyline(
  points: readonly LatLng[],
): string | null {
  return points.length < 2
    ? null
    : encodePolyline(simplifyLines([points], MAX_PREVIEW_POINT_COUNT)[0]);
}

/** Returns the lines of the track, or the preview while the track is unavailable. */
export function getActivityTrace(
  previewPolyline: string | null,
  points: readonly TrackPoint[] | undefined,
): LatLng[][] {
  if (points?.length) return getTraceSegments(points);
  return previewPolyline ? [decodePolyline(previewPolyline)] : [];
}
