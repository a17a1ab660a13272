import type { OsmTags } from "../osm/osm-visitor";
import { Directions, type Profile } from "./attributes";
import { CYCLEWAY_KEYS } from "./facilities";
import { hasTagValue } from "./tag-values";

const DIRECTIONS_BY_ONEWAY = new Map<string | undefined, Directions>([
  ["yes", Directions.Forward],
  ["true", Directions.Forward],
  ["1", Directions.Forward],
  ["-1", Directions.Backward],
  ["no", Directions.Both],
]);

export function isRoundabout(tags: OsmTags): boolean {
  return tags.junction === "roundabout" || tags.junction === "circular";
}

function hasContraflowCycleway(tags: OsmTags, traffic: Directions): boolean {
  return CYCLEWAY_KEYS.some(
    (key) =>
      tags[key]?.startsWith("opposite") ||
      (!hasTagValue(tags[key], ["no", "separate"]) &&
        (DIRECTIONS_BY_ONEWAY.get(tags[`${key}:oneway`]) ?? traffic) !==
          traffic),
  );
}

export function parseDirections(tags: OsmTags, profile: Profile): Directions {
  const explicit = DIRECTIONS_BY_ONEWAY.get(tags[`oneway:${profile}`]);
  if (explicit || profile === "foot") return explicit ?? Directions.Both;
  const isImpliedOneway = isRoundabout(tags) || tags.highway === "motorway";
  const traffic =
    DIRECTIONS_BY_ONEWAY.get(tags.oneway) ??
    (isImpliedOneway ? Directions.Forward : Directions.Both);
  return traffic === Directions.Both || hasContraflowCycleway(tags, traffic)
    ? Directions.Both
    : traffic;
}
