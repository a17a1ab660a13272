import { formatDuration } from "@roundway/core/units/duration";
import { getWorkoutMetrics } from "@roundway/core/workout/selectors";
import type { WorkoutState } from "@roundway/core/workout/state";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon";
import { SPACING } from "@/constants/layout";
import { useAccount, useFormatter } from "@/hooks/use-account";
import { showTrackingError } from "@/hooks/use-workout";

interface RecoveryCardProps {
  state: WorkoutState;
  /** Called after the workout is resumed or finished. */
  onResolved?(): void;
}

/** Offers to resume or finish an interrupted workout. */
export function RecoveryCard({
  state,
  onResolved,
}: RecoveryCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { workout } = useAccount();
  const command = useMutation({
    mutationFn: (type: "resume" | "finish") => workout.runCommand(type),
    onSuccess: () => onResolved?.(),
    onError: showTrackingError,
  });
  // The timer is stopped, so the metrics do not depend on the time.
  const { distanceM, movingSec } = getWorkoutMetrics(state, state.start.timeMs);
  return (
    <View role="alert" style={styles.card}>
      <View style={styles.row}>
        <IconTile name="backup-restore" size={44} />
        <View style={styles.fill}>
          <AppText variant="header">
            {t(`workout.recovery.title.${state.start.activity}`)}
          </AppText>
          <AppText variant="hint" color="mutedText">
            {t("workout.recovery.message", {
              distance: formatter.formatDistance(distanceM).text,
              duration: formatDuration(Math.floor(movingSec)),
            })}
          </AppText>
        </View>
      </View>
      <View style={styles.row}>
        {(["finish", "resume"] as const).map((type) => (
          <Button
            key={type}
            variant={type === "resume" ? "primary" : "secondary"}
            size="large"
            label={t(`workout.control.${type}`)}
            isLoading={command.isPending && command.variables === type}
            onPress={() => command.mutate(type)}
            style={styles.fill}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
  },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  fill: { flex: 1 },
});
