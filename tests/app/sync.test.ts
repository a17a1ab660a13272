import { afterAll, afterEach, beforeAll, expect, test, vi } from "vitest";
import {
  deleteRoute,
  getCoachSettings,
  getUser,
  saveActivityWithTrack,
  updateCoachSettings,
  updateProfile,
} from "@/lib/account/records";
import { createApiClient, REQUEST_TIMEOUT_MS } from "@/lib/api/api-client";
import { ConnectionError } from "@/lib/api/errors";
import { interceptRequests } from "../support/intercept-requests";
import {
  createActivityRecord,
  createRouteRecord,
  createTrackChunk,
} from "../support/records";
import { openManualSyncDevice } from "../support/test-device";
import { startTestServer, type TestServer } from "../support/test-server";

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
afterEach(() => {
  vi.unstubAllGlobals();
  vi.useRealTimers();
});

test.each([
  [422, "limit_reached"],
  [500, undefined],
])(
  "a record that gets status %d blocks no other and stays on the device",
  async (status, rejectionCode) => {
    const { account, client } = await openManualSyncDevice(server);
    const routes = [createRouteRecord(), createRouteRecord()];
    await account.routes.saveRecords(routes);
    interceptRequests((request) => {
      if (request.endsWith(routes[0].id))
        return Response.json(
          { error: { code: "limit_reached", message: "" } },
          { status },
        );
    });
    await account.syncQueue.syncNow();
    const { dirtyEntries } = account.routes.store.getState();
    expect(
      dirtyEntries.map((entry) => [entry.id, entry.rejectionCode]),
    ).toEqual([[routes[0].id, rejectionCode]]);

    vi.unstubAllGlobals();
    await account.syncQueue.syncNow({ includeRejected: true });
    expect((await client.get("/routes")).body.items).toHaveLength(2);
  },
);

test("an edit made during its record's upload is uploaded too", async () => {
  const { account, client } = await openManualSyncDevice(server);
  const route = createRouteRecord();
  await account.routes.saveRecord(route);
  interceptRequests((request) =>
    request.startsWith("PUT /routes")
      ? account.routes.saveRecord({ ...route, name: "Edited" })
      : undefined,
  );
  await account.syncQueue.syncNow();
  vi.unstubAllGlobals();
  expect(account.routes.getRecord(route.id)?.name).toBe("Edited");
  await account.syncQueue.syncNow();
  expect((await client.get(`/routes/${route.id}`)).body.name).toBe("Edited");
});

test("an edit wins over the version it replaces on a device whose clock is behind", async () => {
  const { account, client } = await openManualSyncDevice(server, {
    services: { clock: { getTimeMs: () => Date.UTC(2001, 0) } },
  });
  const route = createRouteRecord();
  await client.put(`/routes/${route.id}`, route);
  await account.syncQueue.syncNow();
  await account.routes.saveRecord({ ...route, name: "Edited" });
  await account.syncQueue.syncNow();
  expect((await client.get(`/routes/${route.id}`)).body.name).toBe("Edited");
});

test("two edits in quick succession both apply", async () => {
  const { account } = await openManualSyncDevice(server);
  await Promise.all([
    updateProfile(account, { weightKg: 70 }),
    updateProfile(account, { units: "mi" }),
    updateCoachSettings(account, { style: "push" }),
    updateCoachSettings(account, { promptEveryKm: 2 }),
  ]);
  expect(getUser(account)).toMatchObject({ weightKg: 70, units: "mi" });
  expect(getCoachSettings(account)).toMatchObject({
    style: "push",
    promptEveryKm: 2,
  });
});

test("a profile edit made offline keeps the fields that another device has changed since", async () => {
  const { account, client } = await openManualSyncDevice(server);
  await updateProfile(account, { weightKg: 70 });
  await account.syncQueue.syncNow();
  await updateProfile(account, { units: "mi" });
  await client.patch("/me", { weightKg: 65 });
  await account.syncQueue.syncNow();
  expect(getUser(account)).toMatchObject({ weightKg: 65, units: "mi" });
});

test.each([
  [0, 1],
  [1, 0],
])(
  "the later edit of each profile field wins when device %d uploads before device %d",
  async (...uploadOrder) => {
    let timeMs = Date.UTC(2026, 0);
    const services = { clock: { getTimeMs: () => ++timeMs } };
    const first = await openManualSyncDevice(server, { services });
    const { email } = first.client.user;
    const accounts = [
      first,
      await openManualSyncDevice(server, { services, email }),
    ].map(({ account }) => account);
    await updateProfile(accounts[0], { weightKg: 80 });
    await updateProfile(accounts[1], { weightKg: 75, displayName: "Earlier" });
    // A form submits its unchanged fields too.
    await updateProfile(accounts[0], { weightKg: 80, displayName: "Later" });
    for (const index of uploadOrder) await accounts[index].syncQueue.syncNow();
    for (const account of accounts) {
      await account.syncQueue.syncNow();
      expect(getUser(account)).toMatchObject({
        weightKg: 75,
        displayName: "Later",
      });
    }
  },
);

