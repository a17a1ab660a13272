import type { HeartRateSample } from "@roundway/core/analysis/heart-rate";
import type {
  HealthWorkout,
  HealthWorkoutDetails,
} from "@roundway/core/health/import-workout";

export interface ListedWorkout extends HealthWorkout {
  /** Costs further queries, so it is called only for a workout that will be imported. */
  readDetails(): Promise<HealthWorkoutDetails>;
}

interface WorkoutPage {
  /** Only runs, rides and walks, so a page can be empty while more follow. */
  workouts: ListedWorkout[];
  nextCursor: string | null;
}

interface LatestHeartRate extends HeartRateSample {
  /** The device or app that measured it. */
  sourceName: string | null;
}

/** The user has refused or withdrawn access to the requested data. */
export class HealthAccessError extends Error {}

/** Read-only access to the phone's health data. A read can reject with `HealthAccessError`. */
export interface HealthStore {
  /** The product name that the user knows. */
  name: string;
  isAvailable(): Promise<boolean>;
  /** Shows the system's permission sheet. Resolves to false if reading workouts is known to be refused. */
  requestAccess(): Promise<boolean>;
  openAccessSettings(): Promise<void>;
  /** Pass `null` as the first `cursor`, then each page's `nextCursor`. */
  readWorkouts(sinceMs: number, cursor: string | null): Promise<WorkoutPage>;
  /** Returns the samples in [`fromMs`, `toMs`], in any order. */
  readHeartRates(fromMs: number, toMs: number): Promise<HeartRateSample[]>;
  readLatestHeartRate(sinceMs: number): Promise<LatestHeartRate | null>;
}
