import type { LiveSession, SentInvite } from "@roundway/core/schemas/live";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { SPACING } from "@/constants/layout";
import { useInvitation, useLinkSharing } from "@/hooks/use-live-share";

interface MailFailureProps {
  session: LiveSession;
  invite: SentInvite;
}

/** Continues the row of a watcher whose e-mail was not sent. */
export function MailFailure({
  session,
  invite: { email, mailFailure },
}: MailFailureProps): ReactNode {
  const { t } = useTranslation();
  const invitation = useInvitation(session.id, { name: "", email });
  const shareLink = useLinkSharing(session.channelId);
  const canResend = mailFailure === "failed";
  return (
    <View style={styles.failure}>
      <Notice
        tone="warning"
        icon="email-alert-outline"
        message={t(canResend ? "live.mail.failed" : "live.mail.limited")}
      />
      <View style={styles.actions}>
        {canResend && (
          <Button
            variant="tonal"
            label={t("live.mail.resend")}
            aria-label={t("live.mail.resendNamed", { name: email })}
            disabled={invitation.isPending}
            onPress={invitation.mutate}
            style={styles.action}
          />
        )}
        <Button
          variant="tonal"
          label={t("live.invite.link")}
          aria-label={t("live.mail.linkNamed", { name: email })}
          onPress={shareLink}
          style={styles.action}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { gap: SPACING.sm, padding: 14, paddingTop: 0 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  action: { flexGrow: 1 },
});
