import { existsSync } from "node:fs";
import { readdir, stat } from "node:fs/promises";
import { basename, join } from "node:path";
import type { Bounds } from "@roundway/core/geo/coordinates";
import { isUrl, type FileLocator } from "../import/file-locator";
import { ImportError, withImportError } from "../import/import-error";
import { getTileNameParts, listDegreeTiles } from "./degree-tiles";
import type { ElevationGrid } from "./elevation-grid";
import { readGeoTiff } from "./read-geotiff";
import { readHgt } from "./read-hgt";

const FORMATS = [
  { pattern: /\.hgt(\.zip|\.gz)?$|_hgt_\w+\.zip$/i, read: readHgt },
  { pattern: /\.tiff?$/i, read: readGeoTiff },
];

/** Returns the parts of the DEM within `bounds`, in the order of their sources. */
export type DemReader = (bounds: Bounds) => Promise<ElevationGrid[]>;

/**
 * Checks `sources` and returns their reader. A source is a file, a directory, a URL, or
 * a template of a path or URL in which `{lat}` and `{lng}` stand for `N52` and `E013`.
 */
export async function openDemSources(
  sources: readonly string[],
  locateFile: FileLocator,
): Promise<DemReader> {
  const locations = (await Promise.all(sources.map(listLocations))).flat();

  return async (bounds) => {
    const grids: ElevationGrid[] = [];
    for (const template of locations) {
      for (const location of expandTemplate(template, bounds)) {
        const filePath = await locateFile(location);
        // Publishers omit tiles that are all sea.
        if (!filePath && isTemplate(template)) continue;
        if (!filePath) throw new ImportError(`DEM ${location} does not exist`);
        const { read } = getFormat(location);
        const grid = await withImportError(`Cannot read DEM ${location}`, () =>
          read(filePath, bounds),
        );
        if (grid) grids.push(grid);
      }
    }
    return grids;
  };
}

function isTemplate(source: string): boolean {
  return /\{(lat|lng)\}/.test(source);
}

function expandTemplate(template: string, bounds: Bounds): Set<string> {
  return new Set(
    listDegreeTiles(bounds)
      .map(getTileNameParts)
      .map(([lat, lng]) =>
        template.replaceAll("{lat}", lat).replaceAll("{lng}", lng),
      ),
  );
}

function findFormat(location: string): (typeof FORMATS)[number] | undefined {
  const path = isUrl(location) ? location.split("?")[0] : location;
  return FORMATS.find(({ pattern }) => pattern.test(path));
}

function getFormat(location: string): (typeof FORMATS)[number] {
  const format = findFormat(location);
  if (format) return format;
  throw new ImportError(
    `DEM ${location} is not a .hgt, .hgt.zip, .hgt.gz or GeoTIFF file`,
  );
}

async function listLocations(source: string): Promise<string[]> {
  if (!isUrl(source) && !isTemplate(source)) {
    if (!existsSync(source)) {
      throw new ImportError(`DEM ${source} does not exist`);
    }
    if ((await stat(source)).isDirectory()) return listDirectory(source);
  }
  getFormat(source);
  return [source];
}

async function listDirectory(directory: string): Promise<string[]> {
  const paths = (await readdir(directory, { recursive: true }))
    .filter((path) => findFormat(path) && !basename(path).startsWith("."))
    .map((path) => join(directory, path));
  if (paths.length > 0) return paths.sort();
  throw new ImportError(
    `DEM directory ${directory} holds no .hgt, .hgt.zip, .hgt.gz or GeoTIFF file`,
  );
}
