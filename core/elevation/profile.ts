import { clamp, interpolate } from "../math/numbers";

/**
 * A route's `elevations[i]` lies `i × ELEVATION_SPACING_M` from its start. The last
 * sample lies at the route's end, so the final interval can be shorter.
 */
export const ELEVATION_SPACING_M = 25;
/** The range of elevations on land. */
export const MIN_ELEVATION_M = -500;
export const MAX_ELEVATION_M = 9000;

const GRADE_WINDOW_M = 100;
const GRADE_WINDOW_INTERVAL_COUNT = GRADE_WINDOW_M / ELEVATION_SPACING_M;

export function getElevationSampleCount(lengthM: number): number {
  return Math.ceil(lengthM / ELEVATION_SPACING_M) + 1;
}

/** Applies a 3-point moving average. The first and last samples are kept. */
export function smoothElevations(elevations: readonly number[]): number[] {
  return elevations.map((elevationM, index) =>
    index === 0 || index === elevations.length - 1
      ? elevationM
      : (elevations[index - 1] + elevationM + elevations[index + 1]) / 3,
  );
}

/** Sums the positive differences after 3-point smoothing. */
export function getClimbM(elevations: readonly number[]): number {
  const smoothed = smoothElevations(elevations);
  let climbM = 0;
  for (let index = 1; index < smoothed.length; index++) {
    climbM += Math.max(0, smoothed[index] - smoothed[index - 1]);
  }
  return climbM;
}

/** Returns the signed grade over the 100 m around sample `index`. */
export function getGradePct(
  elevations: readonly number[],
  index: number,
): number {
  const intervalCount = Math.min(
    GRADE_WINDOW_INTERVAL_COUNT,
    elevations.length - 1,
  );
  if (intervalCount < 1) return 0;
  const firstIndex = clamp(
    index - (intervalCount >> 1),
    0,
    elevations.length - 1 - intervalCount,
  );
  const riseM = elevations[firstIndex + intervalCount] - elevations[firstIndex];
  return (100 * riseM) / (intervalCount * ELEVATION_SPACING_M);
}

/** Returns the steepest uphill grade over 100 m. */
export function getMaxGradePct(elevations: readonly number[]): number {
  let maxGradePct = 0;
  for (let index = 0; index < elevations.length; index++) {
    maxGradePct = Math.max(maxGradePct, getGradePct(elevations, index));
  }
  return maxGradePct;
}

/** Interpolates the elevation at `distanceM` on a route of `lengthM`, clamped to the route. */
export function getElevationAt(
  elevations: readonly number[],
  lengthM: number,
  distanceM: number,
): number {
  const index = clamp(
    Math.floor(distanceM / ELEVATION_SPACING_M),
    0,
    elevations.length - 2,
  );
  const startM = index * ELEVATION_SPACING_M;
  const intervalM = Math.min(ELEVATION_SPACING_M, lengthM - startM);
  const fraction =
    intervalM > 0 ? clamp((distanceM - startM) / intervalM, 0, 1) : 1;
  return interpolate(elevations[index], elevations[index + 1], fraction);
}
