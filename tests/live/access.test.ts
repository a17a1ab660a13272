import { randomUUID } from "node:crypto";
import { decodePolyline } from "@roundway/core/geo/polyline";
import { CLOSE_CODES } from "@roundway/core/schemas/live-frames";
import {
  authenticateToken,
  createSession,
} from "@roundway/server/auth/sessions";
import { startLiveSession } from "@roundway/server/live/live-sessions";
import { afterAll, beforeAll, expect, it } from "vitest";
import {
  createAccount,
  createApiClient,
  type TestAccount,
} from "../support/api-client";
import {
  createLiveSession,
  createLiveUpdate,
  joinChannel,
  openTestSocket,
} from "../support/live";
import { startLiveServer, type LiveServer } from "./live-server";
import {
  ageSession,
  countStoredUpdates,
  expectRefusal,
  listUpdates,
  POLL_OPTIONS,
  ROUTE_POLYLINE,
  startWatchedSession,
} from "./scenario";

let server: LiveServer;
beforeAll(async () => {
  server = await startLiveServer();
});
afterAll(() => server.close());

it("relays updates to a watcher, and gives a late watcher the trail so far", async () => {
  const { session, athlete, watcher, athleteSocket, watcherSocket } =
    await startWatchedSession(server);
  for (const index of [0, 1, 2]) {
    await athleteSocket.publishUpdate(index);
    expect(await watcherSocket.readFrame("update")).toMatchObject({
      ...createLiveUpdate(index),
      sessionId: session.id,
    });
  }
  await server.database.query(
    "UPDATE live_updates SET received_at = now() - interval '90 seconds' WHERE session_id = $1",
    [session.id],
  );

  const [snapshot] = (await joinChannel(server.url, session, watcher.token))
    .frames;
  expect(snapshot).toMatchObject({
    athlete: { email: athlete.user.email },
    routePolyline: ROUTE_POLYLINE,
    latestUpdate: createLiveUpdate(2),
  });
  expect(snapshot.latestUpdate.ageMs).toBeGreaterThanOrEqual(90_000);
  expect([0, 1, 2].map(createLiveUpdate)).toMatchObject(
    decodePolyline(snapshot.trailPolyline),
  );
});

it("gives watchers who join during a stream every position exactly once", async () => {
  const { session, watcher, athleteSocket } = await startWatchedSession(server);
  const joins = [];
  for (let index = 0; index < 24; index++) {
    if (index % 3 === 0)
      joins.push(joinChannel(server.url, session, watcher.token));
    await athleteSocket.publishUpdate(index);
  }
  const sockets = await Promise.all(joins);
  athleteSocket.sendFrame({ type: "update", ...createLiveUpdate(23) });
  await athleteSocket.publishUpdate(24);
  const expectedLats = Array.from(
    { length: 25 },
    (_, index) => createLiveUpdate(index).lat,
  );
  for (const socket of sockets) {
    await socket.readFrame("update", ({ lat }) => lat === expectedLats[24]);
    const positions = [
      ...decodePolyline(socket.frames[0].trailPolyline),
      ...listUpdates(socket),
    ];
    expect(positions.map(({ lat }) => lat)).toEqual(expectedLats);
  }
});

it("sends nothing to a stranger or an unknown token, and does not reveal that the session exists", async () => {
  const { session, athleteSocket } = await startWatchedSession(server);
  await athleteSocket.publishUpdate(0);
  const { token } = await createAccount(server);
  expect(
    await expectRefusal(server, session.channelId, token, "notFound"),
  ).toEqual(await expectRefusal(server, randomUUID(), token, "notFound"));
  await expectRefusal(server, session.channelId, "unknown", "unauthorized");
});

it("does not accept a token in the URL", async () => {
  const { session, watcher } = await startWatchedSession(server);
  await expect(
    openTestSocket(
      server.url,
      `/live/${session.channelId}?token=${watcher.token}`,
    ),
  ).rejects.toThrow("404");
});

