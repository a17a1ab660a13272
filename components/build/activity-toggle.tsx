import { ACTIVITY_TYPES } from "@roundway/core/schemas/fields";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ACTIVITY_ICONS, Icon } from "@/components/ui/icon";
import { Radio } from "@/components/ui/radio";
import { RADIUS, TOUCH_TARGET_SIZE } from "@/constants/layout";
import { usePalette } from "@/hooks/use-app-theme";
import { useBuildDraft } from "@/hooks/use-build-draft";

/** Chooses the draft's activity by icon, which leaves room for the distance in the same row. */
export function ActivityToggle(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [draft, updateDraft] = useBuildDraft();
  return (
    <View
      role="radiogroup"
      aria-label={t("common.activity.label")}
      style={[
        styles.track,
        { backgroundColor: palette.insetSurface, borderColor: palette.divider },
      ]}
    >
      {ACTIVITY_TYPES.map((activity) => {
        const isSelected = activity === draft.activity;
        return (
          <Radio
            key={activity}
            aria-label={t(`common.activity.${activity}`)}
            isSelected={isSelected}
            onSelect={() =>
              isSelected || updateDraft({ activity, targetPaceSecPerKm: null })
            }
            style={styles.target}
          >
            <View
              style={[
                styles.face,
                {
                  backgroundColor: isSelected
                    ? palette.accent
                    : palette.insetSurface,
                },
              ]}
            >
              <Icon
                name={ACTIVITY_ICONS[activity]}
                color={isSelected ? "onAccent" : "mutedText"}
              />
            </View>
          </Radio>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: RADIUS.pill, borderWidth: 1 },
  target: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, padding: 3 },
  face: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});
