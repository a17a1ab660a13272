import {
  ELEVATION_SPACING_M,
  getElevationAt,
  getElevationSampleCount,
  smoothElevations,
} from "../elevation/profile";
import {
  getAngleDeltaDeg,
  getBearingDeg,
  getDistanceM,
} from "../geo/coordinates";
import {
  getChordBearingDeg,
  getPositionAt,
  measureLine,
  sliceLine,
  type MeasuredLine,
} from "../geo/measured-line";
import { decodePolyline } from "../geo/polyline";
import { clamp } from "../math/numbers";
import type { Maneuver, Route } from "../schemas/route";
import { findClimbs, type Climb } from "./climbs";
import { matchPosition } from "./line-matching";

export type Turn = Pick<
  Maneuver,
  "action" | "modifier" | "streetName" | "roundaboutExit" | "distanceFromStartM"
>;

/** A route in the direction and from the point at which the athlete follows it. */
export interface Course {
  line: MeasuredLine;
  /** In order, with distances along `line`. The last one is the arrival. */
  turns: readonly Turn[];
  elevations: readonly number[];
  /** The climb up to each elevation sample. */
  cumulativeClimbsM: readonly number[];
  climbs: readonly Climb[];
  isReversed: boolean;
}

const MAX_LOOP_OPENING_M = 50;
/** Polyline rounding shifts distances along the line by less than this. */
const MAX_TURN_SHIFT_M = 30;
const TURN_SHIFT_WEIGHT = 0.05;
const TURN_BASELINE_M = 25;
const MIN_TURN_DEG = 45;
const MIN_UTURN_DEG = 160;

function assembleCourse(
  line: MeasuredLine,
  turns: readonly Turn[],
  elevations: readonly number[],
  isReversed: boolean,
): Course {
  const smoothed = smoothElevations(elevations);
  let climbM = 0;
  return {
    line,
    turns: [
      ...turns.filter(({ action }) => action !== "arrive"),
      { action: "arrive", distanceFromStartM: line.lengthM },
    ],
    elevations,
    cumulativeClimbsM: smoothed.map((elevationM, index) => {
      if (index > 0) climbM += Math.max(0, elevationM - smoothed[index - 1]);
      return climbM;
    }),
    climbs: findClimbs(smoothed),
    isReversed,
  };
}

export function createCourse(route: Route, isReversed: boolean): Course {
  const line = measureLine(decodePolyline(route.polyline));
  const scale = line.lengthM / (route.actualKm * 1000);
  const turns = route.maneuvers.map((maneuver): Turn => {
    const { action, modifier, streetName, roundaboutExit } = maneuver;
    const expectedM = maneuver.distanceFromStartM * scale;
    const { progressM } = matchPosition(line, maneuver, {
      fromM: expectedM - MAX_TURN_SHIFT_M,
      toM: expectedM + MAX_TURN_SHIFT_M,
      expectedM,
      deviationWeight: TURN_SHIFT_WEIGHT,
      headingDeg: null,
    });
    return {
      action,
      modifier,
      streetName,
      roundaboutExit,
      distanceFromStartM: progressM,
    };
  });
  return assembleCourse(line, turns, route.elevations, isReversed);
}

/** Interpolates `samples`, the course's elevations or cumulative climbs, at `progressM`. */
export function getProfileValue(
  course: Course,
  samples: readonly number[],
  progressM: number,
): number {
  // The samples span the route's length, which differs slightly from the decoded line's.
  const spanM = clamp(
    course.line.lengthM,
    (samples.length - 2) * ELEVATION_SPACING_M + 1,
    (samples.length - 1) * ELEVATION_SPACING_M,
  );
  return getElevationAt(
    samples,
    spanM,
    (progressM * spanM) / course.line.lengthM,
  );
}

export function isClosedLoop({ line }: Course): boolean {
  return (
    getDistanceM(line.positions[0], getPositionAt(line, line.lengthM)) <=
    MAX_LOOP_OPENING_M
  );
}

/** Returns the turn from `headingDeg` onto `line` at `progressM`, or `null` if the line goes straight on. */
export function findEntryTurn(
  line: MeasuredLine,
  progressM: number,
  headingDeg: number,
): Turn | null {
  const angleDeg = getAngleDeltaDeg(
    headingDeg,
    getChordBearingDeg(line, progressM, progressM + TURN_BASELINE_M),
  );
  if (Math.abs(angleDeg) < MIN_TURN_DEG) return null;
  const side = angleDeg > 0 ? "right" : "left";
  return {
    action: Math.abs(angleDeg) >= MIN_UTURN_DEG ? "uturn" : side,
    distanceFromStartM: progressM,
  };
}

/** Returns the turn from a loop's last leg into its first, for which the route has no maneuver. */
function findClosingTurn(line: MeasuredLine): Turn | null {
  return findEntryTurn(
    line,
    0,
    getBearingDeg(
      getPositionAt(line, line.lengthM - TURN_BASELINE_M),
      line.positions[0],
    ),
  );
}

/** Returns the course that follows `loop` from `fromM` to its end, then from its start to `toM`. */
export function rotateCourse(loop: Course, fromM: number, toM: number): Course {
  const loopM = loop.line.lengthM;
  const line = measureLine([
    ...sliceLine(loop.line, fromM, loopM),
    ...sliceLine(loop.line, 0, toM),
  ]);
  const shiftTurns = (turns: readonly Turn[], shiftM: number): Turn[] =>
    turns.map((turn) => ({
      ...turn,
      distanceFromStartM: turn.distanceFromStartM + shiftM,
    }));
  const closingTurn = findClosingTurn(loop.line);
  const turns = [
    ...shiftTurns(loop.turns, -fromM),
    ...shiftTurns(
      closingTurn ? [closingTurn, ...loop.turns] : loop.turns,
      line.lengthM - toM,
    ),
  ].filter(
    ({ distanceFromStartM }) =>
      distanceFromStartM > 0 && distanceFromStartM < line.lengthM,
  );
  const elevations = Array.from(
    { length: getElevationSampleCount(line.lengthM) },
    (_, index) =>
      getProfileValue(
        loop,
        loop.elevations,
        (fromM + Math.min(index * ELEVATION_SPACING_M, line.lengthM)) % loopM,
      ),
  );
  return assembleCourse(line, turns, elevations, loop.isReversed);
}
