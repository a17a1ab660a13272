import { idSchema } from "@roundway/core/schemas/fields";
import { WebSocketServer } from "ws";
import type { ServerContext, ServerModule } from "../module";
import { getUpgradeClientKey } from "../rate-limits/client-key";
import { endExpiredSessions } from "./live-sessions";
import { NotificationListener } from "./notification-listener";
import { clearExpiredPresence, setPresence } from "./presence";
import { SocketHub } from "./socket-hub";

const MAX_FRAME_BYTES = 2048;
/** Below the 60 s after which common proxies close an idle connection, and a third of the presence lease. */
export const HEARTBEAT_INTERVAL_MS = 20_000;

/** Returns `null` for the inbox, and `undefined` for any URL that names no socket, including one with a query. */
function parseChannelId(url = ""): string | null | undefined {
  if (url === "/inbox") return null;
  return idSchema.safeParse(url.match(/^\/live\/(.*)/)?.[1]).data;
}

/** Serves the WebSockets at `/live/:channelId` and `/inbox`. */
export async function startSocketServer(
  context: ServerContext,
): Promise<Required<Pick<ServerModule, "closeConnections" | "close">>> {
  const { database, httpServer, logger, settings } = context;
  const hub = new SocketHub(context);
  const listener = new NotificationListener(context, {
    channels: {
      live_update: (payload) => hub.relayUpdate(JSON.parse(payload)),
      live_change: (topic) => hub.invalidateTopic(topic),
      session_revoked: (topic) => hub.invalidateTopic(topic),
    },
    onListening: () => hub.invalidateAllSockets(),
  });
  await listener.startListening();

  const webSocketServer = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: MAX_FRAME_BYTES,
  });
  httpServer.on("upgrade", (request, stream, head) => {
    const channelId = parseChannelId(request.url);
    if (channelId === undefined) {
      stream.on("error", () => stream.destroy());
      stream.end("HTTP/1.1 404 Not Found\r\n\r\n", () => stream.destroy());
      return;
    }
    const clientKey = getUpgradeClientKey(request, settings.trustedProxyCount);
    webSocketServer.handleUpgrade(request, stream, head, (webSocket) =>
      hub.addSocket(webSocket, channelId, clientKey),
    );
  });

  async function maintainState(): Promise<void> {
    await listener.checkConnection();
    await setPresence(database, hub.listWatchingInviteIds(), true);
    await clearExpiredPresence(database);
    await endExpiredSessions(database);
  }

  let maintenance: Promise<void> | null = null;
  const timer = setInterval(() => {
    void hub.checkLiveness();
    maintenance ??= maintainState()
      .catch((error: unknown) =>
        logger.warn({ error }, "Live maintenance failed"),
      )
      .finally(() => (maintenance = null));
  }, HEARTBEAT_INTERVAL_MS);

  return {
    closeConnections() {
      clearInterval(timer);
      webSocketServer.close();
      hub.closeSockets();
    },
    async close() {
      await maintenance;
      await listener.stopListening();
    },
  };
}
