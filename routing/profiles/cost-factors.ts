/** How much each activity dislikes a metre of a way. A factor of 1 is a park path. */
import type { RoutePreferences } from "@roundway/core/schemas/build-request";
import type { ActivityType } from "@roundway/core/schemas/fields";
import {
  BESIDE_MAJOR_ROAD,
  DISCOURAGED,
  getProfile,
  getRoadClass,
  getSurface,
  GREEN,
  HAS_CYCLE_FACILITY,
  HAS_SIDEWALK,
  isMajorRoad,
  isStreet,
  isUnpaved,
  LIT,
  RoadClass,
  Surface,
  TUNNEL,
  UNLIT,
} from "./attributes";

type ActivityFactors = Record<ActivityType, number>;

const CLASS_FACTORS: Record<RoadClass, ActivityFactors> = {
  [RoadClass.Path]: { run: 1, walk: 1, ride: 1.2 },
  [RoadClass.Footway]: { run: 1, walk: 1, ride: 1.5 },
  [RoadClass.Sidewalk]: { run: 1.12, walk: 1.12, ride: 1.6 },
  [RoadClass.Crossing]: { run: 1.25, walk: 1.25, ride: 1.4 },
  [RoadClass.Cycleway]: { run: 1.1, walk: 1.2, ride: 0.9 },
  [RoadClass.Pedestrian]: { run: 1.05, walk: 0.95, ride: 1.5 },
  [RoadClass.Steps]: { run: 6, walk: 1.8, ride: 40 },
  [RoadClass.Track]: { run: 1, walk: 1, ride: 1.05 },
  [RoadClass.Driveway]: { run: 2.4, walk: 2.4, ride: 3 },
  [RoadClass.Service]: { run: 1.3, walk: 1.3, ride: 1.4 },
  [RoadClass.Residential]: { run: 1.1, walk: 1.1, ride: 1.1 },
  [RoadClass.Unclassified]: { run: 1.25, walk: 1.3, ride: 1.05 },
  [RoadClass.Tertiary]: { run: 1.8, walk: 2, ride: 1.35 },
  [RoadClass.Secondary]: { run: 5, walk: 5.5, ride: 3.8 },
  [RoadClass.Primary]: { run: 6.5, walk: 7, ride: 5 },
  [RoadClass.Trunk]: { run: 10, walk: 10, ride: 10 },
};

const SURFACE_FACTORS: Record<Surface, ActivityFactors> = {
  [Surface.Paved]: { run: 1, walk: 1, ride: 1 },
  [Surface.Cobbled]: { run: 1.05, walk: 1, ride: 1.6 },
  [Surface.Gravel]: { run: 1, walk: 1, ride: 1.4 },
  [Surface.Natural]: { run: 1.08, walk: 1.03, ride: 2.4 },
};

const BESIDE_MAJOR_ROAD_FACTORS: ActivityFactors = {
  run: 1.45,
  walk: 1.5,
  ride: 1.2,
};
const NOT_GREEN_FACTORS: ActivityFactors = { run: 1.45, walk: 1.45, ride: 1.3 };
const SIDEWALK_FACTOR = 0.75;
const CYCLE_FACILITY_FACTOR = 0.8;
const DISCOURAGED_FACTOR = 3;
const ROAD_TUNNEL_FACTOR = 5;
const PATH_TUNNEL_FACTOR = 1.8;

const UNPREFERRED_SURFACE_FACTOR = 3;
const TRAILS_PAVED_PATH_FACTOR = 1.7;
const TRAILS_STREET_FACTOR = 2.1;
const PRESUMED_LIT_FACTOR = 1.5;
const UNLIT_FACTOR = 3.5;
const AVOIDED_STEPS_FACTOR = 60;

function getBaseFactor(attributes: number, activity: ActivityType): number {
  const roadClass = getRoadClass(attributes);
  let factor = CLASS_FACTORS[roadClass][activity];
  if (activity === "ride") {
    if (attributes & HAS_CYCLE_FACILITY && roadClass !== RoadClass.Cycleway) {
      factor *= CYCLE_FACILITY_FACTOR;
    }
  } else if (attributes & HAS_SIDEWALK && roadClass >= RoadClass.Tertiary) {
    factor *= SIDEWALK_FACTOR;
  }
  if (!(attributes & GREEN) || isMajorRoad(attributes)) {
    factor *= NOT_GREEN_FACTORS[activity];
  }
  if (attributes & BESIDE_MAJOR_ROAD) {
    factor *= BESIDE_MAJOR_ROAD_FACTORS[activity];
  }
  if (attributes & DISCOURAGED[getProfile(activity)]) {
    factor *= DISCOURAGED_FACTOR;
  }
  if (attributes & TUNNEL) {
    factor *=
      roadClass >= RoadClass.Driveway ? ROAD_TUNNEL_FACTOR : PATH_TUNNEL_FACTOR;
  }
  return factor;
}

function getSurfaceFactor(
  attributes: number,
  activity: ActivityType,
  preference: RoutePreferences["surface"],
): number {
  const factor = SURFACE_FACTORS[getSurface(attributes)][activity];
  if (preference === "trails") {
    if (isUnpaved(attributes)) return 1;
    return (
      factor *
      (isStreet(attributes) ? TRAILS_STREET_FACTOR : TRAILS_PAVED_PATH_FACTOR)
    );
  }
  return preference === "paved" && isUnpaved(attributes)
    ? factor * UNPREFERRED_SURFACE_FACTOR
    : factor;
}

/** Streets and sidewalks without a `lit` tag are presumed lit; paths without one are not. */
function getLightingFactor(attributes: number): number {
  if (attributes & LIT) return 1;
  const isAlongStreet =
    isStreet(attributes) ||
    [RoadClass.Sidewalk, RoadClass.Crossing].includes(getRoadClass(attributes));
  return isAlongStreet && !(attributes & UNLIT)
    ? PRESUMED_LIT_FACTOR
    : UNLIT_FACTOR;
}

export function getCostFactor(
  attributes: number,
  activity: ActivityType,
  { surface, preferLit, avoidSteps }: RoutePreferences,
): number {
  const isAvoidedSteps =
    avoidSteps && getRoadClass(attributes) === RoadClass.Steps;
  return (
    getBaseFactor(attributes, activity) *
    getSurfaceFactor(attributes, activity, surface) *
    (preferLit ? getLightingFactor(attributes) : 1) *
    (isAvoidedSteps ? AVOIDED_STEPS_FACTOR : 1)
  );
}
