import type { PasskeySummary } from "@roundway/core/schemas/auth";
import type { WebAuthnCredential } from "@simplewebauthn/server";
import type { Queryable } from "../database/pool";

const SUMMARY_COLUMNS = `id, name, created_at AS "createdAt", last_used_at AS "lastUsedAt"`;

export async function listPasskeys(
  database: Queryable,
  userId: string,
): Promise<PasskeySummary[]> {
  const { rows } = await database.query(
    `SELECT ${SUMMARY_COLUMNS} FROM passkeys WHERE user_id = $1 ORDER BY created_at`,
    [userId],
  );
  return rows;
}

export async function listCredentialDescriptors(
  database: Queryable,
  userId: string,
): Promise<{ id: string }[]> {
  const { rows } = await database.query(
    "SELECT credential_id AS id FROM passkeys WHERE user_id = $1",
    [userId],
  );
  return rows;
}

export async function findCredential(
  database: Queryable,
  credentialId: string,
): Promise<(WebAuthnCredential & { userId: string }) | undefined> {
  const { rows } = await database.query(
    `SELECT credential_id AS id, public_key AS "publicKey", signature_count AS counter,
            user_id AS "userId"
     FROM passkeys WHERE credential_id = $1`,
    [credentialId],
  );
  return rows.at(0);
}

/** Returns `undefined` if any account already has a credential with this ID. */
export async function insertPasskey(
  database: Queryable,
  userId: string,
  { id, publicKey, counter }: WebAuthnCredential,
  name: string,
): Promise<PasskeySummary | undefined> {
  const { rows } = await database.query(
    `INSERT INTO passkeys (user_id, credential_id, public_key, signature_count, name)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (credential_id) DO NOTHING RETURNING ${SUMMARY_COLUMNS}`,
    [userId, id, publicKey, counter, name],
  );
  return rows.at(0);
}

export async function recordCredentialUse(
  database: Queryable,
  credentialId: string,
  signatureCount: number,
): Promise<void> {
  await database.query(
    `UPDATE passkeys SET signature_count = greatest(signature_count, $2), last_used_at = now()
     WHERE credential_id = $1`,
    [credentialId, signatureCount],
  );
}

/** Returns whether the user had that passkey. */
export async function deletePasskey(
  database: Queryable,
  userId: string,
  passkeyId: string,
): Promise<boolean> {
  const { rowCount } = await database.query(
    "DELETE FROM passkeys WHERE id = $1 AND user_id = $2",
    [passkeyId, userId],
  );
  return rowCount === 1;
}
