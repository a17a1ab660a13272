import { ELEVATION_SPACING_M } from "../elevation/profile";
import { clamp, getMean } from "../math/numbers";
import type { NoiseEstimate } from "./noise";

const SMOOTHING_SAMPLE_COUNT = 3;
const MIN_HYSTERESIS_M = 3;
const MAX_HYSTERESIS_M = 20;
const HYSTERESIS_M_PER_NOISE_M = 25;

/** Sums climb from device altitudes: a mean every 25 m, 3-point smoothing, then hysteresis. */
export interface ClimbFilter {
  climbM: number;
  intervalStartM: number;
  altitudeSumM: number;
  altitudeCount: number;
  recentMeansM: readonly number[];
  /** The highest altitude of the current ascent or the lowest of the current descent. */
  extremeM: number;
  isAscending: boolean;
}

/** Creates a filter that continues from `climbM` at `distanceM`, with no altitude history. */
export function createClimbFilter(
  climbM: number,
  distanceM: number,
): ClimbFilter {
  return {
    climbM,
    intervalStartM: distanceM,
    altitudeSumM: 0,
    altitudeCount: 0,
    recentMeansM: [],
    extremeM: Infinity,
    isAscending: false,
  };
}

function applyHysteresis(
  filter: ClimbFilter,
  altitudeM: number,
  hysteresisM: number,
): ClimbFilter {
  const riseM = altitudeM - filter.extremeM;
  const isReversal = filter.isAscending !== riseM > 0;
  if (isReversal && Math.abs(riseM) < hysteresisM) return filter;
  return {
    ...filter,
    climbM: filter.climbM + Math.max(0, riseM),
    extremeM: altitudeM,
    isAscending: riseM > 0,
  };
}

export function addAltitude(
  filter: ClimbFilter,
  altitudeM: number,
  distanceM: number,
  noise: NoiseEstimate,
): ClimbFilter {
  const altitudeSumM = filter.altitudeSumM + altitudeM;
  const altitudeCount = filter.altitudeCount + 1;
  if (distanceM - filter.intervalStartM < ELEVATION_SPACING_M) {
    return { ...filter, altitudeSumM, altitudeCount };
  }
  const recentMeansM = [
    ...filter.recentMeansM,
    altitudeSumM / altitudeCount,
  ].slice(-SMOOTHING_SAMPLE_COUNT);
  const next = {
    ...filter,
    intervalStartM: distanceM,
    altitudeSumM: 0,
    altitudeCount: 0,
    recentMeansM,
  };
  if (recentMeansM.length < SMOOTHING_SAMPLE_COUNT) return next;
  return applyHysteresis(
    next,
    getMean(recentMeansM),
    clamp(
      HYSTERESIS_M_PER_NOISE_M * noise.altitudeM,
      MIN_HYSTERESIS_M,
      MAX_HYSTERESIS_M,
    ),
  );
}
