import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import type { IconName } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { useAccount } from "@/hooks/use-account";
import type { CollectionName } from "@/lib/account/account-data";

const MAX_ROW_COUNT = 20;

const COLLECTION_ICONS: Record<CollectionName, IconName> = {
  activities: "run",
  routes: "map-marker-path",
  goals: "bullseye-arrow",
  plannedWorkouts: "calendar-outline",
  coachSettings: "whistle-outline",
  profile: "account-outline",
};

/** Lists one collection's unsynced changes, the rejected ones first. */
export function UnsyncedRows({ name }: { name: CollectionName }): ReactNode {
  const { t } = useTranslation();
  const { dirtyEntries } = useStore(useAccount()[name].store);
  const entries = [...dirtyEntries].sort(
    (a, b) => Number(!a.rejectionCode) - Number(!b.rejectionCode),
  );
  return (
    <>
      {entries.slice(0, MAX_ROW_COUNT).map(({ id, record, rejectionCode }) => {
        const rejection =
          rejectionCode === "limit_reached" ? "limitReached" : "rejected";
        return (
          <ListRow
            key={id}
            icon={COLLECTION_ICONS[name]}
            tone={rejectionCode ? "warning" : "accent"}
            label={
              (record && "name" in record && record.name) ||
              t(`account.sync.kind.${name}`)
            }
            hint={t(
              `account.sync.${rejectionCode ? rejection : record ? "change" : "deletion"}`,
            )}
          />
        );
      })}
      {entries.length > MAX_ROW_COUNT && (
        <ListRow
          icon={COLLECTION_ICONS[name]}
          label={t("account.sync.more", {
            count: entries.length - MAX_ROW_COUNT,
          })}
        />
      )}
    </>
  );
}
