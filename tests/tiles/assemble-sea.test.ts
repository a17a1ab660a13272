import { padBounds } from "@roundway/core/geo/bounds";
import { getBounds } from "@roundway/core/geo/coordinates";
import { isInsideRing } from "@roundway/routing/osm/rings";
import { assembleSea } from "@roundway/routing/tiles/assemble-sea";
import { expect, test } from "vitest";
import {
  createLine,
  createSquare,
  getPosition,
  ORIGIN,
} from "../support/tile-packs";

const BOUNDS = padBounds(getBounds([ORIGIN]), 5000);

// A coastline has land on its left and sea on its right.
function createSeaTest(
  coastlines: [number, number][][],
  landSamples = createLine(),
) {
  const rings = assembleSea(coastlines, BOUNDS, landSamples).flat();
  return (eastM: number, northM: number) => {
    const { lat, lng } = getPosition(eastM, northM);
    return (
      rings.filter((ring) =>
        isInsideRing(lng, lat, Float64Array.from(ring.flat())),
      ).length %
        2 ===
      1
    );
  };
}

test("an inland region has no sea, even with a coastline outside its bounds", () => {
  expect(assembleSea([], BOUNDS, [])).toEqual([]);
  expect(
    assembleSea([createLine([9000, 0], [9000, 3000])], BOUNDS, []),
  ).toEqual([]);
});

test.each([
  [0, 1],
  [1, 0],
  [0, -1],
  [-1, 0],
  [1, 0.9],
])(
  "the sea is right of a coast heading (%d, %d) whose ends stop short of the bounds",
  (east, north) => {
    const isSea = createSeaTest([
      createLine([0, 0], [4400 * east, 4400 * north]),
      createLine([-4400 * east, -4400 * north], [0, 0]),
    ]);
    expect(isSea(4900 * north, -4900 * east)).toBe(true);
    expect(isSea(-4900 * north, 4900 * east)).toBe(false);
  },
);

test("a strait lies between two coasts that cross the bounds, around an island", () => {
  const isSea = createSeaTest([
    createLine([-2000, -9000], [-2000, 9000]),
    createLine([2000, 9000], [2000, -9000]),
    createSquare(0, 0, 500),
  ]);
  expect([-3000, -1000, 0, 1000, 3000].map((eastM) => isSea(eastM, 0))).toEqual(
    [false, true, false, true, false],
  );
});

test("an island with two gaps in its coastline is surrounded by sea", () => {
  const isSea = createSeaTest([
    createLine([100, -2000], [2000, -2000], [2000, 2000], [200, 2000]),
    createLine([-200, 2000], [-2000, 2000], [-2000, -2000], [-100, -2000]),
  ]);
  expect(isSea(0, 0)).toBe(false);
  expect([isSea(0, 4000), isSea(0, -4000), isSea(4000, 0)]).toEqual([
    true,
    true,
    true,
  ]);
});

test("an enclosed sea leaves the land around it dry", () => {
  const isSea = createSeaTest([createSquare(0, 0, 2000).reverse()]);
  expect([isSea(0, 0), isSea(3000, 0)]).toEqual([true, false]);
});

test("a stray islet does not put the streets under water", () => {
  const isSea = createSeaTest(
    [createSquare(4000, 4000, 100)],
    createLine([0, 0], [-900, 300]),
  );
  expect(isSea(0, 0)).toBe(false);
});
