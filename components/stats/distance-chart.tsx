import type { PeriodTotals } from "@roundway/core/stats/totals";
import { toDistanceUnits } from "@roundway/core/units/conversion";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  BAR_LABEL_HEIGHT,
  BarChart,
  getBarCenters,
} from "@/components/charts/bar-chart";
import { CursorSurface } from "@/components/charts/cursor-surface";
import { AppText } from "@/components/ui/app-text";
import { useFormatter } from "@/hooks/use-account";
import { usePalette } from "@/hooks/use-app-theme";
import { useCalendar } from "@/hooks/use-calendar";
import { createScale, createValueAxis } from "@/lib/charts/axis";

const CHART_HEIGHT = 176;
const TICK_HEIGHT = 16;
const MIN_AXIS_SPAN = 5;
const AXIS_LABEL_INTERVAL = 3;

interface DistanceChartProps {
  trend: readonly PeriodTotals[];
  selectedIndex: number;
  onSelect(index: number): void;
}

export function DistanceChart({
  trend,
  selectedIndex,
  onSelect,
}: DistanceChartProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatDistance, units } = useFormatter();
  const calendar = useCalendar();
  const [width, setWidth] = useState(0);
  const selected = trend[selectedIndex];
  const bars = trend.map(({ distanceM, period }, index) => ({
    value: toDistanceUnits(distanceM, units),
    valueLabel:
      index === selectedIndex ? formatDistance(distanceM, 1).value : undefined,
    axisLabel:
      index % AXIS_LABEL_INTERVAL === 1
        ? calendar.formatPeriodStart(period)
        : undefined,
    isDimmed: index !== selectedIndex && distanceM > 0,
  }));
  const axis = createValueAxis([0, ...bars.map(({ value }) => value)], {
    minSpan: MIN_AXIS_SPAN,
  });
  const scaleY = createScale(
    [0, axis.max],
    [CHART_HEIGHT - BAR_LABEL_HEIGHT, BAR_LABEL_HEIGHT],
  );
  return (
    <View>
      {axis.ticks.map((tick) => (
        <View
          key={tick}
          aria-hidden
          style={[styles.tick, { top: scaleY(tick) - TICK_HEIGHT / 2 }]}
        >
          <AppText variant="caption" color="mutedText" allowFontScaling={false}>
            {tick}
          </AppText>
          <View
            style={[styles.gridLine, { backgroundColor: palette.divider }]}
          />
        </View>
      ))}
      <View
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <BarChart
            bars={bars}
            maxValue={axis.max}
            width={width}
            height={CHART_HEIGHT}
          />
        )}
        <CursorSurface
          label={t(`training.stats.distanceChart.${selected.period.kind}`)}
          valueText={`${formatDistance(selected.distanceM, 1).text} · ${calendar.formatPeriod(selected.period)}`}
          offsets={getBarCenters(bars.length, width)}
          index={selectedIndex}
          onChange={onSelect}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: CHART_HEIGHT, marginLeft: 26 },
  tick: {
    position: "absolute",
    left: 0,
    right: 0,
    height: TICK_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
  },
  gridLine: { position: "absolute", left: 28, right: 0, height: 1 },
});
