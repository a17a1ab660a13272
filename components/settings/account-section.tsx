import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { useAccount } from "@/hooks/use-account";
import { useServices } from "@/hooks/use-runtime";
import { exportAccountData } from "@/lib/account/export-account-data";
import { showErrorToast, showToast } from "@/lib/feedback/toast";

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const services = useServices();
  const { dirtyCount, error, hasCompleted } = useStore(account.syncQueue.store);
  const dataExport = useMutation({
    mutationFn: () => exportAccountData(account, services),
    onSuccess: ({ isComplete }) =>
      isComplete ||
      showToast({ message: t("account.settings.exportIncomplete") }),
    onError: showErrorToast,
  });
  const isSynced = dirtyCount === 0 && !error;
  const syncStatus =
    dirtyCount > 0
      ? t("account.sync.waiting", { count: dirtyCount })
      : t(
          `account.sync.${error ? "notConnected" : hasCompleted ? "upToDate" : "syncing"}`,
        );
  return (
    <ListSection title={t("account.settings.accountSection")}>
      <ListRow
        icon={isSynced ? "cloud-check-outline" : "cloud-upload-outline"}
        tone={isSynced ? "accent" : "warning"}
        label={t("account.sync.title")}
        value={syncStatus}
        onPress={() => router.push("/account/sync")}
      />
      <ListRow
        icon="fingerprint"
        label={t("account.passkeys.title")}
        onPress={() => router.push("/account/passkeys")}
      />
      <ListRow
        icon="account-cancel-outline"
        label={t("live.blocked.title")}
        onPress={() => router.push("/account/blocked")}
      />
      <ListRow
        icon="tray-arrow-down"
        label={t("account.settings.export")}
        hint={t(
          dataExport.isPending
            ? "account.settings.exporting"
            : "account.settings.exportHint",
        )}
        accessory={null}
        onPress={() => dataExport.isPending || dataExport.mutate()}
      />
      <ListRow
        icon="information-outline"
        label={t("account.credits.title")}
        onPress={() => router.push("/credits")}
      />
    </ListSection>
  );
}
