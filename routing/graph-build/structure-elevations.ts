/** A DEM gives the valley under a bridge and the mountain over a tunnel, so their nodes are interpolated. */
import { getSum } from "@roundway/core/math/numbers";
import { convertHeadingToDeg, getTurn } from "../graph/heading";
import { ANY_ACCESS, BRIDGE, TUNNEL } from "../profiles/attributes";
import { getNodeArcs, type Topology } from "./topology";

export const STRUCTURE = BRIDGE | TUNNEL;
const MAX_CONTINUATION_TURN_DEG = 45;

/** The weight of each neighbour in a node's elevation. */
type NeighborWeights = Map<number, number>;

function listOpenArcs(topology: Topology, node: number): number[] {
  return [...getNodeArcs(topology, node)].filter(
    (arc) => topology.edgeAttributes[arc >> 1] & ANY_ACCESS,
  );
}

/** A node is off the ground if it has only structure edges, or if one bridge or tunnel continues through it. */
function isOffGround(
  { edgeAttributes, arcHeadings }: Topology,
  arcs: readonly number[],
): boolean {
  const isContinuation = (from: number, to: number): boolean =>
    (edgeAttributes[from >> 1] & edgeAttributes[to >> 1] & STRUCTURE) !== 0 &&
    Math.abs(
      convertHeadingToDeg(getTurn(arcHeadings[from], arcHeadings[to])),
    ) <= MAX_CONTINUATION_TURN_DEG;
  return (
    arcs.every((arc) => edgeAttributes[arc >> 1] & STRUCTURE) ||
    arcs.some((from) => arcs.some((to) => isContinuation(from, to)))
  );
}

function addWeight(
  weights: NeighborWeights,
  node: number,
  weight: number,
): void {
  weights.set(node, (weights.get(node) ?? 0) + weight);
}

function findOffGroundNodes(topology: Topology): Map<number, NeighborWeights> {
  const { arcHeads, edgeAttributes, edgeLengthsM } = topology;
  const weightsByNode = new Map<number, NeighborWeights>();
  arcHeads.forEach((node, incomingArc) => {
    if (
      !(edgeAttributes[incomingArc >> 1] & STRUCTURE) ||
      weightsByNode.has(node)
    ) {
      return;
    }
    const arcs = listOpenArcs(topology, node);
    if (!isOffGround(topology, arcs)) return;
    const weights: NeighborWeights = new Map();
    for (const arc of arcs) {
      if (edgeAttributes[arc >> 1] & STRUCTURE) {
        addWeight(weights, arcHeads[arc], 1 / edgeLengthsM[arc >> 1]);
      }
    }
    weightsByNode.set(node, weights);
  });
  return weightsByNode;
}

/**
 * Makes each off-ground node's elevation the mean of its neighbours', weighted by inverse
 * distance. That is linear along a single span and also covers branching structures.
 * The equations are solved exactly, by eliminating one node at a time.
 */
export function interpolateStructureNodes(
  topology: Topology,
  nodeElevationsM: Float32Array,
): void {
  const remaining = findOffGroundNodes(topology);
  const eliminated: {
    node: number;
    weights: NeighborWeights;
    totalWeight: number;
  }[] = [];
  for (const [node, weights] of remaining) {
    remaining.delete(node);
    weights.delete(node);
    // The last node of a structure that never touches the ground keeps its DEM value.
    if (weights.size === 0) continue;
    const totalWeight = getSum([...weights.values()]);
    eliminated.push({ node, weights, totalWeight });
    for (const [neighbor, weight] of weights) {
      const neighborWeights = remaining.get(neighbor);
      if (!neighborWeights) continue;
      neighborWeights.delete(node);
      for (const [other, otherWeight] of weights) {
        addWeight(neighborWeights, other, (weight * otherWeight) / totalWeight);
      }
    }
  }
  for (const { node, weights, totalWeight } of eliminated.reverse()) {
    nodeElevationsM[node] =
      getSum(
        [...weights].map(
          ([neighbor, weight]) => weight * nodeElevationsM[neighbor],
        ),
      ) / totalWeight;
  }
}
