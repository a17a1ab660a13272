import {
  toDistanceUnits,
  toLengthUnits,
} from "@roundway/core/units/conversion";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GRADE_BAND_COLORS } from "@/constants/chart-colors";
import { SPACING } from "@/constants/layout";
import { useFormatter } from "@/hooks/use-account";
import {
  getGradeBandIndex,
  getSampleGradesPct,
  GRADE_BAND_LIMITS_PCT,
  MIN_ELEVATION_SPAN_M,
  type ElevationSample,
} from "@/lib/charts/elevation-samples";
import { formatNumber } from "@/lib/i18n/formatter";
import { Legend } from "./legend";
import { SeriesChart } from "./series-chart";

interface ElevationChartProps {
  /** Non-empty, in metres. */
  samples: readonly ElevationSample[];
  onCursorChange?(distanceM: number): void;
}

/** An elevation profile in the user's units, coloured by uphill grade. */
export function ElevationChart({
  samples,
  onCursorChange,
}: ElevationChartProps): ReactNode {
  const { t } = useTranslation();
  const { units, formatDistance, formatLength, getUnitLabel } = useFormatter();
  const { points, gradesPct, pointColors } = useMemo(() => {
    const gradesPct = getSampleGradesPct(samples);
    return {
      gradesPct,
      points: samples.map(({ distanceM, value }) => ({
        x: toDistanceUnits(distanceM, units),
        y: toLengthUnits(value, units),
      })),
      pointColors: gradesPct.map(
        (gradePct) => GRADE_BAND_COLORS[getGradeBandIndex(gradePct)],
      ),
    };
  }, [samples, units]);
  const elevationsM = samples.map(({ value }) => value);

  return (
    <View style={styles.chart}>
      <SeriesChart
        label={t("routes.elevation.label")}
        points={points}
        pointColors={pointColors}
        minYSpan={toLengthUnits(MIN_ELEVATION_SPAN_M, units)}
        summary={t("routes.elevation.range", {
          lowest: formatLength(Math.min(...elevationsM)).text,
          highest: formatLength(Math.max(...elevationsM)).text,
        })}
        formatXTick={(x) =>
          x === 0 ? "0" : `${x} ${getUnitLabel("distance")}`
        }
        formatYTick={(y) => `${formatNumber(y)} ${getUnitLabel("length")}`}
        formatPoint={(_, index) =>
          t("routes.elevation.point", {
            distance: formatDistance(samples[index].distanceM).text,
            elevation: formatLength(samples[index].value).text,
            grade: formatNumber(gradesPct[index], 1),
          })
        }
        onCursorChange={(index) => onCursorChange?.(samples[index].distanceM)}
      />
      <Legend
        entries={GRADE_BAND_COLORS.map((color, index) => ({
          color,
          label:
            index === 0
              ? t("routes.elevation.gradeBelow", {
                  grade: GRADE_BAND_LIMITS_PCT[0],
                })
              : t("routes.elevation.gradeFrom", {
                  grade: GRADE_BAND_LIMITS_PCT[index - 1],
                }),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.md },
});
