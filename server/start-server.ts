import type { RequestHandler } from "express";
import type { Logger } from "pino";
import { scheduleCleanup } from "./cleanup";
import { createApp } from "./create-app";
import { createModules } from "./create-modules";
import { createPool } from "./database/pool";
import {
  createHttpServer,
  drainConnections,
  startListening,
} from "./http/http-server";
import { createMailer } from "./mail/mailer";
import { migrateDatabase } from "./migrate";
import type { ServerContext, ServerModule } from "./module";
import { createRateLimiter } from "./rate-limits/rate-limiter";
import type { RateLimits } from "./rate-limits/rules";
import type { Settings } from "./settings";

interface ServerOptions {
  settings: Settings;
  logger: Logger;
  rateLimits: RateLimits;
  /** The web export to serve. */
  webDirectory?: string;
  /** Handlers that run before the API's routers. */
  middleware?: RequestHandler[];
}

export interface RunningServer {
  port: number;
  context: ServerContext;
  modules: ServerModule[];
  /** Completes the requests in progress, then releases all resources. Idempotent. */
  close(): Promise<void>;
}

/** Migrates the database and starts listening. A configuration fault rejects with a `StartupError`. */
export async function startServer({
  settings,
  logger,
  rateLimits,
  webDirectory,
  middleware = [],
}: ServerOptions): Promise<RunningServer> {
  await migrateDatabase(settings.databaseUrl, logger);
  const database = createPool(settings.databaseUrl, logger);
  const httpServer = createHttpServer();
  const context: ServerContext = {
    settings,
    logger,
    database,
    httpServer,
    mailer: createMailer(settings, logger),
    rateLimiter: createRateLimiter(database, settings.authSecret, rateLimits),
  };
  const modules = await createModules(context);
  const handlers = [...middleware, ...modules.map(({ router }) => router)];
  httpServer.on("request", await createApp(context, handlers, webDirectory));
  const stopCleanup = scheduleCleanup(modules, logger);

  async function stopServer(): Promise<void> {
    const drained = drainConnections(httpServer);
    for (const module of modules) module.closeConnections?.();
    await Promise.all([drained, stopCleanup()]);
    await Promise.all(modules.map((module) => module.close?.()));
    await database.end();
  }

  try {
    const port = await startListening(httpServer, settings.host, settings.port);
    let shutdown: Promise<void> | undefined;
    return { port, context, modules, close: () => (shutdown ??= stopServer()) };
  } catch (error) {
    await stopServer();
    throw error;
  }
}
