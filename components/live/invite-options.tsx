import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { useLinkSharing } from "@/hooks/use-live-share";
import { useServices } from "@/hooks/use-runtime";

export function InviteOptions({ channelId }: { channelId: string }): ReactNode {
  const { t } = useTranslation();
  const { contacts } = useServices();
  const shareLink = useLinkSharing(channelId);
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
        onPress={shareLink}
      />
    </ListSection>
  );
}
