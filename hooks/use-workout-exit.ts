import { router } from "expo-router";
import { useRuntime } from "./use-runtime";

/** Wraps `navigate`, which leaves a workout screen. After the sign-in has expired, the only destination is Sign-in. */
export function useWorkoutExit(navigate: () => void): () => void {
  const { session } = useRuntime();
  return () =>
    session.store.getState().status === "expired"
      ? router.dismissTo("/sign-in")
      : navigate();
}
