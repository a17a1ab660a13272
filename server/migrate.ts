import path from "node:path";
import { runner } from "node-pg-migrate";
import type { Logger } from "pino";
import { runSetupOperation } from "./database/setup-client";

/** The build copies this directory next to the bundle. */
const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, "migrations");

/** Applies pending migrations in one transaction. Concurrent callers wait on an advisory lock. */
export async function migrateDatabase(
  databaseUrl: string,
  logger: Logger,
): Promise<void> {
  const migrations = await runSetupOperation(databaseUrl, (client) =>
    runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: "schema_migrations",
      direction: "up",
      singleTransaction: true,
      advisoryLockMode: "wait",
      log: () => {},
    }),
  );
  for (const { name } of migrations) {
    logger.info({ migration: name }, "Migration applied");
  }
}
