import type { OsmTags } from "../osm/osm-visitor";
import { Access, parseWayAccess } from "./access";
import {
  BRIDGE,
  DISCOURAGED,
  FORWARD_ACCESS,
  PROFILES,
  ROUNDABOUT,
  SURFACE_SHIFT,
  TUNNEL,
} from "./attributes";
import { parseDifficulty } from "./difficulty";
import { parseFacilities } from "./facilities";
import { isRoundabout, parseDirections } from "./oneway";
import { parseRoadClass } from "./road-class";
import { parseSurface } from "./surface";
import { isTagSet } from "./tag-values";

/** Returns a way's attribute word, or `null` if the way is no road or path. */
export function parseWayAttributes(tags: OsmTags): number | null {
  const roadClass = parseRoadClass(tags);
  if (roadClass === null) return null;
  let attributes =
    roadClass |
    (parseSurface(tags, roadClass) << SURFACE_SHIFT) |
    parseFacilities(tags);
  if (isTagSet(tags.bridge)) attributes |= BRIDGE;
  if (isTagSet(tags.tunnel)) attributes |= TUNNEL;
  if (isRoundabout(tags)) attributes |= ROUNDABOUT;
  for (const profile of PROFILES) {
    const access: Access = Math.max(
      parseWayAccess(tags, profile),
      parseDifficulty(tags, profile),
    );
    if (access === Access.Closed) continue;
    attributes |= FORWARD_ACCESS[profile] * parseDirections(tags, profile);
    if (access === Access.Discouraged) attributes |= DISCOURAGED[profile];
  }
  return attributes;
}
