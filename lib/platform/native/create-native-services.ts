import Constants from "expo-constants";
import { openDatabaseAsync } from "expo-sqlite";
import { Linking } from "react-native";
import { alignFixTimes } from "@/lib/location/align-fix-times";
import { commonServices } from "../common-services";
import type { Services } from "../services";
import { DATABASE_NAME, type SqlConnection } from "../storage";
import { listBundledTilePacks } from "./bundled-tile-packs";
import { getCalendarPreferences } from "./calendar";
import { nativeContacts } from "./contacts";
import { playHaptic } from "./haptics";
import { nativeHealthStore } from "./health-store";
import { nativeLocation } from "./location";
import { NativeMapFrame } from "./map-frame";
import { createNativeNotifications } from "./notifications";
import { nativeSharing } from "./sharing";
import { createNativeSpeechOutput } from "./speech-output";
import { nativeSpeechRecognizer } from "./speech-recognizer";
import { secureTokenStore } from "./token-store";

async function openDatabase(): Promise<SqlConnection> {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  // A workout commits once a second; this mode flushes one file per commit instead of two.
  await connection.execAsync("PRAGMA journal_mode = WAL");
  return connection;
}

export function createNativeServices(): Services {
  return {
    ...commonServices,
    apiUrl: Constants.expoConfig?.extra?.apiUrl,
    bundledTilePacks: listBundledTilePacks(),
    contacts: nativeContacts,
    getCalendarPreferences,
    healthStore: nativeHealthStore,
    location: alignFixTimes(nativeLocation, commonServices.clock),
    MapFrame: NativeMapFrame,
    notifications: createNativeNotifications(),
    openDatabase,
    openSystemSettings: () => Linking.openSettings(),
    playHaptic,
    publicUrl: Constants.expoConfig?.extra?.apiUrl,
    sharing: nativeSharing,
    speechOutput: createNativeSpeechOutput(),
    speechRecognizer: nativeSpeechRecognizer,
    tokenStore: secureTokenStore,
  };
}
