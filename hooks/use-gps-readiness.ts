import {
  getGpsReadiness,
  type GpsReadiness,
} from "@roundway/core/recording/gps-readiness";
import type { LocationFix } from "@roundway/core/schemas/location-fix";
import { useState } from "react";
import { useClockTime } from "./use-clock-time";
import { useCurrentFix, useLocationAccess } from "./use-location";

export type GpsStatus = GpsReadiness | "off";

/** Follows the position before a workout, and classifies the signal. */
export function useGpsReadiness(): {
  status: GpsStatus;
  fix: LocationFix | null;
} {
  const { access, isGranted } = useLocationAccess();
  const fix = useCurrentFix();
  const nowMs = useClockTime(1000);
  const [fixes, setFixes] = useState({
    previousFix: null as LocationFix | null,
    latestFix: fix,
  });
  if (fix !== fixes.latestFix)
    setFixes({ previousFix: fixes.latestFix, latestFix: fix });
  if (access && !isGranted) return { status: "off", fix };
  const isApproximate = access?.isPrecise === false;
  return { status: getGpsReadiness({ ...fixes, isApproximate }, nowMs), fix };
}
