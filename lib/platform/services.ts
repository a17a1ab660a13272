import type { CalendarPreferences } from "@/lib/i18n/date-formatter";
import type { ComponentType } from "react";
import type { ContactsService } from "./contacts";
import type { HealthStore } from "./health-store";
import type { LocationService } from "./location";
import type { BundledTilePack, MapFrameProps } from "./map";
import type { NotificationService } from "./notifications";
import type { PasskeyService } from "./passkeys";
import type { SharingService } from "./sharing";
import type { SpeechOutput, SpeechRecognizer } from "./speech";
import type { KeyValueStore, SqlConnection, TokenStore } from "./storage";

export type Unsubscribe = () => void;

export interface Clock {
  getTimeMs(): number;
}

export type HapticPattern = "light" | "medium" | "success";

/** Everything that the app needs from its device. A capability that the device lacks is `null`. */
export interface Services {
  apiUrl: string;
  bundledTilePacks: readonly BundledTilePack[];
  clock: Clock;
  contacts: ContactsService | null;
  createUuid(): string;
  getCalendarPreferences(): CalendarPreferences;
  healthStore: HealthStore | null;
  /** Keeps the screen on until the result is called. */
  keepScreenOn(): Unsubscribe;
  keyValueStore: KeyValueStore;
  location: LocationService;
  MapFrame: ComponentType<MapFrameProps>;
  notifications: NotificationService | null;
  /** Throws `DatabaseLockedError` while another instance of the app holds the database. */
  openDatabase(): Promise<SqlConnection>;
  openSocket(url: string): WebSocket;
  openSystemSettings: (() => Promise<void>) | null;
  passkeys: PasskeyService | null;
  playHaptic: ((pattern: HapticPattern) => void) | null;
  /** The origin of links that open the app. */
  publicUrl: string;
  sharing: SharingService;
  speechOutput: SpeechOutput | null;
  speechRecognizer: SpeechRecognizer | null;
  /** Calls `listener` when the app returns to the foreground. */
  subscribeToForeground(listener: () => void): Unsubscribe;
  /** Calls `listener` when the device regains a network connection. */
  subscribeToReconnect(listener: () => void): Unsubscribe;
  tokenStore: TokenStore;
}
