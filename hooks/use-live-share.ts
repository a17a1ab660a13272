import type { ReceivedInvite } from "@roundway/core/schemas/live";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { ConnectionError } from "@/lib/api/errors";
import { showErrorToast, showToast } from "@/lib/feedback/toast";
import type { PublisherState } from "@/lib/live/publisher";
import { createLiveWatcher, type WatchState } from "@/lib/live/watcher";
import { useAccount } from "./use-account";
import { useServices } from "./use-runtime";

export function usePublisherState(): PublisherState {
  return useStore(useAccount().live.publisher.store);
}

export function useSharingStart(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { publisher } = useAccount().live;
  return useMutation({
    mutationFn: () => publisher.startSharing(),
    onError: (error) =>
      error instanceof ConnectionError
        ? showToast({ message: t("live.share.startOffline") })
        : showErrorToast(error),
  });
}

export function useReceivedInvites(): ReceivedInvite[] {
  const { inbox } = useAccount().live;
  useEffect(() => inbox.openConnection(), [inbox]);
  return useStore(inbox.store).invites;
}

export function useWatchState(channelId: string): WatchState {
  const services = useServices();
  const { credentials } = useAccount();
  const watcher = useMemo(
    () => createLiveWatcher(services, credentials, channelId),
    [channelId, credentials, services],
  );
  useEffect(() => watcher.openConnection(), [watcher]);
  return useStore(watcher.store);
}
