import { matchActivities } from "@roundway/core/schedule/match-activities";
import {
  getCompletionAfterEdit,
  suggestStart,
} from "@roundway/core/schedule/planning";
import { getReminderTimeMs } from "@roundway/core/schedule/reminder-time";
import type { PlannedWorkout } from "@roundway/core/schemas/planned-workout";
import { shiftDate } from "@roundway/core/stats/calendar";
import { getTrainingLog } from "@roundway/core/stats/training-log";
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from "vitest";
import type {
  NotificationService,
  Reminder,
} from "@/lib/platform/notifications";
import { createPlannedWorkoutRecord } from "../support/records";
import { openTestDevice } from "../support/test-device";
import { startTestServer, type TestServer } from "../support/test-server";
import { createActivityAt } from "../support/training";

const NOW_MS = Date.parse("2026-03-27T12:00Z");
const RUN_START = "2026-03-28T07:10+01:00";

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(() => void vi.stubEnv("TZ", "Europe/Berlin"));
afterEach(() => vi.unstubAllEnvs());

function createWorkout(overrides: Partial<PlannedWorkout> = {}) {
  return createPlannedWorkoutRecord({
    date: "2026-03-28",
    time: "07:00",
    reminderMin: 30,
    ...overrides,
  });
}

async function openDevice(
  email?: string,
  pending = new Map<string, Partial<Reminder>>(),
) {
  const foregroundListeners = new Set<() => void>();
  const notifications: Partial<NotificationService> = {
    getAccess: async () => "granted",
    scheduleReminder: async (reminder) =>
      void pending.set(reminder.id, reminder),
    cancelReminder: async (id) => void pending.delete(id),
    listReminderIds: async () => [...pending.keys()],
    clearTurnPrompt: async () => {},
  };
  const device = await openTestDevice(server, {
    email,
    services: {
      clock: { getTimeMs: () => NOW_MS },
      notifications: notifications as NotificationService,
      subscribeToForeground(listener) {
        foregroundListeners.add(listener);
        return () => foregroundListeners.delete(listener);
      },
    },
  });
  onTestFinished(() => device.account.closeAccount());
  await device.account.syncQueue.syncNow();
  return {
    ...device,
    pending,
    enterForeground: () =>
      foregroundListeners.forEach((listener) => listener()),
    listTimes: () =>
      [...pending.values()].map(({ timeMs = 0 }) =>
        new Date(timeMs).toISOString().slice(0, 16),
      ),
  };
}

describe("reminders", () => {
  test.each([
    ["2026-03-28", "07:00", "2026-03-28T06:30+01:00"],
    ["2026-03-29", "07:00", "2026-03-29T06:30+02:00"],
    ["2026-03-29", "03:15", "2026-03-29T01:45+01:00"],
    ["2026-03-29", "02:45", "2026-03-29T03:15+02:00"],
    ["2026-10-25", "07:00", "2026-10-25T06:30+01:00"],
    ["2027-01-01", "00:10", "2026-12-31T23:40+01:00"],
  ])("30 minutes before %s %s in Berlin is %s", (date, time, expectedTime) => {
    expect(getReminderTimeMs(createWorkout({ date, time }))).toBe(
      Date.parse(expectedTime),
    );
  });

  test("a new workout's default reminder is never in the past", () => {
    expect(suggestStart("2026-03-27", NOW_MS)).toMatchObject({
      time: "18:00",
      reminderMin: 30,
    });
    expect(suggestStart("2026-03-26", NOW_MS)).toMatchObject({
      reminderMin: null,
    });
  });

  test("an edit or a new time zone moves a reminder, and a deletion cancels it", async () => {
    const { account, pending, listTimes, enterForeground } = await openDevice();
    const workout = createWorkout({ targetKm: 5, targetPaceSecPerKm: 330 });
    await account.plannedWorkouts.saveRecord(workout);
    await expect.poll(listTimes).toEqual(["2026-03-28T05:30"]);
    expect([...pending.values()]).toMatchObject([
      { title: "5 km run", body: "Today at 07:00 · 5:30 /km" },
    ]);

    await account.plannedWorkouts.saveRecord({
      ...workout,
      date: "2026-03-29",
    });
    await expect.poll(listTimes).toEqual(["2026-03-29T04:30"]);
    vi.stubEnv("TZ", "America/New_York");
    enterForeground();
    await expect.poll(listTimes).toEqual(["2026-03-29T10:30"]);
    await account.plannedWorkouts.deleteRecord(workout.id);
    await expect.poll(listTimes).toEqual([]);
  });

  test("launch replaces stale reminders with the synced schedule, and sign-out cancels them", async () => {
    const first = await openDevice();
    await first.account.plannedWorkouts.saveRecords([
      createWorkout(),
      createWorkout({ done: true }),
      createWorkout({ reminderMin: null }),
      createWorkout({ date: "2026-03-27", time: "13:15" }),
    ]);
    await first.account.syncQueue.syncNow();
    const second = await openDevice(
      first.client.user.email,
      new Map([["stale", {}]]),
    );
    await expect.poll(second.listTimes).toEqual(["2026-03-28T05:30"]);
    await second.runtime.session.signOut(second.account);
    expect(second.listTimes()).toEqual([]);
  });

  test("a long plan schedules only the earliest 60", async () => {
    const { account, listTimes } = await openDevice();
    await account.plannedWorkouts.saveRecords(
      Array.from({ length: 100 }, (_, index) =>
        createWorkout({ date: shiftDate("2026-03-28", 99 - index) }),
      ),
    );
    await account.notifications.reconcileReminders();
    expect(listTimes()).toHaveLength(60);
    expect(listTimes().at(-1)).toBe("2026-05-26T04:30");
  });
});

