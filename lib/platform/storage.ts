import type { AsyncStorageStatic } from "@react-native-async-storage/async-storage";

export type KeyValueStore = Pick<
  AsyncStorageStatic,
  "getItem" | "setItem" | "removeItem" | "getAllKeys"
>;

export type SqlValue = string | number | Uint8Array | null;

export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

export const DATABASE_NAME = "roundway.db";

export class DatabaseLockedError extends Error {
  constructor() {
    super(`Another browser tab holds the lock on ${DATABASE_NAME}`);
  }
}

/** Tokens are keyed by user, so an account that is open in another tab cannot send a later account's token. */
export function getTokenKey(userId: string): string {
  return `session-token.${userId}`;
}

export interface TokenStore {
  /** Resolves to `null` when no token is stored, and rejects when the store is unreadable. */
  readToken(userId: string): Promise<string | null>;
  writeToken(userId: string, token: string): Promise<void>;
  deleteToken(userId: string): Promise<void>;
}
