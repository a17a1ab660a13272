import { getGpsReadiness } from "@roundway/core/recording/gps-readiness";
import { getGpsSignal } from "@roundway/core/workout/selectors";
import { describe, expect, test } from "vitest";
import {
  createRoute,
  START_TIME_MS,
  toPosition,
  WorkoutSimulation,
} from "./workout-simulation";

const STANDING = { speedMps: 0 };
const NO_SIGNAL = { hasSignal: false };

describe("totals", () => {
  test("1 km at 6:00/km and 70 kg gives 6:00 and 70 kcal", () => {
    const workout = new WorkoutSimulation({ speedMps: 1000 / 360 }).advanceTime(
      360,
    );
    expect(workout.metrics.paceSecPerKm).toBeCloseTo(360);
    expect(workout.finishWorkout().activity).toMatchObject({
      distanceM: 1000,
      movingSec: 360,
      kcal: 70,
      bestEffortsSec: { "1k": 360 },
    });
  });

  test.each([
    ["walk", 1.4, 3.5],
    ["ride", 7, 7.5],
  ])("a %s at %d m/s has a MET of %d", (activity, speedMps, met) => {
    const workout = new WorkoutSimulation({ activity, speedMps }).advanceTime(
      360,
    );
    expect(workout.metrics.kcal).toBeCloseTo(met * 70 * 0.1);
  });

  test.each([1, 2, 3])(
    "5 m of noise keeps distance, speed and climb realistic (seed %d)",
    (seed) => {
      const { activity } = new WorkoutSimulation({
        path: "0,0 0,1500 1000,1500 1000,0 0,0",
        elevations: [50, 50],
        noiseM: 5,
        seed,
      })
        .advanceToEnd()
        .finishWorkout();
      expect(activity.distanceM).closeTo(5000, 150);
      expect(activity.movingSec).toBe(1667);
      expect(activity.maxSpeedMps).toBeLessThan(4.2);
      expect(activity.climbM).toBeLessThan(100);
    },
  );
});

describe("fix filtering", () => {
  test.each([
    [30, 90],
    [30.1, 0],
    [-1, 0],
  ])("fixes with an accuracy of %d m add %d m", (accuracyM, expectedM) => {
    const workout = new WorkoutSimulation().advanceTime(30, {}, { accuracyM });
    expect(workout.metrics.distanceM).toBeCloseTo(expectedM);
  });

  test("a first fix that the second does not confirm is dropped", () => {
    const workout = new WorkoutSimulation().advanceTime(11, {
      lateralOffsetM: 400,
    });
    expect(workout.metrics.distanceM).toBeCloseTo(30);
    expect(workout.finishWorkout().points).toHaveLength(11);
  });

  test("a spike, a repeated timestamp and a future timestamp add nothing", () => {
    const { activity } = new WorkoutSimulation()
      .advanceTime(30)
      .advanceTime(1, { lateralOffsetM: 60 })
      .advanceTime(29)
      .reportFix(toPosition([8, 180]))
      .reportFix({ timeMs: START_TIME_MS + 86_400_000 })
      .advanceTime(40)
      .finishWorkout();
    expect(activity).toMatchObject({
      distanceM: 300,
      movingSec: 100,
      maxSpeedMps: 3,
    });
  });

  test.each([30, 50, 60])(
    "a lasting jump of %d m is not a sprint",
    (lateralOffsetM) => {
      const { activity } = new WorkoutSimulation()
        .advanceTime(50)
        .advanceTime(50, { lateralOffsetM })
        .finishWorkout();
      expect(activity.maxSpeedMps).toBeCloseTo(3, 1);
      expect(activity.distanceM).closeTo(300, 5);
    },
  );

  test("a drive during a run adds neither distance nor time", () => {
    const { metrics } = new WorkoutSimulation()
      .advanceTime(100)
      .advanceTime(200, { speedMps: 15 })
      .advanceTime(100);
    expect(metrics.distanceM).closeTo(600, 5);
    expect(metrics.movingSec).closeTo(200, 2);
  });
});

