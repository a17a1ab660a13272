/**
 * A small graph that is built for one search. Its nodes are junctions and anchors. A chain
 * is the run of edges between two of them, and a link is a chain with a direction:
 * `link >> 1` is the chain and `link ^ 1` is the opposite link.
 */
import type { LatLng } from "@roundway/core/geo/coordinates";
import {
  appendSpanPoints,
  getSpanPositions,
  reversePath,
  type Span,
} from "../graph/edge-geometry";
import type { Graph } from "../graph/graph";
import type { Points } from "../planar/lines";

export interface SearchNetwork {
  graph: Graph;
  nodeCount: number;
  nodeX: Float32Array;
  nodeY: Float32Array;
  nodeLinkOffsets: Uint32Array;
  /** The links that leave each node. */
  nodeLinks: Int32Array;
  /** The node of each anchor. */
  anchorNodes: number[];
  linkHeads: Int32Array;
  linkHeadings: Uint8Array;
  /** `Infinity` against a one-way. */
  linkCosts: Float32Array;
  /** Over a loop, these sum to its area; counter-clockwise is positive. */
  linkAreasM2: Float64Array;
  chainLengthsM: Float32Array;
  chainArcOffsets: Uint32Array;
  chainArcs: number[];
  /** The first chains are the pieces of the edges that anchors split, and have no `chainArcs`. */
  splitSpans: Span[];
  turnCosts: Float32Array;
  hasOneways: boolean;
}

/** Expands `links` to the edges of the graph. */
export function expandLinks(
  network: SearchNetwork,
  links: readonly number[],
): Span[] {
  const { graph, chainArcOffsets, chainArcs, splitSpans } = network;
  const path: Span[] = [];
  for (const link of links) {
    const chain = link >> 1;
    if (chain < splitSpans.length) {
      path.push(
        link & 1
          ? reversePath(graph, [splitSpans[chain]])[0]
          : splitSpans[chain],
      );
    }
    const first = chainArcOffsets[chain];
    const last = chainArcOffsets[chain + 1] - 1;
    for (let index = 0; index <= last - first; index++) {
      const arc =
        link & 1 ? chainArcs[last - index] ^ 1 : chainArcs[first + index];
      path.push({ arc, fromM: 0, toM: graph.edgeLengthsM[arc >> 1] });
    }
  }
  return path;
}

/** Returns the line of `links` in projected metres. */
export function getLinkPoints(
  network: SearchNetwork,
  links: readonly number[],
): Points {
  const points: number[] = [];
  for (const span of expandLinks(network, links)) {
    appendSpanPoints(network.graph, span, points);
  }
  return points;
}

export function getNodePosition(network: SearchNetwork, node: number): LatLng {
  const [span] = expandLinks(network, [
    network.nodeLinks[network.nodeLinkOffsets[node]],
  ]);
  return getSpanPositions(network.graph, span)[0];
}

export function reverseLinks(links: readonly number[]): number[] {
  return links.map((link) => link ^ 1).reverse();
}

/** The measures of a path that are sums over its links. */
export interface PathSums {
  lengthM: number;
  cost: number;
  areaM2: number;
}

export function sumLinks(
  network: SearchNetwork,
  links: readonly number[],
): PathSums {
  let lengthM = 0;
  let cost = 0;
  let areaM2 = 0;
  for (const link of links) {
    lengthM += network.chainLengthsM[link >> 1];
    cost += network.linkCosts[link];
    areaM2 += network.linkAreasM2[link];
  }
  return { lengthM, cost, areaM2 };
}

export function isDeadEnd(
  { nodeLinkOffsets }: SearchNetwork,
  node: number,
): boolean {
  return nodeLinkOffsets[node + 1] - nodeLinkOffsets[node] === 1;
}

/** Adds `costPerM` to both directions of each of `links`. */
export function penalizeLinks(
  { chainLengthsM }: SearchNetwork,
  costs: Float32Array,
  links: readonly number[],
  costPerM: number,
): void {
  for (const link of links) {
    costs[link] += costPerM * chainLengthsM[link >> 1];
    costs[link ^ 1] += costPerM * chainLengthsM[link >> 1];
  }
}

/** Multiplies the cost of both directions of each of `links` by `factor`. */
export function scaleLinks(
  costs: Float32Array,
  links: readonly number[],
  factor: number,
): void {
  for (const link of links) {
    costs[link] *= factor;
    costs[link ^ 1] *= factor;
  }
}
