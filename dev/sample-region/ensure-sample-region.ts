import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { importRegion } from "@roundway/routing/import/import-region";
import { lock } from "proper-lockfile";
import {
  SAMPLE_REGION_ID,
  SAMPLE_START,
  SAMPLE_TOWN_NAME,
} from "./sample-region";
import { convertToOsm } from "./convert-to-osm";
import { encodeOsmPbf } from "./encode-osm-pbf";
import { generateTown } from "./generate-town";
import { encodeHgtTile } from "./terrain";

/** The code that determines the region's files. */
const SOURCE_DIRECTORIES = [".", "../../routing", "../../core/tiles"];
/** `stale` outlasts the import's longest synchronous step, during which the lock is not refreshed. */
const LOCK_OPTIONS = {
  realpath: false,
  stale: 40_000,
  retries: { retries: 600, minTimeout: 200, maxTimeout: 200 },
};

/** Generates and imports the sample town, unless the same code has already done so. Processes may call it concurrently. */
export async function ensureSampleRegion(
  regionsDirectory: string,
): Promise<void> {
  const regionDirectory = join(regionsDirectory, SAMPLE_REGION_ID);
  const markerPath = join(regionDirectory, `source-${hashSourceFiles()}`);
  if (existsSync(markerPath)) return;
  await mkdir(regionsDirectory, { recursive: true });
  const releaseLock = await lock(regionDirectory, LOCK_OPTIONS);
  try {
    if (existsSync(markerPath)) return;
    await importSampleRegion(regionsDirectory);
    await writeFile(markerPath, "");
  } finally {
    await releaseLock();
  }
}

function hashSourceFiles(): string {
  const hash = createHash("sha256");
  for (const relativeDirectory of SOURCE_DIRECTORIES) {
    const directory = join(import.meta.dirname, relativeDirectory);
    const paths = readdirSync(directory, { recursive: true, encoding: "utf8" });
    for (const path of paths.filter((name) => name.endsWith(".ts")).sort()) {
      hash.update(readFileSync(join(directory, path)));
    }
  }
  return hash.digest("hex");
}

async function importSampleRegion(regionsDirectory: string): Promise<void> {
  const { features, anchors } = generateTown();
  const demTile = encodeHgtTile(anchors);
  const inputDirectory = await mkdtemp(join(tmpdir(), "roundway-sample-"));
  const osmPath = join(inputDirectory, "sample.osm.pbf");
  const demPath = join(inputDirectory, demTile.fileName);
  try {
    await writeFile(osmPath, encodeOsmPbf(convertToOsm(features)));
    await writeFile(demPath, demTile.bytes);
    await importRegion({
      regionsDirectory,
      id: SAMPLE_REGION_ID,
      name: `${SAMPLE_TOWN_NAME} (generated sample)`,
      osmSource: osmPath,
      demSources: [demPath],
      demType: "terrain",
      start: SAMPLE_START,
    });
  } finally {
    await rm(inputDirectory, { recursive: true });
  }
}
