import { createHmac } from "node:crypto";
import {
  PROFILE_FIELDS,
  type ProfileEdit,
  type User,
} from "@roundway/core/schemas/user";
import type pg from "pg";
import type { Queryable } from "../database/pool";
import { UnauthorizedError } from "../http/api-error";
import { resolveUpdatedAt } from "../sync/last-write-wins";
import { runAccountTransaction } from "./account-transaction";

type StoredUser = User & Pick<ProfileEdit, "fieldUpdatedAt">;

const USER_COLUMNS = `id, email, display_name AS "displayName", weight_kg AS "weightKg", units,
  default_activity AS "defaultActivity", created_at AS "createdAt",
  field_updated_at AS "fieldUpdatedAt"`;

/** Throws a 401 if the account was deleted after the request was authenticated. */
async function queryUser(
  database: Queryable,
  sql: string,
  values: unknown[],
): Promise<StoredUser> {
  const { rows } = await database.query<StoredUser>(sql, values);
  if (rows.length === 0) throw new UnauthorizedError();
  return rows[0];
}

/** Returns the hexadecimal digits of a version 8 UUID. The migration of `user_id_salts` gives the reason. */
async function deriveUserId(
  database: Queryable,
  email: string,
): Promise<string> {
  const { rows } = await database.query<{ salt: string }>(
    "SELECT salt FROM user_id_salts WHERE bucket = get_salt_bucket($1) FOR SHARE",
    [email],
  );
  const hash = createHmac("sha256", rows[0].salt).update(email).digest("hex");
  return `${hash.slice(0, 12)}8${hash.slice(12, 15)}8${hash.slice(15, 30)}`;
}

export async function findOrCreateUser(
  database: Queryable,
  email: string,
): Promise<StoredUser> {
  return queryUser(
    database,
    `INSERT INTO users (id, email) VALUES ($1, $2)
     ON CONFLICT (email) DO UPDATE SET email = excluded.email
     RETURNING ${USER_COLUMNS}`,
    [await deriveUserId(database, email), email],
  );
}

export function getUser(
  database: Queryable,
  userId: string,
): Promise<StoredUser> {
  return queryUser(
    database,
    `SELECT ${USER_COLUMNS} FROM users WHERE id = $1`,
    [userId],
  );
}

/** Stores each field of `edit` unless the stored value is newer. */
export function updateProfile(
  database: pg.Pool,
  userId: string,
  edit: ProfileEdit,
): Promise<StoredUser> {
  return runAccountTransaction(database, userId, async (transaction) => {
    const user = await getUser(transaction, userId);
    for (const field of PROFILE_FIELDS) {
      const storedAt = user.fieldUpdatedAt[field];
      const updatedAt = resolveUpdatedAt(
        edit.fieldUpdatedAt[field],
        storedAt,
        Date.now(),
      );
      if (edit[field] === undefined || updatedAt <= (storedAt ?? "")) continue;
      Object.assign(user, { [field]: edit[field] });
      user.fieldUpdatedAt[field] = updatedAt;
    }
    await transaction.query(
      `UPDATE users SET display_name = $2, weight_kg = $3, units = $4, default_activity = $5,
         field_updated_at = $6
       WHERE id = $1`,
      [
        userId,
        user.displayName,
        user.weightKg,
        user.units,
        user.defaultActivity,
        user.fieldUpdatedAt,
      ],
    );
    return user;
  });
}

/** Foreign keys cascade the deletion to all rows that the user owns. */
export async function deleteUser(
  transaction: Queryable,
  { id, email }: User,
): Promise<void> {
  await transaction.query(
    "UPDATE user_id_salts SET salt = DEFAULT WHERE bucket = get_salt_bucket($1)",
    [email],
  );
  await transaction.query("DELETE FROM users WHERE id = $1", [id]);
}
