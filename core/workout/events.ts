import type { CoachSettings } from "../schemas/coach-settings";
import type { ActivityType } from "../schemas/fields";
import type { LocationFix } from "../schemas/location-fix";
import type { Route } from "../schemas/route";
import type { Units } from "../schemas/user";

export interface WorkoutSettings {
  units: Units;
  autoPause: boolean;
  coach: CoachSettings;
}

export interface StartEvent {
  type: "start";
  timeMs: number;
  activityId: string;
  activity: ActivityType;
  route: Route | null;
  weightKg: number;
  utcOffsetMin: number;
  settings: WorkoutSettings;
}

/** Plain JSON, so that a journal of events restores the workout. All times share one clock. */
export type WorkoutEvent =
  | { type: "fix"; fix: LocationFix }
  | { type: "heartRate"; timeMs: number; bpm: number }
  | { type: "changeSettings"; settings: WorkoutSettings }
  | {
      /** `recover` pauses a restored workout at the last time that it was recording. */
      type:
        | "pause"
        | "resume"
        | "recover"
        | "takeMeBack"
        | "requestStatus"
        | "requestDistance"
        | "finish";
      timeMs: number;
    };

export type WorkoutJournal = readonly [StartEvent, ...WorkoutEvent[]];
