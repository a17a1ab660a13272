import {
  getElevationSeries,
  getHeartRateSeries,
  getPaceSeries,
  getSpeedSeries,
} from "@roundway/core/analysis/series";
import { getSplits } from "@roundway/core/analysis/splits";
import type { Activity } from "@roundway/core/schemas/activity";
import type { TrackPoint } from "@roundway/core/schemas/track";
import { memo, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ElevationChart } from "@/components/charts/elevation-chart";
import { ListSection } from "@/components/ui/list-section";
import { SPACING } from "@/constants/layout";
import { useUser } from "@/hooks/use-account";
import { SplitTable } from "./split-table";
import { TrackChart } from "./track-chart";

function Section({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <ListSection title={title}>
      <View style={styles.content}>{children}</View>
    </ListSection>
  );
}

interface TrackAnalysisProps {
  activity: Activity;
  points: readonly TrackPoint[];
  onCursorChange(distanceM: number): void;
}

/** The splits and charts for which the track has data. Memoised, because a cursor drag renders the parent. */
export const TrackAnalysis = memo(function TrackAnalysis({
  activity,
  points,
  onCursorChange,
}: TrackAnalysisProps): ReactNode {
  const { t } = useTranslation();
  const splits = getSplits(points, useUser().units);
  const elevations = getElevationSeries(points);
  const { avgSpeedMps } = activity;
  const charts = [
    activity.type === "ride"
      ? {
          metric: "speed" as const,
          samples: getSpeedSeries(points),
          average: avgSpeedMps,
        }
      : {
          metric: "pace" as const,
          samples: getPaceSeries(points),
          average: avgSpeedMps > 0 ? 1000 / avgSpeedMps : null,
        },
    {
      metric: "heartRate" as const,
      samples: getHeartRateSeries(points),
      average: activity.avgHr,
    },
  ].filter(({ samples }) => samples.length > 1);
  return (
    <>
      {splits.length > 0 && (
        <Section title={t("workout.summary.splits")}>
          <SplitTable splits={splits} activity={activity.type} />
        </Section>
      )}
      {elevations.length > 1 && (
        <Section title={t("workout.summary.elevation")}>
          <ElevationChart
            samples={elevations}
            onCursorChange={onCursorChange}
          />
        </Section>
      )}
      {charts.map((chart) => (
        <Section key={chart.metric} title={t(`workout.metric.${chart.metric}`)}>
          <TrackChart {...chart} onCursorChange={onCursorChange} />
        </Section>
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  content: { padding: SPACING.gutter },
});
