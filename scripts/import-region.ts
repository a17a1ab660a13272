import { resolve } from "node:path";
import {
  latSchema,
  lngSchema,
  nameSchema,
} from "@roundway/core/schemas/fields";
import { DEM_TYPES } from "@roundway/routing/elevation-model/elevation-model";
import { ImportError } from "@roundway/routing/import/import-error";
import { importRegion } from "@roundway/routing/import/import-region";
import type { ProgressListener } from "@roundway/routing/import/progress";
import { regionIdSchema } from "@roundway/routing/regions/region-files";
import { program } from "commander";
import { z } from "zod";
import { runRegionCommand } from "./region-command";

const PROGRESS_INTERVAL_MS = 2000;

const boundsSchema = z
  .string()
  .transform((text) =>
    text.split(",").map((part) => Number(part.trim() || NaN)),
  )
  .refine(
    (numbers) => numbers.length === 4 && numbers.every(Number.isFinite),
    "expected four numbers: west,south,east,north",
  )
  .pipe(z.tuple([lngSchema, latSchema, lngSchema, latSchema]))
  .refine(
    ([west, south, east, north]) => west < east && south < north,
    "expected west < east and south < north in west,south,east,north",
  );

const optionsSchema = z.object({
  id: regionIdSchema,
  name: nameSchema.optional(),
  osm: z.string(),
  dem: z.array(z.string()),
  demType: z.string().trim().toLowerCase().pipe(z.enum(DEM_TYPES)),
  bbox: boundsSchema.optional(),
});

function parseOptions(): z.infer<typeof optionsSchema> {
  const values = program
    .name("npm run region:import --")
    .description(
      "Builds one region into REGIONS_DIRECTORY. See docs/regions.md.",
    )
    .requiredOption("--id <id>", "the region's id, such as san-francisco")
    .option(
      "--name <name>",
      "the name that the app shows (default: from the id)",
    )
    .requiredOption("--osm <source>", "an .osm.pbf file or URL")
    .requiredOption(
      "--dem <sources...>",
      "SRTM or GeoTIFF files, directories, URLs, or URL templates with {lat} and {lng}",
    )
    .option(
      "--dem-type <type>",
      "surface, or terrain for a bare-earth model",
      "surface",
    )
    .option("--bbox <west,south,east,north>", "crop the extract")
    .parse()
    .opts();
  const result = optionsSchema.safeParse(values);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  const key = String(path[0]);
  const flag = program.options.find((option) => option.attributeName() === key);
  throw new ImportError(
    `${flag?.long} ${JSON.stringify(values[key])} is invalid: ${message}`,
  );
}

/** Turns `san-francisco` into `San Francisco`. */
function formatDefaultName(id: string): string {
  return id
    .replace(/[-_]+/g, " ")
    .replace(/\b[a-z]/g, (letter) => letter.toUpperCase());
}

function printStatus(text: string): void {
  console.log(`[${process.uptime().toFixed(1).padStart(5)} s] ${text}`);
}

function createProgressPrinter(): ProgressListener {
  let previous = { stage: "", timeMs: 0 };
  return (stage, fraction) => {
    const timeMs = performance.now();
    const isNewStage = stage !== previous.stage;
    if (!isNewStage && timeMs - previous.timeMs < PROGRESS_INTERVAL_MS) return;
    previous = { stage, timeMs };
    printStatus(
      isNewStage || !fraction
        ? stage
        : `${stage}: ${Math.floor(fraction * 100)}%`,
    );
  };
}

await runRegionCommand(async (regionsDirectory) => {
  const options = parseOptions();
  const { id, name } = await importRegion({
    regionsDirectory,
    id: options.id,
    name: options.name ?? formatDefaultName(options.id),
    osmSource: options.osm,
    demSources: options.dem,
    demType: options.demType,
    bounds: options.bbox,
    onProgress: createProgressPrinter(),
  });
  printStatus(
    `Imported ${name} into ${resolve(regionsDirectory, id)}. The server loads it at its next start.`,
  );
});
