import { importTrack } from "@roundway/core/analysis/import-track";
import { offsetPosition } from "@roundway/core/geo/coordinates";
import { getTrainingLog } from "@roundway/core/stats/training-log";
import {
  afterAll,
  afterEach,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from "vitest";
import {
  createFakeHealth,
  type FakeWorkout,
} from "@/dev/fakes/fake-health-store";
import { MovementSimulator } from "@/dev/simulation/movement-simulator";
import { saveActivityWithTrack } from "@/lib/account/records";
import { deleteActivity } from "@/lib/history/delete-activity";
import { HealthAccessError } from "@/lib/platform/health-store";
import { readAllChanges } from "../support/api-client";
import { createTrackChunk } from "../support/records";
import { openTestDevice } from "../support/test-device";
import { startTestServer, type TestServer } from "../support/test-server";
import { createActivityAt } from "../support/training";

const START = "2026-06-10T07:00Z";
const START_MS = Date.parse(START);
const MINUTE_MS = 60_000;

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
afterEach(() => vi.restoreAllMocks());

async function openDevice(email?: string) {
  const clock = {
    timeMs: START_MS + 180 * MINUTE_MS,
    getTimeMs: () => clock.timeMs,
  };
  const fake = createFakeHealth(clock);
  const { account, client } = await openTestDevice(server, {
    email,
    services: { clock, healthStore: fake.healthStore },
  });
  onTestFinished(() => account.closeAccount());
  await account.syncQueue.syncNow();
  return {
    account,
    clock,
    fake,
    email: client.user.email,
    listActivities: () =>
      getTrainingLog(account.activities.store.getState().records).map(
        ({ activity }) => activity,
      ),
    async countOnServer() {
      await account.syncQueue.syncNow();
      return (await readAllChanges(client, "/activities")).items.length;
    },
    importWorkouts(workouts: FakeWorkout[] | number) {
      if (typeof workouts === "number") fake.generateWorkouts(workouts);
      else fake.store.setState({ workouts });
      return account.health.connectStore();
    },
  };
}

/** `fromMin` and `toMin` count from `START`. */
function createWorkout(
  fromMin: number,
  toMin: number,
  overrides: Partial<FakeWorkout> = {},
): FakeWorkout {
  return {
    externalId: `workout-${fromMin}-${toMin}`,
    type: "run",
    name: null,
    startMs: START_MS + fromMin * MINUTE_MS,
    endMs: START_MS + toMin * MINUTE_MS,
    utcOffsetMin: 120,
    movingSec: 0,
    distanceM: 5000,
    climbM: 0,
    kcal: 0,
    fixes: [],
    ...overrides,
  };
}

function simulateFixes() {
  const start = { lat: 47.5, lng: 8.5 };
  return new MovementSimulator({
    positions: [start, offsetPosition(start, 0, 9000)],
    startTimeMs: START_MS,
    speedMps: 3,
  }).advance(600);
}

function disconnectNetwork() {
  return vi
    .spyOn(globalThis, "fetch")
    .mockRejectedValue(new TypeError("fetch failed"));
}

describe("import", () => {
  test("2,500 workouts imported twice, and again on a second device, have 2,500 ids", async () => {
    const first = await openDevice();
    const second = await openDevice(first.email);
    disconnectNetwork();
    const completedCounts: number[] = [];
    first.account.health.store.subscribe(
      (state) =>
        state.status === "importing" &&
        state.progress &&
        completedCounts.push(state.progress.completedCount),
    );
    for (const device of [first, first, second]) {
      device.fake.setWatchWorn(false);
      await device.importWorkouts(2500);
      expect(device.account.activities.store.getState().records).toHaveLength(
        2500,
      );
    }
    expect(completedCounts).toEqual(
      Array.from({ length: 50 }, (_, index) => index * 50),
    );
    expect(
      new Set(
        [first, second].flatMap((device) =>
          device.listActivities().map(({ id }) => id),
        ),
      ).size,
    ).toBe(2500);
  });

  test("two devices that import offline upload each workout once", async () => {
    const first = await openDevice();
    const devices = [first, await openDevice(first.email)];
    const network = disconnectNetwork();
    for (const device of devices) await device.importWorkouts(20);
    network.mockRestore();
    for (const device of devices) expect(await device.countOnServer()).toBe(20);
  });

  test("a deleted import stays deleted offline, on another device and on a new one", async () => {
    const first = await openDevice();
    await first.importWorkouts(3);
    await first.countOnServer();
    const second = await openDevice(first.email);
    await deleteActivity(second.account, second.listActivities()[0]);
    for (const device of [second, first])
      expect(await device.countOnServer()).toBe(2);

    const network = disconnectNetwork();
    for (const device of [first, second]) {
      await device.importWorkouts(3);
      expect(device.listActivities()).toHaveLength(2);
    }
    network.mockRestore();
    const third = await openDevice(first.email);
    await third.importWorkouts(3);
    expect(await third.countOnServer()).toBe(2);
    expect(third.listActivities()).toHaveLength(2);
  });

  test.each(["before", "after"])(
    "a run saved %s the watch's copy is imported counts once, and is deleted once",
    async (order) => {
      const { account, importWorkouts, listActivities } = await openDevice();
      const run = createActivityAt(START);
      const copies = [createWorkout(-2, 31), createWorkout(1, 29)];
      if (order === "after") await importWorkouts(copies);
      await account.activities.saveRecord(run);
      await importWorkouts(copies);
      expect(listActivities().map(({ id }) => id)).toEqual([run.id]);
      await deleteActivity(account, run);
      await importWorkouts(copies);
      expect(listActivities()).toEqual([]);
    },
  );

  test.each([
    ["has listed", [createWorkout(-2, 31)]],
    ["has never listed", []],
  ])(
    "a new device does not import the watch's copy of a run deleted on a device that %s that copy",
    async (_, listedWorkouts) => {
      const first = await openDevice();
      const run = createActivityAt(START);
      await first.account.activities.saveRecord(run);
      await first.importWorkouts(listedWorkouts);
      await deleteActivity(first.account, run);
      await first.countOnServer();

      const second = await openDevice(first.email);
      await second.importWorkouts([
        createWorkout(-2, 31),
        createWorkout(35, 60),
      ]);
      expect(second.account.health.store.getState()).toMatchObject({
        result: { importedCount: 1 },
      });
      expect(second.listActivities()).toMatchObject([
        { externalId: "workout-35-60" },
      ]);
    },
  );

  test.each(["before", "after"])(
    "a watch's copy that another device uploads %s the run's deletion is deleted too",
    async (order) => {
      const first = await openDevice();
      const second = await openDevice(first.email);
      const network = disconnectNetwork();
      for (const { account } of [first, second])
        await account.syncQueue.stopSyncing();
      const run = createActivityAt(START);
      await first.account.activities.saveRecord(run);
      await deleteActivity(first.account, run);
      await second.importWorkouts([createWorkout(-2, 31)]);
      network.mockRestore();
      if (order === "before") expect(await second.countOnServer()).toBe(1);
      for (const device of [first, second]) {
        expect(await device.countOnServer()).toBe(0);
        expect(device.listActivities()).toEqual([]);
      }
    },
  );

  test("a deleted false start leaves the watch's workout, and neither its track nor its figures", async () => {
    const { account, importWorkouts, listActivities } = await openDevice();
    const run = createActivityAt(START, { movingSec: 60, distanceM: 100 });
    await saveActivityWithTrack(account, run, createTrackChunk(60).points);
    await deleteActivity(account, run);
    await account.syncQueue.syncNow();
    expect(
      await account.database.queryRows(
        `SELECT entry ->> 'record' AS record, (SELECT count(*) FROM track_chunks) AS chunkCount
         FROM activities`,
        [],
      ),
    ).toEqual([{ record: null, chunkCount: 0 }]);
    await importWorkouts([createWorkout(-1, 60)]);
    expect(listActivities()).toHaveLength(1);
  });

  test("a false start or an adjoining workout hides nothing", async () => {
    const { account, importWorkouts, listActivities } = await openDevice();
    await account.activities.saveRecord(
      createActivityAt(START, { movingSec: 60, distanceM: 100 }),
    );
    await importWorkouts([
      createWorkout(-1, 60),
      createWorkout(58, 90, { type: "ride" }),
    ]);
    expect(listActivities()).toHaveLength(3);
  });

  test("a track, a distance and a valid name are optional, and impossible values are counted", async () => {
    const { account, importWorkouts, listActivities, countOnServer } =
      await openDevice();
    await importWorkouts([
      createWorkout(0, 10, {
        distanceM: 0,
        fixes: simulateFixes(),
        name: " Track day ",
      }),
      createWorkout(20, 45, { name: "Bad\u0000name" }),
      createWorkout(50, 80, { distanceM: 0 }),
      createWorkout(90, 100, { distanceM: -1 }),
    ]);
    const [treadmill, trackless, tracked] = listActivities();
    expect(treadmill).toMatchObject({
      distanceM: 0,
      movingSec: 1800,
      avgSpeedMps: 0,
    });
    expect(trackless).toMatchObject({
      name: null,
      previewPolyline: null,
      bestEffortsSec: { "1k": 300, "5k": 1500 },
    });
    expect(tracked).toMatchObject({
      name: "Track day",
      utcOffsetMin: 120,
      distanceM: expect.closeTo(1800, -2),
    });
    expect((await account.tracks.loadTrack(tracked))[100].hr).toBeGreaterThan(
      130,
    );
    expect(account.health.store.getState()).toMatchObject({
      result: { importedCount: 3, invalidCount: 1 },
    });
    expect(await countOnServer()).toBe(3);
  });

  test("an interrupted import keeps its progress, and the next one finishes it", async () => {
    const { account, fake, importWorkouts, listActivities } =
      await openDevice();
    const unsubscribe = account.activities.store.subscribe(
      ({ records }) =>
        records.length > 0 && fake.store.setState({ condition: "locked" }),
    );
    await importWorkouts(70);
    expect(account.health.store.getState()).toEqual({
      status: "failed",
      failure: "interrupted",
    });
    expect(listActivities()).toHaveLength(50);
    unsubscribe();
    fake.store.setState({ condition: "ready" });
    await account.health.runImport("recent");
    expect(listActivities()).toHaveLength(70);
  });

  test("neither an unreadable workout nor a refused heart rate blocks the rest", async () => {
    const { fake, importWorkouts, listActivities } = await openDevice();
    vi.spyOn(fake.healthStore, "readHeartRates")
      .mockRejectedValue(new HealthAccessError())
      .mockRejectedValueOnce(new Error("corrupt"));
    await importWorkouts(3);
    expect(listActivities()).toMatchObject([{ avgHr: null }, { avgHr: null }]);
  });

  test.each(["unavailable", "denied"] as const)(
    "a store that is %s stays disconnected",
    async (condition) => {
      const { account, fake, importWorkouts } = await openDevice();
      fake.store.setState({ condition });
      await importWorkouts(3);
      expect(account.health.store.getState()).toEqual({
        status: "failed",
        failure: condition,
      });
      expect(account.health.settings.store.getState().isConnected).toBe(false);
    },
  );
});

describe("heart rate", () => {
  test("the monitor reads only after connecting, survives a locked phone and reports each sample once", async () => {
    const { account, clock, fake } = await openDevice();
    const startMs = clock.timeMs;
    const offsetsSec: number[] = [];
    const monitor = account.health.monitorHeartRate(startMs, ({ timeMs }) =>
      offsetsSec.push((timeMs - startMs) / 1000),
    );
    const advanceAndPoll = () => {
      clock.timeMs += 5000;
      monitor.requestPoll();
      return new Promise(setImmediate);
    };
    await advanceAndPoll();
    expect(offsetsSec).toEqual([]);
    await account.health.connectStore();
    for (const condition of ["ready", "locked", "ready"] as const) {
      fake.store.setState({ condition });
      await advanceAndPoll();
    }
    monitor.stopPolling();
    await advanceAndPoll();
    expect(offsetsSec).toEqual([0, 5, 10, 15, 20]);
  });

  test("late samples are filled in once and reach another device", async () => {
    const { account, email, fake, listActivities } = await openDevice();
    await saveActivityWithTrack(
      account,
      createActivityAt(START, { movingSec: 600 }),
      importTrack("run", simulateFixes()).points,
    );
    fake.store.setState({ sampleDelayMs: 600 * MINUTE_MS });
    await account.health.connectStore();
    expect(listActivities()).toMatchObject([{ avgHr: null }]);

    fake.store.setState({ sampleDelayMs: 0 });
    await account.health.runImport("recent");
    await account.health.runImport("recent");
    await account.syncQueue.syncNow();
    const second = await openDevice(email);
    const [activity] = second.listActivities();
    expect(activity).toMatchObject({
      avgHr: expect.closeTo(148, -1.3),
      trackVersion: 1,
    });
    expect(
      (await second.account.tracks.loadTrack(activity)).every(
        ({ hr }) => hr !== null,
      ),
    ).toBe(true);
  });
});
