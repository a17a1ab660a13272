import type { Activity } from "@roundway/core/schemas/activity";
import type { DeletedSpan } from "@roundway/core/schemas/sync";
import type { KeyValueStore } from "@/lib/platform/storage";
import type { Database, SqlStatement } from "./database";

/** A record and its sync state. They are stored as one value, so a crash cannot separate them. */
export interface Entry<Item> {
  id: string;
  /** `null` for a tombstone, which is kept so that a deletion can be repeated on a restored server. */
  record: Item | null;
  isDirty: boolean;
  /** The sync epoch in which the server last confirmed this version. */
  epoch?: string;
  deletedSpan?: DeletedSpan;
  /** The error code with which the server refused this version. */
  rejectionCode?: string;
}

/** The position up to which the server's changes have been applied. A `revision` is valid only within its `epoch`. */
export interface SyncCursor {
  epoch?: string;
  revision: number;
}

export interface EntryChanges<Item> {
  entries: Entry<Item>[];
  cursor?: SyncCursor | null;
}

export interface EntryStorage<Item> {
  readAll(): Promise<EntryChanges<Item>>;
  /** Stores `cursor` last, so an interrupted write is repeated by the next download. */
  writeChanges(changes: EntryChanges<Item>): Promise<void>;
}

const CURSOR_KEY = "cursor";

/** Each guard rejects when another app instance owns the data. */
export interface StorageGuards {
  assertReadable?(): Promise<void>;
  assertWritable?(): Promise<void>;
}

/** Stores one entry per key. */
export function createKeyValueEntryStorage<Item>(
  store: KeyValueStore,
  { assertReadable, assertWritable }: StorageGuards = {},
): EntryStorage<Item> {
  return {
    async readAll() {
      await assertReadable?.();
      const ids = (await store.getAllKeys()).filter(
        (key) => key !== CURSOR_KEY,
      );
      const values = await Promise.all(ids.map((id) => store.getItem(id)));
      return {
        entries: values.flatMap((value) => (value ? [JSON.parse(value)] : [])),
        cursor: JSON.parse((await store.getItem(CURSOR_KEY)) ?? "null"),
      };
    },
    async writeChanges({ entries, cursor }) {
      await assertWritable?.();
      for (const entry of entries)
        await store.setItem(entry.id, JSON.stringify(entry));
      if (cursor) await store.setItem(CURSOR_KEY, JSON.stringify(cursor));
    },
  };
}

export function createActivityEntryStorage(
  database: Database,
  userId: string,
): EntryStorage<Activity> {
  return {
    async readAll() {
      // One concatenated value crosses the native or worker boundary faster than thousands of rows.
      // A table scan reads each page once, where the index would read them repeatedly in random order.
      const [row] = await database.queryRows<{
        entries: string | null;
        cursor: string | null;
      }>(
        `SELECT (SELECT group_concat(entry) FROM activities NOT INDEXED WHERE user_id = ?1) AS entries,
                (SELECT cursor FROM activity_cursors WHERE user_id = ?1) AS cursor`,
        [userId],
      );
      return {
        entries: JSON.parse(`[${row.entries ?? ""}]`),
        cursor: JSON.parse(row.cursor ?? "null"),
      };
    },
    writeChanges({ entries, cursor }) {
      const statements: SqlStatement[] = [
        [
          `INSERT INTO activities SELECT ?, value ->> 'id', value FROM json_each(?) WHERE true
           ON CONFLICT DO UPDATE SET entry = excluded.entry`,
          [userId, JSON.stringify(entries)],
        ],
      ];
      if (cursor)
        statements.push([
          "INSERT OR REPLACE INTO activity_cursors VALUES (?, ?)",
          [userId, JSON.stringify(cursor)],
        ]);
      return database.runTransaction(statements);
    },
  };
}
