import { UNIT_SYSTEMS, type Profile } from "@roundway/core/schemas/user";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityPicker } from "@/components/ui/activity-picker";
import { Field } from "@/components/ui/field";
import { SegmentedControl } from "@/components/ui/segmented-control";

export type Preferences = Pick<Profile, "units" | "defaultActivity">;

interface PreferenceFieldsProps {
  values: Preferences;
  onChange(patch: Partial<Preferences>): void;
}

export function PreferenceFields({
  values,
  onChange,
}: PreferenceFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Field label={t("account.profile.units")}>
        <SegmentedControl
          label={t("account.profile.units")}
          choices={UNIT_SYSTEMS.map((value) => ({
            value,
            label: t(`account.profile.unitNames.${value}`),
          }))}
          value={values.units}
          onChange={(units) => onChange({ units })}
        />
      </Field>
      <Field label={t("account.profile.defaultActivity")}>
        <ActivityPicker
          value={values.defaultActivity}
          onChange={(defaultActivity) => onChange({ defaultActivity })}
        />
      </Field>
    </>
  );
}
