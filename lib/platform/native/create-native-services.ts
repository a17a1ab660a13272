import Constants from "expo-constants";
import { openDatabaseAsync } from "expo-sqlite";
import { Linking } from "react-native";
import { commonServices } from "../common-services";
import type { Services } from "../services";
import { DATABASE_NAME } from "../storage";
import { listBundledTilePacks } from "./bundled-tile-packs";
import { playHaptic } from "./haptics";
import { nativeLocation } from "./location";
import { NativeMapFrame } from "./map-frame";
import { nativeSharing } from "./sharing";
import { secureTokenStore } from "./token-store";

export function createNativeServices(): Services {
  return {
    ...commonServices,
    apiUrl: Constants.expoConfig?.extra?.apiUrl,
    bundledTilePacks: listBundledTilePacks(),
    location: nativeLocation,
    MapFrame: NativeMapFrame,
    openDatabase: () => openDatabaseAsync(DATABASE_NAME),
    openSystemSettings: () => Linking.openSettings(),
    playHaptic,
    sharing: nativeSharing,
    tokenStore: secureTokenStore,
  };
}
