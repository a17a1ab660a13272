import type { PlannedWorkout } from "../schemas/planned-workout";
import type { LocalDate } from "../stats/calendar";
import { getReminderTimeMs } from "./reminder-time";

const USUAL_START_TIMES = ["07:00", "12:30", "18:00", "20:00", "22:00"];
const DEFAULT_REMINDER_MIN = 30;

/** Returns the first usual start time on `date` whose reminder is still ahead, or the morning without a reminder. */
export function suggestStart(
  date: LocalDate,
  nowMs: number,
): Pick<PlannedWorkout, "date" | "time" | "reminderMin"> {
  const starts = USUAL_START_TIMES.map((time) => ({
    date,
    time,
    reminderMin: DEFAULT_REMINDER_MIN,
  }));
  return (
    starts.find(
      (start) => (getReminderTimeMs({ ...start, done: false }) ?? 0) > nowMs,
    ) ?? { ...starts[0], reminderMin: null }
  );
}

/** Returns the completion of a workout after an edit. Another date or activity type reopens it. */
export function getCompletionAfterEdit(
  previous: PlannedWorkout | null,
  { date, activity }: Pick<PlannedWorkout, "date" | "activity">,
): Pick<PlannedWorkout, "done" | "activityId"> {
  return previous?.date === date && previous.activity === activity
    ? { done: previous.done, activityId: previous.activityId }
    : { done: false, activityId: null };
}
