import { getDistanceM } from "@roundway/core/geo/coordinates";
import { getPositionAt, measureLine } from "@roundway/core/geo/measured-line";
import { createRandomSource } from "@roundway/core/math/random";
import { matchPosition } from "@roundway/core/navigation/line-matching";
import { describe, expect, test } from "vitest";
import {
  createRoute,
  toPosition,
  WorkoutSimulation,
} from "./workout-simulation";

const SQUARE = "0,0 0,600 600,600 600,0 0,0";
const LOLLIPOP = "0,0 0,500 -300,800 0,1100 300,800 0,500 0,0";
const FIGURE_EIGHT = "0,0 400,400 400,-400 -400,400 -400,-400 0,0";
const OUT_AND_BACK = "0,0 0,500 400,500 0,500 0,0";
const STATUS_KINDS = [
  "offRoute",
  "backOnRoute",
  "wrongWay",
  "directionChanged",
  "arrived",
];

function startRoute(routePath, { getElevationM, ...options } = {}) {
  return new WorkoutSimulation({
    route: createRoute(routePath, {
      activity: options.activity,
      getElevationM,
    }),
    path: routePath,
    ...options,
  });
}

function getFinalPrompts(workout) {
  return workout.getPrompts("turn").filter(({ stage }) => stage === "final");
}

function getFinalActions(workout) {
  return getFinalPrompts(workout).map(({ turns }) => turns[0].action);
}

describe("turn prompts", () => {
  test.each([
    ["run", 3, 200, 30],
    ["walk", 1.3, 200, 30],
    ["ride", 8, 400, 50],
  ])(
    "a %s at %d m/s hears a turn at %d m and %d m",
    (activity, speedMps, earlyM, finalM) => {
      const prompts = startRoute(SQUARE, { activity, speedMps })
        .advanceToDistance(620)
        .getPrompts("turn");
      expect(prompts.map(({ distanceM }) => distanceM)).toEqual([
        earlyM,
        finalM,
      ]);
      for (const { atM, distanceM, turns } of prompts) {
        expect(600 - atM).closeTo(distanceM, speedMps + 1);
        expect(turns).toMatchObject([
          { action: "right", streetName: "Street 0" },
        ]);
      }
    },
  );

  test("the start gives a compass direction and a turn that is only metres away", () => {
    const { prompts } = startRoute("0,0 0,5 400,5 400,0 0,0", {
      path: "4,6 400,5",
    });
    expect(prompts).toMatchObject([
      { kind: "depart" },
      { kind: "turn", distanceM: 0, turns: [{ action: "right" }] },
    ]);
  });

  test("a short leg is announced at its start with its real distance", () => {
    const prompts = startRoute("0,0 0,400 124,400 124,0 0,0")
      .advanceToDistance(450)
      .getPrompts("turn");
    expect(prompts.at(-1)).toMatchObject({
      stage: "early",
      distanceM: 120,
      atM: 402,
    });
  });

  test("close turns are chained", () => {
    const prompts = startRoute("0,0 0,400 -40,400 -40,900")
      .advanceToDistance(500)
      .getPrompts("turn");
    expect(
      prompts.map(({ turns }) => turns.map(({ action }) => action)),
    ).toEqual([["left"], ["left", "right"], ["right"]]);
  });

  test("a turn passed without signal is dropped", () => {
    const workout = startRoute(SQUARE)
      .advanceToDistance(350)
      .advanceToDistance(900, { hasSignal: false })
      .advanceToEnd();
    expect(workout.getPrompts("turn")[0].turns[0].streetName).toBe("Street 1");
    expect(workout.getPromptKinds(...STATUS_KINDS)).toEqual(["arrived"]);
  });

  test("a gap that ends where the line crosses itself is resolved by the next fixes", () => {
    const workout = startRoute("0,0 0,540 -30,540 -30,510 60,510 60,0 0,0")
      .advanceToDistance(450)
      .advanceTime(45, { hasSignal: false, speedMps: 4 })
      .advanceTime(5);
    expect(workout.guidance.progressM).closeTo(645, 5);
  });

  test("a pause is silent, and resuming repeats the next turn", () => {
    const workout = startRoute(SQUARE)
      .advanceToDistance(300)
      .dispatchEvent("pause")
      .advanceToDistance(447);
    expect(workout.getPrompts("turn")).toEqual([]);
    expect(
      workout.dispatchEvent("resume").advanceTime(1).getPrompts("turn"),
    ).toMatchObject([{ distanceM: 150 }]);
  });

  test("guidance gives the progress, remaining distance and next turn", () => {
    const { status, progressM, remainingM, nextTurn } =
      startRoute(SQUARE).advanceToDistance(900).guidance;
    expect(status).toBe("onRoute");
    expect(progressM).closeTo(900, 2);
    expect(remainingM).closeTo(1500, 2);
    expect(nextTurn.distanceM).closeTo(300, 2);
    expect(nextTurn).toMatchObject({
      turn: { streetName: "Street 1" },
      thenTurn: null,
    });
  });
});

