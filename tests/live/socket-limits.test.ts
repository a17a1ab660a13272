import { once } from "node:events";
import { CLOSE_CODES } from "@roundway/core/schemas/live-frames";
import {
  CLOSE_HANDSHAKE_TIMEOUT_MS,
  FIRST_FRAME_TIMEOUT_MS,
} from "@roundway/server/live/client-socket";
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  expect,
  it,
  vi,
} from "vitest";
import { createAccount } from "../support/api-client";
import {
  createLiveSession,
  createLiveUpdate,
  insertInvite,
  joinChannel,
  openTestSocket,
} from "../support/live";
import { suspendTimeouts } from "../support/suspend-timeouts";
import { startLiveServer, type LiveServer } from "./live-server";
import {
  ageSession,
  countStoredUpdates,
  POLL_OPTIONS,
  startWatchedSession,
} from "./scenario";

let server: LiveServer;
let scenario: Awaited<ReturnType<typeof startWatchedSession>>;
beforeAll(async () => {
  server = await startLiveServer({ environment: { TRUSTED_PROXY_COUNT: "1" } });
});
afterAll(() => server.close());

// No test may disturb this session, although each uses its channel.
beforeEach(async () => {
  scenario = await startWatchedSession(server);
});
afterEach(async () => {
  vi.restoreAllMocks();
  await scenario.athleteSocket.publishUpdate(1000);
  await scenario.watcherSocket.readFrame(
    "update",
    ({ t }) => t === createLiveUpdate(1000).t,
  );
});

function joinAsAthlete() {
  return joinChannel(server.url, scenario.session, scenario.athlete.token);
}

function openWithoutToken() {
  return openTestSocket(server.url, `/live/${scenario.session.channelId}`);
}

/** Resolves when the server has received the pongs of the scenario's sockets. */
async function exchangeHeartbeat() {
  const exchanges = [scenario.athleteSocket, scenario.watcherSocket].map(
    async (client) => {
      await once(client.socket, "ping");
      client.sendFrame({ type: "ping" });
      await client.readFrame("pong");
    },
  );
  server.runHeartbeat();
  await Promise.all(exchanges);
}

const encodeUpdate = (overrides: object) =>
  JSON.stringify({ type: "update", ...createLiveUpdate(0), ...overrides });

it.each([
  ["{", "Expected JSON text"],
  [Buffer.from([0xff, 0]), "Expected JSON text"],
  ["null", "Invalid frame"],
  ['{"type":"ended"}', "Invalid type"],
  ['{"type":"auth","token":"other"}', "Unexpected auth frame"],
  [encodeUpdate({ lat: 91 }), "Invalid lat"],
  [encodeUpdate({ t: "yesterday" }), "Invalid t"],
  [encodeUpdate({ distanceM: "5" }), "Invalid distanceM"],
  [encodeUpdate({ elapsedSec: -1 }), "Invalid elapsedSec"],
])(
  "closes the socket that sends malformed frame %#",
  async (data, expectedReason) => {
    const { socket, closure } = await joinAsAthlete();
    socket.send(data);
    expect(await closure).toEqual({
      code: CLOSE_CODES.invalidFrame,
      reason: expectedReason,
    });
    expect(await countStoredUpdates(server, scenario.session)).toBe(0);
  },
);

it("closes the socket that sends an oversized frame", async () => {
  const { socket, closure } = await joinAsAthlete();
  socket.send(encodeUpdate({ padding: "x".repeat(3000) }));
  expect((await closure).code).toBe(1009);
});

it("relays no unknown field", async () => {
  await scenario.athleteSocket.publishUpdate(0, { note: "<script>" });
  expect(await scenario.watcherSocket.readFrame("update")).not.toHaveProperty(
    "note",
  );
});

it("closes the socket that sends too many frames", async () => {
  vi.spyOn(performance, "now").mockReturnValue(performance.now());
  const timeouts = suspendTimeouts(CLOSE_HANDSHAKE_TIMEOUT_MS);
  const { socket, sendFrame, closure } = await joinAsAthlete();
  for (let index = 0; index < 200; index++)
    sendFrame({ type: "update", ...createLiveUpdate(index) });
  // The server has stopped reading, so only its timeout ends the closing handshake.
  await expect
    .poll(() => socket.readyState, POLL_OPTIONS)
    .not.toBe(socket.OPEN);
  for (const expireTimeout of timeouts) expireTimeout();
  expect(await closure).toEqual({
    code: CLOSE_CODES.rateLimited,
    reason: "Too many frames",
  });
  expect(await countStoredUpdates(server, scenario.session)).toBeLessThan(40);
});

