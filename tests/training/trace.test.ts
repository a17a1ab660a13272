import { hideTraceEnds } from "@roundway/core/analysis/hide-trace-ends";
import { importTrack } from "@roundway/core/analysis/import-track";
import {
  getDistanceM,
  offsetPosition,
  type LatLng,
} from "@roundway/core/geo/coordinates";
import { getPositionAt, measureLine } from "@roundway/core/geo/measured-line";
import {
  createRouteFromTrack,
  hasRepeatableTrack,
} from "@roundway/core/routes/route-from-track";
import { routeSchema } from "@roundway/core/schemas/route";
import fc from "fast-check";
import { expect, test } from "vitest";
import { MovementSimulator } from "@/dev/simulation/movement-simulator";
import { getTurnText } from "@/lib/speech-text/turn-text";
import { createActivityRecord } from "../support/records";

const START = { lat: 47.5, lng: 8.5 };

function createLine(
  start: LatLng,
  legs: [bearingDeg: number, distanceM: number][],
) {
  return legs.reduce(
    (positions, leg) => [
      ...positions,
      offsetPosition(positions.at(-1)!, ...leg),
    ],
    [start],
  );
}

function recordLine(positions: LatLng[], seed = 1) {
  const simulator = new MovementSimulator({
    positions,
    startTimeMs: 1e12,
    speedMps: 3,
    noiseM: 3,
    seed,
    elevations: Array(200).fill(400),
  });
  const { points, totals } = importTrack(
    "run",
    simulator.advance(measureLine(positions).lengthM / 3),
  );
  return {
    points,
    activity: { ...createActivityRecord(totals), name: "Block" },
  };
}

test("a shared trace stays 200 m from the start, also where it passes it in mid-run", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -6e6, max: 6e6 }),
      fc.integer({ min: -17e6, max: 17e6 }),
      (latE5, lngE5) => {
        const start = { lat: latE5 / 1e5, lng: lngE5 / 1e5 };
        const figureEight = createLine(start, [
          [0, 800],
          [90, 800],
          [180, 800],
          [270, 1600],
          [180, 800],
          [90, 800],
          [0, 800],
        ]);
        const lines = hideTraceEnds([figureEight]).map(measureLine);
        expect(lines).toHaveLength(2);
        for (const line of lines) {
          expect(line.lengthM).toBeGreaterThan(2400);
          const distancesM = Array.from({ length: 101 }, (_, index) =>
            getDistanceM(
              start,
              getPositionAt(line, (line.lengthM * index) / 100),
            ),
          );
          expect(Math.min(...distancesM)).toBeGreaterThan(200);
        }
      },
    ),
  );
});

test("a trace that never leaves the start, or no trace, shares nothing", () => {
  expect(hideTraceEnds([createLine(START, [[0, 150]])])).toEqual([]);
  expect(hideTraceEnds([])).toEqual([]);
});

test.each([1, 2, 3, 4, 5])(
  "a noisy recorded loop becomes a valid route with its corners as turns (seed %i)",
  (seed) => {
    const { activity, points } = recordLine(
      createLine(START, [
        [0, 600],
        [90, 300],
        [180, 300],
        [90, 300],
        [180, 300],
        [270, 600],
      ]),
      seed,
    );
    expect(hasRepeatableTrack(activity)).toBe(true);
    const route = routeSchema.parse(
      createRouteFromTrack(activity, points, getTurnText),
    );
    expect(route.actualKm).toBeCloseTo(2.4, 0.8);
    expect(route.climbM).toBeLessThan(activity.climbM + 1);
    expect(route.maneuvers.map(({ action }) => action)).toEqual([
      "right",
      "right",
      "left",
      "right",
      "right",
      "arrive",
    ]);
  },
);

test("a one-way track is not offered as a loop", () => {
  expect(
    hasRepeatableTrack(recordLine(createLine(START, [[0, 2000]])).activity),
  ).toBe(false);
});
