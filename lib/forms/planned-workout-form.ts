import { roundTo } from "@roundway/core/math/numbers";
import { parseTimeOfDay } from "@roundway/core/schedule/parse-time";
import { getReminderTimeMs } from "@roundway/core/schedule/reminder-time";
import {
  activityTypeSchema,
  type ActivityType,
} from "@roundway/core/schemas/fields";
import type { PlannedWorkout } from "@roundway/core/schemas/planned-workout";
import { MAX_ROUTE_KM } from "@roundway/core/schemas/route";
import type { Units } from "@roundway/core/schemas/user";
import { toDistanceUnits, toKm } from "@roundway/core/units/conversion";
import { z } from "zod";
import { FORMATTERS } from "@/lib/i18n/formatter";
import { i18n } from "@/lib/i18n/i18n";
import type { Clock } from "@/lib/platform/services";
import {
  createDecimalFieldSchema,
  createFieldSchema,
  parseDependentField,
} from "./field-schemas";
import { createPaceFieldSchema, formatTargetPace } from "./pace-input";

const MIN_DISTANCE = 0.1;

export type PlannedWorkoutFormOutput = Omit<
  PlannedWorkout,
  "id" | "updatedAt" | "done" | "activityId"
>;
export type PlannedWorkoutFormInput = {
  activity: ActivityType;
  date: string;
  time: string;
  routeId: string | null;
  distance: string;
  pace: string;
  reminderMin: number | null;
};

export function formatDistanceInput(
  targetKm: number | null,
  units: Units,
): string {
  return targetKm === null
    ? ""
    : String(roundTo(toDistanceUnits(targetKm * 1000, units), 2));
}

export function getPlannedWorkoutFormInput(
  {
    activity,
    date,
    time,
    routeId,
    targetKm,
    targetPaceSecPerKm,
    reminderMin,
  }: PlannedWorkoutFormOutput,
  units: Units,
): PlannedWorkoutFormInput {
  const pace =
    targetPaceSecPerKm === null
      ? ""
      : formatTargetPace(targetPaceSecPerKm, activity, units).value;
  return {
    activity,
    date,
    time,
    routeId,
    distance: formatDistanceInput(targetKm, units),
    pace,
    reminderMin,
  };
}

function createTargetKmSchema(units: Units): z.ZodType<number, string> {
  const unit = FORMATTERS[units].getUnitLabel("distance");
  const limits = {
    min: MIN_DISTANCE,
    max: Math.floor(toDistanceUnits(MAX_ROUTE_KM * 1000, units)),
  };
  return createDecimalFieldSchema(
    { ...limits, unitLabel: unit },
    i18n.t("schedule.editor.distanceRange", { ...limits, unit }),
  ).transform((distance) => roundTo(toKm(distance, units), 3));
}

/** A reminder in the past is refused, unless `editedWorkout` already has it. */
export function createPlannedWorkoutFormSchema(
  units: Units,
  clock: Clock,
  editedWorkout: PlannedWorkout | null,
): z.ZodType<PlannedWorkoutFormOutput, PlannedWorkoutFormInput> {
  const timeSchema = createFieldSchema(
    z.string().transform(parseTimeOfDay).pipe(z.string()),
    i18n.t("schedule.editor.timeError"),
  );
  return z
    .object({
      activity: activityTypeSchema,
      date: z.iso.date(),
      time: z.string(),
      routeId: z.string().nullable(),
      distance: z.string().trim(),
      pace: z.string().trim(),
      reminderMin: z.number().nullable(),
    })
    .transform((input, context) => {
      const { activity, date, routeId, reminderMin } = input;
      const time = parseTimeOfDay(input.time);
      const reminderMs =
        time === null
          ? null
          : getReminderTimeMs({ date, time, reminderMin, done: false });
      const previousReminderMs =
        editedWorkout && getReminderTimeMs({ ...editedWorkout, done: false });
      if (
        reminderMs !== null &&
        reminderMs <= clock.getTimeMs() &&
        reminderMs !== previousReminderMs
      )
        context.addIssue({
          code: "custom",
          path: ["reminderMin"],
          message: i18n.t("schedule.reminder.past"),
        });
      return {
        activity,
        date,
        routeId,
        reminderMin,
        time: parseDependentField(timeSchema, input, "time", context),
        targetKm:
          input.distance === ""
            ? null
            : parseDependentField(
                createTargetKmSchema(units),
                input,
                "distance",
                context,
              ),
        targetPaceSecPerKm:
          input.pace === ""
            ? null
            : parseDependentField(
                createPaceFieldSchema(activity, units),
                input,
                "pace",
                context,
              ),
      };
    });
}
