import type { ChangePage, SyncedRecord } from "@roundway/core/schemas/sync";
import type { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Clock } from "@/lib/platform/services";
import type {
  Entry,
  EntryChanges,
  EntryStorage,
} from "@/lib/storage/entry-storage";
import { createTaskQueue, memoizeTask } from "@/lib/storage/task-queue";

interface CollectionState<Item> {
  isLoaded: boolean;
  /** In no particular order. The array's identity changes only when a record does. */
  records: readonly Item[];
  /** The local changes that the server has not confirmed. */
  dirtyEntries: readonly Entry<Item>[];
}

export type Draft<Item> = Omit<Item, "updatedAt">;

/** The server's answer to an upload: its winning version (`null` if deleted), or a refusal. */
export type UploadResult<Item> = { sentEntry: Entry<Item> } & (
  { record: Item | null } | { rejectionCode: string }
);

function isJsonEqual(left: unknown, right: unknown): boolean {
  return left === right || JSON.stringify(left) === JSON.stringify(right);
}

function createSyncedEntry<Item extends SyncedRecord>(
  record: Item,
): Entry<Item> {
  return { id: record.id, record, isDirty: false, isOnServer: true };
}

/** One account's records of one kind, held in memory. A change is stored before it is published. */
export class Collection<Item extends SyncedRecord> {
  readonly store: StoreApi<CollectionState<Item>> = createStore<
    CollectionState<Item>
  >(() => ({ isLoaded: false, records: [], dirtyEntries: [] }));
  /** The server revision up to which changes have been applied. */
  revision = 0;
  private readonly entries = new Map<string, Entry<Item>>();
  private readonly enqueueTask = createTaskQueue();

  constructor(
    private readonly schema: z.ZodType<Item>,
    private readonly storage: EntryStorage<Item>,
    private readonly clock: Clock,
  ) {}

  readonly ensureLoaded: () => Promise<void> = memoizeTask(async () =>
    this.publishChanges(await this.storage.readAll()),
  );

  getRecord(id: string): Item | null {
    return this.entries.get(id)?.record ?? null;
  }

  /**
   * Validates and stores new or edited records, and queues them for upload.
   * `getDrafts` receives the records after all earlier writes, so its result reverts none of them.
   */
  editRecords(
    getDrafts: (records: readonly Item[]) => readonly Draft<Item>[],
  ): Promise<void> {
    return this.commitChanges(() => ({
      entries: getDrafts(this.store.getState().records).flatMap((draft) => {
        const previous = this.entries.get(draft.id);
        if (previous?.record === null) return [];
        // An edit outranks the version that it replaces even when this device's clock is behind.
        const previousMs = previous ? Date.parse(previous.record.updatedAt) : 0;
        const updatedAt = new Date(
          Math.max(this.clock.getTimeMs(), previousMs + 1),
        ).toISOString();
        const record = this.schema.parse({ ...draft, updatedAt });
        return [
          {
            id: record.id,
            record,
            isDirty: true,
            isOnServer: previous?.isOnServer ?? false,
          },
        ];
      }),
    }));
  }

  saveRecords(drafts: readonly Draft<Item>[]): Promise<void> {
    return this.editRecords(() => drafts);
  }

  saveRecord(draft: Draft<Item>): Promise<void> {
    return this.saveRecords([draft]);
  }

  /** Deletion is final: a later save of the same id has no lasting effect. */
  deleteRecord(id: string): Promise<void> {
    return this.commitChanges(() => ({
      entries: [{ id, record: null, isDirty: true, isOnServer: false }],
    }));
  }

  /** Applies a change that the server derives by itself, so it queues no upload. */
  patchLocally(
    isAffected: (record: Item) => boolean,
    patch: Partial<Item>,
  ): Promise<void> {
    return this.commitChanges(() => ({
      entries: [...this.entries.values()].flatMap((entry) =>
        entry.record && isAffected(entry.record)
          ? [{ ...entry, record: { ...entry.record, ...patch } }]
          : [],
      ),
    }));
  }

  /** An entry that was edited during its upload stays dirty. */
  applyUploadResults(results: readonly UploadResult<Item>[]): Promise<void> {
    return this.commitChanges(() => {
      const entries: Entry<Item>[] = [];
      const removedIds: string[] = [];
      for (const result of results) {
        const { sentEntry } = result;
        if (this.entries.get(sentEntry.id) !== sentEntry) continue;
        if ("rejectionCode" in result)
          entries.push({ ...sentEntry, rejectionCode: result.rejectionCode });
        else if (result.record)
          entries.push(createSyncedEntry(this.schema.parse(result.record)));
        else removedIds.push(sentEntry.id);
      }
      return { entries, removedIds };
    });
  }

  /** A deletion overrides a local edit. A remote edit does not: the upload's reply settles that conflict. */
  applyChangePage({
    items,
    deletedIds,
    revision,
  }: Omit<ChangePage<unknown>, "hasMore">): Promise<void> {
    return this.commitChanges(() => ({
      entries: items
        .map((item) => createSyncedEntry(this.schema.parse(item)))
        .filter((entry) => {
          const previous = this.entries.get(entry.id);
          return !previous?.isDirty && !isJsonEqual(previous, entry);
        }),
      removedIds: deletedIds.filter((id) => this.entries.has(id)),
      revision: revision === this.revision ? undefined : revision,
    }));
  }

  waitForWrites(): Promise<void> {
    return this.enqueueTask(async () => {});
  }

  private commitChanges(getChanges: () => EntryChanges<Item>): Promise<void> {
    return this.enqueueTask(async () => {
      await this.ensureLoaded();
      const changes = getChanges();
      if (
        changes.entries.length === 0 &&
        !changes.removedIds?.length &&
        changes.revision === undefined
      )
        return;
      await this.storage.writeChanges(changes);
      this.publishChanges(changes);
    });
  }

  private publishChanges({
    entries,
    removedIds = [],
    revision = this.revision,
  }: EntryChanges<Item>): void {
    const hasRecordChanged =
      removedIds.some((id) => this.getRecord(id)) ||
      entries.some(
        ({ id, record }) => !isJsonEqual(this.getRecord(id), record),
      );
    for (const id of removedIds) this.entries.delete(id);
    for (const entry of entries) this.entries.set(entry.id, entry);
    this.revision = revision;
    const allEntries = [...this.entries.values()];
    this.store.setState(({ records }) => ({
      isLoaded: true,
      records: hasRecordChanged
        ? allEntries.flatMap(({ record }) => record ?? [])
        : records,
      dirtyEntries: allEntries.filter(({ isDirty }) => isDirty),
    }));
  }
}
