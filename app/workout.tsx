import { Redirect } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { CrashScreen } from "@/components/shell/crash-screen";
import { LoadingState } from "@/components/ui/loading-state";
import { ActiveWorkout } from "@/components/workout/active-workout";
import { WorkoutSetup } from "@/components/workout/workout-setup";
import { useAccount, useUser } from "@/hooks/use-account";
import { useServices } from "@/hooks/use-runtime";
import {
  useWorkoutPreferences,
  useWorkoutRestoration,
  useWorkoutSnapshot,
} from "@/hooks/use-workout";

export default function WorkoutScreen(): ReactNode {
  const { keepScreenOn } = useServices();
  const { defaultActivity } = useUser();
  const { plan } = useStore(useAccount().workoutDraft.store);
  const [{ shouldKeepScreenOn }] = useWorkoutPreferences();
  const restoration = useWorkoutRestoration();
  const { state, ...snapshot } = useWorkoutSnapshot();
  const [activityId, setActivityId] = useState<string | null>(null);
  if (state && state.start.activityId !== activityId)
    setActivityId(state.start.activityId);
  useEffect(
    () => (shouldKeepScreenOn ? keepScreenOn() : undefined),
    [keepScreenOn, shouldKeepScreenOn],
  );

  if (state) return <ActiveWorkout {...snapshot} state={state} />;
  // A workout leaves the controller only once its activity is stored.
  if (activityId) return <Redirect href={`/summary?id=${activityId}`} />;
  if (restoration.isError) return <CrashScreen retry={restoration.refetch} />;
  if (restoration.isPending) return <LoadingState />;
  return (
    <WorkoutSetup plan={plan ?? { route: null, activity: defaultActivity }} />
  );
}
