import type { Graph } from "../graph/graph";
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
  /** The other ways that leave the junction, including closed ones. Driveways count only among driveways. */
  alternatives: Branch[];
}

function getBranch(
  { arcHeadings }: Graph,
  incomingArc: number,
  arc: number,
): Branch {
  return {
    arc,
    turnDeg: convertHeadingToDeg(
      getTurn(arcHeadings[incomingArc ^ 1], arcHeadings[arc]),
    ),
  };
}

/** Lists the ways on from the end of `incomingArc`. */
export function listBranches(graph: Graph, incomingArc: number): Branch[] {
  const { nodeArcOffsets, nodeArcs } = graph;
  const node = graph.arcHeads[incomingArc];
  const branches: Branch[] = [];
  for (
    let slot = nodeArcOffsets[node];
    slot < nodeArcOffsets[node + 1];
    slot++
  ) {
    if (nodeArcs[slot] !== (incomingArc ^ 1)) {
      branches.push(getBranch(graph, incomingArc, nodeArcs[slot]));
    }
  }
  return branches;
}

function isDriveway(graph: Graph, arc: number): boolean {
  return getRoadClass(graph.edgeAttributes[arc >> 1]) === RoadClass.Driveway;
}

export function listJunctions({
  graph,
  spans,
  spanStartsM,
}: TracedPath): Junction[] {
  const junctions: Junction[] = [];
  for (let spanIndex = 1; spanIndex < spans.length; spanIndex++) {
    const { arc: takenArc, fromM } = spans[spanIndex];
    const incomingArc = spans[spanIndex - 1].arc;
    const alternatives = (
      fromM === 0 ? listBranches(graph, incomingArc) : []
    ).filter(
      ({ arc }) =>
        arc !== takenArc &&
        (!isDriveway(graph, arc) || isDriveway(graph, takenArc)),
    );
    if (alternatives.length === 0 && takenArc !== (incomingArc ^ 1)) continue;
    junctions.push({
      spanIndex,
      distanceM: spanStartsM[spanIndex],
      incomingArc,
      taken: getBranch(graph, incomingArc, takenArc),
      alternatives,
    });
  }
  return junctions;
}
