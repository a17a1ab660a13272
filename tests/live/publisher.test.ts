import { decodePolyline } from "@roundway/core/geo/polyline";
import { afterAll, beforeAll, expect, it, onTestFinished } from "vitest";
import { ConnectionError } from "@/lib/api/errors";
import { FLUSH_TIMEOUT_MS } from "@/lib/live/update-stream";
import { getAthleteStatus } from "@/lib/live/watcher";
import { DatabaseLockedError } from "@/lib/platform/storage";
import { createRuntime } from "@/lib/runtime";
import { RETRY_DELAY_MS } from "@/lib/session/sign-out-queue";
import { createAccount, signIn } from "../support/api-client";
import { suspendTimeouts } from "../support/suspend-timeouts";
import { startTcpProxy } from "../support/tcp-proxy";
import { startLiveServer, type LiveServer } from "./live-server";
import { startSharedRun } from "./live-devices";
import {
  countStoredUpdates,
  expectRefusal,
  expectRevocation,
  POLL_OPTIONS,
} from "./scenario";

let server: LiveServer;
beforeAll(async () => {
  server = await startLiveServer();
});
afterAll(() => server.close());

/** The athlete's device reaches the server through a network that the test can interrupt. */
async function startRunBehindProxy() {
  const proxy = await startTcpProxy({ host: "127.0.0.1", port: server.port });
  onTestFinished(() => proxy.close());
  const run = await startSharedRun(server, `http://127.0.0.1:${proxy.port}`);
  return {
    ...run,
    async disconnectNetwork() {
      proxy.setAvailable(false);
      await run
        .pollPublisher(({ isReconnecting }) => isReconnecting)
        .toBe(true);
    },
    connectNetwork() {
      proxy.setAvailable(true);
      for (const listener of run.reconnectListeners) listener();
    },
  };
}

async function readStoredSeconds(sessionId: string) {
  const { rows } = await server.database.query(
    "SELECT data FROM live_updates WHERE session_id = $1 ORDER BY sequence",
    [sessionId],
  );
  return rows.map(({ data }) => data.elapsedSec);
}

it("publishes every 10 s, a pause at once, and the final figures before the end", async () => {
  suspendTimeouts(FLUSH_TIMEOUT_MS);
  const { device, session, watcher, pollWatcher } =
    await startSharedRun(server);
  await device.advanceTime(35);
  await pollWatcher(({ trail }) => trail).toHaveLength(4);
  expect(await readStoredSeconds(session.id)).toEqual([0, 10, 20, 30]);
  const { route, stats } = watcher.store.getState();
  expect(route).toEqual(
    decodePolyline(device.snapshot.state!.start.route!.polyline),
  );
  expect(stats!.paceSecPerKm).toBeCloseTo(333, -1);
  expect(getAthleteStatus(stats, stats!.receivedAtMs + 59_999)).toBe("live");
  expect(getAthleteStatus(stats, stats!.receivedAtMs + 60_000)).toBe("stale");

  for (const command of ["pause", "resume", "pause"] as const) {
    await device.workout.runCommand(command);
    await pollWatcher((state) => state.stats!.paused).toBe(command === "pause");
  }
  const expectedDistanceM = Math.round(device.metrics.distanceM);
  await device.workout.runCommand("finish");
  await pollWatcher((state) => state).toMatchObject({
    outcome: "finished",
    route: [],
    trail: [],
    stats: { elapsedSec: 35, distanceM: expectedDistanceM, paused: false },
  });
});

it("does not repeat an old position while the fixes are unusable", async () => {
  const { device, session, pollWatcher } = await startSharedRun(server);
  for (let second = 0; second < 59; second++) {
    await device.workout.handleFixes(
      device.simulator.advance(1).map((fix) => ({ ...fix, accuracyM: 500 })),
    );
  }
  await device.advanceTime(1);
  await pollWatcher(({ stats }) => stats!.elapsedSec).toBe(60);
  expect(await readStoredSeconds(session.id)).toHaveLength(4);
});

it("publishes only the last minute of a batch of fixes, whatever the device's clock says", async () => {
  const { device, session, pollWatcher } = await startSharedRun(server);
  device.services.clock.getTimeMs = () => device.simulator.timeMs + 300_000;
  await device.workout.handleFixes(device.simulator.advance(200));
  await pollWatcher(({ stats }) => stats!.elapsedSec).toBe(200);
  expect(await readStoredSeconds(session.id)).toEqual([
    0, 140, 150, 160, 170, 180, 190, 200,
  ]);
});

it("queues updates for 60 s while offline and drops older ones", async () => {
  const run = await startRunBehindProxy();
  await run.disconnectNetwork();
  await run.device.advanceTime(125);
  run.connectNetwork();
  await run.pollWatcher(({ stats }) => stats!.elapsedSec).toBe(120);
  expect(await readStoredSeconds(run.session.id)).toEqual([
    0, 70, 80, 90, 100, 110, 120,
  ]);
});

