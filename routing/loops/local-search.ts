/** Improves and repairs loops by rerouting one section at a time. */
import type { Loop } from "./loop-search";
import type { OptionSet, RatedLoop } from "./option-set";
import { rerouteSection, type Section } from "./reroute-section";

const IMPROVED_SECTIONS: readonly Section[] = [
  { fromShare: 0.65, toShare: 1 },
  { fromShare: 0, toShare: 0.35 },
  { fromShare: 0.33, toShare: 0.67 },
];

const REPAIR_STEP_COUNT = 6;
const MIN_REPAIRED_SHARE = 0.2;
const MAX_REPAIRED_SHARE = 0.8;
const MAX_REPAIR_PENALTY_FACTOR = 8;
/** Later attempts also try ways that are more direct and less pleasant. */
const FULL_COMFORT_ATTEMPT_COUNT = 8;

/** Reroutes each third of a valid loop. Only the results that can win have their geometry measured. */
export function improveLoop(options: OptionSet, rated: RatedLoop): RatedLoop {
  const variants = [rated.loop];
  for (const section of IMPROVED_SECTIONS) {
    if (options.search.isPastDeadline()) break;
    const [current] = options.rankLoops(variants);
    variants.push(...rerouteSection(options, current, section));
  }
  return options.findBestLoop(variants, rated) ?? rated;
}

function rerouteRandomSection(
  options: OptionSet,
  rated: RatedLoop,
  attempt: number,
): Loop[] {
  const { random } = options.search;
  const share =
    MIN_REPAIRED_SHARE + random() * (MAX_REPAIRED_SHARE - MIN_REPAIRED_SHARE);
  const fromShare = random() - share / 2;
  const section = { fromShare, toShare: fromShare + share };
  const penaltyFactor = MAX_REPAIR_PENALTY_FACTOR ** random();
  const comfortWeight =
    attempt < FULL_COMFORT_ATTEMPT_COUNT ? 1 : (1 - random()) ** 2;
  return rerouteSection(options, rated, section, {
    penaltyFactor,
    comfortWeight,
  });
}

/** Reroutes random sections of the candidates, which are all invalid, until one is valid. */
export function repairCandidates(
  options: OptionSet,
  attemptCount: number,
): RatedLoop | null {
  const { search } = options;
  const ranked = options.rankLoops(search.candidates);
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    if (search.isPastDeadline()) break;
    // Later attempts start from ever worse candidates, which lie in other parts of the network.
    const maxIndex = (ranked.length * attempt) / attemptCount;
    const { loop } = ranked[Math.floor(search.random() * maxIndex)];
    let rated = options.measureLoop(loop);
    for (let step = 0; step < REPAIR_STEP_COUNT; step++) {
      const variants = rerouteRandomSection(options, rated, attempt);
      rated = options.findBestLoop(variants, rated) ?? rated;
      // A repaired loop is rougher than a fitted one, so it gets an additional pass.
      if (rated.isValid) return improveLoop(options, rated);
    }
  }
  return null;
}
