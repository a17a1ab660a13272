import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/constants/layout";
import { COMPACT_FONT_SCALE } from "@/constants/typography";
import { usePalette } from "@/hooks/use-app-theme";
import { useTranslation } from "react-i18next";

interface MapPillProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** Marks the pill as a setting that `onPress` removes. */
  isRemovable?: boolean;
  isLoading?: boolean;
}

/** A labelled button that floats on the map beside the round tools. */
export function MapPill({
  icon,
  label,
  onPress,
  isRemovable,
  isLoading = false,
}: MapPillProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Touchable
      aria-label={isRemovable ? t("build.removeTag", { name: label }) : label}
      aria-busy={isLoading}
      onPress={() => isLoading || onPress()}
      style={[
        styles.pill,
        isRemovable
          ? {
              backgroundColor: palette.accentSurface,
              borderColor: palette.accent,
            }
          : {
              backgroundColor: palette.raisedSurface,
              borderColor: palette.border,
            },
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={palette.accent} />
      ) : (
        <Icon name={icon} size={20} color="accent" />
      )}
      <AppText
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </AppText>
      {isRemovable && <Icon name="close" size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    flexShrink: 1,
    maxWidth: "100%",
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: SPACING.md,
    paddingRight: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
