import { randomUUID } from "node:crypto";
import { decodePolyline } from "@roundway/core/geo/polyline";
import type { Route } from "@roundway/core/schemas/route";
import {
  getWorkoutMetrics,
  getWorkoutStatus,
} from "@roundway/core/workout/selectors";
import { MovementSimulator } from "@/dev/simulation/movement-simulator";
import type { TrackingHandler } from "@/lib/platform/location";
import type { Services } from "@/lib/platform/services";
import { createRuntime, type Runtime } from "@/lib/runtime";
import { defineTrackingTask } from "@/lib/workout/tracking-task";
import { createTestServices } from "../support/test-device";
import { createPolygonLoop } from "./polygon-loop";

const START_TIME_MS = Date.UTC(2026, 4, 1, 7);
const SPEED_MPS = 3;

/** A signed-in device without a server, whose athlete runs along `route` at 3 m/s. */
export class WorkoutDevice {
  readonly simulator: MovementSimulator;
  readonly spokenTexts: string[] = [];
  readonly signInReply = {
    token: "token",
    user: {
      id: randomUUID(),
      email: "runner@roundway.test",
      displayName: "Runner",
      weightKg: 70,
      units: "km" as const,
      defaultActivity: "run" as const,
      createdAt: new Date(0).toISOString(),
    },
  };
  services!: Services;
  runtime!: Runtime;
  isTracking = false;
  shouldWriteFail: (sql: string) => boolean = () => false;
  private trackingHandler!: TrackingHandler;

  constructor(private readonly route: Route) {
    this.simulator = new MovementSimulator({
      positions: decodePolyline(route.polyline),
      startTimeMs: START_TIME_MS,
      speedMps: SPEED_MPS,
    });
  }

  static async openDevice(
    overrides: Partial<Services> = {},
    route = createPolygonLoop(4, 1500),
  ) {
    const device = new WorkoutDevice(route);
    const services = await createTestServices();
    const connection = await services.openDatabase();
    device.services = {
      ...services,
      clock: { getTimeMs: () => device.simulator.timeMs },
      location: {
        ...services.location,
        setTrackingHandler: (handler) => (device.trackingHandler = handler),
        startTracking: async () => void (device.isTracking = true),
        stopTracking: async () => void (device.isTracking = false),
      },
      openDatabase: async () => ({
        ...connection,
        async runAsync(sql, parameters) {
          if (device.shouldWriteFail(sql))
            throw new Error("database or disk is full");
          return connection.runAsync(sql, parameters);
        },
      }),
      speechOutput: {
        canDuckMusic: true,
        acquireAudio: async () => {},
        releaseAudio: async () => {},
        stopSpeaking: async () => {},
        speakText: async (text) => void device.spokenTexts.push(text),
      },
      ...overrides,
    };
    device.startProcess();
    await device.signIn();
    return device;
  }

  get account() {
    return this.runtime.session.store.getState().account!;
  }

  get workout() {
    return this.account.workout;
  }

  get snapshot() {
    return this.workout.store.getState();
  }

  get status() {
    return getWorkoutStatus(this.snapshot.state!);
  }

  get metrics() {
    return getWorkoutMetrics(this.snapshot.state!, this.simulator.timeMs);
  }

  async signIn() {
    await this.runtime.session.signIn(this.signInReply);
    await this.account.syncQueue.stopSyncing();
  }

  /** Abandons the previous runtime without closing it, as a crash does. */
  startProcess() {
    this.runtime = createRuntime(this.services);
    defineTrackingTask(this.runtime);
  }

  async restartApp() {
    this.isTracking = false;
    this.startProcess();
    await this.runtime.session.ensureRestored();
    await this.account.syncQueue.stopSyncing();
    await this.workout.ensureRestored();
  }

  async startRun(plan = {}) {
    await this.workout.startWorkout({
      route: this.route,
      activity: "run",
      ...plan,
    });
    await this.trackingHandler([this.simulator.getFix()]);
  }

  async advanceTime(durationSec: number) {
    for (let second = 0; second < durationSec; second++) {
      const fixes = this.simulator.advance(1);
      if (this.isTracking) await this.trackingHandler(fixes);
    }
    await this.account?.announcer.queue.waitUntilIdle();
  }

  async readActivities() {
    await this.account.activities.ensureLoaded();
    return this.account.activities.store.getState().records;
  }
}
