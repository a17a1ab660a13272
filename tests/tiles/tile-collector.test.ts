import { METERS_PER_DEGREE } from "@roundway/core/geo/coordinates";
import {
  classifyArea,
  classifyLine,
} from "@roundway/routing/tiles/classify-features";
import { expect, test } from "vitest";
import {
  createLine,
  createSquare,
  createStreetPack,
  createTestPack,
  getAddress,
  getPosition,
  ORIGIN,
  readLayer,
} from "../support/tile-packs";

const STREET_TAGS = { highway: "residential", name: "서면로 <b>" };
const pack = await createTestPack([
  { tags: { place: "town", name: "Altdorf" }, position: ORIGIN },
  { tags: STREET_TAGS, line: createLine([-300, 0], [0, 0]) },
  { tags: STREET_TAGS, line: createLine([300, 100], [0, 0]) },
  { tags: { building: "yes" }, rings: [createSquare(50, 50, 12)] },
  {
    tags: { natural: "water", name: "Ring Lake" },
    rings: [createSquare(0, 300, 400), createSquare(0, 300, 200)],
  },
]);

async function readOriginLayer(layerName: string, z = 14, { readTile } = pack) {
  return readLayer(await readTile(getAddress(ORIGIN, z)), layerName);
}

test("the ways of a street become one named line at their true position", async () => {
  const [street, ...others] = await readOriginLayer("street");
  const { x, y, z } = getAddress(ORIGIN);
  expect(others).toEqual([]);
  expect(street.toGeoJSON(x, y, z)).toMatchObject({
    properties: { name: STREET_TAGS.name },
    geometry: {
      type: "LineString",
      coordinates: createLine([-300, 0], [0, 0], [300, 100]).map((position) =>
        position.map((degrees) => expect.closeTo(degrees, 5)),
      ),
    },
  });
});

test("a lake keeps its island, and its name stands on the water", async () => {
  const [lake] = await readOriginLayer("water");
  const [label] = await readOriginLayer("waterName");
  const [, island] = lake.loadGeometry();
  const islandCenter = island[0].add(island[2]).div(2);
  expect(label.properties.name).toBe("Ring Lake");
  expect(label.loadGeometry()[0][0].dist(islandCenter)).toBeGreaterThan(
    island[0].dist(islandCenter),
  );
});

test("lower zooms leave out detail", async () => {
  expect(await readOriginLayer("building", 14)).toHaveLength(1);
  expect(await readOriginLayer("building", 13)).toHaveLength(0);
  expect((await readOriginLayer("street", 13))[0].properties).toEqual({});
  expect(await readOriginLayer("street", 9)).toHaveLength(0);
  expect(await readOriginLayer("town", 9)).toHaveLength(1);
});

test("tiles cover the region's margin and end beyond it", async () => {
  expect(
    readLayer(await pack.readTile(getAddress(getPosition(5900, 0))), "land"),
  ).toHaveLength(1);
  expect(await pack.readTile(getAddress(getPosition(9000, 0)))).toBeNull();
});

test("equal input gives an equal pack, so a repeated import keeps devices' caches valid", async () => {
  const [first, second] = await Promise.all(
    ["A", "A"].map((name) => createStreetPack(name)),
  );
  expect(first.bytes.equals(second.bytes)).toBe(true);
});

test.each([
  { terrain: "a slope that faces north", northSlope: -0.2, expectedSigns: [1] },
  { terrain: "a slope that faces south", northSlope: 0.2, expectedSigns: [-1] },
  { terrain: "nearly flat ground", northSlope: 0.01, expectedSigns: [] },
  { terrain: "unknown ground", northSlope: NaN, expectedSigns: [] },
])("the hillshade of $terrain", async ({ northSlope, expectedSigns }) => {
  const slopePack = await createTestPack([], {
    getElevationM: (lat) => (lat - ORIGIN.lat) * METERS_PER_DEGREE * northSlope,
  });
  const levels = (await readOriginLayer("hillshade", 14, slopePack)).flatMap(
    ({ properties }) => [
      ...new Int8Array(Buffer.from(String(properties.shade), "base64")),
    ],
  );
  expect([...new Set(levels.map(Math.sign))]).toEqual(expectedSigns);
});

test.each([
  [{ highway: "footway" }, "path"],
  [{ highway: "path", bicycle: "designated" }, "cycleway"],
  [{ highway: "footway", footway: "sidewalk" }, undefined],
  [{ highway: "footway", footway: "sidewalk", bridge: "yes" }, "path"],
  [{ highway: "path", access: "private" }, undefined],
  [{ highway: "path", access: "private", foot: "yes" }, "path"],
  [{ highway: "primary", tunnel: "yes" }, "tunnel"],
  [{ highway: "residential", tunnel: "building_passage" }, "street"],
  [{ waterway: "stream", tunnel: "culvert" }, undefined],
  [{ highway: "constructor" }, undefined],
])("the line %j is drawn as %s", (tags, expectedLayer) => {
  expect(classifyLine(tags)?.[0]).toBe(expectedLayer);
});

test.each([
  [{ leisure: "park", natural: "water" }, "water"],
  [{ amenity: "school", building: "yes" }, "building"],
  [{ amenity: "school", building: "no" }, "campus"],
  [{ building: "yes", location: "underground" }, undefined],
  [{ highway: "pedestrian", area: "yes" }, "plaza"],
])("the area %j is drawn as %s", (tags, expectedLayer) => {
  expect(classifyArea(tags)).toBe(expectedLayer);
});
