import type { HeartRateSample } from "../analysis/heart-rate";
import type { CoachState } from "../coach/coach";
import type { NavigatorState } from "../navigation/navigator-state";
import type { RecorderState } from "../recording/recorder";
import type { Trail } from "../recording/trail";
import type { LocationFix } from "../schemas/location-fix";
import type { StartEvent, WorkoutSettings } from "./events";

/** The last received sample of a persistent linked list. */
export interface HeartRateNode extends HeartRateSample {
  previous: HeartRateNode | null;
}

/** Immutable. It holds long linked lists, so store the events and never serialise the state. */
export interface WorkoutState {
  start: StartEvent;
  settings: WorkoutSettings;
  recorder: RecorderState;
  navigator: NavigatorState | null;
  coach: CoachState;
  trail: Trail;
  /** The last fix of any accuracy. */
  lastReportedFix: LocationFix | null;
  lastUsableFix: LocationFix | null;
  heartRates: HeartRateNode | null;
  /** The sample with the latest time. */
  latestHeartRate: HeartRateSample | null;
  finishedAtMs: number | null;
}
