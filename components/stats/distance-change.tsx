import {
  getComparablePeriod,
  getPeriodTotals,
  type PeriodTotals,
} from "@roundway/core/stats/totals";
import type { TrainingLog } from "@roundway/core/stats/training-log";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { useFormatter } from "@/hooks/use-account";
import { useCalendar } from "@/hooks/use-calendar";

const DIRECTION_ICONS = {
  more: "trending-up",
  less: "trending-down",
  same: "trending-neutral",
} as const;

/** Compares a period's distance with the previous period's, over the same number of days. */
export function DistanceChange({
  log,
  totals: { period, distanceM },
}: {
  log: TrainingLog;
  totals: PeriodTotals;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { today } = useCalendar();
  const changeM =
    distanceM -
    getPeriodTotals(log, getComparablePeriod(period, today)).distanceM;
  const distance = formatDistance(Math.abs(changeM), 1).text;
  const direction =
    distance === formatDistance(0, 1).text
      ? "same"
      : changeM > 0
        ? "more"
        : "less";
  const color = direction === "more" ? "success" : "mutedText";
  const reference = t(
    `training.stats.reference.${today <= period.lastDate ? "running" : "complete"}.${period.kind}`,
  );
  return (
    <View style={styles.row}>
      <Icon name={DIRECTION_ICONS[direction]} size={18} color={color} />
      <AppText variant="label" color={color}>
        {t(`training.stats.${direction}`, { distance, reference })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 6 },
});
