import { describe, expect, test } from "vitest";
import {
  getFinalActions,
  getFinalPrompts,
  LOLLIPOP,
  OUT_AND_BACK,
  SQUARE,
  startRoute,
  STATUS_KINDS,
} from "./navigation-scenarios";
import { WorkoutSimulation } from "./workout-simulation";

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
