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
    "deliver",
    "restart",
  ),
  collectionName: fc.constantFrom("routes", "activities"),
  deviceIndex: fc.nat(1),
  itemIndex: fc.nat(100),
});
const faultArbitrary = fc.oneof(fc.constant(null), fc.constantFrom(...FAULTS));

test("two devices converge on the last edits despite dropped, repeated and reordered requests", async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 40 }),
    fc.array(faultArbitrary, { minLength: 200 }),
    async (steps, faults) => {
      const client = await signIn(server);
      let timeMs = Date.now() - 60_000;
      const starters = [
        await createDevice(client, () => ++timeMs),
        await createDevice(client, () => ++timeMs),
      ];
      const devices = [await starters[0](), await starters[1]()];
      const expectedNames = new Map<string, string>();
      const delayedRequests = injectFaults([...faults]);

      for (const [
        stepIndex,
        { action, collectionName, deviceIndex, itemIndex },
      ] of steps.entries()) {
        const device = devices[deviceIndex];
        const collection = device[collectionName];
        const { records } = collection.store.getState();
        const record = records[itemIndex % records.length];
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
        }
      }

      vi.unstubAllGlobals();
      for (const device of devices) await device.syncQueue.syncNow();
      for (const deliverRequest of delayedRequests.reverse())
        await deliverRequest();
      const expected = [...expectedNames].sort();
      for (const device of devices) {
        await device.syncQueue.syncNow();
        expect(device.syncQueue.store.getState()).toMatchObject({
          error: null,
          dirtyCount: 0,
        });
        expect(listNames(listRecords(device))).toEqual(expected);
        for (const activity of device.activities.store.getState().records) {
          expect(await device.tracks.loadTrack(activity)).toEqual(TRACK_POINTS);
        }
      }
      const pages = [
        await client.get("/routes"),
        await client.get("/activities"),
      ];
      expect(listNames(pages.flatMap(({ body }) => body.items))).toEqual(
        expected,
      );
    },
  );
  await fc.assert(property, {
    seed: 20270107,
    numRuns: 12,
    endOnFailure: true,
  });
});
