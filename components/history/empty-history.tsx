import { router } from "expo-router";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { SectionScrollView } from "@/components/shell/section-layout";
import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import { useAccount } from "@/hooks/use-account";

/** The state without activities. On a new device they may only be waiting for the first sync. */
export function EmptyHistory(
  props: Omit<ComponentProps<typeof EmptyState>, "action">,
): ReactNode {
  const { t } = useTranslation();
  const { syncQueue } = useAccount();
  const { hasCompleted, error } = useStore(syncQueue.store);
  return (
    <SectionScrollView>
      {!hasCompleted && error === null && (
        <Notice
          icon="cloud-sync-outline"
          message={t("training.history.syncing")}
        />
      )}
      {!hasCompleted && error !== null && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          message={t("training.history.notSynced")}
          action={{
            label: t("common.retry"),
            onPress: () => void syncQueue.syncNow(),
          }}
        />
      )}
      <EmptyState
        {...props}
        action={{
          label: t("training.history.empty.action"),
          onPress: () => router.navigate("/"),
        }}
      />
    </SectionScrollView>
  );
}
