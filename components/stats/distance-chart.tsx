import type { PeriodTotals } from "@roundway/core/stats/totals";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BarChart, getBarCenters } from "@/components/charts/bar-chart";
import { CursorSurface } from "@/components/charts/cursor-surface";
import { useFormatter } from "@/hooks/use-account";
import { useCalendar } from "@/hooks/use-calendar";
import { getTrendLabel } from "@/lib/stats/trend-label";

const CHART_HEIGHT = 164;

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
  const { formatDistance } = useFormatter();
  const calendar = useCalendar();
  const [width, setWidth] = useState(0);
  const selected = trend[selectedIndex];
  const bars = trend.map(({ distanceM }, index) => ({
    value: distanceM,
    valueLabel:
      index === selectedIndex ? formatDistance(distanceM, 1).value : undefined,
    axisLabel: getTrendLabel(trend, index, calendar),
    isDimmed: index !== selectedIndex && distanceM > 0,
  }));
  return (
    <View
      style={{ height: CHART_HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <BarChart bars={bars} width={width} height={CHART_HEIGHT} />
      )}
      <CursorSurface
        label={t(`training.stats.distanceChart.${selected.period.kind}`)}
        valueText={`${formatDistance(selected.distanceM, 1).text} · ${calendar.formatPeriod(selected.period)}`}
        offsets={getBarCenters(bars.length, width)}
        index={selectedIndex}
        onChange={onSelect}
      />
    </View>
  );
}
