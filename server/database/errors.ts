import pg from "pg";
import { getErrorCode } from "../error-code";

/** Socket errors, and the SQLSTATE classes for connections, resources and shutdown. */
const UNAVAILABLE_CODE_PATTERN =
  /^(ECONN|ETIMEDOUT|EPIPE|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH|08|53|57)/;
/** pg gives these errors no code. */
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout (expired|exceeded)|Query read timeout|Client .* not queryable|connect ENOENT)/;

/** Whether `error` means that PostgreSQL is down or overloaded, so that a retry can succeed. */
export function isDatabaseUnavailable(error: unknown): boolean {
  return (
    error instanceof Error &&
    (UNAVAILABLE_CODE_PATTERN.test(getErrorCode(error) ?? "") ||
      UNAVAILABLE_MESSAGE_PATTERN.test(error.message))
  );
}

/** Whether a write failed because its account was deleted after the request was authenticated. */
export function isMissingUserError(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.constraint === `${error.table}_user_id_fkey`
  );
}
