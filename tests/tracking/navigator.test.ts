import { getDistanceM } from "@roundway/core/geo/coordinates";
import { getPositionAt, measureLine } from "@roundway/core/geo/measured-line";
import { createRandomSource } from "@roundway/core/math/random";
import {
  findPasses,
  matchPosition,
} from "@roundway/core/navigation/line-matching";
import { describe, expect, test } from "vitest";
import {
  FIGURE_EIGHT,
  getFinalPrompts,
  LOLLIPOP,
  OUT_AND_BACK,
  SQUARE,
  startRoute,
  STATUS_KINDS,
} from "./navigation-scenarios";
import { toPosition } from "./workout-simulation";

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

  test("a first leg of 40 m has only its final prompt", () => {
    const prompts = startRoute("0,0 0,40 400,40 400,0 0,0")
      .advanceToDistance(35)
      .getPrompts("turn");
    expect(prompts).toMatchObject([{ stage: "final", distanceM: 30 }]);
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

test.each([
  ["a corner", [500, 500], 1],
  ["a U-turn", [0, 0], 2],
])("findPasses 15 m before %s towards %j finds %d", (_, end, expectedCount) => {
  const line = measureLine([[0, 0], [0, 500], end].map(toPosition));
  expect(findPasses(line, toPosition([0, 485]), 25)).toHaveLength(
    expectedCount,
  );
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