it.each([
  [
    "is removed",
    "notFound",
    ({ athlete, inviteId }) => athlete.delete(`/invites/${inviteId}`),
  ],
  [
    "declines",
    "notFound",
    ({ watcher, inviteId }) => watcher.delete(`/invites/${inviteId}`),
  ],
  [
    "blocks the sender",
    "notFound",
    ({ watcher, athlete }) => watcher.put(`/blocked-users/${athlete.user.id}`),
  ],
  [
    "signs out",
    "unauthorized",
    ({ watcher }) => watcher.delete("/auth/session"),
  ],
  [
    "deletes the account",
    "unauthorized",
    ({ watcher }) => watcher.delete("/me"),
  ],
])(
  "closes the socket of a watcher who %s, and sends nothing more",
  async (_name, cause, revokeAccess) => {
    const scenario = await startWatchedSession(server);
    const { session, watcher, athleteSocket, watcherSocket } = scenario;
    expect((await revokeAccess(scenario)).status).toBe(204);
    await athleteSocket.publishUpdate(0);
    expect((await watcherSocket.closure).code).toBe(CLOSE_CODES[cause]);
    expect(listUpdates(watcherSocket)).toEqual([]);
    await expectRefusal(server, session.channelId, watcher.token, cause);
  },
);

/** Signs the athlete in on a second device. */
async function createSecondSignIn({ user }: TestAccount) {
  const token = await createSession(server.database, user.id);
  return { ...createApiClient(server.url, token), token };
}

it("closes the sockets of a revoked sign-in, and leaves the session of another sign-in running", async () => {
  const { session, athlete, athleteSocket } = await startWatchedSession(server);
  const laptop = await createSecondSignIn(athlete);
  const inbox = await openTestSocket(server.url, "/inbox", laptop.token);
  await inbox.readFrame("snapshot");
  const channel = await joinChannel(server.url, session, laptop.token);
  await laptop.delete("/auth/session");
  for (const { closure } of [inbox, channel]) {
    expect((await closure).code).toBe(CLOSE_CODES.unauthorized);
  }
  await athleteSocket.publishUpdate(0);
});

it("starts no session for a sign-in that was revoked after its request was authenticated", async () => {
  const athlete = await createAccount(server);
  const signIn = await authenticateToken(server.database, athlete.token);
  await athlete.delete("/auth/session");
  await expect(
    startLiveSession(server.database, signIn!, {
      activityId: randomUUID(),
      activity: "run",
      routePolyline: null,
    }),
  ).rejects.toMatchObject({ status: 401 });
});

it("lets neither a watcher nor a stranger publish", async () => {
  const { session, athleteSocket, watcherSocket } =
    await startWatchedSession(server);
  const frame = {
    type: "update",
    sessionId: session.id,
    ...createLiveUpdate(5),
  };
  watcherSocket.sendFrame(frame);
  expect((await watcherSocket.closure).code).toBe(CLOSE_CODES.forbidden);

  const stranger = await createAccount(server);
  const strangerSocket = await openTestSocket(
    server.url,
    `/live/${session.channelId}`,
    stranger.token,
  );
  strangerSocket.sendFrame(frame);
  await strangerSocket.closure;
  const ownSocket = await joinChannel(
    server.url,
    await createLiveSession(stranger, []),
    stranger.token,
  );
  await ownSocket.publishUpdate(5, frame);

  await athleteSocket.publishUpdate(0);
  expect(listUpdates(athleteSocket)).toHaveLength(1);
  expect(await countStoredUpdates(server, session)).toBe(1);
});

it("lets a watcher neither manage the session nor learn of other watchers or the activity", async () => {
  const { session, athlete, watcher, athleteSocket, watcherSocket } =
    await startWatchedSession(server);
  const other = await createAccount(server);
  const path = `/live-sessions/${session.id}`;
  await athlete.post(`${path}/invites`, { email: other.user.email });
  const [{ inviteId }] = (await joinChannel(server.url, session, other.token))
    .frames;
  for (const reply of [
    await watcher.post(`${path}/invites`, { email: "third@roundway.test" }),
    await watcher.delete(`/invites/${inviteId}`),
    await watcher.delete(path),
  ]) {
    expect(reply.status).toBe(404);
  }
  await watcherSocket.readFrame(
    "watchers",
    ({ watcherCount }) => watcherCount === 2,
  );
  await athleteSocket.publishUpdate(0);
  await watcherSocket.readFrame("update");
  const received = JSON.stringify([
    watcherSocket.frames,
    (await watcher.get("/invites")).body,
  ]);
  for (const value of [other.user.email, other.user.id, session.activityId]) {
    expect(received).not.toContain(value);
  }
});

