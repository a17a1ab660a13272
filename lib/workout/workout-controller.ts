import type { HeartRateSample } from "@roundway/core/analysis/heart-rate";
import { getLastActiveMs } from "@roundway/core/recording/recorder";
import type { LocationFix } from "@roundway/core/schemas/location-fix";
import { getUtcOffsetMin } from "@roundway/core/stats/calendar";
import type { StartEvent, WorkoutEvent } from "@roundway/core/workout/events";
import {
  getCrashTimeMs,
  reduceWorkout,
  replayWorkout,
  startWorkout,
  type WorkoutTransition,
} from "@roundway/core/workout/reducer";
import { getWorkoutStatus } from "@roundway/core/workout/selectors";
import type { WorkoutState } from "@roundway/core/workout/state";
import { createActivityRecord } from "@roundway/core/workout/to-activity";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { AccountData } from "@/lib/account/account-data";
import { getUser, saveActivityWithTrack } from "@/lib/account/records";
import type { Services, Unsubscribe } from "@/lib/platform/services";
import { createTaskQueue, memoizeTask } from "@/lib/storage/task-queue";
import { Journal, type JournalStartEvent } from "./journal";
import { MonotonicClock } from "./monotonic-clock";
import {
  getWorkoutSettings,
  type WorkoutPlan,
  type WorkoutPreferences,
} from "./preferences";

export interface WorkoutSnapshot {
  /** Set from the start until the finished activity is stored. */
  state: WorkoutState | null;
  /** True for a workout that was restored after a crash and is not yet resumed or finished. */
  isInterrupted: boolean;
  /** The cause of the last write's failure; `null` after a successful write. */
  storageError: unknown;
}

export interface WorkoutUpdate extends WorkoutTransition {
  event: StartEvent | WorkoutEvent;
}

export type WorkoutCommand = Exclude<
  WorkoutEvent["type"],
  "fix" | "heartRate" | "changeSettings" | "recover"
>;

const WRITE_RETRY_DELAY_MS = 5000;
/** A process that the system restarts within this time continues its recording unprompted. */
const MAX_AUTOMATIC_RESUME_GAP_MS = 5 * 60_000;

