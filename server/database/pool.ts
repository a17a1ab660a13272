import pg from "pg";
import type { Logger } from "pino";

export const CONNECTION_TIMEOUT_MS = 5000;
const STATEMENT_TIMEOUT_MS = 30_000;
/** Enforced by the client, for a connection that drops without a reset. */
const QUERY_TIMEOUT_MS = STATEMENT_TIMEOUT_MS + 5000;
/** Releases the locks of an instance that fails in the middle of a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 15_000;
const IDLE_CONNECTION_TIMEOUT_MS = 300_000;
const MAX_CONNECTION_COUNT = 10;

/** The pool, or a client inside a transaction. */
export type Queryable = Pick<pg.Pool, "query">;

/** Creates a pool that returns `timestamptz` as an ISO 8601 string and `bigint` as a number. */
export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const { INT8, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp: (text: string) => Date =
    pg.types.getTypeParser(TIMESTAMPTZ);
  const types = new pg.TypeOverrides();
  types.setTypeParser(INT8, Number);
  types.setTypeParser(TIMESTAMPTZ, (text) =>
    parseTimestamp(text).toISOString(),
  );

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    types,
    max: MAX_CONNECTION_COUNT,
    keepAlive: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // An unhandled "error" event would end the process. The pool forwards those of idle clients only.
  pool.on("connect", (client) => {
    client.on("error", (error) => {
      logger.warn({ error }, "PostgreSQL connection lost");
    });
  });
  pool.on("error", () => {});
  return pool;
}

/** Commits if `operation` resolves and rolls back if it rejects. */
export async function runTransaction<Result>(
  pool: pg.Pool,
  operation: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isBroken = false;
  try {
    await client.query("BEGIN");
    const result = await operation(client);
    await client.query("COMMIT");
    return result;
  } catch (error) {
    await client.query("ROLLBACK").catch(() => {
      isBroken = true;
    });
    throw error;
  } finally {
    client.release(isBroken);
  }
}
