import { parseISO } from "date-fns/parseISO";
import type { PlannedWorkout } from "../schemas/planned-workout";
import { MS_PER_MINUTE } from "../stats/calendar";

/** Returns the instant of the workout's wall-clock time in the device's time zone. */
export function getPlannedStartMs({
  date,
  time,
}: Pick<PlannedWorkout, "date" | "time">): number {
  return parseISO(`${date}T${time}`).getTime();
}

/** Returns `null` for a workout that is done or has no reminder. */
export function getReminderTimeMs(
  workout: Pick<PlannedWorkout, "date" | "time" | "reminderMin" | "done">,
): number | null {
  return workout.done || workout.reminderMin === null
    ? null
    : getPlannedStartMs(workout) - workout.reminderMin * MS_PER_MINUTE;
}
