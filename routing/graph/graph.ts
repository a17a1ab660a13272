/**
 * The routing graph. A node is a junction and an edge is the line between two nodes.
 * An arc is an edge with a direction: `2 × edge` follows the OSM way and `2 × edge + 1`
 * opposes it, so `arc >> 1` is the edge and `arc ^ 1` is the opposite arc.
 */
import type Flatbush from "flatbush";
import type { Projection } from "./projection";

/**
 * The arrays of a graph, in file order. An `…Offsets` array has one more element than
 * it has owners: owner `i` has the range `[offsets[i], offsets[i + 1])`.
 */
export const GRAPH_SECTIONS = {
  /** Latitude and longitude of the projection's origin. */
  origin: Float64Array,
  nodeX: Float32Array,
  nodeY: Float32Array,
  nodeArcOffsets: Uint32Array,
  /** The arcs that leave each node. */
  nodeArcs: Int32Array,
  /** The node at which each arc ends. */
  arcHeads: Int32Array,
  /** The direction in which each arc starts; see heading.ts. */
  arcHeadings: Uint8Array,
  edgeAttributes: Int32Array,
  edgeLengthsM: Float32Array,
  /** The number of sharp bends between an edge's nodes. */
  edgeBendCounts: Uint8Array,
  /** The area between an edge and its chord; positive where the edge lies to the right. */
  edgeAreasM2: Float32Array,
  /** Name indices; 0 is the empty name. */
  edgeStreetNames: Uint32Array,
  edgeSceneryNames: Uint32Array,
  edgeVertexOffsets: Uint32Array,
  /** Longitude and latitude, interleaved, in `1 / UNITS_PER_DEGREE` degrees. */
  vertices: Int32Array,
  /** Each node's strongly connected component, and the length of each component's edges. */
  footComponents: Int32Array,
  footComponentLengthsM: Float32Array,
  bicycleComponents: Int32Array,
  bicycleComponentLengthsM: Float32Array,
  nameOffsets: Uint32Array,
  nameBytes: Uint8Array,
  /** A Flatbush index of the edges' bounding boxes in projected metres. */
  edgeIndexBytes: Uint8Array,
  edgeElevationOffsets: Uint32Array,
  /** Evenly spaced samples from an edge's first node to its last. A closed edge has none. */
  elevationsM: Float32Array,
  /** Ascent plus descent. */
  edgeElevationChangesM: Float32Array,
  /** The highest backbone level that contains each edge; see graph-build/backbone.ts. */
  footLevels: Uint8Array,
  bicycleLevels: Uint8Array,
} as const;

export type GraphSections = {
  readonly [
    Name in keyof typeof GRAPH_SECTIONS
  ]: (typeof GRAPH_SECTIONS)[Name]["prototype"];
};

export interface Graph extends GraphSections {
  readonly projection: Projection;
  readonly edgeIndex: Flatbush;
}

/** Vertices have the precision of an encoded polyline, so edge lengths sum to a route's length. */
export const COORDINATE_DECIMAL_COUNT = 5;
export const UNITS_PER_DEGREE = 10 ** COORDINATE_DECIMAL_COUNT;

/** The spacing of the hubs that each backbone level connects. Level 0 is the whole network. */
export const LEVEL_SPACINGS_M = [0, 125, 250, 500, 1000, 2000];

const nameDecoder = new TextDecoder();

export function getName(graph: Graph, nameIndex: number): string {
  return nameDecoder.decode(
    graph.nameBytes.subarray(
      graph.nameOffsets[nameIndex],
      graph.nameOffsets[nameIndex + 1],
    ),
  );
}
