import { getAthleteName } from "@roundway/core/schemas/live";
import type { ChannelDescription } from "@roundway/core/schemas/live-frames";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Announcement } from "@/components/ui/announcement";
import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { ACTIVITY_ICONS, IconTile } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { SPACING } from "@/constants/layout";
import { getLastUpdateText } from "@/lib/live/live-text";
import {
  getAthleteStatus,
  type AthleteStatus,
  type WatchState,
} from "@/lib/live/watcher";
import { LiveMetrics } from "./live-metrics";

const STATUS_BADGES: Record<
  AthleteStatus,
  Omit<ComponentProps<typeof Badge>, "label">
> = {
  waiting: { icon: "timer-sand", tone: "accent" },
  live: { icon: "access-point", tone: "accent" },
  paused: { icon: "pause", tone: "warning" },
  stale: { icon: "access-point-off", tone: "warning" },
};

interface WatchPanelProps {
  channel: ChannelDescription;
  state: WatchState;
  nowMs: number;
}

export function WatchPanel({
  channel: { athlete, activity },
  state: { stats, isReconnecting, watcherCount },
  nowMs,
}: WatchPanelProps): ReactNode {
  const { t } = useTranslation();
  const status = getAthleteStatus(stats, nowMs);
  const badge = STATUS_BADGES[status];
  const statusText = t(`live.watch.status.${status}`);
  return (
    <ScrollView
      tabIndex={0}
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
    >
      <View style={styles.row}>
        <IconTile name={ACTIVITY_ICONS[activity]} size={48} tone={badge.tone} />
        <View style={styles.fill}>
          <View style={styles.row}>
            <AppText
              role="heading"
              variant="section"
              numberOfLines={2}
              style={styles.fill}
            >
              {getAthleteName(athlete)}
            </AppText>
            <View role="status">
              <Badge {...badge} label={statusText} />
              <Announcement text={statusText} />
            </View>
          </View>
          <AppText variant="hint" color="mutedText">
            {stats
              ? getLastUpdateText(nowMs - stats.receivedAtMs)
              : t("live.watch.waiting")}
            {watcherCount > 1 &&
              ` · ${t("live.watch.watcherCount", { count: watcherCount })}`}
          </AppText>
        </View>
      </View>
      {isReconnecting ? (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          message={t("live.watch.reconnecting")}
        />
      ) : (
        status === "stale" && (
          <Notice tone="warning" message={t("live.watch.staleMessage")} />
        )
      )}
      {stats && <LiveMetrics activity={activity} stats={stats} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.gutter },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  fill: { flex: 1 },
});
