import type { IdIndex } from "../collections/id-index";
import type { NumberList } from "../collections/number-list";
import type { GraphSections } from "../graph/graph";
import { buildOffsets } from "../graph/offsets";
import { getBox } from "../planar/lines";

/** Ways as parallel arrays. A vertex is one occurrence of an OSM node in a way. */
export interface CollectedWays {
  attributes: number[];
  names: number[];
  vertexOffsets: number[];
  nodeIds: IdIndex;
  /** Each vertex's index in `nodeIds`. */
  vertexNodes: NumberList<Int32Array>;
  coordinates: NumberList<Float64Array>;
  blockedAccessByNodeId: Map<number, number>;
}

export interface SplitEdges extends Pick<
  GraphSections,
  "arcHeads" | "edgeAttributes" | "edgeStreetNames" | "edgeVertexOffsets"
> {
  nodeCount: number;
  /** Unrounded longitude and latitude of the edges' vertices. */
  coordinates: Float64Array;
}

interface WaySection {
  way: number;
  firstVertex: number;
  lastVertex: number;
  spatialKey: number;
}

const SPATIAL_KEY_BITS_PER_AXIS = 15;

/** Returns the access flags that each element of `nodeIds` blocks. */
function listBlockedAccess({
  nodeIds,
  blockedAccessByNodeId,
}: CollectedWays): Int32Array {
  const blockedAccess = new Int32Array(nodeIds.size);
  for (const [id, flags] of blockedAccessByNodeId) {
    const osmNode = nodeIds.indexOf(id);
    if (osmNode >= 0) blockedAccess[osmNode] = flags;
  }
  return blockedAccess;
}

/** Returns a function that maps a vertex to its index on a Z-order curve. */
function createSpatialKeyGetter(
  coordinates: Float64Array,
): (vertex: number) => number {
  const [west, south, east, north] = getBox(coordinates);
  const scale =
    (2 ** SPATIAL_KEY_BITS_PER_AXIS - 1) / Math.max(east - west, north - south);
  return (vertex) => {
    const column = (coordinates[2 * vertex] - west) * scale;
    const row = (coordinates[2 * vertex + 1] - south) * scale;
    let key = 0;
    for (let bit = 0; bit < SPATIAL_KEY_BITS_PER_AXIS; bit++) {
      key |= ((column & (1 << bit)) << bit) | ((row & (1 << bit)) << (bit + 1));
    }
    return key;
  };
}

/**
 * Ends a section at each shared node, at each barrier, and at each neighbour of a barrier,
 * so that a barrier closes only the segments that touch it.
 */
function listSections(
  ways: CollectedWays,
  blockedAccess: Int32Array,
): WaySection[] {
  const vertexNodes = ways.vertexNodes.toArray();
  const useCounts = new Uint8ClampedArray(ways.nodeIds.size);
  for (const osmNode of vertexNodes) useCounts[osmNode]++;
  const isSectionEnd = (vertex: number): boolean =>
    useCounts[vertexNodes[vertex]] > 1 ||
    [vertex - 1, vertex, vertex + 1].some(
      (neighbor) => blockedAccess[vertexNodes[neighbor]] !== 0,
    );
  const getSpatialKey = createSpatialKeyGetter(ways.coordinates.toArray());
  const sections: WaySection[] = [];
  for (let way = 0; way < ways.attributes.length; way++) {
    let firstVertex = ways.vertexOffsets[way];
    const endVertex = ways.vertexOffsets[way + 1] - 1;
    for (
      let lastVertex = firstVertex + 1;
      lastVertex <= endVertex;
      lastVertex++
    ) {
      if (lastVertex < endVertex && !isSectionEnd(lastVertex)) continue;
      sections.push({
        way,
        firstVertex,
        lastVertex,
        spatialKey: getSpatialKey(firstVertex),
      });
      firstVertex = lastVertex;
    }
  }
  return sections.sort((a, b) => a.spatialKey - b.spatialKey);
}

/** Cuts ways into edges at their junctions, and numbers edges and nodes in spatial order. */
export function splitWays(ways: CollectedWays): SplitEdges {
  const blockedAccess = listBlockedAccess(ways);
  const sections = listSections(ways, blockedAccess);
  const edgeCount = sections.length;
  const edgeVertexOffsets = buildOffsets(
    edgeCount,
    (edge) => sections[edge].lastVertex - sections[edge].firstVertex + 1,
  );
  const coordinates = new Float64Array(2 * edgeVertexOffsets[edgeCount]);
  const arcHeads = new Int32Array(2 * edgeCount);
  const edgeAttributes = new Int32Array(edgeCount);
  const edgeStreetNames = new Uint32Array(edgeCount);
  const graphNodes = new Int32Array(ways.nodeIds.size).fill(-1);
  let nodeCount = 0;
  sections.forEach(({ way, firstVertex, lastVertex }, edge) => {
    edgeAttributes[edge] = ways.attributes[way];
    edgeStreetNames[edge] = ways.names[way];
    coordinates.set(
      ways.coordinates.values.subarray(2 * firstVertex, 2 * lastVertex + 2),
      2 * edgeVertexOffsets[edge],
    );
    [lastVertex, firstVertex].forEach((vertex, direction) => {
      const osmNode = ways.vertexNodes.values[vertex];
      if (graphNodes[osmNode] < 0) graphNodes[osmNode] = nodeCount++;
      arcHeads[2 * edge + direction] = graphNodes[osmNode];
      edgeAttributes[edge] &= ~blockedAccess[osmNode];
    });
  });
  return {
    nodeCount,
    arcHeads,
    edgeAttributes,
    edgeStreetNames,
    edgeVertexOffsets,
    coordinates,
  };
}
