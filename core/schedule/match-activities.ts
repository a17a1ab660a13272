import type { PlannedWorkout } from "../schemas/planned-workout";
import { MS_PER_DAY, MS_PER_MINUTE } from "../stats/calendar";
import type { LogEntry, TrainingLog } from "../stats/training-log";

/** A built loop can be 10% short of its target, and GPS cuts corners. */
const MIN_DISTANCE_SHARE = 0.8;

/** Returns a cost that is lower for a better match, or `null` if the activity does not complete the workout. */
function getMatchCost(
  workout: PlannedWorkout,
  { activity, date, startMs, endMs }: LogEntry,
): number | null {
  if (date !== workout.date || activity.type !== workout.activity) return null;
  if (activity.distanceM < MIN_DISTANCE_SHARE * 1000 * (workout.targetKm ?? 0))
    return null;
  const plannedMs =
    Date.parse(`${date}T${workout.time}:00Z`) -
    activity.utcOffsetMin * MS_PER_MINUTE;
  const editedMs = Date.parse(workout.updatedAt);
  // A workout planned for later in the day, after the activity had ended, is a second workout.
  if (endMs < editedMs && editedMs < plannedMs) return null;
  const isSameRoute =
    workout.routeId !== null && workout.routeId === activity.routeId;
  return Math.abs(startMs - plannedMs) + (isSameRoute ? 0 : MS_PER_DAY);
}

/** Returns the open `workouts` that an activity in `log` completes, marked as done. An activity completes at most one. */
export function matchActivities(
  workouts: readonly PlannedWorkout[],
  log: TrainingLog,
): PlannedWorkout[] {
  const openWorkouts = workouts.filter(
    ({ done, activityId }) => !done && activityId === null,
  );
  const openDates = new Set(openWorkouts.map(({ date }) => date));
  const candidates = log
    .filter(({ date }) => openDates.has(date))
    .flatMap((entry) =>
      openWorkouts.flatMap((workout) => {
        const cost = getMatchCost(workout, entry);
        return cost === null
          ? []
          : { workout, activityId: entry.activity.id, cost };
      }),
    )
    .sort(
      (a, b) => a.cost - b.cost || a.workout.id.localeCompare(b.workout.id),
    );

  const matchedIds = new Set(workouts.map(({ activityId }) => activityId));
  return candidates.flatMap(({ workout, activityId }) => {
    if (matchedIds.has(workout.id) || matchedIds.has(activityId)) return [];
    matchedIds.add(workout.id).add(activityId);
    return { ...workout, done: true, activityId };
  });
}
