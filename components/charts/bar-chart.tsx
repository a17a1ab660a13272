import { clamp } from "@roundway/core/math/numbers";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { usePalette } from "@/hooks/use-app-theme";

const BAR_WIDTH_SHARE = 0.66;
const EMPTY_BAR_HEIGHT = 3;
const BAR_RADIUS = 5;
const LABEL_WIDTH = 72;
/** The space above the tallest bar, and below the baseline. */
export const BAR_LABEL_HEIGHT = 22;
const LABEL_FONT_SIZE = 12;
const LABEL_CHARACTER_WIDTH = 7;

export interface Bar {
  value: number;
  /** Drawn above the bar. */
  valueLabel?: string;
  /** Drawn below the bar. */
  axisLabel?: string;
  isDimmed?: boolean;
}

interface BarChartProps {
  bars: readonly Bar[];
  width: number;
  height: number;
  /** The value of a bar of full height. Default: the largest value. */
  maxValue?: number;
  /** Multiplies the size of labels and corners, for an image. */
  scale?: number;
}

export function getBarCenters(barCount: number, width: number): number[] {
  return Array.from(
    { length: barCount },
    (_, index) => ((index + 0.5) * width) / barCount,
  );
}

/** Bars from a zero baseline. Screen readers skip it; a `CursorSurface` on top makes it interactive. */
export function BarChart({
  bars,
  width,
  height,
  maxValue = Math.max(...bars.map(({ value }) => value)) || 1,
  scale = 1,
}: BarChartProps): ReactNode {
  const palette = usePalette();
  const labelHeight = BAR_LABEL_HEIGHT * scale;
  const barWidth = (BAR_WIDTH_SHARE * width) / bars.length;
  const centers = getBarCenters(bars.length, width);
  const heights = bars.map(({ value }) =>
    Math.max(
      EMPTY_BAR_HEIGHT * scale,
      ((height - 2 * labelHeight) * value) / maxValue,
    ),
  );

  const renderLabels = (kind: "valueLabel" | "axisLabel"): ReactNode =>
    bars.map(({ [kind]: text }, index) => {
      if (text === undefined) return null;
      const halfTextWidth = (text.length * LABEL_CHARACTER_WIDTH * scale) / 2;
      const isValue = kind === "valueLabel";
      // A label that is wider than its slot is lifted clear of the neighbouring bars.
      const neighborCount = 2 * halfTextWidth > width / bars.length ? 1 : 0;
      const clearance = Math.max(
        ...heights.slice(
          Math.max(0, index - neighborCount),
          index + neighborCount + 1,
        ),
      );
      return (
        <AppText
          key={index}
          color={isValue ? "text" : "mutedText"}
          allowFontScaling={false}
          isCentered
          style={[
            styles.positioned,
            {
              left:
                clamp(centers[index], halfTextWidth, width - halfTextWidth) -
                (LABEL_WIDTH * scale) / 2,
              bottom: isValue ? labelHeight + clearance : 0,
              width: LABEL_WIDTH * scale,
              lineHeight: labelHeight,
              fontSize: LABEL_FONT_SIZE * scale,
              fontWeight: isValue ? "800" : "500",
            },
          ]}
        >
          {text}
        </AppText>
      );
    });

  return (
    <View aria-hidden style={{ width, height }}>
      {bars.map(({ value, isDimmed }, index) => (
        <View
          key={index}
          style={[
            styles.positioned,
            isDimmed && styles.dimmed,
            {
              left: centers[index] - barWidth / 2,
              bottom: labelHeight,
              width: barWidth,
              height: heights[index],
              borderRadius: BAR_RADIUS * scale,
              backgroundColor: value > 0 ? palette.accent : palette.border,
            },
          ]}
        />
      ))}
      {renderLabels("valueLabel")}
      {renderLabels("axisLabel")}
    </View>
  );
}

const styles = StyleSheet.create({
  positioned: { position: "absolute" },
  dimmed: { opacity: 0.36 },
});
