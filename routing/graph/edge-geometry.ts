import type { LatLng } from "@roundway/core/geo/coordinates";
import {
  getPositionAt,
  type MeasuredLine,
  measureLine,
  sliceLine,
} from "@roundway/core/geo/measured-line";
import { clamp, roundTo } from "@roundway/core/math/numbers";
import { projectOnSegment } from "../planar/lines";
import {
  COORDINATE_DECIMAL_COUNT,
  type Graph,
  UNITS_PER_DEGREE,
} from "./graph";

/** A point on the network, `offsetM` from the first node of `edge`. */
export interface EdgePoint {
  edge: number;
  offsetM: number;
}

/** The part of `arc` between two distances from the arc's start. A path is a list of spans. */
export interface Span {
  arc: number;
  fromM: number;
  toM: number;
}

function roundPosition({ lat, lng }: LatLng): LatLng {
  return {
    lat: roundTo(lat, COORDINATE_DECIMAL_COUNT),
    lng: roundTo(lng, COORDINATE_DECIMAL_COUNT),
  };
}

type EdgeVertices = Pick<Graph, "edgeVertexOffsets" | "vertices">;

function getArcPositions(
  { edgeVertexOffsets, vertices }: EdgeVertices,
  arc: number,
): LatLng[] {
  const first = edgeVertexOffsets[arc >> 1];
  const last = edgeVertexOffsets[(arc >> 1) + 1] - 1;
  const positions: LatLng[] = [];
  for (let index = 0; index <= last - first; index++) {
    const vertex = arc & 1 ? last - index : first + index;
    positions.push({
      lat: vertices[2 * vertex + 1] / UNITS_PER_DEGREE,
      lng: vertices[2 * vertex] / UNITS_PER_DEGREE,
    });
  }
  return positions;
}

export function getArcLine(graph: EdgeVertices, arc: number): MeasuredLine {
  return measureLine(getArcPositions(graph, arc));
}

/** Returns the distance along `line` of its nearest point to `position`, and how far away that is. */
export function projectOnLine(
  { projection }: Graph,
  { positions, distancesM }: MeasuredLine,
  { lat, lng }: LatLng,
): { offsetM: number; distanceM: number } {
  const points = projection.projectPositions(positions);
  const nearest = { offsetM: 0, distanceM: Infinity };
  for (let index = 0; index < positions.length - 1; index++) {
    const { fraction, distanceM } = projectOnSegment(
      points,
      2 * index,
      projection.getX(lng),
      projection.getY(lat),
    );
    if (distanceM >= nearest.distanceM) continue;
    nearest.distanceM = distanceM;
    nearest.offsetM =
      distancesM[index] +
      fraction * (distancesM[index + 1] - distancesM[index]);
  }
  return nearest;
}

export function getEdgePointPosition(
  graph: Graph,
  { edge, offsetM }: EdgePoint,
): LatLng {
  return roundPosition(getPositionAt(getArcLine(graph, 2 * edge), offsetM));
}

function isWholeArc(graph: Graph, { arc, fromM, toM }: Span): boolean {
  return fromM === 0 && toM === graph.edgeLengthsM[arc >> 1];
}

export function getSpanPositions(graph: Graph, span: Span): LatLng[] {
  return isWholeArc(graph, span)
    ? getArcPositions(graph, span.arc)
    : sliceLine(getArcLine(graph, span.arc), span.fromM, span.toM).map(
        roundPosition,
      );
}

/** Appends the projected vertices of `span` to `points`, which is empty or ends at the span's start. */
export function appendSpanPoints(
  graph: Graph,
  span: Span,
  points: number[],
): void {
  const { edgeVertexOffsets, vertices, projection } = graph;
  const { arc } = span;
  if (!isWholeArc(graph, span) || points.length === 0) {
    points.push(...projection.projectPositions(getSpanPositions(graph, span)));
    return;
  }
  const first = edgeVertexOffsets[arc >> 1];
  const last = edgeVertexOffsets[(arc >> 1) + 1] - 1;
  for (let index = 1; index <= last - first; index++) {
    const vertex = arc & 1 ? last - index : first + index;
    points.push(
      projection.getX(vertices[2 * vertex] / UNITS_PER_DEGREE),
      projection.getY(vertices[2 * vertex + 1] / UNITS_PER_DEGREE),
    );
  }
}

export function reversePath(graph: Graph, path: readonly Span[]): Span[] {
  return path
    .map(({ arc, fromM, toM }) => {
      const lengthM = graph.edgeLengthsM[arc >> 1];
      return { arc: arc ^ 1, fromM: lengthM - toM, toM: lengthM - fromM };
    })
    .reverse();
}

export function getArcElevationM(
  graph: Graph,
  arc: number,
  offsetM: number,
): number {
  const edge = arc >> 1;
  const first = graph.edgeElevationOffsets[edge];
  const intervalCount = graph.edgeElevationOffsets[edge + 1] - first - 1;
  const fraction = clamp(offsetM / graph.edgeLengthsM[edge], 0, 1);
  const position = (arc & 1 ? 1 - fraction : fraction) * intervalCount;
  const index = Math.min(Math.floor(position), intervalCount - 1);
  const fromM = graph.elevationsM[first + index];
  return (
    fromM + (graph.elevationsM[first + index + 1] - fromM) * (position - index)
  );
}
