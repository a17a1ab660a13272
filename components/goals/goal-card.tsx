import type { GoalProgress } from "@roundway/core/goals/progress";
import type { Goal } from "@roundway/core/schemas/goal";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActionMenu } from "@/components/ui/action-menu";
import { Card } from "@/components/ui/card";
import { SPACING } from "@/constants/layout";
import { useAccount, useUser } from "@/hooks/use-account";
import { showErrorToast } from "@/lib/feedback/toast";
import { deleteWithUndo } from "@/lib/feedback/undoable-deletion";
import { getGoalTitle } from "@/lib/goals/goal-text";
import { GoalMeter } from "./goal-meter";

export function GoalCard({
  goal,
  progress,
}: {
  goal: Goal;
  progress: GoalProgress;
}): ReactNode {
  const { t } = useTranslation();
  const { goals } = useAccount();
  const { units } = useUser();
  const menu = (
    <ActionMenu
      title={getGoalTitle(goal, units)}
      actions={[
        {
          icon: "pencil-outline",
          label: t("common.edit"),
          onPress: () => router.push(`/goal/${goal.id}`),
        },
        {
          icon: goal.active ? "pause" : "play",
          label: t(goal.active ? "goals.pause" : "goals.resume"),
          onPress: () =>
            void goals
              .saveRecord({ ...goal, active: !goal.active })
              .catch(showErrorToast),
        },
        {
          icon: "trash-can-outline",
          label: t("common.delete"),
          isDestructive: true,
          onPress: () =>
            deleteWithUndo(goal.id, t("goals.deleted"), () =>
              goals.deleteRecord(goal.id),
            ),
        },
      ]}
    />
  );
  return (
    <Card>
      <GoalMeter
        goal={goal}
        progress={progress}
        accessory={<View style={styles.menu}>{menu}</View>}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  menu: { marginHorizontal: -SPACING.md },
});
