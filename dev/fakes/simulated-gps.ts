import type { LatLng } from "@roundway/core/geo/coordinates";
import type { LocationFix } from "@roundway/core/schemas/location-fix";
import {
  getGuidance,
  getWorkoutStatus,
} from "@roundway/core/workout/selectors";
import { persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";
import type {
  LocationAccess,
  LocationService,
  TrackingHandler,
} from "@/lib/platform/location";
import type { Unsubscribe } from "@/lib/platform/services";
import type { WorkoutModule } from "@/lib/workout/workout-module";
import type { DevClock } from "./dev-clock";
import { SimulatedAthlete, type MotionControls } from "./simulated-athlete";

export interface GpsControls extends MotionControls {
  accessLevel: LocationAccess["level"];
  isPrecise: boolean;
  hasSignal: boolean;
  /** The factor by which the clock accelerates while a workout is recording. */
  speedUp: number;
  source: "simulation" | "browser";
}

interface GpsState extends GpsControls {
  position: LatLng | null;
}

const INITIAL_STATE: GpsState = {
  position: null,
  accessLevel: "undetermined",
  isPrecise: true,
  hasSignal: true,
  motion: "follow",
  paceSecPerKm: null,
  speedUp: 1,
  source: "simulation",
};

const TICK_INTERVAL_MS = 200;
const FIX_INTERVAL_MS = 1000;
/** Shorter than any prompt's lifetime, so that none expires inside its batch. */
const DEFAULT_BATCH_SEC = 6;
/** A longer jump of the clock is a change of date, and produces no movement. */
const MAX_CATCH_UP_MS = 10 * 60_000;

/** Reports one fix per second of `clock`. It keeps its position and controls through a reload. */
export class SimulatedGps implements LocationService {
  readonly store: StoreApi<GpsState> = createStore(
    persist(() => INITIAL_STATE, { name: "dev/gps" }),
  );
  private readonly listeners = new Set<(fix: LocationFix) => void>();
  private trackingHandler: TrackingHandler | null = null;
  private isTickRunning = false;
  private isTracking = false;
  private athlete: SimulatedAthlete | null = null;
  private nextFixMs = 0;
  private stopBrowserWatch: Unsubscribe | null = null;

  constructor(
    private readonly clock: DevClock,
    private readonly browserLocation: LocationService,
    private readonly getAccount: () => WorkoutModule | null,
  ) {
    this.applySource();
    setInterval(() => void this.handleTick(), TICK_INTERVAL_MS);
  }

  setControls(controls: Partial<GpsControls>): void {
    this.store.setState(controls);
    this.applySource();
  }

  setAccessLevel(accessLevel: LocationAccess["level"]): void {
    this.setControls({ accessLevel });
  }

  setPosition(position: LatLng): void {
    this.store.setState({ position });
    this.athlete = null;
    for (const listener of this.listeners) this.reportPosition(listener);
  }

  /** Advances the clock and reports the fixes in batches of `batchSec`, as Android does in the background. */
  async advanceSimulation(
    durationSec: number,
    batchSec = DEFAULT_BATCH_SEC,
  ): Promise<void> {
    await this.reportDueFixes();
    for (
      let remainingSec = durationSec;
      remainingSec > 0;
      remainingSec -= batchSec
    ) {
      this.clock.advanceTime(
        Math.round(1000 * Math.min(batchSec, remainingSec)),
      );
      await this.reportDueFixes();
    }
  }

  async getAccess(): Promise<LocationAccess> {
    const { accessLevel, isPrecise } = this.store.getState();
    return { level: accessLevel, isPrecise };
  }

  async requestForegroundAccess(): Promise<void> {
    if (this.store.getState().accessLevel === "undetermined")
      this.setAccessLevel("whileUsing");
  }

  readonly requestBackgroundAccess = async (): Promise<void> => {
    if (this.store.getState().accessLevel === "whileUsing")
      this.setAccessLevel("always");
  };

  watchPosition(listener: (fix: LocationFix) => void): Unsubscribe {
    this.listeners.add(listener);
    this.reportPosition(listener);
    return () => void this.listeners.delete(listener);
  }

  setTrackingHandler(handler: TrackingHandler): void {
    this.trackingHandler = handler;
  }

  async startTracking(): Promise<void> {
    const { accessLevel } = this.store.getState();
    if (accessLevel === "denied" || accessLevel === "undetermined")
      throw new Error(
        `startTracking requires access, got level=${accessLevel}`,
      );
    this.isTracking = true;
    this.athlete = null;
    this.nextFixMs = this.clock.getTimeMs();
  }

  async stopTracking(): Promise<void> {
    this.isTracking = false;
  }

  private applySource(): void {
    if (this.store.getState().source === "browser") {
      this.stopBrowserWatch ??= this.browserLocation.watchPosition(
        (fix) =>
          void this.reportFixes([{ ...fix, timeMs: this.clock.getTimeMs() }]),
      );
    } else {
      this.stopBrowserWatch?.();
      this.stopBrowserWatch = null;
    }
  }

  private async handleTick(): Promise<void> {
    const { speedUp, source } = this.store.getState();
    if (source === "browser" || this.isTickRunning) return;
    const extraMs = this.canAccelerate() ? (speedUp - 1) * TICK_INTERVAL_MS : 0;
    this.isTickRunning = true;
    await this.advanceSimulation(extraMs / 1000).finally(
      () => (this.isTickRunning = false),
    );
  }

  /** Time runs normally in a pause, after the arrival and during a voice dialog. */
  private canAccelerate(): boolean {
    const account = this.getAccount();
    const state = account?.workout.store.getState().state;
    if (
      !state ||
      !this.isTracking ||
      this.clock.store.getState().frozenAtMs !== null
    )
      return false;
    const status = getWorkoutStatus(state);
    return (
      status !== "paused" &&
      !(status === "autoPaused" && this.store.getState().motion === "stop") &&
      getGuidance(state)?.status !== "arrived" &&
      account.voiceControl.store.getState().phase === "idle"
    );
  }

  private reportPosition(listener: (fix: LocationFix) => void): void {
    const { position, hasSignal } = this.store.getState();
    if (position && hasSignal)
      listener(createStandingFix(position, this.clock.getTimeMs()));
  }

  private async reportDueFixes(): Promise<void> {
    const { position, hasSignal, ...controls } = this.store.getState();
    const nowMs = this.clock.getTimeMs();
    if (!position) return;
    if (Math.abs(nowMs - this.nextFixMs) > MAX_CATCH_UP_MS)
      this.nextFixMs = nowMs;
    const state = this.isTracking
      ? this.getAccount()?.workout.store.getState().state
      : null;
    const fixes: LocationFix[] = [];
    for (; this.nextFixMs <= nowMs; this.nextFixMs += FIX_INTERVAL_MS) {
      const timeMs = this.nextFixMs;
      this.athlete ??= new SimulatedAthlete(position);
      fixes.push(
        state
          ? { ...this.athlete.takeStep(state, controls), timeMs }
          : createStandingFix(position, timeMs),
      );
    }
    if (hasSignal) await this.reportFixes(fixes);
  }

  private async reportFixes(fixes: LocationFix[]): Promise<void> {
    const lastFix = fixes.at(-1);
    if (!lastFix) return;
    this.store.setState({ position: { lat: lastFix.lat, lng: lastFix.lng } });
    for (const listener of this.listeners) listener(lastFix);
    if (this.isTracking) await this.trackingHandler?.(fixes);
  }
}

function createStandingFix(position: LatLng, timeMs: number): LocationFix {
  return {
    ...position,
    timeMs,
    accuracyM: 5,
    altM: null,
    speedMps: 0,
    headingDeg: null,
  };
}
