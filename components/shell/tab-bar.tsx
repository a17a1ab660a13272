import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { CONTENT_COLUMN, RADIUS, SPACING } from "@/constants/layout";
import { usePalette } from "@/hooks/use-app-theme";
import { useServices } from "@/hooks/use-runtime";

const TAB_ICONS = {
  index: "map-marker-path",
  "my-routes": "bookmark-outline",
  history: "history",
  plan: "calendar-check-outline",
  settings: "cog-outline",
} satisfies Record<string, IconName>;

type TabName = keyof typeof TAB_ICONS;
export const TAB_NAMES = Object.keys(TAB_ICONS) as TabName[];

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { playHaptic } = useServices();
  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: palette.surface,
          borderTopColor: palette.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {TAB_NAMES.map((name) => {
          const isSelected = state.routes[state.index].name === name;
          const color = isSelected ? "accent" : "mutedText";
          const handlePress = (): void => {
            playHaptic?.("light");
            navigation.navigate(name);
          };
          return (
            <Touchable
              key={name}
              // iOS has no trait for a tab, so VoiceOver would read it as plain text.
              role={Platform.OS === "ios" ? "button" : "tab"}
              aria-selected={isSelected}
              onPress={handlePress}
              style={styles.tab}
            >
              <View
                style={[
                  styles.indicator,
                  {
                    backgroundColor: isSelected
                      ? palette.accentSurface
                      : palette.surface,
                  },
                ]}
              >
                <Icon name={TAB_ICONS[name]} size={24} color={color} />
              </View>
              <AppText
                variant="caption"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                style={isSelected && styles.selectedLabel}
              >
                {t(`common.tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { ...CONTENT_COLUMN, flexDirection: "row" },
  tab: {
    flex: 1,
    alignItems: "center",
    gap: 2,
    paddingTop: 6,
    paddingBottom: SPACING.sm,
  },
  indicator: {
    width: 54,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
  selectedLabel: { fontWeight: "700" },
});
