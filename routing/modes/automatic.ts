import { getEdgePointPosition } from "../graph/edge-geometry";
import { snapPosition, START_SNAP_RADIUS_M } from "../graph/snapping";
import {
  createLoopSearch,
  getDetailedLoopExtent,
  type LoopQuery,
} from "../loops/create-search";
import { isTwoWay } from "../profiles/attributes";
import { planLaps, planLoops, planOutAndBack } from "./plan-loops";
import type { RoutePlan } from "./route-plan";

const MAX_OUT_AND_BACK_START_COUNT = 30;

/** The way back to a one-way street can be too long, so the nearest two-way edges are tried as starts. */
function planNearestOutAndBack(query: LoopQuery): RoutePlan[] {
  const { graph, profile } = query.costModel;
  if (profile === "foot") return [];
  const position = getEdgePointPosition(graph, query.start);
  const triedEdges = new Set<number>();
  while (triedEdges.size < MAX_OUT_AND_BACK_START_COUNT) {
    const start = snapPosition(graph, position, {
      profile,
      radiusM: START_SNAP_RADIUS_M - query.start.distanceM,
      getPenaltyM: (edge, component) =>
        component === query.start.component &&
        isTwoWay(graph.edgeAttributes[edge], profile) &&
        !triedEdges.has(edge)
          ? 0
          : Infinity,
    });
    if (!start) break;
    const plans = planOutAndBack({ ...query, start });
    if (plans.length > 0) return plans;
    triedEdges.add(start.edge);
  }
  return [];
}

function planLap(query: LoopQuery): RoutePlan[] {
  const loops = planLoops([
    () => createLoopSearch(query),
    () => createLoopSearch(query, getDetailedLoopExtent(query)),
  ]);
  if (loops.length > 0) return loops;
  const outAndBack = planOutAndBack(query);
  return outAndBack.length > 0 ? outAndBack : planNearestOutAndBack(query);
}

/** Plans up to five loops of the target distance, or one out-and-back where no loop fits. */
export function planAutomaticRoutes(query: LoopQuery): RoutePlan[] {
  return planLaps(query, planLap);
}