describe("signal gaps", () => {
  test.each([
    ["bridges a plausible gap", 120, 3, 660, 220],
    ["bridges a long plausible gap", 900, 3, 3000, 1000],
    ["treats a slow gap as a stop", 120, 0.1, 312, 100],
    ["does not bridge an implausible gap", 120, 10, 300, 100],
  ])("%s", (_, gapSec, speedMps, expectedM, expectedSec) => {
    const { metrics } = new WorkoutSimulation()
      .advanceTime(50)
      .advanceTime(gapSec, { ...NO_SIGNAL, speedMps })
      .advanceTime(50);
    expect(metrics.distanceM).closeTo(expectedM, 4);
    expect(metrics.movingSec).closeTo(expectedSec, 1);
  });

  test("bridges a gap that begins during an auto-pause", () => {
    const { metrics } = new WorkoutSimulation()
      .advanceTime(50)
      .advanceTime(30, STANDING)
      .advanceTime(100, NO_SIGNAL)
      .advanceTime(50);
    expect(metrics.distanceM).toBeCloseTo(600);
    expect(metrics.movingSec).toBe(200);
  });

  test("the timer runs without fixes, while pace goes blank", () => {
    const workout = new WorkoutSimulation()
      .advanceTime(50)
      .advanceTime(20, NO_SIGNAL);
    expect(workout.metrics).toMatchObject({
      movingSec: 70,
      paceSecPerKm: null,
    });
    expect(getGpsSignal(workout.state, workout.simulator.timeMs)).toBe(
      "searching",
    );
  });
});

describe("auto-pause", () => {
  test.each([
    ["run", 3],
    ["walk", 1.2],
  ])(
    "a %s pauses after 10 s, backdated, and resumes by itself",
    (activity, speedMps) => {
      const workout = new WorkoutSimulation({ activity, speedMps })
        .advanceTime(60)
        .advanceTime(9, STANDING);
      expect(workout.status).toBe("recording");
      expect(workout.advanceTime(1, STANDING).status).toBe("autoPaused");
      expect(workout.metrics.movingSec).toBe(60);
      workout.advanceTime(100, STANDING).advanceTime(60);
      expect(workout.metrics.movingSec).toBe(120);
      expect(workout.metrics.distanceM).toBeCloseTo(120 * speedMps);
      expect(workout.getPromptKinds("autoPaused", "autoResumed")).toEqual([
        "autoPaused",
        "autoResumed",
      ]);
    },
  );

  test.each([{ activity: "ride" }, { autoPause: false }])(
    "with %o, standing adds time but no distance",
    (options) => {
      const workout = new WorkoutSimulation({ ...options, noiseM: 4 })
        .advanceTime(100)
        .advanceTime(600, STANDING);
      expect(workout.status).toBe("recording");
      expect(workout.metrics.movingSec).toBe(700);
      expect(workout.metrics.distanceM).closeTo(300, 20);
    },
  );

  test("position jumps while standing do not resume", () => {
    const workout = new WorkoutSimulation()
      .advanceTime(60)
      .advanceTime(30, STANDING);
    workout
      .advanceTime(5, { ...STANDING, lateralOffsetM: 10 })
      .advanceTime(30, STANDING);
    expect(workout.getPrompts("autoResumed")).toEqual([]);
    expect(workout.metrics.distanceM).toBeCloseTo(180);
  });

  test.each([0, -1])(
    "a reported speed of %d does not pause a moving athlete",
    (speedMps) => {
      expect(
        new WorkoutSimulation().advanceTime(60, {}, { speedMps }).metrics
          .movingSec,
      ).toBe(60);
    },
  );

  test("a U-turn is not a stop", () => {
    const workout = new WorkoutSimulation({
      path: "0,0 0,120 0,0",
      speedMps: 1.2,
    }).advanceToEnd();
    expect(workout.getPrompts("autoPaused")).toEqual([]);
  });

  test("a very slow walk keeps its distance and sets no best effort", () => {
    const { activity } = new WorkoutSimulation({
      activity: "walk",
      speedMps: 1,
    })
      .advanceTime(100)
      .advanceTime(2500, { speedMps: 0.4 })
      .advanceTime(100)
      .finishWorkout();
    expect(activity.distanceM).toBe(1200);
    expect(activity.movingSec).closeTo(200, 10);
    expect(activity.bestEffortsSec["1k"]).toBeGreaterThan(2200);
  });

  test("turning it off during a stop restarts the timer from then", () => {
    const workout = new WorkoutSimulation()
      .advanceTime(60)
      .advanceTime(100, STANDING);
    workout.dispatchEvent("changeSettings", {
      settings: { ...workout.state.settings, autoPause: false },
    });
    expect(workout.advanceTime(20, STANDING).metrics.movingSec).closeTo(80, 1);
  });
});

