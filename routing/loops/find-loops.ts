import { clamp } from "@roundway/core/math/numbers";
import { ROUTE_OPTION_COUNT } from "@roundway/core/schemas/build-request";
import {
  addCircleLoops,
  addLoopsThrough,
  growStartTrees,
  growWaypointTrees,
} from "./circle-loops";
import { addEnumeratedLoops, addNearbyLoops } from "./enumerate-loops";
import { improveLoop, repairCandidates } from "./local-search";
import type { Loop, LoopSearch } from "./loop-search";
import { getOwnScore, OptionSet } from "./option-set";
import { addRandomLoops } from "./random-loops";

const MAX_REPEATED_SHARE = 0.148;
/** Where no true loop fits, a loop at the end of a long approach still beats an out-and-back. */
const FALLBACK_MAX_REPEATED_SHARE = 0.35;
const MAX_ENUMERATED_NODE_COUNT = 150;
const MAX_FIRST_WAYPOINT_COUNT = 2;
const QUICK_REPAIR_ATTEMPT_COUNT = 4;
/** A larger network has more loops to try. */
const NODES_PER_REPAIR_ATTEMPT = 16;
const MIN_REPAIR_ATTEMPT_COUNT = 16;
const MAX_REPAIR_ATTEMPT_COUNT = 48;
const RANDOM_WALK_COUNT = 300;
const FIRST_LOOP_RANDOM_WALK_COUNT = 3000;

function addInitialCandidates(search: LoopSearch): void {
  const trees = growStartTrees(search);
  const { outbound, inbound } = trees;
  if (search.requiredNodes.length === 0) addCircleLoops(search, trees);
  const reachableNodes = search.requiredNodes.filter(
    (node) => outbound.lengthsM[node] + inbound.lengthsM[node] < Infinity,
  );
  for (const node of reachableNodes) addLoopsThrough(search, trees, node, -1);
  for (const node of reachableNodes.slice(0, MAX_FIRST_WAYPOINT_COUNT)) {
    addCircleLoops(search, growWaypointTrees(search, trees, node));
  }
  if (search.network.nodeCount <= MAX_ENUMERATED_NODE_COUNT) {
    addEnumeratedLoops(search);
  }
}

function isComplete({ selected }: OptionSet): boolean {
  return selected.length === ROUTE_OPTION_COUNT;
}

/** Selects further options one at a time, and improves each before it is fixed. */
function fillOptions(
  options: OptionSet,
  repairAttemptCount: number,
): OptionSet {
  while (!isComplete(options)) {
    let best = options.findBestLoop(options.search.candidates);
    if (best && !best.isValid) {
      best = repairCandidates(options, repairAttemptCount);
    }
    if (!best) break;
    options.addLoop(improveLoop(options, best).loop);
  }
  return options;
}

/**
 * One option can overlap two loops that do not overlap each other. Returns the set in which
 * option `index` is replaced by the candidate that is least like it, and by any that then fit.
 */
function replaceOption(
  { search, maxRepeatedShare, selected }: OptionSet,
  index: number,
): OptionSet {
  const options = new OptionSet(
    search,
    maxRepeatedShare,
    selected.toSpliced(index, 1),
  );
  const replacement = options
    .rankLoops(search.candidates)
    .filter(({ isValid }) => isValid)
    .map(({ loop }) => ({
      loop,
      share: selected[index].measureOverlapShare(loop),
    }))
    .sort((a, b) => a.share - b.share)
    .find(({ loop }) => options.measureLoop(loop).isValid);
  if (replacement) options.addLoop(replacement.loop);
  return fillOptions(options, 0);
}

function listLoops({ selected }: OptionSet): Loop[] {
  return selected
    .map(({ loop }) => loop)
    .sort((a, b) => getOwnScore(a) - getOwnScore(b));
}

function selectLoops(search: LoopSearch, maxRepeatedShare: number): Loop[] {
  return listLoops(
    fillOptions(
      new OptionSet(search, maxRepeatedShare),
      QUICK_REPAIR_ATTEMPT_COUNT,
    ),
  );
}

/** Returns up to five different true loops through the start, best first. */
export function findLoops(search: LoopSearch): Loop[] {
  addInitialCandidates(search);
  return selectLoops(search, MAX_REPEATED_SHARE);
}

/** Equals `findLoops`, with more effort where loops are scarce. */
export function findScarceLoops(search: LoopSearch): Loop[] {
  addInitialCandidates(search);
  let options = fillOptions(
    new OptionSet(search, MAX_REPEATED_SHARE),
    clamp(
      Math.round(search.network.nodeCount / NODES_PER_REPAIR_ATTEMPT),
      MIN_REPAIR_ATTEMPT_COUNT,
      MAX_REPAIR_ATTEMPT_COUNT,
    ),
  );
  const isFinished = (): boolean =>
    isComplete(options) || search.isPastDeadline();
  if (!isFinished()) {
    addRandomLoops(
      search,
      MAX_REPEATED_SHARE,
      options.selected.length > 0
        ? RANDOM_WALK_COUNT
        : FIRST_LOOP_RANDOM_WALK_COUNT,
    );
    fillOptions(options, QUICK_REPAIR_ATTEMPT_COUNT);
  }
  // The first option is the best loop, which is never given up for a greater count.
  for (
    let index = options.selected.length - 1;
    index > 0 && !isFinished();
    index--
  ) {
    const other = replaceOption(options, index);
    if (other.selected.length > options.selected.length) options = other;
  }
  return listLoops(options);
}

/** Continues a search that found nothing, with true loops that begin a short walk from the start. */
export function findNearbyLoops(search: LoopSearch): Loop[] {
  const loopsThroughStart = search.candidates.splice(0);
  addNearbyLoops(search);
  const loops = selectLoops(search, MAX_REPEATED_SHARE);
  search.candidates.splice(0, Infinity, ...loopsThroughStart);
  return loops;
}

/** Continues a search that found nothing, with loops that repeat more of themselves. */
export function findRepeatingLoops(search: LoopSearch): Loop[] {
  return selectLoops(search, FALLBACK_MAX_REPEATED_SHARE);
}
