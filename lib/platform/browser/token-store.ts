import { getTokenKey, type TokenStore } from "../storage";

export const browserTokenStore: TokenStore = {
  readToken: async (userId) => localStorage.getItem(getTokenKey(userId)),
  writeToken: async (userId, token) =>
    localStorage.setItem(getTokenKey(userId), token),
  deleteToken: async (userId) => localStorage.removeItem(getTokenKey(userId)),
};
