import { DeadlineError } from "@roundway/routing/deadline";
import { describe, expect, test } from "vitest";
import { createDrawnMap, createTestMap } from "./test-graph";

const expectEitherDirection = (nodes, expectedNodes) =>
  expect([expectedNodes, [...expectedNodes].reverse().join("")]).toContain(
    nodes,
  );

describe("two blocks of 1 km", () => {
  const BLOCKS = `
A---B---C
|   |   |
|   S   |               X
|   |   |
D---E---F`;
  const createBlocks = (westTags, eastTags, options) =>
    createDrawnMap(
      BLOCKS,
      83.3,
      { BSE: {}, BADE: westTags, BCFE: eastTags },
      options,
    );

  test("both blocks are offered under different names", () => {
    const routes = createBlocks(
      { name: "West Street" },
      { name: "East Street" },
    ).requestRoutes("S", { targetKm: 1 });
    expect(routes.map(({ name }) => name).sort()).toEqual([
      "East Street loop",
      "West Street loop",
    ]);
  });

  test.each([
    ["a quiet street to a major road", {}, { highway: "primary" }, {}],
    [
      "a street to a car park",
      {},
      { highway: "service", service: "parking_aisle" },
      {},
    ],
    ["daylight to a tunnel", {}, { tunnel: "yes" }, {}],
    [
      "a cycleway to a street",
      { highway: "cycleway" },
      {},
      { activity: "ride" },
    ],
    [
      "asphalt on request",
      {},
      { highway: "track" },
      { preferences: { surface: "paved" } },
    ],
    [
      "a trail on request",
      { highway: "path" },
      { highway: "footway" },
      { preferences: { surface: "trails" } },
    ],
    [
      "a lit street on request",
      { lit: "yes" },
      { highway: "footway" },
      { preferences: { preferLit: true } },
    ],
  ])("the first option prefers %s", (_, westTags, eastTags, request) => {
    const map = createBlocks(westTags, eastTags);
    expectEitherDirection(
      map.listNodes(map.requestRoutes("S", { targetKm: 1, ...request })[0]),
      "SBADES",
    );
  });

  test.each([
    ["flat", "SBADES"],
    ["hilly", "SBCFES"],
  ])("the first %s option is %s", (hills, expectedNodes) => {
    const map = createBlocks(
      {},
      {},
      { getElevationM: (x) => Math.max(0, x - 170) / 10 },
    );
    expectEitherDirection(
      map.listNodes(
        map.requestRoutes("S", { targetKm: 1, preferences: { hills } })[0],
      ),
      expectedNodes,
    );
  });

  test("a ride follows one-way streets, and has no maneuvers for the opposite direction", () => {
    const map = createBlocks({ oneway: "yes" }, { oneway: "-1" });
    const routes = map.requestRoutes("S", { targetKm: 1, activity: "ride" });
    expect(routes.map(map.listNodes).sort()).toEqual(["SBADES", "SEFCBS"]);
    expect(routes.map(({ reverseManeuvers }) => reverseManeuvers)).toEqual([
      null,
      null,
    ]);
  });

  test("a stile closes a block to rides only", () => {
    const map = createBlocks({}, {}, { nodeTags: { C: { barrier: "stile" } } });
    expect(map.requestRoutes("S", { targetKm: 1 })).toHaveLength(2);
    expect(
      map.requestRoutes("S", { targetKm: 1, activity: "ride" }),
    ).toHaveLength(1);
  });

  test("a start over 500 m from every way is refused", () => {
    expect(() =>
      createBlocks({}, {}).requestRoutes("X", { targetKm: 1 }),
    ).toThrow(expect.objectContaining({ code: "no_path_nearby" }));
  });
});

describe("a 500 m block at the end of a lane", () => {
  const map = createDrawnMap(
    `
L-------------------M-----N-A---B
                            |   |
                            D---C`,
    62.5,
    { LMNA: {}, ABCDA: {} },
  );

  test("the loop starts at the block where the walk to it does not fit", () => {
    expectEitherDirection(
      map.listNodes(map.requestRoutes("N", { targetKm: 0.5 })[0]),
      "ABCDA",
    );
  });

  test("a long approach is retraced where no true loop fits", () => {
    const [route] = map.requestRoutes("M", { targetKm: 1 });
    expectEitherDirection(map.listNodes(route), "MNABCDANM");
    expect(route.shape).toBe("loop");
  });

  test("an out-and-back of the exact distance is offered where no loop fits", () => {
    const routes = map.requestRoutes("L", { targetKm: 0.8 });
    expect(routes).toMatchObject([
      {
        shape: "outAndBack",
        maneuvers: [{ action: "uturn" }, { action: "arrive" }],
      },
    ]);
    expect(routes[0].actualKm).toBeCloseTo(0.8, 2);
  });
});

test("a 500 m loop with two spurs on parallel ways is no true loop", () => {
  const map = createTestMap({
    points: {
      S: [0, 0],
      A: [52, 3],
      B: [99.6, 47.6],
      C: [147.2, 3],
      D: [199.2, 0],
      E: [147.2, -3],
      F: [99.6, -47.6],
      G: [52, -3],
      H: [0, 125],
      I: [-125, 125],
      J: [-125, 0],
    },
    ways: [["SABCDEFGS"], ["SHIJS"]],
  });
  const routes = map.requestRoutes("S", { targetKm: 0.5 });
  expect(routes).toHaveLength(1);
  expectEitherDirection(map.listNodes(routes[0]), "SHIJS");
});

describe("a distance beyond the network's size", () => {
  const map = createDrawnMap("A-B\nD-C", 200, {
    ABCDA: { "oneway:foot": "yes" },
  });

  test.each([3, 6, 8])("is run in %i laps", (lapCount) => {
    const [route] = map.requestRoutes("A", { targetKm: 0.8 * lapCount });
    expect(route.name).toBe(`Southeast loop, ${lapCount} laps`);
    expect(map.listNodes(route)).toBe(`${"ABCD".repeat(lapCount)}A`);
  });

  test("is not searched further past the deadline", () => {
    expect(() =>
      map.requestRoutes("A", { targetKm: 2.4 }, { deadlineTimeMs: 0 }),
    ).toThrow(DeadlineError);
  });
});

describe("an island beside the mainland", () => {
  const map = createDrawnMap(
    `
A-B   E-------F
D-C   |       |
      |       |
      |       |
      H-------G`,
    200,
    { ABCDA: {}, EFGHE: {} },
  );

  test("a loop that fits stays on the island", () => {
    expectEitherDirection(
      map.listNodes(map.requestRoutes("B", { targetKm: 0.8 })[0]),
      "BCDAB",
    );
  });

  test("a longer loop starts on the network that is large enough", () => {
    expectEitherDirection(
      map.listNodes(map.requestRoutes("B", { targetKm: 3.2 })[0]),
      "EFGHE",
    );
  });
});

test("a short ride from a long one-way circuit is an out-and-back on the nearest two-way street", () => {
  const map = createDrawnMap(
    `
L-------A-S-----B
        |       |
        D-------C`,
    100,
    { LA: {}, ASBCDA: { oneway: "yes" } },
  );
  const [route] = map.requestRoutes("S", { targetKm: 0.5, activity: "ride" });
  expect(route.shape).toBe("outAndBack");
  expect(map.listNodes(route)).toBe("AA");
  expect(route.actualKm).toBeCloseTo(0.5, 2);
});
