import type {
  ChangePage,
  DeletedSpan,
  SyncedRecord,
} from "@roundway/core/schemas/sync";
import type { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Clock } from "@/lib/platform/services";
import type {
  Entry,
  EntryChanges,
  EntryStorage,
  SyncCursor,
} from "@/lib/storage/entry-storage";
import { createTaskQueue, memoizeTask } from "@/lib/storage/task-queue";

interface CollectionState<Item> {
  isLoaded: boolean;
  /** In no particular order. The array's identity changes only when a record does. */
  records: readonly Item[];
  /** Each tombstone's `deletedSpan`. The array's identity changes only when a tombstone with one does. */
  deletedSpans: readonly DeletedSpan[];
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

/** One account's records of one kind, held in memory. A change is stored before it is published. */
export class Collection<Item extends SyncedRecord> {
  readonly store: StoreApi<CollectionState<Item>> = createStore<
    CollectionState<Item>
  >(() => ({
    isLoaded: false,
    records: [],
    deletedSpans: [],
    dirtyEntries: [],
  }));
  cursor: SyncCursor = { revision: 0 };
  private readonly entries = new Map<string, Entry<Item>>();
  private readonly enqueueTask = createTaskQueue();

  /** `hasLaterEdit` returns true if `record` holds an edit that `serverRecord` lacks. */
  constructor(
    private readonly schema: z.ZodType<Item>,
    private readonly storage: EntryStorage<Item>,
    private readonly clock: Clock,
    private readonly hasLaterEdit = (
      record: Item,
      serverRecord: Item,
    ): boolean => record.updatedAt > serverRecord.updatedAt,
  ) {}

  readonly ensureLoaded: () => Promise<void> = memoizeTask(async () =>
    this.publishChanges(await this.storage.readAll()),
  );

  getRecord(id: string): Item | null {
    return this.entries.get(id)?.record ?? null;
  }

  /** True if `id` is that of a record or of a tombstone. */
  hasEntry(id: string): boolean {
    return this.entries.has(id);
  }

  /** Lists the entries that await an upload and are not among `previousEntries`. */
  listQueuedSince(previousEntries: readonly Entry<Item>[]): Entry<Item>[] {
    const knownEntries = new Set(previousEntries);
    return this.store
      .getState()
      .dirtyEntries.filter(
        (entry) => !entry.rejectionCode && !knownEntries.has(entry),
      );
  }

  /** Lists the entries that the server confirmed only before `currentEpoch`, and so may have lost. */
  listUnconfirmedEntries(currentEpoch = this.cursor.epoch): Entry<Item>[] {
    return [...this.entries.values()].filter(
      ({ isDirty, epoch }) => !isDirty && epoch !== currentEpoch,
    );
  }

