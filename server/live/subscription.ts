import type { LimitFunction } from "p-limit";
import type { Session } from "../auth/sessions";
import type { Queryable } from "../database/pool";
import type { ClientSocket } from "./client-socket";

export interface SubscriptionContext {
  database: Queryable;
  /** Bounds the pool connections that all sockets together use for anything but updates. */
  limitQueries: LimitFunction;
  socket: ClientSocket;
  signIn: Session;
}

/** Keeps an authenticated socket consistent with the database, which alone decides what it may receive. */
export abstract class Subscription {
  private isStale = false;
  private refresh: Promise<void> | null = null;

  constructor(protected readonly context: SubscriptionContext) {}

  /** Authorises the socket and sends what it lacks, or closes it. */
  protected abstract sendChanges(): Promise<void>;

  /** While true, the socket's access is unconfirmed. */
  protected get isRefreshing(): boolean {
    return this.refresh !== null;
  }

  /** Resolves after a `sendChanges` that starts later than this call. Concurrent calls share one. */
  invalidate(): Promise<void> {
    this.isStale = true;
    return (this.refresh ??= this.refreshUntilCurrent());
  }

  private async refreshUntilCurrent(): Promise<void> {
    const { limitQueries, socket } = this.context;
    while (this.isStale) {
      await limitQueries(async () => {
        this.isStale = false;
        if (socket.isOpen) await this.sendChanges();
      }).catch((error: unknown) => socket.closeWithError(error));
    }
    this.refresh = null;
  }
}
