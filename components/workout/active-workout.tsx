import { getBounds } from "@roundway/core/geo/coordinates";
import {
  getGuidance,
  getWorkoutPosition,
  getWorkoutStatus,
} from "@roundway/core/workout/selectors";
import type { WorkoutState } from "@roundway/core/workout/state";
import { usePreventRemove } from "expo-router/react-navigation";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LocationNotice } from "@/components/map/location-notice";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { RoundButton } from "@/components/ui/round-button";
import { useAccount } from "@/hooks/use-account";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useWorkoutExit } from "@/hooks/use-workout-exit";
import type { MapCamera } from "@/lib/map/map-scene";
import { navigateBack } from "@/lib/navigation/navigate-back";
import type { WorkoutSnapshot } from "@/lib/workout/workout-controller";
import { createWorkoutScene } from "@/lib/workout/workout-map-scene";
import { RecoveryCard } from "./recovery-card";
import { TurnBanner } from "./turn-banner";
import { VoiceNotice } from "./voice-command-control";
import { WorkoutControls } from "./workout-controls";
import { PANEL_BUTTON_STYLE, WorkoutLayout } from "./workout-layout";
import { WorkoutOptions } from "./workout-options";
import { WorkoutReadings } from "./workout-readings";

export function ActiveWorkout({
  state,
  isInterrupted,
  storageError,
}: WorkoutSnapshot & { state: WorkoutState }): ReactNode {
  const { t } = useTranslation();
  const { palette, routeColors } = useAppTheme();
  const { workout } = useAccount();
  const minimizeWorkout = useWorkoutExit(navigateBack);
  const [isLockOn, setIsLockOn] = useState(false);
  const [{ isFollowing, requestId }, setFollowState] = useState({
    isFollowing: true,
    requestId: 0,
  });
  const status = getWorkoutStatus(state);
  const isFinished = status === "finished";
  const isLocked = isLockOn && !isFinished;
  // The lock also covers Android's back button and the back swipe.
  usePreventRemove(isLocked, () => {});

  const guidance = getGuidance(state);
  const position = getWorkoutPosition(state) ?? state.lastReportedFix;
  const camera: MapCamera | null = position
    ? { kind: "follow", position, requestId }
    : guidance && {
        kind: "fit",
        bounds: getBounds(guidance.line.positions),
        requestId,
      };

  function renderControls(): ReactNode {
    if (isInterrupted) return <RecoveryCard state={state} />;
    if (isFinished) {
      return (
        <Button
          label={t(storageError ? "common.retry" : "workout.status.saving")}
          isLoading={!storageError}
          onPress={() => workout.writeChanges()}
          style={PANEL_BUTTON_STYLE}
        />
      );
    }
    return (
      <WorkoutControls
        isPaused={status === "paused"}
        isLocked={isLocked}
        onLockChange={setIsLockOn}
      />
    );
  }

  return (
    <WorkoutLayout
      map={{
        ...createWorkoutScene(state, guidance, {
          route: routeColors[0],
          trail: guidance ? `${palette.mutedText}80` : palette.accent,
          rejoin: palette.warning,
        }),
        camera,
        isInteractive: !isLocked,
        onUserPan: () => setFollowState({ isFollowing: false, requestId }),
      }}
      banner={guidance && <TurnBanner guidance={guidance} />}
      leftTool={
        !isLocked && (
          <RoundButton
            icon="chevron-down"
            label={t("workout.control.minimize")}
            onPress={minimizeWorkout}
          />
        )
      }
      rightTools={
        !isLocked && (
          <>
            {!isFollowing && (
              <RoundButton
                variant="accent"
                icon="crosshairs-gps"
                label={t("workout.control.recenter")}
                onPress={() =>
                  setFollowState({
                    isFollowing: true,
                    requestId: requestId + 1,
                  })
                }
              />
            )}
            <WorkoutOptions
              canReturn={
                guidance !== null &&
                guidance.status !== "arrived" &&
                !guidance.isReturning
              }
            />
          </>
        )
      }
      notices={
        <>
          {storageError !== null && (
            <Notice
              tone="error"
              message={t(
                isFinished
                  ? "workout.storage.finished"
                  : "workout.storage.recording",
              )}
            />
          )}
          <LocationNotice purpose="workout" />
          <VoiceNotice />
        </>
      }
      controls={renderControls()}
    >
      <WorkoutReadings state={state} guidance={guidance} />
    </WorkoutLayout>
  );
}
