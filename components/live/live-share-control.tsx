import { isUndelivered } from "@roundway/core/schemas/live";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { WorkoutControl } from "@/components/workout/workout-control";
import { usePublisherState, useSharingStart } from "@/hooks/use-live-share";
import { useRuntime } from "@/hooks/use-runtime";
import { useStopSharing } from "@/hooks/use-stop-sharing";
import { showToast } from "@/lib/feedback/toast";

function openLiveShare(): void {
  router.navigate("/share-live");
}

/** Turns live share on. While it is on, a press opens its screen, so that a stray touch cannot end it. */
export function LiveShareControl(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { session, invites, isReconnecting } = usePublisherState();
  const start = useSharingStart();
  const stopSharing = useStopSharing();
  const count = invites.filter(({ isWatching }) => isWatching).length;

  function handlePress(): void {
    const isExpired = runtime.session.store.getState().status === "expired";
    if (isExpired && session) void stopSharing();
    else if (isExpired) showToast({ message: t("live.control.signInAgain") });
    else if (session) openLiveShare();
    else if (!start.isPending)
      start.mutate(undefined, { onSuccess: openLiveShare });
  }

  if (!session) {
    return (
      <WorkoutControl
        icon="access-point"
        caption={t(
          start.isPending ? "live.control.starting" : "live.control.off",
        )}
        aria-busy={start.isPending}
        onPress={handlePress}
      />
    );
  }
  return isReconnecting ? (
    <WorkoutControl
      isActive
      icon="access-point-off"
      caption={t("live.control.reconnecting")}
      label={t("live.control.reconnectingLabel")}
      onPress={handlePress}
    />
  ) : invites.some(isUndelivered) ? (
    <WorkoutControl
      isDestructive
      icon="email-alert-outline"
      caption={t("live.control.on")}
      label={t("live.control.undeliveredLabel")}
      onPress={handlePress}
    />
  ) : (
    <WorkoutControl
      isActive
      icon="access-point"
      caption={t(
        count > 0 ? "live.control.onWithWatchers" : "live.control.on",
        { count },
      )}
      label={t("live.control.onLabel", { count })}
      onPress={handlePress}
    />
  );
}
