/** Geometry in projected metres. */
import { clamp } from "@roundway/core/math/numbers";

/** Interleaved x and y. */
export type Points = ArrayLike<number>;

type Box = [minX: number, minY: number, maxX: number, maxY: number];

/** Equals `Math.hypot`, which is several times slower in V8. */
export function getNorm(x: number, y: number): number {
  return Math.sqrt(x * x + y * y);
}

export function getBox(points: Points, paddingM = 0): Box {
  const box: Box = [Infinity, Infinity, -Infinity, -Infinity];
  for (let index = 0; index < points.length; index += 2) {
    box[0] = Math.min(box[0], points[index] - paddingM);
    box[1] = Math.min(box[1], points[index + 1] - paddingM);
    box[2] = Math.max(box[2], points[index] + paddingM);
    box[3] = Math.max(box[3], points[index + 1] + paddingM);
  }
  return box;
}

/** Returns the area of a line that is closed by its chord; counter-clockwise is positive. */
export function getSignedAreaM2(points: Points): number {
  let sum = 0;
  for (let index = 0; index < points.length; index += 2) {
    const next = (index + 2) % points.length;
    sum += points[index] * points[next + 1] - points[next] * points[index + 1];
  }
  return sum / 2;
}

/** Projects (x, y) on the segment that starts at `points[index]`. */
export function projectOnSegment(
  points: Points,
  index: number,
  x: number,
  y: number,
): { fraction: number; distanceM: number } {
  const segmentX = points[index + 2] - points[index];
  const segmentY = points[index + 3] - points[index + 1];
  const offsetX = x - points[index];
  const offsetY = y - points[index + 1];
  const squaredLength = segmentX * segmentX + segmentY * segmentY;
  const fraction =
    squaredLength > 0
      ? clamp((offsetX * segmentX + offsetY * segmentY) / squaredLength, 0, 1)
      : 0;
  return {
    fraction,
    distanceM: getNorm(
      offsetX - fraction * segmentX,
      offsetY - fraction * segmentY,
    ),
  };
}

/** Returns the points at `firstOffsetM + i × spacingM` along a line. */
export function samplePoints(
  points: Points,
  spacingM: number,
  firstOffsetM = 0,
): number[] {
  const samples: number[] = [];
  let nextM = firstOffsetM;
  let startM = 0;
  for (let index = 2; index < points.length; index += 2) {
    const deltaX = points[index] - points[index - 2];
    const deltaY = points[index + 1] - points[index - 1];
    const lengthM = getNorm(deltaX, deltaY);
    while (nextM < startM + lengthM) {
      const fraction = (nextM - startM) / lengthM;
      samples.push(
        points[index - 2] + fraction * deltaX,
        points[index - 1] + fraction * deltaY,
      );
      nextM += spacingM;
    }
    startM += lengthM;
  }
  return samples;
}
