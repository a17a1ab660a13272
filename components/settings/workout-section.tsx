import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SwitchRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { useServices } from "@/hooks/use-runtime";
import { useWorkoutPreferences } from "@/hooks/use-workout";

export function WorkoutPreferenceRows(): ReactNode {
  const { t } = useTranslation();
  const { speechOutput } = useServices();
  const [preferences, updatePreferences] = useWorkoutPreferences();
  const canDuckMusic = speechOutput?.canDuckMusic ?? false;
  return (
    <>
      <SwitchRow
        icon="volume-high"
        label={t("workout.settings.voice")}
        hint={t(
          speechOutput
            ? "workout.settings.voiceHint"
            : "workout.settings.voiceUnavailable",
        )}
        disabled={!speechOutput}
        value={speechOutput !== null && preferences.isVoiceEnabled}
        onChange={(isVoiceEnabled) => updatePreferences({ isVoiceEnabled })}
      />
      <SwitchRow
        icon="music-note"
        label={t("workout.settings.ducking")}
        hint={t(
          canDuckMusic
            ? "workout.settings.duckingHint"
            : "workout.settings.duckingUnavailable",
        )}
        disabled={!canDuckMusic}
        value={canDuckMusic && preferences.shouldDuckMusic}
        onChange={(shouldDuckMusic) => updatePreferences({ shouldDuckMusic })}
      />
      <SwitchRow
        icon="timer-pause-outline"
        label={t("workout.settings.autoPause")}
        hint={t("workout.settings.autoPauseHint")}
        value={preferences.isAutoPauseEnabled}
        onChange={(isAutoPauseEnabled) =>
          updatePreferences({ isAutoPauseEnabled })
        }
      />
      <SwitchRow
        icon="brightness-6"
        label={t("workout.settings.keepScreenOn")}
        hint={t("workout.settings.keepScreenOnHint")}
        value={preferences.shouldKeepScreenOn}
        onChange={(shouldKeepScreenOn) =>
          updatePreferences({ shouldKeepScreenOn })
        }
      />
    </>
  );
}

export function WorkoutSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListSection title={t("workout.settings.section")}>
      <WorkoutPreferenceRows />
    </ListSection>
  );
}
