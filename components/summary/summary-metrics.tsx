import type { Activity } from "@roundway/core/schemas/activity";
import { formatDuration } from "@roundway/core/units/duration";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/card";
import { Metric } from "@/components/ui/metric";
import { SPACING } from "@/constants/layout";
import { useFormatter } from "@/hooks/use-account";
import { usePalette } from "@/hooks/use-app-theme";
import { createQuantity } from "@/lib/i18n/formatter";
import { formatHeartRate, formatKcal } from "@/lib/workout/format-metrics";

export function SummaryMetrics({
  activity,
}: {
  activity: Activity;
}): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatDistance, formatLength, formatPaceOrSpeed } = useFormatter();
  const isRide = activity.type === "ride";
  const rows = [
    [
      ["distance", formatDistance(activity.distanceM)],
      ["time", createQuantity(formatDuration(activity.movingSec))],
    ],
    [
      [
        isRide ? "avgSpeed" : "avgPace",
        formatPaceOrSpeed(activity.type, activity.avgSpeedMps),
      ],
      [
        isRide ? "maxSpeed" : "bestPace",
        formatPaceOrSpeed(activity.type, activity.maxSpeedMps || null),
      ],
    ],
    [
      ["climb", formatLength(activity.climbM)],
      ["calories", formatKcal(activity.kcal)],
    ],
  ] as const;
  const heartRateRow = [
    ["avgHeartRate", formatHeartRate(activity.avgHr)],
    ["maxHeartRate", formatHeartRate(activity.maxHr)],
  ] as const;
  return (
    <Card isFlush>
      {(activity.avgHr === null ? rows : [...rows, heartRateRow]).map(
        (row, index) => (
          <View
            key={index}
            style={[
              styles.section,
              index > 0 && {
                borderTopWidth: 1,
                borderTopColor: palette.divider,
              },
            ]}
          >
            <View style={styles.row}>
              {row.map(([name, quantity]) => (
                <Metric
                  key={name}
                  label={t(`workout.metric.${name}`)}
                  quantity={quantity}
                  variant={index === 0 ? "title" : "section"}
                  style={styles.metric}
                />
              ))}
            </View>
          </View>
        ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap" },
  // Yoga would count padding on the row itself into the metrics' percentage width.
  section: {
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
  },
  metric: { flexGrow: 1, minWidth: "50%" },
});
