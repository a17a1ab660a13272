import type { ActivityType } from "@roundway/core/schemas/fields";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextField } from "@/components/ui/text-field";
import { useFormatter } from "@/hooks/use-account";
import {
  createPaceFieldSchema,
  formatTargetPace,
} from "@/lib/forms/pace-input";

interface PaceFieldProps extends ComponentProps<typeof TextField> {
  activity: ActivityType;
  value: string;
}

/** A target pace, or a speed for a ride. While `value` is valid, what was understood replaces `hint`. */
export function PaceField({
  activity,
  hint,
  ...props
}: PaceFieldProps): ReactNode {
  const { t } = useTranslation();
  const { units, getUnitLabel } = useFormatter();
  const dimension = activity === "ride" ? "speed" : "pace";
  const { data: paceSecPerKm } = createPaceFieldSchema(
    activity,
    units,
  ).safeParse(props.value);
  return (
    <TextField
      inputMode="decimal"
      autoCorrect={false}
      unitLabel={getUnitLabel(dimension)}
      {...props}
      hint={
        paceSecPerKm === undefined
          ? (hint ?? t(`training.pace.hint.${dimension}`))
          : t(`training.pace.understood.${dimension}`, {
              pace: formatTargetPace(paceSecPerKm, "run", units).text,
              speed: formatTargetPace(paceSecPerKm, "ride", units).text,
            })
      }
    />
  );
}
