import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { router } from "expo-router";
import { PreferenceFields } from "@/components/account/preference-fields";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { useAccount, useFormatter, useUser } from "@/hooks/use-account";
import { updateProfile } from "@/lib/account/records";
import { showErrorToast } from "@/lib/feedback/toast";

function openProfileEditor(): void {
  router.push("/account/profile");
}

export function ProfileSection(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const user = useUser();
  const { formatWeight } = useFormatter();
  return (
    <>
      <ListSection>
        <ListRow
          icon="account-outline"
          label={user.displayName || t("account.profile.noName")}
          hint={user.email}
          onPress={openProfileEditor}
        />
        <ListRow
          icon="scale-bathroom"
          label={t("account.profile.weight")}
          value={
            user.weightKg === null
              ? undefined
              : formatWeight(user.weightKg).text
          }
          onPress={openProfileEditor}
        />
      </ListSection>
      <Card>
        <PreferenceFields
          values={user}
          onChange={(patch) =>
            updateProfile(account, patch).catch(showErrorToast)
          }
        />
      </Card>
    </>
  );
}
