import { z } from "zod";
import {
  defaultToNull,
  heartRateSchema,
  latLngSchema,
  timestampSchema,
  type ActivityType,
} from "./fields";
import type { Athlete, EndReason, ReceivedInvite, SentInvite } from "./live";

/** WebSocket close codes. Those above 4000 end in the HTTP status with the same meaning. */
export const CLOSE_CODES = {
  ended: 1000,
  shutdown: 1001,
  invalidFrame: 4400,
  unauthorized: 4401,
  forbidden: 4403,
  notFound: 4404,
  timeout: 4408,
  rateLimited: 4429,
  unavailable: 4503,
} as const;

const MAX_METRIC_VALUE = 1e8;
const metricSchema = z.number().min(0).max(MAX_METRIC_VALUE);

/** The session is that of the socket, so a `sessionId` in the frame is ignored. */
const liveUpdateSchema = latLngSchema.extend({
  /** The time on the athlete's device. It identifies the update within its session. */
  t: timestampSchema,
  distanceM: metricSchema,
  /** The workout's timer, which stops during a pause. */
  elapsedSec: metricSchema,
  paceSecPerKm: defaultToNull(metricSchema),
  hr: defaultToNull(heartRateSchema),
  paused: z.boolean().default(false),
});
export type LiveUpdate = z.infer<typeof liveUpdateSchema>;

export const clientFrameSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("auth"), token: z.string() }),
  z.object({ type: z.literal("ping") }),
  liveUpdateSchema.extend({ type: z.literal("update") }),
]);
export type ClientFrame = z.infer<typeof clientFrameSchema>;

export interface RelayedUpdate extends LiveUpdate {
  sessionId: string;
  /** The time since the server received the update, which no device's clock affects. */
  ageMs: number;
}

export interface ChannelDescription {
  athlete: Athlete;
  activity: ActivityType;
  /** `null` for the session's owner. */
  inviteId: string | null;
}

export type ChannelFrame =
  | (ChannelDescription & {
      type: "snapshot";
      routePolyline: string | null;
      trailPolyline: string;
      latestUpdate: RelayedUpdate | null;
    })
  | (RelayedUpdate & { type: "update" })
  /** Only the owner receives `invites`. */
  | { type: "watchers"; watcherCount: number; invites?: SentInvite[] }
  | { type: "ended"; reason: EndReason };

export type InboxFrame =
  | { type: "snapshot"; invites: ReceivedInvite[] }
  | (ReceivedInvite & { type: "invite" });

export type ServerFrame = ChannelFrame | InboxFrame | { type: "pong" };
