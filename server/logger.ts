import { pino, type DestinationStream, type Logger } from "pino";
import { getErrorCode } from "./error-code";

/** E-mail addresses, coordinates and IPv4 addresses, sign-in codes, and tokens. */
const SENSITIVE_VALUE_PATTERN = /\S+@\S+|\d+(\.\d+)+|\b\d{6}\b|[\w-]{40,}/g;
const MAX_MESSAGE_LENGTH = 500;

/** Drops an error's own properties and redacts its message, since libraries quote input in both. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: getErrorCode(error),
    message: error.message
      .slice(0, MAX_MESSAGE_LENGTH)
      .replace(SENSITIVE_VALUE_PATTERN, "[redacted]"),
    stack: error.stack?.match(/(?<=^ {4})at .*/gm),
  };
}

/** Creates a JSON logger. Log errors as `logger.error({ error }, "…")`. */
export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { error: serializeError, err: serializeError },
    },
    destination,
  );
}
