import {
  COACH_STYLES,
  type CoachSettings,
} from "@roundway/core/schemas/coach-settings";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, CompactText } from "@/components/ui/app-text";
import type { ChoiceGroupProps } from "@/components/ui/choice";
import { Icon } from "@/components/ui/icon";
import { Radio } from "@/components/ui/radio";
import { RADIUS, SPACING } from "@/constants/layout";
import { usePalette } from "@/hooks/use-app-theme";

const STYLE_ICONS = { calm: "leaf", push: "fire" } as const;

export function StylePicker({
  value,
  onChange,
}: Pick<
  ChoiceGroupProps<CoachSettings["style"]>,
  "value" | "onChange"
>): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={t("workout.coach.style")}
      style={styles.group}
    >
      {COACH_STYLES.map((style) => {
        const isSelected = style === value;
        const color = isSelected ? "accent" : "mutedText";
        return (
          <Radio
            key={style}
            isSelected={isSelected}
            onSelect={() => onChange(style)}
            style={[
              styles.card,
              {
                backgroundColor: isSelected
                  ? palette.accentSurface
                  : palette.surface,
                borderColor: isSelected ? palette.accent : palette.border,
              },
            ]}
          >
            <View style={styles.icons}>
              <Icon name={STYLE_ICONS[style]} size={26} color={color} />
              <Icon
                name={isSelected ? "check-circle" : "circle-outline"}
                size={20}
                color={color}
              />
            </View>
            <CompactText>
              <AppText variant="header">
                {t(`workout.coach.styles.${style}.label`)}
              </AppText>
              <AppText variant="hint" color="mutedText">
                {t(`workout.coach.styles.${style}.hint`)}
              </AppText>
            </CompactText>
          </Radio>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", gap: SPACING.md },
  card: { flex: 1, padding: 14, borderRadius: RADIUS.card, borderWidth: 1 },
  icons: {
    flexDirection: "row",
    justifyContent: "space-between",
    marginBottom: 6,
  },
});
