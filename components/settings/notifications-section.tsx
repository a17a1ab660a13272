import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { ListRow, SwitchRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { useAccount } from "@/hooks/use-account";
import { useNotificationAccess } from "@/hooks/use-notification-access";
import { useServices } from "@/hooks/use-runtime";
import { showErrorToast, showToast } from "@/lib/feedback/toast";

export function NotificationsSection(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { notifications } = useAccount();
  const { postsTurnPrompts } = useStore(notifications.settings.store);
  const { access, problem } = useNotificationAccess();
  const openExactAlarmSettings = services.notifications?.openExactAlarmSettings;

  const setTurnPrompts = async (isEnabled: boolean): Promise<void> => {
    if (isEnabled && !(await notifications.requestAccess()))
      showToast({ message: t("health.notifications.turnPromptsDenied") });
    else
      await notifications.settings.updateValues({
        postsTurnPrompts: isEnabled,
      });
  };
  return (
    <ListSection title={t("health.notifications.section")}>
      <ListRow
        icon="bell-outline"
        tone={access === "denied" ? "warning" : "accent"}
        label={t("health.notifications.reminderChannel")}
        hint={
          problem?.message ??
          (services.notifications?.canDeliverWhileClosed
            ? undefined
            : t("health.notifications.whileOpen"))
        }
        value={t(
          access === "granted"
            ? "health.notifications.on"
            : "health.notifications.off",
        )}
        onPress={
          problem?.action?.onPress ?? services.openSystemSettings ?? undefined
        }
      />
      {access === "granted" && openExactAlarmSettings && (
        <ListRow
          icon="alarm"
          label={t("health.notifications.exactAlarms")}
          hint={t("health.notifications.exactAlarmsHint")}
          onPress={() => void openExactAlarmSettings().catch(showErrorToast)}
        />
      )}
      {services.notifications && (
        <SwitchRow
          icon="watch-vibrate"
          label={t("health.notifications.turnPrompts")}
          hint={t("health.notifications.turnPromptsHint")}
          value={postsTurnPrompts && access === "granted"}
          onChange={(isEnabled) =>
            void setTurnPrompts(isEnabled).catch(showErrorToast)
          }
        />
      )}
    </ListSection>
  );
}
