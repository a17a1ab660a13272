import {
  getAngleDeltaDeg,
  getDistanceM,
  RADIANS_PER_DEGREE,
} from "@roundway/core/geo/coordinates";
import {
  getChordBearingDeg,
  getPositionAt,
  getTurnDeg,
  type MeasuredLine,
} from "@roundway/core/geo/measured-line";

/** The length of line over which a direction is measured. */
const DIRECTION_CHORD_M = 20;

/** Returns the clockwise change between the line's directions before `fromM` and after `toM`. */
export function measureTurnDeg(
  line: MeasuredLine,
  fromM: number,
  toM: number,
  chordM = DIRECTION_CHORD_M,
): number {
  return getTurnDeg(line, fromM, toM, chordM);
}

/** Returns how far to the right of its direction before `fromM` the line lies at `toM`. */
export function measureOffsetM(
  line: MeasuredLine,
  fromM: number,
  toM: number,
): number {
  const angleDeg = getAngleDeltaDeg(
    getChordBearingDeg(line, fromM - DIRECTION_CHORD_M, fromM),
    getChordBearingDeg(line, fromM, toM),
  );
  return (
    Math.sin(angleDeg * RADIANS_PER_DEGREE) *
    getDistanceM(getPositionAt(line, fromM), getPositionAt(line, toM))
  );
}
