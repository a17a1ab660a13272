import type { ActivityType } from "@roundway/core/schemas/fields";
import type { PeriodTotals } from "@roundway/core/stats/totals";
import { toPaceUnits, toSpeedUnits } from "@roundway/core/units/conversion";
import { formatDuration } from "@roundway/core/units/duration";
import { range } from "d3-array";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SeriesChart } from "@/components/charts/series-chart";
import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { ACTIVITY_ICONS } from "@/components/ui/icon";
import { useFormatter } from "@/hooks/use-account";
import { useCalendar } from "@/hooks/use-calendar";

const MAX_X_TICK_COUNT = 4;
const PACE_AXIS = {
  isYInverted: true,
  minYSpan: 30,
  yTickSteps: [10, 15, 30, 60, 120, 300],
  formatYTick: formatDuration,
};
const SPEED_AXIS = { minYSpan: 3, formatYTick: String };

/** `trend` holds only activities of `type`. */
export function PaceTrendCard({
  trend,
  type,
}: {
  trend: readonly PeriodTotals[];
  type: ActivityType;
}): ReactNode {
  const { t } = useTranslation();
  const { units, formatPaceOrSpeed } = useFormatter();
  const calendar = useCalendar();
  const isRide = type === "ride";
  const title = t(`training.stats.trend.${isRide ? "speed" : "pace"}`);
  const { kind, firstDate } = trend[0].period;
  const points = trend.flatMap(({ avgSpeedMps }, x) =>
    avgSpeedMps === null
      ? []
      : {
          x,
          y: isRide
            ? toSpeedUnits(avgSpeedMps, units)
            : toPaceUnits(1000 / avgSpeedMps, units),
        },
  );
  const formatPoint = ({ x }: { x: number }): string =>
    `${formatPaceOrSpeed(type, trend[x].avgSpeedMps).text} · ${calendar.formatPeriod(trend[x].period)}`;
  const lastPoint = points[points.length - 1];
  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" variant="header">
          {title}
        </AppText>
        <Badge
          icon={ACTIVITY_ICONS[type]}
          label={t(`common.activity.${type}`)}
        />
      </View>
      {points.length < 2 ? (
        <AppText color="mutedText">
          {t(`training.stats.trendEmpty.${kind}`)}
        </AppText>
      ) : (
        <SeriesChart
          key={`${type} ${kind} ${firstDate}`}
          {...(isRide ? SPEED_AXIS : PACE_AXIS)}
          variant="dots"
          label={title}
          points={points}
          xTicks={range(
            points[0].x,
            lastPoint.x + 1,
            Math.ceil((lastPoint.x - points[0].x + 1) / MAX_X_TICK_COUNT),
          )}
          formatXTick={(x) => calendar.formatPeriodStart(trend[x].period)}
          formatPoint={formatPoint}
          summary={formatPoint(lastPoint)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
