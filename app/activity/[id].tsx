import type { Activity } from "@roundway/core/schemas/activity";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityGoals } from "@/components/goals/activity-goals";
import { ActivityMenu } from "@/components/history/activity-menu";
import { ShareActivityButton } from "@/components/history/share-activity-button";
import { MissingRecord } from "@/components/shell/missing-record";
import { NewBests } from "@/components/stats/new-bests";
import { ActivitySummary } from "@/components/summary/activity-summary";
import { Button } from "@/components/ui/button";
import { useAccount } from "@/hooks/use-account";
import { useRecord } from "@/hooks/use-records";
import { useRepeatActivity } from "@/hooks/use-repeat-activity";
import { navigateBack } from "@/lib/navigation/navigate-back";

export default function ActivityScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const activity = useRecord(useAccount().activities, id);
  return activity ? (
    <ActivityDetail activity={activity} />
  ) : (
    <MissingRecord title={t("training.history.missing")} />
  );
}

function ActivityDetail({ activity }: { activity: Activity }): ReactNode {
  const repeatAction = useRepeatActivity(activity);
  return (
    <ActivitySummary
      activity={activity}
      headerActions={
        <>
          <ShareActivityButton activity={activity} />
          <ActivityMenu activity={activity} onDelete={navigateBack} />
        </>
      }
      highlights={
        <>
          <NewBests activity={activity} />
          <ActivityGoals activity={activity} />
        </>
      }
      footer={repeatAction && <Button {...repeatAction} icon="repeat" />}
    />
  );
}
