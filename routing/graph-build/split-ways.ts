import type { GraphSections } from "../graph/graph";
import { buildOffsets } from "../graph/offsets";
import { getBox } from "../planar/lines";

/** Ways as parallel arrays. A vertex is one occurrence of an OSM node in a way. */
export interface CollectedWays {
  attributes: number[];
  names: number[];
  vertexOffsets: number[];
  nodeIds: number[];
  coordinates: number[];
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

/**
 * Returns the OSM nodes at which edges end: shared nodes, barriers, and the neighbours
 * of barriers, so that a barrier closes only the segments that touch it.
 */
function findJunctionIds({
  nodeIds,
  blockedAccessByNodeId,
}: CollectedWays): Set<number> {
  const junctionIds = new Set<number>();
  const sortedIds = Float64Array.from(nodeIds).sort();
  for (let vertex = 0; vertex < nodeIds.length; vertex++) {
    if (sortedIds[vertex] === sortedIds[vertex + 1])
      junctionIds.add(sortedIds[vertex]);
    if (blockedAccessByNodeId.has(nodeIds[vertex])) {
      for (const id of nodeIds.slice(Math.max(0, vertex - 1), vertex + 2))
        junctionIds.add(id);
    }
  }
  return junctionIds;
}

/** Returns a function that maps a vertex to its index on a Z-order curve. */
function createSpatialKeyGetter(
  coordinates: readonly number[],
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

function listSections(ways: CollectedWays): WaySection[] {
  const junctionIds = findJunctionIds(ways);
  const getSpatialKey = createSpatialKeyGetter(ways.coordinates);
  const sections: WaySection[] = [];
  for (let way = 0; way < ways.attributes.length; way++) {
    let firstVertex = ways.vertexOffsets[way];
    const endVertex = ways.vertexOffsets[way + 1] - 1;
    for (
      let lastVertex = firstVertex + 1;
      lastVertex <= endVertex;
      lastVertex++
    ) {
      if (lastVertex < endVertex && !junctionIds.has(ways.nodeIds[lastVertex]))
        continue;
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
  const sections = listSections(ways);
  const edgeCount = sections.length;
  const edgeVertexOffsets = buildOffsets(
    edgeCount,
    (edge) => sections[edge].lastVertex - sections[edge].firstVertex + 1,
  );
  const coordinates = new Float64Array(2 * edgeVertexOffsets[edgeCount]);
  const arcHeads = new Int32Array(2 * edgeCount);
  const edgeAttributes = new Int32Array(edgeCount);
  const edgeStreetNames = new Uint32Array(edgeCount);
  const nodesById = new Map<number, number>();
  sections.forEach(({ way, firstVertex, lastVertex }, edge) => {
    edgeAttributes[edge] = ways.attributes[way];
    edgeStreetNames[edge] = ways.names[way];
    coordinates.set(
      ways.coordinates.slice(2 * firstVertex, 2 * lastVertex + 2),
      2 * edgeVertexOffsets[edge],
    );
    [lastVertex, firstVertex].forEach((vertex, direction) => {
      const id = ways.nodeIds[vertex];
      const node = nodesById.get(id) ?? nodesById.size;
      nodesById.set(id, node);
      arcHeads[2 * edge + direction] = node;
      edgeAttributes[edge] &= ~(ways.blockedAccessByNodeId.get(id) ?? 0);
    });
  });
  return {
    nodeCount: nodesById.size,
    arcHeads,
    edgeAttributes,
    edgeStreetNames,
    edgeVertexOffsets,
    coordinates,
  };
}
