import { afterAll, afterEach, beforeAll, expect, test, vi } from "vitest";
import {
  saveActivityWithTrack,
  updateCoachSettings,
  updateProfile,
} from "@/lib/account/records";
import { deleteActivity } from "@/lib/history/delete-activity";
import { signIn } from "../support/api-client";
import { backUpDatabase } from "../support/database-backup";
import { interceptRequests } from "../support/intercept-requests";
import {
  createActivityRecord,
  createGoalRecord,
  createTrackChunk,
} from "../support/records";
import { openManualSyncDevice } from "../support/test-device";
import { startTestServer, type TestServer } from "../support/test-server";

const TRACK_POINTS = createTrackChunk(620).points;
const REWRITTEN_POINTS = TRACK_POINTS.map((point) => ({ ...point, hr: 99 }));

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
afterEach(() => vi.unstubAllGlobals());

type Device = Awaited<ReturnType<typeof openManualSyncDevice>>;

async function uploadActivity(
  { account }: Device,
  activity = createActivityRecord(),
  points = TRACK_POINTS,
) {
  await saveActivityWithTrack(account, activity, points);
  await account.syncQueue.syncNow();
  return activity;
}

async function openOtherDevice({ client }: Device) {
  const device = await openManualSyncDevice(server, {
    email: client.user.email,
  });
  await device.account.syncQueue.syncNow();
  return device;
}

async function syncWithoutDownloads({ account }: Device) {
  interceptRequests((request) => {
    if (request.startsWith("GET") && request !== "GET /sync-epoch")
      throw new TypeError("Network request failed");
  });
  await account.syncQueue.syncNow();
  vi.unstubAllGlobals();
}

async function loadTrack({ account }: Device, activityId: string) {
  const activity = account.activities.getRecord(activityId);
  return activity && account.tracks.loadTrack(activity);
}

test("the profile, coach settings, tracks and deletions that a restore lost are uploaded again", async () => {
  const device = await openManualSyncDevice(server);
  const { account, client } = device;
  const deleted = await uploadActivity(device);
  const restoreDatabase = await backUpDatabase(server.database);
  await updateProfile(account, { weightKg: 61 });
  await updateCoachSettings(account, { style: "push" });
  await deleteActivity(account, deleted);
  const { id } = await uploadActivity(device);

  await restoreDatabase();
  await client.patch("/me", { units: "mi" });
  await account.syncQueue.syncNow();
  const { startedAt, endedAt } = deleted;
  expect((await client.get("/me/export")).body).toMatchObject({
    user: { weightKg: 61, units: "mi" },
    coachSettings: { style: "push" },
    activities: [{ id }],
    deletedActivities: [{ startedAt, endedAt }],
  });
  expect(await loadTrack(await openOtherDevice(device), id)).toEqual(
    TRACK_POINTS,
  );
});

test("a device whose revision is ahead of the restored server's receives new changes", async () => {
  const device = await openManualSyncDevice(server);
  const { account, client } = device;
  const restoreDatabase = await backUpDatabase(server.database);
  await server.database.query(
    "UPDATE users SET revision = 1e15 WHERE id = $1",
    [account.userId],
  );
  await uploadActivity(device);

  await restoreDatabase();
  const activity = createActivityRecord();
  await client.put(`/activities/${activity.id}`, activity);
  await account.syncQueue.syncNow();
  expect(account.activities.getRecord(activity.id)).toEqual(activity);
});

test("a rewritten track is uploaded again after a device without it has uploaded its activity", async () => {
  const first = await openManualSyncDevice(server);
  const second = await openOtherDevice(first);
  const activity = await uploadActivity(first);
  const restoreDatabase = await backUpDatabase(server.database);
  await uploadActivity(first, activity, REWRITTEN_POINTS);
  await second.account.syncQueue.syncNow();

  await restoreDatabase();
  await second.account.syncQueue.syncNow();
  expect(await loadTrack(second, activity.id)).toEqual(TRACK_POINTS);
  await first.account.syncQueue.syncNow();
  expect(await loadTrack(second, activity.id)).toEqual(REWRITTEN_POINTS);
});

test("a restore that loses nothing causes no upload", async () => {
  const device = await openManualSyncDevice(server);
  await updateProfile(device.account, { weightKg: 61 });
  await device.account.goals.deleteRecord(createGoalRecord().id);
  await uploadActivity(device, await uploadActivity(device), REWRITTEN_POINTS);
  const restoreDatabase = await backUpDatabase(server.database);

  await restoreDatabase();
  const methods = new Set<string>();
  interceptRequests((request) => void methods.add(request.split(" ")[0]));
  await device.account.syncQueue.syncNow();
  expect([...methods]).toEqual(["GET"]);
  expect(await device.account.hasLocalOnlyData()).toBe(false);
});

test("signing out before the comparison with a restored server has ended keeps the data", async () => {
  const device = await openManualSyncDevice(server);
  const { account, runtime, client } = device;
  const restoreDatabase = await backUpDatabase(server.database);
  const { id } = await uploadActivity(device);

  await restoreDatabase();
  await syncWithoutDownloads(device);
  await runtime.session.signOut(account);
  await runtime.session.signIn(await signIn(server, client.user.email));
  await runtime.session.store.getState().account!.syncQueue.syncNow();
  expect(await loadTrack(await openOtherDevice(device), id)).toEqual(
    TRACK_POINTS,
  );
});

test("a new device does not take its first epoch for a restore", async () => {
  const device = await openManualSyncDevice(server);
  await syncWithoutDownloads(device);
  expect(await device.account.hasLocalOnlyData()).toBe(false);
});

test("an account that was created after the backup gets its data back at the next sign-in", async () => {
  const restoreDatabase = await backUpDatabase(server.database);
  const device = await openManualSyncDevice(server);
  const { session } = device.runtime;
  await updateProfile(device.account, { weightKg: 61 });
  const { id } = await uploadActivity(device);

  await restoreDatabase();
  await device.account.syncQueue.syncNow();
  const client = await signIn(server, device.client.user.email);
  await session.signIn(client);
  await session.store.getState().account!.syncQueue.syncNow();
  expect((await client.get("/me")).body.weightKg).toBe(61);
  expect(await loadTrack(await openOtherDevice(device), id)).toEqual(
    TRACK_POINTS,
  );
});
