import type { LatLng } from "@roundway/core/geo/coordinates";
import { MAX_TARGET_KM } from "@roundway/core/schemas/build-request";
import { type EdgePoint, getEdgePointPosition } from "../graph/edge-geometry";
import {
  createLoopSearch,
  getDetailedLoopExtent,
  getLoopExtent,
  type LoopQuery,
} from "../loops/create-search";
import { MAX_DISTANCE_ERROR } from "../loops/loop-score";
import type { LoopSearch } from "../loops/loop-search";
import { connectAnchors } from "../network/connect-anchors";
import { findLinksWithin, routeLegs } from "../network/route-legs";
import { expandLinks, scaleLinks, sumLinks } from "../network/search-network";
import type { SubgraphExtent } from "../network/select-subgraph";
import { RoutingError } from "../routing-error";
import { LANDMARK_SNAP_RADIUS_M, LandmarkArea } from "./landmark-area";
import { planLaps, planLoops, planOutAndBack } from "./plan-loops";
import { createPlan, type RoutePlan } from "./route-plan";

export interface Landmark extends LatLng {
  name: string;
  /** The outer ring of a park, a lake or another area. */
  outline?: readonly LatLng[];
}

/** Draws loops through a park or along a lake instead of past one corner of it. */
const LANDMARK_AREA_COST_FACTOR = 0.65;
/** Where the way to the landmark takes this share of the target, comfort may yield to directness. */
const DISTANT_ROUND_TRIP_SHARE = 0.6;
const SHORTEST_COMFORT_WEIGHT = 0.05;
const DIRECT_COMFORT_WEIGHTS = [0.3, SHORTEST_COMFORT_WEIGHT];

interface RoundTrip {
  plan: RoutePlan;
  lengthM: number;
}

function findShortestRoundTrip(
  { costModel, start }: LoopQuery,
  waypoint: EdgePoint,
): RoundTrip {
  const { network, legs } = connectAnchors(
    costModel.withComfortWeight(SHORTEST_COMFORT_WEIGHT),
    [start, waypoint],
    (candidate) => routeLegs(candidate, () => candidate.linkCosts),
  );
  const links = legs.flat();
  return {
    plan: createPlan(expandLinks(network, links), "outAndBack", [
      getEdgePointPosition(network.graph, waypoint),
    ]),
    lengthM: sumLinks(network, links).lengthM,
  };
}

function createTooFarError(targetM: number, requiredM: number): RoutingError {
  const requiredKm = Math.ceil(requiredM / 100) / 10;
  return new RoutingError(
    "landmark_too_far",
    `The landmark needs targetKm of at least ${requiredKm}, got ${targetM / 1000}`,
    { requiredKm },
  );
}

function createLandmarkSearch(
  query: LoopQuery,
  area: LandmarkArea,
  extent: SubgraphExtent,
): LoopSearch {
  const search = createLoopSearch(query, extent);
  const { network } = search;
  scaleLinks(
    network.linkCosts,
    findLinksWithin(network, (x, y) => area.isNear(x, y)),
    LANDMARK_AREA_COST_FACTOR,
  );
  return search;
}

function planRoutesThrough(
  query: LoopQuery,
  area: LandmarkArea,
  roundTrip: RoundTrip,
): RoutePlan[] {
  const roundTripShare = roundTrip.lengthM / query.targetM;
  if (roundTripShare > 1 + MAX_DISTANCE_ERROR) return [];
  const detailedExtent = getDetailedLoopExtent(query);
  const comfortWeights =
    roundTripShare < DISTANT_ROUND_TRIP_SHARE ? [1] : DIRECT_COMFORT_WEIGHTS;
  const loops = planLoops([
    () => createLandmarkSearch(query, area, getLoopExtent(query)),
    ...comfortWeights.map((comfortWeight) => () => {
      const costModel = query.costModel.withComfortWeight(comfortWeight);
      return createLandmarkSearch(
        { ...query, costModel },
        area,
        detailedExtent,
      );
    }),
  ]);
  if (loops.length > 0) return loops;
  const outAndBack = planOutAndBack(query);
  if (outAndBack.length > 0) return outAndBack;
  if (roundTripShare >= 1 - MAX_DISTANCE_ERROR) return [roundTrip.plan];
  const costModel = query.costModel.withComfortWeight(SHORTEST_COMFORT_WEIGHT);
  return planOutAndBack({ ...query, costModel }, detailedExtent);
}

/** Plans routes of the target distance that pass `landmark`. */
export function planLandmarkRoutes(
  query: LoopQuery,
  landmark: Landmark,
): RoutePlan[] {
  const { costModel, start, targetM } = query;
  const { graph, profile } = costModel;
  const area = new LandmarkArea(graph, landmark, landmark.outline);
  const straightRoundTripM =
    2 * area.getDistanceM(getEdgePointPosition(graph, start));
  if (straightRoundTripM > MAX_TARGET_KM * 1000) {
    throw createTooFarError(targetM, straightRoundTripM);
  }

  const waypoints = area.findAccessPoints(profile, start);
  if (waypoints.length === 0) {
    if (straightRoundTripM > targetM) {
      throw createTooFarError(targetM, straightRoundTripM);
    }
    throw new RoutingError(
      "no_path_nearby",
      `No way that connects with the start lies within ${LANDMARK_SNAP_RADIUS_M} m of the landmark`,
    );
  }
  const roundTrip = findShortestRoundTrip(query, waypoints[0]);
  if (
    straightRoundTripM > targetM ||
    roundTrip.lengthM > (1 + MAX_DISTANCE_ERROR) * targetM
  ) {
    throw createTooFarError(
      targetM,
      Math.max(straightRoundTripM, roundTrip.lengthM),
    );
  }
  const plans = planLaps({ ...query, waypoints }, (lapQuery) =>
    planRoutesThrough(lapQuery, area, roundTrip),
  );
  if (plans.length > 0 || roundTrip.lengthM === 0) return plans;
  // Among one-way streets, whole laps of the round trip can be all that there is.
  throw createTooFarError(
    targetM,
    Math.ceil(targetM / roundTrip.lengthM) * roundTrip.lengthM,
  );
}
