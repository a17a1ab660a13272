import { roundTo } from "@roundway/core/math/numbers";
import { activityTypeSchema } from "@roundway/core/schemas/fields";
import { goalSchema, type Goal } from "@roundway/core/schemas/goal";
import type { Units } from "@roundway/core/schemas/user";
import { METERS_PER_LENGTH_UNIT, toKm } from "@roundway/core/units/conversion";
import { z } from "zod";
import { formatNumber, FORMATTERS } from "@/lib/i18n/formatter";
import { i18n } from "@/lib/i18n/i18n";
import { createDecimalFieldSchema, parseDependentField } from "./field-schemas";

export type GoalFormOutput = Pick<
  Goal,
  "kind" | "period" | "activityType" | "target"
>;
export type GoalFormInput = Omit<GoalFormOutput, "target"> & { target: string };

const MONTHLY_PRESET_FACTOR = 4;

/** How a target is typed. `min`, `max` and `weeklyPresets` are in the typed unit. */
interface TargetRules {
  unitLabel: string;
  /** The stored `target` of one typed unit. */
  unitSize: number;
  min: number;
  max: number;
  weeklyPresets: number[];
}

export function getTargetRules(
  { kind, activityType }: Pick<Goal, "kind" | "activityType">,
  units: Units,
): TargetRules {
  const { getUnitLabel } = FORMATTERS[units];
  const isMetric = units === "km";
  switch (kind) {
    case "distance":
      return {
        unitLabel: getUnitLabel("distance"),
        unitSize: toKm(1, units),
        min: 0.1,
        max: 10_000,
        weeklyPresets: isMetric ? [10, 20, 30, 50, 100] : [5, 10, 20, 30, 60],
      };
    case "time":
      return {
        unitLabel: i18n.t("common.unit.hours"),
        unitSize: 60,
        min: 0.1,
        max: 500,
        weeklyPresets: [1, 2.5, 4, 6, 10],
      };
    case "count":
      return {
        unitLabel: i18n.t(`training.countUnit.${activityType ?? "any"}_other`),
        unitSize: 1,
        min: 1,
        max: 200,
        weeklyPresets: [2, 3, 4, 5, 6],
      };
    case "climb":
      return {
        unitLabel: getUnitLabel("length"),
        unitSize: METERS_PER_LENGTH_UNIT[units],
        min: 1,
        max: 100_000,
        weeklyPresets: isMetric
          ? [100, 250, 500, 1000]
          : [500, 1000, 1500, 2500],
      };
  }
}

export function listTargetPresets(
  goal: Omit<GoalFormInput, "target">,
  units: Units,
): number[] {
  return getTargetRules(goal, units).weeklyPresets.map(
    (preset) => preset * (goal.period === "month" ? MONTHLY_PRESET_FACTOR : 1),
  );
}

export function getGoalFormInput(
  goal: Goal | null,
  units: Units,
): GoalFormInput {
  if (!goal)
    return { kind: "distance", period: "week", activityType: null, target: "" };
  const { kind, period, activityType, target } = goal;
  return {
    kind,
    period,
    activityType,
    target: String(roundTo(target / getTargetRules(goal, units).unitSize, 2)),
  };
}

export function createGoalFormSchema(
  units: Units,
): z.ZodType<GoalFormOutput, GoalFormInput> {
  return goalSchema
    .pick({ kind: true, period: true })
    .extend({ activityType: activityTypeSchema.nullable(), target: z.string() })
    .transform((input, context) => {
      const rules = getTargetRules(input, units);
      const targetSchema = createDecimalFieldSchema(
        rules,
        i18n.t("goals.editor.targetRange", {
          min: rules.min,
          max: formatNumber(rules.max),
          unit: rules.unitLabel,
        }),
      ).pipe(
        z
          .number()
          .refine(
            (target) => input.kind !== "count" || Number.isInteger(target),
            i18n.t("goals.editor.wholeNumber"),
          ),
      );
      return {
        ...input,
        target:
          parseDependentField(targetSchema, input, "target", context) *
          rules.unitSize,
      };
    });
}
