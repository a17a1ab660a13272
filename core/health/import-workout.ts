import { v5 as createNameBasedUuid } from "uuid";
import { BEST_EFFORT_DISTANCES_M } from "../analysis/best-efforts";
import {
  fillHeartRate,
  type ActivityRecord,
  type HeartRateSample,
} from "../analysis/heart-rate";
import { importTrack } from "../analysis/import-track";
import { roundTo } from "../math/numbers";
import { getKcal } from "../recording/calories";
import { activitySchema, type Activity } from "../schemas/activity";
import { nameSchema, type ActivityType } from "../schemas/fields";
import type { LocationFix } from "../schemas/location-fix";
import { getUtcOffsetMin } from "../stats/calendar";
import { removeDuplicates, type TimeSpan } from "./duplicates";

const IMPORT_ID_NAMESPACE = "7c1f0a52-93be-4d6a-8f25-b04e61d7c3a9";

/** A run, ride or walk as a health store lists it. */
export interface HealthWorkout extends TimeSpan {
  externalId: string;
  type: ActivityType;
  name: string | null;
  /** `null` where the store has no time zone; the device's applies. */
  utcOffsetMin: number | null;
}

/** A total that the store lacks is 0. */
export interface HealthWorkoutDetails {
  movingSec: number;
  distanceM: number;
  climbM: number;
  kcal: number;
  fixes: LocationFix[];
}

/** Returns the id of a workout's activity, which is the same on every device. */
export function getImportId(userId: string, externalId: string): string {
  return createNameBasedUuid(`${userId}/${externalId}`, IMPORT_ID_NAMESPACE);
}

/** Returns the `workouts`, newest first, that neither `recordedSpans` nor a longer one of `workouts` describes. */
export function selectDistinctWorkouts<Workout extends HealthWorkout>(
  workouts: readonly Workout[],
  recordedSpans: readonly TimeSpan[],
): Workout[] {
  const isWorkout = (span: TimeSpan): span is Workout => "externalId" in span;
  return removeDuplicates([...recordedSpans, ...workouts], (span) =>
    isWorkout(span) ? span.endMs - span.startMs : Infinity,
  )
    .filter(isWorkout)
    .reverse();
}

/** Without a track, the average pace stands in for each distance that the workout covers. */
function estimateBestEffortsSec(
  distanceM: number,
  movingSec: number,
): Activity["bestEffortsSec"] {
  return Object.fromEntries(
    Object.entries(BEST_EFFORT_DISTANCES_M)
      .filter(([, effortM]) => effortM <= distanceM && movingSec > 0)
      .map(([kind, effortM]) => [
        kind,
        Math.ceil((movingSec * effortM) / distanceM),
      ]),
  );
}

/**
 * Converts a workout to an activity, or to `null` if its values are outside the schema's limits.
 * The store's totals outrank those measured from its track.
 */
export function createImportedRecord(
  workout: HealthWorkout & HealthWorkoutDetails,
  heartRates: readonly HeartRateSample[],
  user: { id: string; weightKg: number },
): ActivityRecord | null {
  const { externalId, type, startMs, endMs } = workout;
  if (!(endMs >= startMs)) return null;
  const { points, totals } = importTrack(type, workout.fixes);
  const distanceM = roundTo(workout.distanceM || totals.distanceM, 1);
  const movingSec = Math.round(
    workout.movingSec || totals.movingSec || (endMs - startMs) / 1000,
  );
  const avgSpeedMps = movingSec > 0 ? roundTo(distanceM / movingSec, 4) : 0;
  const { data: activity } = activitySchema.safeParse({
    ...totals,
    id: getImportId(user.id, externalId),
    name: nameSchema.safeParse(workout.name).data,
    type,
    state: "finished",
    startedAt: new Date(startMs).toISOString(),
    endedAt: new Date(endMs).toISOString(),
    utcOffsetMin: workout.utcOffsetMin ?? getUtcOffsetMin(startMs),
    distanceM,
    movingSec,
    climbM: roundTo(workout.climbM || totals.climbM, 1),
    avgSpeedMps,
    maxSpeedMps: Math.max(avgSpeedMps, totals.maxSpeedMps),
    kcal: roundTo(
      workout.kcal || getKcal(type, user.weightKg, distanceM, movingSec),
      1,
    ),
    bestEffortsSec:
      points.length > 0
        ? totals.bestEffortsSec
        : estimateBestEffortsSec(distanceM, movingSec),
    source: "healthImport",
    externalId,
  });
  return activity ? fillHeartRate({ activity, points }, heartRates) : null;
}
