import { encodePolyline } from "@roundway/core/geo/polyline";
import type { LiveSession } from "@roundway/core/schemas/live";
import { CLOSE_CODES } from "@roundway/core/schemas/live-frames";
import { expect } from "vitest";
import { createAccount, type ApiClient } from "../support/api-client";
import {
  createLiveSession,
  createLiveUpdate,
  insertInvite,
  joinChannel,
  openTestSocket,
  type TestSocket,
} from "../support/live";
import type { TestServer } from "../support/test-server";

export const ROUTE_POLYLINE = encodePolyline([0, 100].map(createLiveUpdate));
export const POLL_OPTIONS = { timeout: 30_000, interval: 10 };

/** Connects an athlete and one invited watcher. */
export async function startWatchedSession(
  server: TestServer,
  watcherServerUrl = server.url,
) {
  const athlete = await createAccount(server);
  const watcher = await createAccount(server);
  const session = await createLiveSession(athlete, [], {
    routePolyline: ROUTE_POLYLINE,
  });
  await insertInvite(server.database, session, watcher.user.email);
  const athleteSocket = await joinChannel(server.url, session, athlete.token);
  const watcherSocket = await joinChannel(
    watcherServerUrl,
    session,
    watcher.token,
  );
  const [{ inviteId }] = watcherSocket.frames;
  return { athlete, watcher, session, inviteId, athleteSocket, watcherSocket };
}

export function listUpdates({ frames }: TestSocket) {
  return frames.filter(({ type }) => type === "update");
}

export async function countStoredUpdates(
  { database }: TestServer,
  { id }: LiveSession,
) {
  return (
    await database.query("SELECT FROM live_updates WHERE session_id = $1", [id])
  ).rowCount;
}

export function ageSession(
  { database }: TestServer,
  { id }: LiveSession,
  interval: string,
) {
  return database.query(
    "UPDATE live_sessions SET expires_at = expires_at - $2::interval WHERE id = $1",
    [id, interval],
  );
}

export function expectRevocation(client: ApiClient) {
  return expect
    .poll(async () => (await client.get("/me")).status, POLL_OPTIONS)
    .toBe(401);
}

/** Expects the server to close a new socket without sending any frame. */
export async function expectRefusal(
  server: TestServer,
  channelId: string,
  token: string,
  expectedCause: keyof typeof CLOSE_CODES,
) {
  const { frames, closure } = await openTestSocket(
    server.url,
    `/live/${channelId}`,
    token,
  );
  expect((await closure).code).toBe(CLOSE_CODES[expectedCause]);
  expect(frames).toEqual([]);
  return closure;
}
