import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/empty-state";
import { LoadingState } from "@/components/ui/loading-state";
import { useAccount } from "@/hooks/use-account";
import { useLoadedCollections } from "@/hooks/use-loaded-collections";
import { getErrorMessage } from "@/lib/i18n/error-message";
import { DatabaseLockedError } from "@/lib/platform/storage";

/** Renders `children` once the account's collections are loaded, or says why they are not. */
export function StorageGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { isSuccess, error, refetch } = useLoadedCollections(useAccount());
  if (isSuccess) return children;
  if (!error) return <LoadingState />;
  const isLocked = error instanceof DatabaseLockedError;
  return (
    <EmptyState
      icon={isLocked ? "tab" : "database-alert-outline"}
      title={t(
        isLocked
          ? "common.storage.openElsewhere"
          : "common.storage.unavailable",
      )}
      message={getErrorMessage(error)}
      action={{ label: t("common.retry"), onPress: () => void refetch() }}
    />
  );
}
