import type { ActivityType } from "@roundway/core/schemas/fields";
import { DAYS_PER_WEEK, listDates } from "@roundway/core/stats/calendar";
import { getTotals, type PeriodTotals } from "@roundway/core/stats/totals";
import { filterLog, type TrainingLog } from "@roundway/core/stats/training-log";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BarChart, type Bar } from "@/components/charts/bar-chart";
import { ShareImageSheet } from "@/components/share/share-image-sheet";
import { Button } from "@/components/ui/button";
import { ACTIVITY_ICONS } from "@/components/ui/icon";
import { useFormatter } from "@/hooks/use-account";
import { useCalendar } from "@/hooks/use-calendar";
import { listPeriodMetrics } from "@/lib/stats/period-metrics";

/** The chart width at which its labels have their normal size. */
const UNSCALED_CHART_WIDTH = 308;
const CHART_HEIGHT_SHARE = 0.9;

interface SharePeriodProps {
  /** Holds only activities of `type`. */
  log: TrainingLog;
  totals: PeriodTotals;
  type: ActivityType | null;
}

function PeriodImageSheet({
  log,
  totals,
  type,
  onClose,
}: SharePeriodProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatDate, formatPeriod } = useCalendar();
  const { period } = totals;
  const entries = filterLog(log, { period });
  const bars = listDates(period).map((date, index): Bar => {
    const value = getTotals(
      entries.filter((entry) => entry.date === date),
    ).distanceM;
    return period.kind === "week"
      ? {
          value,
          axisLabel: formatDate(date, "weekday"),
          valueLabel:
            value > 0 ? formatter.formatDistance(value, 1).value : undefined,
        }
      : {
          value,
          axisLabel:
            index % DAYS_PER_WEEK === 0 ? formatDate(date, "day") : undefined,
        };
  });
  return (
    <ShareImageSheet
      onClose={onClose}
      content={{
        title: formatPeriod(period),
        subtitle: t(`training.stats.cardTitle.${type ?? "any"}`),
        icon: type ? ACTIVITY_ICONS[type] : "chart-bar",
        stats: listPeriodMetrics(totals, type, formatter),
        artwork: (width, height) => (
          <BarChart
            bars={bars}
            width={width}
            height={CHART_HEIGHT_SHARE * height}
            scale={width / UNSCALED_CHART_WIDTH}
          />
        ),
      }}
    />
  );
}

export function SharePeriodButton(props: SharePeriodProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="tonal"
        icon="share-variant"
        label={t(`training.stats.share.${props.totals.period.kind}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PeriodImageSheet {...props} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
