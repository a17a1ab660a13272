import { ticks } from "d3-array";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";
import { AppText } from "@/components/ui/app-text";
import { SPACING } from "@/constants/layout";
import { usePalette } from "@/hooks/use-app-theme";
import { createScale, createValueAxis } from "@/lib/charts/axis";
import type { Point } from "@/lib/charts/paths";
import { CursorSurface } from "./cursor-surface";
import { SeriesShape } from "./series-shape";

const PLOT_MARGIN = 8;
const X_AXIS_HEIGHT = 22;
const X_LABEL_WIDTH = 64;
const LABEL_HEIGHT = 16;
const LABEL_CHARACTER_WIDTH = 7.5;

interface SeriesChartProps {
  /** The name that screen readers speak. */
  label: string;
  /** Non-empty, with ascending `x`, and in display units so that the ticks are round. */
  points: readonly Point[];
  formatXTick(x: number): string;
  formatYTick(y: number): string;
  formatPoint(point: Point, index: number): string;
  /** Shown in place of the cursor's readout until the chart is touched. */
  summary?: string;
  color?: string;
  pointColors?: readonly string[];
  variant?: "area" | "line" | "dots";
  minYSpan?: number;
  /** Puts the lowest value on top, as for pace. */
  isYInverted?: boolean;
  yTickSteps?: readonly number[];
  xTicks?: readonly number[];
  height?: number;
  onCursorChange?(index: number): void;
}

export function SeriesChart({
  label,
  points,
  formatXTick,
  formatYTick,
  formatPoint,
  summary = " ",
  color,
  pointColors,
  variant = "area",
  minYSpan,
  isYInverted,
  yTickSteps,
  xTicks,
  height = 168,
  onCursorChange,
}: SeriesChartProps): ReactNode {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const cursorIndex =
    selectedIndex !== null && selectedIndex < points.length
      ? selectedIndex
      : null;
  const seriesColor = color ?? palette.accent;

  const {
    min,
    max,
    ticks: yTicks,
  } = createValueAxis(
    points.map(({ y }) => y),
    { minSpan: minYSpan, steps: yTickSteps },
  );
  const yLabelWidth =
    LABEL_CHARACTER_WIDTH *
      Math.max(...yTicks.map((y) => formatYTick(y).length)) +
    SPACING.xs;
  const left = yLabelWidth + PLOT_MARGIN;
  const right = width - PLOT_MARGIN;
  const bottom = height - X_AXIS_HEIGHT;
  const firstX = points[0].x;
  const lastX = points[points.length - 1].x;
  const scaleX = createScale([firstX, lastX], [left, right]);
  const scaleY = createScale(isYInverted ? [max, min] : [min, max], [
    bottom,
    PLOT_MARGIN,
  ]);
  const plottedPoints = points.map(({ x, y }) => ({
    x: scaleX(x),
    y: scaleY(y),
  }));

  const readout =
    cursorIndex === null
      ? summary
      : formatPoint(points[cursorIndex], cursorIndex);
  const handleCursorChange = (index: number): void => {
    setSelectedIndex(index);
    onCursorChange?.(index);
  };

  return (
    <View style={styles.chart}>
      <AppText
        variant="label"
        color={cursorIndex === null ? "mutedText" : "text"}
      >
        {readout}
      </AppText>
      <View
        style={{ height }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <View aria-hidden>
            <Svg width={width} height={height}>
              {yTicks.map((y) => (
                <Line
                  key={y}
                  x1={left}
                  x2={right}
                  y1={scaleY(y)}
                  y2={scaleY(y)}
                  stroke={palette.divider}
                />
              ))}
              <SeriesShape
                points={plottedPoints}
                color={seriesColor}
                pointColors={pointColors}
                baselineY={variant === "area" ? bottom : undefined}
                hasDots={variant === "dots" || points.length === 1}
              />
              {cursorIndex !== null && (
                <Cursor
                  point={plottedPoints[cursorIndex]}
                  bottom={bottom}
                  color={pointColors?.[cursorIndex] ?? seriesColor}
                />
              )}
            </Svg>
            {yTicks.map((y) => (
              <TickLabel
                key={y}
                text={formatYTick(y)}
                left={0}
                top={scaleY(y) - LABEL_HEIGHT / 2}
                width={yLabelWidth}
                textAlign="right"
              />
            ))}
            {(
              xTicks ??
              ticks(
                firstX,
                lastX,
                Math.max(2, (right - left) / X_LABEL_WIDTH - 1),
              )
            ).map((x) => {
              const text = formatXTick(x);
              const centerX = Math.min(
                scaleX(x),
                width - (LABEL_CHARACTER_WIDTH * text.length) / 2,
              );
              return (
                <TickLabel
                  key={x}
                  text={text}
                  left={centerX - X_LABEL_WIDTH / 2}
                  top={height - LABEL_HEIGHT}
                  width={X_LABEL_WIDTH}
                  textAlign="center"
                />
              );
            })}
          </View>
        )}
        <CursorSurface
          label={label}
          valueText={readout}
          offsets={plottedPoints.map(({ x }) => x)}
          index={cursorIndex}
          onChange={handleCursorChange}
        />
      </View>
    </View>
  );
}

function Cursor({
  point: { x, y },
  bottom,
  color,
}: {
  point: Point;
  bottom: number;
  color: string;
}): ReactNode {
  const palette = usePalette();
  return (
    <>
      <Line
        x1={x}
        x2={x}
        y1={0}
        y2={bottom}
        stroke={palette.text}
        strokeWidth={1.5}
      />
      <Circle
        cx={x}
        cy={y}
        r={6}
        fill={color}
        stroke={palette.surface}
        strokeWidth={2.5}
      />
    </>
  );
}

interface TickLabelProps {
  text: string;
  left: number;
  top: number;
  width: number;
  textAlign: "right" | "center";
}

/** Tick labels have fixed slots and do not scale; the readout does. */
function TickLabel({ text, ...style }: TickLabelProps): ReactNode {
  return (
    <AppText
      variant="caption"
      color="mutedText"
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.tickLabel, style]}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.sm },
  tickLabel: { position: "absolute" },
});
