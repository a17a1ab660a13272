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
const REPAIRED_LOOP_COUNT = 24;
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

/** Reroutes each section in turn. Only the results that can win have their geometry measured. */
function improveLoop(options: OptionSet, rated: RatedLoop): RatedLoop {
  const variants = [rated.loop];
  for (const [fromShare, toShare] of IMPROVED_SECTIONS) {
    if (options.search.isPastDeadline()) break;
    const [current] = options.rankLoops(variants);
    variants.push(
      ...rerouteSection(
        options,
        current,
        findSection(options.search, current.loop, fromShare, toShare),
        1,
      ),
    );
  }
  return options.findBestLoop(variants, rated) ?? rated;
}

function repairSection(options: OptionSet, rated: RatedLoop): RatedLoop {
  const { search } = options;
  const share =
    MIN_REPAIRED_SHARE +
    search.random() * (MAX_REPAIRED_SHARE - MIN_REPAIRED_SHARE);
  const centerShare = search.random();
  const section = findSection(
    search,
    rated.loop,
    centerShare - share / 2,
    centerShare + share / 2,
  );
  return (
    options.findBestLoop(
      rerouteSection(
        options,
        rated,
        section,
        MAX_REPAIR_AVOIDANCE ** search.random(),
      ),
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
      if (options.loops.length > 0 && options.search.isPastDeadline())
        return null;
      rated = repairSection(options, rated);
      // A repaired loop is rougher than a fitted one, so it gets an additional pass.
      if (rated.isValid) return improveLoop(options, rated);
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
    best = improveLoop(options, best);
    options.addLoop(best.loop);
  }
  return options.loops.sort((a, b) => getOwnScore(a) - getOwnScore(b));
}
