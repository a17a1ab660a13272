import { randomUUID } from "node:crypto";
import initSqlJs from "sql.js";
import { WebSocket } from "ws";
import type { Services } from "@/lib/platform/services";
import type { KeyValueStore, SqlConnection } from "@/lib/platform/storage";
import { createRuntime } from "@/lib/runtime";
import { signIn } from "./api-client";
import { createSqlConnection } from "./sql-connection";
import type { TestServer } from "./test-server";

export function createMemoryKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

/** Opens real SQLite in memory. */
async function openMemoryConnection(): Promise<SqlConnection> {
  return createSqlConnection(new (await initSqlJs()).Database());
}

/** Creates one device's services. A second `createRuntime` on them is an app restart. */
export async function createTestServices(
  overrides: Partial<Services> = {},
): Promise<Services> {
  const connection = await openMemoryConnection();
  const tokens = createMemoryKeyValueStore();
  return {
    apiUrl: "",
    bundledTilePacks: [],
    clock: { getTimeMs: () => Date.now() },
    contacts: null,
    createUuid: randomUUID,
    getCalendarPreferences: () => ({
      languageTag: "en-GB",
      firstWeekday: 1,
      uses24HourClock: true,
    }),
    healthStore: null,
    keyValueStore: createMemoryKeyValueStore(),
    location: {
      getAccess: async () => ({ level: "always", isPrecise: true }),
      requestForegroundAccess: async () => {},
      requestBackgroundAccess: null,
      watchPosition: () => () => {},
      setTrackingHandler: () => {},
      startTracking: async () => {},
      stopTracking: async () => {},
    },
    notifications: null,
    openDatabase: async () => connection,
    openSocket: (url) => new WebSocket(url),
    openSystemSettings: null,
    passkeys: null,
    playHaptic: null,
    sharing: { deleteSharedFiles: async () => {} },
    speechOutput: null,
    speechRecognizer: null,
    subscribeToForeground: () => () => {},
    subscribeToReconnect: () => () => {},
    tokenStore: {
      readToken: tokens.getItem,
      writeToken: tokens.setItem,
      deleteToken: tokens.removeItem,
    },
    ...overrides,
  } as Services;
}

/** Starts the app's runtime on a new device and signs in to `email`, or to a new account. */
export async function openTestDevice(
  server: TestServer,
  options: { email?: string; services?: Partial<Services> } = {},
) {
  const services = await createTestServices({
    apiUrl: server.url,
    ...options.services,
  });
  const runtime = createRuntime(services);
  const client = await signIn(server, options.email);
  await runtime.session.signIn(client);
  return {
    services,
    runtime,
    client,
    account: runtime.session.store.getState().account!,
  };
}

/** Opens a device that syncs only on request. */
export async function openManualSyncDevice(
  ...parameters: Parameters<typeof openTestDevice>
) {
  const device = await openTestDevice(...parameters);
  await device.account.syncQueue.stopSyncing();
  return device;
}
