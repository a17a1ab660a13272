import type { Bounds, LatLng } from "@roundway/core/geo/coordinates";
import { getBox } from "../planar/lines";
import { ANY_ACCESS, type Profile } from "../profiles/attributes";
import { type Components, restrictToComponents } from "./components";
import { findDefaultStart } from "./default-start";
import type { NameTable } from "./name-table";
import { markMajorRoadCrossings, markRoadsideEdges } from "./roadside-edges";
import { markSceneryEdges, type SceneryFeature } from "./scenery-edges";
import type { SplitEdges } from "./split-ways";
import { buildTopology, getEdgeRange, type Topology } from "./topology";

/** Everything about a graph that does not depend on elevation. */
export interface RoutableNetwork {
  bounds: Bounds;
  /** Longitude and latitude of every vertex of an open edge, interleaved. */
  coordinates: Float64Array;
  /** A position from which loops can be built. */
  start: LatLng;
  topology: Topology;
  components: Record<Profile, Components>;
  edgeSceneryNames: Uint32Array;
  names: NameTable;
}

function listOpenCoordinates(topology: Topology): Float64Array {
  const coordinates = new Float64Array(topology.coordinates.length);
  let length = 0;
  topology.edgeAttributes.forEach((attributes, edge) => {
    if (!(attributes & ANY_ACCESS)) return;
    const edgeCoordinates = getEdgeRange(topology, topology.coordinates, edge);
    coordinates.set(edgeCoordinates, length);
    length += edgeCoordinates.length;
  });
  return coordinates.subarray(0, length);
}

/** Returns `null` if no edge is open to any profile. */
export function buildRoutableNetwork(
  edges: SplitEdges,
  scenery: readonly SceneryFeature[],
  names: NameTable,
): RoutableNetwork | null {
  const topology = buildTopology(edges);
  const components = {
    foot: restrictToComponents(topology, "foot"),
    bicycle: restrictToComponents(topology, "bicycle"),
  };
  const coordinates = listOpenCoordinates(topology);
  if (coordinates.length === 0) return null;
  markRoadsideEdges(topology);
  markMajorRoadCrossings(topology);
  const edgeSceneryNames = markSceneryEdges(topology, scenery);
  return {
    bounds: getBox(coordinates),
    coordinates,
    start: findDefaultStart(topology, Object.values(components)),
    topology,
    components,
    edgeSceneryNames,
    names,
  };
}
