import { reversePath, type Span } from "../graph/edge-geometry";
import { growRoundTripTrees, type RoundTripTrees } from "../network/path-tree";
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

/** A round trip that leaves the trees' paths on `link` and turns back after `spurM`. */
interface TurningPoint {
  link: number;
  spurM: number;
}

function findTurningPoint(
  { outbound, inbound }: RoundTripTrees,
  lengthM: number,
  toleranceM: number,
): TurningPoint | null {
  const { linkHeads, linkCosts, chainLengthsM } = outbound.network;
  let best: TurningPoint | null = null;
  let bestScore = Infinity;
  for (let link = 0; link < linkHeads.length; link++) {
    const tail = linkHeads[link ^ 1];
    if (
      (link ^ 1) === outbound.parentLinks[tail] ||
      (link ^ 1) === inbound.parentLinks[tail]
    ) {
      continue;
    }
    const treePathsM = outbound.lengthsM[tail] + inbound.lengthsM[tail];
    const spurM = Math.min(
      chainLengthsM[link >> 1],
      (lengthM - treePathsM) / 2,
    );
    if (spurM <= 0 || treePathsM + 2 * spurM < lengthM - toleranceM) continue;
    const spurCost =
      ((linkCosts[link] + linkCosts[link ^ 1]) * spurM) /
      chainLengthsM[link >> 1];
    const score = estimateScore(
      treePathsM + 2 * spurM,
      outbound.costs[tail] + spurCost + inbound.costs[tail],
      0,
      lengthM,
    );
    if (score >= bestScore) continue;
    bestScore = score;
    best = { link, spurM };
  }
  return best;
}

function traceRoundTrip(
  { outbound, inbound }: RoundTripTrees,
  node: number,
  middle: readonly Span[],
): Span[] {
  const { network } = outbound;
  return [
    ...expandLinks(network, outbound.getLinksFromRoot(node)),
    ...middle,
    ...expandLinks(network, inbound.getLinksToRoot(node)),
  ];
}

/**
 * Finds the best path of `targetM` that leads from the first anchor through the last one
 * and turns back. The way back differs only around one-way streets.
 */
export function findOutAndBack(
  network: SearchNetwork,
  targetM: number,
): Span[] | null {
  const { graph, anchorNodes, linkHeads } = network;
  const waypoint = anchorNodes[anchorNodes.length - 1];
  const approach = growRoundTripTrees(network, anchorNodes[0]);
  const remainingM =
    targetM -
    approach.outbound.lengthsM[waypoint] -
    approach.inbound.lengthsM[waypoint];
  if (remainingM <= 0) return null;
  // Where too little lies beyond the waypoint, the path also turns back there.
  for (const arrival of [approach, undefined]) {
    const extension = growRoundTripTrees(network, waypoint, Infinity, arrival);
    const turningPoint = findTurningPoint(
      extension,
      remainingM,
      MAX_DISTANCE_ERROR * targetM,
    );
    if (!turningPoint) continue;
    const spur = truncatePath(
      expandLinks(network, [turningPoint.link]),
      turningPoint.spurM,
    );
    const beyondWaypoint = traceRoundTrip(
      extension,
      linkHeads[turningPoint.link ^ 1],
      [...spur, ...reversePath(graph, spur)],
    );
    return traceRoundTrip(approach, waypoint, beyondWaypoint);
  }
  return null;
}
