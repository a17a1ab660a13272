import { userInfo } from "node:os";
import {
  runSetupOperation,
  SQL_STATES,
} from "@roundway/server/database/setup-client";
import { getErrorCode } from "@roundway/server/error-code";
import { StartupError } from "@roundway/server/startup-error";

const LOCAL_DATABASE_URL = "postgres://127.0.0.1:5432/roundway";
const MAINTENANCE_DATABASE_NAME = "postgres";

/** Returns `DATABASE_URL` or the local server's `roundway` database. The role defaults to the OS user. */
export function getDatabaseUrl(): string {
  const databaseUrl = process.env.DATABASE_URL?.trim() || LOCAL_DATABASE_URL;
  if (!URL.canParse(databaseUrl)) return databaseUrl;
  const url = new URL(databaseUrl);
  // pg would take the role from $USER, which can be unset.
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs the statement that `createStatement` returns for the quoted name of the URL's database. */
function runMaintenanceStatement(
  databaseUrl: string,
  createStatement: (quotedName: string) => string,
): Promise<void> {
  const name = decodeURI(new URL(databaseUrl).pathname.slice(1));
  return runSetupOperation(
    replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME),
    async (client) => {
      try {
        await client.query(createStatement(client.escapeIdentifier(name)));
      } catch (error) {
        if (getErrorCode(error) !== SQL_STATES.insufficientPrivilege) {
          throw error;
        }
        throw new StartupError(
          `PostgreSQL role "${client.user}" may not create database "${name}". Run ALTER ROLE "${client.user}" CREATEDB as a superuser, or change DATABASE_URL.`,
        );
      }
    },
  );
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  try {
    await runSetupOperation(databaseUrl, (client) => client.query("SELECT 1"));
  } catch (error) {
    const isMissing =
      error instanceof StartupError &&
      getErrorCode(error.cause) === SQL_STATES.unknownDatabase;
    if (!isMissing) throw error;
    await runMaintenanceStatement(
      databaseUrl,
      (name) => `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceStatement(
    databaseUrl,
    (name) => `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`,
  );
}
