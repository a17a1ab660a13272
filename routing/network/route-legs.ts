import { Corridor } from "../planar/corridor";
import { samplePoints } from "../planar/lines";
import { PathTree } from "./path-tree";
import { getLinkPoints, type SearchNetwork, sumLinks } from "./search-network";

/** Wide enough to include the far sidewalk of an avenue. */
const RETRACE_DISTANCE_M = 25;

/**
 * Finds the least-cost leg from each anchor to the next, and from the last to the first.
 * `getLegCosts` receives the earlier legs. Returns `null` if the network lacks a leg.
 */
export function routeLegs(
  network: SearchNetwork,
  getLegCosts: (legs: readonly number[][]) => Float32Array,
): number[][] | null {
  const { anchorNodes } = network;
  const tree = new PathTree(network);
  const legs: number[][] = [];
  for (const [index, root] of anchorNodes.entries()) {
    const goal = anchorNodes[(index + 1) % anchorNodes.length];
    tree.grow({
      root,
      goal,
      stopsAtGoal: true,
      direction: "outbound",
      costs: getLegCosts(legs),
    });
    if (tree.costs[goal] === Infinity) return null;
    legs.push(tree.getLinksFromRoot(goal));
  }
  return legs;
}

/** Shortens two consecutive legs if `next` returns along the end of `previous` for at most `maxSpurM`. */
export function trimSpur(
  network: SearchNetwork,
  previous: number[],
  next: number[],
  maxSpurM: number,
): void {
  let linkCount = 0;
  while (
    linkCount < Math.min(previous.length, next.length) &&
    previous.at(-1 - linkCount) === (next[linkCount] ^ 1)
  ) {
    linkCount++;
  }
  if (sumLinks(network, next.slice(0, linkCount)).lengthM > maxSpurM) return;
  previous.length -= linkCount;
  next.splice(0, linkCount);
}

/** Lists one link of each chain whose two ends satisfy `containsPoint`. */
export function findLinksWithin(
  network: SearchNetwork,
  containsPoint: (x: number, y: number) => boolean,
): number[] {
  const { nodeCount, nodeX, nodeY, linkHeads } = network;
  const isInside = new Uint8Array(nodeCount);
  for (let node = 0; node < nodeCount; node++) {
    isInside[node] = Number(containsPoint(nodeX[node], nodeY[node]));
  }
  const links: number[] = [];
  for (let link = 0; link < linkHeads.length; link += 2) {
    if (isInside[linkHeads[link]] && isInside[linkHeads[link + 1]]) {
      links.push(link);
    }
  }
  return links;
}

/** Lists one link of each chain that is part of `leg` or runs beside it. */
export function findRetracingLinks(
  network: SearchNetwork,
  leg: readonly number[],
): number[] {
  const corridor = new Corridor(
    getLinkPoints(network, leg),
    RETRACE_DISTANCE_M,
  );
  return findLinksWithin(network, (x, y) =>
    corridor.containsPoint(x, y),
  ).filter((link) => {
    const lengthM = network.chainLengthsM[link >> 1];
    const [x, y] = samplePoints(
      getLinkPoints(network, [link]),
      lengthM,
      lengthM / 2,
    );
    return corridor.containsPoint(x, y);
  });
}
