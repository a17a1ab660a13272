/**
 * Backbone levels keep the search for a long loop as small as that for a short one.
 * A level has one hub per grid cell, and consists of the least-cost paths between nearby
 * hubs on the level below. Hubs are nearby if their Voronoi cells on the network touch or
 * share a neighbour, so each level keeps the network's connectivity and large cycles.
 */
import FlatQueue from "flatqueue";
import { type Graph, LEVEL_SPACINGS_M } from "../graph/graph";
import { contractSubgraph } from "../network/contract-subgraph";
import { PathTree } from "../network/path-tree";
import { expandLinks, type SearchNetwork } from "../network/search-network";
import { removeDeadEnds, Subgraph } from "../network/subgraph";
import { getAccessMask, type Profile } from "../profiles/attributes";
import { CostModel } from "../profiles/cost-model";

const CELL_ROW_STRIDE = 2 ** 16;
/** Makes a hub's quality depend on the cost of its links much more than on their length. */
const HUB_COMFORT_EXPONENT = 4;

/** Returns the node of each grid cell that has the longest pleasant links. */
function selectHubs(network: SearchNetwork, spacingM: number): number[] {
  const { nodeCount, nodeX, nodeY, linkHeads, linkCosts, chainLengthsM } =
    network;
  const qualities = new Float32Array(nodeCount);
  linkHeads.forEach((head, link) => {
    const lengthM = chainLengthsM[link >> 1];
    qualities[head] +=
      Math.min(lengthM, spacingM) *
      (lengthM / linkCosts[link]) ** HUB_COMFORT_EXPONENT;
  });
  const hubsByCell = new Map<number, number>();
  for (let node = 0; node < nodeCount; node++) {
    const cell =
      Math.floor(nodeY[node] / spacingM) * CELL_ROW_STRIDE +
      Math.floor(nodeX[node] / spacingM);
    const hub = hubsByCell.get(cell);
    if (hub === undefined || qualities[node] > qualities[hub]) {
      hubsByCell.set(cell, node);
    }
  }
  return [...hubsByCell.values()];
}

interface VoronoiCell {
  hub: number;
  nodes: number[];
  neighbors: Set<VoronoiCell>;
}

/** Assigns each node to the hub that is nearest along the network, regardless of one-ways. */
function buildVoronoiCells(
  network: SearchNetwork,
  hubs: readonly number[],
): VoronoiCell[] {
  const { nodeCount, nodeLinkOffsets, nodeLinks, linkHeads, chainLengthsM } =
    network;
  const cells = hubs.map((hub): VoronoiCell => ({
    hub,
    nodes: [],
    neighbors: new Set(),
  }));
  const cellIndices = new Int32Array(nodeCount);
  const distancesM = new Float64Array(nodeCount).fill(Infinity);
  const queue = new FlatQueue<number>();
  hubs.forEach((hub, index) => {
    cellIndices[hub] = index;
    distancesM[hub] = 0;
    queue.push(hub, 0);
  });
  while (queue.length > 0) {
    const distanceM = queue.peekValue()!;
    const node = queue.pop()!;
    if (distanceM > distancesM[node]) continue;
    cells[cellIndices[node]].nodes.push(node);
    for (
      let slot = nodeLinkOffsets[node];
      slot < nodeLinkOffsets[node + 1];
      slot++
    ) {
      const head = linkHeads[nodeLinks[slot]];
      const headDistanceM = distanceM + chainLengthsM[nodeLinks[slot] >> 1];
      if (headDistanceM >= distancesM[head]) continue;
      distancesM[head] = headDistanceM;
      cellIndices[head] = cellIndices[node];
      queue.push(head, headDistanceM);
    }
  }
  linkHeads.forEach((head, link) => {
    cells[cellIndices[head]].neighbors.add(
      cells[cellIndices[linkHeads[link ^ 1]]],
    );
  });
  return cells;
}

/** Returns the links of the least-cost paths between nearby hubs. */
function findBackboneLinks(network: SearchNetwork, spacingM: number): number[] {
  const tree = new PathTree(network);
  const remainingM = new Float32Array(network.nodeCount).fill(Infinity);
  const isBackbone = new Uint8Array(network.chainLengthsM.length);
  const links: number[] = [];
  for (const cell of buildVoronoiCells(
    network,
    selectHubs(network, spacingM),
  )) {
    const nearbyCells = new Set(
      [...cell.neighbors].flatMap((neighbor) => [
        neighbor,
        ...neighbor.neighbors,
      ]),
    );
    for (const { nodes } of nearbyCells) {
      for (const node of nodes) remainingM[node] = 0;
    }
    tree.grow({
      root: cell.hub,
      direction: "outbound",
      costs: network.linkCosts,
      remainingM,
    });
    for (const { hub, nodes } of nearbyCells) {
      for (const node of nodes) remainingM[node] = Infinity;
      if (tree.costs[hub] === Infinity) continue;
      for (const link of tree.getLinksToRoot(hub)) {
        if (!isBackbone[link >> 1]) links.push(link);
        isBackbone[link >> 1] = 1;
      }
    }
  }
  return links;
}

/** Fills the levels of `profile` in `graph`. */
export function assignBackboneLevels(graph: Graph, profile: Profile): void {
  const levels = graph[`${profile}Levels`];
  const costModel = new CostModel(graph, profile === "foot" ? "run" : "ride");
  for (let level = 1; level < LEVEL_SPACINGS_M.length; level++) {
    const subgraph = new Subgraph(graph);
    graph.edgeAttributes.forEach((attributes, edge) => {
      if (attributes & getAccessMask(profile) && levels[edge] >= level - 1) {
        subgraph.addEdge(edge);
      }
    });
    removeDeadEnds(subgraph, []);
    const network = contractSubgraph(subgraph, [], costModel);
    for (const { arc } of expandLinks(
      network,
      findBackboneLinks(network, LEVEL_SPACINGS_M[level]),
    )) {
      levels[arc >> 1] = level;
    }
  }
}
