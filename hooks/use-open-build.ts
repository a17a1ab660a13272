import type { ActivityType } from "@roundway/core/schemas/fields";
import { router } from "expo-router";
import { clampTargetKm } from "@/lib/route-builder/target-distance";
import { useAccount } from "./use-account";

interface BuildPreset {
  targetKm?: number | null;
  activity: ActivityType;
  targetPaceSecPerKm?: number | null;
}

/** Returns a function that opens the Build tab in Automatic mode with `preset` filled in. */
export function useOpenBuild(): (preset: BuildPreset) => void {
  const { draftStore, updateDraft } = useAccount().routeBuilder;
  return ({ targetKm, activity, targetPaceSecPerKm = null }) => {
    updateDraft({
      mode: "auto",
      targetKm: clampTargetKm(targetKm ?? draftStore.getState().targetKm),
      activity,
      targetPaceSecPerKm,
    });
    if (router.canDismiss()) router.dismissAll();
    router.navigate("/");
  };
}
