import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { createScale, createValueAxis } from "@/lib/charts/axis";
import {
  getGradeBandIndex,
  getRouteElevationSamples,
  getSampleGradesPct,
} from "@/lib/charts/elevation-samples";
import { projectTrace } from "@/lib/charts/paths";
import { createRouteRecord } from "../support/records";

describe("createValueAxis", () => {
  test("covers any values with a few ticks", () => {
    fc.assert(
      fc.property(
        fc.array(fc.integer({ min: -5000, max: 90_000 }), { minLength: 1 }),
        (decimetres) => {
          const values = decimetres.map((value) => value / 10);
          const { min, max, ticks } = createValueAxis(values, { minSpan: 40 });
          expect(min).toBeLessThanOrEqual(Math.min(...values));
          expect(max).toBeGreaterThanOrEqual(Math.max(...values));
          expect(max - min).toBeGreaterThanOrEqual(40);
          expect(ticks.length).toBeLessThanOrEqual(7);
        },
      ),
      { seed: 1 },
    );
  });

  test("keeps flat ground at sea level flat and above zero", () => {
    expect(createValueAxis([2, 4], { minSpan: 40 }).ticks).toEqual([
      0, 10, 20, 30, 40,
    ]);
  });

  test("uses the given steps", () => {
    expect(createValueAxis([290, 370], { steps: [15, 30, 60] }).ticks).toEqual([
      270, 300, 330, 360, 390,
    ]);
  });
});

test("a scale centres a single value", () => {
  expect(createScale([7, 7], [0, 100])(7)).toBe(50);
});

test("the samples of a long route are few, and reach both of its ends", () => {
  const route = createRouteRecord({ actualKm: 49.99 });
  const samples = getRouteElevationSamples(route);
  expect(samples).toHaveLength(250);
  expect(samples[0]).toMatchObject({
    distanceM: 0,
    value: route.elevations[0],
  });
  expect(samples.at(-1)).toMatchObject({
    distanceM: 49_990,
    value: route.elevations.at(-1),
  });
});

test("grades follow from samples at any spacing, and only ascents are coloured", () => {
  const samples = [0, 10, 30, 200, 500].map((distanceM) => ({
    distanceM,
    value: 0.07 * distanceM,
  }));
  for (const gradePct of getSampleGradesPct(samples))
    expect(gradePct).toBeCloseTo(7);
  expect([-12, 2.9, 3, 7, 15].map(getGradeBandIndex)).toEqual([0, 0, 1, 2, 3]);
});

describe("projectTrace", () => {
  test("keeps a square at 60° north square, with north up", () => {
    const [[southWest, northEast]] = projectTrace(
      [
        [
          { lat: 59.995, lng: 10 },
          { lat: 60.005, lng: 10.02 },
        ],
      ],
      200,
      100,
      10,
    );
    expect(southWest).toEqual({ x: expect.closeTo(60), y: expect.closeTo(90) });
    expect(northEast).toEqual({
      x: expect.closeTo(140),
      y: expect.closeTo(10),
    });
  });

  test("centres a trace that never moves", () => {
    expect(projectTrace([[{ lat: 1, lng: 2 }]], 64, 64, 8)).toEqual([
      [{ x: 32, y: 32 }],
    ]);
  });
});
