import { getMean } from "@roundway/core/math/numbers";

/** Metres east and north of the start. */
export type Point = readonly [x: number, y: number];
export type Segment = [from: Point, to: Point];
/** Convex and counter-clockwise; the first vertex is not repeated. */
export type Polygon = Point[];

/** Points closer than this coincide. */
export const TOLERANCE_M = 0.01;

export function getLengthM(segment: Segment): number {
  const eastM = segment[1][0] - segment[0][0];
  const northM = segment[1][1] - segment[0][1];
  return Math.sqrt(eastM * eastM + northM * northM);
}

export function getPolarPoint(angleDeg: number, radiusM: number): Point {
  const angleRad = (angleDeg * Math.PI) / 180;
  return [radiusM * Math.cos(angleRad), radiusM * Math.sin(angleRad)];
}

/** Returns the point at `fraction` of `segment`, moved `leftM` to its left. */
export function getPointAlong(
  segment: Segment,
  fraction: number,
  leftM = 0,
): Point {
  const [[x, y], [toX, toY]] = segment;
  const leftFraction = leftM && leftM / getLengthM(segment);
  return [
    x + (toX - x) * fraction - (toY - y) * leftFraction,
    y + (toY - y) * fraction + (toX - x) * leftFraction,
  ];
}

/** Returns the signed distance of `point` from the infinite `line`; left is positive. */
export function getLeftOffsetM(line: Segment, point: Point): number {
  const from = line[0];
  const to = line[1];
  return (
    ((to[0] - from[0]) * (point[1] - from[1]) -
      (to[1] - from[1]) * (point[0] - from[0])) /
    getLengthM(line)
  );
}

/** Returns where `segment` crosses or touches the infinite `line`. */
export function intersectLine(segment: Segment, line: Segment): Point | null {
  const [fromM, toM] = segment.map((point) => getLeftOffsetM(line, point));
  if (Math.abs(fromM - toM) < TOLERANCE_M) return null;
  if (Math.abs(fromM) < TOLERANCE_M) return segment[0];
  if (Math.abs(toM) < TOLERANCE_M) return segment[1];
  return fromM * toM < 0 ? getPointAlong(segment, fromM / (fromM - toM)) : null;
}

export function closeRing(points: readonly Point[]): Point[] {
  return [...points, points[0]];
}

export function listSegments(points: readonly Point[]): Segment[] {
  return points.slice(1).map((point, index) => [points[index], point]);
}

export function listEdges(polygon: Polygon): Segment[] {
  return listSegments(closeRing(polygon));
}

/** Returns the part of `polygon` to the left of `line`. */
export function clipPolygon(polygon: Polygon, line: Segment): Polygon {
  const points = listEdges(polygon).flatMap((edge) => {
    const crossing = intersectLine(edge, line);
    const isKept = getLeftOffsetM(line, edge[0]) > -TOLERANCE_M;
    return [...(isKept ? [edge[0]] : []), ...(crossing ? [crossing] : [])];
  });
  const vertices = [...new Set(points)];
  return vertices.length < 3 ? [] : vertices;
}

export function splitPolygon(polygon: Polygon, [from, to]: Segment): Polygon[] {
  return [
    clipPolygon(polygon, [from, to]),
    clipPolygon(polygon, [to, from]),
  ].filter((part) => part.length > 0);
}

/** Moves every edge inwards. The result is empty if nothing remains. */
export function insetPolygon(polygon: Polygon, insetM: number): Polygon {
  return listEdges(polygon).reduce(
    (result, edge) =>
      clipPolygon(result, [
        getPointAlong(edge, 0, insetM),
        getPointAlong(edge, 1, insetM),
      ]),
    polygon,
  );
}

export function containsPoint(polygon: Polygon, point: Point): boolean {
  return listEdges(polygon).every(
    (edge) => getLeftOffsetM(edge, point) > -TOLERANCE_M,
  );
}

export function getCenter(points: readonly Point[]): Point {
  return [getMean(points.map(([x]) => x)), getMean(points.map(([, y]) => y))];
}

/** Returns the side of a square of the same area. */
export function getSizeM(polygon: Polygon): number {
  const doubleArea = listEdges(polygon).reduce(
    (sum, [from, to]) => sum + from[0] * to[1] - to[0] * from[1],
    0,
  );
  return Math.sqrt(Math.abs(doubleArea) / 2);
}

/** Rounds the corners of a ring by Chaikin's subdivision. */
export function roundCorners(ring: Point[], passCount = 3): Point[] {
  if (passCount === 0) return ring;
  return roundCorners(
    listEdges(ring).flatMap((edge) => [
      getPointAlong(edge, 0.25),
      getPointAlong(edge, 0.75),
    ]),
    passCount - 1,
  );
}
