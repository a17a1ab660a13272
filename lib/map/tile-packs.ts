import type { RegionSummary } from "@roundway/core/schemas/region";
import type { TileAddress } from "@roundway/core/tiles/tile-grid";
import { FetchSource, PMTiles, type Source } from "pmtiles";
import { REQUEST_TIMEOUT_MS } from "@/lib/api/api-client";

/** Resolves to a gzip-compressed tile, or to `null` if the pack has none at `address`. */
export type PackReader = (address: TileAddress) => Promise<Uint8Array | null>;

export function createPackReader(source: Source): PackReader {
  // Tiles stay compressed in the cache and on their way to the map page.
  const openArchive = (): PMTiles =>
    new PMTiles(source, undefined, async (bytes) => bytes);
  let archive = openArchive();
  return async ({ z, x, y }) => {
    try {
      const tile = await archive.getZxy(z, x, y);
      return tile ? new Uint8Array(tile.data) : null;
    } catch (error) {
      // An archive would repeat a failed read of its header or a directory from its cache.
      archive = openArchive();
      throw error;
    }
  };
}

export function createServerSource(
  apiUrl: string,
  { id, tilePackVersion }: RegionSummary,
): Source {
  const url = `${apiUrl}/regions/${id}/tiles.pmtiles?version=${tilePackVersion}`;
  const fetchSource = new FetchSource(url);
  return {
    getKey: () => url,
    async getBytes(offset, length, _signal, etag) {
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
      try {
        return await fetchSource.getBytes(
          offset,
          length,
          controller.signal,
          etag,
        );
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
