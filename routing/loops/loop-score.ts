/** What makes a loop good. A score is a cost per metre, so lower is better. */

/** Slightly inside ±10%, which must also hold for the rounded distance. */
export const MAX_DISTANCE_ERROR = 0.098;
export const MAX_OVERLAP_SHARE = 0.685;
/** Lines closer than this are the same street, as are a street's two sidewalks. */
export const SAME_STREET_DISTANCE_M = 15;

const DISTANCE_ERROR_WEIGHT = 9;
const ROUNDNESS_WEIGHT = 3;
const ROUNDNESS_SATURATION = 0.4;
export const REPEAT_WEIGHT = 5;
const OVERLAP_WEIGHT = 0.8;
const UTURN_SCORE = 0.5;
const SELF_CROSSING_SCORE = 0.2;

export function getDistanceError(lengthM: number, targetM: number): number {
  return Math.abs(lengthM / targetM - 1);
}

/** Returns the isoperimetric quotient: 1 for a circle and 0 for an out-and-back. */
export function getRoundness(areaM2: number, lengthM: number): number {
  return (4 * Math.PI * Math.abs(areaM2)) / (lengthM * lengthM);
}

/** Scores the measures that are sums over links, which the path trees provide. */
export function estimateScore(
  lengthM: number,
  cost: number,
  areaM2: number,
  targetM: number,
): number {
  const roundness = getRoundness(areaM2, lengthM);
  return (
    cost / lengthM +
    DISTANCE_ERROR_WEIGHT * getDistanceError(lengthM, targetM) -
    // The gain levels off, so that a loop that is round enough does not leave a park to get rounder.
    (ROUNDNESS_WEIGHT * roundness) / (1 + roundness / ROUNDNESS_SATURATION)
  );
}

/** Scores the faults that appear only when a loop is traced. */
export function getFaultScore(
  uturnCount: number,
  selfCrossingCount: number,
): number {
  return UTURN_SCORE * uturnCount + SELF_CROSSING_SCORE * selfCrossingCount;
}

/** Sharing a few streets with another option is harmless, so the score grows quadratically. */
export function getOverlapScore(overlapShare: number): number {
  return (OVERLAP_WEIGHT * overlapShare * overlapShare) / MAX_OVERLAP_SHARE;
}
