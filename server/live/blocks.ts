import type { Athlete } from "@roundway/core/schemas/live";
import type { Queryable } from "../database/pool";
import { NotFoundError } from "../http/api-error";
import { ATHLETE_COLUMN } from "./invites";

/** Idempotent. Only the sender of an invite can be blocked, because the list of blocks shows names and addresses. */
export async function blockUser(
  database: Queryable,
  userId: string,
  blockedId: string,
): Promise<void> {
  const { rowCount } = await database.query(
    `INSERT INTO blocked_users (user_id, blocked_id)
     SELECT id, $2::uuid FROM users
     WHERE id = $1 AND EXISTS (
       SELECT FROM live_invites invite JOIN live_sessions live ON live.id = invite.session_id
       WHERE invite.email = users.email AND live.user_id = $2
       UNION ALL
       SELECT FROM blocked_users WHERE user_id = $1 AND blocked_id = $2
     )
     ON CONFLICT (user_id, blocked_id) DO UPDATE SET created_at = blocked_users.created_at`,
    [userId, blockedId],
  );
  if (rowCount === 0) throw new NotFoundError("Sender");
}

export async function unblockUser(
  database: Queryable,
  userId: string,
  blockedId: string,
): Promise<void> {
  const { rowCount } = await database.query(
    "DELETE FROM blocked_users WHERE user_id = $1 AND blocked_id = $2",
    [userId, blockedId],
  );
  if (rowCount === 0) throw new NotFoundError("Blocked user");
}

export async function listBlockedUsers(
  database: Queryable,
  userId: string,
): Promise<Athlete[]> {
  const { rows } = await database.query<{ athlete: Athlete }>(
    `SELECT ${ATHLETE_COLUMN}
     FROM blocked_users block JOIN users athlete ON athlete.id = block.blocked_id
     WHERE block.user_id = $1 ORDER BY block.created_at DESC`,
    [userId],
  );
  return rows.map(({ athlete }) => athlete);
}
