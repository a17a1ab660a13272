import Flatbush from "flatbush";
import type { ElevationModel } from "../elevation-model/elevation-model";
import { openGraph, serializeGraph } from "../graph/graph-file";
import { getBox } from "../planar/lines";
import { PROFILES } from "../profiles/attributes";
import { assignBackboneLevels } from "./backbone";
import { buildEdgeElevations } from "./edge-elevations";
import type { RoutableNetwork } from "./routable-network";
import { getEdgeRange, type Topology } from "./topology";

function buildEdgeIndex(topology: Topology): Flatbush {
  const index = new Flatbush(
    topology.edgeAttributes.length,
    undefined,
    Float32Array,
  );
  for (let edge = 0; edge < index.numItems; edge++) {
    index.add(...getBox(getEdgeRange(topology, topology.points, edge)));
  }
  index.finish();
  return index;
}

/** Adds elevations, the spatial index and the backbone levels, and returns the graph file's bytes. */
export function buildGraphFile(
  { topology, components, edgeSceneryNames, names }: RoutableNetwork,
  elevationModel: ElevationModel,
): Uint8Array {
  const edgeCount = topology.edgeAttributes.length;
  const { lat, lng } = topology.projection.origin;
  const bytes = serializeGraph({
    ...topology,
    ...names.encodeNames(),
    ...buildEdgeElevations(topology, elevationModel),
    origin: Float64Array.of(lat, lng),
    edgeSceneryNames,
    edgeIndexBytes: new Uint8Array(buildEdgeIndex(topology).data),
    footComponents: components.foot.nodeComponents,
    footComponentLengthsM: components.foot.lengthsM,
    bicycleComponents: components.bicycle.nodeComponents,
    bicycleComponentLengthsM: components.bicycle.lengthsM,
    footLevels: new Uint8Array(edgeCount),
    bicycleLevels: new Uint8Array(edgeCount),
  });
  // The levels come from searches on the graph itself, and are written through its views.
  const graph = openGraph(bytes.buffer);
  for (const profile of PROFILES) assignBackboneLevels(graph, profile);
  return bytes;
}
