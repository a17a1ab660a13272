import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { RADIUS, SPACING } from "@/constants/layout";
import { usePalette } from "@/hooks/use-app-theme";

interface CardProps extends ViewProps {
  /** Removes the padding, for rows or a `Touchable` that reach the card's edges. */
  isFlush?: boolean;
}

export function Card({ isFlush, style, ...props }: CardProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      {...props}
      style={[
        styles.card,
        !isFlush && styles.padded,
        { backgroundColor: palette.surface, borderColor: palette.border },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, overflow: "hidden" },
  padded: { padding: SPACING.gutter, gap: SPACING.md },
});
