import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import {
  getCoachSettings,
  updateCoachSettings,
  updateProfile,
} from "@/lib/account/records";
import { WorkoutDevice } from "./workout-device";

let device: WorkoutDevice;

beforeEach(async () => {
  device = await WorkoutDevice.openDevice({ playHaptic: vi.fn() });
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

async function expectSingleActivity(expectedSec: number) {
  const activities = await device.readActivities();
  expect(activities).toHaveLength(1);
  expect(Math.abs(activities[0].movingSec - expectedSec)).toBeLessThanOrEqual(
    1,
  );
  expect(activities[0].distanceM).toBeCloseTo(3 * expectedSec, -1);
  const points = await device.account.tracks.loadTrack(activities[0]);
  expect(points.at(-1)!.distanceM).toBeCloseTo(activities[0].distanceM, 0);
  expect(device.snapshot).toEqual({
    state: null,
    isInterrupted: false,
    storageError: null,
  });
}

describe("recording", () => {
  test("tracks through a pause, and stores the activity at the finish", async () => {
    await device.startRun();
    await device.advanceTime(100);
    await device.workout.runCommand("pause");
    await device.advanceTime(50);
    expect(device.isTracking).toBe(true);
    await device.workout.runCommand("resume");
    await device.advanceTime(100);
    await device.workout.runCommand("finish");

    expect(device.isTracking).toBe(false);
    await expectSingleActivity(200);
    expect(vi.mocked(device.services.playHaptic!).mock.calls.flat()).toEqual([
      "medium",
      "medium",
      "medium",
      "success",
    ]);
    await device.restartApp();
    await expectSingleActivity(200);
  });

  test("ignores a repeated start and a repeated finish", async () => {
    await Promise.all([
      device.startRun(),
      device.startRun({ activity: "ride" }),
    ]);
    await device.advanceTime(60);
    expect(device.snapshot.state!.start.activity).toBe("run");
    await Promise.all([
      device.workout.runCommand("finish"),
      device.workout.runCommand("finish"),
    ]);
    await expectSingleActivity(60);
  });

  test("starts no workout when location updates are refused", async () => {
    vi.spyOn(device.services.location, "startTracking").mockRejectedValue(
      new Error("denied"),
    );
    await expect(device.startRun()).rejects.toThrow("denied");
    await device.restartApp();
    expect(device.snapshot.state).toBeNull();
  });

  test("reports each event to every listener, also after one has thrown", async () => {
    vi.spyOn(console, "error").mockImplementation(() => {});
    const eventTypes: string[] = [];
    device.workout.subscribeToEvents(() => {
      throw new Error("faulty listener");
    });
    device.workout.subscribeToEvents(({ event }) =>
      eventTypes.push(event.type),
    );
    await device.startRun();
    await device.workout.handleFixes(device.simulator.advance(2));
    await device.workout.runCommand("finish");
    expect(eventTypes).toEqual(["start", "fix", "fix", "fix", "finish"]);
    await expectSingleActivity(2);
  });

  test("keeps a planned pace through a crash and a change of settings", async () => {
    await device.startRun({ targetPaceSecPerKm: 300 });
    await device.restartApp();
    await device.workout.runCommand("resume");
    await updateCoachSettings(device.account, { style: "push" });
    await updateProfile(device.account, { units: "mi" });
    await device.account.workoutPreferences.updateValues({
      isAutoPauseEnabled: false,
    });
    expect(device.snapshot.state!.settings).toMatchObject({
      units: "mi",
      autoPause: false,
      coach: { style: "push", targetPaceSecPerKm: 300 },
    });
    expect(getCoachSettings(device.account).targetPaceSecPerKm).toBe(360);
  });

  test("coaches a user of miles at each mile", async () => {
    await updateProfile(device.account, { units: "mi" });
    await device.startRun({ route: null });
    await device.advanceTime(550);
    expect(device.spokenTexts).toEqual([
      "Run started.",
      expect.stringMatching(/^1 mile\./),
    ]);
  });

  test("speaks only while the voice is on", async () => {
    await device.account.workoutPreferences.updateValues({
      isVoiceEnabled: false,
    });
    await device.startRun();
    await device.advanceTime(400);
    expect(device.spokenTexts).toEqual([]);
    await device.account.workoutPreferences.updateValues({
      isVoiceEnabled: true,
    });
    await device.advanceTime(50);
    expect(device.spokenTexts).toEqual([
      expect.stringContaining("In 200 metres"),
    ]);
  });
});

describe("recovery", () => {
  beforeEach(async () => {
    await device.startRun();
    await device.advanceTime(100);
  });

  test("restores every fix, and counts the downtime as a pause", async () => {
    const { distanceM } = device.metrics;
    await device.restartApp();
    await device.advanceTime(120);
    expect(device.snapshot.isInterrupted).toBe(true);
    expect(device.metrics).toMatchObject({ distanceM, movingSec: 100 });

    await device.workout.runCommand("resume");
    await device.advanceTime(100);
    await device.restartApp();
    await device.workout.runCommand("finish");
    await expectSingleActivity(200);
  });

  test("continues in a process that the system starts in the background", async () => {
    vi.spyOn(device.services.location, "startTracking").mockRejectedValue(
      new Error("not in the foreground"),
    );
    device.simulator.advance(30);
    device.startProcess();
    await device.advanceTime(101);
    expect(device.snapshot.isInterrupted).toBe(false);
    await device.workout.runCommand("finish");
    await expectSingleActivity(200);
  });

  test("counts a batch once if the system delivers it again to the new process", async () => {
    const fixes = device.simulator.advance(20);
    await device.workout.handleFixes(fixes);
    device.simulator.advance(30);
    await device.restartApp();
    device.isTracking = true;
    await device.workout.handleFixes(fixes);
    await device.advanceTime(81);
    await device.workout.runCommand("finish");
    await expectSingleActivity(200);
  });

  test("keeps recording after the clock is set back, also through a crash", async () => {
    device.simulator.timeMs -= 3_600_000;
    await device.advanceTime(100);
    await device.restartApp();
    await device.workout.runCommand("resume");
    await device.advanceTime(100);
    await device.workout.runCommand("finish");
    await expectSingleActivity(300);
  });

  test("does not offer a stored activity whose journal lacks the finish", async () => {
    device.shouldWriteFail = (sql) => sql.includes("workout_journal");
    await device.advanceTime(50);
    await device.workout.runCommand("finish");
    device.shouldWriteFail = () => false;
    await device.restartApp();
    await expectSingleActivity(150);
  });

  test("does not offer a discarded activity whose journal remains", async () => {
    const { activityId } = device.snapshot.state!.start;
    device.shouldWriteFail = (sql) => sql.includes("workout_journal");
    await device.workout.runCommand("finish");
    await device.account.activities.deleteRecord(activityId);
    device.shouldWriteFail = () => false;
    await device.restartApp();
    expect(device.snapshot).toMatchObject({
      state: null,
      isInterrupted: false,
    });
  });

  test("stops updates that return an hour later, and keeps the workout", async () => {
    device.simulator.advance(3600);
    device.startProcess();
    await device.advanceTime(5);
    expect(device.isTracking).toBe(false);
    expect(device.snapshot.isInterrupted).toBe(true);
    expect(device.metrics.movingSec).toBe(100);
  });

  test("does not resume a paused workout by itself", async () => {
    await device.workout.runCommand("pause");
    device.startProcess();
    await device.advanceTime(5);
    expect(device.status).toBe("paused");
  });

  test("keeps an unfinished workout through a sign-out", async () => {
    expect(await device.account.hasLocalOnlyData()).toBe(true);
    await device.runtime.session.signOut(device.account);
    expect(device.isTracking).toBe(false);
    await device.signIn();
    await device.workout.runCommand("finish");
    await expectSingleActivity(100);
  });

  test("stops updates that arrive without an account", async () => {
    await device.runtime.session.signOut(device.account);
    device.isTracking = true;
    await device.advanceTime(1);
    expect(device.isTracking).toBe(false);
  });

  test.each([
    "INTO workout_journal",
    "INTO track_chunks",
    "INTO activities",
    "DELETE FROM workout_journal",
  ])(
    "stores the activity once after a crash at the finish's statement %s",
    async (fragment) => {
      let hasCrashed = false;
      device.shouldWriteFail = (sql) => (hasCrashed ||= sql.includes(fragment));
      await device.workout.runCommand("finish");
      expect(hasCrashed).toBe(true);
      device.shouldWriteFail = () => false;
      await device.restartApp();
      await device.workout.runCommand("finish");
      await expectSingleActivity(100);
    },
  );
});

describe("failing writes", () => {
  test("do not stop the recording, and the journal catches up", async () => {
    device.shouldWriteFail = () => true;
    await device.startRun();
    await device.advanceTime(450);
    expect(device.snapshot.storageError).toBeInstanceOf(Error);
    device.shouldWriteFail = () => false;
    await device.advanceTime(1);
    expect(device.snapshot.storageError).toBeNull();
    await device.restartApp();
    await device.workout.runCommand("finish");
    await expectSingleActivity(451);
  });

  test("keep a finished workout in memory until a retry stores it", async () => {
    await device.startRun();
    device.shouldWriteFail = () => true;
    await device.advanceTime(60);
    await device.workout.runCommand("finish");
    expect(device.status).toBe("finished");
    device.shouldWriteFail = () => false;
    await vi.advanceTimersByTimeAsync(5000);
    await expectSingleActivity(60);
  });
});
