import { parseTimeOfDay } from "@roundway/core/schedule/parse-time";
import { getReminderTimeMs } from "@roundway/core/schedule/reminder-time";
import { getWallClock } from "@roundway/core/stats/calendar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Field } from "@/components/ui/field";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useCalendar } from "@/hooks/use-calendar";
import type { PlannedWorkoutFormInput } from "@/lib/forms/planned-workout-form";

const REMINDER_CHOICES_MIN = [null, 15, 30, 60, 1440] as const;

interface ReminderFieldProps {
  input: PlannedWorkoutFormInput;
  errorMessage: string | undefined;
  onChange(reminderMin: number | null): void;
}

export function ReminderField({
  input,
  errorMessage,
  onChange,
}: ReminderFieldProps): ReactNode {
  const { t } = useTranslation();
  const { today, formatDateTime } = useCalendar();
  const time = parseTimeOfDay(input.time);
  const reminderMs =
    time === null ? null : getReminderTimeMs({ ...input, time, done: false });
  const label = t("schedule.reminder.label");
  return (
    <Field
      label={label}
      errorMessage={errorMessage}
      hint={
        reminderMs === null
          ? undefined
          : t("schedule.reminder.due", {
              time: formatDateTime(getWallClock(reminderMs), today),
            })
      }
    >
      <SegmentedControl<number | null>
        label={label}
        choices={REMINDER_CHOICES_MIN.map((value) => ({
          value,
          label: t(
            value === null
              ? "schedule.reminder.choice.none"
              : `schedule.reminder.choice.${value}min`,
          ),
        }))}
        value={input.reminderMin}
        onChange={onChange}
      />
    </Field>
  );
}
