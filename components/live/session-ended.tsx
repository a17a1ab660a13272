import { getAthleteName, type EndReason } from "@roundway/core/schemas/live";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Announcement } from "@/components/ui/announcement";
import { AppText } from "@/components/ui/app-text";
import { EmptyState } from "@/components/ui/empty-state";
import type { IconName } from "@/components/ui/icon";
import { SPACING } from "@/constants/layout";
import type { WatchState } from "@/lib/live/watcher";
import { LiveMetrics } from "./live-metrics";

const ICONS: Record<EndReason, IconName> = {
  finished: "flag-checkered",
  stopped: "access-point-off",
  expired: "timer-off-outline",
};

export function SessionEnded({
  reason,
  state: { channel, stats },
}: {
  reason: EndReason;
  state: WatchState;
}): ReactNode {
  const { t } = useTranslation();
  const name = channel
    ? getAthleteName(channel.athlete)
    : t("live.watch.unknownAthlete");
  return (
    <View style={styles.content}>
      <View role="alert">
        <Announcement text={t("live.watch.endedTitle")} />
        <EmptyState
          icon={ICONS[reason]}
          title={t("live.watch.endedTitle")}
          message={t(`live.watch.ended.${reason}`, { name })}
        />
      </View>
      {channel && stats && (
        <>
          <LiveMetrics activity={channel.activity} stats={stats} isFinal />
          <AppText variant="caption" color="mutedText" isCentered>
            {t("live.watch.lastStats")}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", gap: SPACING.sm },
});
