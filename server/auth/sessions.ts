import { createHash, randomBytes, randomUUID } from "node:crypto";
import type { Queryable } from "../database/pool";

const TOKEN_BYTE_COUNT = 32;
/** A session expires after this long without use. */
const SESSION_LIFETIME = "90 days";
/** Use extends a session at most this often, so that most requests write nothing. */
const RENEWAL_INTERVAL = "1 day";

export interface Session {
  id: string;
  userId: string;
}

/** A token has 256 random bits, so its hash needs no key. */
function hashToken(token: string): Buffer {
  return createHash("sha256").update(token).digest();
}

/** Returns the new session's bearer token. */
export async function createSession(
  database: Queryable,
  userId: string,
): Promise<string> {
  const id = randomUUID();
  const token = `${id}.${randomBytes(TOKEN_BYTE_COUNT).toString("base64url")}`;
  await database.query(
    `INSERT INTO sessions (id, user_id, token_hash, expires_at)
     VALUES ($1, $2, $3, now() + $4::interval)`,
    [id, userId, hashToken(token), SESSION_LIFETIME],
  );
  return token;
}

/** Returns and extends the session of `token`; `null` if the token is unknown, expired or revoked. */
export async function authenticateToken(
  database: Queryable,
  token: string,
): Promise<Session | null> {
  const { rows } = await database.query<Session & { needsRenewal: boolean }>({
    name: "authenticate-token",
    text: `SELECT id, user_id AS "userId",
             expires_at < now() + $2::interval - $3::interval AS "needsRenewal"
           FROM sessions WHERE token_hash = $1 AND expires_at > now()`,
    values: [hashToken(token), SESSION_LIFETIME, RENEWAL_INTERVAL],
  });
  if (rows.length === 0) return null;
  const { needsRenewal, ...session } = rows[0];
  if (needsRenewal) {
    await database.query(
      "UPDATE sessions SET expires_at = now() + $2::interval WHERE id = $1",
      [session.id, SESSION_LIFETIME],
    );
  }
  return session;
}

export async function listSessions(
  database: Queryable,
  userId: string,
): Promise<{ createdAt: string; expiresAt: string }[]> {
  const { rows } = await database.query(
    `SELECT created_at AS "createdAt", expires_at AS "expiresAt"
     FROM sessions WHERE user_id = $1 ORDER BY created_at`,
    [userId],
  );
  return rows;
}

export async function deleteSession(
  database: Queryable,
  sessionId: string,
): Promise<void> {
  await database.query("DELETE FROM sessions WHERE id = $1", [sessionId]);
}

export async function deleteExpiredSessions(
  database: Queryable,
): Promise<void> {
  await database.query("DELETE FROM sessions WHERE expires_at <= now()");
}
