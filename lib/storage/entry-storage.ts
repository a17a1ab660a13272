import type { Activity } from "@roundway/core/schemas/activity";
import type { KeyValueStore } from "@/lib/platform/storage";
import type { Database, SqlStatement } from "./database";

/** A record and its sync state. They are stored as one value, so a crash cannot separate them. */
export interface Entry<Item> {
  id: string;
  /** `null` for a deletion that the server has not confirmed. */
  record: Item | null;
  isDirty: boolean;
  /** True once the server has confirmed any version of the record. */
  isOnServer: boolean;
  /** The error code with which the server refused this version. */
  rejectionCode?: string;
}

export interface EntryChanges<Item> {
  entries: Entry<Item>[];
  removedIds?: string[];
  /** The server revision up to which changes have been applied. */
  revision?: number;
}

export interface EntryStorage<Item> {
  readAll(): Promise<{ entries: Entry<Item>[]; revision: number }>;
  /** Stores `revision` last, so an interrupted write is repeated by the next download. */
  writeChanges(changes: EntryChanges<Item>): Promise<void>;
}

const REVISION_KEY = "revision";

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
        (key) => key !== REVISION_KEY,
      );
      const values = await Promise.all(ids.map((id) => store.getItem(id)));
      return {
        entries: values.flatMap((value) => (value ? [JSON.parse(value)] : [])),
        revision: Number(await store.getItem(REVISION_KEY)),
      };
    },
    async writeChanges({ entries, removedIds = [], revision }) {
      await assertWritable?.();
      for (const id of removedIds) await store.removeItem(id);
      for (const entry of entries)
        await store.setItem(entry.id, JSON.stringify(entry));
      if (revision !== undefined)
        await store.setItem(REVISION_KEY, String(revision));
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
        revision: number | null;
      }>(
        `SELECT (SELECT group_concat(entry) FROM activities NOT INDEXED WHERE user_id = ?1) AS entries,
                (SELECT revision FROM activity_revisions WHERE user_id = ?1) AS revision`,
        [userId],
      );
      return {
        entries: JSON.parse(`[${row.entries ?? ""}]`),
        revision: row.revision ?? 0,
      };
    },
    writeChanges({ entries, removedIds = [], revision }) {
      const statements: SqlStatement[] = [
        [
          "DELETE FROM activities WHERE user_id = ? AND id IN (SELECT value FROM json_each(?))",
          [userId, JSON.stringify(removedIds)],
        ],
        [
          `INSERT INTO activities SELECT ?, value ->> 'id', value FROM json_each(?) WHERE true
           ON CONFLICT DO UPDATE SET entry = excluded.entry`,
          [userId, JSON.stringify(entries)],
        ],
      ];
      if (revision !== undefined)
        statements.push([
          "INSERT OR REPLACE INTO activity_revisions VALUES (?, ?)",
          [userId, revision],
        ]);
      return database.runTransaction(statements);
    },
  };
}
