import { samplePoints } from "../planar/lines";
import { getEdgeRange, type Topology } from "./topology";

const MAX_PROBE_SPACING_M = 60;

/** Returns the points at which an edge's surroundings are tested: the centres of equal parts. */
export function getEdgeProbes(topology: Topology, edge: number): number[] {
  const lengthM = topology.edgeLengthsM[edge];
  const spacingM = lengthM / Math.ceil(lengthM / MAX_PROBE_SPACING_M);
  return samplePoints(
    getEdgeRange(topology, topology.points, edge),
    spacingM,
    spacingM / 2,
  );
}
