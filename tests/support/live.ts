import { randomUUID } from "node:crypto";
import type { LiveSession } from "@roundway/core/schemas/live";
import type { LiveUpdate } from "@roundway/core/schemas/live-frames";
import type { Queryable } from "@roundway/server/database/pool";
import { WebSocket } from "ws";
import type { ApiClient } from "./api-client";

/** Returns the `index`th update of a run due north at 3 m/s. */
export function createLiveUpdate(index: number): LiveUpdate {
  return {
    t: new Date(Date.UTC(2026, 4, 1, 8, 0, 10 * index)).toISOString(),
    lat: (4_900_000 + 27 * index) / 1e5,
    lng: 8.7,
    distanceM: 30 * index,
    elapsedSec: 10 * index,
    paceSecPerKm: 333,
    hr: 150,
    paused: false,
  };
}

export async function createLiveSession(
  athlete: ApiClient,
  invitedEmails: string[],
  request: object = {},
): Promise<LiveSession> {
  const { body: session } = await athlete.post("/live-sessions", {
    activityId: randomUUID(),
    ...request,
  });
  for (const email of invitedEmails) {
    const { status } = await athlete.post(
      `/live-sessions/${session.id}/invites`,
      { email },
    );
    if (status !== 204) throw new Error(`The invite failed with ${status}`);
  }
  return session;
}

/** Stores an invite as already mailed, so that no delivery changes it in the background. */
export async function insertInvite(
  database: Queryable,
  { id }: LiveSession,
  email: string,
) {
  await database.query(
    `WITH invite AS (INSERT INTO live_invites (session_id, email) VALUES ($1, $2) RETURNING id)
     INSERT INTO invite_mails (invite_id, status) SELECT id, 'sent' FROM invite`,
    [id, email],
  );
}

/** Opens a socket that records its frames. With a `token`, it sends the auth frame. */
export async function openTestSocket(
  serverUrl: string,
  path: string,
  token?: string,
  headers?: Record<string, string>,
) {
  const socket = new WebSocket(serverUrl.replace(/^http/, "ws") + path, {
    headers,
  });
  const frames: any[] = [];
  socket.on("message", (data) => frames.push(JSON.parse(data.toString())));
  const closure = new Promise<{ code: number; reason: string }>((resolve) =>
    socket.on("close", (code, reason) =>
      resolve({ code, reason: String(reason) }),
    ),
  );
  await new Promise((resolve, reject) =>
    socket.on("open", resolve).on("error", reject),
  );
  const sendFrame = (frame: object) => socket.send(JSON.stringify(frame));
  if (token !== undefined) sendFrame({ type: "auth", token });

  let readCount = 0;
  /** Resolves to the next unread frame of `type` that satisfies `isMatch`, and skips those before it. */
  async function readFrame(type: string, isMatch = (_frame: any) => true) {
    for (;;) {
      while (readCount < frames.length) {
        const frame = frames[readCount++];
        if (frame.type === type && isMatch(frame)) return frame;
      }
      if (socket.readyState === WebSocket.CLOSED) {
        throw new Error(
          `Expected a ${type} frame, got ${JSON.stringify(await closure)}`,
        );
      }
      await Promise.race([
        closure,
        new Promise((resolve) => socket.once("message", resolve)),
      ]);
    }
  }

  return {
    socket,
    frames,
    closure,
    sendFrame,
    readFrame,
    /** Resolves when the server has echoed the update. */
    async publishUpdate(index: number, overrides: Partial<LiveUpdate> = {}) {
      const update = { ...createLiveUpdate(index), ...overrides };
      sendFrame({ type: "update", ...update });
      await readFrame("update", ({ t }) => t === update.t);
    },
  };
}
export type TestSocket = Awaited<ReturnType<typeof openTestSocket>>;

/** Resolves when the server has admitted the socket. */
export async function joinChannel(
  serverUrl: string,
  { channelId }: LiveSession,
  token: string,
) {
  const socket = await openTestSocket(serverUrl, `/live/${channelId}`, token);
  await socket.readFrame("watchers");
  return socket;
}
