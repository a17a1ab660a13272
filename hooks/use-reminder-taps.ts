import { router } from "expo-router";
import { useEffect } from "react";
import { showWeekOf } from "@/lib/schedule/shown-week";
import { useServices } from "./use-runtime";

/** Opens the Schedule at the workout's week when a reminder is tapped. */
export function useReminderTaps(): void {
  const { notifications } = useServices();
  useEffect(() => {
    const unsubscribe = notifications?.subscribeToReminderTaps((date) => {
      showWeekOf(date);
      if (router.canDismiss()) router.dismissAll();
      router.navigate("/plan");
    });
    return () => {
      unsubscribe?.();
      showWeekOf(null);
    };
  }, [notifications]);
}
