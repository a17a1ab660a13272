import type { PasskeySummary } from "@roundway/core/schemas/auth";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { LoadingState } from "@/components/ui/loading-state";
import { Notice } from "@/components/ui/notice";
import { RoundButton } from "@/components/ui/round-button";
import { Screen } from "@/components/ui/screen";
import { useAccount } from "@/hooks/use-account";
import { usePasskeyList, usePasskeyRegistration } from "@/hooks/use-passkeys";
import { useServices } from "@/hooks/use-runtime";
import { requestConfirmation } from "@/lib/feedback/confirmation";
import { showErrorToast } from "@/lib/feedback/toast";
import { getErrorMessage } from "@/lib/i18n/error-message";

export default function PasskeysScreen(): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const { data: passkeys, error, isPending, refetch } = usePasskeyList();
  const registration = usePasskeyRegistration(refetch);

  async function removePasskey({ id }: PasskeySummary): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("account.passkeys.removeTitle"),
      message: t("account.passkeys.removeMessage"),
      confirmLabel: t("account.passkeys.remove"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await api.requestJson("DELETE", `/auth/passkeys/${id}`);
    await refetch();
  }

  const footer = useServices().passkeys ? (
    <Button
      icon="plus"
      label={t("account.passkeys.add")}
      isLoading={registration.isPending}
      onPress={registration.mutate}
    />
  ) : (
    <Notice message={t("account.passkeys.unsupported")} />
  );

  return (
    <Screen kind="stack" title={t("account.passkeys.title")} footer={footer}>
      {isPending ? (
        <LoadingState />
      ) : error ? (
        <EmptyState
          icon="cloud-off-outline"
          title={t("account.passkeys.loadFailed")}
          message={getErrorMessage(error)}
          action={{ label: t("common.retry"), onPress: refetch }}
        />
      ) : passkeys.length === 0 ? (
        <EmptyState
          icon="fingerprint"
          title={t("account.passkeys.emptyTitle")}
          message={t("account.passkeys.explanation")}
        />
      ) : (
        <ListSection footnote={t("account.passkeys.explanation")}>
          {passkeys.map((passkey) => (
            <ListRow
              key={passkey.id}
              icon="key-variant"
              label={passkey.name}
              hint={t(
                passkey.lastUsedAt
                  ? "account.passkeys.usedOn"
                  : "account.passkeys.addedOn",
                { date: new Date(passkey.lastUsedAt ?? passkey.createdAt) },
              )}
              accessory={
                <RoundButton
                  variant="plain"
                  icon="trash-can-outline"
                  label={t("account.passkeys.removeNamed", {
                    name: passkey.name,
                  })}
                  onPress={() => removePasskey(passkey).catch(showErrorToast)}
                />
              }
            />
          ))}
        </ListSection>
      )}
    </Screen>
  );
}
