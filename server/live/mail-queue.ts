import type { Queryable } from "../database/pool";

/** The daily limit for one sender and address. Further invites appear only in the app. */
const MAX_DAILY_MAIL_COUNT = 10;
/** Each exceeds the duration of an attempt, so that two instances do not send the same e-mail. */
const RETRY_DELAYS = ["1 minute", "2 minutes", "4 minutes"];

export interface DueMail {
  inviteId: string;
  email: string;
  channelId: string;
  senderId: string;
  isBlocked: boolean;
}

/**
 * Queues the invite's e-mail if it has none or a failed one. The sender sees the resulting status,
 * so it must not depend on a decline, a block or the existence of an account.
 */
export async function queueMail(
  database: Queryable,
  inviteId: string,
  senderId: string,
  email: string,
): Promise<void> {
  await database.query(
    `INSERT INTO invite_mails AS mail (invite_id, status, due_at)
     SELECT $1, CASE WHEN sum(send_count) <= $4 THEN 'sending' ELSE 'limited' END,
       CASE WHEN sum(send_count) <= $4 THEN now() END
     FROM live_invites invite JOIN live_sessions live ON live.id = invite.session_id
     WHERE live.user_id = $2 AND invite.email = $3 AND invite.created_at > now() - interval '1 day'
     ON CONFLICT (invite_id) DO UPDATE
     SET status = excluded.status, due_at = excluded.due_at, attempt_count = 0
     WHERE mail.status = 'failed'`,
    [inviteId, senderId, email, MAX_DAILY_MAIL_COUNT],
  );
}

/** Returns the due e-mails of active sessions and schedules their retries, which therefore survive a crash. */
export async function claimDueMails(database: Queryable): Promise<DueMail[]> {
  const { rows } = await database.query<DueMail>(
    `UPDATE invite_mails mail
     SET attempt_count = attempt_count + 1, due_at = now() + ($1::interval[])[attempt_count + 1]
     FROM live_invites invite JOIN active_live_sessions live ON live.id = invite.session_id
     WHERE invite.id = mail.invite_id AND mail.invite_id IN (
       SELECT invite_id FROM invite_mails WHERE due_at <= now() FOR NO KEY UPDATE SKIP LOCKED
     )
     RETURNING invite.id AS "inviteId", invite.email, live.id AS "channelId", live.user_id AS "senderId",
       EXISTS (
         SELECT FROM blocked_users block JOIN users ON users.id = block.user_id
         WHERE block.blocked_id = live.user_id AND users.email = invite.email
       ) AS "isBlocked"`,
    [RETRY_DELAYS],
  );
  return rows;
}

export async function storeMailResult(
  database: Queryable,
  inviteId: string,
  status: "sent" | "failed",
): Promise<void> {
  await database.query(
    `UPDATE invite_mails SET status = $2, due_at = CASE WHEN $2 = 'failed' THEN due_at END
     WHERE invite_id = $1 AND status <> 'sent'`,
    [inviteId, status],
  );
}
