import pg from "pg";
import { CONNECTION_TIMEOUT_MS } from "../database/pool";
import type { ServerContext } from "../module";

const RECONNECT_DELAY_MS = 500;

interface NotificationHandlers {
  /** By PostgreSQL channel name. */
  channels: Record<string, (payload: string) => void>;
  /** Called before the first notification of each connection. Earlier ones may have been missed. */
  onListening(): void;
}

/** Holds one `LISTEN` connection, and replaces it whenever it fails. */
export class NotificationListener {
  private client: pg.Client | null = null;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly context: Pick<ServerContext, "settings" | "logger">,
    private readonly handlers: NotificationHandlers,
  ) {}

  async startListening(): Promise<void> {
    const { channels, onListening } = this.handlers;
    const client = new pg.Client({
      connectionString: this.context.settings.databaseUrl,
      application_name: "roundway-listener",
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: CONNECTION_TIMEOUT_MS,
    });
    this.client = client;
    client.on("error", (error) => this.handleFailure(client, error));
    try {
      await client.connect();
      for (const name of Object.keys(channels)) {
        await client.query(`LISTEN ${name}`);
      }
    } catch (error) {
      return this.handleFailure(client, error);
    }
    onListening();
    client.on("notification", ({ channel, payload = "" }) =>
      channels[channel](payload),
    );
  }

  /** Detects a connection that dropped without a reset. */
  async checkConnection(): Promise<void> {
    const { client } = this;
    await client
      ?.query("SELECT")
      .catch((error: unknown) => this.handleFailure(client, error));
  }

  async stopListening(): Promise<void> {
    const { client } = this;
    this.client = null;
    clearTimeout(this.reconnectTimer);
    await client?.removeAllListeners("notification").end();
  }

  private handleFailure(client: pg.Client, error: unknown): void {
    if (client !== this.client) return;
    this.context.logger.warn({ error }, "LISTEN connection failed");
    void this.stopListening();
    this.reconnectTimer = setTimeout(
      () => void this.startListening(),
      RECONNECT_DELAY_MS,
    );
  }
}
