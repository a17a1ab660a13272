import type { ActivityType } from "@roundway/core/schemas/fields";
import type { PeriodTotals } from "@roundway/core/stats/totals";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { SPACING } from "@/constants/layout";
import { useFormatter } from "@/hooks/use-account";
import { usePalette } from "@/hooks/use-app-theme";
import { useCalendar } from "@/hooks/use-calendar";
import { listPeriodMetrics } from "@/lib/stats/period-metrics";

interface ComparisonTableProps {
  current: PeriodTotals;
  previous: PeriodTotals;
  type: ActivityType | null;
}

export function ComparisonTable({
  current,
  previous,
  type,
}: ComparisonTableProps): ReactNode {
  const palette = usePalette();
  const formatter = useFormatter();
  const { today, getPeriodName, formatDate } = useCalendar();
  const [currentName, previousName] = [current, previous].map(
    ({ period }) =>
      getPeriodName(period, today) ??
      formatDate(
        period.firstDate,
        period.kind === "week" ? "dayMonth" : "month",
      ),
  );
  const previousMetrics = listPeriodMetrics(previous, type, formatter);
  return (
    <View>
      <View aria-hidden style={[styles.row, styles.header]}>
        <View style={styles.label} />
        <AppText variant="overline" color="accent" style={styles.value}>
          {currentName}
        </AppText>
        <AppText variant="overline" color="mutedText" style={styles.value}>
          {previousName}
        </AppText>
      </View>
      {listPeriodMetrics(current, type, formatter).map(
        ({ label, quantity }, index) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}. ${currentName}: ${quantity.text}. ${previousName}: ${previousMetrics[index].quantity.text}`}
            style={[styles.row, { borderTopColor: palette.divider }]}
          >
            <AppText color="mutedText" style={styles.label}>
              {label}
            </AppText>
            <AppText style={[styles.value, styles.currentValue]}>
              {quantity.text}
            </AppText>
            <AppText color="mutedText" style={styles.value}>
              {previousMetrics[index].quantity.text}
            </AppText>
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingVertical: 9,
    borderTopWidth: 1,
  },
  header: { paddingTop: 0, borderTopWidth: 0 },
  label: { flex: 3 },
  value: { flex: 4, textAlign: "right" },
  currentValue: { fontWeight: "800" },
});
