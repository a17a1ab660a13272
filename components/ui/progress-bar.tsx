import { clamp } from "@roundway/core/math/numbers";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "@/constants/layout";
import type { ColorName } from "@/constants/palette";
import { usePalette } from "@/hooks/use-app-theme";

interface ProgressBarProps {
  /** The name that screen readers speak. */
  label: string;
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({
  label,
  fraction,
  color = "accent",
}: ProgressBarProps): ReactNode {
  const palette = usePalette();
  const percent = Math.round(100 * clamp(fraction, 0, 1));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: palette.divider }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: palette[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: RADIUS.pill, overflow: "hidden" },
});
