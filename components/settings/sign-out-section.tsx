import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { useAccount } from "@/hooks/use-account";
import { useRuntime } from "@/hooks/use-runtime";
import { requestConfirmation } from "@/lib/feedback/confirmation";
import { showErrorToast, showToast } from "@/lib/feedback/toast";

export function SignOutSection(): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const account = useAccount();

  async function confirmSignOut(): Promise<void> {
    const hasLocalOnlyData = await account.hasLocalOnlyData();
    const isConfirmed = await requestConfirmation({
      title: t("account.settings.signOutTitle"),
      message: t(
        hasLocalOnlyData
          ? "account.settings.signOutUnsyncedMessage"
          : "account.settings.signOutMessage",
      ),
      confirmLabel: t("account.settings.signOut"),
      isDestructive: hasLocalOnlyData,
    });
    if (isConfirmed) await session.signOut(account);
  }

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
        onPress={() => confirmSignOut().catch(showErrorToast)}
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
