/**
 * The circle rule, fitted to the network. For each bearing, the far waypoint is a junction
 * near the point opposite the start on a circle. The other two waypoints are the via links
 * of the two halves, and are chosen together so that the lengths sum to the target.
 */
import { RADIANS_PER_DEGREE } from "@roundway/core/geo/coordinates";
import {
  growRoundTripTrees,
  PathTree,
  type RoundTripTrees,
} from "../network/path-tree";
import { penalizeLinks, sumLinks } from "../network/search-network";
import { getNorm } from "../planar/lines";
import { pairHalfLoops } from "./half-loops";
import { MAX_DISTANCE_ERROR, REPEAT_WEIGHT } from "./loop-score";
import type { LoopSearch } from "./loop-search";

/** Shares of the target distance. Paths are longer than arcs, so the circle is scaled by 0.8. */
const CIRCLE_DIAMETER_SHARE = 0.8 / Math.PI;
const MAX_ROUND_TRIP_SHARE = 0.95;
const MIN_SLACK_SHARE = 0.05;
/** The share of the spare distance that one half may use. */
const HALF_SLACK_SHARE = 0.65;
/** The weight of a waypoint's distance from the circle, against the cost per metre of the way there. */
const CIRCLE_OFFSET_WEIGHT = 6;

/** The five bearings, then those between them. */
const BEARINGS_DEG = [0, 72, 144, 216, 288, 36, 108, 180, 252, 324];

/** The paths from the start, after the fixed `prefix`, and back to it. */
interface StartTrees extends RoundTripTrees {
  prefix: number[];
}

export function growStartTrees({
  network,
  start,
  targetM,
}: LoopSearch): StartTrees {
  return {
    prefix: [],
    ...growRoundTripTrees(network, start, (1 + MAX_DISTANCE_ERROR) * targetM),
  };
}

/** Returns trees whose outbound paths lead through `waypoint` and avoid the way there. */
export function growWaypointTrees(
  { network, start, targetM }: LoopSearch,
  direct: StartTrees,
  waypoint: number,
): StartTrees {
  const prefix = direct.outbound.getLinksFromRoot(waypoint);
  const costs = network.linkCosts.slice();
  penalizeLinks(network, costs, prefix, REPEAT_WEIGHT);
  const maxLengthM =
    (1 + MAX_DISTANCE_ERROR) * targetM - sumLinks(network, prefix).lengthM;
  const outbound = new PathTree(network).grow({
    root: waypoint,
    rootLink: prefix.at(-1),
    direction: "outbound",
    costs,
    maxLengthM,
    goal: start,
  });
  const inbound = new PathTree(network).grow({
    root: start,
    direction: "inbound",
    costs,
    maxLengthM,
    remainingM: outbound.lengthsM,
  });
  return { prefix, outbound, inbound };
}

function findFarNode(
  { network, start, targetM }: LoopSearch,
  { prefix, outbound, inbound }: StartTrees,
  bearingDeg: number,
): number | null {
  const { nodeX, nodeY } = network;
  const farX =
    nodeX[start] +
    CIRCLE_DIAMETER_SHARE * targetM * Math.sin(bearingDeg * RADIANS_PER_DEGREE);
  const farY =
    nodeY[start] +
    CIRCLE_DIAMETER_SHARE * targetM * Math.cos(bearingDeg * RADIANS_PER_DEGREE);
  const maxRoundTripM =
    MAX_ROUND_TRIP_SHARE * targetM - sumLinks(network, prefix).lengthM;
  const rankPerOffsetM = CIRCLE_OFFSET_WEIGHT / targetM;
  let bestNode: number | null = null;
  let bestRank = Infinity;
  for (let node = 0; node < network.nodeCount; node++) {
    const roundTripM = outbound.lengthsM[node] + inbound.lengthsM[node];
    if (
      roundTripM > maxRoundTripM ||
      node === start ||
      node === outbound.root
    ) {
      continue;
    }
    const rank =
      rankPerOffsetM * getNorm(nodeX[node] - farX, nodeY[node] - farY) +
      (outbound.costs[node] + inbound.costs[node]) / roundTripM;
    if (rank >= bestRank) continue;
    bestRank = rank;
    bestNode = node;
  }
  return bestNode;
}

/** Adds the best loops whose halves meet at `farNode`. */
export function addLoopsThrough(
  search: LoopSearch,
  trees: StartTrees,
  farNode: number,
  orientation: number,
): void {
  const { network, targetM, scratchTrees } = search;
  const { prefix, outbound, inbound } = trees;
  const remainingM = targetM - sumLinks(network, prefix).lengthM;
  const slackM = Math.max(
    MIN_SLACK_SHARE * targetM,
    HALF_SLACK_SHARE *
      (remainingM - outbound.lengthsM[farNode] - inbound.lengthsM[farNode]),
  );
  const firstMaxM = outbound.lengthsM[farNode] + slackM;
  const secondMaxM = inbound.lengthsM[farNode] + slackM;
  const costs = outbound.linkCosts;
  const toFar = scratchTrees[0].grow({
    root: farNode,
    direction: "inbound",
    costs,
    maxLengthM: firstMaxM,
    remainingM: outbound.lengthsM,
  });
  const fromFar =
    outbound === inbound
      ? toFar
      : scratchTrees[1].grow({
          root: farNode,
          direction: "outbound",
          costs,
          maxLengthM: secondMaxM,
          remainingM: inbound.lengthsM,
        });
  const pairs = pairHalfLoops(
    { outbound, inbound: toFar, maxLengthM: firstMaxM },
    { outbound: fromFar, inbound, maxLengthM: secondMaxM },
    sumLinks(network, prefix),
    targetM,
    orientation,
  );
  for (const links of pairs) search.addCandidate(prefix.concat(links));
}

export function addCircleLoops(search: LoopSearch, trees: StartTrees): void {
  const farNodes = new Set<number>();
  for (const bearingDeg of BEARINGS_DEG) {
    const farNode = findFarNode(search, trees, bearingDeg + search.rotationDeg);
    if (farNode === null || farNodes.has(farNode)) continue;
    farNodes.add(farNode);
    addLoopsThrough(search, trees, farNode, farNodes.size % 2 ? -1 : 1);
  }
}
