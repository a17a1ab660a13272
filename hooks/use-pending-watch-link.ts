import { getWatchPath } from "@roundway/core/schemas/live";
import { addEventListener, getLinkingURL } from "expo-linking";
import { router } from "expo-router";
import { useEffect, useRef } from "react";
import { useStore } from "zustand";
import {
  parseWatchLink,
  pendingLinkStore,
  restorePendingLink,
  setPendingLink,
} from "@/lib/live/pending-link";
import type { SessionState } from "@/lib/session/session";
import { useRuntime, useServices } from "./use-runtime";

/**
 * Opens a live-share link that arrived while the user was signed out, once they sign in.
 * Pass `restoring` until the navigator is mounted.
 */
export function usePendingWatchLink(status: SessionState["status"]): void {
  const services = useServices();
  const { channelId } = useStore(pendingLinkStore);
  // Read in the first render, before the navigator replaces a browser's URL with that of Sign-in.
  const launchUrlRef = useRef(getLinkingURL());

  useEffect(() => {
    if (status === "restoring") return;
    const launchUrl = launchUrlRef.current;
    launchUrlRef.current = null;
    if (status === "signedIn") return;

    function storeLink(url: string | null): void {
      const linkedId = parseWatchLink(url);
      if (linkedId) setPendingLink(services, linkedId);
    }
    storeLink(launchUrl);
    restorePendingLink(services).catch(console.warn);
    const subscription = addEventListener("url", ({ url }) => storeLink(url));
    return () => subscription.remove();
  }, [services, status]);

  useEffect(() => {
    if (status !== "signedIn" || !channelId) return;
    setPendingLink(services, null);
    router.push(getWatchPath(channelId));
  }, [channelId, services, status]);
}

/** Returns to the calling Watch screen after sign-in, if it closes because the user is signed out. */
export function useReturnAfterSignIn(channelId: string): void {
  const { services, session } = useRuntime();
  useEffect(
    () => () => {
      if (session.store.getState().status !== "signedIn")
        setPendingLink(services, channelId);
    },
    [channelId, services, session],
  );
}
