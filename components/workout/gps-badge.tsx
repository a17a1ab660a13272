import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/badge";
import type { IconName } from "@/components/ui/icon";
import type { GpsStatus } from "@/hooks/use-gps-readiness";

const ICONS: Record<GpsStatus, IconName> = {
  ready: "signal-cellular-3",
  weak: "signal-cellular-1",
  searching: "signal-cellular-outline",
  approximate: "map-marker-radius-outline",
  off: "map-marker-off-outline",
};

export function GpsBadge({ status }: { status: GpsStatus }): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge
      icon={ICONS[status]}
      tone={status === "ready" ? "accent" : "warning"}
      label={t(`workout.gps.${status}`)}
    />
  );
}
