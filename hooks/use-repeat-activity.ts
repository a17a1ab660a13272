import {
  createRouteFromTrack,
  hasRepeatableTrack,
} from "@roundway/core/routes/route-from-track";
import type { Activity } from "@roundway/core/schemas/activity";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { showErrorToast } from "@/lib/feedback/toast";
import { getActivityName } from "@/lib/history/activity-name";
import { getTurnText } from "@/lib/speech-text/turn-text";
import { useAccount } from "./use-account";
import { useOpenBuild } from "./use-open-build";
import { useRecord } from "./use-records";
import { useStartWorkout } from "./use-start-workout";

/** Returns the closest way to repeat `activity`: its saved route, its own track, or new loops of its distance. */
export function useRepeatActivity(
  activity: Activity,
): { label: string; onPress(): void } | null {
  const { t } = useTranslation();
  const { routes, tracks } = useAccount();
  const savedRoute = useRecord(routes, activity.routeId);
  const openBuild = useOpenBuild();
  const startWorkout = useStartWorkout();
  const isRepeatable = useMemo(() => hasRepeatableTrack(activity), [activity]);
  const { mutate: followTrack } = useMutation({
    mutationFn: async () =>
      createRouteFromTrack(
        { ...activity, name: getActivityName(activity) },
        await tracks.loadTrack(activity),
        getTurnText,
      ),
    onError: showErrorToast,
  });

  const label = t(`training.history.repeat.${activity.type}`);
  if (savedRoute)
    return { label, onPress: () => router.push(`/route/${savedRoute.id}`) };
  // A callback given to `mutate` is skipped if the user has left the screen during the download.
  if (isRepeatable)
    return {
      label,
      onPress: () =>
        followTrack(undefined, {
          onSuccess: (route) =>
            startWorkout({ route, activity: activity.type }),
        }),
    };
  if (activity.distanceM === 0) return null;
  return {
    label: t("training.history.buildSimilar"),
    onPress: () =>
      openBuild({
        activity: activity.type,
        targetKm: Math.round(activity.distanceM / 100) / 10,
      }),
  };
}
