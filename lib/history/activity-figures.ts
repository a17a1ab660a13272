import type { Activity } from "@roundway/core/schemas/activity";
import { formatDuration } from "@roundway/core/units/duration";
import {
  createQuantity,
  type Formatter,
  type LabeledQuantity,
  type Quantity,
} from "@/lib/i18n/formatter";
import { i18n } from "@/lib/i18n/i18n";
import { formatHeartRate, formatKcal } from "@/lib/workout/format-metrics";

/** Returns distance, time and pace, or only the time for an activity without a distance. */
export function listKeyFigures(
  { type, distanceM, movingSec, avgSpeedMps }: Activity,
  { formatDistance, formatPaceOrSpeed }: Formatter,
): Quantity[] {
  const duration = createQuantity(formatDuration(movingSec));
  return distanceM > 0
    ? [
        formatDistance(distanceM),
        duration,
        formatPaceOrSpeed(type, avgSpeedMps),
      ]
    : [duration];
}

/** Returns the six figures of an activity's stats card. */
export function listShareMetrics(
  activity: Activity,
  formatter: Formatter,
): LabeledQuantity[] {
  const { type, avgHr } = activity;
  const isRide = type === "ride";
  const metrics = [
    ["distance", formatter.formatDistance(activity.distanceM)],
    ["time", createQuantity(formatDuration(activity.movingSec))],
    [
      isRide ? "speed" : "pace",
      formatter.formatPaceOrSpeed(type, activity.avgSpeedMps),
    ],
    ["climb", formatter.formatLength(activity.climbM)],
    ["calories", formatKcal(activity.kcal)],
    avgHr === null
      ? ([
          isRide ? "maxSpeed" : "bestPace",
          formatter.formatPaceOrSpeed(type, activity.maxSpeedMps),
        ] as const)
      : (["heartRate", formatHeartRate(avgHr)] as const),
  ] as const;
  return metrics.map(([name, quantity]) => ({
    label: i18n.t(`workout.metric.${name}`),
    quantity,
  }));
}
