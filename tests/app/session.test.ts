import { EventEmitter } from "node:events";
import { getSignInId } from "@roundway/core/schemas/auth";
import {
  afterAll,
  afterEach,
  beforeAll,
  expect,
  onTestFinished,
  test,
  vi,
} from "vitest";
import { loadCollections } from "@/lib/account/account-data";
import { saveActivityWithTrack, updateProfile } from "@/lib/account/records";
import { REQUEST_TIMEOUT_MS } from "@/lib/api/api-client";
import type { Services } from "@/lib/platform/services";
import { DatabaseLockedError } from "@/lib/platform/storage";
import { createRuntime, type Runtime } from "@/lib/runtime";
import { RETRY_DELAY_MS } from "@/lib/session/sign-out-queue";
import { expectRevocation, POLL_OPTIONS } from "../live/scenario";
import { signIn } from "../support/api-client";
import {
  createActivityRecord,
  createRouteRecord,
  createTrackChunk,
} from "../support/records";
import { suspendTimeouts } from "../support/suspend-timeouts";
import { openTestDevice } from "../support/test-device";
import { startTestServer, type TestServer } from "../support/test-server";

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
afterEach(() => vi.unstubAllGlobals());

/** An account that stayed open would send its retries to the `fetch` stub of a later test. */
function closeAfterTest({ session }: Runtime) {
  onTestFinished(() => session.store.getState().account?.closeAccount());
}

async function openDevice(services: Partial<Services> = {}) {
  const device = await openTestDevice(server, { services });
  closeAfterTest(device.runtime);
  await device.account.syncQueue.stopSyncing();
  return device;
}

async function openDeviceWithUnsyncedData() {
  const device = await openDevice();
  await device.account.routes.saveRecord(createRouteRecord());
  await saveActivityWithTrack(
    device.account,
    createActivityRecord(),
    createTrackChunk(10).points,
  );
  return device;
}

function disconnectNetwork() {
  vi.stubGlobal("fetch", () =>
    Promise.reject(new TypeError("Network request failed")),
  );
}

/** Leaves each request without a reply until the app aborts it or the test ends. No request times out. */
function stallNetwork() {
  const testEnd = new AbortController();
  onTestFinished(() => testEnd.abort());
  const stalledFetch = vi.fn(
    (_url: string, { signal }: RequestInit) =>
      new Promise((resolve, reject) => {
        signal!.addEventListener("abort", reject);
        testEnd.signal.addEventListener("abort", () =>
          resolve(new Response(null, { status: 204 })),
        );
      }),
  );
  suspendTimeouts(REQUEST_TIMEOUT_MS);
  vi.stubGlobal("fetch", stalledFetch);
  return stalledFetch;
}

/** Suspends the retry timer and returns its callback. The network is then available again. */
async function signOutOffline({ session }: Runtime) {
  disconnectNetwork();
  const retries = suspendTimeouts(RETRY_DELAY_MS);
  const result = await session.signOut(session.store.getState().account!);
  vi.unstubAllGlobals();
  expect(result).toEqual({ isDelivered: false });
  return retries[0];
}

async function countRecords({ session }: Runtime) {
  const account = session.store.getState().account!;
  await loadCollections(account);
  return (
    account.routes.store.getState().records.length +
    account.activities.store.getState().records.length
  );
}

async function restartApp(services: Services) {
  const runtime = createRuntime(services);
  closeAfterTest(runtime);
  await runtime.session.ensureRestored();
  return runtime;
}

test("the app restarts signed in with its data, offline and with an unreadable token store", async () => {
  const { services } = await openDeviceWithUnsyncedData();
  disconnectNetwork();
  vi.spyOn(services.tokenStore, "readToken").mockRejectedValue(
    new Error("The keychain is locked"),
  );
  const runtime = await restartApp(services);
  expect(runtime.session.store.getState().status).toBe("signedIn");
  expect(await countRecords(runtime)).toBe(2);
});

