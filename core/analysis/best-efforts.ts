import { interpolate, roundTo } from "../math/numbers";
import {
  BEST_EFFORT_KINDS,
  type Activity,
  type BestEffortKind,
} from "../schemas/activity";
import type { TrackPoint } from "../schemas/track";
import { METERS_PER_DISTANCE_UNIT } from "../units/conversion";
import { restoreSlowMovementTime } from "./slow-movement";

export const BEST_EFFORT_DISTANCES_M: Record<BestEffortKind, number> = {
  "1k": 1000,
  mile: METERS_PER_DISTANCE_UNIT.mi,
  "5k": 5000,
  "10k": 10_000,
  half: 21_097.5,
  marathon: 42_195,
};

/** Returns `Infinity` for a track shorter than `effortM`. */
function findFastestSec(
  points: readonly TrackPoint[],
  effortM: number,
): number {
  let fastestSec = Infinity;
  let startIndex = 0;
  for (const end of points) {
    const startM = end.distanceM - effortM;
    if (startM < points[0].distanceM) continue;
    while (points[startIndex + 1].distanceM <= startM) startIndex++;
    const before = points[startIndex];
    const after = points[startIndex + 1];
    const fraction =
      (startM - before.distanceM) / (after.distanceM - before.distanceM);
    fastestSec = Math.min(
      fastestSec,
      end.movingSec - interpolate(before.movingSec, after.movingSec, fraction),
    );
  }
  return fastestSec;
}

/** Returns the shortest moving time over each standard distance that the track covers. */
export function getBestEffortsSec(
  points: readonly TrackPoint[],
): Activity["bestEffortsSec"] {
  const timedPoints = restoreSlowMovementTime(points);
  const effortsSec: Activity["bestEffortsSec"] = {};
  for (const kind of BEST_EFFORT_KINDS) {
    const fastestSec = roundTo(
      findFastestSec(timedPoints, BEST_EFFORT_DISTANCES_M[kind]),
      1,
    );
    if (fastestSec > 0 && fastestSec < Infinity) effortsSec[kind] = fastestSec;
  }
  return effortsSec;
}
