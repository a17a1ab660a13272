import { getPositionAt } from "@roundway/core/geo/measured-line";
import { getArcLine } from "../graph/edge-geometry";
import type { GraphSections } from "../graph/graph";
import { buildOffsets } from "../graph/offsets";
import { ANY_ACCESS } from "../profiles/attributes";
import { interpolateStructureNodes, STRUCTURE } from "./structure-elevations";
import type { Topology } from "./topology";

export interface ElevationSource {
  getElevationM(lat: number, lng: number): number;
}

const MAX_SAMPLE_SPACING_M = 25;

/** Samples the DEM along each open edge, and interpolates across bridges and tunnels. */
export function buildEdgeElevations(
  topology: Topology,
  source: ElevationSource,
): Pick<
  GraphSections,
  "edgeElevationOffsets" | "elevationsM" | "edgeElevationChangesM"
> {
  const { arcHeads, edgeAttributes, edgeLengthsM } = topology;
  const edgeCount = edgeAttributes.length;
  const offsets = buildOffsets(edgeCount, (edge) =>
    edgeAttributes[edge] & ANY_ACCESS
      ? Math.ceil(edgeLengthsM[edge] / MAX_SAMPLE_SPACING_M) + 1
      : 0,
  );
  const elevationsM = new Float32Array(offsets[edgeCount]);
  const nodeElevationsM = new Float32Array(topology.nodeCount);
  for (let edge = 0; edge < edgeCount; edge++) {
    const first = offsets[edge];
    const last = offsets[edge + 1] - 1;
    if (last < first) continue;
    const line = getArcLine(topology, 2 * edge);
    for (let sample = first; sample <= last; sample++) {
      const { lat, lng } = getPositionAt(
        line,
        (line.lengthM * (sample - first)) / (last - first),
      );
      elevationsM[sample] = source.getElevationM(lat, lng);
    }
    nodeElevationsM[arcHeads[2 * edge + 1]] = elevationsM[first];
    nodeElevationsM[arcHeads[2 * edge]] = elevationsM[last];
  }
  interpolateStructureNodes(topology, nodeElevationsM);

  const edgeElevationChangesM = new Float32Array(edgeCount);
  for (let edge = 0; edge < edgeCount; edge++) {
    const first = offsets[edge];
    const last = offsets[edge + 1] - 1;
    const [demStartM, demEndM] = [elevationsM[first], elevationsM[last]];
    const startM = nodeElevationsM[arcHeads[2 * edge + 1]];
    const endM = nodeElevationsM[arcHeads[2 * edge]];
    for (let sample = first; sample <= last; sample++) {
      const fraction = (sample - first) / (last - first);
      // An edge on the ground keeps its relief between its nodes, even if a node has moved.
      const reliefM =
        edgeAttributes[edge] & STRUCTURE
          ? 0
          : elevationsM[sample] -
            (demStartM + (demEndM - demStartM) * fraction);
      elevationsM[sample] = startM + (endM - startM) * fraction + reliefM;
      if (sample > first)
        edgeElevationChangesM[edge] += Math.abs(
          elevationsM[sample] - elevationsM[sample - 1],
        );
    }
  }
  return { edgeElevationOffsets: offsets, elevationsM, edgeElevationChangesM };
}
