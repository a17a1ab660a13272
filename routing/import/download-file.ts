import { createWriteStream } from "node:fs";
import { mkdtemp } from "node:fs/promises";
import { basename, join } from "node:path";
import { Writable } from "node:stream";
import { withImportError } from "./import-error";

export function isUrl(source: string): boolean {
  return /^https?:\/\//i.test(source);
}

/** Downloads `url` to a file of the same name under `directory`. Returns its path, or `null` on HTTP 404. */
export function downloadFile(
  url: string,
  directory: string,
): Promise<string | null> {
  return withImportError(`Cannot download ${url}`, async () => {
    const response = await fetch(url).catch((error: Error) => {
      throw error.cause ?? error;
    });
    if (!response.ok || !response.body) {
      await response.body?.cancel();
      if (response.status === 404) return null;
      throw new Error(`HTTP ${response.status}`);
    }
    const filePath = join(
      await mkdtemp(join(directory, "download-")),
      basename(new URL(url).pathname) || "index",
    );
    await response.body.pipeTo(Writable.toWeb(createWriteStream(filePath)));
    return filePath;
  });
}
