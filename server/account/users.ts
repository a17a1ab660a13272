import type { ProfilePatch, User } from "@roundway/core/schemas/user";
import type { Queryable } from "../database/pool";
import { UnauthorizedError } from "../http/api-error";

const USER_COLUMNS = `id, email, display_name AS "displayName", weight_kg AS "weightKg", units,
  default_activity AS "defaultActivity", created_at AS "createdAt"`;

/** Throws a 401 if the account was deleted after the request was authenticated. */
async function queryUser(
  database: Queryable,
  sql: string,
  values: unknown[],
): Promise<User> {
  const { rows } = await database.query<User>(sql, values);
  if (rows.length === 0) throw new UnauthorizedError();
  return rows[0];
}

export function findOrCreateUser(
  database: Queryable,
  email: string,
): Promise<User> {
  return queryUser(
    database,
    `INSERT INTO users (email) VALUES ($1)
     ON CONFLICT (email) DO UPDATE SET email = excluded.email
     RETURNING ${USER_COLUMNS}`,
    [email],
  );
}

export function getUser(database: Queryable, userId: string): Promise<User> {
  return queryUser(
    database,
    `SELECT ${USER_COLUMNS} FROM users WHERE id = $1`,
    [userId],
  );
}

export function updateProfile(
  database: Queryable,
  userId: string,
  { displayName, weightKg, units, defaultActivity }: ProfilePatch,
): Promise<User> {
  return queryUser(
    database,
    `UPDATE users SET
       display_name = coalesce($2, display_name),
       weight_kg = coalesce($3, weight_kg),
       units = coalesce($4, units),
       default_activity = coalesce($5, default_activity)
     WHERE id = $1 RETURNING ${USER_COLUMNS}`,
    [userId, displayName, weightKg, units, defaultActivity],
  );
}

/** Foreign keys cascade the deletion to all rows that the user owns. */
export async function deleteUser(
  database: Queryable,
  userId: string,
): Promise<void> {
  await database.query("DELETE FROM users WHERE id = $1", [userId]);
}
