import type { Course } from "./course";
import { matchPosition, type LineMatch } from "./line-matching";
import type { Motion } from "./motion";

/** A fix further than this from the line is off route. */
export const OFF_ROUTE_M = 40;
/** A fix within this distance joins or rejoins the line. */
export const ON_ROUTE_M = 25;

const WINDOW_RADIUS_M = 50;
/** The cost of a match that lies one window radius from the expected progress. */
const WINDOW_EDGE_COST_M = 22;
/** The window grows by this multiple of the distance travelled without a match. */
const WINDOW_GROWTH = 1.5;
const MAX_WINDOW_RADIUS_M = 3000;

/** The difference in `errorM` from which one hypothesis explains a fix better than another. */
const ERROR_MARGIN_M = 15;
const DEFAULT_REQUIRED_SUPPORT_M = 30;
const MAX_OPPOSITION_M = 300;
const MAX_ALTERNATIVE_COUNT = 5;

/** One explanation of the fixes: a position on a course. */
export interface Hypothesis extends LineMatch {
  course: Course;
  /** The motion's odometer at the last fix that matched. */
  matchedOdometerM: number;
  /** Whether the athlete asked for this course with "Take me back". */
  isReturning: boolean;
}

/** A hypothesis that competes with the active one: another direction, pass or shortcut. */
export interface Alternative {
  hypothesis: Hypothesis;
  /** The progress made without interruption while explaining the fixes better. */
  supportM: number;
  requiredSupportM: number;
  /** The distance travelled while explaining the fixes worse, or not at all. */
  oppositionM: number;
}

export function createHypothesis(
  course: Course,
  match: LineMatch,
  motion: Motion,
  isReturning: boolean,
): Hypothesis {
  const { progressM, offsetM, errorM } = match;
  return {
    course,
    progressM,
    offsetM,
    errorM,
    matchedOdometerM: motion.odometerM,
    isReturning,
  };
}

export function createAlternative(
  hypothesis: Hypothesis,
  requiredSupportM = DEFAULT_REQUIRED_SUPPORT_M,
): Alternative {
  return { hypothesis, supportM: 0, requiredSupportM, oppositionM: 0 };
}

export function addAlternative(
  alternatives: readonly Alternative[],
  hypothesis: Hypothesis,
): Alternative[] {
  return [...alternatives, createAlternative(hypothesis)].slice(
    -MAX_ALTERNATIVE_COUNT,
  );
}

/** Matches the latest fix near the hypothesis' progress. Beyond `maxOffsetM`, the progress stays. */
export function advanceHypothesis(
  hypothesis: Hypothesis,
  motion: Motion,
  maxOffsetM: number,
): Hypothesis {
  const { course, progressM } = hypothesis;
  const expectedStepM = motion.speedMps * motion.intervalSec;
  const unmatchedM =
    hypothesis.offsetM > maxOffsetM
      ? motion.odometerM - hypothesis.matchedOdometerM
      : 0;
  const radiusM =
    WINDOW_RADIUS_M +
    WINDOW_GROWTH *
      Math.max(
        motion.stepM,
        Math.min(Math.max(expectedStepM, unmatchedM), MAX_WINDOW_RADIUS_M),
      );
  const match = matchPosition(course.line, motion.fix, {
    fromM: progressM - WINDOW_RADIUS_M,
    toM: progressM + radiusM,
    // A gap with little displacement was a stop, whatever the speed before it.
    expectedM:
      progressM + Math.min(expectedStepM, WINDOW_RADIUS_M + 2 * motion.stepM),
    deviationWeight: WINDOW_EDGE_COST_M / radiusM,
    headingDeg: motion.headingDeg,
  });
  return match.offsetM > maxOffsetM
    ? { ...hypothesis, offsetM: match.offsetM, errorM: match.errorM }
    : createHypothesis(course, match, motion, hypothesis.isReturning);
}

export function isBetterMatch(match: LineMatch, other: LineMatch): boolean {
  return (
    match.errorM <= ON_ROUTE_M && match.errorM + ERROR_MARGIN_M < other.errorM
  );
}

/** Advances and scores `alternatives` against `active`, and drops those refuted over a long distance. */
export function advanceAlternatives(
  alternatives: readonly Alternative[],
  active: Hypothesis,
  motion: Motion,
  travelledM: number,
): readonly Alternative[] {
  if (alternatives.length === 0) return alternatives;
  return alternatives
    .map(
      ({ hypothesis: previous, supportM, requiredSupportM, oppositionM }) => {
        const hypothesis = advanceHypothesis(previous, motion, OFF_ROUTE_M);
        const gainM = Math.min(
          hypothesis.progressM - previous.progressM,
          motion.stepM,
        );
        const isRefuted =
          hypothesis.offsetM > OFF_ROUTE_M || isBetterMatch(active, hypothesis);
        return {
          hypothesis,
          supportM: isBetterMatch(hypothesis, active)
            ? Math.max(0, supportM + gainM)
            : 0,
          requiredSupportM,
          oppositionM: oppositionM + (isRefuted ? travelledM : 0),
        };
      },
    )
    .filter(({ oppositionM }) => oppositionM < MAX_OPPOSITION_M);
}
