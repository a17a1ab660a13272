import {
  getAthleteName,
  getWatchPath,
  type ReceivedInvite,
} from "@roundway/core/schemas/live";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Announcement } from "@/components/ui/announcement";
import { AppText } from "@/components/ui/app-text";
import { Touchable } from "@/components/ui/touchable";
import { CONTENT_COLUMN, RADIUS, SPACING } from "@/constants/layout";
import { usePalette } from "@/hooks/use-app-theme";
import { useReceivedInvites } from "@/hooks/use-live-share";
import { Avatar } from "./avatar";
import { InviteMenu } from "./invite-menu";

const ROW_HEIGHT = 56;

function InviteRow({
  id,
  channelId,
  athlete,
  activity,
}: ReceivedInvite): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const name = getAthleteName(athlete);
  const activityText = t(`live.inbox.activity.${activity}`);
  return (
    <View style={styles.row}>
      <Announcement text={`${name}: ${activityText}`} />
      <Touchable
        aria-label={t("live.inbox.watchNamed", { name })}
        onPress={() => router.navigate(getWatchPath(channelId))}
        style={styles.link}
      >
        <Avatar name={name} size={40} isActive />
        <View style={styles.text}>
          <AppText variant="overline" color="accent" numberOfLines={1}>
            {activityText}
          </AppText>
          <AppText variant="header" numberOfLines={1}>
            {name}
          </AppText>
        </View>
        <View style={[styles.pill, { backgroundColor: palette.accent }]}>
          <AppText variant="label" color="onAccent" maxFontSizeMultiplier={1.3}>
            {t("live.inbox.watch")}
          </AppText>
        </View>
      </Touchable>
      <InviteMenu inviteId={id} athlete={athlete} variant="plain" />
    </View>
  );
}

/** Lists the friends who are sharing live with the user. Renders nothing without one. */
export function InviteBar(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const invites = useReceivedInvites();
  if (invites.length === 0) return null;
  return (
    <View
      role="region"
      aria-label={t("live.inbox.label")}
      style={[
        styles.bar,
        { backgroundColor: palette.accentSurface, borderColor: palette.border },
      ]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={CONTENT_COLUMN}
      >
        {invites.map((invite) => (
          <InviteRow key={invite.id} {...invite} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  // Half of a third row shows that the bar scrolls.
  bar: { maxHeight: 2.5 * ROW_HEIGHT, borderTopWidth: 1 },
  row: { flexDirection: "row", alignItems: "center" },
  link: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: ROW_HEIGHT,
    paddingLeft: SPACING.gutter,
  },
  text: { flex: 1 },
  pill: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
    borderRadius: RADIUS.pill,
  },
});
