import {
  MAX_LIVE_SESSION_HOURS,
  type EndReason,
  type LiveSession,
  type LiveSessionRequest,
} from "@roundway/core/schemas/live";
import type pg from "pg";
import { runAccountTransaction } from "../account/account-transaction";
import type { Session } from "../auth/sessions";
import type { Queryable } from "../database/pool";
import { NotFoundError, UnauthorizedError } from "../http/api-error";

/** An ended session holds no position. It is kept so that its link says that it ended. */
const ENDED_SESSION_RETENTION = "7 days";

const LIVE_SESSION_COLUMNS = `live.id, live.user_id AS "userId", live.activity_id AS "activityId",
  CASE WHEN live.ended_at IS NULL THEN 'active' ELSE 'ended' END AS state,
  live.started_at AS "startedAt", live.ended_at AS "endedAt", live.id AS "channelId",
  ARRAY(
    SELECT users.id FROM live_invites JOIN users USING (email)
    WHERE session_id = live.id AND watching_until IS NOT NULL
  ) AS "watcherIds"`;

/** Ends the sessions that match `condition`, whose parameters start at $2. A trigger deletes their trails. */
async function endMatchingSessions(
  database: Queryable,
  reason: EndReason,
  condition: string,
  values: unknown[] = [],
): Promise<void> {
  await database.query(
    `UPDATE live_sessions live
     SET ended_at = least(now(), expires_at), end_reason = $1, route_polyline = NULL
     WHERE ended_at IS NULL AND ${condition}`,
    [reason, ...values],
  );
}

/** Returns the active session of the same sign-in and activity, or starts one and ends the user's previous session. */
export function startLiveSession(
  database: pg.Pool,
  { id: signInId, userId }: Session,
  { activityId, activity, routePolyline }: LiveSessionRequest,
): Promise<LiveSession> {
  return runAccountTransaction(database, userId, async (transaction) => {
    // The lock orders a concurrent sign-out after this transaction, so that it ends the new session.
    const { rowCount } = await transaction.query(
      "SELECT FROM sessions WHERE id = $1 FOR KEY SHARE",
      [signInId],
    );
    if (rowCount === 0) throw new UnauthorizedError();
    const existing = await transaction.query<LiveSession>(
      `SELECT ${LIVE_SESSION_COLUMNS} FROM active_live_sessions live
       WHERE user_id = $1 AND sign_in_id = $2 AND activity_id = $3`,
      [userId, signInId, activityId],
    );
    if (existing.rows.length > 0) return existing.rows[0];
    await endMatchingSessions(transaction, "stopped", "user_id = $2", [userId]);
    const { rows } = await transaction.query<LiveSession>(
      `INSERT INTO live_sessions AS live (user_id, sign_in_id, activity_id, activity, route_polyline, expires_at)
       VALUES ($1, $2, $3, $4, $5, now() + make_interval(hours => $6))
       RETURNING ${LIVE_SESSION_COLUMNS}`,
      [
        userId,
        signInId,
        activityId,
        activity,
        routePolyline,
        MAX_LIVE_SESSION_HOURS,
      ],
    );
    return rows[0];
  });
}

/** Idempotent. Throws a 404 unless `userId` owns the session. */
export async function endLiveSession(
  database: Queryable,
  userId: string,
  id: string,
  reason: EndReason,
): Promise<void> {
  const { rowCount } = await database.query(
    "SELECT FROM live_sessions WHERE id = $1 AND user_id = $2",
    [id, userId],
  );
  if (rowCount === 0) throw new NotFoundError("Live session");
  await endMatchingSessions(database, reason, "id = $2", [id]);
}

export function endExpiredSessions(database: Queryable): Promise<void> {
  return endMatchingSessions(
    database,
    "expired",
    "NOT EXISTS (SELECT FROM active_live_sessions WHERE id = live.id)",
  );
}

export async function deleteOldSessions(database: Queryable): Promise<void> {
  await database.query(
    "DELETE FROM live_sessions WHERE ended_at < now() - $1::interval",
    [ENDED_SESSION_RETENTION],
  );
}

export async function exportLiveSessions(
  database: Queryable,
  userId: string,
): Promise<unknown[]> {
  const { rows } = await database.query(
    `SELECT ${LIVE_SESSION_COLUMNS}, activity, route_polyline AS "routePolyline",
       ARRAY(SELECT email FROM live_invites WHERE session_id = live.id ORDER BY created_at) AS "invitedEmails",
       ARRAY(SELECT data FROM live_updates WHERE session_id = live.id ORDER BY sequence) AS updates
     FROM live_sessions live WHERE user_id = $1 ORDER BY started_at`,
    [userId],
  );
  return rows;
}