test("a 401 signs out, and the unsynced data uploads at that account's next sign-in", async () => {
  const { runtime, services, account, client } =
    await openDeviceWithUnsyncedData();
  await client.delete("/auth/session");
  await account.syncQueue.syncNow();
  await expect
    .poll(() => services.tokenStore.readToken(account.userId), POLL_OPTIONS)
    .toBeNull();
  expect(runtime.session.store.getState().status).toBe("expired");

  const { session } = await restartApp(services);
  expect(session.store.getState().status).toBe("expired");
  const nextClient = await signIn(server, client.user.email);
  await session.signIn(nextClient);
  await expect
    .poll(
      async () => (await nextClient.get("/activities")).body.items,
      POLL_OPTIONS,
    )
    .toHaveLength(1);
});

test("a late 401 for a replaced token does not sign out", async () => {
  const { runtime, account, client } = await openDevice();
  await runtime.session.signIn(await signIn(server, client.user.email));
  account.credentials.reportInvalidToken(client.token);
  await account.syncQueue.syncNow();
  expect(runtime.session.store.getState().status).toBe("signedIn");
});

test("signing out keeps unsynced data for its owner and shows none of it to the next account", async () => {
  const { runtime, account, client } = await openDeviceWithUnsyncedData();
  expect(await account.hasLocalOnlyData()).toBe(true);
  await runtime.session.signOut(account);
  expect((await client.get("/me")).status).toBe(401);

  const otherClient = await signIn(server);
  await runtime.session.signIn(otherClient);
  expect(await countRecords(runtime)).toBe(0);
  await account.syncQueue.syncNow();
  expect((await otherClient.get("/routes")).body.items).toEqual([]);

  await runtime.session.signIn(await signIn(server, client.user.email));
  expect(await countRecords(runtime)).toBe(2);
});

test.each(["signOut", "deleteAccount"] as const)(
  "%s leaves nothing of a synced account on the device",
  async (method) => {
    const { runtime, services, account } = await openDeviceWithUnsyncedData();
    await account.syncQueue.syncNow();
    await runtime.session[method](account);
    expect(
      (await services.keyValueStore.getAllKeys()).filter((key) =>
        /^(account|session)\//.test(key),
      ),
    ).toEqual([]);
    expect(
      await runtime.database.queryRows(
        "SELECT user_id FROM activities UNION SELECT user_id FROM track_chunks",
        [],
      ),
    ).toEqual([]);
    expect(await services.tokenStore.readToken(account.userId)).toBeNull();
  },
);

test("a failed account deletion keeps the session and the data", async () => {
  const { runtime, account } = await openDeviceWithUnsyncedData();
  disconnectNetwork();
  await expect(runtime.session.deleteAccount(account)).rejects.toThrow();
  expect(await countRecords(runtime)).toBe(2);
});

test("signing out removes the token and the data without waiting for a stalled server", async () => {
  const { runtime, services, account } = await openDeviceWithUnsyncedData();
  await account.syncQueue.syncNow();
  const stalledFetch = stallNetwork();
  void account.syncQueue.syncNow();
  await expect.poll(() => stalledFetch, POLL_OPTIONS).toHaveBeenCalled();
  void account.syncQueue.syncNow();

  void runtime.session.signOut(account);
  await expect
    .poll(() => account.keyValueStore.getAllKeys(), POLL_OPTIONS)
    .toEqual([]);
  expect(await services.tokenStore.readToken(account.userId)).toBeNull();
});

test("an offline sign-out leaves neither the token nor the user's ID on the device", async () => {
  const { runtime, services, account, client } = await openDevice();
  await signOutOffline(runtime);
  const { keyValueStore, tokenStore } = services;
  const keys = await keyValueStore.getAllKeys();
  expect(keys).toEqual([`session/sign-ins/${getSignInId(client.token)}`]);
  expect(await keyValueStore.getItem(keys[0])).toBe("signed-out");
  expect(await tokenStore.readToken(account.userId)).toBeNull();
});

