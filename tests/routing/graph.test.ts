import { getDistanceM, isWithinBounds } from "@roundway/core/geo/coordinates";
import { openGraph } from "@roundway/routing/graph/graph-file";
import { describe, expect, test } from "vitest";
import { createDrawnMap, createTestMap } from "./test-graph";

const SQUARE = `
A---B     X-Y
|   |
D---C`;

describe("graph file", () => {
  const { bytes } = createDrawnMap(SQUARE, 125, { ABCDA: {} });

  test("rejects other data", () => {
    expect(() => openGraph(new ArrayBuffer(3))).toThrow("graph file header");
    expect(() => openGraph(new ArrayBuffer(4096))).toThrow("graph file header");
  });

  test("rejects another version", () => {
    const { buffer } = bytes.slice();
    new Uint32Array(buffer, 4, 1)[0] = 999;
    expect(() => openGraph(buffer)).toThrow(
      /Expected graph file version \d+, got 999/,
    );
  });

  test("rejects a truncated file", () => {
    expect(() => openGraph(bytes.slice(0, -1).buffer)).toThrow(
      `of ${bytes.length} bytes, got ${bytes.length - 1}`,
    );
  });
});

describe("routable network", () => {
  test("is null without an open way", () => {
    expect(createDrawnMap(SQUARE, 125, {})).toBeNull();
    expect(
      createDrawnMap(SQUARE, 125, { ABCDA: { highway: "motorway" } }),
    ).toBeNull();
  });

  test("leaves a short fragment out of its bounds and its default start", () => {
    const { network, getPosition } = createDrawnMap(SQUARE, 125, {
      ABCDA: {},
      XY: {},
    });
    expect(isWithinBounds(getPosition("C"), network.bounds)).toBe(true);
    expect(isWithinBounds(getPosition("X"), network.bounds)).toBe(false);
    expect(getDistanceM(network.start, getPosition("A"))).toBeLessThan(1);
  });
});

describe("elevation", () => {
  const CROSSING = `
A---B---C---D---E
        |
        F`;
  const createTerrain = (middleM) => (x) =>
    x > 210 && x < 590 ? middleM : 50 + x / 100;

  test.each([
    ["bridge", 0],
    ["tunnel", 400],
  ])("a %s of two ways rises evenly between its ends", (key, middleM) => {
    const ways = {
      AB: {},
      BC: { [key]: "yes" },
      CD: { [key]: "yes" },
      DE: {},
      CF: { highway: "steps" },
    };
    const route = createDrawnMap(CROSSING, 100, ways, {
      getElevationM: createTerrain(middleM),
    }).requestSnapRoute("AE");
    expect(Math.min(...route.elevations)).toBeCloseTo(50, 0);
    expect(Math.max(...route.elevations)).toBeCloseTo(58, 0);
    expect(route.climbM).toBe(8);
  });

  test("a way on the ground follows a hill", () => {
    const getElevationM = (x) => 40 - Math.abs(x - 400) / 10;
    const route = createDrawnMap(
      CROSSING,
      100,
      { AE: {} },
      { getElevationM },
    ).requestSnapRoute("AE");
    expect(Math.abs(route.climbM - 80)).toBeLessThan(8);
    expect(route.maxGradePct).toBeCloseTo(10, 0);
  });

  test("ripples are smoothed on a steep cross slope and kept on level ground", () => {
    const getClimbM = (crossSlope) =>
      createDrawnMap(
        CROSSING,
        100,
        { AE: {} },
        { getElevationM: (x, y) => crossSlope * y + 8 * Math.sin(x / 30) },
      ).requestSnapRoute("AE").climbM;
    expect(getClimbM(0)).toBeGreaterThan(80);
    expect(getClimbM(0.6)).toBeLessThan(10);
  });
});

describe("surroundings", () => {
  const points = {
    A: [0, 0],
    B: [600, 0],
    C: [0, 10],
    D: [600, 10],
    P: [-50, -50],
    Q: [650, -50],
    R: [650, 50],
    S: [-50, 50],
  };

  test("a path in a park is green and names its route", () => {
    const areas = [["PQRSP", { leisure: "park", name: "Elm\n Park" }]];
    const route = createTestMap({
      points,
      ways: [["AB", { highway: "path" }]],
      areas,
    }).requestSnapRoute("AB");
    expect(route.name).toBe("Elm Park loop");
    expect(route.composition).toMatchObject({
      greenShare: 1,
      unpavedShare: 1,
      litShare: 0,
      wayTypeShares: { path: 1 },
    });
  });

  test.each([
    [{}, 1],
    [{ tunnel: "culvert" }, 0],
  ])(
    "a street beside a river with %j has a green share of %i",
    (tags, expectedShare) => {
      const ways = [
        ["AB"],
        ["CD", { highway: undefined, waterway: "river", ...tags }],
      ];
      expect(
        createTestMap({ points, ways }).requestSnapRoute("AB").composition
          .greenShare,
      ).toBe(expectedShare);
    },
  );

  test("a sidewalk takes the name and lighting of its street", () => {
    const ways = [
      ["AB", { highway: "primary", foot: "no", name: "중앙대로", lit: "yes" }],
      ["CD", { highway: "footway", footway: "sidewalk" }],
    ];
    const route = createTestMap({ points, ways }).requestSnapRoute("CD");
    expect(route.name).toBe("중앙대로 loop");
    expect(route.composition).toMatchObject({
      litShare: 1,
      wayTypeShares: { street: 1, majorRoad: 0 },
    });
  });
});
