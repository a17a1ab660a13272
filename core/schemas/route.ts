import { z } from "zod";
import {
  getElevationSampleCount,
  MAX_ELEVATION_M,
  MIN_ELEVATION_M,
} from "../elevation/profile";
import {
  activityTypeSchema,
  createPolylineSchema,
  createTextSchema,
  defaultToNull,
  latLngSchema,
  latSchema,
  lngSchema,
  nameSchema,
  timestampSchema,
} from "./fields";
import { syncedRecordSchema } from "./sync";

/** Snap mode has no target distance, so its loops can exceed the largest target. */
export const MAX_ROUTE_KM = 200;
export const MAX_SNAP_POINT_COUNT = 10;
/** The length limit of an OpenStreetMap tag value. */
export const MAX_MAP_NAME_LENGTH = 255;
const MAX_MANEUVER_COUNT = 2000;

export const ROUTE_MODES = ["auto", "landmark", "snap"] as const;
export type RouteMode = (typeof ROUTE_MODES)[number];

export const routePolylineSchema = createPolylineSchema(200_000);

const maneuverSchema = latLngSchema.extend({
  index: z.int().nonnegative(),
  distanceFromStartM: z.number().nonnegative(),
  instruction: createTextSchema(MAX_MAP_NAME_LENGTH + 100),
  action: z.enum(["left", "right", "straight", "uturn", "arrive"]),
  modifier: z.enum(["slight", "sharp", "keep"]).optional(),
  streetName: createTextSchema(MAX_MAP_NAME_LENGTH).optional(),
  roundaboutExit: z.int().positive().optional(),
});
export type Maneuver = z.infer<typeof maneuverSchema>;
const maneuverListSchema = z.array(maneuverSchema).max(MAX_MANEUVER_COUNT);

export const WAY_TYPES = [
  "path",
  "cycleway",
  "street",
  "majorRoad",
  "steps",
] as const;
export type WayType = (typeof WAY_TYPES)[number];

const shareSchema = z.number().min(0).max(1);

/** Shares of a route's length. The `wayTypeShares` sum to 1. */
const compositionSchema = z.object({
  greenShare: shareSchema,
  unpavedShare: shareSchema,
  litShare: shareSchema,
  wayTypeShares: z.record(z.enum(WAY_TYPES), shareSchema),
});
export type RouteComposition = z.infer<typeof compositionSchema>;

export const routeSchema = syncedRecordSchema.extend({
  name: nameSchema,
  mode: z.enum(ROUTE_MODES),
  shape: z.enum(["loop", "outAndBack"]).default("loop"),
  activity: activityTypeSchema,
  startLat: latSchema,
  startLng: lngSchema,
  targetKm: z.number().positive().max(MAX_ROUTE_KM),
  actualKm: z.number().positive().max(MAX_ROUTE_KM),
  polyline: routePolylineSchema,
  elevations: z
    .array(z.number().min(MIN_ELEVATION_M).max(MAX_ELEVATION_M))
    .min(2)
    .max(getElevationSampleCount(MAX_ROUTE_KM * 1000)),
  climbM: z.number().nonnegative(),
  maxGradePct: z.number().nonnegative(),
  /** The duration at the activity's default pace. */
  estimatedSec: defaultToNull(z.int().nonnegative()),
  maneuvers: maneuverListSchema,
  /** The maneuvers of the same line in the opposite direction; `null` where that is illegal. */
  reverseManeuvers: defaultToNull(maneuverListSchema),
  composition: defaultToNull(compositionSchema),
  /** The snapped taps in Snap mode, or the point that reaches the landmark. */
  waypoints: z.array(latLngSchema).max(MAX_SNAP_POINT_COUNT).default([]),
  landmarkName: defaultToNull(createTextSchema(MAX_MAP_NAME_LENGTH)),
  createdAt: timestampSchema,
  saved: z.boolean(),
});
export type Route = z.infer<typeof routeSchema>;
