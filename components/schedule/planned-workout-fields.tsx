import type { ActivityType } from "@roundway/core/schemas/fields";
import type { Route } from "@roundway/core/schemas/route";
import type { ReactNode } from "react";
import {
  useController,
  useFormState,
  useWatch,
  type Control,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ActivityPicker } from "@/components/ui/activity-picker";
import { FormTextField } from "@/components/ui/text-field";
import { useFormatter } from "@/hooks/use-account";
import {
  formatDistanceInput,
  type PlannedWorkoutFormInput,
  type PlannedWorkoutFormOutput,
} from "@/lib/forms/planned-workout-form";
import { DatePicker } from "./date-picker";
import { PaceField } from "./pace-field";
import { ReminderField } from "./reminder-field";
import { RouteField } from "./route-field";
import { TimeField } from "./time-field";

export function PlannedWorkoutFields({
  control,
}: {
  control: Control<PlannedWorkoutFormInput, unknown, PlannedWorkoutFormOutput>;
}): ReactNode {
  const { t } = useTranslation();
  const { units, getUnitLabel } = useFormatter();
  const input = useWatch({ control }) as PlannedWorkoutFormInput;
  const { errors } = useFormState({ control });
  const rules = { deps: "reminderMin" } as const;
  const { field: activity } = useController({ control, name: "activity" });
  const { field: date } = useController({ control, name: "date", rules });
  const { field: time } = useController({ control, name: "time", rules });
  const { field: routeId } = useController({ control, name: "routeId" });
  const { field: distance } = useController({ control, name: "distance" });
  const { field: pace } = useController({ control, name: "pace" });
  const { field: reminder } = useController({ control, name: "reminderMin" });

  const changeActivity = (type: ActivityType): void => {
    if (type === input.activity) return;
    // The same text means a speed on a ride and a pace on foot.
    if (type === "ride" || input.activity === "ride") pace.onChange("");
    routeId.onChange(null);
    activity.onChange(type);
  };
  const changeRoute = (route: Route | null): void => {
    routeId.onChange(route?.id ?? null);
    if (route) distance.onChange(formatDistanceInput(route.actualKm, units));
  };

  return (
    <>
      <ActivityPicker value={input.activity} onChange={changeActivity} />
      <DatePicker value={input.date} onChange={date.onChange} />
      <TimeField
        label={t("schedule.editor.time")}
        value={input.time}
        onChangeText={time.onChange}
        errorMessage={errors.time?.message}
      />
      <ReminderField
        input={input}
        onChange={reminder.onChange}
        errorMessage={errors.reminderMin?.message}
      />
      <RouteField
        activity={input.activity}
        routeId={input.routeId}
        onChange={changeRoute}
      />
      <FormTextField
        control={control}
        name="distance"
        label={t("schedule.editor.distance")}
        inputMode="decimal"
        unitLabel={getUnitLabel("distance")}
      />
      <PaceField
        label={t(
          input.activity === "ride"
            ? "schedule.editor.speed"
            : "schedule.editor.pace",
        )}
        activity={input.activity}
        value={input.pace}
        onChangeText={pace.onChange}
        errorMessage={errors.pace?.message}
      />
    </>
  );
}
