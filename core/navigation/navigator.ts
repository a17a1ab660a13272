import { getAngleDeltaDeg, getBearingDeg } from "../geo/coordinates";
import { getPositionAt } from "../geo/measured-line";
import type { RouteElevation } from "../recording/sample";
import { DEFAULT_FLAT_PACE_SEC_PER_KM } from "../routes/estimate-duration";
import { reverseRoute } from "../routes/reverse-route";
import type { ActivityType } from "../schemas/fields";
import type { LocationFix } from "../schemas/location-fix";
import type { Route } from "../schemas/route";
import type { PromptContent } from "../workout/prompts";
import {
  announceProgress,
  hasAnnouncedTurn,
  INITIAL_ANNOUNCER,
  type AnnouncerState,
} from "./announcer";
import { createCourse, getProfileValue } from "./course";
import {
  findReturnHypothesis,
  findShortcut,
  getRemainingM,
  listStartHypotheses,
  type RouteCourses,
} from "./course-selection";
import {
  addAlternative,
  advanceAlternatives,
  advanceHypothesis,
  createAlternative,
  OFF_ROUTE_M,
  ON_ROUTE_M,
  type Alternative,
  type Hypothesis,
} from "./hypotheses";
import { getLineDistanceM, isAgainstLine } from "./line-matching";
import { createMotion, updateMotion, type Motion } from "./motion";
import { findRejoin } from "./rejoin";

const OFF_ROUTE_FIX_COUNT = 3;
const MAX_CLEARANCE_M = 500;
const ARRIVAL_M = 15;
/** Someone who meets the line away from its start and leaves within this progress only crossed it. */
const MAX_CROSSING_M = 100;
const WRONG_WAY_M = 80;
/** The progress that ends the wrong-way status. */
const RECOVERY_M = 20;
/** Guidance to the line is given on leaving it, and repeated after each of these delays. */
const REJOIN_REPEAT_DELAYS_SEC = [30, 60, 120];
/** The distance after which someone who ignores "Turn around" is guided onward again. */
const IGNORED_RETURN_M = 150;
/** An earlier fix is a late duplicate, unless the previous timestamp was wrong by more than this. */
const MAX_FIX_DELAY_MS = 600_000;

export type NavigationStatus =
  "approaching" | "onRoute" | "offRoute" | "wrongWay" | "arrived";

export interface NavigatorState {
  activity: ActivityType;
  courses: RouteCourses;
  startedAtMs: number;
  status: NavigationStatus;
  motion: Motion | null;
  active: Hypothesis;
  alternatives: readonly Alternative[];
  announcer: AnnouncerState;
  /** The highest progress while on route; the lowest while going the wrong way. */
  extremeProgressM: number;
  /** Leaving the line before this progress resumes the approach, without "Off route". */
  armingProgressM: number;
  /** A lower bound of the distance to the whole line, which saves searches while far from it. */
  clearanceM: number;
  offRouteFixCount: number;
  rejoinPromptCount: number;
  nextRejoinPromptMs: number;
  /** The route's climb over all sections that were followed. */
  climbM: number;
}

export interface NavigatorTransition {
  state: NavigatorState;
  prompts: PromptContent[];
}

/** Returns `null` for a route whose line has no length. */
export function createNavigator(
  route: Route,
  activity: ActivityType,
  timeMs: number,
): NavigatorState | null {
  const course = createCourse(route, false);
  if (!(course.line.lengthM > 0)) return null;
  const reversed = reverseRoute(route);
  return {
    activity,
    courses: reversed ? [course, createCourse(reversed, true)] : [course],
    startedAtMs: timeMs,
    status: "approaching",
    motion: null,
    active: {
      course,
      progressM: 0,
      offsetM: Infinity,
      errorM: Infinity,
      matchedOdometerM: 0,
      isReturning: false,
    },
    alternatives: [],
    announcer: INITIAL_ANNOUNCER,
    extremeProgressM: 0,
    armingProgressM: 0,
    clearanceM: 0,
    offRouteFixCount: 0,
    rejoinPromptCount: 0,
    nextRejoinPromptMs: 0,
    climbM: 0,
  };
}

// The functions that take a `draft` modify a copy that their exported caller owns.

function enterRoute(draft: NavigatorState, active: Hypothesis): void {
  draft.status = "onRoute";
  draft.active = active;
  draft.announcer = INITIAL_ANNOUNCER;
  draft.extremeProgressM = active.progressM;
  draft.offRouteFixCount = 0;
  draft.rejoinPromptCount = 0;
  draft.nextRejoinPromptMs = 0;
}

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

