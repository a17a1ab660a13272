import { isUndelivered } from "@roundway/core/schemas/live";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { useInvitation, usePublisherState } from "@/hooks/use-live-share";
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
  const { name, email } = contact;
  const invite = usePublisherState().invites.find(
    (sent) => sent.email === email,
  );
  const invitation = useInvitation(sessionId, contact);
  return (
    <PersonRow name={name} email={email}>
      {invite && isUndelivered(invite) ? (
        <Badge
          tone="warning"
          icon="email-alert-outline"
          label={t("live.mail.notSent")}
        />
      ) : invite ? (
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
