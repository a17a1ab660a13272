import type { NotificationService, Reminder } from "../notifications";
import type { Clock } from "../services";

/** One long timeout would overflow after 24 days, and would not count the time that the computer sleeps. */
const POLL_INTERVAL_MS = 1000;

type ReminderTimer = Pick<
  NotificationService,
  | "scheduleReminder"
  | "cancelReminder"
  | "listReminderIds"
  | "subscribeToReminderTaps"
> & { showDueReminders(): void };

/** Holds reminders in the page, and calls `showReminder` when `clock` reaches the time of each. */
export function createReminderTimer(
  clock: Clock,
  showReminder: (reminder: Reminder, reportTap: () => void) => void,
): ReminderTimer {
  const pendingReminders = new Map<string, Reminder>();
  const tapListeners = new Set<(date: string) => void>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function showDueReminders(): void {
    clearTimeout(timer);
    if (pendingReminders.size > 0)
      timer = setTimeout(showDueReminders, POLL_INTERVAL_MS);
    for (const reminder of pendingReminders.values()) {
      if (reminder.timeMs > clock.getTimeMs()) continue;
      pendingReminders.delete(reminder.id);
      showReminder(reminder, () =>
        tapListeners.forEach((listener) => listener(reminder.date)),
      );
    }
  }

  return {
    showDueReminders,
    async scheduleReminder(reminder) {
      pendingReminders.set(reminder.id, reminder);
      showDueReminders();
    },
    cancelReminder: async (id) => void pendingReminders.delete(id),
    listReminderIds: async () => [...pendingReminders.keys()],
    subscribeToReminderTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
