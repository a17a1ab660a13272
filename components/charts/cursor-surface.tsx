import { clamp } from "@roundway/core/math/numbers";
import { bisectCenter } from "d3-array";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

const DRAG_THRESHOLD = 6;
const MAX_STEP_COUNT = 20;
const STEP_DIRECTIONS: Partial<Record<string, number>> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowLeft: -1,
};

interface CursorSurfaceProps {
  label: string;
  valueText: string;
  /** The ascending horizontal position of each point. */
  offsets: readonly number[];
  index: number | null;
  onChange(index: number): void;
}

/** Covers a chart and moves its cursor by tap, drag, arrow key or screen reader. A vertical drag still scrolls. */
export function CursorSurface({
  label,
  valueText,
  offsets,
  index,
  onChange,
}: CursorSurfaceProps): ReactNode {
  const moveCursor = ({ x }: { x: number }): void =>
    onChange(bisectCenter(offsets, x));
  const stepCursor = (command: string): void => {
    const direction = STEP_DIRECTIONS[command];
    if (!direction) return;
    const stepSize = Math.ceil(offsets.length / MAX_STEP_COUNT);
    onChange(
      index === null
        ? 0
        : clamp(index + direction * stepSize, 0, offsets.length - 1),
    );
  };
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(moveCursor),
    Gesture.Tap().runOnJS(true).onStart(moveCursor),
  );
  // React Native's default type definitions omit the key events of a view.
  const keyboardProps = {
    onKeyDown: ({ nativeEvent }: { nativeEvent: { key: string } }) =>
      stepCursor(nativeEvent.key),
  };
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...keyboardProps}
        accessible
        tabIndex={0}
        // iOS gives the "slider" role no adjustable trait.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={offsets.length - 1}
        aria-valuenow={index ?? 0}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          stepCursor(nativeEvent.actionName)
        }
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
