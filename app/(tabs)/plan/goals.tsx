import { getGoalProgress, sortGoals } from "@roundway/core/goals/progress";
import { GOAL_PERIODS } from "@roundway/core/schemas/goal";
import { router } from "expo-router";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GoalCard } from "@/components/goals/goal-card";
import { SectionScrollView } from "@/components/shell/section-layout";
import { EmptyState } from "@/components/ui/empty-state";
import { GroupHeading } from "@/components/ui/group-heading";
import { useAccount } from "@/hooks/use-account";
import { useCalendar } from "@/hooks/use-calendar";
import { useTrainingLog } from "@/hooks/use-training-log";
import { useVisibleRecords } from "@/hooks/use-visible-records";

const GROUPS = [...GOAL_PERIODS, "paused"] as const;

export default function GoalsScreen(): ReactNode {
  const { t } = useTranslation();
  const { today, firstWeekday } = useCalendar();
  const log = useTrainingLog();
  const goals = useVisibleRecords(useAccount().goals);
  const cards = useMemo(
    () =>
      sortGoals(goals).map((goal) => ({
        goal,
        progress: getGoalProgress(goal, log, today, firstWeekday),
      })),
    [goals, log, today, firstWeekday],
  );

  return (
    <SectionScrollView>
      {GROUPS.map((group) => {
        const groupCards = cards.filter(
          ({ goal }) => (goal.active ? goal.period : "paused") === group,
        );
        return (
          groupCards.length > 0 && (
            <View key={group} style={styles.group}>
              {group === "paused" ? (
                <GroupHeading title={t("goals.paused")} />
              ) : (
                <GroupHeading
                  title={t(`training.calendar.current.${group}`)}
                  detail={t("goals.daysLeft", {
                    count: groupCards[0].progress.remainingDayCount,
                  })}
                />
              )}
              {groupCards.map((card) => (
                <GoalCard key={card.goal.id} {...card} />
              ))}
            </View>
          )
        );
      })}
      {goals.length === 0 && (
        <EmptyState
          icon="bullseye-arrow"
          title={t("goals.empty.title")}
          message={t("goals.empty.message")}
          action={{
            label: t("goals.empty.action"),
            onPress: () => router.push("/goal/new"),
          }}
        />
      )}
    </SectionScrollView>
  );
}

const styles = StyleSheet.create({
  group: { gap: 10 },
});