/** Runs one account's workout. It applies each event in memory first, so that no write can delay or stop the recording. */
export class WorkoutController {
  readonly store: StoreApi<WorkoutSnapshot> = createStore<WorkoutSnapshot>(
    () => ({ state: null, isInterrupted: false, storageError: null }),
  );
  private readonly journal: Journal;
  private readonly listeners = new Set<(update: WorkoutUpdate) => void>();
  private readonly enqueueCommand = createTaskQueue();
  private readonly enqueueWrite = createTaskQueue();
  /** The recorder drops a fix that is dated before the previous one. */
  private clock: MonotonicClock;
  private plan: WorkoutPlan | null = null;
  private isTracking = false;
  private isClosed = false;
  /** When the earlier process stopped recording, unless the user had paused it. */
  private crashTimeMs = -Infinity;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly services: Pick<
      Services,
      "clock" | "createUuid" | "location"
    >,
    private readonly data: AccountData,
    private readonly preferences: StoreApi<WorkoutPreferences>,
  ) {
    this.journal = new Journal(data.database, data.userId);
    this.clock = new MonotonicClock(services.clock);
  }

  /** Replays the journal that an earlier process left. */
  readonly ensureRestored: () => Promise<void> = memoizeTask(async () => {
    const events = await this.journal.readEvents();
    if (!events) return;
    // The journal of a stored activity can lack its last events, including the finish.
    if (await this.wasActivityStored(events[0]))
      return this.journal.deleteEvents();
    const state = replayWorkout(events);
    const status = getWorkoutStatus(state);
    this.plan = events[0];
    this.store.setState({ state, isInterrupted: status !== "finished" });
    if (status === "finished") return this.writeChanges();
    this.clock = new MonotonicClock(
      this.services.clock,
      getLastActiveMs(state.recorder),
    );
    const timeMs = this.clock.getTimeMs();
    if (status !== "paused") this.crashTimeMs = getCrashTimeMs(state, timeMs);
    this.applyEvents([{ type: "recover", timeMs }]);
  });

  /** Calls `listener` for each new event, and not for replayed ones. */
  subscribeToEvents(listener: (update: WorkoutUpdate) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Has no effect while a workout exists. Rejects if location updates cannot start. */
  async startWorkout(plan: WorkoutPlan): Promise<void> {
    await this.enqueueCommand(async () => {
      await this.ensureRestored();
      if (this.store.getState().state) return;
      const { weightKg } = getUser(this.data);
      if (weightKg === null)
        throw new Error("startWorkout requires a profile with weightKg");
      await this.startTracking();
      this.clock = new MonotonicClock(this.services.clock);
      const timeMs = this.clock.getTimeMs();
      const event: JournalStartEvent = {
        type: "start",
        timeMs,
        activityId: this.services.createUuid(),
        activity: plan.activity,
        route: plan.route,
        targetPaceSecPerKm: plan.targetPaceSecPerKm ?? null,
        weightKg,
        utcOffsetMin: getUtcOffsetMin(timeMs),
        settings: getWorkoutSettings(
          this.data,
          this.preferences.getState(),
          plan,
        ),
      };
      const transition = startWorkout(event);
      this.plan = plan;
      this.journal.appendEvent(event);
      this.publishUpdates([{ ...transition, event }]);
    });
    await this.writeChanges();
  }

  /** Rejects if the command resumes an interrupted workout and location updates cannot start. */
  async runCommand(type: WorkoutCommand): Promise<void> {
    await this.enqueueCommand(async () => {
      await this.ensureRestored();
      if (!this.getUnfinishedState()) return;
      if (type === "resume" && !this.isTracking) await this.startTracking();
      this.applyEvents([{ type, timeMs: this.clock.getTimeMs() }]);
      if (type === "finish") await this.stopTracking();
    });
    await this.writeChanges();
  }

  /** Resolves after the write, so that a background task lasts until `fixes` are stored. */
  async handleFixes(fixes: readonly LocationFix[]): Promise<void> {
    if (fixes.length === 0) return;
    if (!this.isTracking)
      await this.enqueueCommand(() => this.adoptTracking(fixes));
    if (!this.isTracking) return;
    this.applyEvents(
      fixes.map((fix) => ({ type: "fix", fix: this.clock.convertSample(fix) })),
    );
    await this.writeChanges();
  }

  addHeartRate(sample: HeartRateSample): void {
    const { timeMs, bpm } = this.clock.convertSample(sample);
    this.applyEvents([{ type: "heartRate", timeMs, bpm }]);
    void this.writeChanges();
  }

  /** Applies changed units, coach settings or preferences to the workout. */
  refreshSettings(): void {
    const state = this.getUnfinishedState();
    if (!state || !this.plan) return;
    const settings = getWorkoutSettings(
      this.data,
      this.preferences.getState(),
      this.plan,
    );
    if (JSON.stringify(settings) === JSON.stringify(state.settings)) return;
    this.applyEvents([{ type: "changeSettings", settings }]);
    void this.writeChanges();
  }

  /** Stores what is not yet stored. A failure sets `storageError` and schedules another attempt. */
  writeChanges(): Promise<void> {
    return this.enqueueWrite(async () => {
      const { state, storageError } = this.store.getState();
      clearTimeout(this.retryTimer);
      if (!state || this.isClosed) return;
      try {
        if (state.finishedAtMs === null)
          await this.journal.writePendingEvents();
        else await this.storeActivity(state);
        if (storageError) this.store.setState({ storageError: null });
      } catch (error) {
        this.store.setState({ storageError: error });
        this.retryTimer = setTimeout(
          () => void this.writeChanges(),
          WRITE_RETRY_DELAY_MS,
        );
      }
    });
  }

  /** Stops recording. An unfinished workout stays in the journal for the next sign-in. */
  closeController(): Promise<void> {
    return this.enqueueCommand(async () => {
      if (this.isTracking) await this.stopTracking();
      await this.writeChanges();
      this.isClosed = true;
      clearTimeout(this.retryTimer);
    });
  }

  /** Repeating this after a crash at any step stores the activity once. */
  private async storeActivity(state: WorkoutState): Promise<void> {
    // The activity supersedes the journal, so it is attempted even if this write fails.
    await this.journal.writePendingEvents().catch(() => {});
    if (!(await this.wasActivityStored(state.start))) {
      const { activity, points } = createActivityRecord(state);
      await saveActivityWithTrack(this.data, activity, points);
    }
    await this.journal.deleteEvents();
    this.store.setState({ state: null });
  }

  /** Also true after the activity's deletion, since its id cannot be saved again. */
  private async wasActivityStored({
    activityId,
  }: StartEvent): Promise<boolean> {
    await this.data.activities.ensureLoaded();
    return this.data.activities.hasEntry(activityId);
  }

  /** Continues or stops the location updates that an earlier process started. */
  private async adoptTracking(fixes: readonly LocationFix[]): Promise<void> {
    await this.ensureRestored();
    if (this.isTracking) return;
    const { isInterrupted } = this.store.getState();
    if (
      !isInterrupted ||
      this.clock.getTimeMs() > this.crashTimeMs + MAX_AUTOMATIC_RESUME_GAP_MS
    )
      return this.stopTracking();
    // Resuming at a cached or redelivered fix would record its section twice.
    const firstNewFix = fixes
      .map((fix) => this.clock.convertSample(fix))
      .find(({ timeMs }) => timeMs > this.crashTimeMs);
    if (!firstNewFix) return;
    // This restores Android's notification if the app is in the foreground; the updates run either way.
    await this.startTracking().catch(() => (this.isTracking = true));
    this.applyEvents([{ type: "resume", timeMs: firstNewFix.timeMs }]);
  }

  private async startTracking(): Promise<void> {
    await this.services.location.startTracking();
    this.isTracking = true;
  }

  private async stopTracking(): Promise<void> {
    this.isTracking = false;
    await this.services.location.stopTracking().catch(console.warn);
  }

  private applyEvents(events: readonly WorkoutEvent[]): void {
    let state = this.getUnfinishedState();
    if (!state) return;
    const updates: WorkoutUpdate[] = [];
    for (const event of events) {
      const transition = reduceWorkout(state, event);
      state = transition.state;
      this.journal.appendEvent(event);
      updates.push({ ...transition, event });
    }
    this.publishUpdates(updates);
  }

  private publishUpdates(updates: readonly WorkoutUpdate[]): void {
    const { state } = updates[updates.length - 1];
    this.store.setState({
      state,
      isInterrupted: !this.isTracking && state.finishedAtMs === null,
    });
    for (const update of updates) {
      for (const listener of this.listeners) {
        try {
          listener(update);
        } catch (error) {
          // A faulty listener must not prevent the write that follows.
          console.error(error);
        }
      }
    }
  }

  private getUnfinishedState(): WorkoutState | null {
    const { state } = this.store.getState();
    return state?.finishedAtMs === null ? state : null;
  }
}
