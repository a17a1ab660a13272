import {
  createImportedRecord,
  selectDistinctWorkouts,
} from "@roundway/core/health/import-workout";
import type { Activity } from "@roundway/core/schemas/activity";
import { getTrainingLog } from "@roundway/core/stats/training-log";
import type { AccountData } from "@/lib/account/account-data";
import { getUser } from "@/lib/account/records";
import type { HealthStore, ListedWorkout } from "@/lib/platform/health-store";
import { readPermittedHeartRates } from "./heart-rate";
import { markWorkoutsSeen, readSeenIds } from "./seen-workouts";

/** Each save re-renders the open screens, so activities are saved in batches. */
const SAVE_BATCH_SIZE = 50;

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

async function selectUnseen(
  data: AccountData,
  workouts: ListedWorkout[],
): Promise<ListedWorkout[]> {
  const seenIds = await readSeenIds(data);
  return workouts.filter(({ externalId }) => !seenIds.has(externalId));
}

/** Resolves to the number of activities saved. The workouts read before a failure are saved too. */
async function importBatch(
  healthStore: HealthStore,
  data: AccountData,
  workouts: ListedWorkout[],
  signal: AbortSignal,
): Promise<number> {
  const user = { id: data.userId, weightKg: getUser(data).weightKg ?? 0 };
  const activities: Activity[] = [];
  try {
    for (const workout of workouts) {
      if (signal.aborted) break;
      const [details, heartRates] = await Promise.all([
        workout.readDetails(),
        readPermittedHeartRates(healthStore, workout),
      ]);
      const record = createImportedRecord(
        { ...workout, ...details },
        heartRates,
        user,
      );
      if (!record) continue;
      if (record.points.length > 0)
        await data.tracks.writeTrack(record.activity, record.points);
      activities.push(record.activity);
    }
  } finally {
    await data.activities.saveRecords(activities);
  }
  return activities.length;
}

/** Imports each new workout once, newest first. After an interruption, the next call continues with the rest. */
export async function importWorkouts(
  healthStore: HealthStore,
  data: AccountData,
  options: ImportOptions,
): Promise<ImportResult> {
  const { signal, onProgress } = options;
  const listedWorkouts = await listWorkouts(healthStore, options);
  let unseenWorkouts = await selectUnseen(data, listedWorkouts);
  if (unseenWorkouts.length > 0 && !signal.aborted) {
    // Another device may have imported or recorded the same workouts.
    await data.syncQueue.syncNow();
    unseenWorkouts = await selectUnseen(data, unseenWorkouts);
  }
  const newWorkouts = selectDistinctWorkouts(
    unseenWorkouts,
    getTrainingLog(data.activities.store.getState().records),
  );
  const newIds = new Set(newWorkouts.map(({ externalId }) => externalId));
  // Deleting a run must not bring in the watch's copy of it.
  await markWorkoutsSeen(
    data,
    unseenWorkouts
      .map(({ externalId }) => externalId)
      .filter((id) => !newIds.has(id)),
  );

  let importedCount = 0;
  for (
    let offset = 0;
    offset < newWorkouts.length && !signal.aborted;
    offset += SAVE_BATCH_SIZE
  ) {
    onProgress({ completedCount: offset, totalCount: newWorkouts.length });
    importedCount += await importBatch(
      healthStore,
      data,
      newWorkouts.slice(offset, offset + SAVE_BATCH_SIZE),
      signal,
    );
  }
  return {
    listedCount: listedWorkouts.length,
    importedCount,
    invalidCount: newWorkouts.length - importedCount,
  };
}
