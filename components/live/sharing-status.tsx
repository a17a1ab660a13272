import { isUndelivered } from "@roundway/core/schemas/live";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { Announcement } from "@/components/ui/announcement";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon";
import { DARK_THEME } from "@/constants/theme";
import { usePublisherState } from "@/hooks/use-live-share";

/** The session's state, in the always-dark look of the workout panel. */
export function SharingStatus(): ReactNode {
  const { t } = useTranslation();
  const { invites, isReconnecting } = usePublisherState();
  const audienceText =
    invites.length === 0
      ? t("live.share.nobodyInvited")
      : t("live.share.audience", {
          watchingCount: invites.filter(({ isWatching }) => isWatching).length,
          invitedCount: invites.length,
        });
  const message = isReconnecting
    ? t("live.share.reconnectingMessage")
    : audienceText;
  const undeliveredCount = invites.filter(isUndelivered).length;
  return (
    <ThemeProvider theme={DARK_THEME}>
      <Card role="status" style={styles.card}>
        <IconTile
          name={isReconnecting ? "access-point-off" : "access-point"}
          tone={isReconnecting ? "warning" : "accent"}
          size={52}
        />
        <View style={styles.text}>
          <AppText variant="section">
            {t(
              isReconnecting
                ? "live.share.reconnectingTitle"
                : "live.share.liveTitle",
            )}
          </AppText>
          <AppText color="mutedText">{message}</AppText>
          {undeliveredCount > 0 && (
            <AppText variant="label" color="warning">
              {t("live.mail.undelivered", { count: undeliveredCount })}
            </AppText>
          )}
          <Announcement text={message} />
        </View>
      </Card>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  text: { flex: 1 },
});
