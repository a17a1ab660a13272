import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { showErrorToast } from "@/lib/feedback/toast";
import type { NotificationAccess } from "@/lib/platform/notifications";
import { useAccount } from "./use-account";
import { useServices } from "./use-runtime";

interface NotificationAccessStatus {
  access: NotificationAccess | null;
  /** Why reminders would not appear, and the action that fixes it, if there is one. */
  problem?: { message: string; action?: { label: string; onPress(): void } };
}

export function useNotificationAccess(): NotificationAccessStatus {
  const { t } = useTranslation();
  const services = useServices();
  const { notifications } = useAccount();
  const { access } = useStore(notifications.store);
  if (!services.notifications)
    return { access, problem: { message: t("schedule.reminder.unsupported") } };
  if (access === "undetermined") {
    const action = {
      label: t("schedule.reminder.allow"),
      onPress: () => void notifications.requestAccess().catch(showErrorToast),
    };
    return {
      access,
      problem: { message: t("schedule.reminder.undetermined"), action },
    };
  }
  if (access !== "denied") return { access };
  return {
    access,
    problem: services.openSystemSettings
      ? {
          message: t("schedule.reminder.denied"),
          action: {
            label: t("common.openSettings"),
            onPress: services.openSystemSettings,
          },
        }
      : { message: t("schedule.reminder.deniedInBrowser") },
  };
}
