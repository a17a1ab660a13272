import type { PlannedWorkout } from "@roundway/core/schemas/planned-workout";
import type { LocalDate } from "@roundway/core/stats/calendar";
import type { TrainingLog } from "@roundway/core/stats/training-log";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { ACTIVITY_ICONS, Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { RADIUS, SPACING } from "@/constants/layout";
import { useFormatter } from "@/hooks/use-account";
import { usePalette } from "@/hooks/use-app-theme";
import type { Calendar } from "@/hooks/use-calendar";
import { listKeyFigures } from "@/lib/history/activity-figures";
import { getActivityName } from "@/lib/history/activity-name";
import { AgendaCard } from "./agenda-card";
import { DateTile } from "./date-tile";
import { PlannedWorkoutCard } from "./planned-workout-card";

interface AgendaDayProps {
  date: LocalDate;
  calendar: Calendar;
  /** The week's planned workouts and activities. */
  workouts: readonly PlannedWorkout[];
  log: TrainingLog;
}

/** One day of the Schedule: its planned workouts, then the activities that completed none of them. */
export function AgendaDay({
  date,
  calendar,
  workouts,
  log,
}: AgendaDayProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const formatter = useFormatter();
  const dayWorkouts = workouts
    .filter((workout) => workout.date === date)
    .sort((a, b) => a.time.localeCompare(b.time));
  const unplannedEntries = log
    .filter(
      (entry) =>
        entry.date === date &&
        !dayWorkouts.some(
          ({ done, activityId }) => done && activityId === entry.activity.id,
        ),
    )
    .reverse();
  const fullDate = calendar.formatDate(date, "full");
  return (
    <View role="group" aria-label={fullDate} style={styles.day}>
      <DateTile
        date={date}
        calendar={calendar}
        isFilled={date === calendar.today}
      />
      <View style={styles.cards}>
        {dayWorkouts.map((workout) => (
          <PlannedWorkoutCard
            key={workout.id}
            workout={workout}
            calendar={calendar}
          />
        ))}
        {unplannedEntries.map(({ activity }) => (
          <AgendaCard
            key={activity.id}
            icon={ACTIVITY_ICONS[activity.type]}
            title={getActivityName({ ...activity, name: null })}
            details={listKeyFigures(activity, formatter).map(
              ({ text }) => text,
            )}
            onPress={() => router.push(`/activity/${activity.id}`)}
          />
        ))}
        {dayWorkouts.length + unplannedEntries.length === 0 && (
          <Touchable
            aria-label={t("schedule.addOn", { date: fullDate })}
            onPress={() => router.push(`/planned-workout/new?date=${date}`)}
            style={[styles.restDay, { borderColor: palette.border }]}
          >
            <AppText variant="hint" color="mutedText">
              {t("schedule.restDay")}
            </AppText>
            <Icon
              name="plus"
              size={20}
              color={date < calendar.today ? "mutedText" : "accent"}
            />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.sm },
  cards: { flex: 1, gap: 6 },
  restDay: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderStyle: "dashed",
  },
});
