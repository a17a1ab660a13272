import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/badge";
import { usePublisherState } from "@/hooks/use-live-share";

/** Shows that live share is on. Renders nothing otherwise. */
export function SharingBadge(): ReactNode {
  const { t } = useTranslation();
  return (
    usePublisherState().session && (
      <Badge icon="access-point" label={t("live.control.on")} />
    )
  );
}
