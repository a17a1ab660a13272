import type { ActivityType } from "@roundway/core/schemas/fields";
import { GOAL_PERIODS } from "@roundway/core/schemas/goal";
import {
  getPeriod,
  shiftPeriod,
  type PeriodKind,
} from "@roundway/core/stats/calendar";
import {
  getPeriodTotals,
  getTotals,
  getTrend,
} from "@roundway/core/stats/totals";
import { filterLog, type TrainingLog } from "@roundway/core/stats/training-log";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActivityFilter } from "@/components/history/activity-filter";
import { EmptyHistory } from "@/components/history/empty-history";
import { ComparisonTable } from "@/components/stats/comparison-table";
import { DistanceChange } from "@/components/stats/distance-change";
import { DistanceChart } from "@/components/stats/distance-chart";
import { PaceTrendCard } from "@/components/stats/pace-trend-card";
import { PeriodStepper } from "@/components/stats/period-stepper";
import { PersonalBests } from "@/components/stats/personal-bests";
import { SharePeriodButton } from "@/components/stats/share-period-button";
import {
  SectionScrollView,
  SectionToolbar,
} from "@/components/shell/section-layout";
import { Card } from "@/components/ui/card";
import { Metric } from "@/components/ui/metric";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { SPACING } from "@/constants/layout";
import { useFormatter, useUser } from "@/hooks/use-account";
import { useCalendar } from "@/hooks/use-calendar";
import { useTrainingLog } from "@/hooks/use-training-log";

const TREND_PERIOD_COUNT = 12;

export default function StatsScreen(): ReactNode {
  const { t } = useTranslation();
  const log = useTrainingLog();
  return log.length > 0 ? (
    <StatsContent log={log} />
  ) : (
    <EmptyHistory
      icon="chart-bar"
      title={t("training.stats.empty.title")}
      message={t("training.stats.empty.message")}
    />
  );
}

function StatsContent({ log }: { log: TrainingLog }): ReactNode {
  const { t } = useTranslation();
  const { defaultActivity } = useUser();
  const { formatDistance } = useFormatter();
  const { today, firstWeekday, getPeriodName, formatPeriodStart } =
    useCalendar();
  const mainType = (
    log.find(({ activity }) => activity.type === defaultActivity) ?? log[0]
  ).activity.type;
  const [type, setType] = useState<ActivityType | null>(mainType);
  const [{ kind, periodsAgo }, setSelection] = useState({
    kind: "week" as PeriodKind,
    periodsAgo: 0,
  });

  // The charts show one page of periods, and stay in place while the selection moves within it.
  const pageOffset = periodsAgo - (periodsAgo % TREND_PERIOD_COUNT);
  const lastIndex = TREND_PERIOD_COUNT - 1;
  const selectedIndex = lastIndex - (periodsAgo - pageOffset);
  const paceType = type ?? mainType;
  const typeLog = useMemo(() => filterLog(log, { type }), [log, type]);
  const [trend, paceTrend] = useMemo(() => {
    const lastPeriod = shiftPeriod(
      getPeriod(kind, today, firstWeekday),
      -pageOffset,
    );
    return [typeLog, filterLog(typeLog, { type: paceType })].map((entries) =>
      getTrend(entries, lastPeriod, TREND_PERIOD_COUNT),
    );
  }, [typeLog, paceType, kind, today, firstWeekday, pageOffset]);
  const totals = trend[selectedIndex];
  const [selectedColumn, previousColumn] = [
    totals.period,
    shiftPeriod(totals.period, -1),
  ].map((period) => ({
    name: getPeriodName(period, today) ?? formatPeriodStart(period),
    totals: getPeriodTotals(typeLog, period),
  }));
  const year = today.slice(0, 4);

  return (
    <>
      <SectionToolbar>
        <ActivityFilter value={type} onChange={setType} />
      </SectionToolbar>
      <SectionScrollView>
        <Card>
          <PeriodStepper
            period={totals.period}
            hasNext={periodsAgo > 0}
            onStep={(direction) =>
              setSelection({ kind, periodsAgo: periodsAgo - direction })
            }
          />
          <View style={styles.headline}>
            <Metric
              variant="title"
              label={t("training.metric.distance")}
              quantity={formatDistance(totals.distanceM, 1)}
              style={styles.distance}
            />
            <View style={styles.kindControl}>
              <SegmentedControl
                label={t("training.calendar.period")}
                choices={GOAL_PERIODS.map((value) => ({
                  value,
                  label: t(`training.calendar.kind.${value}`),
                }))}
                value={kind}
                onChange={(value) =>
                  setSelection({ kind: value, periodsAgo: 0 })
                }
              />
            </View>
          </View>
          <DistanceChart
            trend={trend}
            selectedIndex={selectedIndex}
            onSelect={(index) =>
              setSelection({ kind, periodsAgo: pageOffset + lastIndex - index })
            }
          />
          <DistanceChange log={typeLog} totals={totals} />
        </Card>
        <Card>
          <ComparisonTable
            primary={selectedColumn}
            secondary={previousColumn}
            type={type}
          />
          {totals.activityCount > 0 && (
            <SharePeriodButton log={typeLog} totals={totals} type={type} />
          )}
        </Card>
        <PaceTrendCard trend={paceTrend} type={paceType} />
        <PersonalBests log={log} type={paceType} />
        <Card>
          <ComparisonTable
            primary={{
              name: year,
              totals: getTotals(
                typeLog.filter(({ date }) => date.startsWith(year)),
              ),
            }}
            secondary={{
              name: t("training.stats.allTime"),
              totals: getTotals(typeLog),
            }}
            type={type}
          />
        </Card>
      </SectionScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  distance: { flex: 1 },
  kindControl: { minWidth: 132, width: "44%" },
});
