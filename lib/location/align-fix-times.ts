import type { LocationFix } from "@roundway/core/schemas/location-fix";
import type { LocationService } from "@/lib/platform/location";
import type { Clock } from "@/lib/platform/services";

/** A smaller difference between the clocks is harmless, and cannot be told from delivery latency. */
const MIN_SKEW_MS = 3000;
/** A cached fix or a backlog is old too, but only a skew keeps its lag this steady for this long. */
const MAX_LAG_VARIATION_MS = 1000;
const CONFIRMATION_MS = 3000;

/**
 * Returns `location` with the times of its fixes on `clock`. A receiver can report satellite time,
 * which differs by minutes from a clock that was set by hand.
 */
export function alignFixTimes(
  location: LocationService,
  clock: Clock,
): LocationService {
  let skewMs = 0;
  let candidate = { lagMs: Infinity, sinceMs: 0 };

  function alignFixes(fixes: LocationFix[]): LocationFix[] {
    if (fixes.length === 0) return fixes;
    const nowMs = clock.getTimeMs();
    const lagMs = nowMs - fixes[fixes.length - 1].timeMs;
    if (Math.abs(lagMs - candidate.lagMs) > MAX_LAG_VARIATION_MS)
      candidate = { lagMs, sinceMs: nowMs };
    const isInFuture = lagMs < skewMs - MIN_SKEW_MS;
    const isSteadilyLate =
      lagMs > skewMs + MIN_SKEW_MS &&
      nowMs - candidate.sinceMs >= CONFIRMATION_MS;
    if (isInFuture || isSteadilyLate) skewMs = lagMs;
    return fixes.map((fix) => ({ ...fix, timeMs: fix.timeMs + skewMs }));
  }

  return {
    ...location,
    watchPosition: (listener) =>
      location.watchPosition((fix) => listener(alignFixes([fix])[0])),
    setTrackingHandler: (handler) =>
      location.setTrackingHandler((fixes) => handler(alignFixes(fixes))),
  };
}
