import { getDistanceM } from "@roundway/core/geo/coordinates";
import { roundTargetKmUp } from "@roundway/core/routes/target-distance";
import { UNIT_SYSTEMS } from "@roundway/core/schemas/user";
import { DeadlineError } from "@roundway/routing/deadline";
import { rerouteReversed } from "@roundway/routing/modes/reverse";
import { describe, expect, test } from "vitest";
import { createDrawnMap, createTestMap } from "./test-graph";

const GRID = `
A---B---C---D-------P
|   | W |   |
E---F---G---H
|   |   |   |
I---J---K---L               X`;
const GRID_WAYS = {
  ABCD: {},
  EFGH: {},
  IJKL: {},
  AEI: {},
  BFJ: {},
  CGK: {},
  DHL: {},
  DP: {},
};
const grid = createDrawnMap(GRID, 125, GRID_WAYS);

const matchError = (code, details = {}) =>
  expect.objectContaining({ code, details });

describe("Landmark mode", () => {
  const requestLoops = (start, node, targetKm, outline) =>
    grid.requestRoutes(
      start,
      { mode: "landmark", landmarkId: "1", targetKm },
      { landmark: { name: "Tower", ...grid.getPosition(node), outline } },
    );

  test.each([
    ["next to the start", "J", 2],
    ["at the start", "I", 2],
    ["at the limit", "D", 2.5],
  ])("every loop passes a landmark %s", (_, node, targetKm) => {
    const routes = requestLoops("I", node, targetKm);
    expect(routes.length).toBeGreaterThan(1);
    for (const route of routes) {
      expect(route).toMatchObject({
        mode: "landmark",
        shape: "loop",
        landmarkName: "Tower",
      });
      expect(grid.listNodes(route)).toContain(node);
      expect(route.actualKm).toBeCloseTo(targetKm, 1);
      expect(
        getDistanceM(route.waypoints[0], grid.getPosition(node)),
      ).toBeLessThan(40);
    }
  });

  test("a lake is reached at the ways on its shore", () => {
    const routes = requestLoops(
      "I",
      "W",
      1.5,
      [..."BCGF"].map(grid.getPosition),
    );
    for (const route of routes) {
      expect(grid.listNodes(route)).toMatch(/BF|FB|FG|GF/);
    }
  });

  test.each([
    ["in a straight line", 2],
    ["by path", 3],
  ])(
    "a landmark that is too far %s names a distance that works",
    (_, targetKm) => {
      const requiredKm = expect.closeTo(3.5, 0.5);
      expect(() => requestLoops("I", "P", targetKm)).toThrow(
        matchError("landmark_too_far", { requiredKm }),
      );
      expect(grid.listNodes(requestLoops("I", "P", 3.5)[0])).toMatch(/DP?D/);
    },
  );

  test("a landmark without a way near it is refused", () => {
    expect(() => requestLoops("I", "X", 10)).toThrow(
      matchError("no_path_nearby"),
    );
  });

  test("no distance is named for a landmark that no distance reaches", () => {
    expect(() => requestLoops("I", "X", 1)).toThrow(
      matchError("landmark_too_far"),
    );
  });

  test.each([
    [
      "a longer target moves the start to a larger network",
      `
S-----------T C-------------D
                            |
B---------------------------E`,
      { ST: {}, BEDC: {} },
    ],
    [
      "only laps of a one-way circuit exist",
      "S-----B\n|     |\nD-----T",
      { SBTDS: { oneway: "yes" } },
    ],
  ])("the named distance works in both units where %s", (_, drawing, ways) => {
    const map = createDrawnMap(drawing, 100, ways);
    const requestRide = (targetKm) =>
      map.requestRoutes(
        "S",
        { mode: "landmark", landmarkId: "1", activity: "ride", targetKm },
        { landmark: { name: "Tower", ...map.getPosition("T") } },
      );
    expect.assertions(UNIT_SYSTEMS.length);
    try {
      requestRide(0.5);
    } catch ({ details }) {
      for (const units of UNIT_SYSTEMS) {
        const [route] = requestRide(roundTargetKmUp(details.requiredKm, units));
        expect(route.landmarkName).toBe("Tower");
      }
    }
  });
});

