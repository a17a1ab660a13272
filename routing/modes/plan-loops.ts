/** The steps that Automatic and Landmark mode share. */
import { ROUTE_OPTION_COUNT } from "@roundway/core/schemas/build-request";
import { assertBeforeDeadline } from "../deadline";
import { getEdgePointPosition } from "../graph/edge-geometry";
import { getLoopExtent, type LoopQuery } from "../loops/create-search";
import {
  findLoops,
  findNearbyLoops,
  findRepeatingLoops,
  findScarceLoops,
} from "../loops/find-loops";
import type { Loop, LoopSearch } from "../loops/loop-search";
import { findOutAndBack } from "../loops/out-and-back";
import { contractSubgraph } from "../network/contract-subgraph";
import { expandLinks, getNodePosition } from "../network/search-network";
import { selectSubgraph } from "../network/select-subgraph";
import { createPlan, type RoutePlan } from "./route-plan";

const MIN_LAP_M = 200;
/** The tolerances of consecutive lap lengths overlap, so that no circuit falls between them. */
const LAP_COUNT_GROWTH = 1.2;

function createLoopPlan(
  { network, requiredNodes }: LoopSearch,
  { links }: Loop,
): RoutePlan {
  const waypoints = requiredNodes
    .filter((node) => links.some((link) => network.linkHeads[link] === node))
    .slice(0, 1)
    .map((node) => getNodePosition(network, node));
  return createPlan(expandLinks(network, links), "loop", waypoints);
}

/**
 * Runs searches in order until one finds five true loops, and returns the result with the
 * most. The first search gives up early. The others fall back to lesser loops only if no
 * search finds a true loop through the start.
 */
export function planLoops(
  searchFactories: readonly (() => LoopSearch)[],
): RoutePlan[] {
  const searches: LoopSearch[] = [];
  let plans: RoutePlan[] = [];
  for (const createSearch of searchFactories) {
    const search = createSearch();
    const loops =
      searches.length === 0 ? findLoops(search) : findScarceLoops(search);
    searches.push(search);
    if (loops.length > plans.length) {
      plans = loops.map((loop) => createLoopPlan(search, loop));
    }
    if (plans.length === ROUTE_OPTION_COUNT || search.isPastDeadline()) break;
  }
  if (plans.length > 0) return plans;
  for (const findFallbackLoops of [findNearbyLoops, findRepeatingLoops]) {
    for (const search of searches.slice(1)) {
      const loops = findFallbackLoops(search);
      if (loops.length > 0) {
        return loops.map((loop) => createLoopPlan(search, loop));
      }
    }
  }
  return [];
}

/**
 * Returns at most one plan. Its network keeps the dead ends that no loop can use. It follows
 * every loop search that fails, so its deadline check also ends the search for laps.
 */
export function planOutAndBack(
  query: LoopQuery,
  extent = getLoopExtent(query),
): RoutePlan[] {
  assertBeforeDeadline(query.deadlineTimeMs);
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
    lapCount = Math.max(lapCount + 1, Math.floor(lapCount * LAP_COUNT_GROWTH))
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