describe("completion", () => {
  const run = createActivityAt(RUN_START);
  const listMatchedIds = (...workouts: PlannedWorkout[]) =>
    matchActivities(workouts, getTrainingLog([run])).map(({ id }) => id);

  test.each([
    [{}, 1],
    [{ targetKm: 6, time: "18:00" }, 1],
    [{ targetKm: 10 }, 0],
    [{ activity: "ride" }, 0],
    [{ date: "2026-03-29" }, 0],
    [{ time: "18:00", updatedAt: "2026-03-28T12:00:00Z" }, 0],
    [{ activityId: run.id }, 0],
  ] as const)(
    "a 5 km morning run matches the workout %o %i times",
    (overrides, expectedCount) => {
      expect(listMatchedIds(createWorkout(overrides))).toHaveLength(
        expectedCount,
      );
    },
  );

  test("one run completes only the nearer of two workouts", () => {
    const [morning, evening] = [
      createWorkout(),
      createWorkout({ time: "18:00" }),
    ];
    expect(listMatchedIds(evening, morning)).toEqual([morning.id]);
    expect(
      listMatchedIds(evening, { ...morning, done: true, activityId: run.id }),
    ).toEqual([]);
  });

  test("moving a done workout to another day reopens it", () => {
    const workout = createWorkout({ done: true, activityId: run.id });
    expect(getCompletionAfterEdit(workout, workout).done).toBe(true);
    expect(
      getCompletionAfterEdit(workout, { ...workout, date: "2026-04-01" }),
    ).toEqual({ done: false, activityId: null });
  });

  test("a run cancels the reminder, and deleting it on another device restores the workout", async () => {
    const { account, client, listTimes } = await openDevice();
    const workout = createWorkout();
    await account.plannedWorkouts.saveRecord(workout);
    await account.activities.saveRecord(run);
    await expect
      .poll(() => account.plannedWorkouts.getRecord(workout.id))
      .toMatchObject({ done: true, activityId: run.id });
    await expect.poll(listTimes).toEqual([]);

    await account.syncQueue.syncNow();
    const second = await openDevice(client.user.email);
    expect(second.account.plannedWorkouts.getRecord(workout.id)?.done).toBe(
      true,
    );
    await client.delete(`/activities/${run.id}`);
    await account.syncQueue.syncNow();
    await expect
      .poll(() => account.plannedWorkouts.getRecord(workout.id))
      .toMatchObject({ done: false, activityId: null });
    await expect.poll(listTimes).toHaveLength(1);
  });
});
