import type { HeartRateSample } from "@roundway/core/analysis/heart-rate";
import { MS_PER_DAY } from "@roundway/core/stats/calendar";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { AccountData } from "@/lib/account/account-data";
import {
  HealthAccessError,
  type HealthStore,
} from "@/lib/platform/health-store";
import type { Services, Unsubscribe } from "@/lib/platform/services";
import {
  loadStoredSettings,
  type StoredSettings,
} from "@/lib/storage/stored-settings";
import { createTaskQueue } from "@/lib/storage/task-queue";
import {
  backfillHeartRates,
  startHeartRateMonitor,
  type HeartRateMonitor,
} from "./heart-rate";
import {
  importWorkouts,
  type ImportProgress,
  type ImportResult,
} from "./import-workouts";

/** An automatic import looks this far behind the previous one, for a watch that synced late. */
const IMPORT_OVERLAP_MS = 14 * MS_PER_DAY;
/** Lets a watch deliver its last samples after a workout while the app stays open. */
const POST_WORKOUT_DELAY_MS = 60_000;

interface HealthSettings {
  isConnected: boolean;
  /** The start of the last import that completed. */
  lastImportMs: number | null;
}

type HealthFailure = "unavailable" | "denied" | "interrupted";

export type HealthState =
  | { status: "idle"; result: ImportResult | null }
  | { status: "importing"; progress: ImportProgress | null }
  | { status: "failed"; failure: HealthFailure };

const INITIAL_STATE: HealthState = { status: "idle", result: null };

/** Keeps an account up to date with the phone's health store, from the moment that the user connects it. */
export class HealthController {
  readonly store: StoreApi<HealthState> = createStore<HealthState>(
    () => INITIAL_STATE,
  );
  private readonly enqueueTask = createTaskQueue();
  private readonly backfilledSampleCounts = new Map<string, number>();
  private readonly unsubscribe: Unsubscribe;
  private abortController = new AbortController();
  private postWorkoutTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly services: Services,
    private readonly data: AccountData,
    readonly settings: StoredSettings<HealthSettings>,
  ) {
    this.unsubscribe = services.subscribeToForeground(
      () => void this.runImport("recent"),
    );
    void this.runImport("recent");
  }

  /** Asks for access and imports everything. A failure is reported through `store`. */
  async connectStore(): Promise<void> {
    const { healthStore } = this.services;
    if (!(await healthStore?.isAvailable()))
      return this.reportFailure("unavailable");
    if (!(await healthStore?.requestAccess()))
      return this.reportFailure("denied");
    await this.settings.updateValues({ isConnected: true });
    await this.runImport("all");
  }

  /** Stops reading. Imported activities remain. */
  disconnectStore(): Promise<void> {
    this.abortController.abort();
    this.abortController = new AbortController();
    this.store.setState(INITIAL_STATE, true);
    return this.settings.updateValues({ isConnected: false });
  }

  /** Imports new workouts and fills in late heart rates. A failure is reported through `store`. */
  runImport(scope: "all" | "recent"): Promise<void> {
    const { signal } = this.abortController;
    const publishState = (state: HealthState): void => {
      if (!signal.aborted) this.store.setState(state, true);
    };
    return this.enqueueTask(async () => {
      const healthStore = this.getConnectedStore();
      if (!healthStore || signal.aborted) return;
      publishState({ status: "importing", progress: null });
      await this.data.activities.ensureLoaded();
      // Clearing the time makes the automatic imports finish an interrupted full one.
      if (scope === "all")
        await this.settings.updateValues({ lastImportMs: null });
      const nowMs = this.services.clock.getTimeMs();
      const { lastImportMs } = this.settings.store.getState();
      await backfillHeartRates(
        healthStore,
        this.data,
        nowMs,
        this.backfilledSampleCounts,
      );
      const result = await importWorkouts(healthStore, this.data, {
        sinceMs:
          lastImportMs === null
            ? 0
            : Math.min(lastImportMs, nowMs) - IMPORT_OVERLAP_MS,
        signal,
        onProgress: (progress) =>
          publishState({ status: "importing", progress }),
      });
      // HealthKit answers a refused read with no workouts, so an empty store is read in full again.
      const isComplete =
        !signal.aborted && (lastImportMs !== null || result.listedCount > 0);
      if (isComplete) await this.settings.updateValues({ lastImportMs: nowMs });
      publishState({ status: "idle", result });
    }).catch((error: unknown) =>
      publishState({
        status: "failed",
        failure: error instanceof HealthAccessError ? "denied" : "interrupted",
      }),
    );
  }

  monitorHeartRate(
    startTimeMs: number,
    listener: (sample: HeartRateSample) => void,
  ): HeartRateMonitor {
    const monitor = startHeartRateMonitor(
      () => this.getConnectedStore(),
      this.services.clock,
      startTimeMs,
      listener,
    );
    return {
      ...monitor,
      stopPolling: () => {
        monitor.stopPolling();
        clearTimeout(this.postWorkoutTimer);
        if (this.getConnectedStore())
          this.postWorkoutTimer = setTimeout(
            () => void this.runImport("recent"),
            POST_WORKOUT_DELAY_MS,
          );
      },
    };
  }

  /** Resolves when the import in progress has stopped writing. */
  stopImporting(): Promise<void> {
    this.unsubscribe();
    this.abortController.abort();
    clearTimeout(this.postWorkoutTimer);
    return this.enqueueTask(async () => {});
  }

  private getConnectedStore(): HealthStore | null {
    const isActive =
      this.settings.store.getState().isConnected &&
      !this.abortController.signal.aborted;
    return isActive ? this.services.healthStore : null;
  }

  private reportFailure(failure: HealthFailure): void {
    this.store.setState({ status: "failed", failure }, true);
  }
}

export async function openHealthController(
  services: Services,
  data: AccountData,
): Promise<HealthController> {
  const settings = await loadStoredSettings<HealthSettings>(
    data.keyValueStore,
    "health",
    { isConnected: false, lastImportMs: null },
  );
  return new HealthController(services, data, settings);
}
