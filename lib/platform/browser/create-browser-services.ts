import { alignFixTimes } from "@/lib/location/align-fix-times";
import { commonServices } from "../common-services";
import type { Services } from "../services";
import { getCalendarPreferences } from "./calendar";
import { openBrowserDatabase } from "./database";
import { browserLocation } from "./location";
import { BrowserMapFrame } from "./map-frame";
import { createBrowserNotifications } from "./notifications";
import { browserSharing } from "./sharing";
import {
  createBrowserSpeechOutput,
  createBrowserSpeechRecognizer,
} from "./speech";
import { browserTokenStore } from "./token-store";

export function createBrowserServices(): Services {
  return {
    ...commonServices,
    apiUrl: window.location.origin,
    bundledTilePacks: [],
    contacts: null,
    getCalendarPreferences,
    healthStore: null,
    location: alignFixTimes(browserLocation, commonServices.clock),
    MapFrame: BrowserMapFrame,
    notifications: createBrowserNotifications(),
    openDatabase: openBrowserDatabase,
    openSystemSettings: null,
    playHaptic: null,
    publicUrl: window.location.origin,
    sharing: browserSharing,
    speechOutput: createBrowserSpeechOutput(),
    speechRecognizer: createBrowserSpeechRecognizer(),
    tokenStore: browserTokenStore,
  };
}
