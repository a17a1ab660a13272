import { MAX_LIVE_SESSION_HOURS } from "@roundway/core/schemas/live";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { InviteForm } from "@/components/live/invite-form";
import { InviteOptions } from "@/components/live/invite-options";
import { RecentWatchers } from "@/components/live/recent-watchers";
import { SharingStatus } from "@/components/live/sharing-status";
import { WatcherList } from "@/components/live/watcher-list";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { useAccount } from "@/hooks/use-account";
import { usePublisherState, useSharingStart } from "@/hooks/use-live-share";
import { useStopSharing } from "@/hooks/use-stop-sharing";
import { useWorkoutRestoration } from "@/hooks/use-workout";
import { navigateBack } from "@/lib/navigation/navigate-back";

function StartAction(): ReactNode {
  const { t } = useTranslation();
  const start = useSharingStart();
  const hasWorkout = useStore(
    useAccount().workout.store,
    ({ state }) => state?.finishedAtMs === null,
  );
  return hasWorkout ? (
    <Button
      icon="access-point"
      label={t("live.share.start")}
      isLoading={start.isPending}
      onPress={start.mutate}
    />
  ) : (
    <Notice message={t("live.share.needsWorkout")} />
  );
}

export default function LiveShareScreen(): ReactNode {
  const { t } = useTranslation();
  const { session } = usePublisherState();
  const [isStopped, setIsStopped] = useState(false);
  const stopSharing = useStopSharing(() => setIsStopped(true));
  useWorkoutRestoration();
  // Leaves after the form has unmounted, so that its discard guard does not ask a second question.
  useEffect(() => {
    if (isStopped && !session) navigateBack();
  }, [isStopped, session]);

  if (!session) {
    return (
      <Screen
        kind="stack"
        title={t("live.share.title")}
        footer={<StartAction />}
      >
        <EmptyState
          icon="access-point"
          title={t("live.share.introTitle")}
          message={t("live.share.introMessage")}
        />
      </Screen>
    );
  }
  return (
    <Screen
      kind="stack"
      title={t("live.share.title")}
      headerActions={
        <Button
          variant="dangerText"
          label={t("live.share.stop")}
          onPress={stopSharing}
        />
      }
    >
      <SharingStatus />
      <InviteForm sessionId={session.id} />
      <InviteOptions channelId={session.channelId} />
      <RecentWatchers sessionId={session.id} />
      <WatcherList />
      <AppText variant="hint" color="mutedText" isCentered>
        {t("live.share.privacy", { hours: MAX_LIVE_SESSION_HOURS })}
      </AppText>
    </Screen>
  );
}
