/** The steps that Automatic and Landmark mode share. */
import { getEdgePointPosition } from "../graph/edge-geometry";
import { getLoopExtent, type LoopQuery } from "../loops/create-search";
import { findLoops } from "../loops/find-loops";
import type { LoopSearch } from "../loops/loop-search";
import { findOutAndBack } from "../loops/out-and-back";
import { contractSubgraph } from "../network/contract-subgraph";
import { expandLinks, getNodePosition } from "../network/search-network";
import { selectSubgraph } from "../network/select-subgraph";
import { createPlan, type RoutePlan } from "./route-plan";

const MIN_LAP_M = 200;
const LAP_COUNT_GROWTH = 1.25;

export function planLoops(search: LoopSearch): RoutePlan[] {
  const { network, requiredNodes } = search;
  return findLoops(search).map(({ links }) => {
    const waypoints = requiredNodes
      .filter((node) => links.some((link) => network.linkHeads[link] === node))
      .slice(0, 1)
      .map((node) => getNodePosition(network, node));
    return createPlan(expandLinks(network, links), "loop", waypoints);
  });
}

/** Returns at most one plan. Its network keeps the dead ends that no loop can use. */
export function planOutAndBack(
  query: LoopQuery,
  extent = getLoopExtent(query),
): RoutePlan[] {
  const { costModel, start, targetM } = query;
  const { graph, profile } = costModel;
  const waypoints = query.waypoints.slice(0, 1);
  const anchors = [start, ...waypoints];
  const subgraph = selectSubgraph(graph, profile, anchors, extent);
  const path = findOutAndBack(
    contractSubgraph(subgraph, anchors, costModel),
    targetM,
  );
  return path
    ? [
        createPlan(
          path,
          "outAndBack",
          waypoints.map((point) => getEdgePointPosition(graph, point)),
        ),
      ]
    : [];
}

/** Calls `planLap` for the whole target and, on a network that is too small for it, for ever shorter laps. */
export function planLaps(
  query: LoopQuery,
  planLap: (lapQuery: LoopQuery) => RoutePlan[],
): RoutePlan[] {
  for (
    let lapCount = 1;
    query.targetM / lapCount >= MIN_LAP_M;
    lapCount = Math.ceil(lapCount * LAP_COUNT_GROWTH)
  ) {
    const plans = planLap({ ...query, targetM: query.targetM / lapCount });
    if (plans.length === 0) continue;
    return lapCount === 1
      ? plans
      : plans.map((plan) => ({
          ...plan,
          lapCount,
          path: Array.from({ length: lapCount }, () => plan.path).flat(),
        }));
  }
  return [];
}
