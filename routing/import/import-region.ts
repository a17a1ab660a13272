import { existsSync, statSync } from "node:fs";
import {
  mkdir,
  mkdtemp,
  readdir,
  readFile,
  rename,
  rm,
  writeFile,
} from "node:fs/promises";
import { join } from "node:path";
import type { Bounds, LatLng } from "@roundway/core/geo/coordinates";
import type { RegionSummary } from "@roundway/core/schemas/region";
import { openDemSources } from "../elevation-model/dem-sources";
import type { DemType } from "../elevation-model/elevation-model";
import { loadElevationModel } from "../elevation-model/load-elevation-model";
import { buildGraphFile } from "../graph-build/build-graph-file";
import { GraphCollector } from "../graph-build/graph-collector";
import { readOsmExtract } from "../osm/read-osm-extract";
import { PlaceCollector } from "../places/place-collector";
import { buildCoverage } from "../regions/coverage";
import {
  getTilePackVersion,
  readManifest,
  REGION_FILE_NAMES,
  writeManifest,
} from "../regions/region-files";
import { TileCollector } from "../tiles/tile-collector";
import { createFileLocator, type FileLocator } from "./file-locator";
import { ImportError, withImportError } from "./import-error";
import type { ProgressListener } from "./progress";

export interface ImportOptions {
  regionsDirectory: string;
  /** Must satisfy `regionIdSchema`. */
  id: string;
  name: string;
  /** The path or URL of an `.osm.pbf` file. */
  osmSource: string;
  /** See `openDemSources`. */
  demSources: readonly string[];
  demType: DemType;
  /** Crops the extract. */
  bounds?: Bounds;
  /** The default start, in place of the one that the network suggests. */
  start?: LatLng;
  onProgress?: ProgressListener;
}

/** Builds a region in a staging directory, then replaces the region of the same id. A failure leaves that region intact. */
export async function importRegion(
  options: ImportOptions,
): Promise<RegionSummary> {
  const { regionsDirectory, id, onProgress } = options;
  const stagingDirectory = await withImportError(
    `Cannot write to ${regionsDirectory}`,
    () => createStagingDirectory(regionsDirectory, id),
  );
  try {
    const outputDirectory = join(stagingDirectory, "output");
    await mkdir(outputDirectory);
    await writeRegion(
      outputDirectory,
      createFileLocator(stagingDirectory, onProgress),
      options,
    );
    const regionDirectory = join(regionsDirectory, id);
    if (existsSync(join(regionDirectory, REGION_FILE_NAMES.manifest))) {
      await rename(regionDirectory, join(stagingDirectory, "replaced"));
    }
    await withImportError(`${regionDirectory} exists and is not a region`, () =>
      rename(outputDirectory, regionDirectory),
    );
  } finally {
    await rm(stagingDirectory, { recursive: true });
  }
  return readManifest(regionsDirectory, id);
}

/** Also removes what an interrupted import of `id` has left. */
async function createStagingDirectory(
  regionsDirectory: string,
  id: string,
): Promise<string> {
  const prefix = `.import.${id}.`;
  await mkdir(regionsDirectory, { recursive: true });
  for (const name of await readdir(regionsDirectory)) {
    if (name.startsWith(prefix))
      await rm(join(regionsDirectory, name), { recursive: true });
  }
  return mkdtemp(join(regionsDirectory, prefix));
}

async function writeRegion(
  directory: string,
  locateFile: FileLocator,
  {
    name,
    osmSource,
    demSources,
    demType,
    bounds,
    start,
    onProgress,
  }: ImportOptions,
): Promise<void> {
  const readDem = await openDemSources(demSources, locateFile);
  const osmPath = await locateFile(osmSource);
  if (!osmPath || !statSync(osmPath).isFile()) {
    throw new ImportError(`There is no OSM extract file at ${osmSource}`);
  }

  const graphCollector = new GraphCollector();
  const placeCollector = new PlaceCollector();
  const tileCollector = new TileCollector();
  await readOsmExtract(
    osmPath,
    [graphCollector, placeCollector, tileCollector],
    {
      bounds,
      onProgress,
    },
  );

  onProgress?.("Connecting the network");
  const network = graphCollector.buildNetwork();
  if (!network) {
    throw new ImportError(
      `${osmSource} has no network to walk or ride on${bounds ? ` within west,south,east,north = ${bounds}` : ""}`,
    );
  }

  onProgress?.("Reading elevations");
  const elevationModel = await loadElevationModel(
    readDem,
    demType,
    network.coordinates,
  );

  onProgress?.("Writing the routing graph");
  await writeFile(
    join(directory, REGION_FILE_NAMES.graph),
    buildGraphFile(network, elevationModel),
  );

  onProgress?.("Indexing landmarks");
  const coverage = buildCoverage(network.coordinates);
  await writeFile(
    join(directory, REGION_FILE_NAMES.coverage),
    new Uint8Array(coverage.data),
  );
  await writeFile(
    join(directory, REGION_FILE_NAMES.places),
    JSON.stringify(placeCollector.buildRecords(coverage)),
  );

  onProgress?.("Writing map tiles");
  const tilePackPath = join(directory, REGION_FILE_NAMES.tilePack);
  await tileCollector.writePack(tilePackPath, network.bounds, elevationModel);
  await writeManifest(directory, {
    name,
    bounds: network.bounds,
    start: start ?? network.start,
    tilePackVersion: getTilePackVersion(await readFile(tilePackPath)),
  });
}
