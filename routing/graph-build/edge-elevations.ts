import type { ElevationModel } from "../elevation-model/elevation-model";
import type { GraphSections } from "../graph/graph";
import { GroundSamples } from "./ground-samples";
import { smoothTraverses } from "./smooth-traverses";
import { interpolateStructureNodes, STRUCTURE } from "./structure-elevations";
import type { Topology } from "./topology";

/** Samples the DEM along each open edge, cleans the samples, and interpolates across bridges and tunnels. */
export function buildEdgeElevations(
  topology: Topology,
  model: ElevationModel,
): Pick<
  GraphSections,
  "edgeElevationOffsets" | "elevationsM" | "edgeElevationChangesM"
> {
  const { arcHeads, edgeAttributes } = topology;
  const ground = new GroundSamples(topology, model);
  interpolateStructureNodes(topology, ground.elevationsM);
  smoothTraverses(ground);
  // Smoothing can move the ends of a structure.
  interpolateStructureNodes(topology, ground.elevationsM);

  const { edgeOffsets } = ground;
  const elevationsM = new Float32Array(edgeOffsets[edgeAttributes.length]);
  const edgeElevationChangesM = new Float32Array(edgeAttributes.length);
  edgeAttributes.forEach((attributes, edge) => {
    const intervalCount = ground.getIntervalCount(edge);
    const startM = ground.elevationsM[arcHeads[2 * edge + 1]];
    const endM = ground.elevationsM[arcHeads[2 * edge]];
    for (let index = 0; index <= intervalCount; index++) {
      const sample = edgeOffsets[edge] + index;
      elevationsM[sample] =
        attributes & STRUCTURE
          ? startM + ((endM - startM) * index) / intervalCount
          : ground.elevationsM[ground.getSlot(edge, index)];
      if (index > 0) {
        edgeElevationChangesM[edge] += Math.abs(
          elevationsM[sample] - elevationsM[sample - 1],
        );
      }
    }
  });
  return {
    edgeElevationOffsets: edgeOffsets,
    elevationsM,
    edgeElevationChangesM,
  };
}
