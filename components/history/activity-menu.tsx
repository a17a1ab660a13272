import type { Activity } from "@roundway/core/schemas/activity";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionMenu, type MenuAction } from "@/components/ui/action-menu";
import { useAccount } from "@/hooks/use-account";
import { useRepeatActivity } from "@/hooks/use-repeat-activity";
import { useServices } from "@/hooks/use-runtime";
import { requestConfirmation } from "@/lib/feedback/confirmation";
import { showErrorToast, showToast } from "@/lib/feedback/toast";
import { getActivityName } from "@/lib/history/activity-name";
import { deleteActivity } from "@/lib/history/delete-activity";
import { shareActivityGpx } from "@/lib/sharing/share-gpx";

export function ActivityMenu({
  activity,
  onDelete,
}: {
  activity: Activity;
  onDelete?(): void;
}): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { sharing } = useServices();
  const repeatAction = useRepeatActivity(activity);
  const name = getActivityName(activity);

  const exportGpx = async (): Promise<void> =>
    shareActivityGpx(sharing, {
      name,
      activity,
      points: await account.tracks.loadTrack(activity),
    });
  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t("training.history.delete.title"),
      message: t("training.history.delete.message"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onDelete?.();
    await deleteActivity(account, activity);
    showToast({ message: t("training.history.delete.done") });
  };

  const actions: MenuAction[] = repeatAction
    ? [{ ...repeatAction, icon: "repeat" }]
    : [];
  if (activity.trackChunkCount > 0) {
    actions.push({
      icon: "file-export-outline",
      label: t("training.history.exportGpx"),
      hint: t("training.history.exportGpxHint"),
      onPress: () => void exportGpx().catch(showErrorToast),
    });
  }
  actions.push({
    icon: "trash-can-outline",
    label: t("common.delete"),
    isDestructive: true,
    onPress: () => void confirmDeletion().catch(showErrorToast),
  });
  return <ActionMenu title={name} actions={actions} />;
}
