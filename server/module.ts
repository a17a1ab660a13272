import type { Server } from "node:http";
import type { User } from "@roundway/core/schemas/user";
import type { Router } from "express";
import type pg from "pg";
import type { Logger } from "pino";
import type { Queryable } from "./database/pool";
import type { Mailer } from "./mail/mailer";
import type { RateLimiter } from "./rate-limits/rate-limiter";
import type { Settings } from "./settings";

/** The services that all modules share. */
export interface ServerContext {
  settings: Settings;
  logger: Logger;
  database: pg.Pool;
  mailer: Mailer;
  rateLimiter: RateLimiter;
  /** For "upgrade" listeners. It starts listening after all modules are created. */
  httpServer: Server;
}

/** Reads one property of the account export: a value, or a long array as the JSON text of each element. */
export type ExportSection = (
  user: User,
) => Promise<unknown> | AsyncIterable<string>;

/** One resource of the API, with its part in the account and server life cycles. */
export interface ServerModule {
  /** Mounted at the root, so it declares full paths. */
  router: Router;
  /** The module's properties in the reply of `GET /me/export`. */
  exportSections?: Record<string, ExportSection>;
  /** Runs in the transaction of `DELETE /me`, before the deletion cascades from `users`. */
  prepareAccountDeletion?(transaction: Queryable, user: User): Promise<void>;
  /** Runs at start and then periodically, on every instance. */
  deleteExpiredRows?(): Promise<void>;
  /** Runs when shutdown begins, to end connections that would otherwise stay open. */
  closeConnections?(): void;
  /** Runs after the last request has completed and before the pool closes. */
  close?(): Promise<void>;
}
