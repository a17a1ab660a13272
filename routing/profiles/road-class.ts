import type { OsmTags } from "../osm/osm-visitor";
import { RoadClass } from "./attributes";
import { hasTagValue, isTagSet } from "./tag-values";

/** Other values, such as `construction`, `corridor`, `elevator` and `via_ferrata`, are never routed. */
const CLASS_BY_HIGHWAY = new Map<string | undefined, RoadClass>([
  ["path", RoadClass.Path],
  ["bridleway", RoadClass.Path],
  ["footway", RoadClass.Footway],
  ["cycleway", RoadClass.Cycleway],
  ["pedestrian", RoadClass.Pedestrian],
  ["steps", RoadClass.Steps],
  ["track", RoadClass.Track],
  ["service", RoadClass.Service],
  ["living_street", RoadClass.Residential],
  ["residential", RoadClass.Residential],
  ["unclassified", RoadClass.Unclassified],
  ["road", RoadClass.Unclassified],
  ["tertiary", RoadClass.Tertiary],
  ["secondary", RoadClass.Secondary],
  ["primary", RoadClass.Primary],
  ["trunk", RoadClass.Trunk],
  ["motorway", RoadClass.Trunk],
]);

const DRIVEWAY_SERVICES = [
  "driveway",
  "parking_aisle",
  "parking",
  "drive-through",
  "emergency_access",
];

function isNeverRouted(tags: OsmTags): boolean {
  return (
    tags.route === "ferry" ||
    tags.public_transport === "platform" ||
    tags.railway === "platform" ||
    isTagSet(tags.indoor) ||
    isTagSet(tags.conveying) ||
    isTagSet(tags.via_ferrata_scale)
  );
}

/** Returns `null` for a way that is no part of the network, whatever its access tags. */
export function parseRoadClass(tags: OsmTags): RoadClass | null {
  const roadClass = CLASS_BY_HIGHWAY.get(tags.highway?.replace(/_link$/, ""));
  if (roadClass === undefined || isNeverRouted(tags)) return null;
  if (roadClass === RoadClass.Service) {
    return hasTagValue(tags.service, DRIVEWAY_SERVICES)
      ? RoadClass.Driveway
      : roadClass;
  }
  if (roadClass > RoadClass.Cycleway) return roadClass;
  const role = tags.footway ?? tags.cycleway ?? tags.path;
  if (role === "crossing" || role === "traffic_island") {
    return RoadClass.Crossing;
  }
  return role === "sidewalk" && roadClass !== RoadClass.Cycleway
    ? RoadClass.Sidewalk
    : roadClass;
}
