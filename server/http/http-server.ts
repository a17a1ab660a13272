import { once } from "node:events";
import { createServer, type Server } from "node:http";
import type { AddressInfo } from "node:net";
import { getErrorCode } from "../error-code";
import { StartupError } from "../startup-error";

/** Above the 60 s of common load balancers, which would otherwise reuse a closing connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const REQUEST_TIMEOUT_MS = 60_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 25;

export function createHttpServer(): Server {
  return createServer({
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    requestTimeout: REQUEST_TIMEOUT_MS,
  });
}

/** Returns the bound port, which differs from `port` if that is 0. */
export async function startListening(
  server: Server,
  host: string,
  port: number,
): Promise<number> {
  try {
    await once(server.listen(port, host), "listening");
  } catch (error) {
    throw new StartupError(
      `Cannot listen on ${host}:${port} (${getErrorCode(error)}). Stop the process that uses the port, or change HOST or PORT.`,
    );
  }
  return (server.address() as AddressInfo).port;
}

/** Stops accepting connections and gives requests in progress `SHUTDOWN_TIMEOUT_MS` to complete. */
export async function drainConnections(server: Server): Promise<void> {
  // `close` ends only the keep-alive connections that are idle when it is called.
  const idleTimer = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  const deadlineTimer = setTimeout(
    () => server.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  await new Promise((resolve) => server.close(resolve));
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}
