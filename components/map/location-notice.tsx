import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice, type NoticeAction } from "@/components/ui/notice";
import { useLocationAccess } from "@/hooks/use-location";
import { useServices } from "@/hooks/use-runtime";

interface LocationNoticeProps {
  purpose: "build" | "workout";
  /** Whether an action has just failed for lack of a position. */
  hasError?: boolean;
  /** Offered on a platform whose settings the app cannot open. */
  fallbackAction?: NoticeAction;
}

/** Says why there is no precise position and offers the remedy. Renders nothing with precise access. */
export function LocationNotice({
  purpose,
  hasError,
  fallbackAction,
}: LocationNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const { access, isGranted, requestAccess } = useLocationAccess();
  if (!access || (isGranted && access.isPrecise)) return null;
  if (access.level === "undetermined")
    return (
      <Notice
        icon="crosshairs-gps"
        message={t(`${purpose}.location.undetermined`)}
        action={{
          label: t("common.allowLocation"),
          onPress: () => void requestAccess("foreground"),
        }}
      />
    );
  const deniedKey = openSystemSettings ? "denied" : "deniedInBrowser";
  return (
    <Notice
      tone={hasError ? "error" : "warning"}
      icon="crosshairs-off"
      message={t(
        `${purpose}.location.${isGranted ? "approximate" : deniedKey}`,
      )}
      action={
        openSystemSettings
          ? {
              label: t("common.openSettings"),
              onPress: () => void openSystemSettings(),
            }
          : fallbackAction
      }
    />
  );
}
