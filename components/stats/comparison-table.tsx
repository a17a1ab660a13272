import type { ActivityType } from "@roundway/core/schemas/fields";
import type { Totals } from "@roundway/core/stats/totals";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, CompactText } from "@/components/ui/app-text";
import { SPACING } from "@/constants/layout";
import { useFormatter } from "@/hooks/use-account";
import { usePalette } from "@/hooks/use-app-theme";
import { listPeriodMetrics } from "@/lib/stats/period-metrics";

interface Column {
  name: string;
  totals: Totals;
}

interface ComparisonTableProps {
  primary: Column;
  secondary: Column;
  type: ActivityType | null;
}

export function ComparisonTable({
  primary,
  secondary,
  type,
}: ComparisonTableProps): ReactNode {
  const palette = usePalette();
  const formatter = useFormatter();
  const secondaryMetrics = listPeriodMetrics(secondary.totals, type, formatter);
  return (
    <CompactText>
      <View>
        <View aria-hidden style={[styles.row, styles.header]}>
          <View style={styles.label} />
          <AppText variant="overline" color="accent" style={styles.value}>
            {primary.name}
          </AppText>
          <AppText variant="overline" color="mutedText" style={styles.value}>
            {secondary.name}
          </AppText>
        </View>
        {listPeriodMetrics(primary.totals, type, formatter).map(
          ({ label, quantity }, index) => (
            <View
              key={label}
              accessible
              role="group"
              aria-label={`${label}. ${primary.name}: ${quantity.text}. ${secondary.name}: ${secondaryMetrics[index].quantity.text}`}
              style={[styles.row, { borderTopColor: palette.divider }]}
            >
              <AppText color="mutedText" style={styles.label}>
                {label}
              </AppText>
              <AppText style={[styles.value, styles.primaryValue]}>
                {quantity.text}
              </AppText>
              <AppText color="mutedText" style={styles.value}>
                {secondaryMetrics[index].quantity.text}
              </AppText>
            </View>
          ),
        )}
      </View>
    </CompactText>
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
  label: { flex: 3.5 },
  value: { flex: 4, textAlign: "right" },
  primaryValue: { fontWeight: "800" },
});
