import type { LatLng } from "@roundway/core/geo/coordinates";
import type { EndReason, SentInvite } from "@roundway/core/schemas/live";
import type {
  ChannelDescription,
  LiveUpdate,
  RelayedUpdate,
} from "@roundway/core/schemas/live-frames";
import type { Session } from "../auth/sessions";
import type { Queryable } from "../database/pool";
import { UnauthorizedError } from "../http/api-error";
import { ATHLETE_COLUMN } from "./invites";

/** The payload of a `live_update` notification. */
export interface UpdateEvent {
  /** Increases in commit order within a live session. */
  sequence: number;
  data: Omit<RelayedUpdate, "ageMs">;
}

export interface ChannelState extends ChannelDescription {
  /** `null` while the session is active. */
  endReason: EndReason | null;
  lastSequence: number;
  routePolyline: string | null;
  trail: LatLng[];
  /** Newest first. */
  updates: RelayedUpdate[];
  invites: SentInvite[];
}

interface ChannelLookup {
  exists: boolean;
  /** `null` unless the user may watch. */
  state: ChannelState | null;
}

/**
 * Reads the updates after `afterSequence`; if that is `null`, the route, the trail and the latest update.
 * One statement authorises and reads, so the result holds nothing that was stored after access ended.
 */
export async function readChannel(
  database: Queryable,
  signIn: Session,
  channelId: string,
  afterSequence: number | null,
): Promise<ChannelLookup> {
  const { rows } = await database.query<ChannelLookup>({
    name: "read-live-channel",
    text: `SELECT EXISTS (SELECT FROM live_sessions WHERE id = $3) AS exists, (
        SELECT row_to_json(state) FROM (
          SELECT ${ATHLETE_COLUMN}, live.activity, invite.id AS "inviteId", live.last_sequence AS "lastSequence",
            CASE WHEN NOT EXISTS (SELECT FROM active_live_sessions WHERE id = $3)
              THEN coalesce(live.end_reason, 'expired') END AS "endReason",
            CASE WHEN $4::integer IS NULL THEN live.route_polyline END AS "routePolyline",
            ARRAY(
              SELECT json_build_object('lat', data->'lat', 'lng', data->'lng')
              FROM live_updates WHERE session_id = $3 AND $4 IS NULL ORDER BY sequence
            ) AS trail,
            ARRAY(
              SELECT data || jsonb_build_object('ageMs', greatest(0, round(1000 * extract(epoch FROM now() - received_at))))
              FROM live_updates WHERE session_id = $3 AND sequence > coalesce($4, 0)
              ORDER BY sequence DESC LIMIT CASE WHEN $4 IS NULL THEN 1 END
            ) AS updates,
            ARRAY(
              SELECT json_build_object('id', id, 'email', email, 'isWatching', watching_until IS NOT NULL,
                'mailFailure', (SELECT status FROM invite_mails WHERE invite_id = id AND status IN ('failed', 'limited')))
              FROM live_invites WHERE session_id = $3 AND status <> 'revoked' ORDER BY created_at
            ) AS invites
          FROM live_sessions live
          JOIN users athlete ON athlete.id = live.user_id
          LEFT JOIN received_invites invite ON invite.session_id = $3 AND invite.user_id = $2
          WHERE live.id = $3 AND (live.user_id = $2 OR invite.id IS NOT NULL)
        ) state
      ) AS state
      FROM sessions WHERE id = $1`,
    values: [signIn.id, signIn.userId, channelId, afterSequence],
  });
  if (rows.length === 0) throw new UnauthorizedError();
  return rows[0];
}

/**
 * Stores `update` and notifies every instance. Returns false if its `t` is already stored, the live
 * session is not active, or `signIn` is not a valid sign-in of its owner.
 */
export async function storeUpdate(
  database: Queryable,
  signIn: Session,
  channelId: string,
  update: LiveUpdate,
): Promise<boolean> {
  // Transactions with a NOTIFY commit one at a time, so this one does not wait for the disk.
  const { rowCount } = await database.query({
    name: "store-live-update",
    text: `WITH live AS (
        UPDATE active_live_sessions SET last_sequence = last_sequence + 1
        WHERE id = $2 AND user_id = (SELECT user_id FROM sessions WHERE id = $1)
        RETURNING id, last_sequence
      ), stored AS (
        INSERT INTO live_updates (session_id, sequence, measured_at, data)
        SELECT id, last_sequence, $3, $4 FROM live
        ON CONFLICT DO NOTHING RETURNING sequence, data
      )
      SELECT pg_notify('live_update', row_to_json(stored)::text), set_config('synchronous_commit', 'off', true)
      FROM stored`,
    values: [
      signIn.id,
      channelId,
      update.t,
      { ...update, sessionId: channelId },
    ],
  });
  return rowCount === 1;
}
