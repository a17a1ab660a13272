import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Notice } from "@/components/ui/notice";
import { pendingLinkStore } from "@/lib/live/pending-link";

/** Tells someone whom a live-share link has led to Sign-in why they are there. */
export function PendingWatchNotice(): ReactNode {
  const { t } = useTranslation();
  const { channelId } = useStore(pendingLinkStore);
  return (
    channelId !== null && (
      <Notice icon="access-point" message={t("live.watch.signIn")} />
    )
  );
}
