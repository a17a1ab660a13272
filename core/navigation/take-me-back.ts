import { getAngleDeltaDeg } from "../geo/coordinates";
import { getBearingAt } from "../geo/measured-line";
import { findReturnHypothesis, getRemainingM } from "./course-selection";
import { createAlternative } from "./alternatives";
import {
  enterRoute,
  repeatGuidance,
  type NavigatorState,
  type NavigatorTransition,
} from "./navigator-state";

/** The distance after which someone who ignores "Turn around" is guided onward again. */
const IGNORED_RETURN_M = 150;

/** Switches to the shorter legal way along the route to the start. */
export function navigateToStart(state: NavigatorState): NavigatorTransition {
  if (state.status === "approaching" || state.status === "arrived") {
    return { state, prompts: [{ kind: "takeMeBackUnavailable" }] };
  }
  const active = findReturnHypothesis(state.courses, state.active);
  const isReversal =
    Math.abs(
      getAngleDeltaDeg(
        getBearingAt(state.active.course.line, state.active.progressM),
        getBearingAt(active.course.line, active.progressM),
      ),
    ) > 90;
  const draft: NavigatorState = {
    ...repeatGuidance(state),
    active,
    alternatives: isReversal
      ? [
          createAlternative(state.active, {
            requiredSupportM: IGNORED_RETURN_M,
          }),
        ]
      : [],
  };
  if (state.status !== "offRoute") enterRoute(draft, active);
  const shouldTurnAround =
    state.status === "onRoute"
      ? isReversal
      : state.status === "wrongWay" && !isReversal;
  return {
    state: draft,
    prompts: [
      {
        kind: "takeMeBack",
        remainingM: getRemainingM(active),
        shouldTurnAround,
      },
    ],
  };
}
