import { getDistanceM } from "@roundway/core/geo/coordinates";
import { decodePolyline } from "@roundway/core/geo/polyline";
import { roundTargetKmUp } from "@roundway/core/routes/target-distance";
import { ACTIVITY_TYPES } from "@roundway/core/schemas/fields";
import { UNIT_SYSTEMS } from "@roundway/core/schemas/user";
import { rerouteReversed } from "@roundway/routing/modes/reverse";
import { getSignedAreaM2 } from "@roundway/routing/planar/lines";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { BLOCK_M, createRandomTown } from "./random-town";
import { assertValidRoute } from "./route-invariants";
import { toPoint, toPosition } from "./test-graph";

const TOWN_SIZE = 12;
const towns = [1, 2, 3, 4, 5, 6].map((seed) =>
  createRandomTown(seed, TOWN_SIZE),
);

const coordinateArbitrary = fc.nat((TOWN_SIZE - 1) * BLOCK_M);
const positionArbitrary = fc
  .tuple(coordinateArbitrary, coordinateArbitrary)
  .map(toPosition);
const requestArbitrary = fc.record({
  activity: fc.constantFrom(...ACTIVITY_TYPES),
  targetKm: fc.integer({ min: 5, max: 80 }).map((tenths) => tenths / 10),
  seed: fc.nat(3),
  preferences: fc.record({
    hills: fc.constantFrom("flat", "any", "hilly"),
    surface: fc.constantFrom("paved", "any", "trails"),
    preferLit: fc.boolean(),
    avoidSteps: fc.boolean(),
  }),
});

/** Calls `checkCase` with a town, a function that sends a random request to it, and a value of `arbitrary`. */
function assertProperty(arbitrary, checkCase) {
  const property = fc.property(
    fc.nat(towns.length - 1),
    positionArbitrary,
    requestArbitrary,
    arbitrary,
    (townIndex, start, request, value) => {
      const town = towns[townIndex];
      checkCase(
        town,
        (fields, options) =>
          town.requestRoutes(
            "0,0",
            { ...start, ...request, ...fields },
            options,
          ),
        value,
      );
    },
  );
  fc.assert(property, { seed: 20, numRuns: 80 });
}

/** Discards the case if `getResult` throws an error whose code, or else name, is `code`. */
function skipOnError(code, getResult) {
  try {
    return getResult();
  } catch (error) {
    fc.pre((error.code ?? error.name) !== code);
    throw error;
  }
}

describe("every route is closed, legal, within tolerance and consistent with its line", () => {
  test("in Automatic mode, before and past the deadline", () => {
    assertProperty(
      fc.constantFrom(Infinity, Infinity, 0),
      (town, requestRoutes, deadlineTimeMs) => {
        const routes = skipOnError("DeadlineError", () =>
          requestRoutes({}, { deadlineTimeMs }),
        );
        expect(routes.length).toBeLessThanOrEqual(5);
        expect(new Set(routes.map(({ name }) => name)).size).toBe(
          routes.length,
        );
        for (const route of routes) assertValidRoute(town, route);
      },
    );
  });

  test("in Landmark mode, where the distance that an error names works", () => {
    assertProperty(positionArbitrary, (town, requestRoutes, position) => {
      const requestLoops = (fields) =>
        requestRoutes(
          { mode: "landmark", landmarkId: "1", ...fields },
          { landmark: { name: "Tower", ...position } },
        );
      let routes;
      try {
        routes = requestLoops({});
      } catch (error) {
        if (error.code !== "landmark_too_far") throw error;
        routes = UNIT_SYSTEMS.flatMap((units) =>
          requestLoops({
            targetKm: roundTargetKmUp(error.details.requiredKm, units),
          }),
        );
      }
      for (const route of routes) {
        assertValidRoute(town, route);
        expect(getDistanceM(route.waypoints[0], position)).toBeLessThan(
          3 * BLOCK_M,
        );
      }
    });
  });

  test("in Snap mode", () => {
    assertProperty(
      fc.array(positionArbitrary, { minLength: 2, maxLength: 10 }),
      (town, requestRoutes, points) => {
        const [route] = skipOnError("point_not_routable", () =>
          requestRoutes({ mode: "snap", points }),
        );
        assertValidRoute(town, route);
        points.forEach((point, index) =>
          expect(getDistanceM(point, route.waypoints[index])).toBeLessThan(250),
        );
      },
    );
  });

  test("after a ride is reversed", () => {
    assertProperty(fc.nat(4), (town, requestRoutes, index) => {
      const route = requestRoutes({ activity: "ride" })[index];
      fc.pre(route?.reverseManeuvers === null);
      const reversed = skipOnError("not_reversible", () =>
        rerouteReversed(town.graph, route),
      );
      assertValidRoute(town, reversed);
      expect(reversed.polyline).not.toBe(route.polyline);
    });
  });
});

