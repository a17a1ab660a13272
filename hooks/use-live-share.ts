import { getWatchPath, type ReceivedInvite } from "@roundway/core/schemas/live";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { ConnectionError } from "@/lib/api/errors";
import { showErrorToast, showToast } from "@/lib/feedback/toast";
import { getInviteErrorMessage } from "@/lib/live/live-text";
import type { PublisherState } from "@/lib/live/publisher";
import { createLiveWatcher, type WatchState } from "@/lib/live/watcher";
import type { Contact } from "@/lib/platform/contacts";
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

/** Invites `contact`, or sends a failed e-mail again. */
export function useInvitation(
  sessionId: string,
  contact: Contact,
): UseMutationResult<void, Error, void> {
  const { live } = useAccount();
  const { playHaptic } = useServices();
  return useMutation({
    mutationFn: () => live.inviteWatcher(sessionId, contact),
    onSuccess: () => playHaptic?.("light"),
    onError: (error) => showToast({ message: getInviteErrorMessage(error) }),
  });
}

export function useLinkSharing(channelId: string): () => void {
  const { t } = useTranslation();
  const { publicUrl, sharing } = useServices();

  async function shareLink(): Promise<void> {
    const { isCopied } = await sharing.shareLink({
      message: t("live.invite.linkMessage"),
      url: publicUrl + getWatchPath(channelId),
    });
    if (isCopied) showToast({ message: t("live.invite.linkCopied") });
  }

  return () => void shareLink().catch(showErrorToast);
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
