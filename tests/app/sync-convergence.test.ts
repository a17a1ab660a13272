import fc from "fast-check";
import { afterAll, afterEach, beforeAll, expect, test, vi } from "vitest";
import {
  createAccountData,
  loadCollections,
  type AccountData,
} from "@/lib/account/account-data";
import { saveActivityWithTrack } from "@/lib/account/records";
import { createDatabase } from "@/lib/storage/database";
import { signIn, type TestAccount } from "../support/api-client";
import { backUpDatabase } from "../support/database-backup";
import {
  createActivityRecord,
  createRouteRecord,
  createTrackChunk,
} from "../support/records";
import { createTestServices } from "../support/test-device";
import { startTestServer, type TestServer } from "../support/test-server";

const TRACK_POINTS = createTrackChunk(320).points;
const FAULTS = [
  "dropRequest",
  "dropReply",
  "delayRequest",
  "repeatRequest",
] as const;
const realFetch = fetch;

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
afterEach(() => vi.unstubAllGlobals());

/** Applies one element of `faults` to each request. Returns the requests that are still to be delivered. */
function injectFaults(faults: ((typeof FAULTS)[number] | null)[]) {
  const delayedRequests: (() => Promise<unknown>)[] = [];
  vi.stubGlobal("fetch", async (url: string, init: RequestInit) => {
    const sendRequest = () => realFetch(url, init);
    const deliverRequest = () =>
      sendRequest().then((response) => response.text());
    const fault = faults.pop();
    if (fault === "delayRequest" || fault === "repeatRequest")
      delayedRequests.push(deliverRequest);
    if (!fault || fault === "repeatRequest") return sendRequest();
    if (fault === "dropReply") await deliverRequest();
    throw new TypeError("Network request failed");
  });
  return delayedRequests;
}

/** Returns a function that starts the app on the same device storage each time. */
async function createDevice(client: TestAccount, getTimeMs: () => number) {
  const services = await createTestServices({
    apiUrl: server.url,
    clock: { getTimeMs },
  });
  return async () => {
    const credentials = {
      getToken: async () => client.token,
      reportInvalidToken: vi.fn(),
    };
    const data = createAccountData(
      services,
      createDatabase(services.openDatabase),
      client.user.id,
      credentials,
    );
    await loadCollections(data);
    return data;
  };
}

function listNames(records: readonly { id: string; name: string | null }[]) {
  return records.map(({ id, name }) => [id, name]).sort();
}

function listRecords({ routes, activities }: AccountData) {
  return [
    ...routes.store.getState().records,
    ...activities.store.getState().records,
  ];
}

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    "create",
    "create",
    "edit",
    "edit",
    "delete",
    "sync",
    "sync",
    "sync",
    "sync",
    "sync",
    "deliver",
    "restart",
    "rewriteTrack",
    "loadTrack",
    "backUp",
    "restore",
  ),
  collectionName: fc.constantFrom("routes", "activities"),
  deviceIndex: fc.nat(1),
  itemIndex: fc.nat(100),
});
const faultArbitrary = fc.oneof(
  { arbitrary: fc.constant(null), weight: 2 },
  fc.constantFrom(...FAULTS),
);

const SCENARIOS = fc.sample(
  fc.record({
    steps: fc.array(stepArbitrary, { minLength: 60, maxLength: 80 }),
    faults: fc.array(faultArbitrary, { minLength: 300 }),
  }),
  { seed: 20270107, numRuns: 12, unbiased: true },
);

test.each(SCENARIOS)(
  "two devices converge despite database restores and dropped, repeated and reordered requests in scenario %#",
  async ({ steps, faults }) => {
    const client = await signIn(server);
    let timeMs = Date.now() - 60_000;
    const starters = [
      await createDevice(client, () => ++timeMs),
      await createDevice(client, () => ++timeMs),
    ];
    const devices = [await starters[0](), await starters[1]()];
    const expectedNames = new Map<string, string>();
    // Only the device that recorded a track rewrites it, so that its last version is defined.
    const expectedTracks = new Map<
      string,
      { deviceIndex: number; points: typeof TRACK_POINTS }
    >();
    const restoreFunctions = [await backUpDatabase(server.database)];
    const delayedRequests = injectFaults([...faults]);

    for (const [
      stepIndex,
      { action, collectionName, deviceIndex, itemIndex },
    ] of steps.entries()) {
      const device = devices[deviceIndex];
      const collection = device[collectionName];
      const { records } = collection.store.getState();
      const record = records[itemIndex % records.length];
      const activities = device.activities.store.getState().records;
      const activity = activities[itemIndex % activities.length];
      const track = expectedTracks.get(activity?.id);
      const name = `Version ${stepIndex}`;
      if (action === "create") {
        const created =
          collectionName === "routes"
            ? createRouteRecord({ name, actualKm: 0.5 })
            : createActivityRecord({ name });
        await ("mode" in created
          ? device.routes.saveRecord(created)
          : saveActivityWithTrack(device, created, TRACK_POINTS));
        expectedNames.set(created.id, name);
        expectedTracks.set(created.id, { deviceIndex, points: TRACK_POINTS });
      } else if (action === "edit" && record) {
        await collection.saveRecord({ ...record, name } as never);
        if (expectedNames.has(record.id)) expectedNames.set(record.id, name);
      } else if (action === "delete" && record) {
        await collection.deleteRecord(record.id);
        expectedNames.delete(record.id);
      } else if (action === "sync") {
        await device.syncQueue.syncNow();
      } else if (action === "deliver") {
        await delayedRequests.splice(
          itemIndex % delayedRequests.length,
          1,
        )[0]?.();
      } else if (action === "restart") {
        devices[deviceIndex] = await starters[deviceIndex]();
      } else if (
        action === "rewriteTrack" &&
        track?.deviceIndex === deviceIndex
      ) {
        track.points = TRACK_POINTS.slice(itemIndex % 40);
        await saveActivityWithTrack(
          device,
          { ...activity, name },
          track.points,
        );
        if (expectedNames.has(activity.id))
          expectedNames.set(activity.id, name);
      } else if (action === "loadTrack" && activity) {
        await device.tracks.loadTrack(activity).catch(() => {});
      } else if (action === "backUp") {
        restoreFunctions.push(await backUpDatabase(server.database));
      } else if (action === "restore") {
        await restoreFunctions[itemIndex % restoreFunctions.length]();
      }
    }

    vi.unstubAllGlobals();
    for (const device of devices) await device.syncQueue.syncNow();
    for (const deliverRequest of delayedRequests.reverse())
      await deliverRequest();
    const expected = [...expectedNames].sort();
    const startNewDevice = await createDevice(client, () => ++timeMs);
    for (const device of [...devices, await startNewDevice()]) {
      await device.syncQueue.syncNow();
      expect(device.syncQueue.store.getState()).toMatchObject({
        error: null,
        dirtyCount: 0,
      });
      expect(listNames(listRecords(device))).toEqual(expected);
      for (const activity of device.activities.store.getState().records) {
        expect(await device.tracks.loadTrack(activity)).toEqual(
          expectedTracks.get(activity.id)!.points,
        );
      }
    }
    const pages = [
      await client.get("/routes"),
      await client.get("/activities"),
    ];
    expect(listNames(pages.flatMap(({ body }) => body.items))).toEqual(
      expected,
    );
    // This keeps the later scenarios' backups small.
    await client.delete("/me");
  },
);
