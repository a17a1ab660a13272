import compression from "compression";
import express, { type Express, type RequestHandler } from "express";
import { NotFoundError } from "./http/api-error";
import { createErrorHandler } from "./http/error-handler";
import { parseJsonBody } from "./http/json-body";
import { createRequestLogger } from "./http/request-logger";
import { createSecurityHeaders } from "./http/security-headers";
import type { ServerContext } from "./module";

/** Replies hold personal data unless their handler states another policy. */
const disableCaching: RequestHandler = (_request, response, next) => {
  response.set("Cache-Control", "no-store");
  next();
};

/** Mounts `handlers`, in order, inside the middleware that all requests share. */
export function createApp(
  { settings, logger }: ServerContext,
  handlers: RequestHandler[],
): Express {
  return express()
    .set("trust proxy", settings.trustedProxyCount)
    .use(createRequestLogger(logger))
    .use(createSecurityHeaders(settings.publicUrl))
    .use(disableCaching)
    .use(compression())
    .use(parseJsonBody)
    .use(handlers)
    .use(() => {
      throw new NotFoundError("Endpoint");
    })
    .use(createErrorHandler(logger));
}
