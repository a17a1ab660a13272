import type { LatLng } from "@roundway/core/geo/coordinates";
import { roundTargetKmUp } from "@roundway/core/routes/target-distance";
import { MAX_TARGET_KM } from "@roundway/core/schemas/build-request";
import { UNIT_SYSTEMS } from "@roundway/core/schemas/user";
import { type EdgePoint, getEdgePointPosition } from "../graph/edge-geometry";
import { snapStart, START_SNAP_RADIUS_M } from "../graph/snapping";
import {
  createLoopSearch,
  getDetailedLoopExtent,
  getLoopExtent,
  type LoopQuery,
} from "../loops/create-search";
import { getDistanceError, MAX_DISTANCE_ERROR } from "../loops/loop-score";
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
const MAX_REQUIRED_KM_ATTEMPT_COUNT = 4;

interface RoundTrip {
  plan: RoutePlan;
  lengthM: number;
}

/** A query whose waypoints pass the landmark, with the shortest way there and back. */
interface Approach {
  query: LoopQuery;
  area: LandmarkArea;
  /** `null` if no way that connects with the start passes the landmark within the longest target. */
  roundTrip: RoundTrip | null;
}

function findShortestRoundTrip(
  { costModel, start, deadlineTimeMs }: LoopQuery,
  waypoint: EdgePoint,
): RoundTrip {
  const { network, legs } = connectAnchors(
    costModel.withComfortWeight(SHORTEST_COMFORT_WEIGHT),
    [start, waypoint],
    deadlineTimeMs,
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

function findApproach(query: LoopQuery, area: LandmarkArea): Approach {
  const waypoints =
    getStraightRoundTripM(query, area) > MAX_TARGET_KM * 1000
      ? []
      : area.findAccessPoints(query.costModel.profile, query.start);
  return {
    query: { ...query, waypoints },
    area,
    roundTrip:
      waypoints.length > 0 ? findShortestRoundTrip(query, waypoints[0]) : null,
  };
}

function getStraightRoundTripM(
  { costModel, start }: LoopQuery,
  area: LandmarkArea,
): number {
  return 2 * area.getDistanceM(getEdgePointPosition(costModel.graph, start));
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

function planApproachRoutes({ query, area, roundTrip }: Approach): RoutePlan[] {
  if (!roundTrip || getStraightRoundTripM(query, area) > query.targetM) {
    return [];
  }
  return planLaps(query, (lapQuery) =>
    planRoutesThrough(lapQuery, area, roundTrip),
  );
}

/** A round trip within the tolerance is the planner's fallback, so it proves a route without a search. */
function hasRoute(approach: Approach): boolean {
  const { query, area, roundTrip } = approach;
  return roundTrip &&
    getDistanceError(roundTrip.lengthM, query.targetM) < MAX_DISTANCE_ERROR
    ? getStraightRoundTripM(query, area) <= query.targetM
    : planApproachRoutes(approach).length > 0;
}

/** Returns the approach of the same request for `targetKm`, whose start can snap to a larger network. */
function changeTarget(approach: Approach, targetKm: number): Approach {
  const { costModel, position, start: previousStart } = approach.query;
  const targetM = targetKm * 1000;
  const start =
    snapStart(
      costModel.graph,
      position,
      costModel.profile,
      START_SNAP_RADIUS_M,
      targetM,
    ) ?? previousStart;
  const query = { ...approach.query, start, targetM };
  return start.edge === previousStart.edge
    ? { ...approach, query }
    : findApproach(query, approach.area);
}

/** Returns a longer target that has a route, also after the app has rounded it up in miles. */
function findRequiredKm(
  failedApproach: Approach,
  attemptCount = MAX_REQUIRED_KM_ATTEMPT_COUNT,
): number | undefined {
  if (attemptCount === 0) return undefined;
  const { query, area, roundTrip } = failedApproach;
  const minM = Math.max(
    getStraightRoundTripM(query, area),
    roundTrip?.lengthM ?? 0,
  );
  // Among one-way streets, whole laps of the round trip can be all that there is.
  const estimateKm = (minM * (Math.floor(query.targetM / minM) + 1)) / 1000;
  if (estimateKm > MAX_TARGET_KM) return undefined;
  const requiredKm = roundTargetKmUp(estimateKm, "km");
  for (const units of UNIT_SYSTEMS) {
    const approach = changeTarget(
      failedApproach,
      roundTargetKmUp(requiredKm, units),
    );
    if (!hasRoute(approach)) {
      return findRequiredKm(approach, attemptCount - 1);
    }
  }
  return requiredKm;
}

/** Plans routes of the target distance that pass `landmark`. */
export function planLandmarkRoutes(
  query: LoopQuery,
  landmark: Landmark,
): RoutePlan[] {
  const { costModel, targetM } = query;
  const area = new LandmarkArea(costModel.graph, landmark, landmark.outline);
  const approach = findApproach(query, area);
  const isInRange = getStraightRoundTripM(query, area) <= targetM;
  if (isInRange && !approach.roundTrip) {
    throw new RoutingError(
      "no_path_nearby",
      `No way that connects with the start lies within ${LANDMARK_SNAP_RADIUS_M} m of the landmark`,
    );
  }
  const plans = planApproachRoutes(approach);
  if (plans.length > 0 || (isInRange && approach.roundTrip?.lengthM === 0)) {
    return plans;
  }
  throw new RoutingError(
    "landmark_too_far",
    `No route of targetKm=${targetM / 1000} passes the landmark`,
    { requiredKm: findRequiredKm(approach) },
  );
}
