import type { RequestHandler } from "express";
import helmet from "helmet";

export function createSecurityHeaders(
  publicUrl: string,
  inlineScriptHashes: string[],
): RequestHandler {
  const isHttps = publicUrl.startsWith("https:");
  return helmet({
    strictTransportSecurity: isHttps,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // The browser build's SQLite is WebAssembly.
        scriptSrc: ["'self'", ...inlineScriptHashes, "'wasm-unsafe-eval'"],
        scriptSrcAttr: ["'none'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "data:", "blob:"],
        fontSrc: ["'self'", "data:"],
        connectSrc: [
          "'self'",
          "data:",
          "blob:",
          publicUrl.replace(/^http/, "ws"),
        ],
        workerSrc: ["'self'", "blob:"],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
      },
    },
  });
}
