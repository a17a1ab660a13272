import type { PathTree } from "../network/path-tree";
import { isDeadEnd, type PathSums } from "../network/search-network";
import {
  traceViaPath,
  type ViaPath,
  visitViaPaths,
} from "../network/via-paths";
import { BestList } from "./best-list";
import { estimateScore, getRoundness } from "./loop-score";

/** Shares of the target distance. */
const LENGTH_BUCKET_SHARE = 0.01;
/** A linear approximation of the roundness term of the score, which only a whole loop has. */
const HALF_ROUNDNESS_WEIGHT = 0.8;
const PAIR_COUNT = 8;

/** The two trees whose via paths are one half of a loop. */
interface HalfLoopTrees {
  outbound: PathTree;
  inbound: PathTree;
  maxLengthM: number;
}

interface HalfLoop extends ViaPath {
  rank: number;
  /** The link, pointing away from the far waypoint, on which the half meets it. */
  farLink: number;
}

/** Keeps the best half for each length and each way of meeting `farNode`. */
function listHalfLoops(
  { outbound, inbound, maxLengthM }: HalfLoopTrees,
  farNode: number,
  targetM: number,
  orientation: number,
): HalfLoop[] {
  const { linkHeads } = outbound.network;
  const bucketM = LENGTH_BUCKET_SHARE * targetM;
  const costPerAreaM2 =
    orientation * HALF_ROUNDNESS_WEIGHT * getRoundness(1, targetM) * targetM;
  const buckets = Array.from(
    { length: Math.floor(maxLengthM / bucketM) + 1 },
    (): HalfLoop[] => [],
  );
  const startsAtFarNode = outbound.root === farNode;
  const { firstLinks } = startsAtFarNode ? outbound : inbound;
  visitViaPaths(
    outbound,
    inbound,
    maxLengthM,
    ({ link, lengthM, cost, areaM2 }) => {
      const awayLink = startsAtFarNode ? link : link ^ 1;
      const nearNode = linkHeads[awayLink ^ 1];
      const farLink = nearNode === farNode ? awayLink : firstLinks[nearNode];
      const rank = cost - costPerAreaM2 * areaM2;
      const bucket = buckets[Math.floor(lengthM / bucketM)];
      let index = 0;
      while (index < bucket.length && bucket[index].farLink !== farLink) {
        index++;
      }
      if (index === bucket.length || rank < bucket[index].rank) {
        bucket[index] = { link, lengthM, cost, areaM2, rank, farLink };
      }
    },
  );
  // `Array.prototype.flat` is much slower in V8.
  return ([] as HalfLoop[]).concat(...buckets);
}

/**
 * Combines halves to `farNode` with halves from it, and returns the links of the best
 * pairs. `orientation` is 1 for counter-clockwise loops and -1 for clockwise ones.
 */
export function pairHalfLoops(
  firstTrees: HalfLoopTrees,
  secondTrees: HalfLoopTrees,
  prefix: PathSums,
  targetM: number,
  orientation: number,
): number[][] {
  const { root: farNode, network } = secondTrees.outbound;
  const allowsUturn = isDeadEnd(network, farNode);
  const secondHalves = listHalfLoops(
    secondTrees,
    farNode,
    targetM,
    orientation,
  );
  const pairs = new BestList<[HalfLoop, HalfLoop]>(PAIR_COUNT);
  for (const first of listHalfLoops(
    firstTrees,
    farNode,
    targetM,
    orientation,
  )) {
    let bestSecond: HalfLoop | null = null;
    let bestScore = Infinity;
    for (const second of secondHalves) {
      if (first.farLink === second.farLink && !allowsUturn) continue;
      const score = estimateScore(
        prefix.lengthM + first.lengthM + second.lengthM,
        prefix.cost + first.cost + second.cost,
        prefix.areaM2 + first.areaM2 + second.areaM2,
        targetM,
      );
      if (score >= bestScore) continue;
      bestScore = score;
      bestSecond = second;
    }
    if (bestSecond) pairs.addItem([first, bestSecond], bestScore);
  }
  return pairs.items.map(([first, second]) =>
    traceViaPath(firstTrees.outbound, firstTrees.inbound, first.link).concat(
      traceViaPath(secondTrees.outbound, secondTrees.inbound, second.link),
    ),
  );
}
