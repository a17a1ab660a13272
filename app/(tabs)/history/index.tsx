import {
  ACTIVITY_TYPES,
  type ActivityType,
} from "@roundway/core/schemas/fields";
import {
  getPersonalBests,
  isAchievement,
} from "@roundway/core/stats/personal-bests";
import { filterLog, groupByMonth } from "@roundway/core/stats/training-log";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet, View } from "react-native";
import { ActivityCard } from "@/components/history/activity-card";
import { ActivityFilter } from "@/components/history/activity-filter";
import { EmptyHistory } from "@/components/history/empty-history";
import { MonthHeader } from "@/components/history/month-header";
import { SectionToolbar } from "@/components/shell/section-layout";
import { EmptyState } from "@/components/ui/empty-state";
import { ACTIVITY_ICONS } from "@/components/ui/icon";
import { SCROLL_CONTENT_STYLE } from "@/components/ui/screen";
import { useCalendar } from "@/hooks/use-calendar";
import { useTrainingLog } from "@/hooks/use-training-log";

export default function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const log = useTrainingLog();
  const [type, setType] = useState<ActivityType | null>(null);
  const sections = useMemo(
    () =>
      groupByMonth(filterLog(log, { type })).map((data) => ({
        key: data[0].date.slice(0, 7),
        data,
      })),
    [log, type],
  );
  const bests = useMemo(
    () =>
      ACTIVITY_TYPES.flatMap((bestType) =>
        getPersonalBests(log, bestType),
      ).filter(isAchievement),
    [log],
  );

  if (log.length === 0)
    return (
      <EmptyHistory
        icon="history"
        title={t("training.history.empty.title")}
        message={t("training.history.empty.message")}
      />
    );
  return (
    <>
      <SectionToolbar>
        <ActivityFilter value={type} onChange={setType} />
      </SectionToolbar>
      <SectionList
        key={type}
        sections={sections}
        keyExtractor={({ activity }) => activity.id}
        stickySectionHeadersEnabled
        initialNumToRender={9}
        windowSize={7}
        contentContainerStyle={styles.list}
        renderSectionHeader={({ section: { data } }) => (
          <MonthHeader
            title={calendar.formatDate(data[0].date, "monthYear")}
            entries={data}
            activityType={type}
          />
        )}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <ActivityCard
              entry={item}
              bestCount={bests.filter(({ entry }) => entry === item).length}
              calendar={calendar}
            />
          </View>
        )}
        ListEmptyComponent={
          type && (
            <EmptyState
              icon={ACTIVITY_ICONS[type]}
              title={t(`training.history.noMatch.${type}`)}
              message={t("training.history.noMatch.message")}
              action={{
                label: t("training.history.noMatch.action"),
                onPress: () => setType(null),
              }}
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { ...SCROLL_CONTENT_STYLE, gap: 0, paddingTop: 0 },
  item: { paddingBottom: 10 },
});
