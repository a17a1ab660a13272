import { getReminderTimeMs } from "@roundway/core/schedule/reminder-time";
import type { PlannedWorkout } from "@roundway/core/schemas/planned-workout";
import { getLocalDate } from "@roundway/core/stats/calendar";
import type { AccountData } from "@/lib/account/account-data";
import { getUser } from "@/lib/account/records";
import {
  createDateFormatter,
  type DateFormatter,
} from "@/lib/i18n/date-formatter";
import type { Reminder } from "@/lib/platform/notifications";
import type { Services } from "@/lib/platform/services";
import {
  getWorkoutTitle,
  listWorkoutDetails,
} from "@/lib/schedule/workout-text";

/** iOS keeps 64 pending notifications. Later reminders are scheduled as earlier ones pass. */
const MAX_PENDING_COUNT = 60;
/** Without the exact-alarm permission, Android delivers up to an hour late. Such a reminder is not cancelled. */
const MAX_DELIVERY_DELAY_MS = 60 * 60_000;

function createReminder(
  data: AccountData,
  workout: PlannedWorkout,
  timeMs: number,
  dateFormatter: DateFormatter,
): Reminder {
  const { units } = getUser(data);
  const route =
    workout.routeId === null ? null : data.routes.getRecord(workout.routeId);
  const start = dateFormatter.formatDateTime(workout, getLocalDate(timeMs));
  return {
    id: `${workout.id}-${timeMs}`,
    timeMs,
    title: getWorkoutTitle(workout, units),
    body: [start, ...listWorkoutDetails(workout, route, units)].join(" · "),
    date: workout.date,
  };
}

/** Returns the reminders that may be pending on the device, earliest first. */
export function listReminders(
  services: Services,
  data: AccountData,
): Reminder[] {
  const earliestMs = services.clock.getTimeMs() - MAX_DELIVERY_DELAY_MS;
  const dateFormatter = createDateFormatter(services.getCalendarPreferences());
  return data.plannedWorkouts.store
    .getState()
    .records.flatMap((workout) => {
      const timeMs = getReminderTimeMs(workout);
      return timeMs !== null && timeMs > earliestMs ? { workout, timeMs } : [];
    })
    .sort((a, b) => a.timeMs - b.timeMs)
    .slice(0, MAX_PENDING_COUNT)
    .map(({ workout, timeMs }) =>
      createReminder(data, workout, timeMs, dateFormatter),
    );
}
