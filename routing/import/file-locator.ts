import { createWriteStream, existsSync } from "node:fs";
import { mkdtemp } from "node:fs/promises";
import { basename, join } from "node:path";
import { pipeline } from "node:stream/promises";
import { withImportError } from "./import-error";
import type { ProgressListener } from "./progress";

/** Returns the local path for a path or URL, or `null` if there is no such file. */
export type FileLocator = (location: string) => Promise<string | null>;

export function isUrl(location: string): boolean {
  return /^https?:\/\//i.test(location);
}

/** Creates a locator that downloads each URL once, into `downloadDirectory`. */
export function createFileLocator(
  downloadDirectory: string,
  onProgress?: ProgressListener,
): FileLocator {
  const pathsByUrl = new Map<string, string | null>();

  async function downloadFile(url: string): Promise<string | null> {
    // The cause of a failed fetch names the fault, such as ECONNREFUSED.
    const response = await fetch(url).catch((error: Error) => {
      throw error.cause ?? error;
    });
    if (!response.ok || !response.body) {
      await response.body?.cancel();
      if (response.status === 404) return null;
      throw new Error(`HTTP ${response.status}`);
    }
    // An SRTM tile's position is in its file name.
    const fileName = basename(new URL(url).pathname) || "index";
    const directory = await mkdtemp(join(downloadDirectory, "download-"));
    const filePath = join(directory, fileName);
    const file = createWriteStream(filePath);
    const byteCount = Number(response.headers.get("content-length"));
    file.on("drain", () =>
      onProgress?.(
        `Downloading ${fileName}`,
        byteCount ? Math.min(1, file.bytesWritten / byteCount) : undefined,
      ),
    );
    await pipeline(response.body, file);
    return filePath;
  }

  return async (location) => {
    if (!isUrl(location)) return existsSync(location) ? location : null;
    let filePath = pathsByUrl.get(location);
    if (filePath === undefined) {
      filePath = await withImportError(`Cannot download ${location}`, () =>
        downloadFile(location),
      );
      pathsByUrl.set(location, filePath);
    }
    return filePath;
  };
}
