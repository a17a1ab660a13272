import {
  getAngleDeltaDeg,
  getBearingDeg,
  getDistanceM,
  type LatLng,
} from "../geo/coordinates";
import { getPositionAt, type MeasuredLine } from "../geo/measured-line";
import { matchPosition } from "./line-matching";
import type { Motion } from "./motion";

const RELATIVE_DIRECTIONS = ["ahead", "right", "behind", "left"] as const;
export type RelativeDirection = (typeof RELATIVE_DIRECTIONS)[number];

/** The cost of each skipped metre, which keeps a loop's last leg from being the target on its first. */
const SKIP_WEIGHT = 0.05;
const COARSE_SAMPLE_COUNT = 32;
/** Covers the difference between great-circle and tangent-plane distances. */
const COST_BOUND_FACTOR = 1.05;

/** The way to the nearest point ahead on the route. */
export interface Rejoin {
  position: LatLng;
  progressM: number;
  distanceM: number;
  bearingDeg: number;
  /** `null` while the athlete's heading is unknown. */
  relativeDirection: RelativeDirection | null;
}

/** Bounds the best cost from a few points, so that the exact search can skip most segments. */
function getCostBoundM(
  line: MeasuredLine,
  fromM: number,
  position: LatLng,
): number {
  let boundM = Infinity;
  for (let index = 0; index <= COARSE_SAMPLE_COUNT; index++) {
    const skippedM = ((line.lengthM - fromM) * index) / COARSE_SAMPLE_COUNT;
    if (SKIP_WEIGHT * skippedM > boundM) break;
    boundM = Math.min(
      boundM,
      getDistanceM(position, getPositionAt(line, fromM + skippedM)) +
        SKIP_WEIGHT * skippedM,
    );
  }
  return boundM * COST_BOUND_FACTOR;
}

export function findRejoin(
  line: MeasuredLine,
  fromM: number,
  { fix, headingDeg }: Motion,
): Rejoin {
  const { progressM } = matchPosition(line, fix, {
    fromM,
    toM: line.lengthM,
    expectedM: fromM,
    deviationWeight: SKIP_WEIGHT,
    headingDeg: null,
    maxCostM: getCostBoundM(line, fromM, fix),
  });
  const position = getPositionAt(line, progressM);
  const bearingDeg = getBearingDeg(fix, position);
  return {
    position,
    progressM,
    distanceM: getDistanceM(fix, position),
    bearingDeg,
    relativeDirection:
      headingDeg === null
        ? null
        : RELATIVE_DIRECTIONS[
            (Math.round(getAngleDeltaDeg(headingDeg, bearingDeg) / 90) + 4) % 4
          ],
  };
}
