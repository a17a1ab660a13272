import { getAthleteName, type Athlete } from "@roundway/core/schemas/live";
import { useMutation, useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PersonRow } from "@/components/live/person-row";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListSection } from "@/components/ui/list-section";
import { LoadingState } from "@/components/ui/loading-state";
import { Screen } from "@/components/ui/screen";
import { useAccount } from "@/hooks/use-account";
import { showErrorToast, showToast } from "@/lib/feedback/toast";
import { getErrorMessage } from "@/lib/i18n/error-message";

export default function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const { data, error, refetch } = useQuery({
    queryKey: ["blocked-users"],
    queryFn: () =>
      api.requestJson<{ users: Athlete[] }>("GET", "/blocked-users"),
    gcTime: 0,
  });
  const unblocking = useMutation({
    mutationFn: ({ id }: Athlete) =>
      api.requestJson("DELETE", `/blocked-users/${id}`),
    onSuccess: (_reply, user) =>
      showToast({
        message: t("live.blocked.unblocked", { name: getAthleteName(user) }),
      }),
    onError: showErrorToast,
    onSettled: () => refetch(),
  });

  return (
    <Screen kind="stack" title={t("live.blocked.title")}>
      {error ? (
        <EmptyState
          icon="cloud-off-outline"
          title={t("live.blocked.loadFailed")}
          message={getErrorMessage(error)}
          action={{ label: t("common.retry"), onPress: refetch }}
        />
      ) : !data ? (
        <LoadingState />
      ) : data.users.length === 0 ? (
        <EmptyState
          icon="account-cancel-outline"
          title={t("live.blocked.emptyTitle")}
          message={t("live.blocked.emptyMessage")}
        />
      ) : (
        <ListSection footnote={t("live.blocked.explanation")}>
          {data.users.map((user) => (
            <PersonRow key={user.id} name={user.displayName} email={user.email}>
              <Button
                variant="tonal"
                label={t("live.blocked.unblock")}
                aria-label={t("live.blocked.unblockNamed", {
                  name: getAthleteName(user),
                })}
                disabled={unblocking.isPending}
                onPress={() => unblocking.mutate(user)}
              />
            </PersonRow>
          ))}
        </ListSection>
      )}
    </Screen>
  );
}