it("delivers a Finish that was made offline, after an app restart too", async () => {
  const { device, ...run } = await startRunBehindProxy();
  await run.disconnectNetwork();
  await device.advanceTime(20);
  await device.workout.runCommand("finish");
  await device.account.closeAccount();
  await device.restartApp();
  await run
    .pollPublisher(({ pendingEnd }) => pendingEnd)
    .toMatchObject({ reason: "finished" });
  expect(run.watcher.store.getState().outcome).toBeNull();
  run.connectNetwork();
  await run.pollWatcher(({ outcome }) => outcome).toBe("finished");
  await run.pollPublisher(({ pendingEnd }) => pendingEnd).toBeNull();
});

it("sends nothing that was queued before an offline stop, and starts again without the old watchers", async () => {
  const { device, friend, ...run } = await startRunBehindProxy();
  const { publisher } = device.account.live;
  await run.disconnectNetwork();
  await device.advanceTime(20);
  await publisher.stopSharing();
  await expect(publisher.startSharing()).rejects.toThrow(ConnectionError);
  run.connectNetwork();
  await publisher.startSharing();
  await run
    .pollWatcher((state) => state)
    .toMatchObject({ outcome: "stopped", stats: { elapsedSec: 0 } });
  await expectRefusal(
    server,
    publisher.store.getState().session!.channelId,
    friend.token,
    "notFound",
  );
});

it("continues the session when a crashed workout resumes, and does not share the next workout", async () => {
  const { device, pollWatcher, pollPublisher } = await startSharedRun(server);
  await device.restartApp();
  await pollPublisher(({ invites }) => invites).toMatchObject([
    { isWatching: true },
  ]);
  await device.workout.runCommand("resume");
  await device.advanceTime(20);
  await pollWatcher(({ stats }) => stats!.distanceM).toBeGreaterThan(40);
  await device.workout.runCommand("finish");
  await device.startRun();
  expect(device.account.live.publisher.store.getState().session).toBeNull();
  await pollWatcher(({ outcome }) => outcome).toBe("finished");
});

it("leaves the session alone in a second browser tab", async () => {
  const { device, pollWatcher } = await startSharedRun(server);
  const secondTab = createRuntime({
    ...device.services,
    openDatabase: () => Promise.reject(new DatabaseLockedError()),
  });
  await secondTab.session.ensureRestored();
  await secondTab.session.store.getState().account!.closeAccount();
  await device.advanceTime(10);
  await pollWatcher(({ trail }) => trail).toHaveLength(2);
});

it("clears a removed watcher's map, and no longer suggests them", async () => {
  const { device, pollWatcher, pollPublisher } = await startSharedRun(server);
  const { live } = device.account;
  await pollPublisher(({ invites }) => invites).toHaveLength(1);
  expect(live.recentWatchers.store.getState().contacts).toMatchObject([
    { name: "Friend" },
  ]);
  await live.removeWatcher(live.publisher.store.getState().invites[0]);
  await pollWatcher((state) => state).toMatchObject({
    outcome: "notInvited",
    route: [],
    trail: [],
    stats: null,
  });
  expect(live.recentWatchers.store.getState().contacts).toEqual([]);
});

it("ends the session on sign-out", async () => {
  const { device, pollWatcher } = await startSharedRun(server);
  expect(await device.runtime.session.signOut(device.account)).toEqual({
    isDelivered: true,
  });
  await pollWatcher(({ outcome }) => outcome).toBe("stopped");
});

it.each([
  ["nobody", async () => null],
  ["another account", () => createAccount(server)],
  ["the same account", (email: string) => signIn(server, email)],
])(
  "delivers a sign-out that was made offline, after a restart and a sign-in by %s",
  async (_name, getNextAccount) => {
    suspendTimeouts(RETRY_DELAY_MS);
    const { athlete, device, ...run } = await startRunBehindProxy();
    await run.disconnectNetwork();
    await device.runtime.session.signOut(device.account);
    run.reconnectListeners.clear();
    device.startProcess();
    await device.runtime.session.ensureRestored();
    const nextAccount = await getNextAccount(athlete.user.email);
    if (nextAccount) await device.runtime.session.signIn(nextAccount);
    expect(await countStoredUpdates(server, run.session)).toBe(1);

    run.connectNetwork();
    await expectRevocation(athlete);
    expect(await countStoredUpdates(server, run.session)).toBe(0);
    await run.pollWatcher(({ outcome }) => outcome).toBe("stopped");
    if (nextAccount) expect((await nextAccount.get("/me")).status).toBe(200);
  },
);

it("ends the session when the server revokes the sign-in, and keeps recording", async () => {
  const { athlete, device, pollWatcher } = await startSharedRun(server);
  await athlete.delete("/auth/session");
  await pollWatcher(({ outcome }) => outcome).toBe("stopped");
  await expect
    .poll(() => device.runtime.session.store.getState().status, POLL_OPTIONS)
    .toBe("expired");
  await device.advanceTime(20);
  expect(device.metrics.movingSec).toBe(20);
});
