import type { PeriodTotals } from "@roundway/core/stats/totals";
import type { DateFormatter } from "@/lib/i18n/date-formatter";

const LABEL_INTERVAL = 3;

/** Returns the axis label of every third period of a trend chart. */
export function getTrendLabel(
  trend: readonly PeriodTotals[],
  index: number,
  { formatDate }: DateFormatter,
): string | undefined {
  const { kind, firstDate } = trend[index].period;
  return index % LABEL_INTERVAL === 1
    ? formatDate(firstDate, kind === "week" ? "dayMonth" : "month")
    : undefined;
}