describe("where loops are scarce", () => {
  test.each([
    [0, "10,0", "run"],
    [1, "2,9", "ride"],
    [2, "10,0", "run"],
  ])("town %i has five from %s for a %s", (townIndex, start, activity) => {
    const town = towns[townIndex];
    const routes = town.requestRoutes(start, { activity, targetKm: 1.8 });
    expect(routes).toHaveLength(5);
    for (const route of routes) assertValidRoute(town, route);
  });

  test.each([
    [0, "6,9"],
    [1, "0,0"],
    [2, "6,3"],
  ])(
    "a reversed ride in town %i from %s is fitted to the distance",
    (townIndex, start) => {
      const town = towns[townIndex];
      const [route] = town.requestRoutes(start, {
        activity: "ride",
        targetKm: 2.4,
      });
      const reversed = rerouteReversed(town.graph, route);
      assertValidRoute(town, reversed);
      const [areaM2, reversedAreaM2] = [route, reversed].map(({ polyline }) =>
        getSignedAreaM2(decodePolyline(polyline).flatMap(toPoint)),
      );
      expect(reversedAreaM2 / areaM2).toBeLessThan(-0.5);
    },
  );
});

describe("a town that is large enough for the backbone levels", () => {
  const town = createRandomTown(7, 60);
  const listVertices = ({ polyline }) =>
    decodePolyline(polyline).map(({ lat, lng }) => `${lat},${lng}`);

  function getSharedVertexShare(route, other) {
    const vertices = listVertices(route);
    const otherVertices = new Set(listVertices(other));
    return (
      vertices.filter((vertex) => otherVertices.has(vertex)).length /
      vertices.length
    );
  }

  test.each([
    ["walk", 3],
    ["run", 10],
    ["ride", 20],
  ])(
    "a %s of %i km has five different loops near that distance",
    (activity, targetKm) => {
      const routes = town.requestRoutes("30,30", { activity, targetKm });
      expect(routes).toHaveLength(5);
      routes.forEach((route, index) => {
        assertValidRoute(town, route);
        expect(Math.abs(route.actualKm / targetKm - 1)).toBeLessThan(0.03);
        for (const other of routes.slice(0, index)) {
          expect(getSharedVertexShare(route, other)).toBeLessThan(0.7);
        }
      });
    },
  );

  test("equal seeds give equal loops, and another seed gives other loops", () => {
    const [first, repeated, other] = [0, 0, 1].map((seed) =>
      town
        .requestRoutes("30,30", { targetKm: 8, seed })
        .map(({ polyline }) => polyline),
    );
    expect(repeated).toEqual(first);
    expect(other.filter((polyline) => first.includes(polyline))).toEqual([]);
  });

  test("a search past its deadline returns loops without improving them", () => {
    const [late, complete] = [0, Infinity].map((deadlineTimeMs) =>
      town.requestRoutes("30,30", { targetKm: 8 }, { deadlineTimeMs }),
    );
    expect(late[0].shape).toBe("loop");
    expect(late.map(({ polyline }) => polyline)).not.toEqual(
      complete.map(({ polyline }) => polyline),
    );
  });
});
