/** A fault in the operator's input. Its message is one line that names the cause. */
export class ImportError extends Error {
  override name = "ImportError";
}

/** Runs `action`, and reports any failure of it as an `ImportError` that starts with `summary`. */
export async function withImportError<Result>(
  summary: string,
  action: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await action();
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    throw new ImportError(`${summary} (${reason})`, { cause: error });
  }
}
