import {
  fillHeartRate,
  type ActivityRecord,
  type HeartRateSample,
} from "@roundway/core/analysis/heart-rate";
import { importTrack } from "@roundway/core/analysis/import-track";
import {
  ELEVATION_SPACING_M,
  getGradePct,
} from "@roundway/core/elevation/profile";
import { decodePolyline } from "@roundway/core/geo/polyline";
import { clamp, interpolate } from "@roundway/core/math/numbers";
import { createRandomSource } from "@roundway/core/math/random";
import { getKcal } from "@roundway/core/recording/calories";
import { getPlannedStartMs } from "@roundway/core/schedule/reminder-time";
import { activitySchema } from "@roundway/core/schemas/activity";
import type { LocationFix } from "@roundway/core/schemas/location-fix";
import type { Route } from "@roundway/core/schemas/route";
import { getUtcOffsetMin, MS_PER_MINUTE } from "@roundway/core/stats/calendar";
import { MovementSimulator } from "../simulation/movement-simulator";
import type { TrainingSession } from "./training-plan";

/** Sparser than a phone's fixes, which keeps six months of tracks quick to store and upload. */
const FIX_INTERVAL_SEC = 5;
const MAX_START_DELAY_MIN = 25;
const INITIAL_HEART_RATE_BPM = 88;
const PACE_CHANGE_PER_GRADE_PCT = { run: 0.025, ride: 0.08, walk: 0.02 };

/** Records `session` along `route`, slowing on hills and with a heart rate that follows the effort. */
export function simulateSession(
  session: TrainingSession,
  route: Route,
  id: string,
  weightKg: number,
): ActivityRecord {
  const type = session.activity;
  const plannedMs = getPlannedStartMs(session);
  const seed = plannedMs / MS_PER_MINUTE;
  const random = createRandomSource(seed);
  const startTimeMs =
    plannedMs + Math.round(random() * MAX_START_DELAY_MIN) * MS_PER_MINUTE;
  const basePace = session.paceSecPerKm * interpolate(0.975, 1.025, random());
  const simulator = new MovementSimulator({
    positions: decodePolyline(route.polyline),
    elevations: route.elevations,
    startTimeMs,
    speedMps: 1000 / basePace,
    seed,
  });

  const fixes: LocationFix[] = [simulator.getFix()];
  const heartRates: HeartRateSample[] = [];
  let effort = 0;
  let bpm = INITIAL_HEART_RATE_BPM;
  while (!simulator.isAtEnd) {
    const gradePct = clamp(
      getGradePct(
        route.elevations,
        Math.round(simulator.distanceM / ELEVATION_SPACING_M),
      ),
      -4,
      12,
    );
    effort = interpolate(effort, random() - 0.5, 0.02);
    simulator.speedMps =
      (1000 * (1 + effort)) /
      (basePace * (1 + gradePct * PACE_CHANGE_PER_GRADE_PCT[type]));
    fixes.push(...simulator.advance(FIX_INTERVAL_SEC).slice(-1));
    bpm = interpolate(
      bpm,
      session.heartRateBpm +
        1.4 * gradePct +
        80 * effort +
        simulator.distanceM / 2500,
      0.1,
    );
    heartRates.push({ timeMs: simulator.timeMs, bpm });
  }

  const { points, totals } = importTrack(type, fixes);
  const activity = activitySchema.parse({
    ...totals,
    id,
    type,
    name: route.name,
    routeId: route.saved ? route.id : null,
    state: "finished",
    source: "app",
    startedAt: new Date(startTimeMs).toISOString(),
    endedAt: new Date(simulator.timeMs).toISOString(),
    utcOffsetMin: getUtcOffsetMin(startTimeMs),
    kcal: getKcal(type, weightKg, totals.distanceM, totals.movingSec),
  });
  return fillHeartRate({ activity, points }, heartRates);
}
