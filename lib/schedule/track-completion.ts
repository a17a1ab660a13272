import { matchActivities } from "@roundway/core/schedule/match-activities";
import type { Activity } from "@roundway/core/schemas/activity";
import { getTrainingLog } from "@roundway/core/stats/training-log";
import type { AccountData } from "@/lib/account/account-data";

/** Marks planned workouts done as matching activities appear, and reopens them as those are deleted. Returns its disposer. */
export function trackWorkoutCompletion({
  activities,
  plannedWorkouts,
}: AccountData): () => void {
  function requestUpdate(previousActivities: readonly Activity[]): void {
    // Only an activity that this device once held counts as deleted; any other may not be downloaded yet.
    const deletedIds = new Set(
      previousActivities
        .filter(({ id }) => !activities.getRecord(id))
        .map(({ id }) => id),
    );
    Promise.all([
      plannedWorkouts.editRecords((workouts) =>
        workouts
          .filter(
            ({ activityId }) =>
              activityId !== null && deletedIds.has(activityId),
          )
          .map((workout) => ({ ...workout, done: false, activityId: null })),
      ),
      plannedWorkouts.editRecords((workouts) =>
        matchActivities(
          workouts,
          getTrainingLog(activities.store.getState().records),
        ),
      ),
    ]).catch(console.warn);
  }

  const subscriptions = [
    activities.store.subscribe(({ records }, previous) => {
      if (records !== previous.records) requestUpdate(previous.records);
    }),
    plannedWorkouts.store.subscribe(({ records }, previous) => {
      if (records !== previous.records) requestUpdate([]);
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
