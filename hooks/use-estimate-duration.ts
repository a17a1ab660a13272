import { estimateDurationSec } from "@roundway/core/routes/estimate-duration";
import type { Route } from "@roundway/core/schemas/route";
import { getRecentFlatPaceSecPerKm } from "@roundway/core/stats/recent-pace";
import { useCallback } from "react";
import { useTrainingLog } from "./use-training-log";

/** Returns a function that estimates a route's duration in seconds, from its hills and the user's recent pace. */
export function useEstimateDuration(): (
  route: Pick<Route, "activity" | "actualKm" | "climbM">,
) => number {
  const log = useTrainingLog();
  return useCallback(
    (route) =>
      estimateDurationSec(
        route,
        getRecentFlatPaceSecPerKm(log, route.activity),
      ),
    [log],
  );
}
