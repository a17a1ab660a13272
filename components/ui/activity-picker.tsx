import {
  ACTIVITY_TYPES,
  type ActivityType,
} from "@roundway/core/schemas/fields";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ChoiceGroupProps } from "./choice";
import { ACTIVITY_ICONS } from "./icon";
import { SegmentedControl } from "./segmented-control";

export function ActivityPicker(
  props: Pick<ChoiceGroupProps<ActivityType>, "value" | "onChange">,
): ReactNode {
  const { t } = useTranslation();
  const choices = ACTIVITY_TYPES.map((value) => ({
    value,
    label: t(`common.activity.${value}`),
    icon: ACTIVITY_ICONS[value],
  }));
  return (
    <SegmentedControl
      {...props}
      label={t("common.activity.label")}
      choices={choices}
    />
  );
}
