import { z } from "zod";
import { activityTypeSchema, createTextSchema, latLngSchema } from "./fields";
import { MAX_SNAP_POINT_COUNT } from "./route";

export const MIN_TARGET_KM = 0.5;
export const MAX_TARGET_KM = 50;
export const MIN_SNAP_POINT_COUNT = 2;
export const ROUTE_OPTION_COUNT = 5;

export const targetKmSchema = z.number().min(MIN_TARGET_KM).max(MAX_TARGET_KM);

export const routePreferencesSchema = z.object({
  hills: z.enum(["flat", "any", "hilly"]).default("any"),
  surface: z.enum(["paved", "any", "trails"]).default("any"),
  preferLit: z.boolean().default(false),
  avoidSteps: z.boolean().default(false),
});
export type RoutePreferences = z.infer<typeof routePreferencesSchema>;

const baseRequestSchema = latLngSchema.extend({
  activity: activityTypeSchema,
  /** Equal requests give equal loops; another seed gives other loops. */
  seed: z.int().min(0).max(0xffffffff).default(0),
  preferences: routePreferencesSchema.prefault({}),
});

/** The body of `POST /routes/build`. */
export const buildRequestSchema = z.discriminatedUnion("mode", [
  baseRequestSchema.extend({
    mode: z.literal("auto"),
    targetKm: targetKmSchema,
  }),
  baseRequestSchema.extend({
    mode: z.literal("landmark"),
    targetKm: targetKmSchema,
    landmarkId: createTextSchema(128).min(1),
  }),
  baseRequestSchema.extend({
    mode: z.literal("snap"),
    targetKm: targetKmSchema.optional(),
    points: z
      .array(latLngSchema)
      .min(MIN_SNAP_POINT_COUNT)
      .max(MAX_SNAP_POINT_COUNT),
  }),
]);
export type BuildRequest = z.infer<typeof buildRequestSchema>;
