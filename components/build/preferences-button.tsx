import type { RoutePreferences } from "@roundway/core/schemas/build-request";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge } from "react-native-paper";
import { Button } from "@/components/ui/button";
import { Field } from "@/components/ui/field";
import { SwitchRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { RoundButton } from "@/components/ui/round-button";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Sheet } from "@/components/ui/sheet";
import { PRIMARY_BUTTON_HEIGHT } from "@/constants/layout";
import { usePalette } from "@/hooks/use-app-theme";
import { useBuildDraft } from "@/hooks/use-build-draft";
import { countActivePreferences } from "@/lib/route-builder/draft";

const HILL_CHOICES = [
  { value: "flat", icon: "minus" },
  { value: "any" },
  { value: "hilly", icon: "image-filter-hdr" },
] as const;
const SURFACE_CHOICES = [
  { value: "paved", icon: "road-variant" },
  { value: "any" },
  { value: "trails", icon: "pine-tree" },
] as const;

export function PreferencesButton(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [{ preferences }] = useBuildDraft();
  const [isOpen, setIsOpen] = useState(false);
  const count = countActivePreferences(preferences);
  return (
    <View>
      <RoundButton
        icon="tune-variant"
        size={PRIMARY_BUTTON_HEIGHT}
        label={
          count > 0
            ? t("build.preferences.titleWithCount", { count })
            : t("build.preferences.title")
        }
        onPress={() => setIsOpen(true)}
      />
      {count > 0 && (
        <Badge
          aria-hidden
          style={[
            styles.count,
            { backgroundColor: palette.accent, color: palette.onAccent },
          ]}
        >
          {count}
        </Badge>
      )}
      {isOpen && <PreferencesSheet onClose={() => setIsOpen(false)} />}
    </View>
  );
}

function PreferencesSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [{ preferences }, updateDraft] = useBuildDraft();
  const updatePreferences = (patch: Partial<RoutePreferences>): void =>
    updateDraft({ preferences: { ...preferences, ...patch } });
  return (
    <Sheet title={t("build.preferences.title")} onClose={onClose}>
      <Field label={t("build.preferences.hills.label")}>
        <SegmentedControl
          label={t("build.preferences.hills.label")}
          choices={HILL_CHOICES.map((choice) => ({
            ...choice,
            label: t(`build.preferences.hills.${choice.value}`),
          }))}
          value={preferences.hills}
          onChange={(hills) => updatePreferences({ hills })}
        />
      </Field>
      <Field label={t("build.preferences.surface.label")}>
        <SegmentedControl
          label={t("build.preferences.surface.label")}
          choices={SURFACE_CHOICES.map((choice) => ({
            ...choice,
            label: t(`build.preferences.surface.${choice.value}`),
          }))}
          value={preferences.surface}
          onChange={(surface) => updatePreferences({ surface })}
        />
      </Field>
      <ListSection>
        <SwitchRow
          icon="lightbulb-on-outline"
          label={t("build.preferences.preferLit")}
          hint={t("build.preferences.preferLitHint")}
          value={preferences.preferLit}
          onChange={(preferLit) => updatePreferences({ preferLit })}
        />
        <SwitchRow
          icon="stairs"
          label={t("build.preferences.avoidSteps")}
          hint={t("build.preferences.avoidStepsHint")}
          value={preferences.avoidSteps}
          onChange={(avoidSteps) => updatePreferences({ avoidSteps })}
        />
      </ListSection>
      <Button label={t("common.done")} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  count: {
    position: "absolute",
    top: -3,
    right: -3,
    fontSize: 12,
    fontWeight: "800",
    pointerEvents: "none",
  },
});
