import type { Guidance } from "@roundway/core/navigation/guidance";
import {
  getGpsSignal,
  getWorkoutMetrics,
  getWorkoutStatus,
} from "@roundway/core/workout/selectors";
import type { WorkoutState } from "@roundway/core/workout/state";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { ACTIVITY_ICONS } from "@/components/ui/icon";
import { ProgressBar } from "@/components/ui/progress-bar";
import { SPACING } from "@/constants/layout";
import { useFormatter } from "@/hooks/use-account";
import { useClockTime } from "@/hooks/use-clock-time";
import { GpsBadge } from "./gps-badge";
import { MetricGrid } from "./metric-grid";

/** Half the timer's resolution, so that no second is skipped. */
export const TIMER_INTERVAL_MS = 500;

/** The status line and the six tiles. */
export function WorkoutReadings({
  state,
  guidance,
}: {
  state: WorkoutState;
  guidance: Guidance | null;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useClockTime(TIMER_INTERVAL_MS);
  const status = getWorkoutStatus(state);
  const signal = getGpsSignal(state, nowMs);
  const metrics = getWorkoutMetrics(state, nowMs);
  const isPaused = status !== "recording";
  const { activity } = state.start;
  const avgSpeedMps = metrics.avgPaceSecPerKm && 1000 / metrics.avgPaceSecPerKm;
  return (
    <>
      <View style={styles.header}>
        <View style={styles.statusRow}>
          {isPaused || signal === "ready" ? (
            <Badge
              icon={isPaused ? "pause" : ACTIVITY_ICONS[activity]}
              tone={isPaused ? "warning" : "accent"}
              label={t(`workout.status.${status}`)}
            />
          ) : (
            <GpsBadge status={signal} />
          )}
          <AppText variant="label" color="mutedText">
            {guidance
              ? t("workout.status.remaining", {
                  distance: formatter.formatDistance(guidance.remainingM, 1)
                    .text,
                })
              : avgSpeedMps !== null &&
                t("workout.summary.average", {
                  value: formatter.formatPaceOrSpeed(activity, avgSpeedMps)
                    .text,
                })}
          </AppText>
        </View>
        {guidance && (
          <ProgressBar
            label={t("workout.status.progress")}
            fraction={guidance.progressM / (guidance.line.lengthM || 1)}
          />
        )}
      </View>
      <MetricGrid activity={activity} metrics={metrics} isPaused={isPaused} />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
  },
  statusRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },
});
