import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/notice";
import { useLocationAccess } from "@/hooks/use-location";
import { useServices } from "@/hooks/use-runtime";

/** Says why no fix can be recorded and offers the remedy. Renders nothing with precise access. */
export function LocationNotice(): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const { access, isGranted, requestAccess } = useLocationAccess();
  if (!access || (isGranted && access.isPrecise)) return null;
  const message = t(
    isGranted ? "workout.ready.approximate" : "workout.ready.permission",
  );
  const action =
    access.level === "undetermined"
      ? {
          label: t("account.onboarding.allowLocation"),
          onPress: () => requestAccess("foreground"),
        }
      : openSystemSettings && {
          label: t("common.openSettings"),
          onPress: openSystemSettings,
        };
  return (
    <Notice
      tone="warning"
      icon="map-marker-off-outline"
      message={
        action || isGranted
          ? message
          : `${message} ${t("account.location.browserHint")}`
      }
      action={action ?? undefined}
    />
  );
}
