import type { OsmTags } from "./osm-visitor";

const AREA_KEYS = [
  "building",
  "landuse",
  "leisure",
  "amenity",
  "tourism",
  "historic",
  "place",
  "water",
  "man_made",
  "aeroway",
];
const LINEAR_NATURAL_VALUES = ["coastline", "cliff", "ridge", "tree_row"];
const AREA_WATERWAY_VALUES = ["riverbank", "dock"];

/** Tells whether a closed way with `tags` is a surface rather than a line. */
export function hasAreaTags(tags: OsmTags): boolean {
  if (tags.area !== undefined) return tags.area !== "no";
  return (
    AREA_KEYS.some((key) => tags[key] !== undefined) ||
    (tags.natural !== undefined &&
      !LINEAR_NATURAL_VALUES.includes(tags.natural)) ||
    AREA_WATERWAY_VALUES.includes(tags.waterway ?? "")
  );
}
