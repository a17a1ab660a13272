import { showToast } from "@/lib/feedback/toast";
import type { NotificationService } from "../notifications";
import { createReminderTimer } from "./reminder-timer";

/** Mobile browsers grant the permission but refuse the constructor, so the page shows the title itself. */
function showNotification(
  title: string,
  options: NotificationOptions,
): Notification | null {
  try {
    return new Notification(title, options);
  } catch {
    showToast({ message: title });
    return null;
  }
}

export function createBrowserNotifications(): NotificationService | null {
  if (typeof Notification === "undefined") return null;
  let turnPrompt: Notification | null = null;
  return {
    ...createReminderTimer(
      { getTimeMs: () => Date.now() },
      ({ id, title, body }, reportTap) =>
        showNotification(title, { body, tag: id })?.addEventListener(
          "click",
          () => {
            window.focus();
            reportTap();
          },
        ),
    ),
    canDeliverWhileClosed: false,
    getAccess: async () =>
      Notification.permission === "default"
        ? "undetermined"
        : Notification.permission,
    requestAccess: async () => void (await Notification.requestPermission()),
    async postTurnPrompt(text) {
      turnPrompt?.close();
      turnPrompt = showNotification(text, { silent: true });
    },
    clearTurnPrompt: async () => turnPrompt?.close(),
  };
}
