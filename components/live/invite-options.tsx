import { getWatchPath } from "@roundway/core/schemas/live";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { useServices } from "@/hooks/use-runtime";
import { showErrorToast, showToast } from "@/lib/feedback/toast";

export function InviteOptions({ channelId }: { channelId: string }): ReactNode {
  const { t } = useTranslation();
  const { publicUrl, contacts, sharing } = useServices();

  async function shareLink(): Promise<void> {
    const { isCopied } = await sharing.shareLink({
      message: t("live.invite.linkMessage"),
      url: publicUrl + getWatchPath(channelId),
    });
    if (isCopied) showToast({ message: t("live.invite.linkCopied") });
  }

  return (
    <ListSection>
      {contacts && (
        <ListRow
          icon="contacts-outline"
          label={t("live.invite.contacts")}
          onPress={() => router.push("/share-live/contacts")}
        />
      )}
      <ListRow
        icon="link-variant"
        label={t("live.invite.link")}
        hint={t("live.invite.linkHint")}
        accessory={null}
        onPress={() => shareLink().catch(showErrorToast)}
      />
    </ListSection>
  );
}
