import { paceSchema } from "@roundway/core/schemas/fields";
import type { Route } from "@roundway/core/schemas/route";
import { useLocalSearchParams } from "expo-router";
import { useAccount } from "./use-account";
import { useBuildDraft } from "./use-build-draft";
import { useStartWorkout } from "./use-start-workout";

/**
 * Returns a function that starts a workout at a planned target pace, if there is one: the
 * screen's `pace` parameter for a saved route, or the draft's pace for a new route or none.
 */
export function useStartRoute(): (route: Route | null) => void {
  const { resultStore } = useAccount().routeBuilder;
  const [draft, updateDraft] = useBuildDraft();
  const { pace } = useLocalSearchParams<{ pace?: string }>();
  const startWorkout = useStartWorkout();
  return (route) => {
    const { activity } = route ?? draft;
    const isFromDraft =
      activity === draft.activity &&
      (!route ||
        resultStore.getState().routes.some(({ id }) => id === route.id));
    const draftPaceSecPerKm = isFromDraft
      ? (draft.targetPaceSecPerKm ?? undefined)
      : undefined;
    if (draftPaceSecPerKm) updateDraft({ targetPaceSecPerKm: null });
    startWorkout({
      route,
      activity,
      targetPaceSecPerKm:
        paceSchema.safeParse(Number(pace)).data ?? draftPaceSecPerKm,
    });
  };
}
