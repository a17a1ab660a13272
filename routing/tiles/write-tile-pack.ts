import { writeFile } from "node:fs/promises";
import type { Bounds } from "@roundway/core/geo/coordinates";
import { S2PMTilesWriter, TileType } from "s2-pmtiles";
import type { EncodedTile } from "./encode-tiles";

/** Writes `tiles` as a gzip-compressed PMTiles archive. Equal tiles give equal bytes. */
export async function writeTilePack(
  filePath: string,
  tiles: Iterable<EncodedTile>,
  bounds: Bounds,
): Promise<void> {
  // The library's FileWriter never closes its descriptor. The first chunk is the header block,
  // which is the only target of `write`.
  const chunks: Uint8Array[] = [];
  const writer = new S2PMTilesWriter(
    {
      appendSync: (bytes) => void chunks.push(bytes),
      append: async (bytes) => void chunks.push(bytes),
      write: async (bytes, offset) => chunks[0].set(bytes, offset),
    },
    TileType.Pbf,
  );
  for (const { address, bytes } of tiles) {
    await writer.writeTileXYZ(address.z, address.x, address.y, bytes);
  }
  await writer.commit({ attribution: "© OpenStreetMap contributors", bounds });
  await writeFile(filePath, Buffer.concat(chunks));
}
