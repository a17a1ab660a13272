import type { ActivityType } from "@roundway/core/schemas/fields";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PaceField } from "@/components/schedule/pace-field";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { useUser } from "@/hooks/use-account";
import { showErrorToast } from "@/lib/feedback/toast";
import {
  createPaceFieldSchema,
  formatTargetPace,
} from "@/lib/forms/pace-input";

interface TargetPaceSheetProps {
  activity: ActivityType;
  paceSecPerKm: number;
  savePace(paceSecPerKm: number): Promise<void>;
  onClose(): void;
}

/** Holds the text inside the sheet's portal; from outside it, each keystroke would arrive a render late. */
function TargetPaceForm({
  activity,
  paceSecPerKm,
  savePace,
  onClose,
}: TargetPaceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { units } = useUser();
  const [text, setText] = useState(
    formatTargetPace(paceSecPerKm, activity, units).value,
  );
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = createPaceFieldSchema(activity, units).safeParse(text);

  function submitPace(): void {
    setIsSubmitted(true);
    if (result.success) savePace(result.data).then(onClose, showErrorToast);
  }

  return (
    <>
      <PaceField
        autoFocus
        selectTextOnFocus
        label={t(
          activity === "ride" ? "workout.metric.speed" : "workout.metric.pace",
        )}
        activity={activity}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitPace}
        errorMessage={isSubmitted ? result.error?.issues[0].message : undefined}
      />
      <Button label={t("common.save")} onPress={submitPace} />
    </>
  );
}

export function TargetPaceSheet(props: TargetPaceSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t(`workout.coach.targetTitle.${props.activity}`)}
      hasAutoFocusInput
      onClose={props.onClose}
    >
      <TargetPaceForm {...props} />
    </Sheet>
  );
}
