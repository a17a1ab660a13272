import type { LatLng } from "../geo/coordinates";
import { simplifyLines } from "../geo/simplify-lines";
import { getSum } from "../math/numbers";
import type { TrackNode } from "./track";

const MIN_SPACING_M = 8;
/** The spacing grows with the distance, so that a long workout rarely needs simplifying. */
const SPACING_DISTANCE_SHARE = 1 / 3000;
const MAX_TRAIL_POINT_COUNT = 1500;

/** A bounded copy of the track for the live map, with one line per segment. */
export interface Trail {
  lines: LatLng[][];
  lastNode: TrackNode | null;
}

export const EMPTY_TRAIL: Trail = { lines: [], lastNode: null };

export function extendTrail(trail: Trail, track: TrackNode | null): Trail {
  if (!track) return trail;
  const { lastNode } = trail;
  const spacingM = Math.max(
    MIN_SPACING_M,
    SPACING_DISTANCE_SHARE * track.distanceM,
  );
  const isSameSegment = lastNode?.segmentIndex === track.segmentIndex;
  if (isSameSegment && track.distanceM - lastNode.distanceM < spacingM)
    return trail;

  const lines = trail.lines.slice();
  const openLine = (isSameSegment && lines.pop()) || [];
  lines.push(openLine.concat({ lat: track.fix.lat, lng: track.fix.lng }));
  const isFull =
    getSum(lines.map((line) => line.length)) > MAX_TRAIL_POINT_COUNT;
  return {
    lines: isFull ? simplifyLines(lines, MAX_TRAIL_POINT_COUNT / 2) : lines,
    lastNode: track,
  };
}
