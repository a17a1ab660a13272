import {
  MAX_INVITE_COUNT,
  type ReceivedInvite,
} from "@roundway/core/schemas/live";
import type pg from "pg";
import { runAccountTransaction } from "../account/account-transaction";
import type { Queryable } from "../database/pool";
import { ApiError, NotFoundError } from "../http/api-error";
import { queueMail } from "./mail-queue";

/** An `Athlete`, from the `users` row with the alias `athlete`. */
export const ATHLETE_COLUMN = `json_build_object(
  'id', athlete.id, 'displayName', athlete.display_name, 'email', athlete.email) AS athlete`;

interface NewInvite {
  userId: string;
  sessionId: string;
  email: string;
}

/** Stores the invite, or renews a declined or revoked one, and queues its e-mail. */
export function storeInvite(
  database: pg.Pool,
  { userId, sessionId, email }: NewInvite,
): Promise<void> {
  return runAccountTransaction(database, userId, async (transaction) => {
    const { rows } = await transaction.query<{ otherInviteCount: number }>(
      `SELECT (
         SELECT count(*) FROM live_invites WHERE session_id = $1 AND email <> $3 AND status <> 'revoked'
       ) AS "otherInviteCount"
       FROM active_live_sessions WHERE id = $1 AND user_id = $2`,
      [sessionId, userId, email],
    );
    if (rows.length === 0) throw new NotFoundError("Active live session");
    if (rows[0].otherInviteCount >= MAX_INVITE_COUNT) {
      throw new ApiError(
        422,
        "limit_reached",
        `A live session can have at most ${MAX_INVITE_COUNT} invites`,
      );
    }
    const stored = await transaction.query<{ id: string }>(
      `INSERT INTO live_invites AS invite (session_id, email) VALUES ($1, $2)
       ON CONFLICT (session_id, email) DO UPDATE
       SET status = 'sent', send_count = invite.send_count + (invite.status = 'revoked')::integer
       RETURNING id`,
      [sessionId, email],
    );
    await queueMail(transaction, stored.rows[0].id, userId, email);
  });
}

/** Revokes the invite if `userId` sent it, and declines it if `userId` received it. Idempotent. */
export async function cancelInvite(
  database: Queryable,
  userId: string,
  inviteId: string,
): Promise<void> {
  const { rowCount } = await database.query(
    `WITH cancelled AS (
       UPDATE live_invites invite
       SET status = CASE WHEN live.user_id = $1 OR status = 'revoked' THEN 'revoked' ELSE 'declined' END
       FROM live_sessions live
       WHERE invite.id = $2 AND live.id = invite.session_id
         AND (live.user_id = $1 OR invite.email = (SELECT email FROM users WHERE id = $1))
       RETURNING invite.id, invite.status
     ), dequeued AS (
       DELETE FROM invite_mails WHERE invite_id IN (SELECT id FROM cancelled WHERE status = 'revoked')
     )
     SELECT FROM cancelled`,
    [userId, inviteId],
  );
  if (rowCount === 0) throw new NotFoundError("Invite");
}

/** Returns the invites to active sessions that the user may watch, newest first. */
export async function listReceivedInvites(
  database: Queryable,
  userId: string,
): Promise<ReceivedInvite[]> {
  const { rows } = await database.query<ReceivedInvite>({
    name: "list-received-invites",
    text: `SELECT invite.id, live.id AS "sessionId", live.id AS "channelId", live.activity, ${ATHLETE_COLUMN}
           FROM received_invites invite
           JOIN active_live_sessions live ON live.id = invite.session_id
           JOIN users athlete ON athlete.id = live.user_id
           WHERE invite.user_id = $1 ORDER BY invite.created_at DESC`,
    values: [userId],
  });
  return rows;
}

export async function deleteInvitesTo(
  database: Queryable,
  email: string,
): Promise<void> {
  await database.query("DELETE FROM live_invites WHERE email = $1", [email]);
}
