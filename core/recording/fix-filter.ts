import { MAX_ELEVATION_M, MIN_ELEVATION_M } from "../elevation/profile";
import { getDistanceM } from "../geo/coordinates";
import type { ActivityType } from "../schemas/fields";
import type { LocationFix } from "../schemas/location-fix";

const MAX_ACCURACY_M = 30;
/** A longer interval between two fixes is a signal gap. */
export const SIGNAL_GAP_SEC = 10;

/** The highest speed over a few seconds. */
const MAX_BURST_SPEED_MPS: Record<ActivityType, number> = {
  run: 12,
  ride: 33,
  walk: 8,
};
/** The highest speed over more than `MAX_BURST_SEC`. */
const MAX_SUSTAINED_SPEED_MPS: Record<ActivityType, number> = {
  run: 7.5,
  ride: 22,
  walk: 4,
};
const MAX_BURST_SEC = 20;

const MAX_TIME_MS = Date.UTC(2999, 0);

/** Also rejects `null`, which is how JSON stores NaN. */
function isWithinRange(
  value: number | null,
  min: number,
  max: number,
): boolean {
  return value !== null && value >= min && value <= max;
}

/**
 * Returns `null` for a fix with an invalid position or time or too low an accuracy (iOS
 * marks an invalid position with a negative one), and removes an impossible altitude.
 */
export function sanitizeFix(fix: LocationFix): LocationFix | null {
  const isUsable =
    isWithinRange(fix.accuracyM, 0, MAX_ACCURACY_M) &&
    isWithinRange(fix.lat, -90, 90) &&
    isWithinRange(fix.lng, -180, 180) &&
    isWithinRange(fix.timeMs, 0, MAX_TIME_MS);
  if (!isUsable) return null;
  return fix.altM === null ||
    isWithinRange(fix.altM, MIN_ELEVATION_M, MAX_ELEVATION_M)
    ? fix
    : { ...fix, altM: null };
}

export function getIntervalSec(from: LocationFix, to: LocationFix): number {
  return (to.timeMs - from.timeMs) / 1000;
}

/** Checks that `to` is later than `from` and reachable from it, allowing a position error of `toleranceM`. */
export function isPlausibleStep(
  activity: ActivityType,
  from: LocationFix,
  to: LocationFix,
  toleranceM: number,
): boolean {
  const intervalSec = getIntervalSec(from, to);
  const maxSpeedsMps =
    intervalSec > MAX_BURST_SEC ? MAX_SUSTAINED_SPEED_MPS : MAX_BURST_SPEED_MPS;
  return (
    intervalSec > 0 &&
    getDistanceM(from, to) <= maxSpeedsMps[activity] * intervalSec + toleranceM
  );
}
