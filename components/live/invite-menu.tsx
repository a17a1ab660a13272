import { getAthleteName, type Athlete } from "@roundway/core/schemas/live";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionMenu } from "@/components/ui/action-menu";
import { useAccount } from "@/hooks/use-account";
import { requestConfirmation } from "@/lib/feedback/confirmation";
import { showErrorToast, showToast } from "@/lib/feedback/toast";

interface InviteMenuProps {
  inviteId: string;
  athlete: Athlete;
  variant: "plain" | "outlined";
  /** Called after the invite is declined or its sender is blocked. */
  onDismissed?(): void;
}

export function InviteMenu({
  inviteId,
  athlete,
  variant,
  onDismissed,
}: InviteMenuProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const name = getAthleteName(athlete);

  async function declineInvite(): Promise<void> {
    await api.requestJson("DELETE", `/invites/${inviteId}`);
    showToast({ message: t("live.inbox.declined") });
    onDismissed?.();
  }

  async function confirmBlock(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("live.inbox.blockTitle", { name }),
      message: t("live.inbox.blockMessage"),
      confirmLabel: t("live.inbox.blockConfirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await api.requestJson("PUT", `/blocked-users/${athlete.id}`);
    showToast({ message: t("live.inbox.blocked", { name }) });
    onDismissed?.();
  }

  return (
    <ActionMenu
      title={name}
      variant={variant}
      actions={[
        {
          icon: "close-circle-outline",
          label: t("live.inbox.decline"),
          hint: t("live.inbox.declineHint"),
          onPress: () => declineInvite().catch(showErrorToast),
        },
        {
          icon: "account-cancel-outline",
          label: t("live.inbox.block"),
          hint: t("live.inbox.blockHint", { email: athlete.email }),
          isDestructive: true,
          onPress: () => confirmBlock().catch(showErrorToast),
        },
      ]}
    />
  );
}
