import { clamp } from "../math/numbers";
import { SIGNAL_GAP_SEC } from "../recording/fix-filter";
import type { PromptContent } from "../workout/prompts";
import {
  addAlternative,
  advanceAlternatives,
  type Alternative,
} from "./alternatives";
import { findShortcut } from "./course-selection";
import {
  advanceHypothesis,
  findAmbiguousMatches,
  findMatchAfterStall,
  OFF_ROUTE_M,
  ON_ROUTE_M,
  type Hypothesis,
} from "./hypotheses";
import type { Motion } from "./motion";
import { enterRoute, type NavigatorState } from "./navigator-state";

/** A match has stalled when its progress is `MIN_STALL_M` short of this share of the distance travelled. */
const MIN_PROGRESS_SHARE = 0.7;
const MIN_STALL_M = 15;
const MAX_STALL_M = 30;

function proposeAlternatives(
  draft: NavigatorState,
  previous: Hypothesis,
  motion: Motion,
): void {
  const { active, alternatives } = draft;
  const addProposal = (
    hypothesis: Hypothesis | null,
    isEquallyLikely: boolean,
  ): void => {
    if (hypothesis)
      draft.alternatives = addAlternative(
        draft.alternatives,
        hypothesis,
        isEquallyLikely,
      );
  };
  if (motion.intervalSec > SIGNAL_GAP_SEC) {
    for (const match of findAmbiguousMatches(previous, active, motion))
      addProposal(match, true);
  } else if (
    draft.stallM >= MIN_STALL_M &&
    active.offsetM <= OFF_ROUTE_M &&
    // Another course that explains the stall needs no skip.
    !alternatives.some(
      ({ hypothesis, supportM }) =>
        supportM > 0 && hypothesis.course !== active.course,
    )
  ) {
    addProposal(findMatchAfterStall(active, motion), true);
  }
  if (
    active.errorM > ON_ROUTE_M &&
    alternatives.every(({ hypothesis }) => hypothesis.errorM > ON_ROUTE_M)
  ) {
    addProposal(findShortcut(active, motion), false);
  }
}

function activateAlternative(
  draft: NavigatorState,
  winner: Alternative,
  prompts: PromptContent[],
): void {
  const { active, alternatives, announcer, status } = draft;
  const { course, progressM } = winner.hypothesis;
  if (status !== "onRoute") prompts.push({ kind: "backOnRoute" });
  if (course.isReversed !== active.course.isReversed) {
    prompts.push({ kind: "directionChanged", isReversed: course.isReversed });
  }
  enterRoute(draft, winner.hypothesis);
  // A correction forwards repeats nothing that has been said.
  if (
    status === "onRoute" &&
    course === active.course &&
    progressM > active.progressM
  )
    draft.announcer = announcer;
  draft.alternatives = addAlternative(
    alternatives.filter((alternative) => alternative !== winner),
    active,
    winner.isEquallyLikely,
  );
}

/** Advances every hypothesis of `draft`, a copy that the caller owns, and activates one that has proved better. */
export function updateHypotheses(
  draft: NavigatorState,
  motion: Motion,
  travelledM: number,
  prompts: PromptContent[],
): void {
  const previous = draft.active;
  const active = advanceHypothesis(
    previous,
    motion,
    draft.status === "offRoute" ? ON_ROUTE_M : OFF_ROUTE_M,
  );
  const activeGainM = active.progressM - previous.progressM;
  draft.active = active;
  draft.alternatives = advanceAlternatives(
    draft.alternatives,
    { active, activeGainM, travelledM },
    motion,
  );
  draft.stallM = clamp(
    draft.stallM + MIN_PROGRESS_SHARE * travelledM - activeGainM,
    0,
    MAX_STALL_M,
  );

  const winner = draft.alternatives.find(
    ({ supportM, requiredSupportM }) => supportM >= requiredSupportM,
  );
  if (winner) activateAlternative(draft, winner, prompts);
  else if (travelledM > 0) proposeAlternatives(draft, previous, motion);
}
