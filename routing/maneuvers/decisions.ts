/** Decides at which junctions the way on is not obvious. */
import type { Graph } from "../graph/graph";
import {
  FORWARD_ACCESS,
  getRoadClass,
  isStreet,
  type Profile,
  RoadClass,
} from "../profiles/attributes";
import type { Branch, Junction } from "./junctions";

export type DecisionKind =
  "uturn" | "turn" | "keepLeft" | "keepRight" | "straight";

export interface Decision {
  junction: Junction;
  kind: DecisionKind;
}

export const MIN_TURN_DEG = 45;
export const MIN_SLIGHT_TURN_DEG = 22;
/** Two ways that leave within this angle of each other form a fork. */
const MAX_FORK_DEG = 45;
/** At a fork, a way is the obvious one if it is this much straighter than the other. */
const OBVIOUS_MARGIN_DEG = 20;

/** Returns whether `branch` could be mistaken for the way on. */
function isPlausible(
  graph: Graph,
  profile: Profile,
  { incomingArc, taken }: Junction,
  { arc }: Branch,
): boolean {
  const attributes = graph.edgeAttributes[arc >> 1];
  if (!(attributes & (FORWARD_ACCESS[profile] << (arc & 1)))) return false;
  const staysOnStreets =
    isStreet(graph.edgeAttributes[incomingArc >> 1]) &&
    isStreet(graph.edgeAttributes[taken.arc >> 1]);
  return staysOnStreets
    ? isStreet(attributes)
    : getRoadClass(attributes) !== RoadClass.Crossing;
}

/** Returns `null` where someone without guidance would take the right way. */
export function classifyJunction(
  graph: Graph,
  profile: Profile,
  junction: Junction,
): DecisionKind | null {
  const { incomingArc, taken } = junction;
  if (taken.arc === (incomingArc ^ 1)) return "uturn";
  const turnDeg = Math.abs(taken.turnDeg);
  if (turnDeg >= MIN_TURN_DEG) return "turn";

  const name = graph.edgeStreetNames[incomingArc >> 1];
  const keepsName =
    name !== 0 && name === graph.edgeStreetNames[taken.arc >> 1];
  let kind: DecisionKind | null = null;
  for (const other of junction.alternatives) {
    if (!isPlausible(graph, profile, junction, other)) continue;
    const otherTurnDeg = Math.abs(other.turnDeg);
    const isRival =
      otherTurnDeg < turnDeg + (keepsName ? 0 : OBVIOUS_MARGIN_DEG);
    const otherKeepsName =
      name !== 0 && name === graph.edgeStreetNames[other.arc >> 1];
    // Two ways of one name, such as a street and its sidewalk, lead to the same place.
    if (keepsName && otherKeepsName) continue;
    if (isRival && Math.abs(other.turnDeg - taken.turnDeg) <= MAX_FORK_DEG) {
      return taken.turnDeg < other.turnDeg ? "keepLeft" : "keepRight";
    }
    if (isRival) kind = "turn";
    const leavesStreet =
      otherKeepsName &&
      otherTurnDeg < 2 * MIN_TURN_DEG &&
      isStreet(graph.edgeAttributes[incomingArc >> 1]) &&
      isStreet(graph.edgeAttributes[other.arc >> 1]);
    if (leavesStreet) kind ??= "straight";
  }
  return kind;
}
