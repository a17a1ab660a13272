import type { Route } from "@roundway/core/schemas/route";
import { useMemo } from "react";
import { useStore } from "zustand";
import type { LabeledQuantity } from "@/lib/i18n/formatter";
import type { BuildResult } from "@/lib/route-builder/route-builder";
import { resolveOptions } from "@/lib/routes/route-records";
import { getRouteStats } from "@/lib/routes/route-stats";
import { useAccount, useFormatter } from "./use-account";
import { useEstimateDuration } from "./use-estimate-duration";
import { useRecord } from "./use-records";
import { useVisibleRecords } from "./use-visible-records";

export function useSavedRoutes(): readonly Route[] {
  return useVisibleRecords(useAccount().routes);
}

/** `builtCount` includes the options that were saved and then deleted. */
export function useBuildResult(): BuildResult & { builtCount: number } {
  const { routeBuilder, routes } = useAccount();
  const result = useStore(routeBuilder.resultStore);
  const isLoaded = useStore(routes.store, (state) => state.isLoaded);
  const savedRoutes = useSavedRoutes();
  return useMemo(
    () => ({
      request: result.request,
      builtCount: result.routes.length,
      routes: resolveOptions(result.routes, isLoaded ? savedRoutes : null),
    }),
    [result, isLoaded, savedRoutes],
  );
}

/** Finds a saved route or an option of the latest build. */
export function useRoute(routeId: string): Route | undefined {
  const savedRoute = useRecord(useAccount().routes, routeId);
  const { routes } = useBuildResult();
  return savedRoute ?? routes.find(({ id }) => id === routeId);
}

export function useRouteStats(route: Route): LabeledQuantity[] {
  const estimateDurationSec = useEstimateDuration();
  return getRouteStats(route, estimateDurationSec(route), useFormatter());
}
