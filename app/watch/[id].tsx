import { router, useLocalSearchParams } from "expo-router";
import { useReducer, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NotInvited } from "@/components/live/not-invited";
import { SessionEnded } from "@/components/live/session-ended";
import { WatchMap } from "@/components/live/watch-map";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { LoadingState } from "@/components/ui/loading-state";
import { Screen } from "@/components/ui/screen";
import { useUser } from "@/hooks/use-account";
import { useWatchState } from "@/hooks/use-live-share";
import { useReturnAfterSignIn } from "@/hooks/use-pending-watch-link";
import { navigateBack } from "@/lib/navigation/navigate-back";

function WatchedSession({
  channelId,
  onInvited,
}: {
  channelId: string;
  onInvited(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { weightKg } = useUser();
  const state = useWatchState(channelId);
  const { channel, outcome } = state;
  const leaveScreen = (): void =>
    weightKg === null ? router.dismissTo("/onboarding") : navigateBack();

  if (channel && !outcome)
    return <WatchMap channel={channel} state={state} onLeave={leaveScreen} />;
  const hasEnded = outcome !== null && outcome !== "notInvited";
  return (
    <Screen
      kind="stack"
      title={t("live.watch.title")}
      onBack={leaveScreen}
      footer={
        hasEnded && <Button label={t("common.done")} onPress={leaveScreen} />
      }
    >
      {hasEnded ? (
        <SessionEnded reason={outcome} state={state} />
      ) : outcome ? (
        <NotInvited channelId={channelId} onInvited={onInvited} />
      ) : state.isReconnecting ? (
        <EmptyState
          icon="cloud-off-outline"
          title={t("live.watch.offlineTitle")}
          message={t("live.watch.offlineMessage")}
        />
      ) : (
        <LoadingState message={t("live.watch.connecting")} />
      )}
    </Screen>
  );
}

export default function WatchScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [attemptIndex, startAttempt] = useReducer(
    (index: number) => index + 1,
    0,
  );
  useReturnAfterSignIn(id);
  return (
    <WatchedSession
      key={`${id}/${attemptIndex}`}
      channelId={id}
      onInvited={startAttempt}
    />
  );
}