describe("Snap mode", () => {
  test("passes the taps in order and closes the loop", () => {
    const route = grid.requestSnapRoute("ACKI");
    expect(grid.listNodes(route)).toBe("ABCGKJIEA");
    expect(route.targetKm).toBe(route.actualKm);
    expect(route.actualKm).toBeCloseTo(2, 1);
    expect(
      route.waypoints.map(
        (waypoint, index) =>
          getDistanceM(waypoint, grid.getPosition("ACKI"[index])) < 1,
      ),
    ).toEqual([true, true, true, true]);
  });

  test("the closing leg avoids retracing", () => {
    expect(grid.listNodes(grid.requestSnapRoute("AC"))).toBe("ABCGFEA");
  });

  test("avoiding steps takes a detour", () => {
    const map = createDrawnMap(GRID, 125, {
      ...GRID_WAYS,
      BFJ: { highway: "steps" },
    });
    const getStepsShare = (avoidSteps) =>
      map.requestSnapRoute("BFEA", {
        activity: "walk",
        preferences: { avoidSteps },
      }).composition.wayTypeShares.steps;
    expect(getStepsShare(false)).toBeCloseTo(0.25);
    expect(getStepsShare(true)).toBe(0);
  });

  test.each([
    [20, "ABCDA"],
    [100, "ABTBCDA"],
  ])("a tap %i m into a side street gives %s", (offsetM, expectedNodes) => {
    const points = {
      A: [0, 0],
      B: [300, 0],
      C: [300, 300],
      D: [0, 300],
      T: [300, -offsetM],
    };
    const map = createTestMap({ points, ways: [["ABCDA"], ["BT"]] });
    expect(map.listNodes(map.requestSnapRoute("ATC"))).toBe(expectedNodes);
  });

  test.each([
    ["XA", 0],
    ["ABXC", 2],
    ["AA", 1],
  ])("the taps %s are refused at index %i", (taps, pointIndex) => {
    expect(() => grid.requestSnapRoute(taps)).toThrow(
      matchError("point_not_routable", { pointIndex }),
    );
  });

  test("a loop of over 200 km is refused", () => {
    expect(() =>
      createDrawnMap("A-B", 101_000, { AB: {} }).requestSnapRoute("AB"),
    ).toThrow(matchError("route_too_long"));
  });
});

describe("reversing a ride", () => {
  const ONE_WAY_PAIR = `
  B-------------------C
A                       D
| E-------------------F |
|                       |
|                       |
H-----------S-----------G`;
  const ways = { ABCD: { oneway: "yes" }, DGSHA: {} };
  const request = { targetKm: 3.3, activity: "ride" };

  test("takes the parallel street against a one-way", () => {
    const map = createDrawnMap(ONE_WAY_PAIR, 100, {
      ...ways,
      DFEA: { oneway: "yes" },
    });
    const route = {
      ...map.requestSnapRoute("SBC", request),
      mode: "auto",
      waypoints: [],
    };
    const reversed = rerouteReversed(map.graph, route);
    expect(map.listNodes(route)).toBe("SHABCDGS");
    expect(map.listNodes(reversed)).toBe("SGDFEAHS");
    expect(reversed).toMatchObject({
      id: route.id,
      name: route.name,
      reverseManeuvers: null,
    });
  });

  test("is refused where no legal way leads back", () => {
    const map = createDrawnMap(ONE_WAY_PAIR, 100, ways);
    expect(() =>
      rerouteReversed(map.graph, map.requestRoutes("S", request)[0]),
    ).toThrow(matchError("not_reversible"));
    expect(() =>
      rerouteReversed(map.graph, map.requestSnapRoute("SBC", request)),
    ).toThrow(matchError("not_reversible"));
  });

  test("is refused where the only legal loop has the same direction", () => {
    const map = createDrawnMap("S---A\n|   |\nC---B", 100, {
      BCSA: { oneway: "yes" },
      AB: {},
    });
    const [route] = map.requestRoutes("S", { ...request, targetKm: 0.8 });
    expect(() => rerouteReversed(map.graph, route)).toThrow(
      matchError("not_reversible"),
    );
  });

  test("is not attempted again past the deadline", () => {
    const map = createDrawnMap(ONE_WAY_PAIR, 100, ways);
    const [route] = map.requestRoutes("S", request);
    expect(() => rerouteReversed(map.graph, route, 0)).toThrow(DeadlineError);
  });

  test.each(["??", "_p~iF~ps|U_ulLnnqC", "~~~~~~~~~~?"])(
    "the polyline %s, which is not on the network, is refused",
    (polyline) => {
      const route = {
        ...grid.requestSnapRoute("AC"),
        polyline,
        reverseManeuvers: null,
      };
      expect(() => rerouteReversed(grid.graph, route)).toThrow(
        expect.objectContaining({ name: "RoutingError" }),
      );
    },
  );
});
