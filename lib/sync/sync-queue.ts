import type { SyncedRecord } from "@roundway/core/schemas/sync";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { ApiClient } from "@/lib/api/api-client";
import { createTaskQueue } from "@/lib/storage/task-queue";
import type { Collection } from "./collection";
import type { RemoteResource } from "./remote-resource";
import { syncCollection, type PassOptions } from "./sync-collection";

const CHANGE_DEBOUNCE_MS = 200;
const MIN_RETRY_DELAY_MS = 2000;
const POLL_INTERVAL_MS = 5 * 60_000;

interface SyncState {
  isSyncing: boolean;
  /** The failure of the last pass, or `null` if it completed. */
  error: unknown;
  /** True once a pass has completed since the account was opened. */
  hasCompleted: boolean;
  dirtyCount: number;
}

interface SyncTarget {
  ensureLoaded(): Promise<void>;
  runSync(options: PassOptions): Promise<void>;
  getDirtyCount(): number;
  hasUnconfirmedEntries(): boolean;
}

/** Decides when collections are reconciled with the server: after a change, on request, on a timer and with backoff. */
export class SyncQueue {
  readonly store: StoreApi<SyncState> = createStore<SyncState>(() => ({
    isSyncing: false,
    error: null,
    hasCompleted: false,
    dirtyCount: 0,
  }));
  /** The client for the requests of a pass. They fail at once after the pass is aborted. */
  readonly passApi: ApiClient = {
    requestJson: (method, path, options) =>
      this.api.requestJson(method, path, {
        ...options,
        signal: this.passController.signal,
      }),
  };
  private passController = new AbortController();
  private readonly targets: SyncTarget[] = [];
  private readonly enqueueTask = createTaskQueue();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private timerDueMs = Infinity;
  private failureCount = 0;
  private isStarted = false;
  private isStopping = false;
  private waitingPass: Promise<void> | null = null;
  private includeRejected = false;
  private epoch: string | undefined;

  /** `assertWritable` rejects when another app instance owns the local data. */
  constructor(
    private readonly api: ApiClient,
    private readonly assertWritable: () => Promise<void>,
  ) {}

  addCollection<Item extends SyncedRecord>(
    collection: Collection<Item>,
    remote: RemoteResource<Item>,
  ): Collection<Item> {
    this.targets.push({
      ensureLoaded: collection.ensureLoaded,
      runSync: (options) => syncCollection(collection, remote, options),
      getDirtyCount: () => collection.store.getState().dirtyEntries.length,
      // An entry without an epoch was confirmed between sign-in and the first download.
      hasUnconfirmedEntries: () =>
        collection
          .listUnconfirmedEntries(this.epoch)
          .some(({ epoch }) => epoch),
    });
    collection.store.subscribe((_state, previous) => {
      this.store.setState({
        dirtyCount: this.targets.reduce(
          (count, target) => count + target.getDirtyCount(),
          0,
        ),
      });
      if (collection.listQueuedSince(previous.dirtyEntries).length > 0)
        this.schedulePass(CHANGE_DEBOUNCE_MS);
    });
    return collection;
  }

  /** True if the server lacks a change of the loaded collections, or may have lost one. */
  hasUnsyncedEntries(): boolean {
    return this.targets.some(
      (target) => target.getDirtyCount() > 0 || target.hasUnconfirmedEntries(),
    );
  }

  startSyncing(): void {
    this.isStarted = true;
    this.includeRejected = true;
    this.schedulePass(0);
  }

  /** Aborts the passes requested so far, and resolves when they have ended. */
  stopSyncing(): Promise<void> {
    this.isStarted = false;
    this.cancelTimer();
    this.isStopping = true;
    this.passController.abort();
    return this.enqueueTask(async () => {
      this.isStopping = false;
    });
  }

  /** Resolves after a pass that starts later than this call. A failure is reported through `store`. */
  syncNow({ includeRejected = false } = {}): Promise<void> {
    this.includeRejected ||= includeRejected;
    return (this.waitingPass ??= this.enqueueTask(() => this.runPass()));
  }

  /** Schedules a pass within `delayMs`, unless the queue is stopped. */
  schedulePass(delayMs: number): void {
    const dueMs = Date.now() + delayMs;
    if (!this.isStarted || dueMs >= this.timerDueMs) return;
    this.cancelTimer();
    this.timerDueMs = dueMs;
    this.timer = setTimeout(() => void this.syncNow(), delayMs);
  }

  private cancelTimer(): void {
    clearTimeout(this.timer);
    this.timerDueMs = Infinity;
  }

  private async runPass(): Promise<void> {
    const { includeRejected } = this;
    this.includeRejected = false;
    this.waitingPass = null;
    this.cancelTimer();
    if (!this.isStopping) this.passController = new AbortController();
    this.store.setState({ isSyncing: true });
    let error: unknown = null;
    try {
      await this.assertWritable();
      await Promise.all(this.targets.map((target) => target.ensureLoaded()));
      // This small request also tests the connection: its failure ends the pass.
      const { epoch } = await this.passApi.requestJson<{ epoch: string }>(
        "GET",
        "/sync-epoch",
      );
      this.epoch = epoch;
      for (const target of this.targets)
        await target
          .runSync({ epoch, includeRejected })
          .catch((cause: unknown) => {
            error ??= cause;
          });
    } catch (cause) {
      error = cause;
    }
    this.store.setState(({ hasCompleted }) => ({
      isSyncing: false,
      error,
      hasCompleted: hasCompleted || !error,
    }));
    this.failureCount = error ? this.failureCount + 1 : 0;
    this.schedulePass(
      Math.min(
        POLL_INTERVAL_MS,
        error ? MIN_RETRY_DELAY_MS * 2 ** (this.failureCount - 1) : Infinity,
      ),
    );
  }
}
