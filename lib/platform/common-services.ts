import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";
import * as Passkeys from "react-native-passkeys";
import { keepScreenOn } from "./keep-screen-on";
import type { PasskeyService } from "./passkeys";
import type { Services } from "./services";

/** Phones report a dismissed prompt as `UserCancelled`, browsers as `NotAllowedError`. */
function ignoreCancellation(error: Error & { code?: string }): null {
  if (/cancel|NotAllowed/i.test(`${error.name} ${error.code} ${error.message}`))
    return null;
  throw error;
}

const passkeyService: PasskeyService = {
  createCredential: (options) =>
    Passkeys.create(options).catch(ignoreCancellation),
  getCredential: (options) => Passkeys.get(options).catch(ignoreCancellation),
};

/** The services whose libraries work on phones and in browsers alike. */
export const commonServices = {
  clock: { getTimeMs: () => Date.now() },
  createUuid: randomUUID,
  keepScreenOn,
  keyValueStore: AsyncStorage,
  openSocket: (url) => new WebSocket(url),
  passkeys: Passkeys.isSupported() ? passkeyService : null,
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") listener();
    });
    return () => subscription.remove();
  },
  subscribeToReconnect(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) listener();
    });
    return () => subscription.remove();
  },
} satisfies Partial<Services>;
