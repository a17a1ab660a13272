import type { ActivityType } from "@roundway/core/schemas/fields";
import type { Totals } from "@roundway/core/stats/totals";
import {
  createQuantity,
  formatApproximateDuration,
  formatNumber,
  type Formatter,
  type Quantity,
} from "@/lib/i18n/formatter";
import { i18n } from "@/lib/i18n/i18n";
import { formatKcal } from "@/lib/workout/format-metrics";

/** Returns the six figures of a week or month. A pace means nothing across activity types, so calories replace it. */
export function listPeriodMetrics(
  totals: Totals,
  type: ActivityType | null,
  formatter: Formatter,
): { label: string; quantity: Quantity }[] {
  const metrics = [
    ["distance", formatter.formatDistance(totals.distanceM, 1)],
    ["time", formatApproximateDuration(totals.movingSec)],
    type === null
      ? (["calories", formatKcal(totals.kcal)] as const)
      : ([
          type === "ride" ? "speed" : "pace",
          formatter.formatPaceOrSpeed(type, totals.avgSpeedMps),
        ] as const),
    ["count", createQuantity(formatNumber(totals.activityCount))],
    ["climb", formatter.formatLength(totals.climbM)],
    ["longest", formatter.formatDistance(totals.longestM, 1)],
  ] as const;
  return metrics.map(([name, quantity]) => ({
    label: i18n.t(`training.metric.${name}`),
    quantity,
  }));
}
