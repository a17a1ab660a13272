import type { ChangePage, DeletedSpan } from "@roundway/core/schemas/sync";
import type { Queryable } from "../database/pool";
import type { SyncedTable } from "./records";

const MAX_PAGE_CHANGE_COUNT = 500;
/** A page ends with the record that reaches this size; compressed, it loads in time on a weak signal. */
const PAGE_BYTE_COUNT = 256 * 1024;

interface Change {
  id: string;
  revision: number;
  /** The record as JSON text, which is sent without parsing; `null` for a deletion. */
  json: string | null;
  deletedSpan: DeletedSpan | null;
  hasMore: boolean;
}

/** Returns one page of the changes after revision `since`, oldest first. */
export async function listChanges(
  database: Queryable,
  table: SyncedTable,
  userId: string,
  since: number,
): Promise<Change[]> {
  const { rows } = await database.query<Change>(
    `SELECT id, revision, data::text AS json, deleted_span AS "deletedSpan", "hasMore"
     FROM (
       SELECT id, revision, data, deleted_span,
              sum(byte_count) OVER by_revision - byte_count AS byte_offset,
              lead(true, 1, false) OVER by_revision AS "hasMore"
       FROM ${table} WHERE user_id = $1 AND revision > $2
       WINDOW by_revision AS (ORDER BY revision)
       ORDER BY revision LIMIT $3
     ) AS changes
     WHERE byte_offset < $4 ORDER BY revision`,
    [userId, since, MAX_PAGE_CHANGE_COUNT, PAGE_BYTE_COUNT],
  );
  return rows;
}

/** Returns the JSON text of a `ChangePage`. */
export function serializeChangePage(changes: Change[], since: number): string {
  const items = changes.flatMap(({ json }) => json ?? []);
  const otherFields: Omit<ChangePage<never>, "items"> = {
    deletedIds: changes.filter(({ json }) => !json).map(({ id }) => id),
    deletedSpans: Object.fromEntries(
      changes.flatMap(({ id, deletedSpan }) =>
        deletedSpan ? [[id, deletedSpan]] : [],
      ),
    ),
    revision: changes.at(-1)?.revision ?? since,
    hasMore: changes.at(-1)?.hasMore ?? false,
  };
  return `{"items":[${items.join(",")}],${JSON.stringify(otherFields).slice(1)}`;
}

/** Yields the JSON text of each record once. It holds no connection between pages. */
export async function* streamRecords(
  database: Queryable,
  table: SyncedTable,
  userId: string,
): AsyncGenerator<string> {
  const visitedIds = new Set<string>();
  let lastChange: Change | undefined;
  do {
    const since = lastChange?.revision ?? 0;
    const changes = await listChanges(database, table, userId, since);
    for (const { id, json } of changes) {
      if (json && !visitedIds.has(id)) yield json;
      visitedIds.add(id);
    }
    lastChange = changes.at(-1);
  } while (lastChange?.hasMore);
}
