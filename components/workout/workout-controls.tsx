import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LiveShareControl } from "@/components/live/live-share-control";
import { SPACING } from "@/constants/layout";
import { useWorkoutCommand } from "@/hooks/use-workout";
import { requestConfirmation } from "@/lib/feedback/confirmation";
import { HoldControl } from "./hold-control";
import { VoiceCommandControl } from "./voice-command-control";
import { WorkoutControl } from "./workout-control";

interface WorkoutControlsProps {
  isPaused: boolean;
  isLocked: boolean;
  onLockChange(isLocked: boolean): void;
}

export function WorkoutControls({
  isPaused,
  isLocked,
  onLockChange,
}: WorkoutControlsProps): ReactNode {
  const { t } = useTranslation();
  const runCommand = useWorkoutCommand();

  async function confirmFinish(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("workout.finish.title"),
      message: t("workout.finish.message"),
      confirmLabel: t("workout.finish.confirm"),
      cancelLabel: t("workout.finish.cancel"),
    });
    if (isConfirmed) runCommand("finish");
  }

  if (isLocked) {
    return (
      <View style={styles.row}>
        <HoldControl
          icon="lock"
          size="large"
          caption={t("workout.control.unlock")}
          onHold={() => onLockChange(false)}
          onAssistiveTap={() => onLockChange(false)}
        />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <WorkoutControl
        icon="lock-open-variant-outline"
        caption={t("workout.control.lock")}
        label={t("workout.control.lockLabel")}
        onPress={() => onLockChange(true)}
      />
      <HoldControl
        icon="stop"
        isDestructive
        caption={t("workout.control.finish")}
        onHold={() => runCommand("finish")}
        onTap={confirmFinish}
        onAssistiveTap={confirmFinish}
      />
      <WorkoutControl
        icon={isPaused ? "play" : "pause"}
        size="large"
        isActive
        caption={t(
          isPaused ? "workout.control.resume" : "workout.control.pause",
        )}
        onPress={() => runCommand(isPaused ? "resume" : "pause")}
      />
      <VoiceCommandControl />
      <LiveShareControl />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.md,
  },
});
