import {
  createContext,
  useContext,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import type { ColorName } from "@/constants/palette";
import {
  COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  type TextVariant,
} from "@/constants/typography";
import { usePalette } from "@/hooks/use-app-theme";
import { Announcement } from "./announcement";

const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Limits the growth of the text in `children` to `COMPACT_FONT_SCALE`. */
export function CompactText({ children }: PropsWithChildren): ReactNode {
  return (
    <MaxFontScaleContext value={COMPACT_FONT_SCALE}>
      {children}
    </MaxFontScaleContext>
  );
}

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
  const maxFontScale = useContext(MaxFontScaleContext);
  const isLive = props.role === "alert" || props.role === "status";
  const spokenText = props["aria-label"] ?? props.children;
  return (
    <>
      <Text
        maxFontSizeMultiplier={maxFontScale}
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
