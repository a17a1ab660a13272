import { MAIL_POLL_INTERVAL_MS } from "@roundway/server/live/invite-mailer";
import { HEARTBEAT_INTERVAL_MS } from "@roundway/server/live/socket-server";
import { vi } from "vitest";
import type { DevServerOptions } from "../../dev/server";
import { startTestServer } from "../support/test-server";

/** Starts a server whose heartbeat and mail retries do not run by the real clock. */
export async function startLiveServer(options?: DevServerOptions) {
  const intervalSpy = vi.spyOn(globalThis, "setInterval");
  const server = await startTestServer(options);
  const { calls, results } = intervalSpy.mock;
  const [runHeartbeat] = [HEARTBEAT_INTERVAL_MS, MAIL_POLL_INTERVAL_MS].map(
    (intervalMs) => {
      const index = calls.findIndex(([, delayMs]) => delayMs === intervalMs);
      clearInterval(results[index].value);
      return calls[index][0];
    },
  );
  intervalSpy.mockRestore();
  return { ...server, runHeartbeat };
}
export type LiveServer = Awaited<ReturnType<typeof startLiveServer>>;
