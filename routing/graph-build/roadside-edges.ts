import { RADIANS_PER_DEGREE } from "@roundway/core/geo/coordinates";
import Flatbush from "flatbush";
import { getBox, getNorm, projectOnSegment } from "../planar/lines";
import {
  ANY_ACCESS,
  BESIDE_MAJOR_ROAD,
  ENDS_AT_MAJOR_ROAD,
  getRoadClass,
  isMajorRoad,
  isStreet,
  LIT,
  RoadClass,
  STARTS_AT_MAJOR_ROAD,
  TUNNEL,
  UNLIT,
} from "../profiles/attributes";
import { getEdgeProbes } from "./edge-probes";
import { getEdgeRange, type Topology } from "./topology";

/** Distances from a street's centre line. */
const ROADSIDE_DISTANCE_M = 25;
const UNTAGGED_SIDEWALK_DISTANCE_M = 14;
const MIN_PARALLEL_COSINE = Math.cos(30 * RADIANS_PER_DEGREE);

/** The segments of the streets above ground. */
interface StreetSegments {
  index: Flatbush;
  edges: number[];
  /** The index of each segment's start in `Topology.points`. */
  pointIndices: number[];
}

function indexStreetSegments({
  edgeAttributes,
  edgeVertexOffsets,
  points,
}: Topology): StreetSegments | null {
  const edges: number[] = [];
  const pointIndices: number[] = [];
  edgeAttributes.forEach((attributes, edge) => {
    if (!isStreet(attributes) || attributes & TUNNEL) return;
    for (
      let vertex = edgeVertexOffsets[edge];
      vertex < edgeVertexOffsets[edge + 1] - 1;
      vertex++
    ) {
      edges.push(edge);
      pointIndices.push(2 * vertex);
    }
  });
  if (edges.length === 0) return null;
  const index = new Flatbush(edges.length, undefined, Float32Array);
  for (const pointIndex of pointIndices) {
    index.add(...getBox(points.subarray(pointIndex, pointIndex + 4)));
  }
  index.finish();
  return { index, edges, pointIndices };
}

/** Lists the street edges within `ROADSIDE_DISTANCE_M` of (x, y) that are parallel to `direction`, nearest first. */
function findParallelStreets(
  { points }: Topology,
  streets: StreetSegments,
  [x, y]: readonly number[],
  [directionX, directionY]: readonly number[],
): { edge: number; distanceM: number }[] {
  const matches = [];
  for (const segment of streets.index.search(
    ...getBox([x, y], ROADSIDE_DISTANCE_M),
  )) {
    const index = streets.pointIndices[segment];
    const deltaX = points[index + 2] - points[index];
    const deltaY = points[index + 3] - points[index + 1];
    const cosine =
      (deltaX * directionX + deltaY * directionY) /
      (getNorm(deltaX, deltaY) * getNorm(directionX, directionY));
    const { distanceM } = projectOnSegment(points, index, x, y);
    if (
      Math.abs(cosine) >= MIN_PARALLEL_COSINE &&
      distanceM <= ROADSIDE_DISTANCE_M
    ) {
      matches.push({ edge: streets.edges[segment], distanceM });
    }
  }
  return matches.sort((a, b) => a.distanceM - b.distanceM);
}

function markRoadsideEdge(
  topology: Topology,
  streets: StreetSegments,
  edge: number,
): void {
  const { edgeAttributes, edgeStreetNames } = topology;
  const points = getEdgeRange(topology, topology.points, edge);
  const direction = [
    points[points.length - 2] - points[0],
    points[points.length - 1] - points[1],
  ];
  const isTaggedSidewalk = [RoadClass.Sidewalk, RoadClass.Crossing].includes(
    getRoadClass(edgeAttributes[edge]),
  );
  const sidewalkDistanceM = isTaggedSidewalk
    ? ROADSIDE_DISTANCE_M
    : UNTAGGED_SIDEWALK_DISTANCE_M;
  const probes = getEdgeProbes(topology, edge);
  const adjacentStreets: number[] = [];
  let majorRoadProbeCount = 0;
  for (let index = 0; index < probes.length; index += 2) {
    const matches = findParallelStreets(
      topology,
      streets,
      probes.slice(index, index + 2),
      direction,
    );
    if (matches.some((match) => isMajorRoad(edgeAttributes[match.edge]))) {
      majorRoadProbeCount++;
    }
    if (matches[0]?.distanceM <= sidewalkDistanceM) {
      adjacentStreets.push(matches[0].edge);
    }
  }
  const majorityCount = Math.floor(probes.length / 4) + 1;
  if (majorRoadProbeCount >= majorityCount) {
    edgeAttributes[edge] |= BESIDE_MAJOR_ROAD;
  }
  if (adjacentStreets.length < majorityCount) return;
  const street = adjacentStreets[adjacentStreets.length >> 1];
  edgeStreetNames[edge] ||= edgeStreetNames[street];
  if (!(edgeAttributes[edge] & UNLIT)) {
    edgeAttributes[edge] |= edgeAttributes[street] & LIT;
  }
}

/**
 * Finds the paths that run along a street. They take the street's name and lighting
 * where they have none, and `BESIDE_MAJOR_ROAD` next to a major road.
 */
export function markRoadsideEdges(topology: Topology): void {
  const streets = indexStreetSegments(topology);
  if (!streets) return;
  topology.edgeAttributes.forEach((attributes, edge) => {
    if (
      attributes & ANY_ACCESS &&
      !(attributes & TUNNEL) &&
      getRoadClass(attributes) <= RoadClass.Cycleway
    ) {
      markRoadsideEdge(topology, streets, edge);
    }
  });
}

/** Flags the ends at which minor edges meet a major road. */
export function markMajorRoadCrossings({
  nodeCount,
  arcHeads,
  edgeAttributes,
}: Topology): void {
  const isOnMajorRoad = new Uint8Array(nodeCount);
  arcHeads.forEach((head, arc) => {
    if (isMajorRoad(edgeAttributes[arc >> 1])) isOnMajorRoad[head] = 1;
  });
  arcHeads.forEach((head, arc) => {
    if (isOnMajorRoad[head] && !isMajorRoad(edgeAttributes[arc >> 1])) {
      edgeAttributes[arc >> 1] |=
        arc & 1 ? STARTS_AT_MAJOR_ROAD : ENDS_AT_MAJOR_ROAD;
    }
  });
}
