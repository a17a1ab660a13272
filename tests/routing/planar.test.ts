import { createRandomSource } from "@roundway/core/math/random";
import { countBends } from "@roundway/routing/planar/bends";
import { Corridor } from "@roundway/routing/planar/corridor";
import { projectOnSegment } from "@roundway/routing/planar/lines";
import { Polygon } from "@roundway/routing/planar/polygon";
import { expect, test } from "vitest";

const createRectangle = (widthM, heightM) => [
  0,
  0,
  widthM,
  0,
  widthM,
  heightM,
  0,
  heightM,
  0,
  0,
];

test("a corridor agrees with the distance to each segment", () => {
  const random = createRandomSource(3);
  const getCoordinate = () => 1000 * random() - 500;
  const line = Array.from({ length: 20 }, getCoordinate);
  const corridor = new Corridor(line, 30);
  for (let sample = 0; sample < 2000; sample++) {
    const [x, y] = [getCoordinate(), getCoordinate()];
    const distanceM = Math.min(
      ...Array.from(
        { length: 9 },
        (_, index) => projectOnSegment(line, 2 * index, x, y).distanceM,
      ),
    );
    // The line is sampled, so the corridor is narrower at its corners.
    if (distanceM < 20 || distanceM > 30) {
      expect(corridor.containsPoint(x, y)).toBe(distanceM < 20);
    }
  }
});

test("the opposite sidewalk counts as repeated, and the next street does not", () => {
  expect(
    new Corridor(createRectangle(2000, 12), 15).getRepeatedShare(),
  ).toBeCloseTo(0.5, 1);
  expect(new Corridor(createRectangle(2000, 80), 15).getRepeatedShare()).toBe(
    0,
  );
});

test("a corner is one bend, and a sidestep is none", () => {
  expect(countBends(createRectangle(203, 117))).toBe(3);
  expect(countBends([0, 0, 200, 0, 200, 5, 400, 5])).toBe(0);
});

test("a polygon excludes its holes", () => {
  const polygon = new Polygon([
    createRectangle(300, 300),
    createRectangle(100, 100).map((value) => value + 100),
  ]);
  expect(
    [-10, 50, 150, 250, 310].map((x) => polygon.containsPoint(x, 150)),
  ).toEqual([false, true, false, true, false]);
});
