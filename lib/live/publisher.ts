import type {
  EndRequest,
  LiveSession,
  LiveSessionRequest,
  SentInvite,
} from "@roundway/core/schemas/live";
import type { WorkoutState } from "@roundway/core/workout/state";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { AccountData } from "@/lib/account/account-data";
import { ApiError } from "@/lib/api/errors";
import type { Unsubscribe } from "@/lib/platform/services";
import { createTaskQueue, memoizeTask } from "@/lib/storage/task-queue";
import type {
  WorkoutController,
  WorkoutUpdate,
} from "@/lib/workout/workout-controller";
import type { SocketServices } from "./reconnecting-socket";
import { UpdateStream } from "./update-stream";

const STORAGE_KEY = "live-share";
const END_RETRY_DELAY_MS = 15_000;

/** The part of the state that outlasts the process. */
interface StoredState {
  session: LiveSession | null;
  /** An end that the server has not confirmed. */
  pendingEnd: (EndRequest & { sessionId: string }) | null;
}

export interface PublisherState extends StoredState {
  isReconnecting: boolean;
  invites: SentInvite[];
}

const IDLE_STATE: PublisherState = {
  session: null,
  pendingEnd: null,
  isReconnecting: false,
  invites: [],
};

/** Ties a live session to the workout: it publishes the workout's events, and ends the session with it. */
export class LivePublisher {
  readonly store: StoreApi<PublisherState> = createStore(() => IDLE_STATE);
  private readonly enqueueRequest = createTaskQueue();
  private readonly subscriptions: Unsubscribe[];
  private stream: UpdateStream | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  constructor(
    private readonly services: SocketServices,
    private readonly data: AccountData,
    private readonly workout: WorkoutController,
  ) {
    const requestReconciliation = (): void => void this.reconcileWithServer();
    this.subscriptions = [
      workout.subscribeToEvents((update) => this.handleWorkoutEvent(update)),
      services.subscribeToForeground(requestReconciliation),
      services.subscribeToReconnect(requestReconciliation),
    ];
    requestReconciliation();
  }

  /** Has no effect without an unfinished workout, or if it is shared already. */
  startSharing(): Promise<void> {
    return this.enqueueRequest(async () => {
      await this.ensureRestored();
      const { state } = this.workout.store.getState();
      if (this.stream || state?.finishedAtMs !== null) return;
      // The server would otherwise return the stopped session, with its watchers.
      await this.deliverPendingEnd();
      const { activityId, activity, route } = state.start;
      const body: LiveSessionRequest = {
        activityId,
        activity,
        routePolyline: route?.polyline ?? null,
      };
      const session = await this.data.api.requestJson<LiveSession>(
        "POST",
        "/live-sessions",
        { body },
      );
      if (this.isClosed) return;
      const write = this.replaceState({ session });
      this.openStream(session);
      await write;
    });
  }

  /** Publishing stops at once. If the server is unreachable, `pendingEnd` remains and is delivered later. */
  async stopSharing(reason: EndRequest["reason"] = "stopped"): Promise<void> {
    const { stream } = this;
    const { session } = this.store.getState();
    if (!session) return;
    this.stream = null;
    const write = this.replaceState({
      pendingEnd: { sessionId: session.id, reason },
    });
    await this.enqueueRequest(async () => {
      if (reason === "finished") await stream?.flushQueue();
      stream?.close();
      await write;
    });
    await this.reconcileWithServer();
  }

  /** Stops publishing without a request: the server ends the session when it revokes the sign-in. */
  async closePublisher(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
    for (const unsubscribe of this.subscriptions) unsubscribe();
    await this.stopSharing();
  }

  /** Rejects in a second browser tab, which leaves the session to the tab that records. */
  private readonly ensureRestored = memoizeTask(async () => {
    await this.data.database.ensureOpen();
    const stored: Partial<StoredState> = JSON.parse(
      (await this.data.keyValueStore.getItem(STORAGE_KEY)) ?? "{}",
    );
    if (stored.session) await this.workout.ensureRestored();
    this.store.setState(stored);
    if (stored.session && !this.isClosed) this.openStream(stored.session);
  });

  private async reconcileWithServer(): Promise<void> {
    if (this.isClosed) return;
    try {
      await this.ensureRestored();
      await this.enqueueRequest(() => this.deliverPendingEnd());
    } catch {
      clearTimeout(this.retryTimer);
      if (this.isClosed || !this.store.getState().pendingEnd) return;
      this.retryTimer = setTimeout(
        () => void this.reconcileWithServer(),
        END_RETRY_DELAY_MS,
      );
    }
  }

  private async deliverPendingEnd(): Promise<void> {
    const { pendingEnd } = this.store.getState();
    if (!pendingEnd) return;
    const { sessionId, reason } = pendingEnd;
    try {
      await this.data.api.requestJson(
        "DELETE",
        `/live-sessions/${sessionId}?reason=${reason}`,
      );
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 404)) throw error;
    }
    await this.replaceState({});
  }

  private openStream({ channelId }: LiveSession): void {
    this.stream = new UpdateStream(
      this.services,
      this.data.credentials,
      channelId,
      {
        onConnectionChange: (isConnected) =>
          this.store.setState({ isReconnecting: !isConnected }),
        onInvites: (invites) => this.store.setState({ invites }),
        onEnd: () => {
          this.stream = null;
          void this.replaceState({});
        },
      },
    );
    this.followWorkout(
      this.workout.store.getState().state,
      this.services.clock.getTimeMs(),
    );
  }

  private handleWorkoutEvent({ event, state }: WorkoutUpdate): void {
    // A browser tab that takes over an interrupted workout takes over its session too.
    if (event.type === "recover") void this.reconcileWithServer();
    else if (event.type === "fix") this.followWorkout(state, event.fix.timeMs);
    else if (
      event.type === "pause" ||
      event.type === "resume" ||
      event.type === "finish"
    )
      this.followWorkout(state, event.timeMs);
  }

  private followWorkout(state: WorkoutState | null, timeMs: number): void {
    const { session } = this.store.getState();
    if (!session) return;
    const isShared = state?.start.activityId === session.activityId;
    if (isShared)
      this.stream?.sampleWorkout(state, timeMs, this.getAgeMs(state));
    if (!isShared || state.finishedAtMs !== null)
      void this.stopSharing("finished");
  }

  /** Fixes can arrive in a batch, and the store then already holds the state after the last one. */
  private getAgeMs({ lastReportedFix: fix }: WorkoutState): number {
    const latestFix = this.workout.store.getState().state?.lastReportedFix;
    return fix && latestFix ? latestFix.timeMs - fix.timeMs : 0;
  }

  /** Applies at once. A failed write must not keep a session from ending, so it is only logged. */
  private replaceState(state: Partial<StoredState>): Promise<void> {
    this.store.setState({ ...IDLE_STATE, ...state });
    const { keyValueStore } = this.data;
    const write =
      state.session || state.pendingEnd
        ? keyValueStore.setItem(STORAGE_KEY, JSON.stringify(state))
        : keyValueStore.removeItem(STORAGE_KEY);
    return write.catch(console.warn);
  }
}
