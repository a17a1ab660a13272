import { isUndelivered, type SentInvite } from "@roundway/core/schemas/live";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { ListSection } from "@/components/ui/list-section";
import { RoundButton } from "@/components/ui/round-button";
import { useAccount } from "@/hooks/use-account";
import { usePublisherState } from "@/hooks/use-live-share";
import { requestConfirmation } from "@/lib/feedback/confirmation";
import { showErrorToast } from "@/lib/feedback/toast";
import { MailFailure } from "./mail-failure";
import { PersonRow } from "./person-row";

export function WatcherList(): ReactNode {
  const { t } = useTranslation();
  const { live } = useAccount();
  const { session, invites, isReconnecting } = usePublisherState();
  const { contacts } = useStore(live.recentWatchers.store);
  if (!session || invites.length === 0) return null;

  async function confirmRemoval(
    invite: SentInvite,
    name: string,
  ): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("live.share.removeTitle", { name }),
      message: t("live.share.removeMessage"),
      confirmLabel: t("live.share.remove"),
      isDestructive: true,
    });
    if (isConfirmed) await live.removeWatcher(invite).catch(showErrorToast);
  }

  return (
    <ListSection title={t("live.share.people")}>
      {invites.map((invite) => {
        const { email } = invite;
        const name =
          contacts.find((contact) => contact.email === email)?.name ?? "";
        const isWatching = invite.isWatching && !isReconnecting;
        return (
          <Fragment key={invite.id}>
            <PersonRow
              name={name}
              email={email}
              status={t(
                isWatching ? "live.share.watching" : "live.share.invited",
              )}
              isActive={isWatching}
            >
              <RoundButton
                variant="plain"
                icon="close"
                label={t("live.share.removeNamed", { name: name || email })}
                onPress={() => confirmRemoval(invite, name || email)}
              />
            </PersonRow>
            {isUndelivered(invite) && (
              <MailFailure session={session} invite={invite} />
            )}
          </Fragment>
        );
      })}
    </ListSection>
  );
}