  /** Returns a time that outranks `previousEditTime` even when this device's clock is behind. */
  createEditTime(previousEditTime: string | undefined): string {
    const previousMs = previousEditTime ? Date.parse(previousEditTime) : 0;
    return new Date(
      Math.max(this.clock.getTimeMs(), previousMs + 1),
    ).toISOString();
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
        const updatedAt = this.createEditTime(previous?.record.updatedAt);
        const record = this.schema.parse({ ...draft, updatedAt });
        return [{ id: record.id, record, isDirty: true }];
      }),
    }));
  }

  saveRecords(drafts: readonly Draft<Item>[]): Promise<void> {
    return this.editRecords(() => drafts);
  }

  saveRecord(draft: Draft<Item>): Promise<void> {
    return this.saveRecords([draft]);
  }

  /** Deletion is final: a later save of the same id has no effect. */
  deleteRecord(id: string, deletedSpan?: DeletedSpan): Promise<void> {
    return this.commitChanges(() => ({
      entries:
        this.entries.get(id)?.record === null
          ? []
          : [{ id, record: null, isDirty: true, deletedSpan }],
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

  /** Queues the entries with `ids` for another upload, and then stores `cursor`. */
  requeueEntries(ids: readonly string[], cursor?: SyncCursor): Promise<void> {
    return this.commitChanges(() => ({
      entries: ids
        .flatMap((id) => this.entries.get(id) ?? [])
        .filter(({ isDirty }) => !isDirty)
        .map((entry) => ({ ...entry, isDirty: true })),
      cursor,
    }));
  }

  /** An entry that was edited during its upload stays dirty. */
  applyUploadResults(results: readonly UploadResult<Item>[]): Promise<void> {
    return this.commitChanges(() => ({
      entries: results
        .filter(({ sentEntry }) => this.entries.get(sentEntry.id) === sentEntry)
        .map(({ sentEntry, ...result }) =>
          "rejectionCode" in result
            ? { ...sentEntry, ...result }
            : this.createConfirmedEntry(
                sentEntry.id,
                result.record,
                sentEntry.deletedSpan,
              ),
        ),
    }));
  }

  applyChangePage({
    items,
    deletedIds,
    deletedSpans,
    revision,
  }: Omit<ChangePage<{ id: string }>, "hasMore">): Promise<void> {
    return this.commitChanges(() => ({
      entries: [
        ...items.map((item) => this.createConfirmedEntry(item.id, item)),
        ...deletedIds.map((id) =>
          this.createConfirmedEntry(id, null, deletedSpans?.[id]),
        ),
      ]
        .map((serverEntry) => this.mergeEntry(serverEntry))
        .filter((entry) => !isJsonEqual(this.entries.get(entry.id), entry)),
      cursor:
        revision === this.cursor.revision ? null : { ...this.cursor, revision },
    }));
  }

  waitForWrites(): Promise<void> {
    return this.enqueueTask(async () => {});
  }

  private createConfirmedEntry(
    id: string,
    serverRecord: object | null,
    deletedSpan?: DeletedSpan,
  ): Entry<Item> {
    const record = serverRecord && this.schema.parse(serverRecord);
    return {
      id,
      record,
      isDirty: false,
      epoch: this.cursor.epoch,
      deletedSpan,
    };
  }

  /**
   * A local entry with a change that the server lacks, or has lost, is kept as dirty, and the reply
   * to its upload settles the conflict. A deletion on the server overrides any local edit.
   */
  private mergeEntry(serverEntry: Entry<Item>): Entry<Item> {
    const entry = this.entries.get(serverEntry.id);
    if (!entry) return serverEntry;
    const needsUpload = serverEntry.record
      ? entry.isDirty ||
        !entry.record ||
        this.hasLaterEdit(entry.record, serverEntry.record)
      : entry.deletedSpan && !serverEntry.deletedSpan;
    return needsUpload ? { ...entry, isDirty: true } : serverEntry;
  }

  private commitChanges(getChanges: () => EntryChanges<Item>): Promise<void> {
    return this.enqueueTask(async () => {
      await this.ensureLoaded();
      const changes = getChanges();
      if (changes.entries.length === 0 && !changes.cursor) return;
      await this.storage.writeChanges(changes);
      this.publishChanges(changes);
    });
  }

  private publishChanges({ entries, cursor }: EntryChanges<Item>): void {
    const hasRecordChanged = entries.some(
      ({ id, record }) => !isJsonEqual(this.getRecord(id), record),
    );
    for (const entry of entries) this.entries.set(entry.id, entry);
    this.cursor = cursor ?? this.cursor;
    const allEntries = [...this.entries.values()];
    this.store.setState(({ records, deletedSpans }) => ({
      isLoaded: true,
      records: hasRecordChanged
        ? allEntries.flatMap(({ record }) => record ?? [])
        : records,
      deletedSpans: entries.some(({ deletedSpan }) => deletedSpan)
        ? allEntries.flatMap(({ deletedSpan }) => deletedSpan ?? [])
        : deletedSpans,
      dirtyEntries: allEntries.filter(({ isDirty }) => isDirty),
    }));
  }
}