it("shows a watcher as watching until the last of their sockets closes", async () => {
  const { session, watcher, athleteSocket, watcherSocket } =
    await startWatchedSession(server);
  const getInvites = () => athleteSocket.frames.at(-1).invites;
  const secondSocket = await joinChannel(server.url, session, watcher.token);
  const readLease = async () =>
    (
      await server.database.query(
        "SELECT watching_until FROM live_invites WHERE session_id = $1",
        [session.id],
      )
    ).rows[0].watching_until;
  const firstLease = await readLease();
  watcherSocket.socket.close();
  await expect
    .poll(async () => (await readLease()) > firstLease, POLL_OPTIONS)
    .toBe(true);
  await expect
    .poll(getInvites, POLL_OPTIONS)
    .toMatchObject([{ email: watcher.user.email, isWatching: true }]);
  secondSocket.socket.close();
  await expect
    .poll(getInvites, POLL_OPTIONS)
    .toMatchObject([{ isWatching: false }]);
});

it.each([
  [
    "Finish",
    "finished",
    ({ athlete, session }) =>
      athlete.delete(`/live-sessions/${session.id}?reason=finished`),
  ],
  [
    "toggle off",
    "stopped",
    ({ athlete, session }) => athlete.delete(`/live-sessions/${session.id}`),
  ],
  [
    "the athlete's next session",
    "stopped",
    ({ athlete }) => createLiveSession(athlete, []),
  ],
  [
    "a start of the same activity by another sign-in",
    "stopped",
    async ({ athlete, session: { activityId } }) =>
      createLiveSession(await createSecondSignIn(athlete), [], { activityId }),
  ],
  ["sign-out", "stopped", ({ athlete }) => athlete.delete("/auth/session")],
  ["account deletion", "stopped", ({ athlete }) => athlete.delete("/me")],
])(
  "ends the session and deletes its trail and route on %s",
  async (_name, expectedReason, endSession) => {
    const scenario = await startWatchedSession(server);
    const { session, watcher, athleteSocket, watcherSocket } = scenario;
    await athleteSocket.publishUpdate(0);
    await endSession(scenario);
    expect(await watcherSocket.readFrame("ended")).toEqual({
      type: "ended",
      reason: expectedReason,
    });
    expect((await watcherSocket.closure).code).toBe(CLOSE_CODES.ended);
    expect(await countStoredUpdates(server, session)).toBe(0);
    const { rowCount } = await server.database.query(
      "SELECT FROM live_sessions WHERE id = $1 AND route_polyline IS NOT NULL",
      [session.id],
    );
    expect(rowCount).toBe(0);
    expect((await watcher.get("/invites")).body).toEqual({ invites: [] });
  },
);

it("accepts no update after six hours, and tells a later watcher only that the session ended", async () => {
  const { session, watcher, athleteSocket } = await startWatchedSession(server);
  await ageSession(server, session, "5 hours 58 minutes");
  await athleteSocket.publishUpdate(0);
  await ageSession(server, session, "2 minutes");
  athleteSocket.sendFrame({ type: "update", ...createLiveUpdate(1) });
  await athleteSocket.readFrame("ended");
  expect(listUpdates(athleteSocket)).toHaveLength(1);
  const lateSocket = await openTestSocket(
    server.url,
    `/live/${session.channelId}`,
    watcher.token,
  );
  await lateSocket.closure;
  expect(lateSocket.frames).toEqual([{ type: "ended", reason: "expired" }]);
});

it("returns the same session for a repeated start, and exports it", async () => {
  const { session, athlete, watcher, athleteSocket } =
    await startWatchedSession(server);
  await athleteSocket.publishUpdate(0);
  const { body } = await athlete.post("/live-sessions", {
    activityId: session.activityId,
  });
  expect(body).toEqual({ ...session, watcherIds: [watcher.user.id] });
  expect((await athlete.get("/me/export")).body.liveSessions).toMatchObject([
    {
      id: session.id,
      invitedEmails: [watcher.user.email],
      updates: [createLiveUpdate(0)],
    },
  ]);
  expect((await watcher.get("/me/export")).body).toMatchObject({
    liveSessions: [],
    invites: [{ sessionId: session.id }],
  });
});
