import { commonServices } from "../common-services";
import type { Services } from "../services";
import { openBrowserDatabase } from "./database";
import { browserLocation } from "./location";
import { BrowserMapFrame } from "./map-frame";
import { browserSharing } from "./sharing";
import { browserTokenStore } from "./token-store";

export function createBrowserServices(): Services {
  return {
    ...commonServices,
    apiUrl: window.location.origin,
    bundledTilePacks: [],
    location: browserLocation,
    MapFrame: BrowserMapFrame,
    openDatabase: openBrowserDatabase,
    openSystemSettings: null,
    playHaptic: null,
    sharing: browserSharing,
    tokenStore: browserTokenStore,
  };
}
