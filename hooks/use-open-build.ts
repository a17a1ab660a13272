import { clamp } from "@roundway/core/math/numbers";
import {
  MAX_TARGET_KM,
  MIN_TARGET_KM,
} from "@roundway/core/schemas/build-request";
import type { ActivityType } from "@roundway/core/schemas/fields";
import { router } from "expo-router";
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
      targetKm: clamp(
        targetKm ?? draftStore.getState().targetKm,
        MIN_TARGET_KM,
        MAX_TARGET_KM,
      ),
      activity,
      targetPaceSecPerKm,
    });
    if (router.canDismiss()) router.dismissAll();
    router.navigate("/");
  };
}
