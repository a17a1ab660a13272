/** Returns the `code` of a Node.js system error or the SQLSTATE of a PostgreSQL error. */
export function getErrorCode(error: unknown): string | undefined {
  return error instanceof Error && "code" in error
    ? String(error.code)
    : undefined;
}
