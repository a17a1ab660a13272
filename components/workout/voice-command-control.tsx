import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Notice } from "@/components/ui/notice";
import { useAccount } from "@/hooks/use-account";
import { useServices } from "@/hooks/use-runtime";
import { useWorkoutPreferences } from "@/hooks/use-workout";
import { requestConfirmation } from "@/lib/feedback/confirmation";
import { WorkoutControl } from "./workout-control";

const REPLY_DURATION_MS = 7000;

export function VoiceCommandControl(): ReactNode {
  const { t } = useTranslation();
  const { voiceControl } = useAccount();
  const { speechRecognizer } = useServices();
  const [{ hasSeenMicrophoneNote }, updatePreferences] =
    useWorkoutPreferences();
  const isActive = useStore(
    voiceControl.store,
    ({ phase }) => phase !== "idle",
  );

  async function toggleListening(): Promise<void> {
    if (isActive) return voiceControl.cancelListening();
    if (speechRecognizer && !hasSeenMicrophoneNote) {
      const isConfirmed = await requestConfirmation({
        title: t("workout.voice.noteTitle"),
        message: t("workout.voice.noteMessage"),
        confirmLabel: t("common.continue"),
        cancelLabel: t("common.notNow"),
      });
      if (!isConfirmed) return;
      updatePreferences({ hasSeenMicrophoneNote: true });
    }
    await voiceControl.listenForCommand();
  }

  return (
    <WorkoutControl
      icon={speechRecognizer ? "microphone" : "microphone-off"}
      caption={t("workout.control.speak")}
      label={t(
        isActive
          ? "workout.control.stopListening"
          : "workout.control.speakLabel",
      )}
      isActive={isActive}
      onPress={toggleListening}
    />
  );
}

/** Shows that the microphone is open, and then the reply or the failure. */
export function VoiceNotice(): ReactNode {
  const { t } = useTranslation();
  const { voiceControl } = useAccount();
  const { openSystemSettings } = useServices();
  const [{ isVoiceEnabled }] = useWorkoutPreferences();
  const { phase, replyText, failure } = useStore(voiceControl.store);
  useEffect(() => {
    if (phase !== "idle") return;
    const timer = setTimeout(
      () => voiceControl.clearReply(),
      REPLY_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [phase, replyText, failure, voiceControl]);

  if (failure) {
    return (
      <Notice
        tone="warning"
        icon="microphone-off"
        message={t(`workout.voice.failure.${failure}`)}
        action={
          failure === "denied" && openSystemSettings
            ? { label: t("common.openSettings"), onPress: openSystemSettings }
            : undefined
        }
      />
    );
  }
  // A screen reader would speak into the open microphone, and over the spoken reply.
  if (phase === "listening")
    return (
      <Notice
        isSilent
        icon="microphone"
        message={replyText ?? t("workout.voice.listening")}
      />
    );
  return (
    replyText !== null && (
      <Notice
        isSilent={isVoiceEnabled || phase !== "idle"}
        icon="message-text-outline"
        message={replyText}
      />
    )
  );
}
