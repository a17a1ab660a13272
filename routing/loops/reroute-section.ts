import { NO_LINK } from "../network/path-tree";
import {
  penalizeLinks,
  type SearchNetwork,
  sumLinks,
} from "../network/search-network";
import { traceViaPath, visitViaPaths } from "../network/via-paths";
import { BestList } from "./best-list";
import { estimateScore, MAX_DISTANCE_ERROR, REPEAT_WEIGHT } from "./loop-score";
import type { Loop, LoopSearch } from "./loop-search";
import type { OptionSet, RatedLoop } from "./option-set";

/** The trees miss the faults of a via path, so several are traced: more where the faults matter most. */
const IMPROVEMENT_COUNT = 2;
const REPAIR_COUNT = 5;
const OVERLAP_COST_PER_M = 0.4;
/** A repair avoids most the options with which the loop is near or beyond the overlap limit. */
const CONFLICT_OVERLAP_SHARE = 0.6;
const CONFLICT_COST_PER_M = 1;
/** A valid loop does not improve by moving farther from the target than this. */
const MAX_LENGTHENING_SHARE = 0.01;

/** A part of a loop, in shares of its length. */
export interface Section {
  fromShare: number;
  toShare: number;
}

/** Returns the smallest range of links that covers a section. */
function findLinkRange(
  { chainLengthsM }: SearchNetwork,
  { links, lengthM }: Loop,
  { fromShare, toShare }: Section,
): [fromIndex: number, toIndex: number] {
  let fromIndex = 0;
  let toIndex = 0;
  let distanceM = 0;
  while (toIndex < links.length && distanceM < toShare * lengthM) {
    if (distanceM <= fromShare * lengthM) fromIndex = toIndex;
    distanceM += chainLengthsM[links[toIndex++] >> 1];
  }
  return [fromIndex, toIndex];
}

/** Copies the link costs to `scratchCosts`. `comfortWeight` scales every cost other than distance. */
function blendCosts(
  { network, scratchCosts: costs }: LoopSearch,
  comfortWeight: number,
): Float32Array {
  const { linkCosts, chainLengthsM } = network;
  costs.set(linkCosts);
  for (let link = 0; comfortWeight < 1 && link < costs.length; link++) {
    const lengthM = chainLengthsM[link >> 1];
    costs[link] = lengthM + (costs[link] - lengthM) * comfortWeight;
  }
  return costs;
}

/**
 * Replaces `section` by the via paths that bring the loop nearest to the target while they
 * avoid the rest of the loop and the selected options. `penaltyFactor` multiplies both
 * penalties, and a `comfortWeight` below 1 favours direct ways. Returns the new candidates.
 */
export function rerouteSection(
  options: OptionSet,
  { loop, isValid }: RatedLoop,
  section: Section,
  { penaltyFactor, comfortWeight } = { penaltyFactor: 1, comfortWeight: 1 },
): Loop[] {
  const { links } = loop;
  const { search } = options;
  const { network, targetM } = search;
  const [outbound, inbound] = search.scratchTrees;
  const [fromIndex, toIndex] = findLinkRange(network, loop, section);
  const before = links.slice(0, fromIndex);
  const after = links.slice(toIndex);
  const keptLinks = before.concat(after);
  const kept = sumLinks(network, keptLinks);
  const maxLoopM = isValid
    ? Math.max(loop.lengthM, targetM) + MAX_LENGTHENING_SHARE * targetM
    : (1 + MAX_DISTANCE_ERROR) * targetM;
  const maxLengthM = maxLoopM - kept.lengthM;

  const costs = blendCosts(search, comfortWeight);
  penalizeLinks(network, costs, keptLinks, penaltyFactor * REPEAT_WEIGHT);
  for (const option of options.selected) {
    const isConflicting =
      !isValid && option.estimateOverlapShare(loop) > CONFLICT_OVERLAP_SHARE;
    option.penalizeOverlaps(
      costs,
      penaltyFactor *
        (isConflicting ? CONFLICT_COST_PER_M : OVERLAP_COST_PER_M),
    );
  }

  const fromNode = network.linkHeads[links[fromIndex] ^ 1];
  const toNode = network.linkHeads[links[toIndex - 1]];
  outbound.grow({
    root: fromNode,
    rootLink: before.at(-1),
    direction: "outbound",
    costs,
    maxLengthM,
    goal: toNode,
  });
  inbound.grow({
    root: toNode,
    rootLink: after.length > 0 ? after[0] ^ 1 : NO_LINK,
    direction: "inbound",
    costs,
    maxLengthM,
    remainingM: outbound.lengthsM,
  });

  const viaLinks = new BestList<number>(
    isValid ? IMPROVEMENT_COUNT : REPAIR_COUNT,
  );
  visitViaPaths(
    outbound,
    inbound,
    maxLengthM,
    ({ link, lengthM, cost, areaM2 }) => {
      viaLinks.addItem(
        link,
        estimateScore(
          kept.lengthM + lengthM,
          kept.cost + cost,
          kept.areaM2 + areaM2,
          targetM,
        ),
      );
    },
  );
  return viaLinks.items.flatMap(
    (link) =>
      search.addCandidate(
        before.concat(traceViaPath(outbound, inbound, link), after),
      ) ?? [],
  );
}
