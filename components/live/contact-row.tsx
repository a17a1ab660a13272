import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { useAccount } from "@/hooks/use-account";
import { useServices } from "@/hooks/use-runtime";
import { showToast } from "@/lib/feedback/toast";
import { getInviteErrorMessage } from "@/lib/live/live-text";
import type { Contact } from "@/lib/platform/contacts";
import { PersonRow } from "./person-row";

/** A person whom one tap invites. */
export function ContactRow({
  sessionId,
  contact,
}: {
  sessionId: string;
  contact: Contact;
}): ReactNode {
  const { t } = useTranslation();
  const { live } = useAccount();
  const { playHaptic } = useServices();
  const { name, email } = contact;
  const isInvited = useStore(live.publisher.store, ({ invites }) =>
    invites.some((invite) => invite.email === email),
  );
  const invitation = useMutation({
    mutationFn: () => live.inviteWatcher(sessionId, contact),
    onSuccess: () => playHaptic?.("light"),
    onError: (error) => showToast({ message: getInviteErrorMessage(error) }),
  });
  return (
    <PersonRow name={name} email={email}>
      {isInvited ? (
        <Badge icon="check" label={t("live.share.invited")} />
      ) : (
        <Button
          variant="tonal"
          label={t("live.invite.send")}
          aria-label={t("live.invite.sendNamed", {
            name: `${name} ${email}`.trim(),
          })}
          disabled={invitation.isPending}
          onPress={invitation.mutate}
        />
      )}
    </PersonRow>
  );
}
