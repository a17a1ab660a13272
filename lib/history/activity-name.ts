import type { Activity } from "@roundway/core/schemas/activity";
import { getLogEntry } from "@roundway/core/stats/training-log";
import { i18n } from "@/lib/i18n/i18n";

const DAY_PART_END_TIMES = [
  ["04:00", "night"],
  ["11:30", "morning"],
  ["14:00", "lunch"],
  ["17:30", "afternoon"],
  ["21:30", "evening"],
] as const;

/** Returns the activity's own name, or one such as "Morning run". */
export function getActivityName(activity: Activity): string {
  if (activity.name !== null) return activity.name;
  const { time } = getLogEntry(activity);
  const dayPart =
    DAY_PART_END_TIMES.find(([endTime]) => time < endTime)?.[1] ?? "night";
  return i18n.t(`training.history.defaultName.${activity.type}`, {
    dayPart: i18n.t(`training.history.dayPart.${dayPart}`),
  });
}
