import type { LogEntry } from "@roundway/core/stats/training-log";
import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { TraceThumbnail } from "@/components/routes/trace-thumbnail";
import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { ACTIVITY_ICONS, Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { SPACING } from "@/constants/layout";
import { useFormatter } from "@/hooks/use-account";
import type { Calendar } from "@/hooks/use-calendar";
import { listKeyFigures } from "@/lib/history/activity-figures";
import { getActivityName } from "@/lib/history/activity-name";
import { ActivityMenu } from "./activity-menu";

/** Below this width the figures do not fit beside the thumbnail. */
const MIN_SIDE_BY_SIDE_WIDTH = 370;

interface ActivityCardProps {
  entry: LogEntry;
  /** How many of the standing personal bests the activity holds. */
  bestCount: number;
  calendar: Calendar;
}

export const ActivityCard = memo(function ActivityCard({
  entry,
  bestCount,
  calendar,
}: ActivityCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
  const { activity } = entry;
  const isImported = activity.source === "healthImport";
  const figures = (
    <>
      <View style={styles.quantities}>
        {listKeyFigures(activity, formatter).map(({ value, unit }) => (
          <AppText key={unit} variant="header">
            {value}
            {unit !== "" && (
              <AppText
                variant="caption"
                color="mutedText"
              >{` ${unit}`}</AppText>
            )}
          </AppText>
        ))}
      </View>
      {(bestCount > 0 || isImported) && (
        <View style={styles.badges}>
          {bestCount > 0 && (
            <Badge
              tone="warning"
              icon="trophy"
              label={t("training.bests.badge", { count: bestCount })}
            />
          )}
          {isImported && (
            <Badge icon="watch" label={t("training.history.imported")} />
          )}
        </View>
      )}
    </>
  );
  return (
    <Card isFlush testID="activity-card">
      <Touchable
        onPress={() => router.push(`/activity/${activity.id}`)}
        style={styles.content}
      >
        <View style={styles.row}>
          <TraceThumbnail
            polyline={activity.previewPolyline}
            activity={activity.type}
            size={isNarrow ? 44 : 68}
          />
          <View style={styles.text}>
            <AppText variant="row" numberOfLines={2} style={styles.name}>
              {getActivityName(activity)}
            </AppText>
            <View style={styles.date}>
              <Icon
                name={ACTIVITY_ICONS[activity.type]}
                size={15}
                color="mutedText"
              />
              <AppText variant="hint" color="mutedText">
                {calendar.formatDateTime(entry, calendar.today)}
              </AppText>
            </View>
            {!isNarrow && figures}
          </View>
        </View>
        {isNarrow && figures}
      </Touchable>
      <View style={styles.menu}>
        <ActivityMenu activity={activity} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  content: { padding: SPACING.md },
  row: { flexDirection: "row", gap: SPACING.md },
  text: { flex: 1, gap: 1 },
  name: { marginRight: SPACING.lg },
  date: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  quantities: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 14,
    marginTop: 6,
  },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 6, marginTop: 6 },
  menu: { position: "absolute", top: 0, right: 0 },
});
