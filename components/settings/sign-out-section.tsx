import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { useAccount } from "@/hooks/use-account";
import { useRuntime } from "@/hooks/use-runtime";
import { useSignOut } from "@/hooks/use-sign-out";
import { requestConfirmation } from "@/lib/feedback/confirmation";
import { showErrorToast, showToast } from "@/lib/feedback/toast";

export function SignOutSection(): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const account = useAccount();
  const signOut = useSignOut();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("account.settings.deleteTitle"),
      message: t("account.settings.deleteMessage"),
      confirmLabel: t("account.settings.deleteConfirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await session.deleteAccount(account);
    showToast({ message: t("account.settings.deleted") });
  }

  return (
    <ListSection>
      <ListRow
        icon="logout"
        label={t("account.settings.signOut")}
        accessory={null}
        onPress={signOut}
      />
      <ListRow
        icon="trash-can-outline"
        tone="error"
        label={t("account.settings.deleteAccount")}
        accessory={null}
        onPress={() => confirmDeletion().catch(showErrorToast)}
      />
    </ListSection>
  );
}
