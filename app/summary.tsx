import type { Activity } from "@roundway/core/schemas/activity";
import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActivityGoals } from "@/components/goals/activity-goals";
import { ShareActivityButton } from "@/components/history/share-activity-button";
import { NewBests } from "@/components/stats/new-bests";
import { ActivitySummary } from "@/components/summary/activity-summary";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { SPACING } from "@/constants/layout";
import { useAccount } from "@/hooks/use-account";
import { useRecord } from "@/hooks/use-records";
import { useWorkoutExit } from "@/hooks/use-workout-exit";
import { requestConfirmation } from "@/lib/feedback/confirmation";
import { showErrorToast, showToast } from "@/lib/feedback/toast";

/** Follows a workout. The activity is already stored, so only Discard changes anything. */
export default function SummaryScreen(): ReactNode {
  const { t } = useTranslation();
  const { id = "" } = useLocalSearchParams<{ id?: string }>();
  const account = useAccount();
  // Stays on screen during the transition that follows its deletion.
  const [discardedActivity, setDiscardedActivity] = useState<Activity | null>(
    null,
  );
  const activity = useRecord(account.activities, id) ?? discardedActivity;
  const openHistory = useWorkoutExit(() => router.dismissTo("/history"));

  function keepActivity(): void {
    showToast({ message: t("workout.summary.saved") });
    openHistory();
  }

  async function discardActivity(record: Activity): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("workout.summary.discardTitle"),
      message: t("workout.summary.discardMessage"),
      confirmLabel: t("workout.summary.discard"),
      cancelLabel: t("workout.summary.discardCancel"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setDiscardedActivity(record);
    // Unlike `deleteActivity`, this keeps a watch's recording of the same workout.
    await account.activities.deleteRecord(record.id);
    showToast({ message: t("workout.summary.discarded") });
    openHistory();
  }

  if (!activity) {
    return (
      <Screen kind="stack">
        <EmptyState
          icon="delete-empty-outline"
          title={t("workout.summary.missingTitle")}
          message={t("workout.summary.missingMessage")}
          action={{
            label: t("workout.summary.openHistory"),
            onPress: openHistory,
          }}
        />
      </Screen>
    );
  }
  return (
    <ActivitySummary
      activity={activity}
      title={t("workout.summary.title")}
      onBack={keepActivity}
      headerActions={<ShareActivityButton activity={activity} />}
      highlights={
        <>
          <NewBests activity={activity} />
          <ActivityGoals activity={activity} />
        </>
      }
      footer={
        <View style={styles.actions}>
          <Button
            variant="dangerText"
            size="large"
            label={t("workout.summary.discard")}
            onPress={() => discardActivity(activity).catch(showErrorToast)}
          />
          <Button
            icon="check"
            label={t("common.save")}
            onPress={keepActivity}
            style={styles.save}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  save: { flexGrow: 1 },
});
