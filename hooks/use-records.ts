import type { SyncedRecord } from "@roundway/core/schemas/sync";
import { useStore } from "zustand";
import type { Collection } from "@/lib/sync/collection";

/** Returns the records of `collection`. Behind a `StorageGate` they are loaded before the first render. */
export function useRecords<Item extends SyncedRecord>(
  collection: Collection<Item>,
): readonly Item[] {
  return useStore(collection.store, ({ records }) => records);
}

export function useRecord<Item extends SyncedRecord>(
  collection: Collection<Item>,
  id: string | null,
): Item | null {
  return useStore(collection.store, () =>
    id === null ? null : collection.getRecord(id),
  );
}
