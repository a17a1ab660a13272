import {
  getRoadClass,
  isArcOpen,
  RoadClass,
  ROUNDABOUT,
} from "../profiles/attributes";
import type { TracedPath } from "../route/traced-path";
import { MIN_TURN_DEG } from "./decisions";
import type { Branch, Junction } from "./junctions";
import { measureTurnDeg } from "./line-angles";
import type { Step } from "./steps";

function isExit(edgeAttributes: Int32Array, { arc }: Branch): boolean {
  const attributes = edgeAttributes[arc >> 1];
  const isEntryOnly =
    isArcOpen(attributes, arc ^ 1, "bicycle") &&
    !isArcOpen(attributes, arc, "bicycle");
  return (
    getRoadClass(attributes) >= RoadClass.Service &&
    !(attributes & ROUNDABOUT) &&
    !isEntryOnly
  );
}

/** Returns one step for each roundabout that the path follows in the direction of traffic. */
export function findRoundaboutSteps(
  { graph, line }: TracedPath,
  junctions: readonly Junction[],
): Step[] {
  const { edgeAttributes } = graph;
  const isOnRoundabout = (arc: number): boolean =>
    (edgeAttributes[arc >> 1] & ROUNDABOUT) !== 0 && (arc & 1) === 0;
  const steps: Step[] = [];
  let entry: Junction | null = null;
  let roundaboutExit = 1;
  for (const junction of junctions) {
    if (!isOnRoundabout(junction.incomingArc)) {
      entry = isOnRoundabout(junction.taken.arc) ? junction : null;
      roundaboutExit = 1;
    } else if (isOnRoundabout(junction.taken.arc)) {
      if (
        junction.alternatives.some((branch) => isExit(edgeAttributes, branch))
      ) {
        roundaboutExit++;
      }
    } else if (entry && isExit(edgeAttributes, junction.taken)) {
      const turnDeg = measureTurnDeg(line, entry.distanceM, junction.distanceM);
      const side = turnDeg < 0 ? "left" : "right";
      const action = Math.abs(turnDeg) < MIN_TURN_DEG ? "straight" : side;
      steps.push({
        first: entry,
        last: junction,
        movement: { action, roundaboutExit },
      });
    }
  }
  return steps;
}