describe("manual pause", () => {
  test("movement during the pause does not count, and a new segment follows", () => {
    const { activity, points } = new WorkoutSimulation()
      .advanceTime(100)
      .dispatchEvent("pause")
      .advanceTime(100)
      .dispatchEvent("resume")
      .advanceTime(100)
      .finishWorkout();
    expect(activity).toMatchObject({ movingSec: 200, distanceM: 597 });
    expect(points.at(-1).segmentIndex).toBe(1);
  });

  test("batched fixes count by their own time, not by their arrival", () => {
    const workout = new WorkoutSimulation().advanceTime(50);
    for (const type of ["pause", "resume"]) {
      const batch = workout.simulator.advance(20);
      workout.dispatchEvent(type);
      for (const fix of batch.slice(0, -1))
        workout.dispatchEvent("fix", { fix });
    }
    expect(workout.metrics.movingSec).toBe(70);
    expect(workout.metrics.distanceM).toBeCloseTo(207);
  });
});

describe("climb", () => {
  const path = "0,0 0,1000 500,1000 500,0 0,0";
  const route = createRoute(path, {
    getElevationM: (distanceM) =>
      100 - 20 * Math.cos((distanceM * Math.PI) / 750),
  });

  test("device altitudes give real hills but not small undulations", () => {
    const getClimbM = (elevations) =>
      new WorkoutSimulation({ path, elevations }).advanceToEnd().metrics.climbM;
    expect(getClimbM(route.elevations)).closeTo(80, 2);
    expect(
      getClimbM(route.elevations.map((_, index) => 100 + Math.sin(index))),
    ).toBe(0);
  });

  test("on a route, climb and altitudes come from the route", () => {
    const elevations = route.elevations.map(
      (_, index) => 300 + 30 * Math.sin(index),
    );
    const { activity, points } = new WorkoutSimulation({
      path,
      route,
      elevations,
      noiseM: 5,
    })
      .advanceToEnd()
      .finishWorkout();
    expect(activity.climbM).closeTo(route.climbM, 1);
    expect(points[250].altM).closeTo(120, 1);
  });
});

test("GPS readiness needs two consistent, recent and accurate fixes", () => {
  const [previousFix, latestFix] = new WorkoutSimulation().simulator.advance(2);
  const getReadiness = (overrides, ageMs = 0) =>
    getGpsReadiness(
      { previousFix, latestFix, isApproximate: false, ...overrides },
      latestFix.timeMs + ageMs,
    );
  expect(getReadiness({})).toBe("ready");
  expect(getReadiness({}, 60_000)).toBe("searching");
  expect(getReadiness({ previousFix: null })).toBe("searching");
  expect(getReadiness({ previousFix: { ...previousFix, lat: 49.5 } })).toBe(
    "searching",
  );
  expect(getReadiness({ latestFix: { ...latestFix, accuracyM: 65 } })).toBe(
    "weak",
  );
  expect(getReadiness({ isApproximate: true })).toBe("approximate");
});
