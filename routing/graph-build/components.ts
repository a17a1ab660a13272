import { MIN_TARGET_KM } from "@roundway/core/schemas/build-request";
import { getAccessMask, isArcOpen, type Profile } from "../profiles/attributes";
import type { Topology } from "./topology";

const MIN_COMPONENT_LENGTH_M = MIN_TARGET_KM * 1000;
const UNASSIGNED = -1;

export interface Components {
  nodeComponents: Int32Array;
  lengthsM: Float32Array;
}

/** Tarjan's algorithm with an explicit stack. */
function labelStrongComponents(
  { nodeCount, nodeArcOffsets, nodeArcs, arcHeads, edgeAttributes }: Topology,
  profile: Profile,
): { nodeComponents: Int32Array; componentCount: number } {
  const nodeComponents = new Int32Array(nodeCount).fill(UNASSIGNED);
  const visitIndices = new Int32Array(nodeCount);
  const lowLinks = new Int32Array(nodeCount);
  const nextSlots = nodeArcOffsets.slice();
  const pendingNodes: number[] = [];
  let visitCount = 0;
  let componentCount = 0;
  for (let root = 0; root < nodeCount; root++) {
    if (visitIndices[root]) continue;
    const stack = [root];
    while (stack.length > 0) {
      const node = stack[stack.length - 1];
      if (!visitIndices[node]) {
        visitIndices[node] = lowLinks[node] = ++visitCount;
        pendingNodes.push(node);
      }
      if (nextSlots[node] < nodeArcOffsets[node + 1]) {
        const arc = nodeArcs[nextSlots[node]];
        const head = arcHeads[arc];
        const isLegal = isArcOpen(edgeAttributes[arc >> 1], arc, profile);
        if (isLegal && !visitIndices[head]) {
          stack.push(head);
          continue;
        }
        if (isLegal && nodeComponents[head] === UNASSIGNED) {
          lowLinks[node] = Math.min(lowLinks[node], lowLinks[head]);
        }
        nextSlots[node]++;
        continue;
      }
      stack.pop();
      if (lowLinks[node] !== visitIndices[node]) continue;
      for (const member of pendingNodes.splice(
        pendingNodes.lastIndexOf(node),
      )) {
        nodeComponents[member] = componentCount;
      }
      componentCount++;
    }
  }
  return { nodeComponents, componentCount };
}

/**
 * Finds the strongly connected components of `profile`, and closes the edges that no
 * route can use: those between components and those of components that are too short.
 */
export function restrictToComponents(
  topology: Topology,
  profile: Profile,
): Components {
  const { arcHeads, edgeAttributes, edgeLengthsM } = topology;
  const accessMask = getAccessMask(profile);
  const { nodeComponents, componentCount } = labelStrongComponents(
    topology,
    profile,
  );
  const lengthsM = new Float64Array(componentCount);
  edgeLengthsM.forEach((lengthM, edge) => {
    const component = nodeComponents[arcHeads[2 * edge]];
    if (component !== nodeComponents[arcHeads[2 * edge + 1]]) {
      edgeAttributes[edge] &= ~accessMask;
    }
    if (edgeAttributes[edge] & accessMask) lengthsM[component] += lengthM;
  });
  for (let edge = 0; edge < edgeAttributes.length; edge++) {
    if (lengthsM[nodeComponents[arcHeads[2 * edge]]] < MIN_COMPONENT_LENGTH_M) {
      edgeAttributes[edge] &= ~accessMask;
    }
  }
  return { nodeComponents, lengthsM: new Float32Array(lengthsM) };
}
