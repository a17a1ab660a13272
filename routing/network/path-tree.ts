import FlatQueue from "flatqueue";
import { getTurn } from "../graph/heading";
import { getNorm } from "../planar/lines";
import { isDeadEnd, reverseLinks, type SearchNetwork } from "./search-network";

export const NO_LINK = -1;
const NO_NODE = -1;

interface TreeOptions {
  root: number;
  /** An outbound tree holds paths from the root, an inbound tree paths to it. */
  direction: "outbound" | "inbound";
  costs: Float32Array;
  /** A link that points at the root. The tree pays for the turn from it and does not turn back on it. */
  rootLink?: number;
  /** Limits a node's path length plus its remaining distance. */
  maxLengthM?: number;
  /** The remaining distance of each node. Without it, the straight line to `goal` is used. */
  remainingM?: Float32Array;
  /** Defaults to the root. */
  goal?: number;
  stopsAtGoal?: boolean;
}

/**
 * A least-cost path tree that also records each path's length and area. Turn costs are
 * taken from a node's one best arrival, which approximates an edge-based search.
 */
export class PathTree {
  /** `Infinity` at nodes that were not reached. */
  readonly costs: Float64Array;
  readonly lengthsM: Float32Array;
  /** The sum of the link areas in the direction away from the root. */
  readonly areasM2: Float64Array;
  /** The last and the first link of each node's path, both pointing away from the root. */
  readonly parentLinks: Int32Array;
  readonly firstLinks: Int32Array;
  /** The first `reachedCount` elements are the reached nodes, in ascending order of cost. */
  readonly reachedNodes: Int32Array;
  reachedCount = 0;
  root = NO_NODE;
  /** The link costs with which the tree was grown. */
  linkCosts: Float32Array;
  private readonly queue: FlatQueue<number>;

  constructor(readonly network: SearchNetwork) {
    const { nodeCount } = network;
    this.costs = new Float64Array(nodeCount).fill(Infinity);
    this.lengthsM = new Float32Array(nodeCount).fill(Infinity);
    this.areasM2 = new Float64Array(nodeCount);
    this.parentLinks = new Int32Array(nodeCount);
    this.firstLinks = new Int32Array(nodeCount);
    this.reachedNodes = new Int32Array(nodeCount);
    this.linkCosts = network.linkCosts;
    this.queue = new FlatQueue(network.linkHeads.length + 1);
  }

  /** Replaces the tree's content. */
  grow(options: TreeOptions): this {
    const {
      root,
      costs: linkCosts,
      remainingM,
      goal = root,
      maxLengthM = Infinity,
    } = options;
    const {
      costs,
      lengthsM,
      areasM2,
      parentLinks,
      firstLinks,
      reachedNodes,
      queue,
    } = this;
    const {
      nodeLinkOffsets,
      nodeLinks,
      nodeX,
      nodeY,
      linkHeads,
      linkHeadings,
      linkAreasM2,
      chainLengthsM,
      turnCosts,
    } = this.network;
    const directionBit = options.direction === "inbound" ? 1 : 0;
    const stopNode = options.stopsAtGoal ? goal : NO_NODE;
    const goalX = nodeX[goal];
    const goalY = nodeY[goal];
    this.resetTo(root, options.rootLink ?? NO_LINK);
    this.linkCosts = linkCosts;
    let reachedCount = 0;
    while (queue.length > 0) {
      const cost = queue.peekValue()!;
      const node = queue.pop()!;
      if (cost > costs[node]) continue;
      reachedNodes[reachedCount++] = node;
      if (node === stopNode) break;
      const backLink = parentLinks[node] ^ 1;
      const endSlot = nodeLinkOffsets[node + 1];
      for (let slot = nodeLinkOffsets[node]; slot < endSlot; slot++) {
        const link = nodeLinks[slot];
        const head = linkHeads[link];
        let headCost = cost + linkCosts[link ^ directionBit];
        if (headCost >= costs[head] || link === backLink) continue;
        if (backLink >= 0) {
          headCost +=
            turnCosts[getTurn(linkHeadings[backLink], linkHeadings[link])];
        }
        if (headCost >= costs[head]) continue;
        const lengthM = lengthsM[node] + chainLengthsM[link >> 1];
        const restM = remainingM
          ? remainingM[head]
          : getNorm(nodeX[head] - goalX, nodeY[head] - goalY);
        if (lengthM + restM >= maxLengthM) continue;
        costs[head] = headCost;
        lengthsM[head] = lengthM;
        areasM2[head] = areasM2[node] + linkAreasM2[link];
        parentLinks[head] = link;
        firstLinks[head] = node === root ? link : firstLinks[node];
        queue.push(head, headCost);
      }
    }
    this.reachedCount = reachedCount;
    return this;
  }

  getLinksFromRoot(node: number): number[] {
    return reverseLinks(this.getLinksToRoot(node));
  }

  getLinksToRoot(node: number): number[] {
    const links: number[] = [];
    for (let current = node; current !== this.root;) {
      const link = this.parentLinks[current] ^ 1;
      links.push(link);
      current = this.network.linkHeads[link];
    }
    return links;
  }

  private resetTo(root: number, rootLink: number): void {
    const { costs, lengthsM, reachedNodes, queue } = this;
    for (let index = 0; index < this.reachedCount; index++) {
      costs[reachedNodes[index]] = lengthsM[reachedNodes[index]] = Infinity;
    }
    // A search that stopped at its goal left labelled nodes in the queue.
    while (queue.length > 0) {
      const node = queue.pop()!;
      costs[node] = lengthsM[node] = Infinity;
    }
    this.root = root;
    costs[root] = lengthsM[root] = this.areasM2[root] = 0;
    this.parentLinks[root] = isDeadEnd(this.network, root) ? NO_LINK : rootLink;
    this.firstLinks[root] = NO_LINK;
    queue.push(root, 0);
  }
}

/** The paths from one node and back to it. Without one-ways, a single tree serves as both. */
export interface RoundTripTrees {
  outbound: PathTree;
  inbound: PathTree;
}

/** If `root` was reached by `approach`, the new paths do not turn back on it. */
export function growRoundTripTrees(
  network: SearchNetwork,
  root: number,
  maxLengthM = Infinity,
  approach?: RoundTripTrees,
): RoundTripTrees {
  const growTree = (direction: TreeOptions["direction"]): PathTree =>
    new PathTree(network).grow({
      root,
      direction,
      costs: network.linkCosts,
      maxLengthM,
      rootLink: approach?.[direction].parentLinks[root],
    });
  const outbound = growTree("outbound");
  return {
    outbound,
    inbound: network.hasOneways ? growTree("inbound") : outbound,
  };
}
