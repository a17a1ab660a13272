import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { UnsyncedRows } from "@/components/account/unsynced-rows";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListSection } from "@/components/ui/list-section";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { useAccount } from "@/hooks/use-account";
import { COLLECTION_NAMES } from "@/lib/account/account-data";
import { getErrorMessage } from "@/lib/i18n/error-message";

export default function SyncScreen(): ReactNode {
  const { t } = useTranslation();
  const { syncQueue } = useAccount();
  const { dirtyCount, error, isSyncing } = useStore(syncQueue.store);
  return (
    <Screen
      kind="stack"
      title={t("account.sync.title")}
      footer={
        <Button
          icon="sync"
          label={t("account.sync.syncNow")}
          isLoading={isSyncing}
          onPress={() => syncQueue.syncNow({ includeRejected: true })}
        />
      }
    >
      {error !== null && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          message={getErrorMessage(error)}
        />
      )}
      {dirtyCount === 0 ? (
        <EmptyState
          icon="cloud-check-outline"
          title={t("account.sync.emptyTitle")}
          message={t("account.sync.emptyMessage")}
        />
      ) : (
        <ListSection
          title={t("account.sync.waiting", { count: dirtyCount })}
          footnote={t("account.sync.waitingNote")}
        >
          {COLLECTION_NAMES.map((name) => (
            <UnsyncedRows key={name} name={name} />
          ))}
        </ListSection>
      )}
    </Screen>
  );
}
