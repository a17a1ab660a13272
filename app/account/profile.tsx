import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ProfileFields } from "@/components/account/profile-fields";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { useAccount, useFormatter, useUser } from "@/hooks/use-account";
import { useEditorForm } from "@/hooks/use-editor-form";
import { updateProfile } from "@/lib/account/records";
import { createProfileFormSchema } from "@/lib/forms/profile-form";

export default function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { displayName, weightKg, units } = useUser();
  const { formatWeight } = useFormatter();
  const { form, submitForm } = useEditorForm(
    createProfileFormSchema(units),
    {
      displayName,
      weight: weightKg === null ? "" : formatWeight(weightKg).value,
    },
    // An unedited field is omitted: it may be outdated by now, and a weight in pounds is rounded.
    (values, dirtyFields) =>
      updateProfile(account, {
        ...(dirtyFields.displayName && { displayName: values.displayName }),
        ...(dirtyFields.weight && { weightKg: values.weightKg }),
      }),
  );
  return (
    <Screen
      kind="stack"
      title={t("account.profile.title")}
      footer={<Button label={t("common.save")} onPress={submitForm} />}
    >
      <ProfileFields
        control={form.control}
        units={units}
        onSubmit={submitForm}
      />
    </Screen>
  );
}
