import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { readdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import {
  latLngSchema,
  latSchema,
  lngSchema,
  nameSchema,
} from "@roundway/core/schemas/fields";
import type { RegionSummary } from "@roundway/core/schemas/region";
import { z } from "zod";
import { ImportError } from "../import/import-error";

export const REGION_FILE_NAMES = {
  manifest: "manifest.json",
  graph: "graph.bin",
  coverage: "coverage.bin",
  places: "places.json",
  tilePack: "tiles.pmtiles",
} as const;

/** Covers the manifest, coverage and places. The graph has a version in its own header. */
const FORMAT_VERSION = 1;
const TILE_PACK_VERSION_LENGTH = 16;

/** An id names a directory and appears in URLs. */
export const regionIdSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(
    /^[a-z0-9][a-z0-9_-]{0,63}$/,
    "expected up to 64 letters, digits, hyphens and underscores, such as san-francisco",
  );

const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  name: nameSchema,
  bounds: z.tuple([lngSchema, latSchema, lngSchema, latSchema]),
  start: latLngSchema,
  tilePackVersion: z.string(),
});

export function getTilePackVersion(tilePack: Uint8Array): string {
  return createHash("sha256")
    .update(tilePack)
    .digest("hex")
    .slice(0, TILE_PACK_VERSION_LENGTH);
}

export async function listRegionIds(
  regionsDirectory: string,
): Promise<string[]> {
  if (!existsSync(regionsDirectory)) return [];
  return (await readdir(regionsDirectory))
    .filter((id) =>
      existsSync(join(regionsDirectory, id, REGION_FILE_NAMES.manifest)),
    )
    .sort();
}

export async function readManifest(
  regionsDirectory: string,
  id: string,
): Promise<RegionSummary> {
  const filePath = join(regionsDirectory, id, REGION_FILE_NAMES.manifest);
  try {
    const { name, bounds, start, tilePackVersion } = manifestSchema.parse(
      JSON.parse(await readFile(filePath, "utf8")),
    );
    return { id, name, bounds, start, tilePackVersion };
  } catch (error) {
    throw new ImportError(
      `${filePath} is missing or is not a manifest of format ${FORMAT_VERSION}; import region ${id} with "npm run region:import"`,
      { cause: error },
    );
  }
}

export function writeManifest(
  directory: string,
  summary: Omit<RegionSummary, "id">,
): Promise<void> {
  return writeFile(
    join(directory, REGION_FILE_NAMES.manifest),
    JSON.stringify({ formatVersion: FORMAT_VERSION, ...summary }, null, 2),
  );
}
