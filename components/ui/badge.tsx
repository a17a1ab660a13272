import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "@/constants/layout";
import { COMPACT_FONT_SCALE } from "@/constants/typography";
import { usePalette } from "@/hooks/use-app-theme";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: "accent" | "warning" | "error";
}

export function Badge({ label, icon, tone = "accent" }: BadgeProps): ReactNode {
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: usePalette()[`${tone}Surface`] },
      ]}
    >
      {icon && <Icon name={icon} size={13} color={tone} />}
      <AppText
        variant="caption"
        color={tone}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
  label: { fontWeight: "700" },
});
