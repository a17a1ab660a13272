import { clamp } from "../math/numbers";
import {
  advanceHypothesis,
  OFF_ROUTE_M,
  ON_ROUTE_M,
  type Hypothesis,
} from "./hypotheses";
import type { LineMatch } from "./line-matching";
import type { Motion } from "./motion";

/** The difference in `errorM` from which one hypothesis clearly explains a fix better than another. */
const ERROR_MARGIN_M = 15;
const DEFAULT_REQUIRED_SUPPORT_M = 30;
const MAX_OPPOSITION_M = 300;
const MAX_ALTERNATIVE_COUNT = 5;

/** A hypothesis that competes with the active one: another direction, pass or shortcut. */
export interface Alternative {
  hypothesis: Hypothesis;
  /**
   * Whether it is as likely as the active one from the outset, so that every small
   * advantage supports it. Otherwise only uninterrupted progress with a clear advantage does.
   */
  isEquallyLikely: boolean;
  /** It replaces the active hypothesis when `supportM` reaches `requiredSupportM`. */
  supportM: number;
  requiredSupportM: number;
  /** The distance travelled while it explained the fixes clearly worse, or not at all. */
  oppositionM: number;
}

export function createAlternative(
  hypothesis: Hypothesis,
  {
    isEquallyLikely = false,
    requiredSupportM = DEFAULT_REQUIRED_SUPPORT_M,
  } = {},
): Alternative {
  return {
    hypothesis,
    isEquallyLikely,
    supportM: 0,
    requiredSupportM,
    oppositionM: 0,
  };
}

/** When the list is full, the oldest alternative on the same course is evicted, so that other directions are kept. */
export function addAlternative(
  alternatives: readonly Alternative[],
  hypothesis: Hypothesis,
  isEquallyLikely: boolean,
): Alternative[] {
  const evicted =
    alternatives.length >= MAX_ALTERNATIVE_COUNT &&
    alternatives.find((other) => other.hypothesis.course === hypothesis.course);
  return [
    ...alternatives.filter((other) => other !== evicted),
    createAlternative(hypothesis, { isEquallyLikely }),
  ];
}

export function isBetterMatch(match: LineMatch, other: LineMatch): boolean {
  return (
    match.errorM <= ON_ROUTE_M && match.errorM + ERROR_MARGIN_M < other.errorM
  );
}

/** True if the alternative is gaining on the active hypothesis, or has explained every fix so far. */
export function isPlausible({
  hypothesis,
  supportM,
  oppositionM,
}: Alternative): boolean {
  return supportM > 0 || (oppositionM === 0 && hypothesis.errorM <= ON_ROUTE_M);
}

/** What one fix did to the active hypothesis. */
interface ActiveStep {
  active: Hypothesis;
  activeGainM: number;
  travelledM: number;
}

function advanceAlternative(
  alternative: Alternative,
  { active, activeGainM, travelledM }: ActiveStep,
  motion: Motion,
): Alternative {
  const hypothesis = advanceHypothesis(
    alternative.hypothesis,
    motion,
    OFF_ROUTE_M,
  );
  const gainM = clamp(
    hypothesis.progressM - alternative.hypothesis.progressM,
    -motion.stepM,
    motion.stepM,
  );
  let supportM = 0;
  if (alternative.isEquallyLikely && hypothesis.errorM <= ON_ROUTE_M) {
    supportM =
      alternative.supportM +
      active.errorM -
      hypothesis.errorM +
      gainM -
      Math.min(activeGainM, motion.stepM);
  } else if (isBetterMatch(hypothesis, active)) {
    supportM = alternative.supportM + gainM;
  }
  const isRefuted =
    hypothesis.offsetM > OFF_ROUTE_M || isBetterMatch(active, hypothesis);
  return {
    ...alternative,
    hypothesis,
    isEquallyLikely:
      alternative.isEquallyLikely &&
      supportM > -alternative.requiredSupportM &&
      !isRefuted,
    supportM,
    oppositionM: alternative.oppositionM + (isRefuted ? travelledM : 0),
  };
}

/** Advances and scores `alternatives`, and drops those long refuted or merged with the active hypothesis. */
export function advanceAlternatives(
  alternatives: readonly Alternative[],
  step: ActiveStep,
  motion: Motion,
): readonly Alternative[] {
  if (alternatives.length === 0) return alternatives;
  const { course, progressM } = step.active;
  return alternatives
    .map((alternative) => advanceAlternative(alternative, step, motion))
    .filter(
      ({ hypothesis, oppositionM }) =>
        oppositionM < MAX_OPPOSITION_M &&
        (hypothesis.course !== course || hypothesis.progressM !== progressM),
    );
}
