import type { Course } from "./course";
import {
  matchPosition,
  NEAREST_POINT_WINDOW,
  type LineMatch,
} from "./line-matching";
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

/** Another section fits a fix too if it lies this far along the line and passes this closely. */
const MIN_AMBIGUOUS_SEPARATION_M = 25;
const MAX_AMBIGUOUS_OFFSET_M = 20;
const MAX_STALL_SKIP_M = 150;
const STALL_SKIP_WEIGHT = 0.05;

/** One explanation of the fixes: a position on a course. */
export interface Hypothesis extends LineMatch {
  course: Course;
  /** The motion's odometer at the last fix that matched. */
  matchedOdometerM: number;
  /** Whether the athlete asked for this course with "Take me back". */
  isReturning: boolean;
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

function getWindowRadiusM(
  { stepM, speedMps, intervalSec }: Motion,
  unmatchedM: number,
): number {
  const estimatedM = Math.min(
    Math.max(speedMps * intervalSec, unmatchedM),
    MAX_WINDOW_RADIUS_M,
  );
  return WINDOW_RADIUS_M + WINDOW_GROWTH * Math.max(stepM, estimatedM);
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
  const radiusM = getWindowRadiusM(motion, unmatchedM);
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

/** Finds the other sections that fit the first fix after a signal gap, as on hairpins or where a ramp crosses itself. */
export function findAmbiguousMatches(
  beforeGap: Hypothesis,
  afterGap: Hypothesis,
  motion: Motion,
): Hypothesis[] {
  const { course, progressM, isReturning } = afterGap;
  const rangesM = [
    [beforeGap.progressM, progressM - MIN_AMBIGUOUS_SEPARATION_M],
    [
      progressM + MIN_AMBIGUOUS_SEPARATION_M,
      beforeGap.progressM + getWindowRadiusM(motion, 0),
    ],
  ];
  return rangesM
    .filter(([fromM, toM]) => fromM < Math.min(toM, course.line.lengthM))
    .map(([fromM, toM]) =>
      matchPosition(course.line, motion.fix, {
        ...NEAREST_POINT_WINDOW,
        fromM,
        toM,
      }),
    )
    .filter(({ offsetM }) => offsetM <= MAX_AMBIGUOUS_OFFSET_M)
    .map((match) => createHypothesis(course, match, motion, isReturning));
}

/** Finds a section just ahead that fits the fix when a match has stalled in a spiral ramp or tight switchbacks. */
export function findMatchAfterStall(
  { course, progressM, isReturning }: Hypothesis,
  motion: Motion,
): Hypothesis | null {
  const fromM = progressM + MIN_AMBIGUOUS_SEPARATION_M;
  const match = matchPosition(course.line, motion.fix, {
    fromM,
    toM: progressM + MAX_STALL_SKIP_M,
    expectedM: fromM,
    deviationWeight: STALL_SKIP_WEIGHT,
    headingDeg: motion.headingDeg,
  });
  return match.errorM <= MAX_AMBIGUOUS_OFFSET_M
    ? createHypothesis(course, match, motion, isReturning)
    : null;
}
