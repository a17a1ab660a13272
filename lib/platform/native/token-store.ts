import * as SecureStore from "expo-secure-store";
import { getTokenKey, type TokenStore } from "../storage";

// Live share and uploads read the token while the screen is locked.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secureTokenStore: TokenStore = {
  readToken: (userId) => SecureStore.getItemAsync(getTokenKey(userId), OPTIONS),
  writeToken: (userId, token) =>
    SecureStore.setItemAsync(getTokenKey(userId), token, OPTIONS),
  deleteToken: (userId) =>
    SecureStore.deleteItemAsync(getTokenKey(userId), OPTIONS),
};