function joinRoute(
  draft: NavigatorState,
  motion: Motion,
  isFirstFix: boolean,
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
  draft.alternatives = others.map((other) => createAlternative(other));
}

/** Advances every hypothesis, and activates an alternative that has proved better. */
function updateHypotheses(
  draft: NavigatorState,
  motion: Motion,
  travelledM: number,
  prompts: PromptContent[],
): void {
  const active = advanceHypothesis(
    draft.active,
    motion,
    draft.status === "offRoute" ? ON_ROUTE_M : OFF_ROUTE_M,
  );
  const alternatives = advanceAlternatives(
    draft.alternatives,
    active,
    motion,
    travelledM,
  );
  draft.active = active;
  draft.alternatives = alternatives;

  const winner = alternatives.find(
    ({ supportM, requiredSupportM }) => supportM >= requiredSupportM,
  );
  if (winner) {
    const { isReversed } = winner.hypothesis.course;
    if (draft.status !== "onRoute") prompts.push({ kind: "backOnRoute" });
    if (isReversed !== active.course.isReversed)
      prompts.push({ kind: "directionChanged", isReversed });
    enterRoute(draft, winner.hypothesis);
    draft.alternatives = addAlternative(
      alternatives.filter((alternative) => alternative !== winner),
      active,
    );
  } else if (
    travelledM > 0 &&
    active.errorM > ON_ROUTE_M &&
    alternatives.every(({ hypothesis }) => hypothesis.errorM > ON_ROUTE_M)
  ) {
    const shortcut = findShortcut(active, motion);
    if (shortcut) draft.alternatives = addAlternative(alternatives, shortcut);
  }
}

function updateStatus(draft: NavigatorState, prompts: PromptContent[]): void {
  const { active, status } = draft;
  const isRecovered =
    status === "offRoute"
      ? active.offsetM <= ON_ROUTE_M
      : status === "wrongWay" &&
        active.progressM >= draft.extremeProgressM + RECOVERY_M;
  if (isRecovered) {
    prompts.push({ kind: "backOnRoute" });
    enterRoute(draft, active);
  }
  if (isRecovered || status === "offRoute") return;

  draft.offRouteFixCount =
    active.offsetM > OFF_ROUTE_M ? draft.offRouteFixCount + 1 : 0;
  // Someone whom an alternative explains is on the line, and is about to get new guidance.
  if (draft.alternatives.some(({ supportM }) => supportM > 0)) return;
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

function followRoute(draft: NavigatorState, prompts: PromptContent[]): void {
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
  draft.announcer = announceProgress(
    draft.announcer,
    course,
    progressM,
    draft.activity,
    prompts,
  );
  if (getRemainingM(draft.active) <= ARRIVAL_M) {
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
    joinRoute(draft, motion, !previous);
  } else {
    updateHypotheses(
      draft,
      motion,
      motion.odometerM - previous.odometerM,
      prompts,
    );
    updateStatus(draft, prompts);
  }
  if (draft.status === "onRoute") followRoute(draft, prompts);
  else if (draft.status !== "wrongWay") guideToLine(draft, motion, prompts);
  return { state: draft, prompts };
}

/** Makes the next fix repeat the current guidance, which a pause has silenced. */
export function repeatGuidance(state: NavigatorState): NavigatorState {
  return {
    ...state,
    announcer: INITIAL_ANNOUNCER,
    rejoinPromptCount: 0,
    nextRejoinPromptMs: 0,
  };
}

function getCourseBearingDeg({
  course: { line },
  progressM,
}: Hypothesis): number {
  return getBearingDeg(
    getPositionAt(line, progressM - 1),
    getPositionAt(line, progressM + 1),
  );
}

/** Switches to the shorter legal way along the route to the start. */
export function navigateBack(state: NavigatorState): NavigatorTransition {
  if (state.status === "approaching" || state.status === "arrived") {
    return { state, prompts: [{ kind: "takeMeBackUnavailable" }] };
  }
  const active = findReturnHypothesis(state.courses, state.active);
  const isReversal =
    Math.abs(
      getAngleDeltaDeg(
        getCourseBearingDeg(state.active),
        getCourseBearingDeg(active),
      ),
    ) > 90;
  const draft: NavigatorState = {
    ...repeatGuidance(state),
    active,
    alternatives: isReversal
      ? [createAlternative(state.active, IGNORED_RETURN_M)]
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

/** Returns the route's elevation data at the latest fix, or `null` if that fix is not on the route. */
export function getRouteElevation({
  status,
  active,
  climbM,
}: NavigatorState): RouteElevation | null {
  if (status !== "onRoute") return null;
  return {
    altM: getProfileValue(
      active.course,
      active.course.elevations,
      active.progressM,
    ),
    climbM,
  };
}
