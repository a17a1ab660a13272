import { copyFile, mkdir, stat, writeFile } from "node:fs/promises";
import path from "node:path";
import { ImportError } from "@roundway/routing/import/import-error";
import {
  listRegionIds,
  readManifest,
  REGION_FILE_NAMES,
  regionIdSchema,
} from "@roundway/routing/regions/region-files";
import { program } from "commander";
import { runRegionCommand } from "./region-command";

/** lib/platform/native/bundled-tile-packs.ts makes Metro bundle this directory. */
const OUTPUT_DIRECTORY = "generated/tile-packs";

const options = program
  .name("npm run region:bundle --")
  .description(
    "Adds an imported region's map to the next phone build. See docs/map.md.",
  )
  .requiredOption("--id <id>", "the id of a region in REGIONS_DIRECTORY")
  .parse()
  .opts<{ id: string }>();

await runRegionCommand(async (regionsDirectory) => {
  const { data: id } = regionIdSchema.safeParse(options.id);
  const importedIds = await listRegionIds(regionsDirectory);
  if (!id || !importedIds.includes(id)) {
    throw new ImportError(
      `--id ${JSON.stringify(options.id)} is not in ${regionsDirectory}, which has ${importedIds.join(", ") || "no region"}; run "npm run region:import" first`,
    );
  }
  const region = await readManifest(regionsDirectory, id);
  const packPath = path.join(OUTPUT_DIRECTORY, `${id}.pmtiles`);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await copyFile(
    path.join(regionsDirectory, id, REGION_FILE_NAMES.tilePack),
    packPath,
  );
  await writeFile(
    path.join(OUTPUT_DIRECTORY, `${id}.json`),
    JSON.stringify(region),
  );
  const sizeMb = (await stat(packPath)).size / 1e6;
  console.log(
    `The next phone build includes ${region.name}: ${packPath}, ${sizeMb.toFixed(1)} MB.`,
  );
});
