import type { SeriesSample } from "@roundway/core/analysis/series";
import {
  toDistanceUnits,
  toPaceUnits,
  toSpeedUnits,
} from "@roundway/core/units/conversion";
import { formatDuration } from "@roundway/core/units/duration";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SeriesChart } from "@/components/charts/series-chart";
import { useFormatter } from "@/hooks/use-account";
import { useAppTheme } from "@/hooks/use-app-theme";
import { formatNumber } from "@/lib/i18n/formatter";
import { formatHeartRate } from "@/lib/workout/format-metrics";

const UNIT_CONVERTERS = {
  pace: toPaceUnits,
  speed: toSpeedUnits,
  heartRate: (bpm: number) => bpm,
};

/** The minimum spans keep a steady effort flat. */
const AXIS_PROPS = {
  pace: {
    minYSpan: 60,
    isYInverted: true,
    yTickSteps: [15, 30, 60, 120, 300, 600, 1200],
    formatYTick: formatDuration,
  },
  speed: { minYSpan: 10 },
  heartRate: { minYSpan: 30 },
};

interface TrackChartProps {
  metric: keyof typeof UNIT_CONVERTERS;
  /** In s/km, m/s or bpm, like `average`. */
  samples: readonly SeriesSample[];
  average: number | null;
  onCursorChange(distanceM: number): void;
}

/** Plots pace, speed or heart rate over distance, in the user's units. */
export function TrackChart({
  metric,
  samples,
  average,
  onCursorChange,
}: TrackChartProps): ReactNode {
  const { t } = useTranslation();
  const { palette, routeColors } = useAppTheme();
  const { units, formatDistance, formatPace, formatSpeed, getUnitLabel } =
    useFormatter();
  const formatValue = {
    pace: formatPace,
    speed: formatSpeed,
    heartRate: formatHeartRate,
  }[metric];
  const points = useMemo(
    () =>
      samples.map(({ distanceM, value }) => ({
        x: toDistanceUnits(distanceM, units),
        y: UNIT_CONVERTERS[metric](value, units),
      })),
    [metric, samples, units],
  );
  return (
    <SeriesChart
      label={t(`workout.metric.${metric}`)}
      points={points}
      color={metric === "heartRate" ? palette.error : routeColors[0]}
      summary={t("workout.summary.average", {
        value: formatValue(average).text,
      })}
      formatXTick={(x) => (x === 0 ? "0" : `${x} ${getUnitLabel("distance")}`)}
      formatYTick={(y) => formatNumber(y)}
      formatPoint={(_, index) =>
        `${formatValue(samples[index].value).text} · ${formatDistance(samples[index].distanceM).text}`
      }
      onCursorChange={(index) => onCursorChange(samples[index].distanceM)}
      {...AXIS_PROPS[metric]}
    />
  );
}
