import type { EdgePoint } from "../graph/edge-geometry";
import { type Graph, LEVEL_SPACINGS_M } from "../graph/graph";
import { getAccessMask, type Profile } from "../profiles/attributes";
import { Subgraph } from "./subgraph";

export interface SubgraphExtent {
  /** The number of nodes with all their edges. Each further level gets as many as all before it. */
  detailedNodeCount: number;
  /** The level that is used once the finer levels have had their nodes. */
  coarsestLevel: number;
  /** Whether to expand the node at (x, y), which is the `visitIndex`-th in breadth-first order. */
  isInside(x: number, y: number, visitIndex: number): boolean;
}

/** Returns the highest backbone level whose hubs are at most `maxSpacingM` apart. */
export function findLevel(maxSpacingM: number): number {
  return LEVEL_SPACINGS_M.findLastIndex((spacingM) => spacingM <= maxSpacingM);
}

/**
 * Selects the edges around `anchors` by breadth-first search: all of them at first, then
 * those of ever higher backbone levels. The levels advance by node count, not by
 * distance, so a sparse network keeps all its edges and a dense one stays small.
 */
export function selectSubgraph(
  graph: Graph,
  profile: Profile,
  anchors: readonly EdgePoint[],
  { detailedNodeCount, coarsestLevel, isInside }: SubgraphExtent,
): Subgraph {
  const { nodeArcOffsets, nodeArcs, nodeX, nodeY, edgeAttributes } = graph;
  const levels = graph[`${profile}Levels`];
  const accessMask = getAccessMask(profile);
  const subgraph = new Subgraph(graph);
  for (const { edge } of anchors) subgraph.addEdge(edge);
  let level = 0;
  for (let index = 0; index < subgraph.nodes.length; index++) {
    if (level < coarsestLevel && index === detailedNodeCount << level) level++;
    const node = subgraph.nodes[index];
    if (!isInside(nodeX[node], nodeY[node], index)) continue;
    for (
      let slot = nodeArcOffsets[node];
      slot < nodeArcOffsets[node + 1];
      slot++
    ) {
      const edge = nodeArcs[slot] >> 1;
      // Only open edges have a level above 0.
      if (
        level > 0 ? levels[edge] >= level : edgeAttributes[edge] & accessMask
      ) {
        subgraph.addEdge(edge);
      }
    }
  }
  return subgraph;
}
