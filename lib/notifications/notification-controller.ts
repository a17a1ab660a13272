import { createStore, type StoreApi } from "zustand/vanilla";
import type { AccountData } from "@/lib/account/account-data";
import type {
  NotificationAccess,
  NotificationService,
  Reminder,
} from "@/lib/platform/notifications";
import type { Services, Unsubscribe } from "@/lib/platform/services";
import { DatabaseLockedError } from "@/lib/platform/storage";
import {
  loadStoredSettings,
  type StoredSettings,
} from "@/lib/storage/stored-settings";
import { createTaskQueue } from "@/lib/storage/task-queue";
import { listReminders } from "./reminders";

interface NotificationSettings {
  postsTurnPrompts: boolean;
}

interface NotificationState {
  /** `null` until the platform has answered, and where it has no notifications. */
  access: NotificationAccess | null;
}

/** Keeps the device's pending reminders equal to the account's schedule, and posts turn prompts. */
export class NotificationController {
  readonly store: StoreApi<NotificationState> = createStore<NotificationState>(
    () => ({ access: null }),
  );
  private readonly enqueueTask = createTaskQueue();
  private readonly subscriptions: Unsubscribe[];
  /** The JSON of each reminder that this launch has scheduled. A force stop on Android drops alarms that stay listed. */
  private scheduledReminders = new Set<string>();

  constructor(
    private readonly services: Services,
    private readonly data: AccountData,
    readonly settings: StoredSettings<NotificationSettings>,
  ) {
    const handleChange = (
      state: { records: unknown },
      previous: { records: unknown },
    ): void => {
      if (state.records !== previous.records) void this.reconcileReminders();
    };
    this.subscriptions = [
      ...[data.plannedWorkouts, data.routes, data.profile].map(({ store }) =>
        store.subscribe(handleChange),
      ),
      // The time zone and the permissions, including that for exact alarms, can change in the background.
      services.subscribeToForeground(() => {
        this.scheduledReminders.clear();
        void this.reconcileReminders();
      }),
    ];
    void this.reconcileReminders();
  }

  /** Shows the system's prompt, and resolves to true if notifications are allowed. */
  async requestAccess(): Promise<boolean> {
    await this.services.notifications?.requestAccess();
    await this.reconcileReminders();
    return this.store.getState().access === "granted";
  }

  reconcileReminders(): Promise<void> {
    return this.runTask(async (notifications) => {
      const access = await notifications.getAccess();
      this.store.setState({ access });
      const { database, plannedWorkouts, routes } = this.data;
      // Only the browser tab that holds the database has the current schedule.
      await Promise.all([
        database.ensureOpen(),
        plannedWorkouts.ensureLoaded(),
        routes.ensureLoaded(),
      ]);
      await this.replaceReminders(
        notifications,
        access === "granted" ? listReminders(this.services, this.data) : [],
      );
    });
  }

  postTurnPrompt(text: string): void {
    void this.runTask((notifications) => notifications.postTurnPrompt(text));
  }

  clearTurnPrompt(): void {
    void this.runTask((notifications) => notifications.clearTurnPrompt());
  }

  /** Cancels the account's reminders, so that the device's next user sees none of them. */
  stopReminding(): Promise<void> {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    return this.runTask((notifications) =>
      this.replaceReminders(notifications, []),
    );
  }

  private async replaceReminders(
    notifications: NotificationService,
    reminders: Reminder[],
  ): Promise<void> {
    for (const pendingId of await notifications.listReminderIds()) {
      if (!reminders.some(({ id }) => id === pendingId))
        await notifications.cancelReminder(pendingId);
    }
    const previousReminders = this.scheduledReminders;
    this.scheduledReminders = new Set();
    for (const reminder of reminders) {
      const json = JSON.stringify(reminder);
      if (
        !previousReminders.has(json) &&
        reminder.timeMs > this.services.clock.getTimeMs()
      )
        await notifications.scheduleReminder(reminder);
      this.scheduledReminders.add(json);
    }
  }

  /** Never rejects: the next change or return to the foreground repairs a failed reconciliation. */
  private async runTask(
    task: (notifications: NotificationService) => Promise<void>,
  ): Promise<void> {
    const { notifications } = this.services;
    try {
      if (notifications) await this.enqueueTask(() => task(notifications));
    } catch (error) {
      if (!(error instanceof DatabaseLockedError)) console.warn(error);
    }
  }
}

export async function openNotificationController(
  services: Services,
  data: AccountData,
): Promise<NotificationController> {
  const settings = await loadStoredSettings(
    data.keyValueStore,
    "notifications",
    { postsTurnPrompts: false },
  );
  return new NotificationController(services, data, settings);
}
