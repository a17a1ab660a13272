import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/empty-state";
import { useUser } from "@/hooks/use-account";
import { useReceivedInvites } from "@/hooks/use-live-share";
import { useSignOut } from "@/hooks/use-sign-out";

interface NotInvitedProps {
  channelId: string;
  onInvited(): void;
}

/** Names the address to invite, and waits for that invite. */
export function NotInvited({
  channelId,
  onInvited,
}: NotInvitedProps): ReactNode {
  const { t } = useTranslation();
  const { email } = useUser();
  const signOut = useSignOut();
  const invite = useReceivedInvites().find(
    (candidate) => candidate.channelId === channelId,
  );
  // The inbox can still list the invite whose removal led here.
  const [revokedInvite] = useState(invite);
  useEffect(() => {
    if (invite && invite !== revokedInvite) onInvited();
  }, [invite, onInvited, revokedInvite]);
  return (
    <EmptyState
      icon="lock-outline"
      title={t("live.watch.notInvitedTitle")}
      message={t("live.watch.notInvitedMessage", { email })}
      action={{ label: t("live.watch.switchAccount"), onPress: signOut }}
    />
  );
}