test.each(["foreground", "reconnect", "restart", "sign-in", "retry timer"])(
  "an offline sign-out revokes the token on the next %s",
  async (trigger) => {
    const events = new EventEmitter();
    const createSubscriber = (name: string) => (listener: () => void) => {
      events.on(name, listener);
      return () => events.off(name, listener);
    };
    const { runtime, services, client } = await openDevice({
      subscribeToForeground: createSubscriber("foreground"),
      subscribeToReconnect: createSubscriber("reconnect"),
    });
    const nextClient = await signIn(server);
    const runRetry = await signOutOffline(runtime);
    expect((await client.get("/me")).status).toBe(200);

    events
      .on("restart", () => restartApp(services))
      .on("sign-in", () => runtime.session.signIn(nextClient))
      .on("retry timer", runRetry)
      .emit(trigger);
    await expectRevocation(client);
  },
);

test("signing out revokes a token that is unreadable", async () => {
  const { services, client } = await openDevice();
  vi.spyOn(services.tokenStore, "readToken").mockRejectedValue(
    new Error("The keychain is locked"),
  );
  const { session } = await restartApp(services);
  await session.signOut(session.store.getState().account!);
  expect((await client.get("/me")).status).toBe(401);
});

test("signing out stops location tracking and live share while another controller is still closing", async () => {
  const { runtime, services, account, client } = await openDevice();
  await updateProfile(account, { weightKg: 70 });
  await account.workout.startWorkout({ route: null, activity: "run" });
  await account.live.publisher.startSharing();
  const stopTracking = vi.spyOn(services.location, "stopTracking");
  vi.spyOn(account.health, "stopImporting").mockReturnValue(
    new Promise(() => {}),
  );

  void runtime.session.signOut(account);
  await expect.poll(() => stopTracking, POLL_OPTIONS).toHaveBeenCalled();
  expect(account.live.publisher.store.getState().session).toBeNull();
  await expectRevocation(client);
});

test("a deletion that completes while the account closes uploads at the next sign-in", async () => {
  const { runtime, account, client } = await openDeviceWithUnsyncedData();
  await account.syncQueue.syncNow();
  const [route] = account.routes.store.getState().records;
  const unsubscribe = runtime.session.store.subscribe(
    () => void account.routes.deleteRecord(route.id),
  );
  await runtime.session.signOut(account);
  unsubscribe();

  const nextClient = await signIn(server, client.user.email);
  await runtime.session.signIn(nextClient);
  await runtime.session.store.getState().account!.syncQueue.syncNow();
  expect((await nextClient.get("/routes")).body.items).toEqual([]);
});

test("a second tab that takes over has the records that the first tab saved meanwhile", async () => {
  const { services, account } = await openDeviceWithUnsyncedData();
  disconnectNetwork();
  const openDatabase = vi.fn<Services["openDatabase"]>(() =>
    Promise.reject(new DatabaseLockedError()),
  );
  const secondTab = await restartApp({ ...services, openDatabase });
  await expect(countRecords(secondTab)).rejects.toThrow(DatabaseLockedError);

  await account.routes.saveRecord(createRouteRecord());
  openDatabase.mockImplementation(services.openDatabase);
  expect(await countRecords(secondTab)).toBe(3);
});

test("a track that arrives after sign-out is not stored", async () => {
  const { runtime, account } = await openDevice();
  vi.stubGlobal("fetch", async () => {
    vi.unstubAllGlobals();
    await runtime.session.signOut(account);
    return Response.json(createTrackChunk(10));
  });
  await expect(
    account.tracks.loadTrack(createActivityRecord({ trackChunkCount: 1 })),
  ).rejects.toThrow();
  expect(
    await runtime.database.queryRows("SELECT * FROM track_chunks", []),
  ).toEqual([]);
});
