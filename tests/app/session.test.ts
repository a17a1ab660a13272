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
import type { Services } from "@/lib/platform/services";
import { DatabaseLockedError } from "@/lib/platform/storage";
import { createRuntime, type Runtime } from "@/lib/runtime";
import { signIn } from "../support/api-client";
import {
  createActivityRecord,
  createRouteRecord,
  createTrackChunk,
} from "../support/records";
import { openTestDevice } from "../support/test-device";
import { startTestServer, type TestServer } from "../support/test-server";

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
afterEach(() => vi.unstubAllGlobals());

async function openDeviceWithUnsyncedData() {
  const device = await openTestDevice(server);
  await device.account.syncQueue.stopSyncing();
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

/** Leaves each request without a reply until it is aborted or the test ends. */
function stallNetwork() {
  const testEnd = new AbortController();
  onTestFinished(() => testEnd.abort());
  const stalledFetch = vi.fn(
    (_url: string, { signal }: RequestInit) =>
      new Promise((_, reject) => {
        if (signal!.aborted) reject();
        signal!.addEventListener("abort", reject);
        testEnd.signal.addEventListener("abort", reject);
      }),
  );
  vi.stubGlobal("fetch", stalledFetch);
  return stalledFetch;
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
    .poll(() => services.tokenStore.readToken(account.userId))
    .toBeNull();
  expect(runtime.session.store.getState().status).toBe("expired");

  const { session } = await restartApp(services);
  expect(session.store.getState().status).toBe("expired");
  const nextClient = await signIn(server, client.user.email);
  await session.signIn(nextClient);
  await expect
    .poll(async () => (await nextClient.get("/activities")).body.items, {
      timeout: 10_000,
    })
    .toHaveLength(1);
});

test("a late 401 for a replaced token does not sign out", async () => {
  const { runtime, account, client } = await openTestDevice(server);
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
  await expect.poll(() => stalledFetch).toHaveBeenCalled();
  void account.syncQueue.syncNow();

  void runtime.session.signOut(account);
  await expect
    .poll(() => account.keyValueStore.getAllKeys(), { timeout: 5000 })
    .toEqual([]);
  expect(await services.tokenStore.readToken(account.userId)).toBeNull();
});

test("signing out stops location tracking while another controller is still closing", async () => {
  const { runtime, services, account } = await openTestDevice(server);
  await updateProfile(account, { weightKg: 70 });
  await account.workout.startWorkout({ route: null, activity: "run" });
  await account.live.publisher.startSharing();
  const stopTracking = vi.spyOn(services.location, "stopTracking");
  vi.spyOn(account.health, "stopImporting").mockReturnValue(
    new Promise(() => {}),
  );

  void runtime.session.signOut(account);
  await expect.poll(() => stopTracking).toHaveBeenCalled();
  expect(account.live.publisher.store.getState().session).toBeNull();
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
  const { runtime, account } = await openTestDevice(server);
  await account.syncQueue.stopSyncing();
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
