import type { Queryable } from "../database/pool";
import { computeKeyedHash } from "../keyed-hash";

export const CODE_LIFETIME_MIN = 10;
const MAX_ATTEMPT_COUNT = 5;

export interface SignInCode {
  email: string;
  code: string;
}

/** Replaces any earlier code of the same address. */
export async function storeCode(
  database: Queryable,
  secret: string,
  { email, code }: SignInCode,
): Promise<void> {
  await database.query(
    `INSERT INTO sign_in_codes (email_hash, code_hash, expires_at)
     VALUES ($1, $2, now() + make_interval(mins => $3))
     ON CONFLICT (email_hash) DO UPDATE
     SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
    [
      computeKeyedHash(secret, email),
      computeKeyedHash(secret, email, code),
      CODE_LIFETIME_MIN,
    ],
  );
}

/**
 * Counts one attempt and deletes the code if it matches. The row lock, held until `transaction`
 * commits, serialises concurrent attempts.
 */
export async function consumeCode(
  transaction: Queryable,
  secret: string,
  { email, code }: SignInCode,
): Promise<"accepted" | "mismatch" | "expired"> {
  const { rows } = await transaction.query<{ isMatch: boolean }>(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email_hash = $1 AND attempt_count < $3 AND expires_at > now()
     RETURNING code_hash = $2 AS "isMatch"`,
    [
      computeKeyedHash(secret, email),
      computeKeyedHash(secret, email, code),
      MAX_ATTEMPT_COUNT,
    ],
  );
  if (rows.length === 0) return "expired";
  if (!rows[0].isMatch) return "mismatch";
  await deleteCode(transaction, secret, email);
  return "accepted";
}

export async function deleteCode(
  database: Queryable,
  secret: string,
  email: string,
): Promise<void> {
  await database.query("DELETE FROM sign_in_codes WHERE email_hash = $1", [
    computeKeyedHash(secret, email),
  ]);
}

export async function deleteExpiredCodes(database: Queryable): Promise<void> {
  await database.query("DELETE FROM sign_in_codes WHERE expires_at <= now()");
}
