/** Merges decisions that are too close to announce one by one, and measures what remains. */
import type { MeasuredLine } from "@roundway/core/geo/measured-line";
import { type Decision, MIN_TURN_DEG } from "./decisions";
import type { Movement } from "./instruction";
import type { Junction } from "./junctions";
import { measureOffsetM, measureTurnDeg } from "./line-angles";

/** What happens from the junction `first` to the junction `last`. */
export interface Step {
  first: Junction;
  last: Junction;
  /** `null` for the small offset of a street crossing, which is not announced. */
  movement: Movement | null;
}

/** Decisions are one step if each is within the first distance of the next and all are within the second. */
const MAX_DECISION_GAP_M = 22;
const MAX_STEP_LENGTH_M = 45;
/** A sideways shift of up to this distance, measured a little beyond it, is a street crossing. */
const MAX_CROSSING_OFFSET_M = 20;
const CROSSING_LOOKAHEAD_M = 15;
const MIN_SLIGHT_TURN_DEG = 22;
const MIN_GROUP_TURN_DEG = 30;
const MIN_SHARP_TURN_DEG = 130;
/** A rounded corner shows its whole angle over chords of this length. */
const CORNER_CHORD_M = 30;
const MIN_CORNER_SPACING_M = 35;
/** Over chords of this length, the offset of a crossing no longer looks like a corner. */
const CROSSING_CHORD_M = 70;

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
): Movement | null {
  if (kind === "uturn" || kind === "straight") return { action: kind };
  if (kind === "keepLeft") return { action: "left", modifier: "keep" };
  if (kind === "keepRight") return { action: "right", modifier: "keep" };
  const turnDeg = measureTurnDeg(line, junction.distanceM, junction.distanceM);
  return Math.abs(turnDeg) >= MIN_SLIGHT_TURN_DEG
    ? describeTurn(turnDeg)
    : null;
}

function describeGroup(line: MeasuredLine, group: readonly Decision[]): Step[] {
  const first = group[0].junction;
  const last = group[group.length - 1].junction;
  if (group.length === 1) {
    return [{ first, last, movement: describeDecision(line, group[0]) }];
  }
  const turnDeg = measureTurnDeg(
    line,
    first.distanceM,
    last.distanceM,
    CORNER_CHORD_M,
  );
  const offsetM = measureOffsetM(
    line,
    first.distanceM,
    last.distanceM + CROSSING_LOOKAHEAD_M,
  );
  if (Math.abs(turnDeg) >= MIN_SHARP_TURN_DEG) {
    // Near 180° the sign of the angle is arbitrary, but the side of the offset is not.
    return [
      {
        first,
        last,
        movement: { action: offsetM < 0 ? "left" : "right", modifier: "sharp" },
      },
    ];
  }
  if (Math.abs(turnDeg) >= MIN_GROUP_TURN_DEG) {
    return [{ first, last, movement: describeTurn(turnDeg) }];
  }
  if (Math.abs(offsetM) <= MAX_CROSSING_OFFSET_M) {
    return [{ first, last, movement: null }];
  }
  return group.flatMap((decision) => describeGroup(line, [decision]));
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

/** Returns whether the line resumes its direction after a street crossing near `distanceM`. */
function isCrossingOffset(
  line: MeasuredLine,
  steps: readonly Step[],
  distanceM: number,
): boolean {
  return (
    steps.some(
      ({ first, last, movement }) =>
        !movement &&
        distanceM > first.distanceM - MIN_CORNER_SPACING_M &&
        distanceM < last.distanceM + MIN_CORNER_SPACING_M,
    ) &&
    Math.abs(measureTurnDeg(line, distanceM, distanceM, CROSSING_CHORD_M)) <
      MIN_TURN_DEG
  );
}

/** Finds the junctions between the ordered `steps` that lie in a rounded corner, where no single angle is a turn. */
export function findCornerSteps(
  line: MeasuredLine,
  junctions: readonly Junction[],
  steps: readonly Step[],
): Step[] {
  const announcedSteps = steps.filter(({ movement }) => movement);
  const cornerSteps: Step[] = [];
  let nextIndex = 0;
  let previousEndM = 0;
  for (const junction of junctions) {
    const { distanceM } = junction;
    while (
      nextIndex < announcedSteps.length &&
      announcedSteps[nextIndex].first.distanceM <
        distanceM + MIN_CORNER_SPACING_M
    ) {
      previousEndM = announcedSteps[nextIndex++].last.distanceM;
    }
    if (distanceM < previousEndM + MIN_CORNER_SPACING_M) continue;
    const turnDeg = measureTurnDeg(line, distanceM, distanceM, CORNER_CHORD_M);
    if (Math.abs(turnDeg) < MIN_TURN_DEG) continue;
    if (isCrossingOffset(line, steps, distanceM)) continue;
    cornerSteps.push({
      first: junction,
      last: junction,
      movement: describeTurn(turnDeg),
    });
    previousEndM = distanceM;
  }
  return cornerSteps;
}
