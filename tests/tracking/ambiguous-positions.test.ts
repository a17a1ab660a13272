import { describe, expect, test } from "vitest";
import {
  getFinalActions,
  OUT_AND_BACK,
  SQUARE,
  startRoute,
  STATUS_KINDS,
} from "./navigation-scenarios";

/** Passes 10 m from its finish with 100 m to go. */
const HOOKED_LOOP = "0,0 0,-600 600,-600 600,10 -45,10 -45,0 0,0";

describe("arrival", () => {
  test("is announced after a stop 20 m short of the finish", () => {
    const workout = startRoute(SQUARE)
      .advanceToDistance(2378)
      .advanceTime(25, { speedMps: 0 });
    expect(workout.guidance.status).toBe("onRoute");
    workout.advanceTime(5, { speedMps: 0 });
    expect(workout.guidance.status).toBe("arrived");
  });

  test("is announced at the finish although an earlier section fits the fixes better", () => {
    const workout = startRoute(HOOKED_LOOP, {
      path: "0,0 0,-600 600,-600 600,10 -45,10 -45,0 0,8",
    })
      .advanceToDistance(2370)
      .advanceTime(30, { hasSignal: false, speedMps: 5 })
      .advanceTime(31);
    expect(workout.getPromptKinds(...STATUS_KINDS)).toEqual(["arrived"]);
  });

  test("is not announced to a slow walker who passes the finish", () => {
    const workout = startRoute(HOOKED_LOOP, { speedMps: 0.7 }).advanceToEnd();
    expect(workout.getPrompts("arrived")[0].atM).closeTo(2495, 5);
  });

  test("is not announced during a wait at the start of a tiny loop", () => {
    const workout = startRoute("0,0 0,35 35,35 35,0 0,0", { speedMps: 0 });
    expect(workout.advanceTime(60).guidance.status).toBe("onRoute");
  });
});

describe("a lap starts", () => {
  const HAIRPIN_LOOP = "0,0 0,65 -15,65 -15,-400 400,-400 400,0 0,0";

  test("at the route's start although a later section is nearer", () => {
    const { guidance } = startRoute(HAIRPIN_LOOP, { path: "-10,0 0,65" });
    expect(guidance.progressM).toBe(0);
  });

  test("on the street that the athlete is on although the first leg is close", () => {
    const { prompts } = startRoute("0,0 0,600 22,600 22,-400 0,-400 0,0", {
      path: "22,100 22,0",
    });
    expect(prompts[0].bearingDeg).closeTo(180, 1);
  });

  test("with no turn for the opposite direction on a street that is used twice", () => {
    const workout = startRoute(OUT_AND_BACK, { path: "0,350 0,250" });
    expect(workout.advanceToEnd().getPrompts("turn")).toEqual([]);
  });

  test("with an early first turn against the announced direction", () => {
    const workout = startRoute(OUT_AND_BACK, { path: "33,500 0,500" });
    expect(getFinalActions(workout.advanceToEnd())).toEqual(["left"]);
  });

  test.each([35, 60])(
    "in full, heading away from a U-turn %d m behind",
    (distanceM) => {
      const start = `${412 - distanceM},500`;
      const workout = startRoute("0,0 0,500 412,500 0,500 0,0", {
        path: `${start} 0,500 0,0 0,500 412,500 ${start}`,
      }).advanceToEnd();
      expect(workout.getPrompts("arrived")[0].atM).closeTo(1809, 5);
    },
  );
});

describe("after a signal gap", () => {
  test("the turn of a hairpin that lies behind is not announced", () => {
    const workout = startRoute("0,0 0,600 8,600 8,300 400,300 400,0 0,0", {
      path: "0,0 0,600 2,600 2,500",
    })
      .advanceToDistance(480)
      .advanceTime(30, { hasSignal: false, speedMps: 4.8 })
      .advanceToEnd();
    expect(getFinalActions(workout)).toEqual([]);
  });

  test("that ends where it began, the way back from a U-turn is found", () => {
    const workout = startRoute(OUT_AND_BACK)
      .advanceToDistance(780)
      .advanceToDistance(1014, { hasSignal: false })
      .advanceTime(8);
    expect(workout.guidance.progressM).closeTo(1038, 3);
  });
});

test("a backward lap beside the forward line is not the wrong way", () => {
  const workout = startRoute(
    "0,0 0,500 0,900 400,900 400,300 12,300 12,500 0,500 0,0",
    {
      path: "0,0 0,500 12,500 12,300 400,300",
      speedMps: 1.3,
    },
  )
    .advanceToDistance(505)
    .advanceToDistance(555, { hasSignal: false })
    .advanceTime(1)
    .advanceToDistance(600, { hasSignal: false })
    .advanceToEnd();
  expect(workout.getPromptKinds(...STATUS_KINDS)).toEqual(["directionChanged"]);
});
