import { useTranslation } from "react-i18next";
import { requestConfirmation } from "@/lib/feedback/confirmation";
import { showErrorToast, showToast } from "@/lib/feedback/toast";
import { useAccount } from "./use-account";
import { useRuntime } from "./use-runtime";

/** Returns a function that signs out after a confirmation. */
export function useSignOut(): () => void {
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
    if (!isConfirmed) return;
    const { isDelivered } = await session.signOut(account);
    if (!isDelivered && account.live.publisher.store.getState().pendingEnd)
      showToast({ message: t("live.share.stoppedOffline") });
  }

  return () => void confirmSignOut().catch(showErrorToast);
}
