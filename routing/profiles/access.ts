import type { OsmTags } from "../osm/osm-visitor";
import type { Profile } from "./attributes";
import { hasTagValue } from "./tag-values";

/** In ascending order of restriction. */
export enum Access {
  Open,
  Discouraged,
  Closed,
}

const ACCESS_KEYS: Record<Profile, readonly string[]> = {
  foot: ["foot", "access"],
  bicycle: ["bicycle", "vehicle", "access"],
};
const OPEN_VALUES = [
  "yes",
  "designated",
  "official",
  "permissive",
  "destination",
];
const CLOSED_VALUES = [
  "no",
  "private",
  "permit",
  "military",
  "emergency",
  "restricted",
  "residents",
  "customers",
  "delivery",
];
const DISCOURAGED_VALUES: Record<Profile, readonly string[]> = {
  foot: ["use_sidepath", "discouraged"],
  bicycle: [
    "use_sidepath",
    "discouraged",
    "dismount",
    "agricultural",
    "forestry",
  ],
};

/** The `highway` values that are closed unless the profile's own key opens them. */
const CLOSED_HIGHWAYS: Record<Profile, readonly string[]> = {
  foot: ["motorway", "motorway_link"],
  bicycle: [
    "motorway",
    "motorway_link",
    "footway",
    "pedestrian",
    "bridleway",
    "steps",
  ],
};

/** The most specific key of a node or a way that grants or denies access decides. */
export function parseAccessTags(tags: OsmTags, profile: Profile): Access {
  let access = Access.Open;
  for (const key of ACCESS_KEYS[profile]) {
    if (hasTagValue(tags[key], OPEN_VALUES)) break;
    if (hasTagValue(tags[key], CLOSED_VALUES)) return Access.Closed;
    if (hasTagValue(tags[key], DISCOURAGED_VALUES[profile])) {
      access = Access.Discouraged;
    }
  }
  return access;
}

/** Returns whether the `foot` or `bicycle` key itself grants access. */
export function hasExplicitPermission(
  tags: OsmTags,
  profile: Profile,
): boolean {
  return hasTagValue(tags[profile], OPEN_VALUES);
}

export function parseWayAccess(tags: OsmTags, profile: Profile): Access {
  const needsPermission =
    tags.motorroad === "yes" ||
    hasTagValue(
      tags.highway,
      CLOSED_HIGHWAYS[tags.bicycle === "dismount" ? "foot" : profile],
    );
  return needsPermission && !hasExplicitPermission(tags, profile)
    ? Access.Closed
    : parseAccessTags(tags, profile);
}
