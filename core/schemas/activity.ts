import { z } from "zod";
import {
  activityTypeSchema,
  createPolylineSchema,
  createTextSchema,
  defaultToNull,
  heartRateSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from "./fields";
import { syncedRecordSchema } from "./sync";
import { MAX_TRACK_CHUNK_COUNT, trackVersionSchema } from "./track";

export const MAX_ACTIVITY_SEC = 7 * 24 * 3600;
export const MAX_ACTIVITY_M = 3_000_000;

export const BEST_EFFORT_KINDS = [
  "1k",
  "mile",
  "5k",
  "10k",
  "half",
  "marathon",
] as const;
export type BestEffortKind = (typeof BEST_EFFORT_KINDS)[number];

export const activitySchema = syncedRecordSchema.extend({
  routeId: defaultToNull(idSchema),
  /** The name of the route at the time of the workout. */
  name: defaultToNull(nameSchema),
  type: activityTypeSchema,
  state: z.enum(["recording", "paused", "finished", "discarded"]),
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  /** Local time minus UTC where the activity started; it fixes the local start date. */
  utcOffsetMin: z.int().min(-840).max(840).default(0),
  movingSec: z.int().min(0).max(MAX_ACTIVITY_SEC),
  distanceM: z.number().min(0).max(MAX_ACTIVITY_M),
  climbM: z.number().nonnegative(),
  avgSpeedMps: z.number().nonnegative(),
  maxSpeedMps: z.number().nonnegative(),
  avgHr: defaultToNull(heartRateSchema),
  maxHr: defaultToNull(heartRateSchema),
  kcal: z.number().nonnegative(),
  source: z.enum(["app", "healthImport"]),
  externalId: defaultToNull(createTextSchema(200)),
  /** The fastest moving time over each standard distance, so that statistics need no track. */
  bestEffortsSec: z
    .partialRecord(z.enum(BEST_EFFORT_KINDS), z.number().positive())
    .default({}),
  /** A simplified trace for thumbnails. */
  previewPolyline: defaultToNull(createPolylineSchema(4000)),
  trackChunkCount: z.int().min(0).max(MAX_TRACK_CHUNK_COUNT).default(0),
  trackVersion: trackVersionSchema,
});
export type Activity = z.infer<typeof activitySchema>;
