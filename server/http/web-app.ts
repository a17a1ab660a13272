import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import express, { Router } from "express";

/** Expo's export puts an MD5 hash of the content in the name of each bundle and asset. */
const CONTENT_HASH_PATTERN = /[.-][\da-f]{32}[.@]/;
const SCRIPT_HASH_PATTERN = /(?<=script-src )'sha256-[\w+/]{43}='/g;

/**
 * Returns the script hashes in the policies of the export's embedded pages. The map's srcdoc frame
 * also inherits the server's policy, which must therefore allow the same script.
 */
export async function readInlineScriptHashes(
  webDirectory: string,
): Promise<string[]> {
  const hashes = new Set<string>();
  for (const name of await readdir(webDirectory, { recursive: true })) {
    if (path.extname(name) !== ".js") continue;
    const source = await readFile(path.join(webDirectory, name), "utf8");
    for (const [hash] of source.matchAll(SCRIPT_HASH_PATTERN)) hashes.add(hash);
  }
  return [...hashes];
}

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
