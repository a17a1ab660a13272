import { existsSync } from "node:fs";
import compression from "compression";
import express, { type Express, type RequestHandler } from "express";
import { NotFoundError } from "./http/api-error";
import { createErrorHandler } from "./http/error-handler";
import { parseJsonBody } from "./http/json-body";
import { createRequestLogger } from "./http/request-logger";
import { createSecurityHeaders } from "./http/security-headers";
import { createWebAppRouter, readInlineScriptHashes } from "./http/web-app";
import type { ServerContext } from "./module";

/** Replies hold personal data unless their handler states another policy. */
const disableCaching: RequestHandler = (_request, response, next) => {
  response.set("Cache-Control", "no-store");
  next();
};

/** Mounts `handlers` and then the web export, if it exists, inside the middleware that all requests share. */
export async function createApp(
  { settings, logger }: ServerContext,
  handlers: RequestHandler[],
  webDirectory: string | undefined,
): Promise<Express> {
  const hasWebApp = webDirectory !== undefined && existsSync(webDirectory);
  const scriptHashes = hasWebApp
    ? await readInlineScriptHashes(webDirectory)
    : [];
  const webHandlers = hasWebApp ? [createWebAppRouter(webDirectory)] : [];
  return express()
    .set("trust proxy", settings.trustedProxyCount)
    .use(createRequestLogger(logger))
    .use(createSecurityHeaders(settings.publicUrl, scriptHashes))
    .use(disableCaching)
    .use(compression())
    .use(parseJsonBody)
    .use(handlers, webHandlers)
    .use(() => {
      throw new NotFoundError("Endpoint");
    })
    .use(createErrorHandler(logger));
}
