import { open, readFile } from "node:fs/promises";
import { join } from "node:path";
import type { RegionSummary } from "@roundway/core/schemas/region";
import Flatbush from "flatbush";
import { openGraph } from "../graph/graph-file";
import { withImportError } from "../import/import-error";
import { PlaceIndex } from "../places/place-index";
import type { Coverage } from "./coverage";
import {
  getTilePackVersion,
  listRegionIds,
  readManifest,
  REGION_FILE_NAMES,
} from "./region-files";

/** A region in memory. A later import can replace its files without affecting it. */
export interface Region {
  summary: RegionSummary;
  /** The graph file, which each worker passes to `openGraph` without a copy. */
  graphBuffer: SharedArrayBuffer;
  coverage: Coverage;
  places: PlaceIndex;
  tilePack: Buffer;
}

export async function loadRegions(regionsDirectory: string): Promise<Region[]> {
  const ids = await listRegionIds(regionsDirectory);
  return Promise.all(ids.map((id) => loadRegion(regionsDirectory, id)));
}

/** @throws ImportError if a file is missing, damaged or in another format version. */
export async function loadRegion(
  regionsDirectory: string,
  id: string,
): Promise<Region> {
  const summary = await readManifest(regionsDirectory, id);
  return withImportError(
    `Region ${id} is damaged or outdated; import it again with "npm run region:import"`,
    async () => {
      const directory = join(regionsDirectory, id);
      const [graphBuffer, coverage, places, tilePack] = await Promise.all([
        readSharedBuffer(join(directory, REGION_FILE_NAMES.graph)),
        readFile(join(directory, REGION_FILE_NAMES.coverage)),
        readPlaceIndex(join(directory, REGION_FILE_NAMES.places)),
        readFile(join(directory, REGION_FILE_NAMES.tilePack)),
      ]);
      if (getTilePackVersion(tilePack) !== summary.tilePackVersion) {
        throw new Error("the tile pack does not match the manifest");
      }
      // Checks the header at start-up rather than in the first request.
      openGraph(graphBuffer);
      return {
        summary,
        graphBuffer,
        coverage: Flatbush.from(new Uint8Array(coverage).buffer),
        places,
        tilePack,
      };
    },
  );
}

async function readPlaceIndex(filePath: string): Promise<PlaceIndex> {
  return new PlaceIndex(JSON.parse(await readFile(filePath, "utf8")));
}

async function readSharedBuffer(filePath: string): Promise<SharedArrayBuffer> {
  const file = await open(filePath);
  try {
    const buffer = new SharedArrayBuffer((await file.stat()).size);
    const { bytesRead } = await file.read(new Uint8Array(buffer));
    if (bytesRead === buffer.byteLength) return buffer;
    throw new Error(
      `read ${bytesRead} of ${buffer.byteLength} bytes of ${filePath}`,
    );
  } finally {
    await file.close();
  }
}
