import {
  getCompletionAfterEdit,
  suggestStart,
} from "@roundway/core/schedule/planning";
import {
  plannedWorkoutSchema,
  type PlannedWorkout,
} from "@roundway/core/schemas/planned-workout";
import { shiftDate } from "@roundway/core/stats/calendar";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PlannedWorkoutFields } from "@/components/schedule/planned-workout-fields";
import { MissingRecord } from "@/components/shell/missing-record";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { useAccount, useUser } from "@/hooks/use-account";
import { useCalendar } from "@/hooks/use-calendar";
import { useEditorForm } from "@/hooks/use-editor-form";
import { useRecord } from "@/hooks/use-records";
import { useServices } from "@/hooks/use-runtime";
import { showErrorToast, showToast } from "@/lib/feedback/toast";
import {
  createPlannedWorkoutFormSchema,
  getPlannedWorkoutFormInput,
  type PlannedWorkoutFormOutput,
} from "@/lib/forms/planned-workout-form";
import { showWeekOf } from "@/lib/schedule/shown-week";

/** Edits the planned workout `id`. If `id` is "new", it creates one on `date` with `routeId`. */
export default function PlannedWorkoutScreen(): ReactNode {
  const { t } = useTranslation();
  const {
    id,
    date,
    routeId = null,
  } = useLocalSearchParams<{ id: string; date?: string; routeId?: string }>();
  const { plannedWorkouts, routes } = useAccount();
  const { defaultActivity } = useUser();
  const { clock } = useServices();
  const { today } = useCalendar();
  const workout = useRecord(plannedWorkouts, id);
  const route = useRecord(routes, routeId);
  if (!workout && id !== "new")
    return <MissingRecord title={t("schedule.missing")} />;
  const initialValues = workout ?? {
    ...suggestStart(
      plannedWorkoutSchema.shape.date.safeParse(date).data ??
        shiftDate(today, 1),
      clock.getTimeMs(),
    ),
    activity: route?.activity ?? defaultActivity,
    routeId: route?.id ?? null,
    targetKm: route?.actualKm ?? null,
    targetPaceSecPerKm: null,
  };
  return (
    <PlannedWorkoutEditor workout={workout} initialValues={initialValues} />
  );
}

function PlannedWorkoutEditor({
  workout,
  initialValues,
}: {
  workout: PlannedWorkout | null;
  initialValues: PlannedWorkoutFormOutput;
}): ReactNode {
  const { t } = useTranslation();
  const { plannedWorkouts, notifications } = useAccount();
  const { units } = useUser();
  const { clock, createUuid } = useServices();
  const { today, formatDateTime } = useCalendar();
  // One id for the editor's lifetime, so that a double tap on Save creates one workout.
  const [id] = useState(() => workout?.id ?? createUuid());

  const saveWorkout = async (
    values: PlannedWorkoutFormOutput,
  ): Promise<void> => {
    await plannedWorkouts.saveRecord({
      ...values,
      ...getCompletionAfterEdit(workout, values),
      id,
    });
    showWeekOf(values.date);
    showToast({
      message: t("schedule.planned", { time: formatDateTime(values, today) }),
    });
    if (
      values.reminderMin !== null &&
      notifications.store.getState().access === "undetermined"
    )
      notifications.requestAccess().catch(showErrorToast);
  };
  const { form, submitForm } = useEditorForm(
    createPlannedWorkoutFormSchema(units, clock, workout),
    getPlannedWorkoutFormInput(initialValues, units),
    saveWorkout,
  );
  // The form is longer than a screen, so the footer names a field whose error may be out of view.
  const invalidField = (
    ["time", "reminderMin", "distance", "pace"] as const
  ).find((name) => form.formState.errors[name]);

  return (
    <Screen
      kind="stack"
      title={t(workout ? "schedule.editor.editTitle" : "schedule.add")}
      footer={
        <>
          {invalidField && (
            <AppText variant="label" color="error" isCentered>
              {t(`schedule.editor.check.${invalidField}`)}
            </AppText>
          )}
          <Button label={t("common.save")} onPress={submitForm} />
        </>
      }
    >
      <PlannedWorkoutFields control={form.control} />
    </Screen>
  );
}
