import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import type { ColorName } from "@/constants/palette";
import {
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  type TextVariant,
} from "@/constants/typography";
import { usePalette } from "@/hooks/use-app-theme";
import { Announcement } from "./announcement";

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
  const isLive = props.role === "alert" || props.role === "status";
  const spokenText = props["aria-label"] ?? props.children;
  return (
    <>
      <Text
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...props}
        style={[
          styles.text,
          TEXT_VARIANTS[variant],
          { color: palette[color] },
          isCentered && styles.centered,
          style,
        ]}
      />
      {isLive && typeof spokenText === "string" && (
        <Announcement text={spokenText} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ["tabular-nums"], flexShrink: 1 },
  centered: { textAlign: "center" },
});
