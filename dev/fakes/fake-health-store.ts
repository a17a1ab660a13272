import type { HeartRateSample } from "@roundway/core/analysis/heart-rate";
import type {
  HealthWorkout,
  HealthWorkoutDetails,
} from "@roundway/core/health/import-workout";
import { createRandomSource } from "@roundway/core/math/random";
import { DEFAULT_FLAT_PACE_SEC_PER_KM } from "@roundway/core/routes/estimate-duration";
import { MS_PER_DAY } from "@roundway/core/stats/calendar";
import { createStore, type StoreApi } from "zustand/vanilla";
import {
  HealthAccessError,
  type HealthStore,
} from "@/lib/platform/health-store";
import type { Clock } from "@/lib/platform/services";

const PAGE_SIZE = 1000;
const SAMPLE_INTERVAL_MS = 5000;
const WORKOUT_TYPES = ["run", "run", "ride", "run", "walk"] as const;
const WORKOUT_START_OFFSET_MS = 13.5 * 3_600_000;

export const HEALTH_CONDITIONS = [
  "ready",
  "unavailable",
  "denied",
  "locked",
] as const;

export type FakeWorkout = HealthWorkout & HealthWorkoutDetails;

interface FakeHealthState {
  condition: (typeof HEALTH_CONDITIONS)[number];
  /** A worn watch has a sample for every five seconds. */
  isWatchWorn: boolean;
  /** How long a sample takes from the watch to the store. */
  sampleDelayMs: number;
  workouts: FakeWorkout[];
}

export interface FakeHealth {
  healthStore: HealthStore;
  store: StoreApi<FakeHealthState>;
  setWatchWorn(isWatchWorn: boolean): void;
  /** Fills the store with one workout without a track for each of the last `dayCount` days. Every device gets the same ones. */
  generateWorkouts(dayCount: number): void;
}

function generateWorkout(dayIndex: number): FakeWorkout {
  const random = createRandomSource(dayIndex);
  const type = WORKOUT_TYPES[dayIndex % WORKOUT_TYPES.length];
  const startMs = dayIndex * MS_PER_DAY + WORKOUT_START_OFFSET_MS;
  const movingSec = Math.round(1500 + random() * 2400);
  return {
    externalId: `fake-workout-${dayIndex}`,
    type,
    name: null,
    startMs,
    endMs: startMs + movingSec * 1000,
    utcOffsetMin: null,
    movingSec,
    distanceM:
      (1000 * movingSec) /
      (DEFAULT_FLAT_PACE_SEC_PER_KM[type] * (0.92 + random() * 0.12)),
    climbM: random() * 120,
    kcal: 0,
    fixes: [],
  };
}

function generateSample(sampleIndex: number): HeartRateSample {
  return {
    timeMs: sampleIndex * SAMPLE_INTERVAL_MS,
    bpm: Math.round(
      148 + 9 * Math.sin(sampleIndex / 31) + 3 * Math.sin(sampleIndex / 7),
    ),
  };
}

export function createFakeHealth(clock: Clock): FakeHealth {
  const store = createStore<FakeHealthState>(() => ({
    condition: "ready",
    isWatchWorn: true,
    sampleDelayMs: 0,
    workouts: [],
  }));

  function readState(): FakeHealthState {
    const state = store.getState();
    if (state.condition === "denied")
      throw new HealthAccessError("condition=denied");
    if (state.condition !== "ready")
      throw new Error(
        `The health store is unreadable: condition=${state.condition}`,
      );
    return state;
  }

  function listSamples(fromMs: number, toMs: number): HeartRateSample[] {
    const { isWatchWorn, sampleDelayMs } = readState();
    const firstIndex = Math.ceil(fromMs / SAMPLE_INTERVAL_MS);
    const lastIndex = Math.floor(
      Math.min(toMs, clock.getTimeMs() - sampleDelayMs) / SAMPLE_INTERVAL_MS,
    );
    return Array.from(
      { length: isWatchWorn ? lastIndex - firstIndex + 1 : 0 },
      (_, index) => generateSample(firstIndex + index),
    );
  }

  return {
    store,
    setWatchWorn: (isWatchWorn) => store.setState({ isWatchWorn }),
    generateWorkouts(dayCount) {
      const todayIndex = Math.floor(clock.getTimeMs() / MS_PER_DAY);
      store.setState({
        workouts: Array.from({ length: dayCount }, (_, index) =>
          generateWorkout(todayIndex - dayCount + index),
        ),
      });
    },
    healthStore: {
      name: "Test Health",
      isAvailable: async () => store.getState().condition !== "unavailable",
      requestAccess: async () => store.getState().condition !== "denied",
      openAccessSettings: async () => store.setState({ condition: "ready" }),
      async readWorkouts(sinceMs, cursor) {
        const workouts = readState().workouts.filter(
          ({ startMs }) => startMs >= sinceMs,
        );
        const endIndex = Number(cursor) + PAGE_SIZE;
        return {
          workouts: workouts.slice(Number(cursor), endIndex).map((workout) => ({
            ...workout,
            async readDetails() {
              readState();
              return workout;
            },
          })),
          nextCursor: endIndex < workouts.length ? String(endIndex) : null,
        };
      },
      readHeartRates: async (fromMs, toMs) => listSamples(fromMs, toMs),
      async readLatestHeartRate(sinceMs) {
        const latestMs = clock.getTimeMs() - store.getState().sampleDelayMs;
        const [sample] = listSamples(
          Math.max(sinceMs, latestMs - SAMPLE_INTERVAL_MS),
          latestMs,
        );
        return sample ? { ...sample, sourceName: "Test Watch" } : null;
      },
    },
  };
}
