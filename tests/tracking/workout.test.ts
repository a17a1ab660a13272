import { activitySchema } from "@roundway/core/schemas/activity";
import { trackChunkSchema } from "@roundway/core/schemas/track";
import { replayWorkout } from "@roundway/core/workout/reducer";
import { getTrail } from "@roundway/core/workout/selectors";
import { createActivityRecord } from "@roundway/core/workout/to-activity";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  createRoute,
  START_TIME_MS,
  WorkoutSimulation,
} from "./workout-simulation";

const path = "0,0 0,1030 500,1030 500,0 0,0";
const route = createRoute(path);

describe("journal", () => {
  test("replaying its JSON gives the same record", () => {
    const workout = new WorkoutSimulation({ path, route, noiseM: 5 })
      .advanceTime(200)
      .dispatchEvent("heartRate", { bpm: 150 })
      .advanceTime(5, {}, { lat: NaN })
      .advanceTime(5, {}, { altM: NaN })
      .advanceTime(60, { speedMps: 0 })
      .advanceTime(200);
    const expectedRecord = workout.finishWorkout();
    expect(
      createActivityRecord(
        replayWorkout(JSON.parse(JSON.stringify(workout.journal))),
      ),
    ).toEqual(expectedRecord);
  });

  test("the time between a crash and its recovery is a pause", () => {
    const workout = new WorkoutSimulation({ autoPause: false })
      .advanceTime(100)
      .advanceTime(300, { hasSignal: false });
    expect(workout.dispatchEvent("recover").status).toBe("paused");
    const { activity } = workout
      .dispatchEvent("resume")
      .advanceTime(100)
      .finishWorkout();
    expect(activity).toMatchObject({ movingSec: 200, distanceM: 597 });
  });

  test("a workout finished after recovery ends at the crash", () => {
    const { activity } = new WorkoutSimulation()
      .advanceTime(100)
      .advanceTime(5000, { hasSignal: false })
      .dispatchEvent("recover")
      .finishWorkout();
    expect(Date.parse(activity.endedAt)).toBe(START_TIME_MS + 100_000);
  });

  test("recovery keeps the time of a workout that had no usable fix", () => {
    const workout = new WorkoutSimulation()
      .advanceTime(100, {}, { accuracyM: 80 })
      .advanceTime(300, { hasSignal: false });
    expect(workout.dispatchEvent("recover").metrics.movingSec).toBe(100);
  });

  test("events after the finish change nothing", () => {
    const workout = new WorkoutSimulation()
      .advanceTime(20)
      .dispatchEvent("finish");
    const { state } = workout;
    expect(workout.dispatchEvent("resume").advanceTime(20).state).toBe(state);
  });
});

test("the record fits its schemas whatever the device reports", () => {
  const anyNumber = fc.oneof(
    fc.double(),
    fc.integer({ min: -400, max: 400 }),
    fc.constantFrom(null, NaN, Infinity),
  );
  const fixOverrides = fc.dictionary(
    fc.constantFrom(
      "lat",
      "lng",
      "timeMs",
      "accuracyM",
      "altM",
      "speedMps",
      "headingDeg",
    ),
    anyNumber,
    { maxKeys: 2 },
  );
  const step = fc.record({
    durationSec: fc.nat(25),
    controls: fc.record({
      speedMps: fc.constantFrom(0, 0.4, 3, -3, 40),
      lateralOffsetM: fc.constantFrom(0, 0, 60),
      hasSignal: fc.boolean(),
    }),
    overrides: fixOverrides,
    type: fc.constantFrom(
      "pause",
      "resume",
      "resume",
      "recover",
      "takeMeBack",
      "heartRate",
      "requestDistance",
    ),
    bpm: anyNumber,
  });
  fc.assert(
    fc.property(
      fc.array(step, { maxLength: 30, size: "max" }),
      fc.boolean(),
      (steps, autoPause) => {
        const workout = new WorkoutSimulation({ path, route, autoPause });
        for (const { durationSec, controls, overrides, type, bpm } of steps) {
          workout
            .advanceTime(durationSec, controls, overrides)
            .dispatchEvent(type, { bpm });
        }
        const { activity, points } = workout.finishWorkout();
        expect(activitySchema.parse(activity)).toEqual(activity);
        if (points.length > 0)
          expect(trackChunkSchema.safeParse({ points }).error).toBeUndefined();
        for (const key of ["t", "distanceM", "movingSec"]) {
          expect(
            points.every(
              (point, index) =>
                index === 0 || point[key] >= points[index - 1][key],
            ),
          ).toBe(true);
        }
      },
    ),
    { numRuns: 300, seed: 1 },
  );
});

