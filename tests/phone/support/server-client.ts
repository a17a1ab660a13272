import { randomUUID } from "node:crypto";
import { SAMPLE_START } from "@/dev/sample-region/sample-region";
import { createApiClient } from "@/lib/api/api-client";

const SERVER_URL = process.env.PUBLIC_URL!;
const publicApi = createApiClient(SERVER_URL);

export async function readSignInCode(email: string): Promise<string> {
  const { messages } = await publicApi.requestJson<any>(
    "GET",
    `/dev/mail?to=${email}`,
  );
  return messages[0].code;
}

/** Has another user invite `watcherEmail` and publish one update. Resolves to a function that ends the session. */
export async function shareFriendWorkout(
  watcherEmail: string,
  distanceM: number,
) {
  const email = `friend-${watcherEmail}`;
  await publicApi.requestJson("POST", "/auth/code", { body: { email } });
  const { token } = await publicApi.requestJson<any>("POST", "/auth/verify", {
    body: { email, code: await readSignInCode(email) },
  });
  const api = createApiClient(SERVER_URL, {
    getToken: async () => token,
    reportInvalidToken() {},
  });
  const { id, channelId } = await api.requestJson<any>(
    "POST",
    "/live-sessions",
    {
      body: { activityId: randomUUID() },
    },
  );
  await api.requestJson("POST", `/live-sessions/${id}/invites`, {
    body: { email: watcherEmail },
  });

  const update = {
    ...SAMPLE_START,
    t: new Date().toISOString(),
    distanceM,
    elapsedSec: 900,
  };
  const socket = new WebSocket(
    `${SERVER_URL.replace("http", "ws")}/live/${channelId}`,
  );
  socket.onopen = () => socket.send(JSON.stringify({ type: "auth", token }));
  await new Promise((resolve) => (socket.onmessage = resolve));
  socket.send(JSON.stringify({ type: "update", ...update }));
  return () => api.requestJson("DELETE", `/live-sessions/${id}`);
}