describe.each([
  ["loop", SQUARE],
  ["lollipop", LOLLIPOP],
  ["figure-eight", FIGURE_EIGHT],
  ["out-and-back", OUT_AND_BACK],
])("a %s with 5 m of noise", (_, path) => {
  test.each([
    ["walk", 1.3],
    ["run", 3],
    ["ride", 7],
  ])(
    "announces each turn of a %s once, in order and in time",
    (activity, speedMps) => {
      for (let seed = 1; seed <= 5; seed++) {
        const workout = startRoute(path, {
          activity,
          speedMps,
          noiseM: 5,
          seed,
        })
          .advanceToEnd()
          .advanceTime(20);
        const { maneuvers, actualKm } = workout.state.start.route;
        const prompts = getFinalPrompts(workout);
        expect(prompts.map(({ turns }) => turns[0].streetName)).toEqual(
          maneuvers.slice(0, -1).map(({ streetName }) => streetName),
        );
        prompts.forEach(({ atM }, index) =>
          expect(atM).toBeLessThan(maneuvers[index].distanceFromStartM),
        );
        expect(workout.getPromptKinds(...STATUS_KINDS)).toEqual(["arrived"]);
        expect(workout.getPrompts("arrived")[0].atM).closeTo(
          actualKm * 1000,
          30,
        );
      }
    },
  );
});

test.each([1, 2, 3, 4])(
  "the match keeps up through a spiral ramp (seed %d)",
  (seed) => {
    const spiral = "0,310 -10,310 -10,300 0,300";
    const workout = startRoute(`0,0 ${spiral} ${spiral} ${spiral} 400,300`, {
      noiseM: 5,
      seed,
    }).advanceToDistance(455);
    expect(workout.guidance.progressM).closeTo(455, 20);
  },
);

