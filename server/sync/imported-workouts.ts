import type { Activity } from "@roundway/core/schemas/activity";
import type { Queryable } from "../database/pool";
import { ApiError } from "../http/api-error";

/** Throws a 409 if another of the user's activities has, or once had, the same `externalId`. */
export async function reserveExternalId(
  transaction: Queryable,
  userId: string,
  { id, externalId }: Activity,
): Promise<void> {
  if (!externalId) return;
  const { rowCount } = await transaction.query(
    `INSERT INTO imported_workouts (user_id, external_id, activity_id) VALUES ($1, $2, $3)
     ON CONFLICT (user_id, external_id) DO UPDATE SET activity_id = excluded.activity_id
     WHERE imported_workouts.activity_id = excluded.activity_id`,
    [userId, externalId, id],
  );
  if (rowCount === 0) {
    throw new ApiError(
      409,
      "duplicate_import",
      "externalId: This workout has already been imported",
    );
  }
}
