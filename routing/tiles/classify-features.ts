import type {
  AreaLayer,
  LineLayer,
  PointLayer,
} from "@roundway/core/tiles/tile-schema";
import type { OsmTags } from "../osm/osm-visitor";
import { isTagSet } from "../profiles/tag-values";

/** A layer and the lowest map zoom that shows the feature. */
export type Classification<Layer> = readonly [layer: Layer, minZoom: number];

/** A tag key, its space-separated values, and the result for those tags. */
type TagRule<Result> = readonly [key: string, values: string, result: Result];

/** Returns a lookup in which the key that appears first in `rules` takes precedence. */
function createTagLookup<Result>(
  rules: readonly TagRule<Result>[],
): (tags: OsmTags) => Result | undefined {
  const resultsByKey = new Map<string, Map<string | undefined, Result>>();
  for (const [key, values, result] of rules) {
    const results = resultsByKey.get(key) ?? new Map();
    for (const value of values.split(" ")) results.set(value, result);
    resultsByKey.set(key, results);
  }
  return (tags) => {
    for (const [key, results] of resultsByKey) {
      const result = results.get(tags[key]);
      if (result !== undefined) return result;
    }
    return undefined;
  };
}

const lookUpLine = createTagLookup<Classification<LineLayer>>([
  ["highway", "motorway", ["motorway", 7]],
  ["highway", "trunk", ["primary", 8]],
  ["highway", "primary", ["primary", 9]],
  ["highway", "secondary", ["secondary", 10]],
  ["highway", "tertiary", ["tertiary", 11]],
  ["highway", "motorway_link", ["ramp", 13]],
  ["highway", "trunk_link primary_link secondary_link", ["street", 13]],
  ["highway", "tertiary_link unclassified road", ["street", 13]],
  ["highway", "residential living_street", ["street", 13]],
  ["highway", "pedestrian", ["pedestrian", 13]],
  ["highway", "service busway raceway", ["service", 15]],
  ["highway", "track", ["track", 13]],
  ["highway", "cycleway", ["cycleway", 13]],
  ["highway", "path footway bridleway", ["path", 14]],
  ["highway", "steps", ["steps", 14]],
  ["railway", "rail narrow_gauge light_rail funicular", ["rail", 12]],
  ["waterway", "river canal", ["river", 10]],
  ["waterway", "stream", ["stream", 14]],
  ["aeroway", "runway", ["runway", 11]],
  ["man_made", "pier breakwater groyne", ["pier", 15]],
]);

const lookUpArea = createTagLookup<AreaLayer>([
  ["natural", "water", "water"],
  ["natural", "wood", "wood"],
  ["natural", "scrub heath grassland wetland fell", "grass"],
  ["natural", "beach sand dune", "sand"],
  ["natural", "bare_rock scree shingle glacier", "rock"],
  ["waterway", "riverbank dock", "water"],
  ["leisure", "park garden common golf_course dog_park", "park"],
  ["leisure", "recreation_ground nature_reserve", "park"],
  ["leisure", "pitch track playground", "pitch"],
  ["leisure", "stadium sports_centre", "grass"],
  ["landuse", "reservoir", "water"],
  ["landuse", "forest", "wood"],
  ["landuse", "recreation_ground village_green", "park"],
  ["landuse", "grass meadow cemetery allotments orchard vineyard", "grass"],
  ["landuse", "farmland", "farmland"],
  ["landuse", "residential commercial retail", "residential"],
  ["landuse", "industrial railway port quarry military", "industrial"],
  ["amenity", "grave_yard", "grass"],
  ["amenity", "university college school hospital", "campus"],
  ["aeroway", "aerodrome", "industrial"],
  ["man_made", "pier breakwater bridge", "plaza"],
]);

