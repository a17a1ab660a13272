import type { CoachSettings } from "@roundway/core/schemas/coach-settings";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useCallback, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";
import { getCoachSettings } from "@/lib/account/records";
import { showErrorToast, showToast } from "@/lib/feedback/toast";
import { i18n } from "@/lib/i18n/i18n";
import { adaptCoachInterval } from "@/lib/workout/coach-interval";
import type { WorkoutPreferences } from "@/lib/workout/preferences";
import type {
  WorkoutCommand,
  WorkoutSnapshot,
} from "@/lib/workout/workout-controller";
import { useAccount, useUser } from "./use-account";
import { useServices } from "./use-runtime";

/** Replays the journal. Until this succeeds, an empty snapshot does not mean that no workout exists. */
export function useWorkoutRestoration(): UseQueryResult<boolean> {
  const { userId, workout } = useAccount();
  return useQuery({
    queryKey: ["workout-restoration", userId],
    queryFn: () => workout.ensureRestored().then(() => true),
  });
}

/** Causes no render in the background, where most of a workout takes place. */
export function useWorkoutSnapshot(): WorkoutSnapshot {
  useWorkoutRestoration();
  const { store } = useAccount().workout;
  const { subscribeToForeground } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => {
      const subscriptions = [
        subscribeToForeground(listener),
        store.subscribe(() => {
          if (AppState.currentState !== "background") listener();
        }),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [store, subscribeToForeground],
  );
  return useSyncExternalStore(subscribe, store.getState);
}

export function showTrackingError(error: unknown): void {
  console.warn(error);
  showToast({ message: i18n.t("workout.trackingFailed") });
}

export function useWorkoutCommand(): (command: WorkoutCommand) => void {
  const { workout } = useAccount();
  return (command) => void workout.runCommand(command).catch(showTrackingError);
}

export function useCoachSettings(): CoachSettings {
  const account = useAccount();
  const settings = useStore(account.coachSettings.store, () =>
    getCoachSettings(account),
  );
  return adaptCoachInterval(settings, useUser().units);
}

export function useWorkoutPreferences(): [
  preferences: WorkoutPreferences,
  updatePreferences: (patch: Partial<WorkoutPreferences>) => void,
] {
  const { store, updateValues } = useAccount().workoutPreferences;
  return [
    useStore(store),
    (patch) => void updateValues(patch).catch(showErrorToast),
  ];
}
