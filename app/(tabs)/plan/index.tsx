import { getSum } from "@roundway/core/math/numbers";
import {
  getPeriod,
  isInPeriod,
  listDates,
  shiftPeriod,
} from "@roundway/core/stats/calendar";
import { filterLog } from "@roundway/core/stats/training-log";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { AgendaDay } from "@/components/schedule/agenda-day";
import { SectionScrollView } from "@/components/shell/section-layout";
import { PeriodStepper } from "@/components/stats/period-stepper";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { ProgressBar } from "@/components/ui/progress-bar";
import { SPACING } from "@/constants/layout";
import { useAccount, useFormatter } from "@/hooks/use-account";
import { useCalendar } from "@/hooks/use-calendar";
import { useNotificationAccess } from "@/hooks/use-notification-access";
import { useTrainingLog } from "@/hooks/use-training-log";
import { useVisibleRecords } from "@/hooks/use-visible-records";
import { shownWeekStore, showWeekOf } from "@/lib/schedule/shown-week";

export default function ScheduleScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const calendar = useCalendar();
  const { today } = calendar;
  const { problem } = useNotificationAccess();
  const week = getPeriod(
    "week",
    useStore(shownWeekStore).date ?? today,
    calendar.firstWeekday,
  );
  const log = filterLog(useTrainingLog(), { period: week });
  const allWorkouts = useVisibleRecords(useAccount().plannedWorkouts);
  const workouts = allWorkouts.filter(({ date }) => isInPeriod(date, week));
  const hasReminders = allWorkouts.some(
    ({ date, done, reminderMin }) =>
      date >= today && !done && reminderMin !== null,
  );
  const doneCount = workouts.filter(({ done }) => done).length;
  const plannedM = 1000 * getSum(workouts.map(({ targetKm }) => targetKm ?? 0));
  const progressText = t("schedule.weekProgress", {
    doneCount,
    count: workouts.length,
  });

  return (
    <SectionScrollView>
      {hasReminders && problem && (
        <Notice {...problem} tone="warning" icon="bell-off-outline" />
      )}
      <PeriodStepper
        period={week}
        onStep={(direction) =>
          showWeekOf(shiftPeriod(week, direction).firstDate)
        }
      />
      {workouts.length > 0 ? (
        <View style={styles.group}>
          <View style={styles.figures}>
            <AppText variant="label">{progressText}</AppText>
            {plannedM > 0 && (
              <AppText variant="hint" color="mutedText">
                {t("schedule.plannedDistance", {
                  distance: formatDistance(plannedM, 1).text,
                })}
              </AppText>
            )}
          </View>
          <ProgressBar
            label={progressText}
            fraction={doneCount / workouts.length}
          />
        </View>
      ) : (
        <AppText color="mutedText" isCentered>
          {t("schedule.emptyWeek")}
        </AppText>
      )}
      <View style={styles.group}>
        {listDates(week).map((date) => (
          <AgendaDay
            key={date}
            date={date}
            calendar={calendar}
            workouts={workouts}
            log={log}
          />
        ))}
      </View>
      {!isInPeriod(today, week) && (
        <Button
          variant="text"
          label={t("schedule.showCurrentWeek")}
          onPress={() => showWeekOf(null)}
        />
      )}
    </SectionScrollView>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
});
