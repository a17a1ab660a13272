import { persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";
import { createReminderTimer } from "@/lib/platform/browser/reminder-timer";
import type {
  NotificationAccess,
  NotificationService,
} from "@/lib/platform/notifications";
import type { DevClock } from "./dev-clock";

interface DeliveredNotification {
  /** The clock's time at delivery. */
  timeMs: number;
  title: string;
  body: string;
  reportTap?(): void;
}

interface FakeNotificationState {
  access: NotificationAccess;
  /** What the user answers to the permission prompt. */
  promptAnswer: "granted" | "denied";
  delivered: DeliveredNotification[];
}

export interface FakeNotifications {
  service: NotificationService;
  store: StoreApi<FakeNotificationState>;
}

/** Collects notifications in `store` when `clock` reaches their time. */
export function createFakeNotifications(clock: DevClock): FakeNotifications {
  // Like a real permission, the answer outlasts a reload.
  const store = createStore(
    persist(
      (): FakeNotificationState => ({
        access: "undetermined",
        promptAnswer: "granted",
        delivered: [],
      }),
      { name: "dev/notifications", partialize: ({ access }) => ({ access }) },
    ),
  );

  function deliverNotification(
    notification: Omit<DeliveredNotification, "timeMs">,
  ): void {
    const { access, delivered } = store.getState();
    if (access === "granted")
      store.setState({
        delivered: [
          ...delivered,
          { ...notification, timeMs: clock.getTimeMs() },
        ],
      });
  }

  const timer = createReminderTimer(clock, ({ title, body }, reportTap) =>
    deliverNotification({ title, body, reportTap }),
  );
  clock.store.subscribe(timer.showDueReminders);

  return {
    store,
    service: {
      ...timer,
      canDeliverWhileClosed: false,
      getAccess: async () => store.getState().access,
      requestAccess: async () =>
        void store.setState(({ access, promptAnswer }) => ({
          access: access === "undetermined" ? promptAnswer : access,
        })),
      postTurnPrompt: async (title) => deliverNotification({ title, body: "" }),
      clearTurnPrompt: async () => {},
    },
  };
}
