import {
  CLOSE_CODES,
  clientFrameSchema,
  type ClientFrame,
  type ServerFrame,
} from "@roundway/core/schemas/live-frames";
import type { Logger } from "pino";
import type { WebSocket } from "ws";
import { UnauthorizedError } from "../http/api-error";

export const FIRST_FRAME_TIMEOUT_MS = 10_000;
export const CLOSE_HANDSHAKE_TIMEOUT_MS = 2000;
const RATE_WINDOW_MS = 5000;
const MAX_FRAMES_PER_WINDOW = 40;
/** Above the size of the largest snapshot. */
const MAX_BUFFERED_BYTES = 1024 * 1024;

/** Returns the frame, or the reason why `text` is none. A reason never quotes the input. */
function parseFrame(text: string): ClientFrame | string {
  try {
    const { data, error } = clientFrameSchema.safeParse(JSON.parse(text));
    return data ?? `Invalid ${error.issues[0].path.join(".") || "frame"}`;
  } catch {
    return "Expected JSON text";
  }
}

/** A WebSocket that exchanges typed frames, and closes itself when its peer exceeds a limit. */
export class ClientSocket {
  private timer: ReturnType<typeof setTimeout>;
  private windowStartMs = performance.now();
  private windowFrameCount = 0;
  private isPongPending = false;

  constructor(
    private readonly socket: WebSocket,
    private readonly logger: Logger,
    handleFrame: (frame: ClientFrame) => void,
  ) {
    this.timer = setTimeout(
      () => this.close("timeout", "Expected an auth frame"),
      FIRST_FRAME_TIMEOUT_MS,
    );
    socket.on("message", (data) => {
      this.countFrame();
      if (!this.isOpen) return;
      clearTimeout(this.timer);
      const frame = parseFrame(data.toString());
      if (typeof frame === "string") this.close("invalidFrame", frame);
      else handleFrame(frame);
    });
    socket.on("ping", () => this.countFrame());
    socket.on("pong", () => {
      this.countFrame();
      this.isPongPending = false;
    });
    // ws has already sent the close code of the protocol violation, such as 1009 for an oversized frame.
    socket.on("error", () => this.scheduleTermination());
    socket.on("close", () => clearTimeout(this.timer));
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  sendFrame(frame: ServerFrame): void {
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) {
      this.close("timeout", "The client is not reading");
    }
    if (this.isOpen) this.socket.send(JSON.stringify(frame));
  }

  /** Closes the socket if the ping of the previous call is unanswered. */
  checkLiveness(): void {
    if (this.isPongPending) this.close("timeout", "The client is not reading");
    if (!this.isOpen) return;
    this.isPongPending = true;
    this.socket.ping();
  }

  close(cause: keyof typeof CLOSE_CODES, reason: string): void {
    if (!this.isOpen) return;
    this.socket.close(CLOSE_CODES[cause], reason);
    this.scheduleTermination();
  }

  closeWithError(error: unknown): void {
    if (error instanceof UnauthorizedError) {
      this.close("unauthorized", error.message);
    } else {
      this.logger.warn({ error }, "Live socket failed");
      this.close("unavailable", "The server is unavailable");
    }
  }

  private scheduleTermination(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(
      () => this.socket.terminate(),
      CLOSE_HANDSHAKE_TIMEOUT_MS,
    );
  }

  private countFrame(): void {
    const nowMs = performance.now();
    if (nowMs - this.windowStartMs > RATE_WINDOW_MS) {
      this.windowStartMs = nowMs;
      this.windowFrameCount = 0;
    }
    if (++this.windowFrameCount <= MAX_FRAMES_PER_WINDOW) return;
    this.close("rateLimited", "Too many frames");
    this.socket.pause();
  }
}
