import type { OsmTags } from "../osm/osm-visitor";
import { HAS_CYCLE_FACILITY, HAS_SIDEWALK, LIT, UNLIT } from "./attributes";
import { hasTagValue } from "./tag-values";

const SIDE_SUFFIXES = ["", ":both", ":left", ":right"];
export const CYCLEWAY_KEYS = SIDE_SUFFIXES.map((side) => `cycleway${side}`);
const SIDEWALK_KEYS = SIDE_SUFFIXES.map((side) => `sidewalk${side}`);
const CYCLEWAY_VALUES = ["lane", "track", "opposite_lane", "opposite_track"];
const SIDEWALK_VALUES = ["yes", "both", "left", "right"];

/** Returns the flags for a way's own lighting, sidewalk and cycle lane. */
export function parseFacilities(tags: OsmTags): number {
  let flags = 0;
  if (tags.lit) flags |= hasTagValue(tags.lit, ["no", "disused"]) ? UNLIT : LIT;
  if (SIDEWALK_KEYS.some((key) => hasTagValue(tags[key], SIDEWALK_VALUES))) {
    flags |= HAS_SIDEWALK;
  }
  if (
    tags.bicycle === "designated" ||
    tags.bicycle_road === "yes" ||
    tags.cyclestreet === "yes" ||
    CYCLEWAY_KEYS.some((key) => hasTagValue(tags[key], CYCLEWAY_VALUES))
  ) {
    flags |= HAS_CYCLE_FACILITY;
  }
  return flags;
}
