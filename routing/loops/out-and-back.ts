import { reversePath, type Span } from "../graph/edge-geometry";
import { PathTree } from "../network/path-tree";
import { expandLinks, type SearchNetwork } from "../network/search-network";
import { estimateScore, MAX_DISTANCE_ERROR } from "./loop-score";

function truncatePath(path: readonly Span[], lengthM: number): Span[] {
  const truncated: Span[] = [];
  let remainingM = lengthM;
  for (const span of path) {
    if (remainingM <= 0) break;
    truncated.push({
      ...span,
      toM: Math.min(span.toM, span.fromM + remainingM),
    });
    remainingM -= span.toM - span.fromM;
  }
  return truncated;
}

/** Returns the link on which a path from the root of `tree` best reaches `lengthM`, at most `toleranceM` short. */
function findTurningLink(
  tree: PathTree,
  lengthM: number,
  toleranceM: number,
): number | null {
  const { linkHeads, chainLengthsM } = tree.network;
  let bestLink: number | null = null;
  let bestScore = Infinity;
  for (let link = 0; link < linkHeads.length; link++) {
    const tail = linkHeads[link ^ 1];
    const usedM = Math.min(
      chainLengthsM[link >> 1],
      lengthM - tree.lengthsM[tail],
    );
    const reachedM = tree.lengthsM[tail] + usedM;
    if (
      usedM <= 0 ||
      reachedM < lengthM - toleranceM ||
      (link ^ 1) === tree.parentLinks[tail]
    )
      continue;
    const cost =
      tree.costs[tail] +
      (tree.linkCosts[link] * usedM) / chainLengthsM[link >> 1];
    const score = estimateScore(reachedM, cost, 0, lengthM);
    if (score >= bestScore) continue;
    bestScore = score;
    bestLink = link;
  }
  return bestLink;
}

/**
 * Finds the best two-way path that leads from the first anchor through the last one, and
 * turns back after half of `targetM`.
 */
export function findOutAndBack(
  network: SearchNetwork,
  targetM: number,
): Span[] | null {
  const { anchorNodes, linkHeads, linkCosts } = network;
  const waypoint = anchorNodes[anchorNodes.length - 1];
  const costs = linkCosts.map((cost, link) =>
    Math.max(cost, linkCosts[link ^ 1]),
  );
  const tree = new PathTree(network).grow({
    root: anchorNodes[0],
    goal: waypoint,
    stopsAtGoal: true,
    direction: "outbound",
    costs,
  });
  if (tree.costs[waypoint] === Infinity) return null;
  const prefix = tree.getLinksFromRoot(waypoint);
  const halfM = targetM / 2;
  const remainingM = halfM - tree.lengthsM[waypoint];
  tree.grow({
    root: waypoint,
    rootLink: prefix.at(-1),
    direction: "outbound",
    costs,
  });
  const link = findTurningLink(tree, remainingM, MAX_DISTANCE_ERROR * halfM);
  if (link === null) return null;
  const outbound = truncatePath(
    expandLinks(network, [
      ...prefix,
      ...tree.getLinksFromRoot(linkHeads[link ^ 1]),
      link,
    ]),
    halfM,
  );
  return [...outbound, ...reversePath(network.graph, outbound)];
}
