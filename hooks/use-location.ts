import type { LocationFix } from "@roundway/core/schemas/location-fix";
import { useQuery } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import type { LocationAccess } from "@/lib/platform/location";
import { useServices } from "./use-runtime";

interface LocationAccessControls {
  /** `undefined` until the platform has answered. */
  access: LocationAccess | undefined;
  isGranted: boolean;
  requestAccess(
    scope: "foreground" | "background",
  ): Promise<LocationAccess | undefined>;
}

export function isLocationGranted(access: LocationAccess | undefined): boolean {
  return access?.level === "whileUsing" || access?.level === "always";
}

/** Reads the location permission, again whenever the app returns to the foreground. */
export function useLocationAccess(): LocationAccessControls {
  const { location } = useServices();
  const { data: access, refetch } = useQuery({
    queryKey: ["location-access"],
    queryFn: () => location.getAccess(),
  });
  return {
    access,
    isGranted: isLocationGranted(access),
    async requestAccess(scope) {
      await (scope === "foreground"
        ? location.requestForegroundAccess()
        : location.requestBackgroundAccess?.());
      return (await refetch()).data;
    },
  };
}

/** Follows the device's position while the screen is focused and access is granted. */
export function useCurrentFix(): LocationFix | null {
  const { location } = useServices();
  const { isGranted } = useLocationAccess();
  const [fix, setFix] = useState<LocationFix | null>(null);
  useFocusEffect(
    useCallback(
      () => (isGranted ? location.watchPosition(setFix) : undefined),
      [isGranted, location],
    ),
  );
  return isGranted ? fix : null;
}
