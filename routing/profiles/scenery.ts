import type { OsmTags } from "../osm/osm-visitor";
import { hasTagValue, isTagSet } from "./tag-values";

export type SceneryKind = "vegetation" | "water";

const GREEN_LEISURES = ["park", "nature_reserve", "common"];
const GREEN_LANDUSES = [
  "forest",
  "meadow",
  "recreation_ground",
  "village_green",
  "vineyard",
  "orchard",
];
const GREEN_NATURALS = [
  "wood",
  "heath",
  "grassland",
  "scrub",
  "fell",
  "wetland",
  "beach",
];
const UTILITY_WATERS = ["wastewater", "basin", "ditch", "drain"];

export function parseAreaScenery(tags: OsmTags): SceneryKind | null {
  if (
    tags.natural === "water" ||
    tags.waterway === "riverbank" ||
    tags.landuse === "reservoir"
  ) {
    return hasTagValue(tags.water, UTILITY_WATERS) || isTagSet(tags.covered)
      ? null
      : "water";
  }
  return hasTagValue(tags.leisure, GREEN_LEISURES) ||
    hasTagValue(tags.landuse, GREEN_LANDUSES) ||
    hasTagValue(tags.natural, GREEN_NATURALS)
    ? "vegetation"
    : null;
}

/** Returns whether a way is a coastline, or a river or canal above ground. */
export function isWaterLine(tags: OsmTags): boolean {
  return (
    tags.natural === "coastline" ||
    (hasTagValue(tags.waterway, ["river", "canal"]) && !isTagSet(tags.tunnel))
  );
}
