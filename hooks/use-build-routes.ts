import type { LatLng } from "@roundway/core/geo/coordinates";
import { useMutation } from "@tanstack/react-query";
import { router, useNavigation } from "expo-router";
import { useEffect } from "react";
import { ConnectionError } from "@/lib/api/errors";
import {
  createBuildRequest,
  type ResolvedDraft,
} from "@/lib/route-builder/draft";
import { requestRoutes } from "@/lib/route-builder/requests";
import {
  NoPositionError,
  waitForPosition,
} from "@/lib/route-builder/wait-for-position";
import { useAccount } from "./use-account";
import { isLocationGranted, useLocationAccess } from "./use-location";
import { useServices } from "./use-runtime";

export interface RouteBuild {
  status: "idle" | "locating" | "building";
  /** The failure of the current draft. An edit clears it. */
  error: Error | null;
  buildRoutes(draft: ResolvedDraft): void;
  clearError(): void;
}

/** Builds routes and opens them. A build before the first fix waits for that fix. */
export function useBuildRoutes(
  currentDraft: ResolvedDraft,
  position: LatLng | null,
): RouteBuild {
  const { api, routeBuilder } = useAccount();
  const { location, subscribeToReconnect } = useServices();
  const { isGranted, requestAccess } = useLocationAccess();
  const navigation = useNavigation();

  const locateDevice = async (): Promise<LatLng | null> =>
    isGranted || isLocationGranted(await requestAccess("foreground"))
      ? waitForPosition(location)
      : null;

  const { mutate, reset, isPending, error, variables } = useMutation({
    async mutationFn(draft: ResolvedDraft) {
      const request =
        createBuildRequest(draft, position) ??
        createBuildRequest(draft, await locateDevice());
      if (!request) throw new NoPositionError("Location access is not granted");
      const routes = await requestRoutes(api, request);
      if (!navigation.isFocused()) return;
      routeBuilder.updateResult({ request, routes });
      router.push(
        request.mode === "snap" ? `/route/${routes[0].id}` : "/options",
      );
    },
  });

  useEffect(
    () =>
      error instanceof ConnectionError
        ? subscribeToReconnect(reset)
        : undefined,
    [error, subscribeToReconnect, reset],
  );
  const isErrorCurrent =
    JSON.stringify(variables) === JSON.stringify(currentDraft) &&
    !(position && error instanceof NoPositionError);

  return {
    status: !isPending
      ? "idle"
      : createBuildRequest(variables, position)
        ? "building"
        : "locating",
    error: isErrorCurrent ? error : null,
    buildRoutes: mutate,
    clearError: reset,
  };
}
