import { MAX_HEART_RATE_AGE_MS } from "../analysis/heart-rate";
import type { LatLng } from "../geo/coordinates";
import { createGuidance, type Guidance } from "../navigation/guidance";
import { getKcal } from "../recording/calories";
import { SIGNAL_GAP_SEC } from "../recording/fix-filter";
import { classifyGpsSignal, type GpsSignal } from "../recording/gps-readiness";
import { getMovingSec, type RecorderState } from "../recording/recorder";
import { MIN_MOVING_SPEED_MPS } from "../recording/stop-detection";
import type { LocationFix } from "../schemas/location-fix";
import type { WorkoutState } from "./state";

const MIN_AVERAGE_PACE_DISTANCE_M = 20;

type WorkoutStatus = "recording" | "autoPaused" | "paused" | "finished";

export interface WorkoutMetrics {
  movingSec: number;
  distanceM: number;
  /** The current speed; `null` while paused or without signal. */
  speedMps: number | null;
  /** The current pace; also `null` while standing. */
  paceSecPerKm: number | null;
  avgPaceSecPerKm: number | null;
  heartRateBpm: number | null;
  kcal: number;
  climbM: number;
}

export function getWorkoutStatus({
  recorder,
  finishedAtMs,
}: WorkoutState): WorkoutStatus {
  if (finishedAtMs !== null) return "finished";
  if (recorder.pausedAtMs !== null) return "paused";
  return recorder.motion === "autoPaused" ? "autoPaused" : "recording";
}

function getCurrentSpeedMps(
  { track, motion, pausedAtMs }: RecorderState,
  nowMs: number,
): number | null {
  if (!track || pausedAtMs !== null) return null;
  if (motion !== "moving") return 0;
  return nowMs - track.fix.timeMs > SIGNAL_GAP_SEC * 1000
    ? null
    : track.speedMps;
}

export function getWorkoutMetrics(
  { start, recorder, latestHeartRate }: WorkoutState,
  nowMs: number,
): WorkoutMetrics {
  const movingSec = getMovingSec(recorder, nowMs);
  const distanceM = recorder.track?.distanceM ?? 0;
  const speedMps = getCurrentSpeedMps(recorder, nowMs);
  return {
    movingSec,
    distanceM,
    speedMps,
    paceSecPerKm:
      speedMps !== null && speedMps >= MIN_MOVING_SPEED_MPS
        ? 1000 / speedMps
        : null,
    avgPaceSecPerKm:
      distanceM >= MIN_AVERAGE_PACE_DISTANCE_M && movingSec > 0
        ? (1000 * movingSec) / distanceM
        : null,
    heartRateBpm:
      latestHeartRate && nowMs - latestHeartRate.timeMs <= MAX_HEART_RATE_AGE_MS
        ? Math.round(latestHeartRate.bpm)
        : null,
    kcal: getKcal(start.activity, start.weightKg, distanceM, movingSec),
    climbM: recorder.track?.climb.climbM ?? 0,
  };
}

export function getWorkoutPosition(state: WorkoutState): LocationFix | null {
  return state.lastUsableFix;
}

/** Returns one line per segment. The reference changes only when the lines do. */
export function getTrail(state: WorkoutState): LatLng[][] {
  return state.trail.lines;
}

/** Returns `null` for a workout without a route. */
export function getGuidance({ navigator }: WorkoutState): Guidance | null {
  return navigator && createGuidance(navigator);
}

export function getGpsSignal(state: WorkoutState, nowMs: number): GpsSignal {
  return classifyGpsSignal(state.lastReportedFix, nowMs);
}
