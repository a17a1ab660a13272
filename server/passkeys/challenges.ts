import type { Queryable } from "../database/pool";

export const CHALLENGE_LIFETIME_SEC = 300;

/** `userId` is the registering user, or `null` for a sign-in. */
export async function storeChallenge(
  database: Queryable,
  challenge: string,
  userId: string | null,
): Promise<void> {
  await database.query(
    `INSERT INTO passkey_challenges (challenge, user_id, expires_at)
     VALUES ($1, $2, now() + make_interval(secs => $3))`,
    [challenge, userId, CHALLENGE_LIFETIME_SEC],
  );
}

/** Deletes the challenge and returns whether it was valid for `userId`. */
export async function consumeChallenge(
  database: Queryable,
  challenge: string,
  userId: string | null,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `DELETE FROM passkey_challenges
     WHERE challenge = $1 AND user_id IS NOT DISTINCT FROM $2 AND expires_at > now()`,
    [challenge, userId],
  );
  return rowCount === 1;
}

export async function deleteExpiredChallenges(
  database: Queryable,
): Promise<void> {
  await database.query(
    "DELETE FROM passkey_challenges WHERE expires_at <= now()",
  );
}