it("refuses a user's eleventh socket on a channel", async () => {
  await Promise.all(Array.from({ length: 9 }, joinAsAthlete));
  await expect(joinAsAthlete()).rejects.toThrow("Too many sockets");
});

it("refuses an account's 51st socket across channels", async () => {
  const { user, token } = await createAccount(server);
  for (let count = 0; count < 5; count++) {
    const session = await createLiveSession(await createAccount(server), []);
    await insertInvite(server.database, session, user.email);
    await Promise.all(
      Array.from({ length: 10 }, () => joinChannel(server.url, session, token)),
    );
  }
  const inbox = await openTestSocket(server.url, "/inbox", token);
  await expect(inbox.readFrame("snapshot")).rejects.toThrow();
  expect(await inbox.closure).toEqual({
    code: CLOSE_CODES.rateLimited,
    reason: "Too many sockets: at most 50 per account",
  });
});

it("refuses a client address's 101st unauthenticated socket, and counts neither authenticated nor closed ones", async () => {
  suspendTimeouts(FIRST_FRAME_TIMEOUT_MS);
  const { token } = scenario.watcher;
  const openFrom = (address: string) =>
    openTestSocket(server.url, "/inbox", undefined, {
      "X-Forwarded-For": address,
    });
  async function connectFrom(address: string) {
    const { sendFrame, readFrame, closure } = await openFrom(address);
    sendFrame({ type: "auth", token });
    return readFrame("snapshot").then(
      () => "admitted",
      () => closure,
    );
  }
  const expectedRefusal = {
    code: CLOSE_CODES.rateLimited,
    reason: "Too many sockets: at most 100 unauthenticated per client address",
  };
  const [first, second] = await Promise.all(
    Array.from({ length: 100 }, () => openFrom("192.0.2.1")),
  );
  expect(await connectFrom("192.0.2.9, 192.0.2.1")).toEqual(expectedRefusal);
  expect(await connectFrom("192.0.2.2")).toBe("admitted");

  first.sendFrame({ type: "auth", token });
  await first.readFrame("snapshot");
  expect(await connectFrom("192.0.2.1")).toBe("admitted");

  await openFrom("192.0.2.1");
  expect(await connectFrom("192.0.2.1")).toEqual(expectedRefusal);
  second.socket.close();
  await expect
    .poll(() => connectFrom("192.0.2.1"), POLL_OPTIONS)
    .toBe("admitted");
});

it("closes the socket that starts with another frame than auth", async () => {
  const { socket, closure } = await openWithoutToken();
  socket.send(encodeUpdate({}));
  expect(await closure).toEqual({
    code: CLOSE_CODES.invalidFrame,
    reason: "Expected an auth frame",
  });
});

it("sends nothing to a socket that never authenticates, and closes it on its timeout", async () => {
  const timeouts = suspendTimeouts(FIRST_FRAME_TIMEOUT_MS);
  const { frames, closure } = await openWithoutToken();
  const [expireTimeout] = timeouts;
  await scenario.athleteSocket.publishUpdate(0);
  expireTimeout();
  expect(await closure).toEqual({
    code: CLOSE_CODES.timeout,
    reason: "Expected an auth frame",
  });
  expect(frames).toEqual([]);
});

it("ends a silent session after six hours, and expires the presence that a crashed instance left", async () => {
  const silent = await startWatchedSession(server);
  await ageSession(server, silent.session, "6 hours");
  const { athlete, session } = scenario;
  const observer = await joinAsAthlete();
  await athlete.post(`/live-sessions/${session.id}/invites`, {
    email: "absent@roundway.test",
  });
  await server.database.query(
    "UPDATE live_invites SET watching_until = now() WHERE session_id = $1",
    [session.id],
  );
  await observer.readFrame(
    "watchers",
    ({ watcherCount }) => watcherCount === 2,
  );
  await exchangeHeartbeat();
  expect((await observer.readFrame("watchers")).invites).toMatchObject([
    { isWatching: true },
    { isWatching: false },
  ]);
  expect((await silent.watcherSocket.readFrame("ended")).reason).toBe(
    "expired",
  );
});

it("closes the socket that stops reading", async () => {
  suspendTimeouts(CLOSE_HANDSHAKE_TIMEOUT_MS);
  const { socket, closure } = await joinAsAthlete();
  socket.pause();
  await exchangeHeartbeat();
  await exchangeHeartbeat();
  socket.resume();
  expect(await closure).toEqual({
    code: CLOSE_CODES.timeout,
    reason: "The client is not reading",
  });
});
