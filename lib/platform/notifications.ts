import type { Unsubscribe } from "./services";

export type NotificationAccess = "undetermined" | "granted" | "denied";

export interface Reminder {
  id: string;
  timeMs: number;
  title: string;
  body: string;
  /** The date of the planned workout, which a tap reports. */
  date: string;
}

/** Local notifications. Nothing is sent through a push service. */
export interface NotificationService {
  /** False where reminders appear only while the app is open. */
  canDeliverWhileClosed: boolean;
  getAccess(): Promise<NotificationAccess>;
  requestAccess(): Promise<void>;
  /** Exists where punctual reminders need a permission that only the system settings grant. */
  openExactAlarmSettings?(): Promise<void>;
  /** Replaces a pending reminder with the same `id`. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(id: string): Promise<void>;
  /** Lists the pending reminders, including those of earlier launches. */
  listReminderIds(): Promise<string[]>;
  /** Also reports the tap that launched the app. */
  subscribeToReminderTaps(listener: (date: string) => void): Unsubscribe;
  /** Replaces the previous turn prompt. */
  postTurnPrompt(text: string): Promise<void>;
  clearTurnPrompt(): Promise<void>;
}
