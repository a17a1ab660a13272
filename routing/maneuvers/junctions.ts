import { convertHeadingToDeg, getTurn } from "../graph/heading";
import { getRoadClass, RoadClass } from "../profiles/attributes";
import type { TracedPath } from "../route/traced-path";

export interface Branch {
  arc: number;
  /** Clockwise from straight on. */
  turnDeg: number;
}

/** A point of a path at which another way could be taken, or at which the path turns back. */
export interface Junction {
  /** The span that starts at the junction. */
  spanIndex: number;
  distanceM: number;
  incomingArc: number;
  taken: Branch;
  /** The other ways that leave the junction, including closed ones but no driveways. */
  alternatives: Branch[];
}

export function listJunctions({
  graph,
  spans,
  spanStartsM,
}: TracedPath): Junction[] {
  const { arcHeads, arcHeadings, nodeArcOffsets, nodeArcs, edgeAttributes } =
    graph;
  const junctions: Junction[] = [];
  for (let spanIndex = 1; spanIndex < spans.length; spanIndex++) {
    const { arc: takenArc, fromM } = spans[spanIndex];
    const incomingArc = spans[spanIndex - 1].arc;
    const backArc = incomingArc ^ 1;
    const distanceM = spanStartsM[spanIndex];
    if (takenArc === backArc) {
      junctions.push({
        spanIndex,
        distanceM,
        incomingArc,
        taken: { arc: takenArc, turnDeg: 180 },
        alternatives: [],
      });
    }
    if (takenArc === backArc || fromM > 0) continue;
    const countsDriveways =
      getRoadClass(edgeAttributes[takenArc >> 1]) === RoadClass.Driveway;
    const node = arcHeads[incomingArc];
    const alternatives: Branch[] = [];
    for (
      let slot = nodeArcOffsets[node];
      slot < nodeArcOffsets[node + 1];
      slot++
    ) {
      const arc = nodeArcs[slot];
      if (arc === takenArc || arc === backArc) continue;
      if (
        !countsDriveways &&
        getRoadClass(edgeAttributes[arc >> 1]) === RoadClass.Driveway
      )
        continue;
      alternatives.push({
        arc,
        turnDeg: convertHeadingToDeg(
          getTurn(arcHeadings[backArc], arcHeadings[arc]),
        ),
      });
    }
    if (alternatives.length === 0) continue;
    const turnDeg = convertHeadingToDeg(
      getTurn(arcHeadings[backArc], arcHeadings[takenArc]),
    );
    junctions.push({
      spanIndex,
      distanceM,
      incomingArc,
      taken: { arc: takenArc, turnDeg },
      alternatives,
    });
  }
  return junctions;
}
