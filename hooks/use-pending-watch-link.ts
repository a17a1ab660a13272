import { useLinkingURL } from "expo-linking";
import { router } from "expo-router";
import { useEffect, useRef } from "react";
import type { SessionState } from "@/lib/session/session";

const WATCH_PATH_PATTERN = /\/watch\/[\w-]+/;

/** Opens a live-share link that arrived while the user was signed out, once they sign in. */
export function usePendingWatchLink(status: SessionState["status"]): void {
  const url = useLinkingURL();
  const handledUrlRef = useRef<string | null>(null);
  const pendingPathRef = useRef<string | undefined>(undefined);

  useEffect(() => {
    if (status === "restoring") return;
    if (status === "signedIn") {
      if (pendingPathRef.current) router.push(pendingPathRef.current);
      pendingPathRef.current = undefined;
    } else if (url !== handledUrlRef.current) {
      pendingPathRef.current =
        url?.match(WATCH_PATH_PATTERN)?.[0] ?? pendingPathRef.current;
    }
    handledUrlRef.current = url;
  }, [status, url]);
}
