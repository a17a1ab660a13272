import type { LatLng } from "@roundway/core/geo/coordinates";
import {
  type MeasuredLine,
  measureLine,
} from "@roundway/core/geo/measured-line";
import {
  getSpanPositions,
  reversePath,
  type Span,
} from "../graph/edge-geometry";
import type { Graph } from "../graph/graph";

/** A path with its line. */
export interface TracedPath {
  graph: Graph;
  spans: readonly Span[];
  line: MeasuredLine;
  /** The distance along `line` at which each span starts, followed by the line's length. */
  spanStartsM: readonly number[];
}

export function tracePath(graph: Graph, spans: readonly Span[]): TracedPath {
  const positions: LatLng[] = [];
  const vertexIndices = [0];
  for (const span of spans) {
    for (const position of getSpanPositions(graph, span)) {
      const previous = positions.at(-1);
      if (position.lat !== previous?.lat || position.lng !== previous.lng) {
        positions.push(position);
      }
    }
    vertexIndices.push(positions.length - 1);
  }
  const line = measureLine(positions);
  return {
    graph,
    spans,
    line,
    spanStartsM: vertexIndices.map((index) => line.distancesM[index]),
  };
}

export function reverseTracedPath({
  graph,
  spans,
  line,
  spanStartsM,
}: TracedPath): TracedPath {
  const { positions, distancesM, lengthM } = line;
  const reverseDistances = (valuesM: readonly number[]): number[] =>
    valuesM.map((valueM) => lengthM - valueM).reverse();
  return {
    graph,
    spans: reversePath(graph, spans),
    line: {
      positions: positions.toReversed(),
      distancesM: reverseDistances(distancesM),
      lengthM,
    },
    spanStartsM: reverseDistances(spanStartsM),
  };
}
