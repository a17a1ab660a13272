import {
  CLOSE_CODES,
  type ClientFrame,
  type ServerFrame,
} from "@roundway/core/schemas/live-frames";
import { REQUEST_TIMEOUT_MS, type Credentials } from "@/lib/api/api-client";
import type { Services, Unsubscribe } from "@/lib/platform/services";

const MIN_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 15_000;
/** After this long without a frame, a ping tests the connection. */
const IDLE_TIMEOUT_MS = 20_000;

export type SocketServices = Pick<
  Services,
  | "apiUrl"
  | "clock"
  | "openSocket"
  | "subscribeToForeground"
  | "subscribeToReconnect"
>;

interface SocketHandlers<Frame> {
  onFrame(frame: Frame): void;
  /** A connection or an attempt failed, and another attempt follows. */
  onDisconnect?(): void;
  /** The server has refused this user, and no attempt follows. */
  onRefusal?(): void;
}

/** An authenticated WebSocket that reconnects with backoff until it is closed, ended or refused. */
export class ReconnectingSocket<Frame extends ServerFrame> {
  private socket: WebSocket | null = null;
  private failureCount = 0;
  private isClosed = false;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private next: { step: "connect" | "ping" | "fail"; dueMs: number } | null =
    null;
  private readonly subscriptions: Unsubscribe[];

  constructor(
    private readonly services: SocketServices,
    private readonly credentials: Credentials,
    private readonly path: string,
    private readonly handlers: SocketHandlers<Frame>,
  ) {
    const skipDelay = (): void => {
      if (this.next?.step !== "fail") this.runNextStep();
    };
    this.subscriptions = [
      services.subscribeToForeground(skipDelay),
      services.subscribeToReconnect(skipDelay),
    ];
    void this.openConnection();
  }

  /** Call only between a received frame and the next `onDisconnect`. */
  sendFrame(frame: ClientFrame): void {
    this.socket?.send(JSON.stringify(frame));
  }

  /** Does the timer's work, for Android suspends timers in the background. */
  checkTimeout(): void {
    if (this.next && Date.now() >= this.next.dueMs) this.runNextStep();
  }

  close(): void {
    this.isClosed = true;
    this.releaseConnection();
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
  }

  private scheduleStep(
    step: "connect" | "ping" | "fail",
    delayMs: number,
  ): void {
    clearTimeout(this.timer);
    this.next = { step, dueMs: Date.now() + delayMs };
    this.timer = setTimeout(() => this.runNextStep(), delayMs);
  }

  private runNextStep(): void {
    const step = this.next?.step;
    this.next = null;
    if (step === "connect") void this.openConnection();
    else if (step === "fail") this.handleFailure();
    else if (step === "ping") {
      this.sendFrame({ type: "ping" });
      this.scheduleStep("fail", REQUEST_TIMEOUT_MS);
    }
  }

  private async openConnection(): Promise<void> {
    const token = await this.credentials.getToken().catch(() => null);
    if (this.isClosed) return;
    if (token === null) return this.handleFailure();
    const socket = this.services.openSocket(
      this.services.apiUrl.replace(/^http/, "ws") + this.path,
    );
    this.socket = socket;
    this.scheduleStep("fail", REQUEST_TIMEOUT_MS);
    socket.onopen = () => this.sendFrame({ type: "auth", token });
    socket.onmessage = ({ data }) => {
      const frame: Frame = JSON.parse(data);
      this.failureCount = 0;
      this.scheduleStep("ping", IDLE_TIMEOUT_MS);
      if (frame.type === "ended") this.close();
      if (frame.type !== "pong") this.handlers.onFrame(frame);
    };
    // A close event follows each error.
    socket.onerror = () => {};
    socket.onclose = ({ code }) => {
      if (code === CLOSE_CODES.unauthorized)
        this.credentials.reportInvalidToken(token);
      if (code !== CLOSE_CODES.notFound) return this.handleFailure();
      this.close();
      this.handlers.onRefusal?.();
    };
  }

  private handleFailure(): void {
    this.releaseConnection();
    const maxDelayMs = Math.min(
      MAX_RETRY_DELAY_MS,
      MIN_RETRY_DELAY_MS * 2 ** this.failureCount++,
    );
    // The jitter spreads the clients of a restarted server.
    this.scheduleStep("connect", (maxDelayMs * (1 + Math.random())) / 2);
    this.handlers.onDisconnect?.();
  }

  private releaseConnection(): void {
    const { socket } = this;
    clearTimeout(this.timer);
    this.next = this.socket = null;
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }
}
