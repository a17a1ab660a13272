import { getGoalProgress } from "@roundway/core/goals/progress";
import type { Goal } from "@roundway/core/schemas/goal";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { GoalFields } from "@/components/goals/goal-fields";
import { GoalMeter } from "@/components/goals/goal-meter";
import { MissingRecord } from "@/components/shell/missing-record";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Field } from "@/components/ui/field";
import { Screen } from "@/components/ui/screen";
import { useAccount, useUser } from "@/hooks/use-account";
import { useCalendar } from "@/hooks/use-calendar";
import { useEditorForm } from "@/hooks/use-editor-form";
import { useRecord } from "@/hooks/use-records";
import { useServices } from "@/hooks/use-runtime";
import { useTrainingLog } from "@/hooks/use-training-log";
import { createGoalFormSchema, getGoalFormInput } from "@/lib/forms/goal-form";

/** Edits the goal `id`, or creates one if `id` is "new". */
export default function GoalScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const goal = useRecord(useAccount().goals, id);
  return goal || id === "new" ? (
    <GoalEditor goal={goal} />
  ) : (
    <MissingRecord title={t("goals.missing")} />
  );
}

function GoalEditor({ goal }: { goal: Goal | null }): ReactNode {
  const { t } = useTranslation();
  const { goals } = useAccount();
  const { units } = useUser();
  const { createUuid } = useServices();
  const { today, firstWeekday } = useCalendar();
  const log = useTrainingLog();
  // One id for the editor's lifetime, so that a double tap on Save creates one goal.
  const [id] = useState(() => goal?.id ?? createUuid());
  const schema = createGoalFormSchema(units);
  const { form, submitForm } = useEditorForm(
    schema,
    getGoalFormInput(goal, units),
    (values) =>
      goals.saveRecord({ ...values, id, active: goal?.active ?? true }),
  );
  const { data: draft } = schema.safeParse(useWatch({ control: form.control }));
  return (
    <Screen
      kind="stack"
      title={t(goal ? "goals.editor.editTitle" : "goals.add")}
      footer={<Button label={t("common.save")} onPress={submitForm} />}
    >
      <GoalFields control={form.control} />
      {draft && (
        <Field label={t("goals.editor.preview")}>
          <Card>
            <GoalMeter
              goal={{ ...draft, active: true }}
              progress={getGoalProgress(draft, log, today, firstWeekday)}
            />
          </Card>
        </Field>
      )}
    </Screen>
  );
}
