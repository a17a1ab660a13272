/** Decides at which junctions the way on is not obvious. */
import { getPositionAt } from "@roundway/core/geo/measured-line";
import { getNorm } from "../planar/lines";
import {
  getRoadClass,
  isArcOpen,
  isStreet,
  type Profile,
  RoadClass,
} from "../profiles/attributes";
import type { TracedPath } from "../route/traced-path";
import { type Branch, type Junction, listBranches } from "./junctions";

export type DecisionKind =
  "uturn" | "turn" | "keepLeft" | "keepRight" | "straight";

export interface Decision {
  junction: Junction;
  kind: DecisionKind;
}

export const MIN_TURN_DEG = 45;
/** Two ways that leave within this angle of each other form a fork. */
const MAX_FORK_DEG = 45;
/** Of two ways without a common name, one is obvious if it is this much straighter. */
const OBVIOUS_MARGIN_DEG = 20;
/** People follow their street around a bend of up to this angle. */
const MAX_STREET_BEND_DEG = 75;
/** A branch is harmless if, this far along it, it has ended or is still beside the route. */
const BRANCH_LOOKAHEAD_M = 60;
const MAX_HARMLESS_OFFSET_M = 15;

/** Follows `branch` straight on, and returns whether it leads away from the route. */
function isDiverging(
  { graph, line }: TracedPath,
  junction: Junction,
  branch: Branch,
): boolean {
  let { arc } = branch;
  let lengthM = graph.edgeLengthsM[arc >> 1];
  while (lengthM < BRANCH_LOOKAHEAD_M) {
    const [straightest] = listBranches(graph, arc).sort(
      (a, b) => Math.abs(a.turnDeg) - Math.abs(b.turnDeg),
    );
    if (!straightest) return false;
    arc = straightest.arc;
    lengthM += graph.edgeLengthsM[arc >> 1];
  }
  const [x, y] = graph.projection.projectPositions([
    getPositionAt(line, junction.distanceM + lengthM),
  ]);
  const node = graph.arcHeads[arc];
  return (
    getNorm(graph.nodeX[node] - x, graph.nodeY[node] - y) >
    MAX_HARMLESS_OFFSET_M
  );
}

/** Returns what has to be said so that `other` is not mistaken for the way on. */
function compareBranch(
  { graph }: TracedPath,
  profile: Profile,
  { incomingArc, taken }: Junction,
  other: Branch,
): DecisionKind | null {
  const { edgeAttributes, edgeStreetNames } = graph;
  const otherAttributes = edgeAttributes[other.arc >> 1];
  const isOnStreet = isStreet(edgeAttributes[incomingArc >> 1]);
  const isSideWay =
    isOnStreet && isStreet(edgeAttributes[taken.arc >> 1])
      ? !isStreet(otherAttributes)
      : getRoadClass(otherAttributes) === RoadClass.Crossing;
  if (isSideWay || !isArcOpen(otherAttributes, other.arc, profile)) return null;

  const name = edgeStreetNames[incomingArc >> 1];
  const takenKeepsName = name !== 0 && name === edgeStreetNames[taken.arc >> 1];
  const otherKeepsName = name !== 0 && name === edgeStreetNames[other.arc >> 1];
  const marginDeg = takenKeepsName && !otherKeepsName ? 0 : OBVIOUS_MARGIN_DEG;
  if (Math.abs(other.turnDeg) < Math.abs(taken.turnDeg) + marginDeg) {
    if (Math.abs(other.turnDeg - taken.turnDeg) > MAX_FORK_DEG) return "turn";
    return taken.turnDeg < other.turnDeg ? "keepLeft" : "keepRight";
  }
  const streetBendsAway =
    isOnStreet &&
    isStreet(otherAttributes) &&
    otherKeepsName &&
    !takenKeepsName &&
    Math.abs(other.turnDeg) <= MAX_STREET_BEND_DEG;
  return streetBendsAway ? "straight" : null;
}

/** Returns `null` where someone without guidance would take the right way. */
export function classifyJunction(
  path: TracedPath,
  profile: Profile,
  junction: Junction,
): DecisionKind | null {
  const { incomingArc, taken, alternatives } = junction;
  if (taken.arc === (incomingArc ^ 1)) return "uturn";
  if (Math.abs(taken.turnDeg) >= MIN_TURN_DEG) return "turn";
  for (const other of alternatives) {
    const kind = compareBranch(path, profile, junction, other);
    if (kind && isDiverging(path, junction, other)) return kind;
  }
  return null;
}
