import { createLoopSearch, type LoopQuery } from "../loops/create-search";
import { planLaps, planLoops, planOutAndBack } from "./plan-loops";
import type { RoutePlan } from "./route-plan";

/** Plans up to five loops of the target distance, or one out-and-back where no loop fits. */
export function planAutomaticRoutes(query: LoopQuery): RoutePlan[] {
  return planLaps(query, (lapQuery) => {
    const loops = planLoops(createLoopSearch(lapQuery));
    return loops.length > 0 ? loops : planOutAndBack(lapQuery);
  });
}
