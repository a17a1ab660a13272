import path from "node:path";
import express, { Router } from "express";

/** Expo's export puts an MD5 hash of the content in the name of each bundle and asset. */
const CONTENT_HASH_PATTERN = /[.-][\da-f]{32}[.@]/;

function getCacheControl(filePath: string): string {
  return CONTENT_HASH_PATTERN.test(path.basename(filePath))
    ? "public, max-age=31536000, immutable"
    : "no-cache";
}

/** Serves the web export, and its `index.html` for each page navigation that matches no file. */
export function createWebAppRouter(webDirectory: string): Router {
  const router = Router();
  router.use(
    express.static(webDirectory, {
      redirect: false,
      setHeaders: (response, filePath) =>
        response.setHeader("Cache-Control", getCacheControl(filePath)),
    }),
  );
  router.get("/{*screenPath}", (request, response, next) => {
    if (path.extname(request.path) || !request.accepts("html")) return next();
    response
      .set("Cache-Control", "no-cache")
      .sendFile("index.html", { root: webDirectory });
  });
  return router;
}
