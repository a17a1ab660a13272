import { parseTimeSpan } from "@roundway/core/health/duplicates";
import {
  createImportedRecord,
  getImportId,
  selectDistinctWorkouts,
} from "@roundway/core/health/import-workout";
import type { Activity } from "@roundway/core/schemas/activity";
import { getTrainingLog } from "@roundway/core/stats/training-log";
import type { AccountData } from "@/lib/account/account-data";
import { getUser } from "@/lib/account/records";
import type { HealthStore, ListedWorkout } from "@/lib/platform/health-store";
import { readPermittedHeartRates } from "./heart-rate";

/** Each save re-renders the open screens, so activities are saved in batches. */
const SAVE_BATCH_SIZE = 50;
/** This many failures in a row mean that the store is locked or its request quota is used up. */
const MAX_CONSECUTIVE_ERROR_COUNT = 10;

export interface ImportProgress {
  completedCount: number;
  totalCount: number;
}

export interface ImportResult {
  listedCount: number;
  importedCount: number;
  /** Workouts whose values are outside an activity's limits. */
  invalidCount: number;
}

interface ImportOptions {
  sinceMs: number;
  signal: AbortSignal;
  onProgress(progress: ImportProgress): void;
}

async function listWorkouts(
  healthStore: HealthStore,
  { sinceMs, signal }: ImportOptions,
): Promise<ListedWorkout[]> {
  const workouts: ListedWorkout[] = [];
  let cursor: string | null = null;
  do {
    const page = await healthStore.readWorkouts(sinceMs, cursor);
    workouts.push(...page.workouts);
    cursor = page.nextCursor;
  } while (cursor !== null && !signal.aborted);
  return workouts;
}

/** Returns the `workouts` that no activity describes, including the deleted ones. */
function selectNewWorkouts(
  { activities, userId }: AccountData,
  workouts: ListedWorkout[],
): ListedWorkout[] {
  const { records, deletedSpans } = activities.store.getState();
  return selectDistinctWorkouts(workouts, [
    ...getTrainingLog(records),
    ...deletedSpans.map(parseTimeSpan),
  ]).filter(
    ({ externalId }) => !activities.hasEntry(getImportId(userId, externalId)),
  );
}

/** Stores the track of `workout` and resolves to its unsaved activity, or to `null` if its values are invalid. */
async function readActivity(
  healthStore: HealthStore,
  data: AccountData,
  workout: ListedWorkout,
): Promise<Activity | null> {
  const [details, heartRates] = await Promise.all([
    workout.readDetails(),
    readPermittedHeartRates(healthStore, workout),
  ]);
  const record = createImportedRecord({ ...workout, ...details }, heartRates, {
    id: data.userId,
    weightKg: getUser(data).weightKg ?? 0,
  });
  if (record?.points.length)
    await data.tracks.writeTrack(record.activity, record.points);
  return record?.activity ?? null;
}

/** Resolves to the number of activities saved. An unreadable workout is reported after the others are saved. */
async function saveWorkouts(
  healthStore: HealthStore,
  data: AccountData,
  workouts: ListedWorkout[],
  { signal, onProgress }: ImportOptions,
): Promise<number> {
  const errors: unknown[] = [];
  let consecutiveErrorCount = 0;
  let savedCount = 0;
  const shouldContinue = (): boolean =>
    !signal.aborted && consecutiveErrorCount < MAX_CONSECUTIVE_ERROR_COUNT;
  for (
    let offset = 0;
    offset < workouts.length && shouldContinue();
    offset += SAVE_BATCH_SIZE
  ) {
    onProgress({ completedCount: offset, totalCount: workouts.length });
    const activities: Activity[] = [];
    for (const workout of workouts.slice(offset, offset + SAVE_BATCH_SIZE)) {
      if (!shouldContinue()) break;
      try {
        const activity = await readActivity(healthStore, data, workout);
        if (activity) activities.push(activity);
        consecutiveErrorCount = 0;
      } catch (error) {
        errors.push(error);
        consecutiveErrorCount++;
      }
    }
    await data.activities.saveRecords(activities);
    savedCount += activities.length;
  }
  if (errors.length > 0) throw errors[0];
  return savedCount;
}

/** Imports each new workout once, newest first. After an interruption, the next call continues with the rest. */
export async function importWorkouts(
  healthStore: HealthStore,
  data: AccountData,
  options: ImportOptions,
): Promise<ImportResult> {
  const listedWorkouts = await listWorkouts(healthStore, options);
  let newWorkouts = selectNewWorkouts(data, listedWorkouts);
  if (newWorkouts.length > 0 && !options.signal.aborted) {
    // Another device may have imported, recorded or deleted the same workouts.
    await data.syncQueue.syncNow();
    newWorkouts = selectNewWorkouts(data, listedWorkouts);
  }
  const importedCount = await saveWorkouts(
    healthStore,
    data,
    newWorkouts,
    options,
  );
  return {
    listedCount: listedWorkouts.length,
    importedCount,
    invalidCount: newWorkouts.length - importedCount,
  };
}
