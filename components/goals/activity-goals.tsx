import {
  getGoalAmount,
  getGoalProgress,
  sortGoals,
} from "@roundway/core/goals/progress";
import type { Activity } from "@roundway/core/schemas/activity";
import { getLogEntry } from "@roundway/core/stats/training-log";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/ui/badge";
import { ListSection } from "@/components/ui/list-section";
import { SPACING } from "@/constants/layout";
import { useAccount, useUser } from "@/hooks/use-account";
import { useCalendar } from "@/hooks/use-calendar";
import { useRecords } from "@/hooks/use-records";
import { useTrainingLog } from "@/hooks/use-training-log";
import { formatGoalAmount } from "@/lib/goals/goal-text";
import { GoalMeter } from "./goal-meter";

/** The active goals that `activity` counts towards, as they stood when it was finished. */
export function ActivityGoals({ activity }: { activity: Activity }): ReactNode {
  const { t } = useTranslation();
  const { units } = useUser();
  const { firstWeekday } = useCalendar();
  const entry = getLogEntry(activity);
  const logUntilThen = useTrainingLog(activity).filter(
    ({ startMs }) => startMs <= entry.startMs,
  );
  const goals = useRecords(useAccount().goals).filter(
    ({ active, activityType }) =>
      active && (activityType ?? activity.type) === activity.type,
  );
  if (goals.length === 0) return null;
  return (
    <ListSection title={t("goals.heading")}>
      <View style={styles.meters}>
        {sortGoals(goals).map((goal) => (
          <GoalMeter
            key={goal.id}
            goal={goal}
            progress={getGoalProgress(
              goal,
              logUntilThen,
              entry.date,
              firstWeekday,
            )}
            accessory={
              <Badge
                label={t("goals.contribution", {
                  amount: formatGoalAmount(
                    goal,
                    getGoalAmount(goal.kind, [entry]),
                    units,
                  ).text,
                })}
              />
            }
          />
        ))}
      </View>
    </ListSection>
  );
}

const styles = StyleSheet.create({
  meters: { padding: SPACING.gutter, gap: SPACING.lg },
});
