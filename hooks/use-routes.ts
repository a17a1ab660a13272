import type { Route } from "@roundway/core/schemas/route";
import { useMemo } from "react";
import { useStore } from "zustand";
import type { BuildResult } from "@/lib/route-builder/route-builder";
import { resolveOptions } from "@/lib/routes/route-records";
import { getRouteStats, type RouteStat } from "@/lib/routes/route-stats";
import { useAccount, useFormatter } from "./use-account";
import { useEstimateDuration } from "./use-estimate-duration";
import { useVisibleRecords } from "./use-visible-records";

export function useSavedRoutes(): readonly Route[] {
  return useVisibleRecords(useAccount().routes);
}

export function useBuildResult(): BuildResult {
  const result = useStore(useAccount().routeBuilder.resultStore);
  const savedRoutes = useSavedRoutes();
  return useMemo(
    () => ({ ...result, routes: resolveOptions(result.routes, savedRoutes) }),
    [result, savedRoutes],
  );
}

/** Finds a saved route or an option of the latest build. */
export function useRoute(routeId: string): Route | undefined {
  return [...useSavedRoutes(), ...useBuildResult().routes].find(
    ({ id }) => id === routeId,
  );
}

export function useRouteStats(route: Route): RouteStat[] {
  const estimateDurationSec = useEstimateDuration();
  return getRouteStats(route, estimateDurationSec(route), useFormatter());
}
