import type pg from "pg";
import { runTransaction, type Queryable } from "../database/pool";
import { UnauthorizedError } from "../http/api-error";

/** Runs `operation` with the user's row locked, which serialises the writes of one account. */
export function runAccountTransaction<Result>(
  database: pg.Pool,
  userId: string,
  operation: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    const { rowCount } = await transaction.query(
      "SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE",
      [userId],
    );
    if (rowCount === 0) throw new UnauthorizedError();
    return operation(transaction);
  });
}
