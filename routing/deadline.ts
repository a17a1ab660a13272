/** A search that has found no route by its deadline. It does not show that there is none. */
export class DeadlineError extends Error {
  override readonly name = "DeadlineError";
}

/** Guards a further attempt after the earlier ones have found no route. */
export function assertBeforeDeadline(deadlineTimeMs: number): void {
  if (Date.now() >= deadlineTimeMs) {
    throw new DeadlineError(
      `No route was found by deadlineTimeMs=${deadlineTimeMs}`,
    );
  }
}
