import { TARGET_PACE_FIELDS } from "@roundway/core/coach/coach";
import type { ActivityType } from "@roundway/core/schemas/fields";
import type { Route } from "@roundway/core/schemas/route";
import type { WorkoutSettings } from "@roundway/core/workout/events";
import type { AccountData } from "@/lib/account/account-data";
import { getCoachSettings, getUser } from "@/lib/account/records";
import { adaptCoachInterval } from "./coach-interval";

/** The settings that stay on this device. */
export const DEFAULT_WORKOUT_PREFERENCES = {
  isVoiceEnabled: true,
  shouldDuckMusic: true,
  isAutoPauseEnabled: true,
  shouldKeepScreenOn: true,
  hasSeenBatteryNote: false,
  hasSeenMicrophoneNote: false,
};
export type WorkoutPreferences = typeof DEFAULT_WORKOUT_PREFERENCES;

export interface WorkoutPlan {
  route: Route | null;
  activity: ActivityType;
  /** Overrides the coach's target for this workout. */
  targetPaceSecPerKm?: number | null;
}

export function getWorkoutSettings(
  data: AccountData,
  { isAutoPauseEnabled }: WorkoutPreferences,
  { activity, targetPaceSecPerKm }: WorkoutPlan,
): WorkoutSettings {
  const { units } = getUser(data);
  const coach = adaptCoachInterval(getCoachSettings(data), units);
  return {
    units,
    autoPause: isAutoPauseEnabled,
    coach: targetPaceSecPerKm
      ? { ...coach, [TARGET_PACE_FIELDS[activity]]: targetPaceSecPerKm }
      : coach,
  };
}
