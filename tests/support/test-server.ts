import { randomBytes, randomUUID } from "node:crypto";
import { tmpdir } from "node:os";
import path from "node:path";
import { createLogger } from "@roundway/server/logger";
import { loadEnvironmentFile } from "@roundway/server/settings";
import {
  dropDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
} from "../../dev/database";
import { startDevServer, type DevServerOptions } from "../../dev/server";
import { createApiClient } from "./api-client";

/** Returns the URL of a database that does not exist yet, on the server of `DATABASE_URL`. */
export function generateDatabaseUrl() {
  loadEnvironmentFile();
  const name = `roundway_test_${randomBytes(8).toString("hex")}`;
  return replaceDatabaseName(getDatabaseUrl(), name);
}

/**
 * Starts a server on a free port, with no regions and a temporary database that `close` drops.
 * With `options.databaseUrl`, it uses that database and keeps it.
 */
export async function startTestServer(options: DevServerOptions = {}) {
  const databaseUrl = options.databaseUrl ?? generateDatabaseUrl();
  const server = await startDevServer({
    regionsDirectory: path.join(tmpdir(), `no-regions-${randomUUID()}`),
    logger: createLogger("error"),
    ...options,
    databaseUrl,
  });
  return {
    ...server,
    databaseUrl,
    database: server.context.database,
    anonymous: createApiClient(server.url),
    async close() {
      await server.close();
      if (!options.databaseUrl) await dropDatabase(databaseUrl);
    },
  };
}
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
