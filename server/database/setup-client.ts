import pg from "pg";
import { getErrorCode } from "../error-code";
import { StartupError } from "../startup-error";
import { isDatabaseUnavailable } from "./errors";
import { CONNECTION_TIMEOUT_MS } from "./pool";

export const SQL_STATES = {
  invalidAuthorization: "28000",
  invalidPassword: "28P01",
  unknownDatabase: "3D000",
  insufficientPrivilege: "42501",
};

function describeSetupError(error: Error, client: pg.Client): string {
  // node-pg-migrate can replace an error with one whose message is the original stack.
  const [message] = error.message.split("\n");
  const { host, port, user, database } = client;
  const code = getErrorCode(error);
  if (isDatabaseUnavailable(error)) {
    return `Cannot reach PostgreSQL at ${host}:${port} (${message || code}). Start it, or set DATABASE_URL to a running server.`;
  }
  if (code === SQL_STATES.invalidPassword || message.startsWith("SASL")) {
    return `The password for PostgreSQL role "${user}" is wrong or missing, or the role does not exist. Set DATABASE_URL to postgres://ROLE:PASSWORD@${host}:${port}/DATABASE.`;
  }
  if (code === SQL_STATES.invalidAuthorization) {
    return `PostgreSQL refused the connection: ${message}. Create the role (createuser --createdb ${user ?? "ROLE"}), or name one that may connect in DATABASE_URL.`;
  }
  if (code === SQL_STATES.unknownDatabase) {
    return `PostgreSQL has no database "${database}". Create it (createdb --owner ${user} ${database}), or change DATABASE_URL.`;
  }
  if (
    code === SQL_STATES.insufficientPrivilege ||
    message.includes("permission denied")
  ) {
    return `PostgreSQL role "${user}" lacks a privilege: ${message}. Run ALTER DATABASE "${database}" OWNER TO "${user}" as a superuser, or change DATABASE_URL.`;
  }
  return `Cannot set up PostgreSQL database "${database}": ${message}. Check DATABASE_URL.`;
}

/** Runs `operation` on a connection of its own and rethrows any failure as a `StartupError`. */
export async function runSetupOperation<Result>(
  databaseUrl: string,
  operation: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A lost connection also rejects the pending query, which reports it.
  client.on("error", () => {});
  try {
    await client.connect();
    return await operation(client);
  } catch (error) {
    if (error instanceof StartupError || !(error instanceof Error)) throw error;
    throw new StartupError(describeSetupError(error, client), { cause: error });
  } finally {
    await client.end();
  }
}