test("a ten-hour workout has a valid record and a bounded trail", () => {
  const workout = new WorkoutSimulation({ noiseM: 3 }).advanceTime(36_000);
  expect(getTrail(workout.state).flat().length).toBeLessThanOrEqual(1500);
  const { activity } = workout.finishWorkout();
  expect(activitySchema.parse(activity)).toMatchObject({
    movingSec: 36_000,
    trackChunkCount: 121,
  });
  expect(activity.bestEffortsSec.marathon).closeTo(42_195 / 3, 300);
});

test("heart rate goes blank when stale, and late samples still reach the track", () => {
  const workout = new WorkoutSimulation()
    .advanceTime(200)
    .dispatchEvent("heartRate", { bpm: 160.4 });
  workout
    .dispatchEvent("heartRate", { bpm: 120, timeMs: START_TIME_MS + 60_000 })
    .dispatchEvent("heartRate", { bpm: 0 });
  expect(workout.metrics.heartRateBpm).toBe(160);
  expect(workout.advanceTime(61).metrics.heartRateBpm).toBeNull();
  const { activity, points } = workout.finishWorkout();
  expect(activity).toMatchObject({ avgHr: 140, maxHr: 160 });
  expect([60, 130, 200].map((index) => points[index].hr)).toEqual([
    120,
    null,
    160,
  ]);
});

test("status and distance requests report the totals", () => {
  const workout = new WorkoutSimulation({
    path,
    route,
    speedMps: 2.5,
  }).advanceTime(200);
  const [status, distance] = workout
    .dispatchEvent("requestStatus")
    .dispatchEvent("requestDistance")
    .getPrompts("status", "distance");
  expect(status.movingSec).toBe(200);
  expect(status.avgPaceSecPerKm).toBeCloseTo(400);
  expect(distance.distanceM).toBeCloseTo(500);
  expect(distance.remainingM).closeTo(2560, 2);
});

describe("coach", () => {
  test("compares each split, not the average, with the target", () => {
    const workout = new WorkoutSimulation();
    for (const paceSecPerKm of [340, 362, 385])
      workout.advanceTime(paceSecPerKm, { speedMps: 1000 / paceSecPerKm });
    const reports = workout.advanceTime(1).getPrompts("coach");
    expect(
      reports.map(({ distanceM, paceSecPerKm, verdict }) => [
        distanceM,
        Math.round(paceSecPerKm),
        verdict,
      ]),
    ).toEqual([
      [1000, 340, "ahead"],
      [2000, 362, "onPace"],
      [3000, 385, "behind"],
    ]);
  });

  test("uses the activity's target and follows changed settings", () => {
    const workout = new WorkoutSimulation({
      activity: "ride",
      speedMps: 5,
      coach: { enabled: false },
    }).advanceToDistance(1200);
    const { settings } = workout.state;
    workout.dispatchEvent("changeSettings", {
      settings: {
        ...settings,
        coach: { ...settings.coach, enabled: true, promptEveryKm: 0.5 },
      },
    });
    expect(workout.advanceToDistance(2100).getPrompts("coach")).toMatchObject([
      { distanceM: 1500, targetPaceSecPerKm: 180, verdict: "behind" },
      { distanceM: 2000 },
    ]);
  });

  test("ranks below a turn, and outlives it", () => {
    const workout = new WorkoutSimulation({ path, route }).advanceToDistance(
      1010,
    );
    const turn = workout.getPrompts("turn").at(-1);
    const [report] = workout.getPrompts("coach");
    expect(report.priority).toBeLessThan(turn.priority);
    expect(report.expiresAtMs).toBeGreaterThan(turn.expiresAtMs);
  });
});
