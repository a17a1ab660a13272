import type { RequestHandler } from "express";
import helmet from "helmet";
import { MAP_PAGE_SCRIPT_HASH } from "../../generated/map-page";

export function createSecurityHeaders(publicUrl: string): RequestHandler {
  const isHttps = publicUrl.startsWith("https:");
  return helmet({
    strictTransportSecurity: isHttps,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // The map's srcdoc frame inherits this policy for its inline script; SQLite is WebAssembly.
        scriptSrc: ["'self'", MAP_PAGE_SCRIPT_HASH, "'wasm-unsafe-eval'"],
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
