import { getBearingAt } from "../geo/measured-line";
import { DEFAULT_FLAT_PACE_SEC_PER_KM } from "../routes/estimate-duration";
import type { LocationFix } from "../schemas/location-fix";
import type { PromptContent } from "../workout/prompts";
import { createAlternative, isPlausible } from "./alternatives";
import {
  announceProgress,
  createEntryAnnouncer,
  hasAnnouncedTurn,
  isTurnImmediate,
} from "./announcer";
import { ARRIVAL_M, hasArrived, updateFinishStop } from "./arrival";
import { findEntryTurn, getProfileValue } from "./course";
import { getRemainingM, listStartHypotheses } from "./course-selection";
import { OFF_ROUTE_M, ON_ROUTE_M } from "./hypotheses";
import { updateHypotheses } from "./hypothesis-selection";
import { getLineDistanceM, isAgainstLine } from "./line-matching";
import { createMotion, updateMotion, type Motion } from "./motion";
import {
  enterRoute,
  type NavigatorState,
  type NavigatorTransition,
} from "./navigator-state";
import { findRejoin } from "./rejoin";

const OFF_ROUTE_FIX_COUNT = 3;
const MAX_CLEARANCE_M = 500;
/** Someone who meets the line away from its start and leaves within this progress only crossed it. */
const MAX_CROSSING_M = 100;
/** Where a lap starts on a street that the route uses twice, neither pass is much more likely. */
const OTHER_PASS_SUPPORT_M = 15;
const WRONG_WAY_M = 80;
/** The progress that ends the wrong-way status. */
const RECOVERY_M = 20;
/** Guidance to the line is given on leaving it, and repeated after each of these delays. */
const REJOIN_REPEAT_DELAYS_SEC = [30, 60, 120];
/** An earlier fix is a late duplicate, unless the previous timestamp was wrong by more than this. */
const MAX_FIX_DELAY_MS = 600_000;

// The functions that take a `draft` modify a copy that `navigateFix` owns.

function guideToLine(
  draft: NavigatorState,
  motion: Motion,
  prompts: PromptContent[],
): void {
  const { timeMs } = motion.fix;
  if (timeMs < draft.nextRejoinPromptMs) return;
  const { distanceM, bearingDeg, relativeDirection } = findRejoin(
    draft.active.course.line,
    draft.active.progressM,
    motion,
  );
  if (distanceM <= OFF_ROUTE_M) return;
  prompts.push({ kind: "rejoin", distanceM, bearingDeg, relativeDirection });
  draft.nextRejoinPromptMs =
    timeMs +
    1000 * (REJOIN_REPEAT_DELAYS_SEC[draft.rejoinPromptCount++] ?? Infinity);
}

/** Says which way to turn onto the line. */
function announceEntry(
  draft: NavigatorState,
  headingDeg: number,
  prompts: PromptContent[],
): void {
  const { course, progressM, offsetM } = draft.active;
  draft.announcer = createEntryAnnouncer(course, progressM);
  const turn = findEntryTurn(course.line, progressM, headingDeg);
  if (!turn || getRemainingM(draft.active) <= ARRIVAL_M) return;
  prompts.push({
    kind: "turn",
    stage: "final",
    distanceM: offsetM < ARRIVAL_M ? 0 : offsetM,
    turns: [turn],
  });
}

function joinRoute(
  draft: NavigatorState,
  motion: Motion,
  isFirstFix: boolean,
  prompts: PromptContent[],
): void {
  const unobservedMs = isFirstFix
    ? Math.max(0, motion.fix.timeMs - draft.startedAtMs)
    : 0;
  const [active, ...others] = listStartHypotheses(
    draft.courses,
    motion,
    unobservedMs / DEFAULT_FLAT_PACE_SEC_PER_KM[draft.activity],
  );
  if (!active) return;
  enterRoute(draft, active);
  draft.armingProgressM =
    isFirstFix || draft.courses.includes(active.course) ? 0 : MAX_CROSSING_M;
  draft.alternatives = others.map((other) =>
    createAlternative(
      other,
      other.course.isReversed ? {} : { requiredSupportM: OTHER_PASS_SUPPORT_M },
    ),
  );
  if (motion.headingDeg !== null) {
    announceEntry(draft, motion.headingDeg, prompts);
  } else {
    prompts.push({
      kind: "depart",
      bearingDeg: getBearingAt(active.course.line, active.progressM),
    });
  }
}

