import type { ActivityType } from "@roundway/core/schemas/fields";
import { formatDuration } from "@roundway/core/units/duration";
import type { WorkoutMetrics } from "@roundway/core/workout/selectors";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import {
  SIDE_PANEL_WIDTH,
  useHasSidePanel,
} from "@/components/routes/map-screen";
import { AppText } from "@/components/ui/app-text";
import { MAX_CONTENT_WIDTH, SPACING } from "@/constants/layout";
import { DARK_PALETTE } from "@/constants/palette";
import { useFormatter } from "@/hooks/use-account";
import { useFontScale } from "@/hooks/use-font-scale";
import { createQuantity } from "@/lib/i18n/formatter";
import { formatHeartRate, formatKcal } from "@/lib/workout/format-metrics";

const TWO_COLUMN_FONT_SCALE = 1.25;
const SHORT_WINDOW_HEIGHT = 680;
/** The mean width of a bold digit or separator, as a share of the font size. */
const CHARACTER_WIDTH_EM = 0.6;

interface MetricGridProps {
  activity: ActivityType;
  metrics: WorkoutMetrics;
  isPaused: boolean;
}

export function MetricGrid({
  activity,
  metrics,
  isPaused,
}: MetricGridProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { width, height } = useWindowDimensions();
  const fontScale = useFontScale();
  const panelWidth = useHasSidePanel()
    ? SIDE_PANEL_WIDTH
    : Math.min(width, MAX_CONTENT_WIDTH);
  const columnCount = fontScale >= TWO_COLUMN_FONT_SCALE ? 2 : 3;
  const isShort = height < SHORT_WINDOW_HEIGHT;
  const maxFontSize = (isShort ? 28 : 38) * Math.max(1, fontScale);
  const valueWidth = panelWidth / columnCount - SPACING.sm;
  const tiles = [
    ["time", createQuantity(formatDuration(Math.floor(metrics.movingSec)))],
    ["distance", formatter.formatDistance(metrics.distanceM)],
    [
      activity === "ride" ? "speed" : "pace",
      formatter.formatPaceOrSpeed(activity, metrics.speedMps),
    ],
    ["heartRate", formatHeartRate(metrics.heartRateBpm)],
    ["calories", formatKcal(metrics.kcal)],
    ["climb", formatter.formatLength(metrics.climbM)],
  ] as const;

  return (
    <View style={styles.grid}>
      {tiles.map(([name, { value, unit, text }], index) => (
        <View
          key={name}
          accessible
          role="group"
          aria-label={`${t(`workout.metric.${name}`)}: ${text}`}
          style={[
            styles.tile,
            {
              flexBasis: `${99 / columnCount}%`,
              paddingVertical: isShort ? 6 : SPACING.md,
            },
            index % columnCount > 0 && styles.dividedTile,
          ]}
        >
          <AppText
            allowFontScaling={false}
            color={isPaused && name === "time" ? "warning" : "text"}
            style={[
              styles.value,
              {
                fontSize: Math.min(
                  maxFontSize,
                  valueWidth / (CHARACTER_WIDTH_EM * value.length),
                ),
                lineHeight: Math.round(1.15 * maxFontSize),
              },
            ]}
          >
            {value}
          </AppText>
          <AppText variant="caption" color="mutedText" isCentered>
            <AppText variant="caption" style={styles.name}>
              {t(`workout.metric.${name}`)}
            </AppText>
            {unit && ` ${unit}`}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderTopWidth: 1,
    borderColor: DARK_PALETTE.divider,
  },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    borderBottomWidth: 1,
    borderColor: DARK_PALETTE.divider,
  },
  dividedTile: { borderLeftWidth: 1 },
  name: { fontWeight: "700" },
  value: { fontWeight: "800", letterSpacing: -0.8 },
});
