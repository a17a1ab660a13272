import { randomBytes } from "node:crypto";
import { createLogger } from "@roundway/server/logger";
import {
  RATE_LIMITS,
  type RateLimits,
} from "@roundway/server/rate-limits/rules";
import { parseSettings } from "@roundway/server/settings";
import { startServer, type RunningServer } from "@roundway/server/start-server";
import cors from "cors";
import type { Logger } from "pino";
import { createDatabaseIfMissing, getDatabaseUrl } from "./database";
import { startMailCatcher, type MailCatcher } from "./mail/mail-catcher";
import { createMailRouter } from "./mail/router";

/** Shared by the servers of one process. Sessions do not depend on it, so they survive a restart. */
const AUTH_SECRET = randomBytes(32).toString("hex");
const PREFLIGHT_CACHE_SEC = 600;

const RELAXED_RATE_LIMITS = Object.fromEntries(
  Object.entries(RATE_LIMITS).map(([name, rule]) => [
    name,
    { ...rule, maxCount: 1_000_000 },
  ]),
) as RateLimits;

export interface DevServerOptions {
  /** Default: a free port. */
  port?: number;
  /** Default: 127.0.0.1. Whoever can reach the server can read its mail. */
  host?: string;
  /** Default: `getDatabaseUrl()`. The database is created if it is missing. */
  databaseUrl?: string;
  regionsDirectory?: string;
  /** The origin of the app's page, for passkeys, links and CORS. Default: `http://localhost:{port}`. */
  publicUrl?: string;
  /** Further origins whose pages may call the API. */
  corsOrigins?: string[];
  webDirectory?: string;
  /** Rules that replace the default, which is practically unlimited. */
  rateLimits?: Partial<RateLimits>;
  /** Further settings, by variable name. */
  environment?: Record<string, string>;
  /** Default: warnings and errors on standard output. */
  logger?: Logger;
}

interface DevServer extends RunningServer {
  /** `http://localhost:{port}`; passkeys do not work on an IP address. */
  url: string;
  mailCatcher: MailCatcher;
}

/** Starts the real server with a mail catcher as its SMTP server, and serves the caught mail under `/dev`. */
export async function startDevServer(
  options: DevServerOptions = {},
): Promise<DevServer> {
  const mailCatcher = await startMailCatcher();
  try {
    const settings = parseSettings({
      DATABASE_URL: options.databaseUrl ?? getDatabaseUrl(),
      SMTP_URL: mailCatcher.smtpUrl,
      MAIL_FROM: "Roundway <hello@roundway.test>",
      AUTH_SECRET,
      PUBLIC_URL: options.publicUrl ?? "http://localhost",
      HOST: options.host,
      PORT: String(options.port ?? 0),
      REGIONS_DIRECTORY: options.regionsDirectory,
      ...options.environment,
    });
    await createDatabaseIfMissing(settings.databaseUrl);
    const allowOrigins = cors({
      origin: [
        ...(options.publicUrl ? [settings.publicUrl] : []),
        ...(options.corsOrigins ?? []),
      ],
      exposedHeaders: "*",
      maxAge: PREFLIGHT_CACHE_SEC,
    });
    const server = await startServer({
      settings,
      logger: options.logger ?? createLogger("warn"),
      rateLimits: { ...RELAXED_RATE_LIMITS, ...options.rateLimits },
      webDirectory: options.webDirectory,
      middleware: [allowOrigins, createMailRouter(mailCatcher)],
    });
    const url = `http://localhost:${server.port}`;
    // A free port is known only now. Handlers read `publicUrl` on each request.
    if (!options.publicUrl) settings.publicUrl = url;
    return {
      ...server,
      url,
      mailCatcher,
      close: () => server.close().then(mailCatcher.close),
    };
  } catch (error) {
    await mailCatcher.close();
    throw error;
  }
}
