import type { PlannedWorkout } from "@roundway/core/schemas/planned-workout";
import { DAYS_PER_WEEK, shiftDate } from "@roundway/core/stats/calendar";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionMenu, type MenuAction } from "@/components/ui/action-menu";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { ACTIVITY_ICONS, Icon } from "@/components/ui/icon";
import { useAccount, useFormatter } from "@/hooks/use-account";
import type { Calendar } from "@/hooks/use-calendar";
import { useOpenBuild } from "@/hooks/use-open-build";
import { useRecord } from "@/hooks/use-records";
import { useServices } from "@/hooks/use-runtime";
import { useStartWorkout } from "@/hooks/use-start-workout";
import { showErrorToast, showToast } from "@/lib/feedback/toast";
import { deleteWithUndo } from "@/lib/feedback/undoable-deletion";
import { listKeyFigures } from "@/lib/history/activity-figures";
import {
  getWorkoutTitle,
  listWorkoutDetails,
} from "@/lib/schedule/workout-text";
import { AgendaCard } from "./agenda-card";

interface PlannedWorkoutCardProps {
  workout: PlannedWorkout;
  calendar: Calendar;
}

function WorkoutStatus({
  workout,
  calendar,
}: PlannedWorkoutCardProps): ReactNode {
  const { t } = useTranslation();
  if (workout.done)
    return <Badge icon="check-bold" label={t("schedule.done")} />;
  if (workout.date < calendar.today)
    return <Badge tone="warning" label={t("schedule.missed")} />;
  return (
    workout.reminderMin !== null && (
      <Icon name="bell-outline" size={16} color="mutedText" />
    )
  );
}

export function PlannedWorkoutCard({
  workout,
  calendar,
}: PlannedWorkoutCardProps): ReactNode {
  const { t } = useTranslation();
  const { plannedWorkouts, routes, activities } = useAccount();
  const formatter = useFormatter();
  const { createUuid } = useServices();
  const openBuild = useOpenBuild();
  const startWorkout = useStartWorkout();
  const { id, done, activity, targetPaceSecPerKm } = workout;
  const route = useRecord(routes, workout.routeId);
  const result = useRecord(activities, done ? workout.activityId : null);
  const title = getWorkoutTitle(workout, formatter.units);

  const openEditor = (): void => router.push(`/planned-workout/${id}`);
  const repeatNextWeek = async (): Promise<void> => {
    const copy = {
      ...workout,
      id: createUuid(),
      date: shiftDate(workout.date, DAYS_PER_WEEK),
      done: false,
      activityId: null,
    };
    await plannedWorkouts.saveRecord(copy);
    showToast({
      message: t("schedule.planned", {
        time: calendar.formatDateTime(copy, calendar.today),
      }),
    });
  };
  const mainAction: MenuAction = route
    ? {
        icon: "map-outline",
        label: t("schedule.openRoute"),
        onPress: () =>
          router.push({
            pathname: "/route/[id]",
            params: { id: route.id, pace: targetPaceSecPerKm ?? undefined },
          }),
      }
    : {
        icon: "map-marker-path",
        label: t("schedule.buildLoops"),
        onPress: () => openBuild(workout),
      };
  const startActions: MenuAction[] = [
    mainAction,
    {
      icon: "play",
      label: t("schedule.startWithoutRoute"),
      onPress: () =>
        startWorkout({ route: null, activity, targetPaceSecPerKm }),
    },
  ];
  const actions: MenuAction[] = [
    ...(done ? [] : startActions),
    { icon: "pencil-outline", label: t("common.edit"), onPress: openEditor },
    {
      icon: done ? "undo" : "check",
      label: t(done ? "schedule.markOpen" : "schedule.markDone"),
      onPress: () =>
        void plannedWorkouts
          .saveRecord({ ...workout, done: !done })
          .catch(showErrorToast),
    },
    {
      icon: "repeat",
      label: t("schedule.repeat"),
      onPress: () => void repeatNextWeek().catch(showErrorToast),
    },
    {
      icon: "trash-can-outline",
      label: t("common.delete"),
      isDestructive: true,
      onPress: () =>
        deleteWithUndo(workout.id, t("schedule.deleted"), () =>
          plannedWorkouts.deleteRecord(workout.id),
        ),
    },
  ];

  return (
    <AgendaCard
      icon={ACTIVITY_ICONS[activity]}
      title={title}
      details={
        result
          ? listKeyFigures(result, formatter).map(({ text }) => text)
          : [
              calendar.formatTime(workout.time),
              ...listWorkoutDetails(workout, route, formatter.units),
            ]
      }
      status={<WorkoutStatus workout={workout} calendar={calendar} />}
      menu={<ActionMenu title={title} actions={actions} />}
      footer={
        !done &&
        workout.date === calendar.today && (
          <Button {...mainAction} size="regular" />
        )
      }
      onPress={
        result ? () => router.push(`/activity/${result.id}`) : openEditor
      }
    />
  );
}
