import { getArcLine } from "../graph/edge-geometry";
import { type GraphSections, UNITS_PER_DEGREE } from "../graph/graph";
import { getHeading } from "../graph/heading";
import { buildAdjacency } from "../graph/offsets";
import { Projection } from "../graph/projection";
import { countBends } from "../planar/bends";
import { getNorm, getSignedAreaM2 } from "../planar/lines";
import type { SplitEdges } from "./split-ways";

/** Edges with their adjacency and measurements. */
export interface Topology
  extends
    SplitEdges,
    Pick<
      GraphSections,
      | "nodeX"
      | "nodeY"
      | "nodeArcOffsets"
      | "nodeArcs"
      | "arcHeadings"
      | "edgeLengthsM"
      | "edgeBendCounts"
      | "edgeAreasM2"
      | "vertices"
    > {
  projection: Projection;
  /** The projected `coordinates`. */
  points: Float64Array;
}

/** Rounding can merge an edge's vertices, and the search needs positive lengths. */
const MIN_EDGE_LENGTH_M = 0.01;
/** An arc's heading points at its first vertex beyond this distance, past any kerb radius. */
const HEADING_DISTANCE_M = 12;

/** Returns the range of the interleaved per-vertex array `values` that belongs to `edge`. */
export function getEdgeRange(
  { edgeVertexOffsets }: SplitEdges,
  values: Float64Array,
  edge: number,
): Float64Array {
  return values.subarray(
    2 * edgeVertexOffsets[edge],
    2 * edgeVertexOffsets[edge + 1],
  );
}

export function getNodeArcs(
  { nodeArcs, nodeArcOffsets }: Topology,
  node: number,
): Int32Array {
  return nodeArcs.subarray(nodeArcOffsets[node], nodeArcOffsets[node + 1]);
}

function getInitialHeading(
  points: Float64Array,
  startIndex: number,
  stride: number,
): number {
  let eastM = 0;
  let northM = 0;
  for (
    let index = startIndex + stride;
    index >= 0 && index < points.length;
    index += stride
  ) {
    eastM = points[index] - points[startIndex];
    northM = points[index + 1] - points[startIndex + 1];
    if (getNorm(eastM, northM) >= HEADING_DISTANCE_M) break;
  }
  return getHeading(eastM, northM);
}

export function buildTopology(edges: SplitEdges): Topology {
  const { nodeCount, arcHeads, coordinates } = edges;
  const edgeCount = arcHeads.length / 2;
  // The median vertex in spatial order is inside the network, whatever strays the extract has.
  const [lng, lat] = getEdgeRange(edges, coordinates, edgeCount >> 1);
  const projection = new Projection({ lat, lng });
  const adjacency = buildAdjacency(nodeCount, arcHeads);
  const topology: Topology = {
    ...edges,
    projection,
    points: projection.projectCoordinates(coordinates),
    vertices: new Int32Array(
      coordinates.map((degrees) => Math.round(degrees * UNITS_PER_DEGREE)),
    ),
    nodeArcOffsets: adjacency.offsets,
    nodeArcs: adjacency.arcs,
    nodeX: new Float32Array(nodeCount),
    nodeY: new Float32Array(nodeCount),
    arcHeadings: new Uint8Array(2 * edgeCount),
    edgeLengthsM: new Float32Array(edgeCount),
    edgeAreasM2: new Float32Array(edgeCount),
    edgeBendCounts: new Uint8Array(edgeCount),
  };
  for (let edge = 0; edge < edgeCount; edge++) {
    const points = getEdgeRange(edges, topology.points, edge);
    topology.edgeLengthsM[edge] = Math.max(
      MIN_EDGE_LENGTH_M,
      getArcLine(topology, 2 * edge).lengthM,
    );
    topology.edgeBendCounts[edge] = Math.min(0xff, countBends(points));
    topology.edgeAreasM2[edge] = getSignedAreaM2(points);
    for (const arc of [2 * edge, 2 * edge + 1]) {
      const startIndex = arc & 1 ? points.length - 2 : 0;
      topology.arcHeadings[arc] = getInitialHeading(
        points,
        startIndex,
        arc & 1 ? -2 : 2,
      );
      topology.nodeX[arcHeads[arc ^ 1]] = points[startIndex];
      topology.nodeY[arcHeads[arc ^ 1]] = points[startIndex + 1];
    }
  }
  return topology;
}
