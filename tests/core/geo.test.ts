import {
  getAngleDeltaDeg,
  getBearingDeg,
  getDistanceM,
  offsetPosition,
} from "@roundway/core/geo/coordinates";
import {
  getPositionAt,
  measureLine,
  sliceLine,
} from "@roundway/core/geo/measured-line";
import { expect, test } from "vitest";

const origin = { lat: 52.5, lng: 13.4 };

test("distance and bearing invert an offset", () => {
  const target = offsetPosition(origin, 250, 800);
  expect(getDistanceM(origin, target)).toBeCloseTo(800, 0);
  expect(getBearingDeg(origin, target)).toBeCloseTo(250, 1);
});

test("an angle delta takes the shorter rotation across north", () => {
  expect(getAngleDeltaDeg(350, 10)).toBe(20);
  expect(getAngleDeltaDeg(10, 350)).toBe(-20);
});

test("a slice keeps the vertices between its ends", () => {
  const corner = offsetPosition(origin, 0, 100);
  const line = measureLine([origin, corner, offsetPosition(corner, 90, 100)]);
  const slice = sliceLine(line, 50, 130);
  expect(slice[1]).toEqual(corner);
  expect(measureLine(slice).lengthM).toBeCloseTo(80, 1);
  expect(getDistanceM(getPositionAt(line, 500), line.positions[2])).toBeCloseTo(
    0,
  );
});
