import type { SyncedRecord } from "@roundway/core/schemas/sync";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { ApiClient } from "@/lib/api/api-client";
import { ConnectionError } from "@/lib/api/errors";
import { createTaskQueue } from "@/lib/storage/task-queue";
import type { Collection } from "./collection";
import type { RemoteResource } from "./remote-resource";
import { syncCollection } from "./sync-collection";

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
  runSync(includeRejected: boolean): Promise<void>;
  getDirtyCount(): number;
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

  /** `assertWritable` rejects when another app instance owns the local data. */
  constructor(
    private readonly api: ApiClient,
    private readonly assertWritable: () => Promise<void>,
  ) {}

  /** Collections sync in the order in which they are added. The first one tests the connection, so its requests must be small. */
  addCollection<Item extends SyncedRecord>(
    collection: Collection<Item>,
    remote: RemoteResource<Item>,
  ): Collection<Item> {
    this.targets.push({
      runSync: (includeRejected) =>
        syncCollection(collection, remote, includeRejected),
      getDirtyCount: () => collection.store.getState().dirtyEntries.length,
    });
    collection.store.subscribe(({ dirtyEntries }, previous) => {
      this.store.setState({
        dirtyCount: this.targets.reduce(
          (count, target) => count + target.getDirtyCount(),
          0,
        ),
      });
      const knownEntries = new Set(previous.dirtyEntries);
      if (
        dirtyEntries.some(
          (entry) => !entry.rejectionCode && !knownEntries.has(entry),
        )
      )
        this.schedulePass(CHANGE_DEBOUNCE_MS);
    });
    return collection;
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
      for (const target of this.targets)
        await target.runSync(includeRejected).catch((cause: unknown) => {
          error ??= cause;
          if (target === this.targets[0] && cause instanceof ConnectionError)
            this.passController.abort();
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
