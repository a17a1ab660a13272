import type { OsmTags } from "../osm/osm-visitor";
import { Access, hasExplicitPermission, parseAccessTags } from "./access";
import { getAccessMask, PROFILES, type Profile } from "./attributes";
import { hasTagValue, isTagSet } from "./tag-values";

const SOLID_BARRIERS = [
  "fence",
  "wall",
  "hedge",
  "retaining_wall",
  "city_wall",
  "debris",
];
const BLOCKING_BARRIERS: Record<Profile, readonly string[]> = {
  foot: SOLID_BARRIERS,
  bicycle: [
    ...SOLID_BARRIERS,
    "stile",
    "kissing_gate",
    "turnstile",
    "full-height_turnstile",
  ],
};

function isBlocked(tags: OsmTags, profile: Profile): boolean {
  // The access tags of a crossing node describe the crossing, not the road through it.
  const isCrossing = tags.highway === "crossing" || tags.crossing !== undefined;
  if (isCrossing && !isTagSet(tags.barrier)) return false;
  return (
    tags.locked === "yes" ||
    tags.highway === "elevator" ||
    parseAccessTags(tags, profile) === Access.Closed ||
    (hasTagValue(tags.barrier, BLOCKING_BARRIERS[profile]) &&
      !hasExplicitPermission(tags, profile))
  );
}

/** Returns the access flags of the profiles that cannot pass a node. */
export function parseBlockedAccess(tags: OsmTags): number {
  let flags = 0;
  for (const profile of PROFILES) {
    if (isBlocked(tags, profile)) flags |= getAccessMask(profile);
  }
  return flags;
}
