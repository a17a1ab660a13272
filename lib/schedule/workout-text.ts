import type { PlannedWorkout } from "@roundway/core/schemas/planned-workout";
import type { Route } from "@roundway/core/schemas/route";
import type { Units } from "@roundway/core/schemas/user";
import { formatTargetPace } from "@/lib/forms/pace-input";
import { formatGoalAmount } from "@/lib/goals/goal-text";
import { i18n } from "@/lib/i18n/i18n";

/** "10 km run", or "Run" without a distance. */
export function getWorkoutTitle(
  { activity, targetKm }: PlannedWorkout,
  units: Units,
): string {
  return targetKm === null
    ? i18n.t(`common.activity.${activity}`)
    : i18n.t(`schedule.title.${activity}`, {
        distance: formatGoalAmount(
          { kind: "distance", activityType: activity },
          targetKm,
          units,
        ).text,
      });
}

/** Returns the target pace and the route's name, where the workout has them. */
export function listWorkoutDetails(
  { activity, targetPaceSecPerKm }: PlannedWorkout,
  route: Route | null,
  units: Units,
): string[] {
  return [
    ...(targetPaceSecPerKm === null
      ? []
      : [formatTargetPace(targetPaceSecPerKm, activity, units).text]),
    ...(route ? [route.name] : []),
  ];
}
