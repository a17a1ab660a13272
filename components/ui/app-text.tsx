import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import type { ColorName } from "@/constants/palette";
import { TEXT_VARIANTS, type TextVariant } from "@/constants/typography";
import { usePalette } from "@/hooks/use-app-theme";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = "body",
  color = "text",
  isCentered,
  style,
  ...props
}: AppTextProps): ReactNode {
  const palette = usePalette();
  return (
    <Text
      {...props}
      style={[
        styles.text,
        TEXT_VARIANTS[variant],
        { color: palette[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ["tabular-nums"], flexShrink: 1 },
  centered: { textAlign: "center" },
});
