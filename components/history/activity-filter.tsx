import {
  ACTIVITY_TYPES,
  type ActivityType,
} from "@roundway/core/schemas/fields";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChipGroup } from "@/components/ui/chip-group";
import type { ChoiceGroupProps } from "@/components/ui/choice";
import { ACTIVITY_ICONS } from "@/components/ui/icon";

/** Selects one activity type, or `null` for all. */
export function ActivityFilter(
  props: Pick<ChoiceGroupProps<ActivityType | null>, "value" | "onChange">,
): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipGroup
      {...props}
      isStretched
      label={t("common.activity.label")}
      choices={[
        { value: null, label: t("training.history.all") },
        ...ACTIVITY_TYPES.map((value) => ({
          value,
          label: t(`common.activity.${value}`),
          icon: ACTIVITY_ICONS[value],
        })),
      ]}
    />
  );
}
