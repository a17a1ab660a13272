import type { SyncedRecord } from "@roundway/core/schemas/sync";
import { useMemo } from "react";
import { useStore } from "zustand";
import { pendingDeletionStore } from "@/lib/feedback/undoable-deletion";
import type { Collection } from "@/lib/sync/collection";
import { useRecords } from "./use-records";

/** Returns the records of `collection` without those whose deletion can still be undone. */
export function useVisibleRecords<Item extends SyncedRecord>(
  collection: Collection<Item>,
): Item[] {
  const records = useRecords(collection);
  const { ids } = useStore(pendingDeletionStore);
  return useMemo(
    () => records.filter(({ id }) => !ids.includes(id)),
    [records, ids],
  );
}
