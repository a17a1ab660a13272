import type { RouteElevation } from "../recording/sample";
import { reverseRoute } from "../routes/reverse-route";
import type { ActivityType } from "../schemas/fields";
import type { Route } from "../schemas/route";
import type { PromptContent } from "../workout/prompts";
import type { Alternative } from "./alternatives";
import { INITIAL_ANNOUNCER, type AnnouncerState } from "./announcer";
import type { FinishStop } from "./arrival";
import { createCourse, getProfileValue } from "./course";
import type { RouteCourses } from "./course-selection";
import type { Hypothesis } from "./hypotheses";
import type { Motion } from "./motion";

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
  /** Grows while the athlete moves without making progress. */
  stallM: number;
  finishStop: FinishStop | null;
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
    stallM: 0,
    finishStop: null,
    offRouteFixCount: 0,
    rejoinPromptCount: 0,
    nextRejoinPromptMs: 0,
    climbM: 0,
  };
}

/** Modifies `draft`, a copy that the caller owns, so that guidance starts afresh from `active`. */
export function enterRoute(draft: NavigatorState, active: Hypothesis): void {
  draft.status = "onRoute";
  draft.active = active;
  draft.announcer = INITIAL_ANNOUNCER;
  draft.extremeProgressM = active.progressM;
  draft.stallM = 0;
  draft.finishStop = null;
  draft.offRouteFixCount = 0;
  draft.rejoinPromptCount = 0;
  draft.nextRejoinPromptMs = 0;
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
