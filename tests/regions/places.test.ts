import { getDistanceM, offsetPosition } from "@roundway/core/geo/coordinates";
import type { OsmTags } from "@roundway/routing/osm/osm-visitor";
import { PlaceCollector } from "@roundway/routing/places/place-collector";
import { PlaceIndex } from "@roundway/routing/places/place-index";
import { searchPlaces } from "@roundway/routing/places/search-places";
import { buildCoverage } from "@roundway/routing/regions/coverage";
import type { Region } from "@roundway/routing/regions/load-region";
import { describe, expect, test } from "vitest";

const START = { lat: 48, lng: 11 };
const getPosition = (eastM: number) => offsetPosition(START, 90, eastM);

function toCoordinates(
  length: number,
  getVertex: (index: number) => typeof START,
) {
  return Float64Array.from(
    Array.from({ length }, (_, index) => getVertex(index)).flatMap(
      ({ lat, lng }) => [lng, lat],
    ),
  );
}

/** A path that runs 10 km east from the start. */
const COVERAGE = buildCoverage(
  toCoordinates(101, (index) => getPosition(index * 100)),
);

/** Indexes parks, unless `tags` say otherwise. */
function createRegion(
  features: {
    name: string;
    eastM?: number;
    radiusM?: number;
    tags?: OsmTags;
  }[],
) {
  const collector = new PlaceCollector();
  features.forEach(
    ({ name, eastM = 0, radiusM, tags = { leisure: "park" } }, id) => {
      const center = getPosition(eastM);
      const element = { id, tags: { ...tags, name } };
      if (!radiusM) return collector.visitNode({ ...element, ...center });
      const ring = toCoordinates(361, (bearingDeg) =>
        offsetPosition(center, bearingDeg, radiusM),
      );
      collector.visitArea({ ...element, source: "way", rings: [ring] });
    },
  );
  return {
    summary: { bounds: [11, 48, 11.2, 48] },
    places: new PlaceIndex(collector.buildRecords(COVERAGE)),
  } as Region;
}

function searchIds(region: Region, query: string) {
  return searchPlaces([region], query, START).map(({ id }) => id);
}

describe("matching", () => {
  const region = createRegion([
    ...[
      "Golden Gate Park",
      "Großer Tiergarten",
      "Müggelsee",
      "Łazienki",
      "St. James's Park",
      "Парк Горького",
      "代々木公園",
      "Brandenburger Tor",
    ].map((name) => ({ name })),
    {
      name: "부산시민공원",
      tags: { leisure: "park", "name:en": "Busan Citizens Park" },
    },
  ]);

  test.each([
    ["  GOLDEN   ga", "Golden Gate Park"],
    ["gate golden", "Golden Gate Park"],
    ["goldengate", "Golden Gate Park"],
    ["goldn gate prak", "Golden Gate Park"],
    ["grosser", "Großer Tiergarten"],
    ["garten", "Großer Tiergarten"],
    ["muggelsee", "Müggelsee"],
    ["mueggelsee", "Müggelsee"],
    ["laz", "Łazienki"],
    ["st james’s", "St. James's Park"],
    ["saint james", "St. James's Park"],
    ["the golden gate", "Golden Gate Park"],
    ["brandemb", "Brandenburger Tor"],
    ["ГОРЬК", "Парк Горького"],
    ["公園", "代々木公園"],
    ["시민고", "부산시민공원"],
    ["부산시민공윈", "부산시민공원"],
    ["부천시민공원", "부산시민공원"],
    ["부천시민", "부산시민공원"],
    ["부산민공원", "부산시민공원"],
    ["citizens", "부산시민공원"],
  ])("%j finds %s", (query, expectedName) => {
    expect(
      searchPlaces([region], query, START).map(({ name }) => name),
    ).toEqual([expectedName]);
  });

  test.each(["zzzz", "golden tor", "부천", "부천시장공원", "%", ".*", "🏃"])(
    "%j finds nothing",
    (query) => {
      expect(searchIds(region, query)).toEqual([]);
    },
  );

  test("tolerates a wrong syllable only if the query matches nothing as typed", () => {
    const districts = createRegion([{ name: "범천동" }, { name: "범일동" }]);
    expect(searchIds(districts, "범천동")).toEqual(["n0"]);
    expect(searchIds(districts, "범학동")).toHaveLength(2);
  });

  test("lists a place of overlapping regions once, and none of a distant region", () => {
    expect(searchPlaces([region, region], "golden", START)).toHaveLength(1);
    expect(searchPlaces([region], "golden", { lat: 50, lng: 11 })).toEqual([]);
  });
});

