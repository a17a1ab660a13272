import { getPeriod, isInPeriod } from "@roundway/core/stats/calendar";
import { router, usePathname } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { useCalendar } from "@/hooks/use-calendar";
import { shownWeekStore } from "@/lib/schedule/shown-week";

/** The main action of the Plan tab's open section. */
export function PlanAddButton(): ReactNode {
  const { t } = useTranslation();
  const { today, firstWeekday } = useCalendar();
  const planWorkout = (): void => {
    const week = getPeriod(
      "week",
      shownWeekStore.getState().date ?? today,
      firstWeekday,
    );
    router.push(
      isInPeriod(today, week)
        ? "/planned-workout/new"
        : `/planned-workout/new?date=${week.firstDate}`,
    );
  };
  const action = {
    "/plan": { label: t("schedule.add"), onPress: planWorkout },
    "/plan/goals": {
      label: t("goals.add"),
      onPress: () => router.push("/goal/new"),
    },
  }[usePathname()];
  return action && <Button {...action} variant="tonal" icon="plus" />;
}
