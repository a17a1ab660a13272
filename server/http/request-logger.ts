import type { RequestHandler } from "express";
import type { Logger } from "pino";

/** Logs the route pattern instead of the URL, whose query can hold a position. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.once("close", () => {
      logger.info(
        {
          method: request.method,
          route: request.route?.path,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startMs),
        },
        response.writableFinished ? "Request completed" : "Request aborted",
      );
    });
    next();
  };
}
