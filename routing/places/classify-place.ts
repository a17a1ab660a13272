import type { PlaceKind } from "@roundway/core/schemas/place";
import type { OsmTags } from "../osm/osm-visitor";

/** Kind, base notability, key and its values. The first matching rule wins. */
const RULES: [PlaceKind, number, string, string[]][] = [
  ["station", 0.6, "railway", ["station", "halt"]],
  ["peak", 1.2, "natural", ["peak", "hill", "volcano", "saddle"]],
  ["beach", 1.3, "natural", ["beach"]],
  ["water", 0.8, "natural", ["water"]],
  ["water", 0.8, "landuse", ["reservoir"]],
  ["water", 1.2, "waterway", ["waterfall"]],
  ["park", 1.2, "leisure", ["park"]],
  ["park", 0.6, "leisure", ["garden", "nature_reserve", "common"]],
  ["park", 0.5, "landuse", ["recreation_ground", "village_green", "cemetery"]],
  ["forest", 0.8, "landuse", ["forest"]],
  ["forest", 0.8, "natural", ["wood"]],
  ["bridge", 0.6, "man_made", ["bridge"]],
  ["museum", 0.9, "tourism", ["museum"]],
  ["worship", 0.5, "amenity", ["place_of_worship", "monastery"]],
  [
    "monument",
    1.2,
    "historic",
    ["castle", "monument", "city_gate", "fort", "palace"],
  ],
  [
    "monument",
    0.7,
    "historic",
    ["ruins", "tower", "manor", "archaeological_site"],
  ],
  ["square", 0.9, "place", ["square"]],
  ["square", 0.4, "amenity", ["marketplace"]],
  ["viewpoint", 1.1, "tourism", ["viewpoint"]],
  ["viewpoint", 0.8, "natural", ["cape"]],
  ["sports", 0.9, "leisure", ["stadium"]],
  ["attraction", 1, "tourism", ["attraction", "zoo", "aquarium", "theme_park"]],
  [
    "attraction",
    0.7,
    "man_made",
    ["lighthouse", "windmill", "observatory", "tower", "pier"],
  ],
  [
    "attraction",
    0.5,
    "amenity",
    ["townhall", "theatre", "fountain", "planetarium"],
  ],
  ["monument", 0.2, "historic", ["memorial"]],
  ["monument", 0.1, "tourism", ["artwork"]],
  ["water", 0.3, "natural", ["spring"]],
  ["park", 0.1, "leisure", ["playground", "dog_park"]],
  [
    "sports",
    0.2,
    "leisure",
    ["sports_centre", "track", "golf_course", "marina", "water_park"],
  ],
  ["education", 0.5, "amenity", ["university"]],
  ["education", 0.1, "amenity", ["college", "school", "library"]],
  ["station", 0.3, "amenity", ["ferry_terminal", "bus_station"]],
  ["district", 1, "place", ["city", "town", "village", "suburb"]],
  ["district", 0.6, "place", ["quarter", "neighbourhood", "hamlet", "island"]],
  ["district", 0.2, "place", ["locality"]],
  ["food", 0.6, "tourism", ["alpine_hut"]],
  [
    "food",
    0,
    "amenity",
    ["cafe", "restaurant", "pub", "biergarten", "ice_cream"],
  ],
  ["food", 0, "shop", ["bakery"]],
];

/** A city has thousands of these, each named after a person. */
const PLAQUE_MEMORIALS = ["stolperstein", "plaque"];

const ENCYCLOPEDIA_NOTABILITY = 0.6;
const ATTRACTION_NOTABILITY = 0.5;
const NOTABILITY_PER_NAME_DOUBLING = 0.3;
const NOTABILITY_PER_RADIUS_DOUBLING = 0.35;
const REFERENCE_RADIUS_M = 100;
const MAX_SIZE_NOTABILITY = 1.2;

interface PlaceClass {
  kind: PlaceKind;
  baseNotability: number;
}

export const STREET_CLASS: PlaceClass = {
  kind: "street",
  baseNotability: -0.3,
};

/** Returns `null` for a feature that nobody would route past on purpose. */
export function classifyPlace(tags: OsmTags): PlaceClass | null {
  if (PLAQUE_MEMORIALS.includes(tags.memorial ?? tags["memorial:type"] ?? "")) {
    return null;
  }
  const rule = RULES.find(([, , key, values]) =>
    values.includes(tags[key] ?? ""),
  );
  if (rule) return { kind: rule[0], baseNotability: rule[1] };
  if (tags.highway === "pedestrian" && (tags.area === "yes" || tags.type)) {
    return { kind: "square", baseNotability: 0.5 };
  }
  if (tags.wikipedia && (tags.building || tags.area === "yes")) {
    return { kind: "attraction", baseNotability: 0.1 };
  }
  return null;
}

/** Estimates fame from what mappers add to well-known places: articles, translations and size. */
export function getNotability(
  { baseNotability }: PlaceClass,
  tags: OsmTags,
  nameCount: number,
  radiusM: number,
): number {
  return (
    baseNotability +
    (tags.wikipedia || tags.wikidata ? ENCYCLOPEDIA_NOTABILITY : 0) +
    (tags.tourism === "attraction" ? ATTRACTION_NOTABILITY : 0) +
    NOTABILITY_PER_NAME_DOUBLING * Math.log2(nameCount) +
    Math.min(
      MAX_SIZE_NOTABILITY,
      NOTABILITY_PER_RADIUS_DOUBLING *
        Math.log2(1 + radiusM / REFERENCE_RADIUS_M),
    )
  );
}
