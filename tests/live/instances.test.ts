import { CLOSE_CODES } from "@roundway/core/schemas/live-frames";
import { createLogger } from "@roundway/server/logger";
import { afterAll, beforeAll, expect, it, onTestFinished } from "vitest";
import { startTcpProxy } from "../support/tcp-proxy";
import { generateDatabaseUrl } from "../support/test-server";
import { startLiveServer, type LiveServer } from "./live-server";
import { startSharedRun } from "./live-devices";
import {
  ageSession,
  countStoredUpdates,
  listUpdates,
  POLL_OPTIONS,
  startWatchedSession,
} from "./scenario";

let server: LiveServer;
beforeAll(async () => {
  server = await startLiveServer();
});
afterAll(() => server.close());

/** Starts another instance on the same database. */
async function startInstance() {
  const instance = await startLiveServer({
    databaseUrl: server.databaseUrl,
    logger: createLogger("silent"),
  });
  onTestFinished(() => instance.close());
  return instance;
}

/** A proxy keeps the URL stable, because another process can take the port of a stopped instance. */
async function startRestartableInstance() {
  let instance = await startInstance();
  const target = { host: "127.0.0.1", port: instance.port };
  const proxy = await startTcpProxy(target);
  onTestFinished(() => proxy.close());
  return {
    url: `http://127.0.0.1:${proxy.port}`,
    async restartInstance(runDuringOutage: () => Promise<unknown>) {
      await instance.close();
      proxy.setAvailable(false);
      await runDuringOutage();
      instance = await startInstance();
      target.port = instance.port;
      proxy.setAvailable(true);
    },
  };
}

/** Ends the LISTEN connection of the newest instance, whose reconnects fail until the result is called. */
async function interruptListener({ context: { settings } }: LiveServer) {
  settings.databaseUrl = generateDatabaseUrl();
  const { rows } = await server.database.query(
    `SELECT pid FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = 'roundway-listener'
     ORDER BY backend_start DESC`,
  );
  const query =
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE pid = $1 AND datname = current_database()";
  await expect
    .poll(
      async () => (await server.database.query(query, [rows[0].pid])).rowCount,
      POLL_OPTIONS,
    )
    .toBe(0);
  return () => void (settings.databaseUrl = server.databaseUrl);
}

it("delivers updates across instances, and loses none when either instance restarts", async () => {
  const athleteInstance = await startRestartableInstance();
  const watcherInstance = await startRestartableInstance();
  const { device, pollWatcher } = await startSharedRun(
    server,
    athleteInstance.url,
    watcherInstance.url,
  );
  let expectedLength = 1;
  for (const instance of [athleteInstance, watcherInstance]) {
    await instance.restartInstance(() => device.advanceTime(20));
    await pollWatcher(({ trail }) => trail).toHaveLength((expectedLength += 2));
    await device.advanceTime(10);
    await pollWatcher(({ trail }) => trail).toHaveLength(++expectedLength);
  }
});

it("ends a session at start-up whose six hours passed while the server was down", async () => {
  const instance = await startRestartableInstance();
  const { session, pollWatcher, pollPublisher } = await startSharedRun(
    server,
    instance.url,
    instance.url,
  );
  await instance.restartInstance(() => ageSession(server, session, "6 hours"));
  await pollWatcher(({ outcome }) => outcome).toBe("expired");
  await pollPublisher((state) => state.session).toBeNull();
  await expect
    .poll(() => countStoredUpdates(server, session), POLL_OPTIONS)
    .toBe(0);
});

it("catches up after its LISTEN connection was down, and applies the revocations that it missed", async () => {
  const instance = await startInstance();
  const kept = await startWatchedSession(server, instance.url);
  const removed = await startWatchedSession(server, instance.url);
  const signedOut = await startWatchedSession(server, instance.url);
  const scenarios = [kept, removed, signedOut];
  for (const { athleteSocket, watcherSocket } of scenarios) {
    for (const index of [0, 1]) {
      await athleteSocket.publishUpdate(index);
      await watcherSocket.readFrame("update");
    }
  }

  const restoreListener = await interruptListener(instance);
  await removed.athlete.delete(`/invites/${removed.inviteId}`);
  await signedOut.watcher.delete("/auth/session");
  for (const { athleteSocket } of scenarios)
    await athleteSocket.publishUpdate(2);
  restoreListener();

  await kept.watcherSocket.readFrame("update");
  await kept.athleteSocket.publishUpdate(3);
  await kept.watcherSocket.readFrame("update");
  expect(
    listUpdates(kept.watcherSocket).map(({ elapsedSec }) => elapsedSec),
  ).toEqual([0, 10, 20, 30]);
  expect((await removed.watcherSocket.closure).code).toBe(CLOSE_CODES.notFound);
  expect((await signedOut.watcherSocket.closure).code).toBe(
    CLOSE_CODES.unauthorized,
  );
  for (const { watcherSocket } of [removed, signedOut])
    expect(listUpdates(watcherSocket)).toHaveLength(2);
});
