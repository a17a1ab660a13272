import { roundTo } from "@roundway/core/math/numbers";
import { heartRateSchema } from "@roundway/core/schemas/fields";
import type { SentInvite } from "@roundway/core/schemas/live";
import type {
  ChannelFrame,
  LiveUpdate,
} from "@roundway/core/schemas/live-frames";
import {
  getWorkoutMetrics,
  getWorkoutPosition,
  getWorkoutStatus,
} from "@roundway/core/workout/selectors";
import type { WorkoutState } from "@roundway/core/workout/state";
import type { Credentials } from "@/lib/api/api-client";
import { ReconnectingSocket, type SocketServices } from "./reconnecting-socket";

/** Ten seconds, less the jitter of fixes that arrive once a second. */
const UPDATE_INTERVAL_MS = 9500;
const MAX_QUEUE_AGE_MS = 60_000;
/** An older position is not published, so that watchers see a loss of GPS as stale. */
const MAX_POSITION_AGE_MS = 20_000;
export const FLUSH_TIMEOUT_MS = 2000;

interface StreamHandlers {
  onConnectionChange(isConnected: boolean): void;
  onInvites(invites: SentInvite[]): void;
  /** The server has ended the session. */
  onEnd(): void;
}

function isPaused(state: WorkoutState): boolean {
  const status = getWorkoutStatus(state);
  return status === "paused" || status === "autoPaused";
}

function createUpdate(state: WorkoutState, timeMs: number): LiveUpdate | null {
  const fix = getWorkoutPosition(state);
  if (!fix || timeMs - fix.timeMs > MAX_POSITION_AGE_MS) return null;
  const metrics = getWorkoutMetrics(state, timeMs);
  return {
    t: new Date(timeMs).toISOString(),
    lat: roundTo(fix.lat, 5),
    lng: roundTo(fix.lng, 5),
    distanceM: Math.round(metrics.distanceM),
    elapsedSec: Math.floor(metrics.movingSec),
    paceSecPerKm: metrics.paceSecPerKm && roundTo(metrics.paceSecPerKm, 1),
    hr: heartRateSchema.safeParse(metrics.heartRateBpm).data ?? null,
    paused: isPaused(state),
  };
}

/** Samples a workout for one live session. An update stays queued until the server echoes it or it is too old. */
export class UpdateStream {
  private readonly socket: ReconnectingSocket<ChannelFrame>;
  private queue: { update: LiveUpdate; expiresAtMs: number }[] = [];
  private lastSample = { timeMs: -Infinity, isPaused: false };
  private isConnected = false;
  private onFlushed: (() => void) | null = null;

  constructor(
    private readonly services: SocketServices,
    credentials: Credentials,
    channelId: string,
    private readonly handlers: StreamHandlers,
  ) {
    this.socket = new ReconnectingSocket<ChannelFrame>(
      services,
      credentials,
      `/live/${channelId}`,
      {
        onFrame: (frame) => this.handleFrame(frame),
        onDisconnect: () => this.setConnected(false),
        onRefusal: handlers.onEnd,
      },
    );
  }

  /**
   * Publishes `state` if an update is due, or if the workout has just paused, resumed or finished.
   * `ageMs` is not derived from `timeMs`, because the time of a fix can differ from the device's clock.
   */
  sampleWorkout(state: WorkoutState, timeMs: number, ageMs: number): void {
    this.socket.checkTimeout();
    if (ageMs > MAX_QUEUE_AGE_MS) return;
    const { lastSample } = this;
    const isDue = Math.abs(timeMs - lastSample.timeMs) >= UPDATE_INTERVAL_MS;
    const hasNewStatus =
      isPaused(state) !== lastSample.isPaused || state.finishedAtMs !== null;
    if (!isDue && !hasNewStatus) return;
    // The server takes a repeated time for a retransmission.
    const uniqueTimeMs = isDue
      ? timeMs
      : Math.max(timeMs, lastSample.timeMs + 1);
    const update = createUpdate(state, uniqueTimeMs);
    if (!update) return;
    this.lastSample = { timeMs: uniqueTimeMs, isPaused: update.paused };
    this.dropExpiredUpdates();
    const expiresAtMs =
      this.services.clock.getTimeMs() + MAX_QUEUE_AGE_MS - ageMs;
    this.queue.push({ update, expiresAtMs });
    if (this.isConnected) this.sendUpdate(update);
  }

  /** Resolves when the server has every queued update, or cannot be expected to get them. */
  async flushQueue(): Promise<void> {
    if (!this.isConnected || this.queue.length === 0) return;
    await new Promise<void>((resolve) => {
      this.onFlushed = resolve;
      setTimeout(resolve, FLUSH_TIMEOUT_MS);
    });
  }

  close(): void {
    this.socket.close();
  }

  private handleFrame(frame: ChannelFrame): void {
    switch (frame.type) {
      case "snapshot":
        this.setConnected(true);
        if (frame.latestUpdate) this.acknowledgeUpdates(frame.latestUpdate);
        this.dropExpiredUpdates();
        return this.queue.forEach(({ update }) => this.sendUpdate(update));
      case "update":
        return this.acknowledgeUpdates(frame);
      case "watchers":
        return this.handlers.onInvites(frame.invites ?? []);
      case "ended":
        return this.handlers.onEnd();
    }
  }

  private sendUpdate(update: LiveUpdate): void {
    this.socket.sendFrame({ type: "update", ...update });
  }

  private acknowledgeUpdates(latest: LiveUpdate): void {
    const index = this.queue.findIndex(({ update }) => update.t === latest.t);
    this.queue.splice(0, index + 1);
    if (this.queue.length === 0) this.onFlushed?.();
  }

  private dropExpiredUpdates(): void {
    const nowMs = this.services.clock.getTimeMs();
    this.queue = this.queue.filter(({ expiresAtMs }) => expiresAtMs >= nowMs);
  }

  private setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.handlers.onConnectionChange(isConnected);
  }
}
