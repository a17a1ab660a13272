import { setImmediate } from "node:timers/promises";
import type { ClientFrame } from "@roundway/core/schemas/live-frames";
import pLimit from "p-limit";
import type { WebSocket } from "ws";
import { authenticateToken } from "../auth/sessions";
import { UnauthorizedError } from "../http/api-error";
import type { ServerContext } from "../module";
import type { UpdateEvent } from "./channel-queries";
import { ChannelSubscription } from "./channel-subscription";
import { ClientSocket } from "./client-socket";
import { InboxSubscription } from "./inbox-subscription";
import type { Subscription } from "./subscription";
import { TopicIndex } from "./topic-index";

/** Below the pool's size, so that thousands of reconnecting sockets delay neither updates nor HTTP requests. */
const MAX_CONCURRENT_QUERY_COUNT = 4;
/** An address's authenticated sockets are not limited, because a carrier's phones share one. */
const SOCKET_LIMITS = {
  address: { maxCount: 100, scope: "unauthenticated per client address" },
  account: { maxCount: 50, scope: "per account" },
  path: { maxCount: 10, scope: "per account and path" },
};

interface Connection {
  socket: ClientSocket;
  /** `null` for the inbox. */
  channelId: string | null;
  /** Set by the `auth` frame. */
  subscription?: Subscription;
  unsubscribe?(): void;
  /** Each removes the socket from the count of one limit. */
  limitReleases: (() => void)[];
}

/** Authenticates this instance's sockets and routes database notifications to them. */
export class SocketHub {
  private readonly connections = new Set<Connection>();
  private readonly topics = new TopicIndex<Subscription>();
  private readonly countedSockets = new TopicIndex<ClientSocket>();
  private readonly limitQueries = pLimit(MAX_CONCURRENT_QUERY_COUNT);

  constructor(
    private readonly context: Pick<ServerContext, "database" | "logger">,
  ) {}

  addSocket(
    webSocket: WebSocket,
    channelId: string | null,
    clientKey: string,
  ): void {
    // Frames apply in order. After a failure the rest are skipped, since the client sends them again.
    let lastFrame = Promise.resolve();
    const socket = new ClientSocket(webSocket, this.context.logger, (frame) => {
      lastFrame = lastFrame.then(() => this.handleFrame(connection, frame));
      lastFrame.catch(reportError);
    });
    const reportError = (error: unknown): void => socket.closeWithError(error);
    const connection: Connection = { socket, channelId, limitReleases: [] };
    this.connections.add(connection);
    this.applyLimit(connection, "address", clientKey);
    webSocket.on("close", () => {
      const { subscription, unsubscribe } = connection;
      unsubscribe?.();
      this.releaseLimits(connection);
      const isShutdown = !this.connections.delete(connection);
      if (!isShutdown && subscription instanceof ChannelSubscription) {
        subscription.releasePresence().catch(reportError);
      }
    });
  }

  relayUpdate(event: UpdateEvent): void {
    for (const subscriber of this.topics.listSubscribers(
      event.data.sessionId,
    )) {
      if (subscriber instanceof ChannelSubscription)
        subscriber.relayUpdate(event);
    }
  }

  /** `topic` is the ID of a live session, a user or a sign-in. */
  invalidateTopic(topic: string): void {
    for (const subscriber of this.topics.listSubscribers(topic)) {
      void subscriber.invalidate();
    }
  }

  invalidateAllSockets(): void {
    for (const { subscription } of this.connections) {
      void subscription?.invalidate();
    }
  }

  /** Yields after each socket, so that thousands of pings delay no update. */
  async checkLiveness(): Promise<void> {
    for (const { socket } of [...this.connections]) {
      socket.checkLiveness();
      await setImmediate();
    }
  }

  listWatchingInviteIds(): string[] {
    return [...this.connections].flatMap(({ subscription }) =>
      subscription instanceof ChannelSubscription
        ? (subscription.inviteId ?? [])
        : [],
    );
  }

  /** Leaves the watchers' presence to its lease, since they reconnect to another instance. */
  closeSockets(): void {
    for (const { socket } of this.connections) {
      socket.close("shutdown", "The server is shutting down");
    }
    this.connections.clear();
  }

  /** Counts the socket for `subject`, or closes it if `subject` has reached the limit. */
  private applyLimit(
    { socket, limitReleases }: Connection,
    name: keyof typeof SOCKET_LIMITS,
    subject: string,
  ): void {
    const { maxCount, scope } = SOCKET_LIMITS[name];
    const key = `${name}/${subject}`;
    if (this.countedSockets.listSubscribers(key).length >= maxCount)
      socket.close(
        "rateLimited",
        `Too many sockets: at most ${maxCount} ${scope}`,
      );
    if (socket.isOpen)
      limitReleases.push(this.countedSockets.addSubscriber(socket, [key]));
  }

  private releaseLimits({ limitReleases }: Connection): void {
    for (const releaseLimit of limitReleases.splice(0)) releaseLimit();
  }

  private async handleFrame(
    connection: Connection,
    frame: ClientFrame,
  ): Promise<void> {
    const { socket, subscription } = connection;
    if (!subscription) {
      if (frame.type === "auth")
        await this.subscribeSocket(connection, frame.token);
      else socket.close("invalidFrame", "Expected an auth frame");
    } else if (frame.type === "ping") {
      socket.sendFrame({ type: "pong" });
    } else if (
      frame.type === "update" &&
      subscription instanceof ChannelSubscription
    ) {
      const { type, ...update } = frame;
      await subscription.publishUpdate(update);
    } else socket.close("invalidFrame", `Unexpected ${frame.type} frame`);
  }

  private async subscribeSocket(
    connection: Connection,
    token: string,
  ): Promise<void> {
    const { socket, channelId } = connection;
    const { limitQueries, topics } = this;
    const { database } = this.context;
    if (!socket.isOpen) return;
    const signIn = await limitQueries(authenticateToken, database, token);
    if (!signIn) throw new UnauthorizedError();
    this.releaseLimits(connection);
    this.applyLimit(connection, "path", `${signIn.userId}/${channelId}`);
    this.applyLimit(connection, "account", signIn.userId);
    if (!socket.isOpen) return;

    const context = { database, limitQueries, socket, signIn };
    const subscription = channelId
      ? new ChannelSubscription(context, channelId)
      : new InboxSubscription(context);
    connection.subscription = subscription;
    connection.unsubscribe = topics.addSubscriber(subscription, [
      signIn.id,
      signIn.userId,
      ...(channelId ? [channelId] : []),
    ]);
    await subscription.invalidate();
  }
}
