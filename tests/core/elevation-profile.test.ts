import {
  getClimbM,
  getElevationAt,
  getMaxGradePct,
} from "@roundway/core/elevation/profile";
import { expect, test } from "vitest";

test("climb sums positive differences after 3-point smoothing", () => {
  expect(getClimbM([0, 0, 0, 9, 0, 0, 0])).toBeCloseTo(3);
  expect(getClimbM([0, 10, 20, 30])).toBeCloseTo(30);
});

test("max grade is the steepest ascent over 100 m", () => {
  expect(getMaxGradePct([0, 0, 0, 0, 8, 8, 8, 8, 8])).toBeCloseTo(8);
  expect(getMaxGradePct([20, 15, 10, 5, 0])).toBe(0);
});

test("interpolation accounts for the shorter final interval", () => {
  expect(getElevationAt([0, 10, 20], 35, 30)).toBeCloseTo(15);
  expect(getElevationAt([0, 10, 20], 35, -5)).toBe(0);
});
