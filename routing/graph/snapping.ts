import type { LatLng } from "@roundway/core/geo/coordinates";
import { findSegmentIndex } from "@roundway/core/geo/measured-line";
import {
  getAccessMask,
  getRoadClass,
  type Profile,
  RoadClass,
  TUNNEL,
} from "../profiles/attributes";
import { getBox } from "../planar/lines";
import { type EdgePoint, getArcLine, projectOnLine } from "./edge-geometry";
import type { Graph } from "./graph";

export interface SnappedPoint extends EdgePoint {
  distanceM: number;
  /** The strongly connected component of the edge. */
  component: number;
}

interface SnapOptions {
  profile: Profile;
  radiusM: number;
  /** Returns a distance to add when `edge` is ranked; `Infinity` excludes it. */
  getPenaltyM(edge: number, component: number): number;
}

export const START_SNAP_RADIUS_M = 500;
const INITIAL_RADIUS_M = 25;
const VERTEX_TOLERANCE_M = 3;
/** A position above a tunnel, or near a driveway or a trunk road, is seldom on it. */
const TUNNEL_PENALTY_M = 150;
const UNLIKELY_CLASS_PENALTY_M = 20;

function getWayPenaltyM(attributes: number): number {
  if (attributes & TUNNEL) return TUNNEL_PENALTY_M;
  const roadClass = getRoadClass(attributes);
  return roadClass === RoadClass.Driveway ||
    roadClass === RoadClass.Trunk ||
    roadClass === RoadClass.Steps
    ? UNLIKELY_CLASS_PENALTY_M
    : 0;
}

/** Avoids a first segment that is too short to have a direction. */
function moveToNearVertex(graph: Graph, point: SnappedPoint): SnappedPoint {
  const line = getArcLine(graph, 2 * point.edge);
  const index = findSegmentIndex(line, point.offsetM);
  const [fromM, toM] = line.distancesM.slice(index, index + 2);
  const vertexM = point.offsetM - fromM < toM - point.offsetM ? fromM : toM;
  if (Math.abs(vertexM - point.offsetM) > VERTEX_TOLERANCE_M) return point;
  // The stored length has single precision, and identifies the last node only if it is equal.
  return {
    ...point,
    offsetM:
      vertexM === line.lengthM ? graph.edgeLengthsM[point.edge] : vertexM,
  };
}

/** Returns the point within `radiusM` of `position` whose distance plus penalty is least. */
export function snapPosition(
  graph: Graph,
  position: LatLng,
  { profile, radiusM, getPenaltyM }: SnapOptions,
): SnappedPoint | null {
  const x = graph.projection.getX(position.lng);
  const y = graph.projection.getY(position.lat);
  let best: SnappedPoint | null = null;
  let bestRankM = Infinity;
  for (let searchRadiusM = INITIAL_RADIUS_M; ; searchRadiusM *= 2) {
    for (const edge of graph.edgeIndex.search(
      ...getBox([x, y], Math.min(searchRadiusM, radiusM)),
    )) {
      const attributes = graph.edgeAttributes[edge];
      if (!(attributes & getAccessMask(profile))) continue;
      const component = graph[`${profile}Components`][graph.arcHeads[2 * edge]];
      const penaltyM =
        getWayPenaltyM(attributes) + getPenaltyM(edge, component);
      if (penaltyM >= bestRankM) continue;
      const { offsetM, distanceM } = projectOnLine(
        graph,
        getArcLine(graph, 2 * edge),
        position,
      );
      if (distanceM > radiusM || distanceM + penaltyM >= bestRankM) continue;
      bestRankM = distanceM + penaltyM;
      best = {
        edge,
        offsetM,
        distanceM,
        component,
      };
    }
    if (searchRadiusM >= Math.min(bestRankM, radiusM)) {
      return best && moveToNearVertex(graph, best);
    }
  }
}

/** Components below this length are mostly fragments behind gates, unless nothing else is near. */
const MIN_CONNECTED_LENGTH_M = 20_000;
const FRAGMENT_PENALTY_M = 75;
const MIN_ROUTE_LENGTH_RATIO = 0.9;

/** Snaps the start of a route, preferring a component that has `routeLengthM` of ways. */
export function snapStart(
  graph: Graph,
  position: LatLng,
  profile: Profile,
  radiusM: number,
  routeLengthM: number,
): SnappedPoint | null {
  const componentLengthsM = graph[`${profile}ComponentLengthsM`];
  return snapPosition(graph, position, {
    profile,
    radiusM,
    getPenaltyM: (_, component) => {
      if (
        componentLengthsM[component] <
        MIN_ROUTE_LENGTH_RATIO * routeLengthM
      ) {
        return radiusM;
      }
      return componentLengthsM[component] < MIN_CONNECTED_LENGTH_M
        ? FRAGMENT_PENALTY_M
        : 0;
    },
  });
}

/** Snaps `position` to an edge that is connected with `start` in both directions. */
export function snapWaypoint(
  graph: Graph,
  position: LatLng,
  profile: Profile,
  radiusM: number,
  start: SnappedPoint,
): SnappedPoint | null {
  return snapPosition(graph, position, {
    profile,
    radiusM,
    getPenaltyM: (_, component) =>
      component === start.component ? 0 : Infinity,
  });
}
