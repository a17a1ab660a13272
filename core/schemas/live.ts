import { z } from "zod";
import { isWithinBounds } from "../geo/coordinates";
import { decodePolyline } from "../geo/polyline";
import {
  activityTypeSchema,
  defaultToNull,
  emailSchema,
  idSchema,
  type ActivityType,
} from "./fields";
import { routePolylineSchema } from "./route";
import type { User } from "./user";

export const MAX_LIVE_SESSION_HOURS = 6;
export const MAX_INVITE_COUNT = 20;

/** The body of `POST /live-sessions`. */
export const liveSessionRequestSchema = z.object({
  activityId: idSchema,
  activity: activityTypeSchema.default("run"),
  routePolyline: defaultToNull(
    routePolylineSchema.refine(
      (polyline) =>
        decodePolyline(polyline).every((position) =>
          isWithinBounds(position, [-180, -90, 180, 90]),
        ),
      "Expected valid coordinates",
    ),
  ),
});
export type LiveSessionRequest = z.infer<typeof liveSessionRequestSchema>;

/** The query of `DELETE /live-sessions/:id`. */
export const endRequestSchema = z.object({
  reason: z.enum(["finished", "stopped"]).default("stopped"),
});
export type EndRequest = z.infer<typeof endRequestSchema>;
export type EndReason = EndRequest["reason"] | "expired";

export const inviteRequestSchema = z.object({ email: emailSchema });

export interface LiveSession {
  id: string;
  userId: string;
  activityId: string;
  state: "active" | "ended";
  startedAt: string;
  endedAt: string | null;
  /** Names the session's socket and its `/watch` link. */
  channelId: string;
  /** The users who are watching now. */
  watcherIds: string[];
}

/** What an invite discloses about its sender. */
export type Athlete = Pick<User, "id" | "displayName" | "email">;

/** An invite as its recipient sees it. */
export interface ReceivedInvite {
  id: string;
  sessionId: string;
  channelId: string;
  athlete: Athlete;
  activity: ActivityType;
}

/** An invite as its sender sees it: the same whether the address has no account, declined it or blocks the sender. */
export interface SentInvite {
  id: string;
  email: string;
  isWatching: boolean;
  /** In `limited`, the sender has reached the daily limit of e-mails to this address. */
  mailFailure: "failed" | "limited" | null;
}

/** True if the recipient got no e-mail and is not watching, so may not know of the invite. */
export function isUndelivered({
  isWatching,
  mailFailure,
}: SentInvite): boolean {
  return !isWatching && mailFailure !== null;
}

export function getAthleteName({ displayName, email }: Athlete): string {
  return displayName || email;
}

export function getWatchPath(channelId: string): string {
  return `/watch/${channelId}`;
}
