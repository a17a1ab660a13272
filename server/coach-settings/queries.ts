import {
  DEFAULT_COACH_SETTINGS,
  type CoachSettings,
} from "@roundway/core/schemas/coach-settings";
import type pg from "pg";
import { runAccountTransaction } from "../account/account-transaction";
import type { Queryable } from "../database/pool";
import { resolveUpdatedAt } from "../sync/last-write-wins";

export async function getCoachSettings(
  database: Queryable,
  userId: string,
): Promise<CoachSettings> {
  const { rows } = await database.query<{ data: CoachSettings }>(
    "SELECT data FROM coach_settings WHERE user_id = $1",
    [userId],
  );
  return rows.at(0)?.data ?? DEFAULT_COACH_SETTINGS;
}

/** Stores `settings` unless the stored version is newer than `editedAt`, and returns the winner. */
export function putCoachSettings(
  database: pg.Pool,
  userId: string,
  settings: CoachSettings,
  editedAt: string | undefined,
): Promise<CoachSettings> {
  return runAccountTransaction(database, userId, async (transaction) => {
    const stored = await getCoachSettings(transaction, userId);
    const updatedAt = resolveUpdatedAt(editedAt, stored.updatedAt, Date.now());
    if (updatedAt <= stored.updatedAt) return stored;
    const winner = { ...settings, updatedAt };
    await transaction.query(
      `INSERT INTO coach_settings (user_id, data) VALUES ($1, $2)
       ON CONFLICT (user_id) DO UPDATE SET data = excluded.data`,
      [userId, winner],
    );
    return winner;
  });
}
