import { readFile } from "node:fs/promises";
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
      const [graph, coverage, places, tilePack] = await Promise.all(
        (["graph", "coverage", "places", "tilePack"] as const).map((file) =>
          readFile(join(regionsDirectory, id, REGION_FILE_NAMES[file])),
        ),
      );
      if (getTilePackVersion(tilePack) !== summary.tilePackVersion) {
        throw new Error("the tile pack does not match the manifest");
      }
      const graphBuffer = new SharedArrayBuffer(graph.length);
      graph.copy(new Uint8Array(graphBuffer));
      // Checks the header at start-up rather than in the first request.
      openGraph(graphBuffer);
      return {
        summary,
        graphBuffer,
        coverage: Flatbush.from(new Uint8Array(coverage).buffer),
        places: new PlaceIndex(JSON.parse(places.toString())),
        tilePack,
      };
    },
  );
}
