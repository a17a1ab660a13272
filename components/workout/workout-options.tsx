import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { WorkoutPreferenceRows } from "@/components/settings/workout-section";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { RoundButton } from "@/components/ui/round-button";
import { Sheet } from "@/components/ui/sheet";
import { useServices } from "@/hooks/use-runtime";
import { useWorkoutCommand, useWorkoutPreferences } from "@/hooks/use-workout";

/** The mute button, and the button that opens the sheet of options. */
export function WorkoutOptions({
  canReturn,
}: {
  canReturn?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { speechOutput } = useServices();
  const runCommand = useWorkoutCommand();
  const [{ isVoiceEnabled }, updatePreferences] = useWorkoutPreferences();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {speechOutput && (
        <RoundButton
          icon={isVoiceEnabled ? "volume-high" : "volume-off"}
          label={t(
            isVoiceEnabled ? "workout.control.mute" : "workout.control.unmute",
          )}
          onPress={() => updatePreferences({ isVoiceEnabled: !isVoiceEnabled })}
        />
      )}
      <RoundButton
        icon="dots-horizontal"
        label={t("workout.control.options")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t("workout.control.options")}
          onClose={() => setIsOpen(false)}
        >
          {canReturn && (
            <ListSection>
              <ListRow
                icon="home-import-outline"
                label={t("workout.control.takeMeBack")}
                hint={t("workout.control.takeMeBackHint")}
                onPress={() => {
                  setIsOpen(false);
                  runCommand("takeMeBack");
                }}
              />
            </ListSection>
          )}
          <ListSection>
            <WorkoutPreferenceRows />
          </ListSection>
        </Sheet>
      )}
    </>
  );
}
