import type { LocationFix } from "../schemas/location-fix";
import { isPlausibleStep, sanitizeFix, SIGNAL_GAP_SEC } from "./fix-filter";

export type GpsSignal = "searching" | "weak" | "ready";
/** With `approximate` location permission, every fix would be dropped. */
export type GpsReadiness = GpsSignal | "approximate";

export function classifyGpsSignal(
  latestFix: LocationFix | null,
  nowMs: number,
): GpsSignal {
  if (!latestFix || nowMs - latestFix.timeMs > SIGNAL_GAP_SEC * 1000)
    return "searching";
  return sanitizeFix(latestFix) ? "ready" : "weak";
}

/** Classifies the signal before a workout: it is ready once a second fix confirms the first. */
export function getGpsReadiness(
  {
    previousFix,
    latestFix,
    isApproximate,
  }: {
    previousFix: LocationFix | null;
    latestFix: LocationFix | null;
    isApproximate: boolean;
  },
  nowMs: number,
): GpsReadiness {
  if (isApproximate) return "approximate";
  const signal = classifyGpsSignal(latestFix, nowMs);
  const isConfirmed =
    previousFix &&
    latestFix &&
    sanitizeFix(previousFix) &&
    isPlausibleStep("run", previousFix, latestFix, latestFix.accuracyM);
  return signal === "ready" && !isConfirmed ? "searching" : signal;
}