describe("leaving the route", () => {
  test("the third fix beyond 40 m is off route, with the way back", () => {
    const workout = startRoute(SQUARE)
      .advanceToDistance(150)
      .advanceTime(20, { lateralOffsetM: 38 })
      .advanceTime(2, { lateralOffsetM: 50 });
    expect(workout.getPrompts("offRoute")).toEqual([]);
    workout.advanceTime(1, { lateralOffsetM: 50 });
    const [offRoute, rejoin] = workout.prompts.slice(-2);
    expect(offRoute.kind).toBe("offRoute");
    expect(rejoin.distanceM).closeTo(50, 1);
    expect(rejoin.bearingDeg).closeTo(270, 1);
    expect(
      workout.advanceTime(20, { lateralOffsetM: 50 }).guidance,
    ).toMatchObject({
      status: "offRoute",
      nextTurn: null,
      rejoin: { relativeDirection: "left" },
    });
  });

  test("guidance back to the line is repeated three times", () => {
    const workout = startRoute(SQUARE, {
      path: "0,0 0,200 -4000,200",
    }).advanceToEnd();
    expect(workout.getPrompts("offRoute")).toHaveLength(1);
    expect(workout.getPrompts("rejoin")).toHaveLength(4);
  });

  test("rejoining ahead drops the missed turn", () => {
    const workout = startRoute(SQUARE, {
      path: "0,0 0,400 300,600 600,600 600,0 0,0",
    }).advanceToEnd();
    expect(workout.getPromptKinds(...STATUS_KINDS)).toEqual([
      "offRoute",
      "backOnRoute",
      "arrived",
    ]);
    expect(getFinalPrompts(workout)).toHaveLength(2);
  });

  test("returning to a missed turn gives the turn from the new direction", () => {
    const workout = startRoute(SQUARE, {
      path: "0,0 0,700 0,600 300,600",
    }).advanceToEnd();
    expect(getFinalActions(workout)).toEqual(["right", "left"]);
  });

  test("a shortcut across a narrow loop is followed", () => {
    const workout = startRoute("0,0 0,3000 90,3000 90,0 0,0", {
      path: "0,0 0,600 90,600 90,0 0,0",
    }).advanceToEnd();
    expect(workout.getPromptKinds(...STATUS_KINDS)).toEqual([
      "offRoute",
      "backOnRoute",
      "arrived",
    ]);
  });

  test("a detour that ends at the start is no arrival", () => {
    const workout = startRoute(SQUARE, {
      path: "0,0 0,100 150,100 150,0 0,0 0,500",
    }).advanceToEnd();
    expect(workout.getPrompts("arrived")).toEqual([]);
    expect(workout.guidance.progressM).closeTo(500, 2);
  });

  test("turning round is the wrong way until the athlete turns again", () => {
    const workout = startRoute(SQUARE, {
      path: "0,0 0,600 100,600 0,600 0,450 0,600 100,600",
    }).advanceToEnd();
    expect(workout.getPromptKinds(...STATUS_KINDS)).toEqual([
      "wrongWay",
      "backOnRoute",
    ]);
    expect(getFinalActions(workout)).toEqual(["right", "right"]);
  });

  test("turning early on an out-and-back is guided home", () => {
    const workout = startRoute(OUT_AND_BACK, {
      path: "0,0 0,500 150,500 0,500 0,0",
    }).advanceToEnd();
    expect(workout.getPromptKinds(...STATUS_KINDS)).toEqual(["arrived"]);
    expect(getFinalActions(workout)).toEqual(["right", "left"]);
  });
});

describe("joining the route", () => {
  test("off route is not armed on the way to the line", () => {
    const workout = startRoute(SQUARE, {
      path: `-300,0 ${SQUARE}`,
    }).advanceTime(10);
    expect(workout.guidance.status).toBe("approaching");
    expect(workout.guidance.rejoin.distanceM).closeTo(270, 1);
    expect(workout.advanceToEnd().getPromptKinds(...STATUS_KINDS)).toEqual([
      "arrived",
    ]);
  });

  test.each([
    [
      "backwards",
      SQUARE,
      "0,0 600,0 600,600 0,600 0,0",
      "left left left",
      true,
    ],
    [
      "from elsewhere",
      SQUARE,
      "300,600 600,600 600,0 0,0 0,600 300,600",
      "right right right right",
      false,
    ],
    [
      "backwards from elsewhere",
      SQUARE,
      "300,600 0,600 0,0 600,0 600,600 300,600",
      "left left left left",
      true,
    ],
    [
      "from just before the start",
      SQUARE,
      `100,0 ${SQUARE}`,
      "right right right right",
      false,
    ],
    [
      "backwards after a shared stem",
      LOLLIPOP,
      "0,0 0,500 300,800 0,1100 -300,800 0,500 0,0",
      "left left left left right",
      true,
    ],
  ])(
    "a lap %s gets its own turns and arrival",
    (_, routePath, path, expectedActions, isReversed) => {
      const workout = startRoute(routePath, { path, noiseM: 3 }).advanceToEnd();
      expect(getFinalActions(workout).join(" ")).toBe(expectedActions);
      expect(workout.getPromptKinds(...STATUS_KINDS)).toEqual(
        isReversed ? ["directionChanged", "arrived"] : ["arrived"],
      );
      expect(workout.getPrompts("arrived")[0].atM).closeTo(
        workout.simulator.distanceM,
        30,
      );
    },
  );

  test("of two nearby sections, a lap starts on the nearer one", () => {
    const { prompts } = startRoute("0,0 0,1000 20,1000 20,300 300,0 0,0", {
      path: "20,600 20,300",
    });
    expect(prompts[0].bearingDeg).closeTo(180, 1);
  });

  test("crossing the loop on the way to its start does not move the finish", () => {
    const workout = startRoute(SQUARE, {
      path: `800,400 ${SQUARE}`,
    }).advanceToEnd();
    expect(workout.getPrompts("offRoute")).toEqual([]);
    expect(workout.getPrompts("arrived")[0].atM).closeTo(
      workout.simulator.distanceM,
      30,
    );
  });

  test("a ride is never guided against the route's direction", () => {
    const workout = startRoute(SQUARE, {
      activity: "ride",
      speedMps: 7,
      path: "0,0 600,0 600,600 0,600 0,0",
    }).advanceToEnd();
    expect(workout.getPrompts("turn", "arrived")).toMatchObject([
      { turns: [{ action: "uturn" }] },
    ]);
    expect(workout.getPrompts("offRoute", "wrongWay")).not.toEqual([]);
  });
});

