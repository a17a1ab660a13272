import type { SqlConnection, SqlValue } from "@/lib/platform/storage";
import { MIGRATIONS } from "./migrations";
import { createTaskQueue, memoizeTask } from "./task-queue";

export type SqlStatement = [sql: string, parameters: SqlValue[]];

/** The device's SQLite database. It opens and migrates on first use. */
export interface Database {
  ensureOpen(): Promise<void>;
  queryRows<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  runTransaction(statements: SqlStatement[]): Promise<void>;
}

async function runAtomically(
  connection: SqlConnection,
  task: () => Promise<void>,
): Promise<void> {
  await connection.execAsync("BEGIN");
  try {
    await task();
    await connection.execAsync("COMMIT");
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk.
    await connection.execAsync("ROLLBACK").catch(() => {});
    throw error;
  }
}

async function migrateSchema(connection: SqlConnection): Promise<void> {
  const [{ user_version: version }] = await connection.getAllAsync<{
    user_version: number;
  }>("PRAGMA user_version", []);
  if (version >= MIGRATIONS.length) return;
  const script = [
    ...MIGRATIONS.slice(version),
    `PRAGMA user_version = ${MIGRATIONS.length}`,
  ].join(";");
  await runAtomically(connection, () => connection.execAsync(script));
}

export function createDatabase(
  openConnection: () => Promise<SqlConnection>,
): Database {
  // One connection serves all callers, so no statement may run inside another caller's transaction.
  const enqueueTask = createTaskQueue();
  const openOnce = memoizeTask(openConnection);
  const getConnection = memoizeTask(async () => {
    const connection = await openOnce();
    await migrateSchema(connection);
    return connection;
  });

  return {
    async ensureOpen() {
      await getConnection();
    },
    async queryRows(sql, parameters) {
      const connection = await getConnection();
      return enqueueTask(() => connection.getAllAsync(sql, parameters));
    },
    async runTransaction(statements) {
      const connection = await getConnection();
      const runStatements = async (): Promise<void> => {
        for (const [sql, parameters] of statements)
          await connection.runAsync(sql, parameters);
      };
      await enqueueTask(() =>
        statements.length > 1
          ? runAtomically(connection, runStatements)
          : runStatements(),
      );
    },
  };
}
