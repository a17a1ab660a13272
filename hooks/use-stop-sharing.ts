import { useTranslation } from "react-i18next";
import { requestConfirmation } from "@/lib/feedback/confirmation";
import { showToast } from "@/lib/feedback/toast";
import { useAccount } from "./use-account";

/** Returns a function that stops live share, after a confirmation if anyone is invited. */
export function useStopSharing(onConfirmed?: () => void): () => Promise<void> {
  const { t } = useTranslation();
  const { publisher } = useAccount().live;
  return async () => {
    const { invites, isReconnecting } = publisher.store.getState();
    const isConfirmed =
      (invites.length === 0 && !isReconnecting) ||
      (await requestConfirmation({
        title: t("live.share.stopTitle"),
        message: t("live.share.stopMessage"),
        confirmLabel: t("live.share.stop"),
        cancelLabel: t("live.share.stopCancel"),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    onConfirmed?.();
    await publisher.stopSharing();
    if (publisher.store.getState().pendingEnd)
      showToast({ message: t("live.share.stoppedOffline") });
  };
}
