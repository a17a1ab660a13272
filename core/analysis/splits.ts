import { interpolate } from "../math/numbers";
import type { TrackPoint } from "../schemas/track";
import type { Units } from "../schemas/user";
import { METERS_PER_DISTANCE_UNIT } from "../units/conversion";
import { getAverageHeartRate } from "./heart-rate";

/** A shorter remainder has no meaningful pace. */
const MIN_INTERVAL_M = 20;

/** A section of a track between two distances. */
export interface TrackInterval {
  startM: number;
  distanceM: number;
  movingSec: number;
  startAltM: number | null;
  endAltM: number | null;
  avgHr: number | null;
}

export interface Split {
  index: number;
  /** One kilometre or mile; the last split can be shorter. */
  distanceM: number;
  movingSec: number;
  paceSecPerKm: number;
  elevationChangeM: number | null;
  avgHr: number | null;
}

/** Divides a track into intervals of `intervalM`, interpolating at their limits. */
export function divideTrack(
  points: readonly TrackPoint[],
  intervalM: number,
): TrackInterval[] {
  const totalM = points.length > 1 ? points[points.length - 1].distanceM : 0;
  const intervals: TrackInterval[] = [];
  let index = 1;
  let startSec = 0;
  let startAltM = points[0]?.altM ?? null;
  for (let startM = 0; totalM - startM >= MIN_INTERVAL_M; startM += intervalM) {
    const endM = Math.min(startM + intervalM, totalM);
    const firstIndex = index - 1;
    while (points[index].distanceM < endM) index++;
    const before = points[index - 1];
    const after = points[index];
    const fraction =
      before.distanceM < endM
        ? (endM - before.distanceM) / (after.distanceM - before.distanceM)
        : 0;
    const endSec = interpolate(before.movingSec, after.movingSec, fraction);
    const endAltM =
      before.altM === null || after.altM === null
        ? (after.altM ?? before.altM)
        : interpolate(before.altM, after.altM, fraction);
    intervals.push({
      startM,
      distanceM: endM - startM,
      movingSec: endSec - startSec,
      startAltM,
      endAltM,
      avgHr: getAverageHeartRate(points.slice(firstIndex, index + 1)),
    });
    startSec = endSec;
    startAltM = endAltM;
  }
  return intervals;
}

export function getSplits(
  points: readonly TrackPoint[],
  units: Units,
): Split[] {
  return divideTrack(points, METERS_PER_DISTANCE_UNIT[units]).map(
    ({ distanceM, movingSec, startAltM, endAltM, avgHr }, index) => ({
      index,
      distanceM,
      movingSec,
      paceSecPerKm: (1000 * movingSec) / distanceM,
      elevationChangeM:
        startAltM === null || endAltM === null ? null : endAltM - startAltM,
      avgHr,
    }),
  );
}
