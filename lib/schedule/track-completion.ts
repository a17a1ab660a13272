import { matchActivities } from "@roundway/core/schedule/match-activities";
import type { Activity } from "@roundway/core/schemas/activity";
import { getTrainingLog } from "@roundway/core/stats/training-log";
import type { AccountData } from "@/lib/account/account-data";
import { createTaskQueue } from "@/lib/storage/task-queue";

/** Marks planned workouts done as matching activities appear, and reopens them as those are deleted. Returns its disposer. */
export function trackWorkoutCompletion({
  activities,
  plannedWorkouts,
}: AccountData): () => Promise<void> {
  const enqueueTask = createTaskQueue();

  /** Only an activity that this device once held counts as deleted; any other may still be on its way here. */
  async function reopenWorkouts(
    previousActivities: readonly Activity[],
  ): Promise<void> {
    const deletedIds = new Set(
      previousActivities
        .filter(({ id }) => !activities.getRecord(id))
        .map(({ id }) => id),
    );
    await plannedWorkouts.saveRecords(
      plannedWorkouts.store
        .getState()
        .records.filter(
          ({ activityId }) => activityId !== null && deletedIds.has(activityId),
        )
        .map((workout) => ({ ...workout, done: false, activityId: null })),
    );
  }

  function requestUpdate(previousActivities: readonly Activity[]): void {
    enqueueTask(async () => {
      await reopenWorkouts(previousActivities);
      await plannedWorkouts.saveRecords(
        matchActivities(
          plannedWorkouts.store.getState().records,
          getTrainingLog(activities.store.getState().records),
        ),
      );
    }).catch(console.warn);
  }

  const subscriptions = [
    activities.store.subscribe(({ records }, previous) => {
      if (records !== previous.records) requestUpdate(previous.records);
    }),
    plannedWorkouts.store.subscribe(({ records }, previous) => {
      if (records !== previous.records) requestUpdate([]);
    }),
  ];
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    return enqueueTask(async () => {});
  };
}
