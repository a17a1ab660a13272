import { clamp } from "../math/numbers";
import {
  getAngleDeltaDeg,
  getBearingDeg,
  getDistanceM,
  interpolatePosition,
  type LatLng,
} from "./coordinates";

/** A line with the distance from its start to each vertex. */
export interface MeasuredLine {
  positions: readonly LatLng[];
  distancesM: readonly number[];
  lengthM: number;
}

export function measureLine(positions: readonly LatLng[]): MeasuredLine {
  let lengthM = 0;
  const distancesM = positions.map((position, index) => {
    if (index > 0) lengthM += getDistanceM(positions[index - 1], position);
    return lengthM;
  });
  return { positions, distancesM, lengthM };
}

/** Returns the index of the segment that contains `distanceM`, clamped to the line. */
export function findSegmentIndex(
  { distancesM }: MeasuredLine,
  distanceM: number,
): number {
  let low = 0;
  let high = distancesM.length - 2;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (distancesM[middle] <= distanceM) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Returns the position at `distanceM` from the start, clamped to the line. */
export function getPositionAt(line: MeasuredLine, distanceM: number): LatLng {
  const index = findSegmentIndex(line, distanceM);
  const segmentM = line.distancesM[index + 1] - line.distancesM[index];
  if (!(segmentM > 0)) return line.positions[index];
  const fraction = (distanceM - line.distancesM[index]) / segmentM;
  return interpolatePosition(
    line.positions[index],
    line.positions[index + 1],
    clamp(fraction, 0, 1),
  );
}

/** Returns the bearing from the position at `fromM` to that at `toM`. */
export function getChordBearingDeg(
  line: MeasuredLine,
  fromM: number,
  toM: number,
): number {
  return getBearingDeg(getPositionAt(line, fromM), getPositionAt(line, toM));
}

/** Returns the clockwise change from the line's direction over `chordM` before `fromM` to that after `toM`. */
export function getTurnDeg(
  line: MeasuredLine,
  fromM: number,
  toM: number,
  chordM: number,
): number {
  return getAngleDeltaDeg(
    getChordBearingDeg(line, fromM - chordM, fromM),
    getChordBearingDeg(line, toM, toM + chordM),
  );
}

/** Returns the direction of the line at `distanceM` from its start. */
export function getBearingAt(line: MeasuredLine, distanceM: number): number {
  return getChordBearingDeg(line, distanceM - 1, distanceM + 1);
}

/** Returns the part of `line` between `fromM` and `toM`. */
export function sliceLine(
  line: MeasuredLine,
  fromM: number,
  toM: number,
): LatLng[] {
  return [
    getPositionAt(line, fromM),
    ...line.positions.slice(
      findSegmentIndex(line, fromM) + 1,
      findSegmentIndex(line, toM) + 1,
    ),
    getPositionAt(line, toM),
  ];
}
