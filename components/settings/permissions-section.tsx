import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { useLocationAccess } from "@/hooks/use-location";
import { useServices } from "@/hooks/use-runtime";

function LocationRow(): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const { access, isGranted, requestAccess } = useLocationAccess();
  if (!access) return null;
  const isApproximate = isGranted && !access.isPrecise;
  const isBlockedInBrowser = access.level === "denied" && !openSystemSettings;
  return (
    <ListRow
      icon="crosshairs-gps"
      tone={isGranted && !isApproximate ? "accent" : "warning"}
      label={t("account.location.label")}
      hint={
        isApproximate
          ? t("account.location.approximate")
          : isBlockedInBrowser
            ? t("account.location.browserHint")
            : undefined
      }
      value={t(`account.location.level.${access.level}`)}
      onPress={
        access.level === "undetermined"
          ? () => requestAccess("foreground")
          : (openSystemSettings ?? undefined)
      }
    />
  );
}

export function PermissionsSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListSection title={t("account.location.section")}>
      <LocationRow />
    </ListSection>
  );
}
