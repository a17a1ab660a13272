import { MS_PER_MINUTE } from "@roundway/core/stats/calendar";
import { formatNumber } from "@/lib/i18n/formatter";
import { i18n } from "@/lib/i18n/i18n";
import type { HealthState } from "./health-controller";

/** "just now", "5 min ago", "3 h ago" or "2 days ago". */
export function formatAge(ageMs: number): string {
  const minuteCount = Math.floor(ageMs / MS_PER_MINUTE);
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) return i18n.t("health.age.now");
  if (hourCount < 1)
    return i18n.t("health.age.minutes", { count: minuteCount });
  return hourCount < 24
    ? i18n.t("health.age.hours", { count: hourCount })
    : i18n.t("health.age.days", { count: Math.floor(hourCount / 24) });
}

interface ImportSummary {
  storeName: string;
  /** The imported activities that the account holds. */
  totalCount: number;
  lastImportAgeMs: number | null;
}

export function getImportStatusText(
  state: HealthState,
  { storeName, totalCount, lastImportAgeMs }: ImportSummary,
): string {
  if (state.status === "importing") {
    const { progress } = state;
    return progress
      ? i18n.t("health.import.progress", {
          completed: formatNumber(progress.completedCount),
          total: formatNumber(progress.totalCount),
        })
      : i18n.t("health.import.searching");
  }
  const result = state.status === "idle" ? state.result : null;
  if (result?.listedCount === 0 && lastImportAgeMs === null)
    return i18n.t("health.import.noWorkouts", { name: storeName });
  return [
    i18n.t("health.import.imported", {
      count: totalCount,
      formattedCount: formatNumber(totalCount),
    }),
    result?.invalidCount &&
      i18n.t("health.import.invalid", {
        formattedCount: formatNumber(result.invalidCount),
      }),
    lastImportAgeMs !== null &&
      i18n.t("health.import.checked", { age: formatAge(lastImportAgeMs) }),
  ]
    .filter(Boolean)
    .join(" · ");
}
