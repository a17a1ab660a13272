import {
  getAngleDeltaDeg,
  getBearingDeg,
  type LatLng,
} from "../geo/coordinates";
import { getPositionAt, type MeasuredLine } from "../geo/measured-line";
import { matchPosition } from "./line-matching";
import type { Motion } from "./motion";

const RELATIVE_DIRECTIONS = ["ahead", "right", "behind", "left"] as const;
export type RelativeDirection = (typeof RELATIVE_DIRECTIONS)[number];

/** The cost of each skipped metre, which keeps a loop's last leg from being the target on its first. */
const SKIP_WEIGHT = 0.05;

/** The way to the nearest point ahead on the route. */
export interface Rejoin {
  position: LatLng;
  progressM: number;
  distanceM: number;
  bearingDeg: number;
  /** `null` while the athlete's heading is unknown. */
  relativeDirection: RelativeDirection | null;
}

export function findRejoin(
  line: MeasuredLine,
  fromM: number,
  { fix, headingDeg }: Motion,
): Rejoin {
  const { progressM, offsetM } = matchPosition(line, fix, {
    fromM,
    toM: line.lengthM,
    expectedM: fromM,
    deviationWeight: SKIP_WEIGHT,
    headingDeg: null,
  });
  const position = getPositionAt(line, progressM);
  const bearingDeg = getBearingDeg(fix, position);
  return {
    position,
    progressM,
    distanceM: offsetM,
    bearingDeg,
    relativeDirection:
      headingDeg === null
        ? null
        : RELATIVE_DIRECTIONS[
            (Math.round(getAngleDeltaDeg(headingDeg, bearingDeg) / 90) + 4) % 4
          ],
  };
}