function updateStatus(
  draft: NavigatorState,
  { headingDeg }: Motion,
  prompts: PromptContent[],
): void {
  const { active, status } = draft;
  const isRecovered =
    status === "offRoute"
      ? active.offsetM <= ON_ROUTE_M
      : status === "wrongWay" &&
        active.progressM >= draft.extremeProgressM + RECOVERY_M;
  if (isRecovered) {
    prompts.push({ kind: "backOnRoute" });
    enterRoute(draft, active);
    if (status === "offRoute" && headingDeg !== null)
      announceEntry(draft, headingDeg, prompts);
  }
  if (isRecovered || status === "offRoute") return;

  draft.offRouteFixCount =
    active.offsetM > OFF_ROUTE_M ? draft.offRouteFixCount + 1 : 0;
  // Someone whom an alternative explains is on the line, and is about to get new guidance.
  if (draft.alternatives.some(isPlausible)) return;
  if (draft.offRouteFixCount >= OFF_ROUTE_FIX_COUNT) {
    const isArmed = draft.extremeProgressM >= draft.armingProgressM;
    if (isArmed) prompts.push({ kind: "offRoute" });
    draft.status = isArmed ? "offRoute" : "approaching";
  } else if (status === "wrongWay") {
    draft.extremeProgressM = Math.min(draft.extremeProgressM, active.progressM);
  } else if (active.progressM <= draft.extremeProgressM - WRONG_WAY_M) {
    prompts.push({ kind: "wrongWay" });
    draft.status = "wrongWay";
    draft.extremeProgressM = active.progressM;
  }
}

function followRoute(
  draft: NavigatorState,
  { fix, headingDeg }: Motion,
  prompts: PromptContent[],
): void {
  const { course, progressM, offsetM } = draft.active;
  if (progressM > draft.extremeProgressM) {
    draft.climbM +=
      getProfileValue(course, course.cumulativeClimbsM, progressM) -
      getProfileValue(course, course.cumulativeClimbsM, draft.extremeProgressM);
    draft.extremeProgressM = progressM;
  }
  if (progressM >= draft.armingProgressM) draft.armingProgressM = 0;
  // Left and right are meaningless until the athlete faces along the line.
  const isMisoriented =
    !hasAnnouncedTurn(draft.announcer) && isAgainstLine(draft.active);
  if (offsetM > OFF_ROUTE_M || isMisoriented) return;
  // Only the heading can tell two passes of one street apart, at the start or after a signal gap.
  const isAmbiguous =
    headingDeg === null &&
    draft.alternatives.some(
      (other) =>
        isPlausible(other) &&
        other.hypothesis.course.isReversed === course.isReversed,
    );
  if (
    !isAmbiguous ||
    isTurnImmediate(draft.announcer, course, progressM, draft.activity)
  )
    draft.announcer = announceProgress(
      draft.announcer,
      course,
      progressM,
      draft.activity,
      prompts,
    );
  draft.finishStop = updateFinishStop(draft.finishStop, draft.active, fix);
  if (hasArrived(draft.active, draft.finishStop, fix.timeMs)) {
    prompts.push({ kind: "arrived" });
    draft.status = "arrived";
  }
}

/** Handles `fix`, which comes from `sanitizeFix`. */
export function navigateFix(
  state: NavigatorState,
  fix: LocationFix,
): NavigatorTransition {
  const prompts: PromptContent[] = [];
  const previous = state.motion;
  const delayMs = previous ? previous.fix.timeMs - fix.timeMs : -1;
  if (state.status === "arrived" || (delayMs > 0 && delayMs < MAX_FIX_DELAY_MS))
    return { state, prompts };

  const motion = previous ? updateMotion(previous, fix) : createMotion(fix);
  const draft: NavigatorState = { ...state, motion };
  draft.clearanceM -= motion.stepM;
  if (
    draft.clearanceM <= OFF_ROUTE_M &&
    (state.status === "approaching" || state.status === "offRoute")
  ) {
    draft.clearanceM = getLineDistanceM(
      state.active.course.line,
      fix,
      MAX_CLEARANCE_M,
    );
  }
  if (draft.clearanceM > OFF_ROUTE_M) {
    guideToLine(draft, motion, prompts);
    return { state: draft, prompts };
  }

  if (state.status === "approaching" || !previous) {
    joinRoute(draft, motion, !previous, prompts);
  } else {
    updateHypotheses(
      draft,
      motion,
      motion.odometerM - previous.odometerM,
      prompts,
    );
    updateStatus(draft, motion, prompts);
  }
  if (draft.status === "onRoute") followRoute(draft, motion, prompts);
  else if (draft.status !== "wrongWay") guideToLine(draft, motion, prompts);
  return { state: draft, prompts };
}
