import { clamp } from "@roundway/core/math/numbers";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { usePalette } from "@/hooks/use-app-theme";

const BAR_WIDTH_SHARE = 0.66;
const EMPTY_BAR_HEIGHT = 3;
const BAR_RADIUS = 5;
const LABEL_WIDTH = 72;
const LABEL_HEIGHT = 22;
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
  scale = 1,
}: BarChartProps): ReactNode {
  const palette = usePalette();
  const labelHeight = LABEL_HEIGHT * scale;
  const barWidth = (BAR_WIDTH_SHARE * width) / bars.length;
  const maxValue = Math.max(...bars.map(({ value }) => value)) || 1;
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
              bottom: isValue ? labelHeight + heights[index] : 0,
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