describe("take me back", () => {
  test("turns round when that is shorter", () => {
    const workout = startRoute(SQUARE, { path: "0,0 0,600 300,600 0,600 0,0" })
      .advanceToDistance(880)
      .dispatchEvent("takeMeBack");
    const [{ remainingM, shouldTurnAround }] = workout.getPrompts("takeMeBack");
    expect(shouldTurnAround).toBe(true);
    expect(remainingM).closeTo(882, 2);
    expect(getFinalActions(workout.advanceToEnd())).toEqual(["right", "left"]);
    expect(workout.getPromptKinds(...STATUS_KINDS)).toEqual(["arrived"]);
  });

  test.each([
    ["past halfway", "run", 1500],
    ["on a ride", "ride", 900],
  ])("continues %s", (_, activity, distanceM) => {
    const workout = startRoute(SQUARE, { activity })
      .advanceToDistance(distanceM)
      .dispatchEvent("takeMeBack");
    expect(workout.prompts.at(-1).shouldTurnAround).toBe(false);
    expect(workout.guidance.remainingM).closeTo(2400 - distanceM, 3);
  });

  test("leads to the point at which the athlete joined", () => {
    const workout = startRoute(SQUARE, { path: "300,600 600,600 600,0" })
      .advanceToDistance(450)
      .dispatchEvent("takeMeBack");
    expect(workout.guidance.remainingM).closeTo(450, 3);
  });

  test("is cancelled by continuing on the loop", () => {
    const workout = startRoute(SQUARE)
      .advanceToDistance(700)
      .dispatchEvent("takeMeBack")
      .advanceToDistance(1002);
    expect(workout.guidance).toMatchObject({
      status: "onRoute",
      isReturning: false,
    });
    expect(workout.guidance.remainingM).closeTo(1398, 3);
  });

  test("is unavailable without a route", () => {
    expect(
      new WorkoutSimulation().dispatchEvent("takeMeBack").prompts,
    ).toMatchObject([{ kind: "takeMeBackUnavailable" }]);
  });
});

test("a real climb is announced once before it begins, and undulations are not", () => {
  const getElevationM = (distanceM) =>
    Math.min(40, Math.max(0, (distanceM - 1000) * 0.08)) +
    1.5 * Math.sin(distanceM / 60);
  const prompts = startRoute(SQUARE, { getElevationM })
    .advanceToEnd()
    .getPrompts("climb");
  expect(prompts).toHaveLength(1);
  expect(prompts[0].atM).closeTo(900, 30);
  expect(prompts[0].lengthM).closeTo(500, 50);
  expect(prompts[0].riseM).closeTo(40, 4);
});

test("matchPosition finds the same offset as brute force", () => {
  const random = createRandomSource(7);
  let vertex = [0, 0];
  const line = measureLine(
    Array.from({ length: 200 }, () =>
      toPosition((vertex = vertex.map((value) => value + 80 * random() - 40))),
    ),
  );
  const candidates = Array.from({ length: line.lengthM + 2 }, (_, distanceM) =>
    getPositionAt(line, distanceM),
  );
  for (let index = 0; index < 50; index++) {
    const position = toPosition([1000 * random() - 500, 1000 * random() - 500]);
    const { offsetM } = matchPosition(line, position, {
      fromM: 0,
      toM: Infinity,
      expectedM: 0,
      deviationWeight: 0,
      headingDeg: null,
    });
    expect(offsetM).closeTo(
      Math.min(
        ...candidates.map((candidate) => getDistanceM(candidate, position)),
      ),
      0.6,
    );
  }
});
