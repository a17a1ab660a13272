import { formatDuration } from "@roundway/core/units/duration";
import {
  getWorkoutMetrics,
  getWorkoutStatus,
} from "@roundway/core/workout/selectors";
import type { WorkoutState } from "@roundway/core/workout/state";
import { router } from "expo-router";
import { useContext, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { SharingBadge } from "@/components/live/sharing-badge";
import { AppText } from "@/components/ui/app-text";
import { ACTIVITY_ICONS, Icon, IconTile } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { CONTENT_COLUMN, RADIUS, SPACING } from "@/constants/layout";
import { DARK_THEME } from "@/constants/theme";
import { AccountContext, useAccount, useFormatter } from "@/hooks/use-account";
import { useClockTime } from "@/hooks/use-clock-time";
import { useWorkoutSnapshot } from "@/hooks/use-workout";
import { RecoveryCard } from "./recovery-card";
import { TIMER_INTERVAL_MS } from "./workout-readings";

function WorkoutLink({
  state,
  hasStorageError,
}: {
  state: WorkoutState;
  hasStorageError: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { movingSec, distanceM } = getWorkoutMetrics(
    state,
    useClockTime(TIMER_INTERVAL_MS),
  );
  const status = getWorkoutStatus(state);
  const tone = hasStorageError
    ? "error"
    : status === "recording"
      ? "accent"
      : "warning";
  const statusText = t(
    hasStorageError ? "workout.bar.notStored" : `workout.status.${status}`,
  );
  const totalsText = `${formatDuration(Math.floor(movingSec))} · ${formatter.formatDistance(distanceM).text}`;
  return (
    <Touchable
      aria-label={`${t("workout.bar.open")}: ${statusText} ${totalsText}`}
      onPress={() => router.navigate("/workout")}
      style={styles.link}
    >
      <IconTile
        name={ACTIVITY_ICONS[state.start.activity]}
        size={40}
        tone={tone}
      />
      <View style={styles.text}>
        <AppText variant="overline" color={tone}>
          {statusText}
        </AppText>
        <AppText variant="header">{totalsText}</AppText>
      </View>
      <SharingBadge />
      <Icon name="chevron-up" size={26} color="mutedText" />
    </Touchable>
  );
}

function AccountWorkoutBar({ isCard }: WorkoutBarProps): ReactNode {
  const { state, isInterrupted, storageError } = useWorkoutSnapshot();
  const { workout } = useAccount();
  if (!state) return null;
  const openResult = (): void =>
    router.navigate(
      workout.store.getState().state
        ? "/workout"
        : `/summary?id=${state.start.activityId}`,
    );
  return (
    <ThemeProvider theme={DARK_THEME}>
      <View style={[styles.bar, isCard && styles.card]}>
        <View style={CONTENT_COLUMN}>
          {isInterrupted ? (
            <RecoveryCard state={state} onResolved={openResult} />
          ) : (
            <WorkoutLink
              state={state}
              hasStorageError={storageError !== null}
            />
          )}
        </View>
      </View>
    </ThemeProvider>
  );
}

interface WorkoutBarProps {
  /** Rounds the corners, for use inside a screen. */
  isCard?: boolean;
}

/** Leads to the unfinished workout, or offers to recover it. Renders nothing without one. */
export function WorkoutBar(props: WorkoutBarProps): ReactNode {
  return useContext(AccountContext) && <AccountWorkoutBar {...props} />;
}

const styles = StyleSheet.create({
  bar: {
    borderTopWidth: 1,
    borderColor: DARK_THEME.palette.border,
    backgroundColor: DARK_THEME.palette.background,
  },
  card: { borderWidth: 1, borderRadius: RADIUS.card },
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
