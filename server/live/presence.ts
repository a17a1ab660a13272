import type { Queryable } from "../database/pool";

/** The time for which the watchers of a crashed instance still count as watching. */
const PRESENCE_LEASE = "60 seconds";

/** Skips locked rows, so that instances cannot deadlock; the next renewal or the lease's expiry corrects them. */
export async function setPresence(
  database: Queryable,
  inviteIds: string[],
  isWatching: boolean,
): Promise<void> {
  if (inviteIds.length === 0) return;
  await database.query(
    `UPDATE live_invites SET watching_until = now() + $2::interval
     WHERE id IN (SELECT id FROM live_invites WHERE id = ANY($1) FOR NO KEY UPDATE SKIP LOCKED)`,
    [inviteIds, isWatching ? PRESENCE_LEASE : null],
  );
}

export async function clearExpiredPresence(database: Queryable): Promise<void> {
  await database.query(
    "UPDATE live_invites SET watching_until = NULL WHERE watching_until < now()",
  );
}
