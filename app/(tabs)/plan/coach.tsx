import {
  getTargetPaceSecPerKm,
  TARGET_PACE_FIELDS,
} from "@roundway/core/coach/coach";
import type { CoachSettings } from "@roundway/core/schemas/coach-settings";
import {
  ACTIVITY_TYPES,
  type ActivityType,
} from "@roundway/core/schemas/fields";
import { toKm } from "@roundway/core/units/conversion";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CoachPreview } from "@/components/coach/coach-preview";
import { StylePicker } from "@/components/coach/style-picker";
import { TargetPaceSheet } from "@/components/coach/target-pace-sheet";
import { SectionScrollView } from "@/components/shell/section-layout";
import { ChipGroup } from "@/components/ui/chip-group";
import { Field } from "@/components/ui/field";
import { ACTIVITY_ICONS } from "@/components/ui/icon";
import { ListRow, SwitchRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { Notice } from "@/components/ui/notice";
import { useAccount, useFormatter } from "@/hooks/use-account";
import { useCoachSettings, useWorkoutPreferences } from "@/hooks/use-workout";
import { updateCoachSettings } from "@/lib/account/records";
import { showErrorToast } from "@/lib/feedback/toast";
import { formatTargetPace } from "@/lib/forms/pace-input";
import { COACH_INTERVALS } from "@/lib/workout/coach-interval";

export default function CoachScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { units, getUnitLabel } = useFormatter();
  const settings = useCoachSettings();
  const [{ isVoiceEnabled }, updatePreferences] = useWorkoutPreferences();
  const [editedActivity, setEditedActivity] = useState<ActivityType | null>(
    null,
  );
  const updateSettings = (patch: Partial<CoachSettings>): void =>
    void updateCoachSettings(account, patch).catch(showErrorToast);

  return (
    <SectionScrollView>
      {settings.enabled && !isVoiceEnabled && (
        <Notice
          tone="warning"
          icon="volume-off"
          message={t("workout.coach.voiceOff")}
          action={{
            label: t("workout.coach.turnOnVoice"),
            onPress: () => updatePreferences({ isVoiceEnabled: true }),
          }}
        />
      )}
      <ListSection>
        <SwitchRow
          icon="whistle-outline"
          label={t("workout.coach.enabled")}
          hint={t("workout.coach.enabledHint")}
          value={settings.enabled}
          onChange={(enabled) => updateSettings({ enabled })}
        />
      </ListSection>
      <StylePicker
        value={settings.style}
        onChange={(style) => updateSettings({ style })}
      />
      <Field label={t("workout.coach.interval")}>
        <ChipGroup
          isStretched
          label={t("workout.coach.interval")}
          choices={COACH_INTERVALS.map((interval) => ({
            value: toKm(interval, units),
            label: `${interval} ${getUnitLabel("distance")}`,
          }))}
          value={settings.promptEveryKm}
          onChange={(promptEveryKm) => updateSettings({ promptEveryKm })}
        />
      </Field>
      <CoachPreview settings={settings} />
      <ListSection
        title={t("workout.coach.targets")}
        footnote={t("workout.coach.targetsFootnote")}
      >
        {ACTIVITY_TYPES.map((activity) => (
          <ListRow
            key={activity}
            icon={ACTIVITY_ICONS[activity]}
            label={t(`common.activity.${activity}`)}
            value={
              formatTargetPace(
                getTargetPaceSecPerKm(settings, activity),
                activity,
                units,
              ).text
            }
            onPress={() => setEditedActivity(activity)}
          />
        ))}
      </ListSection>
      {editedActivity && (
        <TargetPaceSheet
          activity={editedActivity}
          paceSecPerKm={getTargetPaceSecPerKm(settings, editedActivity)}
          savePace={(paceSecPerKm) =>
            updateCoachSettings(account, {
              [TARGET_PACE_FIELDS[editedActivity]]: paceSecPerKm,
            })
          }
          onClose={() => setEditedActivity(null)}
        />
      )}
    </SectionScrollView>
  );
}