const lookUpPoint = createTagLookup<Classification<PointLayer>>([
  ["natural", "peak volcano hill", ["peak", 14]],
  ["natural", "bay strait water", ["waterName", 14]],
  ["natural", "wood beach", ["parkName", 16]],
  ["leisure", "park garden nature_reserve golf_course", ["parkName", 17]],
  ["leisure", "stadium", ["landmark", 15]],
  ["landuse", "forest cemetery recreation_ground", ["parkName", 17]],
  ["landuse", "reservoir", ["waterName", 17]],
  ["railway", "station", ["landmark", 15]],
  ["tourism", "zoo", ["parkName", 15]],
  ["tourism", "museum attraction viewpoint", ["landmark", 17]],
  ["historic", "castle monument fort city_gate", ["landmark", 17]],
  ["amenity", "drinking_water", ["drinkingWater", 17]],
  ["amenity", "toilets", ["toilets", 17]],
]);

const lookUpSettlement = createTagLookup<Classification<PointLayer>>([
  ["place", "city", ["city", 6]],
  ["place", "town", ["town", 9]],
  ["place", "village", ["village", 12]],
  ["place", "hamlet", ["village", 14]],
  ["place", "borough", ["district", 11]],
  ["place", "suburb", ["district", 12]],
  ["place", "quarter", ["district", 13]],
  ["place", "neighbourhood", ["neighbourhood", 14]],
]);

const NOTABLE_LANDMARK_MIN_ZOOM = 16;
const TUNNEL_MIN_ZOOM = 13;
const PATH_LAYERS = new Set<LineLayer>(["path", "cycleway", "steps"]);
/** These run beside or across a street that is drawn already. */
const ROADSIDE_PATHS = new Set(["sidewalk", "crossing", "traffic_island"]);
const MINOR_SERVICES = new Set(["driveway", "parking_aisle", "drive-through"]);

function isPrivate(tags: OsmTags): boolean {
  const access = tags.foot ?? tags.access;
  return access === "private" || access === "customers";
}

export function classifyLine(
  tags: OsmTags,
): Classification<LineLayer> | undefined {
  const classification = lookUpLine(tags);
  if (!classification || tags.area === "yes" || isTagSet(tags.indoor)) {
    return undefined;
  }
  const [layer, minZoom] = classification;
  if (layer === "rail" && tags.service) return undefined;
  if (MINOR_SERVICES.has(tags.service ?? "")) return undefined;
  if (PATH_LAYERS.has(layer)) {
    const isRoadside = ROADSIDE_PATHS.has(tags.footway ?? tags.cycleway ?? "");
    if (isPrivate(tags) || (isRoadside && !isTagSet(tags.bridge))) {
      return undefined;
    }
  }
  if (isTagSet(tags.tunnel) && tags.tunnel !== "building_passage") {
    const isRoad =
      tags.highway && layer !== "service" && !PATH_LAYERS.has(layer);
    return isRoad
      ? ["tunnel", Math.min(minZoom + 2, TUNNEL_MIN_ZOOM)]
      : undefined;
  }
  return layer === "path" && tags.bicycle === "designated"
    ? lookUpLine({ highway: "cycleway" })
    : classification;
}

export function classifyArea(tags: OsmTags): AreaLayer | undefined {
  if (tags.location === "underground" || isTagSet(tags.tunnel)) {
    return undefined;
  }
  if (isTagSet(tags.building)) return "building";
  if (tags.highway === "pedestrian" || tags.highway === "footway") {
    const isFilled = tags.area === "yes" || tags.type === "multipolygon";
    return isFilled ? "plaza" : lookUpArea(tags);
  }
  return lookUpArea(tags);
}

/** Classifies the label or icon of a node or an area. */
export function classifyPoint(
  tags: OsmTags,
): Classification<PointLayer> | undefined {
  const classification = lookUpPoint(tags);
  if (!classification) return undefined;
  const [layer, minZoom] = classification;
  if (layer === "drinkingWater" || layer === "toilets") {
    return isPrivate(tags) ? undefined : classification;
  }
  if (!tags.name) return undefined;
  if (tags.station === "subway") return [layer, NOTABLE_LANDMARK_MIN_ZOOM];
  return layer === "landmark" && tags.wikidata
    ? [layer, Math.min(minZoom, NOTABLE_LANDMARK_MIN_ZOOM)]
    : classification;
}

/** Classifies a node. A settlement is labelled at its node only, since its boundary repeats the name. */
export function classifyNode(
  tags: OsmTags,
): Classification<PointLayer> | undefined {
  return (tags.name && lookUpSettlement(tags)) || classifyPoint(tags);
}