describe("ranking", () => {
  test("puts the nearer of two equal places first", () => {
    expect(
      searchIds(
        createRegion([
          { name: "Oak Park", eastM: 5000 },
          { name: "Oak Park", eastM: 500 },
        ]),
        "oak",
      ),
    ).toEqual(["n1", "n0"]);
  });

  test("puts a famous park before a nearer café of its name", () => {
    const region = createRegion([
      { name: "Tiergarten", tags: { amenity: "cafe" } },
      {
        name: "Großer Tiergarten",
        eastM: 2000,
        radiusM: 800,
        tags: { leisure: "park", wikidata: "Q1" },
      },
    ]);
    expect(searchIds(region, "tiergarten")).toEqual(["w1", "n0"]);
  });

  test("puts a correct match before a nearer one with a typo", () => {
    expect(
      searchIds(
        createRegion([
          { name: "Mill Park" },
          { name: "Hill Park", eastM: 9000 },
        ]),
        "hill",
      )[0],
    ).toBe("n1");
  });

  test("finds a town by name without suggesting it", () => {
    const region = createRegion([{ name: "Oakham", tags: { place: "town" } }]);
    expect([searchIds(region, "oak"), searchIds(region, "")]).toEqual([
      ["n0"],
      [],
    ]);
  });

  test("suggests the ten best places for a blank query", () => {
    const region = createRegion(
      Array.from({ length: 12 }, (_, index) => ({
        name: `Park ${index}`,
        eastM: 6000 - index * 500,
      })),
    );
    expect(searchIds(region, "")).toEqual(
      [11, 10, 9, 8, 7, 6, 5, 4, 3, 2].map((id) => `n${id}`),
    );
  });
});

describe("indexing", () => {
  test("merges a park's node into its area, but not the station named after it", () => {
    const region = createRegion([
      { name: "Green Park", eastM: 300 },
      { name: "Green Park", radiusM: 400 },
      { name: "Green Park", eastM: 450, tags: { railway: "station" } },
    ]);
    expect(searchIds(region, "green")).toEqual(["w1", "n2"]);
    const outline = region.places.getLandmark("w1")!.outline!;
    expect(outline).toHaveLength(200);
    for (const vertex of outline)
      expect(getDistanceM(START, vertex)).toBeCloseTo(400, -1);
  });

  test("joins the ways of a street, but not its namesake in the next village", () => {
    const collector = new PlaceCollector();
    [0, 800, 400, 3000].forEach((eastM, id) =>
      collector.visitWay({
        id,
        tags: { highway: "residential", name: "High Street" },
        nodeIds: [1, 2],
        coordinates: toCoordinates(2, (index) =>
          getPosition(eastM + index * 400),
        ),
      }),
    );
    expect(collector.buildRecords(COVERAGE).map(({ id }) => id)).toEqual([
      "s2",
      "s3",
    ]);
  });

  test("omits shops, plaques and places far from any path", () => {
    const region = createRegion([
      { name: "Elm Motors", tags: { shop: "car" } },
      {
        name: "Elm Plaque",
        tags: { historic: "memorial", memorial: "plaque" },
      },
      { name: "Elm Island", eastM: -5000 },
    ]);
    expect(searchIds(region, "elm")).toEqual([]);
  });
});
