import type { LatLng } from "@roundway/core/geo/coordinates";
import { measureLine } from "@roundway/core/geo/measured-line";
import { type SnappedPoint, snapStart, snapWaypoint } from "../graph/snapping";
import { connectAnchors } from "../network/connect-anchors";
import { findRetracingLinks, routeLegs, trimSpur } from "../network/route-legs";
import {
  expandLinks,
  getNodePosition,
  penalizeLinks,
  type SearchNetwork,
  sumLinks,
} from "../network/search-network";
import type { CostModel } from "../profiles/cost-model";
import { RoutingError } from "../routing-error";
import { createPlan, type RoutePlan } from "./route-plan";

const TAP_SNAP_RADIUS_M = 200;
/** The taps say where to go, so comfort justifies only small detours. */
const COMFORT_WEIGHT = 0.5;
const RETRACE_COST_PER_M = 0.5;
const CLOSING_RETRACE_COST_PER_M = 2;
/** A tap this far into a side street is meant for the street that passes it. */
const MAX_TAP_SPUR_M = 40;
const MIN_LOOP_LENGTH_M = 10;

function createTapError(pointIndex: number, reason: string): RoutingError {
  return new RoutingError(
    "point_not_routable",
    `points[${pointIndex}] ${reason}`,
    { pointIndex },
  );
}

function snapTaps(
  { graph, profile }: CostModel,
  taps: readonly LatLng[],
): SnappedPoint[] {
  const perimeterM = measureLine([...taps, taps[0]]).lengthM;
  const points: SnappedPoint[] = [];
  for (const [index, tap] of taps.entries()) {
    const point =
      index === 0
        ? snapStart(graph, tap, profile, TAP_SNAP_RADIUS_M, perimeterM)
        : snapWaypoint(graph, tap, profile, TAP_SNAP_RADIUS_M, points[0]);
    if (!point) {
      throw createTapError(
        index,
        `has no connected way within ${TAP_SNAP_RADIUS_M} m`,
      );
    }
    points.push(point);
  }
  return points;
}

function findLegs(network: SearchNetwork): number[][] | null {
  const retracingLinks = new Set<number>();
  return routeLegs(network, (legs) => {
    for (const link of findRetracingLinks(network, legs.at(-1) ?? [])) {
      retracingLinks.add(link);
    }
    const isClosing = legs.length === network.anchorNodes.length - 1;
    const costs = network.linkCosts.slice();
    penalizeLinks(
      network,
      costs,
      [...retracingLinks],
      isClosing ? CLOSING_RETRACE_COST_PER_M : RETRACE_COST_PER_M,
    );
    return costs;
  });
}

/** Plans one loop that starts at the first tap and passes the others in order. */
export function planSnapRoute(
  costModel: CostModel,
  taps: readonly LatLng[],
  deadlineTimeMs: number,
): RoutePlan {
  const { network, legs } = connectAnchors(
    costModel.withComfortWeight(COMFORT_WEIGHT),
    snapTaps(costModel, taps),
    deadlineTimeMs,
    findLegs,
  );
  const { lengthM } = sumLinks(network, legs.flat());
  if (lengthM < MIN_LOOP_LENGTH_M) {
    throw createTapError(
      taps.length - 1,
      "snaps to the same position as points[0]",
    );
  }
  // Trimming a very short loop could leave nothing of it.
  if (lengthM > 2 * MAX_TAP_SPUR_M * taps.length) {
    for (let index = 1; index < legs.length; index++) {
      trimSpur(network, legs[index - 1], legs[index], MAX_TAP_SPUR_M);
    }
  }
  let [node] = network.anchorNodes;
  const waypoints = legs.map((leg) => {
    const position = getNodePosition(network, node);
    if (leg.length > 0) node = network.linkHeads[leg[leg.length - 1]];
    return position;
  });
  return createPlan(expandLinks(network, legs.flat()), "loop", waypoints);
}
