import { z } from "zod";
import {
  defaultToNull,
  heartRateSchema,
  latLngSchema,
  timestampSchema,
} from "./fields";

/** About 50 kB of JSON, which uploads within the 10 s timeout at 50 kbit/s. */
export const TRACK_CHUNK_POINT_COUNT = 300;
export const MAX_TRACK_CHUNK_POINT_COUNT = 1000;
export const MAX_TRACK_CHUNK_COUNT = 2100;

const trackPointSchema = latLngSchema.extend({
  t: timestampSchema,
  altM: defaultToNull(z.number()),
  speedMps: defaultToNull(z.number().nonnegative()),
  hr: defaultToNull(heartRateSchema),
  accuracyM: z.number().nonnegative(),
  /** The activity's distance up to this point. */
  distanceM: z.number().nonnegative().default(0),
  /** The activity's moving time up to this point. */
  movingSec: z.number().nonnegative().default(0),
  /** Increases after each manual pause. No line joins points of different segments. */
  segmentIndex: z.int().nonnegative().default(0),
});
export type TrackPoint = z.infer<typeof trackPointSchema>;

/** Increases when a track is rewritten, which invalidates the copies on other devices. */
export const trackVersionSchema = z.int32().nonnegative().default(0);

/** The body and reply of `/activities/:id/track-chunks/:index`. */
export const trackChunkSchema = z.object({
  points: z.array(trackPointSchema).min(1).max(MAX_TRACK_CHUNK_POINT_COUNT),
  trackVersion: trackVersionSchema,
});
export type TrackChunk = z.infer<typeof trackChunkSchema>;

/** An element of the reply of `GET /tracks`: the server has chunks 0 to `chunkCount` - 1 in at least `trackVersion`. */
export interface StoredTrack {
  activityId: string;
  trackVersion: number;
  chunkCount: number;
}
