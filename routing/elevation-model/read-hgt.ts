import { readFile } from "node:fs/promises";
import { basename, extname } from "node:path";
import { gunzipSync } from "node:zlib";
import type { Bounds } from "@roundway/core/geo/coordinates";
import { unzipSync } from "fflate";
import { listDegreeTiles, parseTileName } from "./degree-tiles";
import {
  getGridWindow,
  toElevationM,
  type ElevationGrid,
} from "./elevation-grid";

/** Samples per side of a 3″ and a 1″ tile. */
const SIDE_LENGTHS = [1201, 3601];
const BYTES_PER_SAMPLE = 2;

/** Reads the part of an SRTM tile within `bounds`, or `null` if there is none. */
export async function readHgt(
  filePath: string,
  bounds: Bounds,
): Promise<ElevationGrid | null> {
  const tile = parseTileName(basename(filePath));
  if (!tile)
    throw new Error("expected a tile name such as N52E013 in its name");
  const isNeeded = listDegreeTiles(bounds).some(
    ({ south, west }) => south === tile.south && west === tile.west,
  );
  if (!isNeeded) return null;

  const bytes = decompressFile(await readFile(filePath), extname(filePath));
  const byteCounts = SIDE_LENGTHS.map((side) => side ** 2 * BYTES_PER_SAMPLE);
  const sideLength = SIDE_LENGTHS[byteCounts.indexOf(bytes.length)];
  if (!sideLength) {
    throw new Error(
      `expected ${byteCounts.join(" or ")} bytes of samples, got ${bytes.length}`,
    );
  }
  const window = getGridWindow(
    {
      west: tile.west,
      north: tile.south + 1,
      lngStepDeg: 1 / (sideLength - 1),
      latStepDeg: 1 / (sideLength - 1),
      columnCount: sideLength,
      rowCount: sideLength,
    },
    bounds,
  );
  if (!window) return null;

  const { columnCount, rowCount, firstColumn, firstRow } = window;
  const samples = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const elevationsM = new Float32Array(columnCount * rowCount).map(
    (_, index) => {
      const row = firstRow + Math.floor(index / columnCount);
      const column = firstColumn + (index % columnCount);
      return toElevationM(
        samples.getInt16((row * sideLength + column) * BYTES_PER_SAMPLE),
      );
    },
  );
  return { ...window, elevationsM };
}

function decompressFile(bytes: Uint8Array, extension: string): Uint8Array {
  switch (extension.toLowerCase()) {
    case ".gz":
      return gunzipSync(bytes);
    case ".zip": {
      const [entry] = Object.values(
        unzipSync(bytes, { filter: ({ name }) => /\.hgt$/i.test(name) }),
      );
      if (!entry) throw new Error("the archive holds no .hgt file");
      return entry;
    }
    default:
      return bytes;
  }
}
