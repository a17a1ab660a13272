import { CLOSE_CODES } from "@roundway/core/schemas/live-frames";
import { createLogger } from "@roundway/server/logger";
import { afterAll, beforeAll, expect, it, onTestFinished } from "vitest";
import { startDatabaseProxy } from "../support/tcp-proxy";
import { startTestServer, type TestServer } from "../support/test-server";
import { startSharedRun } from "./live-devices";
import {
  ageSession,
  countStoredUpdates,
  listUpdates,
  POLL_OPTIONS,
  startWatchedSession,
} from "./scenario";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** Starts another instance on the same database. */
async function startInstance(options = {}) {
  const instance = await startTestServer({
    databaseUrl: server.databaseUrl,
    logger: createLogger("silent"),
    ...options,
  });
  onTestFinished(() => instance.close());
  return instance;
}

it("delivers updates across instances, and loses none when either instance restarts", async () => {
  const athleteInstance = await startInstance();
  const watcherInstance = await startInstance();
  const { device, pollWatcher } = await startSharedRun(
    server,
    athleteInstance.url,
    watcherInstance.url,
  );
  let expectedLength = 1;
  for (const instance of [athleteInstance, watcherInstance]) {
    await instance.close();
    await device.advanceTime(20);
    await startInstance({ port: instance.port });
    await pollWatcher(({ trail }) => trail).toHaveLength((expectedLength += 2));
    await device.advanceTime(10);
    await pollWatcher(({ trail }) => trail).toHaveLength(++expectedLength);
  }
});

it("ends a session at start-up whose six hours passed while the server was down", async () => {
  const instance = await startInstance();
  const { session, pollWatcher, pollPublisher } = await startSharedRun(
    server,
    instance.url,
    instance.url,
  );
  await instance.close();
  await ageSession(server, session, "6 hours");
  await startInstance({ port: instance.port });
  await pollWatcher(({ outcome }) => outcome).toBe("expired");
  await pollPublisher((state) => state.session).toBeNull();
  await expect
    .poll(() => countStoredUpdates(server, session), POLL_OPTIONS)
    .toBe(0);
});

it("catches up after its LISTEN connection was down, and applies the revocations that it missed", async () => {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  onTestFinished(() => proxy.close());
  const instance = await startInstance({ databaseUrl: proxy.databaseUrl });
  const kept = await startWatchedSession(server, instance.url);
  const removed = await startWatchedSession(server, instance.url);
  const signedOut = await startWatchedSession(server, instance.url);
  const scenarios = [kept, removed, signedOut];
  // After two relayed updates, no query of the instance is in progress.
  for (const { athleteSocket, watcherSocket } of scenarios) {
    for (const index of [0, 1]) {
      await athleteSocket.publishUpdate(index);
      await watcherSocket.readFrame("update");
    }
  }

  proxy.setAvailable(false);
  await removed.athlete.delete(`/invites/${removed.inviteId}`);
  await signedOut.watcher.delete("/auth/session");
  for (const { athleteSocket } of scenarios)
    await athleteSocket.publishUpdate(2);
  proxy.setAvailable(true);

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
