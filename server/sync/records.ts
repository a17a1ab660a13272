import type { DeletedSpan, SyncedRecord } from "@roundway/core/schemas/sync";
import type { Queryable } from "../database/pool";
import { ApiError, NotFoundError } from "../http/api-error";

/** The only identifiers that are interpolated into SQL. */
export type SyncedTable =
  "routes" | "activities" | "goals" | "planned_workouts";

export interface RecordKey {
  table: SyncedTable;
  userId: string;
  id: string;
}

export class RecordDeletedError extends ApiError {
  constructor() {
    super(410, "deleted", "The record has been deleted");
  }
}

/**
 * Returns the row, whose `data` is `null` for a tombstone, or `undefined` for an unused ID. Throws a
 * 404 for another user's ID.
 */
export async function findRow<Item extends SyncedRecord>(
  database: Queryable,
  { table, userId, id }: RecordKey,
): Promise<{ data: Item | null } | undefined> {
  const { rows } = await database.query<{ ownerId: string; data: Item | null }>(
    `SELECT user_id AS "ownerId", data FROM ${table} WHERE id = $1`,
    [id],
  );
  const row = rows.at(0);
  if (row && row.ownerId !== userId) throw new NotFoundError("Record");
  return row;
}

export async function isTombstone(
  database: Queryable,
  { table, userId, id }: RecordKey,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `SELECT FROM ${table} WHERE id = $1 AND user_id = $2 AND data IS NULL`,
    [id, userId],
  );
  return rowCount === 1;
}

export async function listDeletedSpans(
  database: Queryable,
  table: SyncedTable,
  userId: string,
): Promise<DeletedSpan[]> {
  const { rows } = await database.query<{ span: DeletedSpan }>(
    `SELECT deleted_span AS span FROM ${table}
     WHERE user_id = $1 AND deleted_span IS NOT NULL ORDER BY revision`,
    [userId],
  );
  return rows.map(({ span }) => span);
}

export async function countRows(
  database: Queryable,
  table: SyncedTable,
  userId: string,
): Promise<{ recordCount: number; tombstoneCount: number }> {
  const { rows } = await database.query(
    `SELECT count(*) FILTER (WHERE byte_count > 0) AS "recordCount",
            count(*) FILTER (WHERE byte_count = 0) AS "tombstoneCount"
     FROM ${table} WHERE user_id = $1`,
    [userId],
  );
  return rows[0];
}

/** Stores `data`, or a tombstone for `null`, under a new revision. */
export async function upsertRow(
  transaction: Queryable,
  { table, userId, id }: RecordKey,
  data: SyncedRecord | null,
  deletedSpan?: DeletedSpan,
): Promise<void> {
  const { rowCount } = await transaction.query(
    `INSERT INTO ${table} (id, user_id, revision, data, deleted_span)
     VALUES ($1, $2, allocate_revision($2), $3, $4)
     ON CONFLICT (id) DO UPDATE
     SET revision = excluded.revision, data = excluded.data, deleted_span = excluded.deleted_span
     WHERE ${table}.user_id = excluded.user_id`,
    [id, userId, data, deletedSpan],
  );
  if (rowCount === 0) throw new NotFoundError("Record");
}
