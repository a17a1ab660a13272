import {
  getRecentAverageAmount,
  RECENT_PERIOD_COUNT,
} from "@roundway/core/goals/progress";
import { GOAL_KINDS, GOAL_PERIODS } from "@roundway/core/schemas/goal";
import type { ReactNode } from "react";
import { useController, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActivityFilter } from "@/components/history/activity-filter";
import { ChipGroup } from "@/components/ui/chip-group";
import { Field } from "@/components/ui/field";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { FormTextField } from "@/components/ui/text-field";
import { useUser } from "@/hooks/use-account";
import { useCalendar } from "@/hooks/use-calendar";
import { useTrainingLog } from "@/hooks/use-training-log";
import {
  getTargetRules,
  listTargetPresets,
  type GoalFormInput,
  type GoalFormOutput,
} from "@/lib/forms/goal-form";
import { formatGoalAmount } from "@/lib/goals/goal-text";

export function GoalFields({
  control,
}: {
  control: Control<GoalFormInput, unknown, GoalFormOutput>;
}): ReactNode {
  const { t } = useTranslation();
  const { units } = useUser();
  const { today, firstWeekday } = useCalendar();
  const input = useWatch({ control }) as GoalFormInput;
  const rules = { deps: "target" } as const;
  const { field: kind } = useController({ control, name: "kind", rules });
  const { field: period } = useController({ control, name: "period" });
  const { field: activityType } = useController({
    control,
    name: "activityType",
  });
  const { field: target } = useController({ control, name: "target" });
  const averageAmount = getRecentAverageAmount(
    input,
    useTrainingLog(),
    today,
    firstWeekday,
  );
  return (
    <>
      <Field label={t("goals.editor.kindLabel")}>
        <SegmentedControl
          label={t("goals.editor.kindLabel")}
          choices={GOAL_KINDS.map((value) => ({
            value,
            label: t(`goals.editor.kind.${value}`),
          }))}
          value={kind.value}
          onChange={kind.onChange}
        />
      </Field>
      <Field label={t("training.calendar.period")}>
        <SegmentedControl
          label={t("training.calendar.period")}
          choices={GOAL_PERIODS.map((value) => ({
            value,
            label: t(`goals.editor.period.${value}`),
          }))}
          value={period.value}
          onChange={period.onChange}
        />
      </Field>
      <Field label={t("common.activity.label")}>
        <ActivityFilter
          value={activityType.value}
          onChange={activityType.onChange}
        />
      </Field>
      <View>
        <FormTextField
          control={control}
          name="target"
          label={t("goals.editor.target")}
          inputMode="decimal"
          unitLabel={getTargetRules(input, units).unitLabel}
          hint={
            averageAmount > 0
              ? t(`goals.editor.recent.${input.period}`, {
                  count: RECENT_PERIOD_COUNT,
                  amount: formatGoalAmount(input, averageAmount, units).text,
                })
              : undefined
          }
        />
        <ChipGroup
          isStretched
          label={t("goals.editor.presets")}
          choices={listTargetPresets(input, units)
            .map(String)
            .map((value) => ({ value, label: value }))}
          value={target.value}
          onChange={target.onChange}
        />
      </View>
    </>
  );
}
