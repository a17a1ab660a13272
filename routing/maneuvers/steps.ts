/** Merges decisions that are too close to announce one by one, and measures what remains. */
import {
  getAngleDeltaDeg,
  getBearingDeg,
  getDistanceM,
  RADIANS_PER_DEGREE,
} from "@roundway/core/geo/coordinates";
import {
  getPositionAt,
  type MeasuredLine,
} from "@roundway/core/geo/measured-line";
import { type Decision, MIN_SLIGHT_TURN_DEG, MIN_TURN_DEG } from "./decisions";
import type { Movement } from "./instruction";
import type { Junction } from "./junctions";

/** One maneuver, which extends from the junction `first` to the junction `last`. */
export interface Step {
  first: Junction;
  last: Junction;
  movement: Movement;
}

/** Decisions are one step if each is within the first distance of the next and all are within the second. */
const MAX_DECISION_GAP_M = 22;
const MAX_STEP_LENGTH_M = 45;
/** The length of line over which the directions before and after a step are measured. */
const DIRECTION_CHORD_M = 20;
/** A sideways shift of up to this distance is a street crossing, not two turns. */
const MAX_CROSSING_OFFSET_M = 20;
const MIN_SHARP_TURN_DEG = 130;

function getLineBearingDeg(
  line: MeasuredLine,
  fromM: number,
  toM: number,
): number {
  return getBearingDeg(getPositionAt(line, fromM), getPositionAt(line, toM));
}

/** Returns the clockwise change between the line's directions before `fromM` and after `toM`. */
export function measureTurnDeg(
  line: MeasuredLine,
  fromM: number,
  toM: number,
): number {
  return getAngleDeltaDeg(
    getLineBearingDeg(line, fromM - DIRECTION_CHORD_M, fromM),
    getLineBearingDeg(line, toM, toM + DIRECTION_CHORD_M),
  );
}

/** Returns how far to the right of its direction before `fromM` the line lies at `toM`. */
function measureOffsetM(
  line: MeasuredLine,
  fromM: number,
  toM: number,
): number {
  const angleDeg = getAngleDeltaDeg(
    getLineBearingDeg(line, fromM - DIRECTION_CHORD_M, fromM),
    getLineBearingDeg(line, fromM, toM),
  );
  return (
    Math.sin(angleDeg * RADIANS_PER_DEGREE) *
    getDistanceM(getPositionAt(line, fromM), getPositionAt(line, toM))
  );
}

function describeTurn(turnDeg: number): Movement {
  const action = turnDeg < 0 ? "left" : "right";
  if (Math.abs(turnDeg) < MIN_TURN_DEG) return { action, modifier: "slight" };
  return Math.abs(turnDeg) >= MIN_SHARP_TURN_DEG
    ? { action, modifier: "sharp" }
    : { action };
}

function describeDecision(
  line: MeasuredLine,
  { junction, kind }: Decision,
): Movement {
  if (kind === "uturn") return { action: "uturn" };
  if (kind === "keepLeft") return { action: "left", modifier: "keep" };
  if (kind === "keepRight") return { action: "right", modifier: "keep" };
  const turnDeg = measureTurnDeg(line, junction.distanceM, junction.distanceM);
  if (Math.abs(turnDeg) >= MIN_SLIGHT_TURN_DEG) return describeTurn(turnDeg);
  return { action: "straight" };
}

function describeGroup(line: MeasuredLine, group: readonly Decision[]): Step[] {
  const first = group[0].junction;
  const last = group[group.length - 1].junction;
  if (group.length === 1) {
    const movement = describeDecision(line, group[0]);
    const isKink = group[0].kind === "turn" && movement.action === "straight";
    return isKink ? [] : [{ first, last, movement }];
  }
  const turnDeg = measureTurnDeg(line, first.distanceM, last.distanceM);
  const offsetM = measureOffsetM(line, first.distanceM, last.distanceM);
  if (Math.abs(turnDeg) >= MIN_SHARP_TURN_DEG) {
    // Near 180° the sign of the angle is arbitrary, but the side of the offset is not.
    return [
      {
        first,
        last,
        movement: describeTurn((Math.sign(offsetM) || 1) * Math.abs(turnDeg)),
      },
    ];
  }
  if (Math.abs(turnDeg) >= MIN_SLIGHT_TURN_DEG + 8)
    return [{ first, last, movement: describeTurn(turnDeg) }];
  return Math.abs(offsetM) <= MAX_CROSSING_OFFSET_M
    ? []
    : group.flatMap((decision) => describeGroup(line, [decision]));
}

export function buildSteps(
  line: MeasuredLine,
  decisions: readonly Decision[],
): Step[] {
  const groups: Decision[][] = [];
  decisions.forEach((decision, index) => {
    const group = groups.at(-1);
    const previous = decisions[index - 1];
    const { distanceM } = decision.junction;
    const joinsGroup =
      group &&
      decision.kind !== "uturn" &&
      previous.kind !== "uturn" &&
      distanceM - previous.junction.distanceM <= MAX_DECISION_GAP_M &&
      distanceM - group[0].junction.distanceM <= MAX_STEP_LENGTH_M;
    if (joinsGroup) group.push(decision);
    else groups.push([decision]);
  });
  return groups.flatMap((group) => describeGroup(line, group));
}
