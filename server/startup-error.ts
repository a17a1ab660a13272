/** A configuration fault. Its message is one line that names the cause and the fix. */
export class StartupError extends Error {}

/** Prints a `StartupError` as one line, or any other error with its stack, and exits with status 1. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