test.each([2001, 2900])(
  "a profile edit from a clock in the year %d applies, and blocks no later edit",
  async (year) => {
    const { account, client } = await openManualSyncDevice(server, {
      services: { clock: { getTimeMs: () => Date.UTC(year, 0) } },
    });
    await client.patch("/me", { weightKg: 60 });
    await account.syncQueue.syncNow();
    await updateProfile(account, { weightKg: 61 });
    await account.syncQueue.syncNow();
    const { body } = await client.get("/me");
    expect(body.weightKg).toBe(61);
    expect(body.fieldUpdatedAt.weightKg < "2900").toBe(true);
    await client.patch("/me", { weightKg: 62 });
    await account.syncQueue.syncNow();
    expect(getUser(account).weightKg).toBe(62);
  },
);

test.each(["/me", "/coach-settings", "/routes"])(
  "a timeout of %s blocks no other collection",
  async (path) => {
    const { account, client } = await openManualSyncDevice(server);
    await account.activities.saveRecord(createActivityRecord());
    interceptRequests((request) => {
      if (request.endsWith(path)) throw new TypeError("Aborted");
    });
    await account.syncQueue.syncNow();
    expect((await client.get("/activities")).body.items).toHaveLength(1);
  },
);

test("a pass reports an unreachable server after one request", async () => {
  const { account } = await openManualSyncDevice(server);
  await updateProfile(account, { weightKg: 70 });
  const failRequest = vi.fn(() => {
    throw new TypeError("Network request failed");
  });
  interceptRequests(failRequest);
  await account.syncQueue.syncNow();
  expect(failRequest.mock.calls).toEqual([["GET /sync-epoch"]]);
  expect(account.syncQueue.store.getState().error).toBeInstanceOf(
    ConnectionError,
  );
});

test("a route whose upload always times out blocks no other route and no download", async () => {
  const { account, client } = await openManualSyncDevice(server);
  const routes = [
    createRouteRecord(),
    createRouteRecord(),
    createRouteRecord(),
  ];
  await account.routes.saveRecords(routes.slice(0, 2));
  await client.put(`/routes/${routes[2].id}`, routes[2]);
  interceptRequests((request) => {
    if (request.endsWith(routes[0].id)) throw new TypeError("Aborted");
  });
  await account.syncQueue.syncNow();
  const { records, dirtyEntries } = account.routes.store.getState();
  expect(dirtyEntries.map(({ id }) => id)).toEqual([routes[0].id]);
  expect(records).toHaveLength(3);
});

test("an interrupted track upload resumes at the missing chunk", async () => {
  const { account } = await openManualSyncDevice(server);
  await saveActivityWithTrack(
    account,
    createActivityRecord(),
    createTrackChunk(900).points,
  );
  const chunkIndexes: number[] = [];
  interceptRequests((request) => {
    if (!request.includes("track-chunks")) return;
    if (chunkIndexes.push(Number(request.split("/").at(-1))) === 2)
      throw new TypeError("Network request failed");
  });
  await account.syncQueue.syncNow();
  expect(account.syncQueue.store.getState().dirtyCount).toBe(1);
  await account.syncQueue.syncNow();
  expect(chunkIndexes).toEqual([0, 1, 1, 2]);
});

test("deleting a route keeps its activity and clears routeId on the device and the server", async () => {
  const { account, client } = await openManualSyncDevice(server);
  const route = createRouteRecord();
  const activity = createActivityRecord({ routeId: route.id });
  await account.routes.saveRecord(route);
  await saveActivityWithTrack(account, activity, []);
  await account.syncQueue.syncNow();
  await deleteRoute(account, route.id);
  expect(account.activities.getRecord(activity.id)?.routeId).toBeNull();
  await account.syncQueue.syncNow();
  expect(
    (await client.get(`/activities/${activity.id}`)).body.routeId,
  ).toBeNull();
});

test("a save that storage refuses rejects and is not shown as saved", async () => {
  const { account, services } = await openManualSyncDevice(server);
  vi.spyOn(services.keyValueStore, "setItem").mockRejectedValueOnce(
    new Error("database or disk is full"),
  );
  await expect(account.routes.saveRecord(createRouteRecord())).rejects.toThrow(
    "full",
  );
  expect(account.routes.store.getState().records).toEqual([]);
});

test.each([200, 401])(
  "a captive portal's page with status %d neither confirms a change nor signs out",
  async (status) => {
    const { account, runtime } = await openManualSyncDevice(server);
    await account.routes.deleteRecord(createRouteRecord().id);
    interceptRequests(
      () => new Response("<html>Accept the terms</html>", { status }),
    );
    await account.syncQueue.syncNow();
    expect(account.syncQueue.store.getState().dirtyCount).toBe(1);
    expect(runtime.session.store.getState().status).toBe("signedIn");
  },
);

test("a request without a reply fails after the timeout", async () => {
  vi.useFakeTimers();
  vi.stubGlobal(
    "fetch",
    (_url: string, { signal }: RequestInit) =>
      new Promise((_, reject) => signal!.addEventListener("abort", reject)),
  );
  const handleError = vi.fn();
  createApiClient(server.url).requestJson("GET", "/healthz").catch(handleError);
  await vi.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
  expect(handleError).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(handleError).toHaveBeenCalledWith(expect.any(ConnectionError));
});
