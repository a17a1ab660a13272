import type { Units } from "@roundway/core/schemas/user";
import type { ReactNode } from "react";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextField } from "@/components/ui/text-field";
import type {
  ProfileFormInput,
  ProfileFormOutput,
} from "@/lib/forms/profile-form";
import { FORMATTERS } from "@/lib/i18n/formatter";

interface ProfileFieldsProps {
  control: Control<ProfileFormInput, unknown, ProfileFormOutput>;
  units: Units;
  onSubmit(): void;
}

export function ProfileFields({
  control,
  units,
  onSubmit,
}: ProfileFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t("account.profile.name")}
        hint={t("account.profile.nameHint")}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="weight"
        label={t("account.profile.weight")}
        hint={t("account.profile.weightHint")}
        unitLabel={FORMATTERS[units].getUnitLabel("weight")}
        inputMode="decimal"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
