import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { showToast } from "@/lib/feedback/toast";
import type { WorkoutPlan } from "@/lib/workout/preferences";
import { useAccount } from "./use-account";

/** Returns a function that opens the workout screen with `plan` ready to start, or with the unfinished workout if one exists. */
export function useStartWorkout(): (plan: WorkoutPlan) => void {
  const { t } = useTranslation();
  const { workout, workoutDraft } = useAccount();
  return (plan) => {
    if (workout.store.getState().state)
      showToast({ message: t("workout.alreadyRunning") });
    // The draft applies at once; storing it only lets it outlast a reload.
    else workoutDraft.updateValues({ plan }).catch(console.warn);
    router.navigate("/workout");
  };
}
