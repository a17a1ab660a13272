/** Selects the options one at a time, and improves each by local search before it is fixed. */
import { ROUTE_OPTION_COUNT } from "@roundway/core/schemas/build-request";
import type { Loop, LoopSearch } from "./loop-search";
import { getOwnScore, OptionSet, type RatedLoop } from "./option-set";
import { rerouteSection } from "./reroute-section";

/** The sections of a valid loop that are rerouted, as shares of its length. */
const IMPROVED_SECTIONS = [
  [0.65, 1],
  [0, 0.35],
  [0.33, 0.67],
];

/** Where no candidate is valid, random sections of the nearest misses are rerouted. */
const REPAIRED_LOOP_COUNT = 12;
const REPAIR_STEP_COUNT = 6;
const MIN_REPAIRED_SHARE = 0.2;
const MAX_REPAIRED_SHARE = 0.8;
const MAX_REPAIR_AVOIDANCE = 8;

/** Returns the smallest range of links that covers the given shares of the loop's length. */
function findSection(
  { network }: LoopSearch,
  { links, lengthM }: Loop,
  fromShare: number,
  toShare: number,
): [number, number] {
  let fromIndex = 0;
  let toIndex = 0;
  let distanceM = 0;
  while (toIndex < links.length && distanceM < toShare * lengthM) {
    if (distanceM <= fromShare * lengthM) fromIndex = toIndex;
    distanceM += network.chainLengthsM[links[toIndex++] >> 1];
  }
  return [fromIndex, toIndex];
}

function improveSection(
  options: OptionSet,
  rated: RatedLoop,
  fromShare: number,
  toShare: number,
  avoidance: number,
): RatedLoop {
  const hasResult = rated.isValid || options.loops.length > 0;
  if (hasResult && options.search.isPastDeadline()) return rated;
  const section = findSection(options.search, rated.loop, fromShare, toShare);
  return (
    options.findBestLoop(
      rerouteSection(options, rated, section, avoidance),
      rated,
    ) ?? rated
  );
}

function repairCandidates(options: OptionSet): RatedLoop | null {
  const { random, candidates } = options.search;
  const ranked = options.rankLoops(candidates);
  for (let attempt = 0; attempt < REPAIRED_LOOP_COUNT; attempt++) {
    // Later attempts start from ever worse candidates, which lie in other parts of the network.
    const index = Math.floor(
      (random() * ranked.length * attempt) / REPAIRED_LOOP_COUNT,
    );
    let rated = options.measureLoop(ranked[index].loop);
    for (let step = 0; step < REPAIR_STEP_COUNT; step++) {
      const share =
        MIN_REPAIRED_SHARE +
        random() * (MAX_REPAIRED_SHARE - MIN_REPAIRED_SHARE);
      const centerShare = random();
      rated = improveSection(
        options,
        rated,
        centerShare - share / 2,
        centerShare + share / 2,
        MAX_REPAIR_AVOIDANCE ** random(),
      );
      if (rated.isValid) return rated;
    }
  }
  return null;
}

/** Returns up to five valid, mutually different loops, best first. */
export function selectOptions(
  search: LoopSearch,
  maxRepeatedShare: number,
): Loop[] {
  const options = new OptionSet(search, maxRepeatedShare);
  while (options.loops.length < ROUTE_OPTION_COUNT) {
    let best = options.findBestLoop(search.candidates);
    if (best && !best.isValid) best = repairCandidates(options);
    if (!best) break;
    for (const [fromShare, toShare] of IMPROVED_SECTIONS)
      best = improveSection(options, best, fromShare, toShare, 1);
    options.addLoop(best.loop);
  }
  return options.loops.sort((a, b) => getOwnScore(a) - getOwnScore(b));
}
