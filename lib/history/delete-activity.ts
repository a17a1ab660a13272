import { isSameWorkout } from "@roundway/core/health/duplicates";
import type { Activity } from "@roundway/core/schemas/activity";
import { getLogEntry, getTrainingLog } from "@roundway/core/stats/training-log";
import type { AccountData } from "@/lib/account/account-data";

/** Deletes `activity` with the imports that it hides, which would otherwise take its place. */
export async function deleteActivity(
  { activities }: AccountData,
  activity: Activity,
): Promise<void> {
  const { records } = activities.store.getState();
  const log = getTrainingLog(records);
  const hiddenCopies = records
    .map(getLogEntry)
    .filter(
      (entry) =>
        isSameWorkout(entry, getLogEntry(activity)) && !log.includes(entry),
    );
  for (const copy of hiddenCopies)
    await activities.deleteRecord(copy.activity.id);
  await activities.deleteRecord(activity.id);
}
