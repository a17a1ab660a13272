import type { OsmTags } from "../osm/osm-visitor";
import { Access } from "./access";
import type { Profile } from "./attributes";
import { hasTagValue } from "./tag-values";

const MOUNTAIN_SAC_SCALES = ["mountain_hiking"];
const ALPINE_SAC_SCALES = [
  "demanding_mountain_hiking",
  "alpine_hiking",
  "demanding_alpine_hiking",
  "difficult_alpine_hiking",
];
const POOR_VISIBILITIES = ["bad", "horrible", "no"];
const ROUGH_SMOOTHNESSES = ["horrible", "very_horrible", "impassable"];
const MAX_MTB_SCALE = 1;

/** Restricts a way by its terrain, independently of its legal access. */
export function parseDifficulty(tags: OsmTags, profile: Profile): Access {
  if (hasTagValue(tags.sac_scale, ALPINE_SAC_SCALES)) return Access.Closed;
  if (profile === "bicycle") {
    if (
      hasTagValue(tags.sac_scale, MOUNTAIN_SAC_SCALES) ||
      Number.parseInt(tags["mtb:scale"] ?? "0", 10) > MAX_MTB_SCALE
    ) {
      return Access.Closed;
    }
    if (hasTagValue(tags.smoothness, ROUGH_SMOOTHNESSES)) {
      return Access.Discouraged;
    }
  }
  return hasTagValue(tags.trail_visibility, POOR_VISIBILITIES)
    ? Access.Discouraged
    : Access.Open;
}
