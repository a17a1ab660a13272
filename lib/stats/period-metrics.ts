import type { ActivityType } from "@roundway/core/schemas/fields";
import type { Totals } from "@roundway/core/stats/totals";
import {
  createQuantity,
  formatApproximateDuration,
  formatNumber,
  type Formatter,
  type LabeledQuantity,
} from "@/lib/i18n/formatter";
import { i18n } from "@/lib/i18n/i18n";
import { formatKcal } from "@/lib/workout/format-metrics";

/** From this total on, minutes are left out. */
const MIN_WHOLE_HOUR_COUNT = 100;

/** Returns the six figures of a period. A pace means nothing across activity types, so calories replace it. */
export function listPeriodMetrics(
  totals: Totals,
  type: ActivityType | null,
  formatter: Formatter,
): LabeledQuantity[] {
  const hourCount = totals.movingSec / 3600;
  const metrics = [
    ["distance", formatter.formatDistance(totals.distanceM, 1)],
    [
      "time",
      hourCount < MIN_WHOLE_HOUR_COUNT
        ? formatApproximateDuration(totals.movingSec)
        : createQuantity(formatNumber(hourCount), i18n.t("common.unit.hours")),
    ],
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
