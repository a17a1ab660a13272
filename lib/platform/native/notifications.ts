import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";
import { i18n } from "@/lib/i18n/i18n";
import { memoizeTask } from "@/lib/storage/task-queue";
import type { NotificationService } from "../notifications";

const REMINDER_CHANNEL_ID = "reminders";
const TURN_CHANNEL_ID = "turns";
const TURN_PROMPT_ID = "turn-prompt";
const TURN_VIBRATION_PATTERN_MS = [0, 250];
/** From Android 14, a new install lacks the exact-alarm permission. */
const EXACT_ALARM_OPT_IN_API_LEVEL = 34;

/** Android 13 shows its permission prompt only after a channel exists. */
const ensureChannels = memoizeTask(async () => {
  if (Platform.OS !== "android") return;
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: i18n.t("health.notifications.reminderChannel"),
    importance,
  });
  // A sound would talk over the spoken prompt; the vibration is what a watch mirrors.
  await Notifications.setNotificationChannelAsync(TURN_CHANNEL_ID, {
    name: i18n.t("health.notifications.turnChannel"),
    importance,
    sound: null,
    enableVibrate: true,
    vibrationPattern: TURN_VIBRATION_PATTERN_MS,
    showBadge: false,
  });
});

export function createNativeNotifications(): NotificationService {
  // Without a handler, a notification that arrives while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => ({
      shouldShowBanner: request.identifier !== TURN_PROMPT_ID,
      shouldShowList: true,
      // On Android, false would also suppress a turn prompt's vibration.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    canDeliverWhileClosed: true,
    openExactAlarmSettings:
      Platform.OS === "android" &&
      Platform.Version >= EXACT_ALARM_OPT_IN_API_LEVEL
        ? () =>
            Linking.sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM")
        : undefined,
    async getAccess() {
      const { granted, canAskAgain } =
        await Notifications.getPermissionsAsync();
      return granted ? "granted" : canAskAgain ? "undetermined" : "denied";
    },
    async requestAccess() {
      await ensureChannels();
      await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
    },
    async scheduleReminder({ id, timeMs, title, body, date }) {
      await ensureChannels();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { date } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: timeMs,
          channelId: REMINDER_CHANNEL_ID,
        },
      });
    },
    cancelReminder: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async listReminderIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests
        .map(({ identifier }) => identifier)
        .filter((id) => id !== TURN_PROMPT_ID);
    },
    subscribeToReminderTaps(listener) {
      const handleResponse = (
        response: Notifications.NotificationResponse | null,
      ): void => {
        const date = response?.notification.request.content.data?.date;
        if (typeof date !== "string") return;
        Notifications.clearLastNotificationResponse();
        listener(date);
      };
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription =
        Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
    async postTurnPrompt(text) {
      await ensureChannels();
      await Notifications.scheduleNotificationAsync({
        identifier: TURN_PROMPT_ID,
        content: {
          title: text,
          sound: false,
          vibrate: TURN_VIBRATION_PATTERN_MS,
        },
        trigger: { channelId: TURN_CHANNEL_ID },
      });
    },
    clearTurnPrompt: () =>
      Notifications.dismissNotificationAsync(TURN_PROMPT_ID),
  };
}
