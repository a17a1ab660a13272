import { getDistanceM, type LatLng } from "../geo/coordinates";
import { getPositionAt } from "../geo/measured-line";
import { isBetterMatch } from "./alternatives";
import { isClosedLoop, rotateCourse, type Course } from "./course";
import { createHypothesis, ON_ROUTE_M, type Hypothesis } from "./hypotheses";
import { findPasses, matchPosition, type LineMatch } from "./line-matching";
import type { Motion } from "./motion";

/** Joining within this distance of the route's start keeps that start as the finish. */
const START_ZONE_M = 150;
/** Until this much progress, the same distance before the finish is not a shortcut. */
const MIN_SHORTCUT_PROGRESS_M = 300;
/** Only decides between passes that fit equally well. */
const SHORTCUT_DEVIATION_WEIGHT = 0.001;
const MAX_JUNCTION_OFFSET_M = 3;

/** The route in its own direction, then in the opposite one where that is legal. */
export type RouteCourses = readonly Course[];

function listCourseStarts(
  loop: Course,
  motion: Motion,
  startZoneM: number,
): Hypothesis[] {
  const loopM = loop.line.lengthM;
  const passes = findPasses(loop.line, motion.fix, ON_ROUTE_M);
  // On a winding first leg, noise can put a later point nearer than the start.
  const isAtStart =
    getDistanceM(loop.line.positions[0], motion.fix) <= ON_ROUTE_M;
  if (passes.length > 0 && isAtStart) passes[0].progressM = 0;
  const isNearStart = (pass: LineMatch): boolean =>
    pass.progressM <= Math.min(startZoneM, loopM / 2);
  const [firstPass] = passes;
  const isPreferred = (pass: LineMatch): boolean =>
    pass === firstPass &&
    isNearStart(pass) &&
    (isAtStart || !passes.some((other) => isBetterMatch(other, pass)));
  // The route's own start comes first, then the nearest pass; passes of one street keep their order.
  passes.sort(
    (a, b) =>
      Number(isPreferred(b)) - Number(isPreferred(a)) ||
      Math.round(a.offsetM - b.offsetM),
  );
  return passes.flatMap((pass) => {
    if (isNearStart(pass) || !isClosedLoop(loop))
      return createHypothesis(loop, pass, motion, false);
    const isBeforeStart = pass.progressM >= loopM - START_ZONE_M;
    if (isBeforeStart && isNearStart(passes[0])) return [];
    const course = rotateCourse(
      loop,
      pass.progressM,
      isBeforeStart ? loopM : pass.progressM,
    );
    return createHypothesis(course, { ...pass, progressM: 0 }, motion, false);
  });
}

/**
 * Lists the ways to follow a full lap from the current position, the most likely first.
 * `unobservedM` is the distance that the athlete can have covered before the first fix.
 */
export function listStartHypotheses(
  courses: RouteCourses,
  motion: Motion,
  unobservedM: number,
): Hypothesis[] {
  return courses.flatMap((course) =>
    listCourseStarts(course, motion, START_ZONE_M + unobservedM),
  );
}

/** Finds another section of the active course that the athlete seems to follow. */
export function findShortcut(
  active: Hypothesis,
  motion: Motion,
): Hypothesis | null {
  const { course, progressM, isReturning } = active;
  const match = matchPosition(course.line, motion.fix, {
    fromM: isReturning ? progressM : 0,
    toM:
      course.line.lengthM -
      (progressM < MIN_SHORTCUT_PROGRESS_M ? MIN_SHORTCUT_PROGRESS_M : 0),
    expectedM: progressM,
    deviationWeight: SHORTCUT_DEVIATION_WEIGHT,
    headingDeg: motion.headingDeg,
    maxCostM: ON_ROUTE_M + SHORTCUT_DEVIATION_WEIGHT * course.line.lengthM,
  });
  return isBetterMatch(match, active)
    ? createHypothesis(course, match, motion, isReturning)
    : null;
}

/** Lists the full laps of `loop` that end at `finish`. */
function listLapsEndingAt(loop: Course, finish: LatLng): Course[] {
  const passes = findPasses(loop.line, finish, ON_ROUTE_M);
  if (
    passes.some(({ progressM }) => progressM >= loop.line.lengthM - ON_ROUTE_M)
  )
    return [loop];
  return isClosedLoop(loop)
    ? passes.map(({ progressM }) => rotateCourse(loop, progressM, progressM))
    : [];
}

export function getRemainingM({ course, progressM }: Hypothesis): number {
  return course.line.lengthM - progressM;
}

/** Finds the shortest legal way along the route from the active position to the active course's finish. */
export function findReturnHypothesis(
  courses: RouteCourses,
  active: Hypothesis,
): Hypothesis {
  const { line } = active.course;
  const position = getPositionAt(line, active.progressM);
  const finish = getPositionAt(line, line.lengthM);
  let shortest = { ...active, isReturning: true };
  for (const course of courses.flatMap((loop) =>
    listLapsEndingAt(loop, finish),
  )) {
    for (const { progressM, offsetM } of findPasses(
      course.line,
      position,
      ON_ROUTE_M,
    )) {
      // A section that only runs nearby can lie across a fence or a river.
      const isConnected = offsetM <= MAX_JUNCTION_OFFSET_M;
      if (
        isConnected &&
        course.line.lengthM - progressM < getRemainingM(shortest) - ON_ROUTE_M
      ) {
        shortest = { ...shortest, course, progressM };
      }
    }
  }
  return shortest;
}
