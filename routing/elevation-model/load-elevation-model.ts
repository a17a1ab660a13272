import { isWithinBounds, type Bounds } from "@roundway/core/geo/coordinates";
import { padBounds } from "@roundway/core/geo/bounds";
import { NumberList } from "../collections/number-list";
import { ImportError } from "../import/import-error";
import { getBox } from "../planar/lines";
import { getTileNameParts } from "./degree-tiles";
import type { DemReader } from "./dem-sources";
import {
  getGridExtent,
  sampleGrid,
  type ElevationGrid,
} from "./elevation-grid";
import type { DemType, ElevationModel } from "./elevation-model";
import { fillVoids } from "./fill-voids";
import { filterSurface } from "./filter-surface";

/** Wider than the reach of the surface filter, so that grids agree at their seam. */
const GRID_MARGIN_M = 2000;
/** A third of an arcsecond, about 10 m. Finer models are resampled. */
const MIN_STEP_DEG = 1 / 10_800;

/**
 * Builds one clean grid for each 1° tile that the network enters.
 *
 * @param coordinates The network's interleaved longitudes and latitudes.
 * @throws ImportError that names each tile in which the DEM misses the network.
 */
export async function loadElevationModel(
  readDem: DemReader,
  demType: DemType,
  coordinates: Float64Array,
): Promise<ElevationModel> {
  const grids: { grid: ElevationGrid; bounds: Bounds; tileKey: number }[] = [];
  const missingTiles: string[] = [];
  for (const [tileKey, tileCoordinates] of groupByTile(coordinates)) {
    const bounds = padBounds(getBox(tileCoordinates.toArray()), GRID_MARGIN_M);
    const sources = await readDem(bounds);
    const grid = sources.length > 0 ? mergeGrids(sources, bounds) : null;
    if (grid) {
      fillVoids(grid);
      if (demType === "surface") filterSurface(grid);
      grids.push({ grid, bounds, tileKey });
    }
    const gap = describeGap(tileCoordinates.toArray(), sources, grid);
    if (gap) missingTiles.push(gap);
  }
  if (missingTiles.length > 0) {
    throw new ImportError(
      `The DEM misses the network in ${missingTiles.sort().join(", ")}; add the data or crop with --bbox`,
    );
  }
  return {
    getElevationM(lat, lng) {
      const ownTileKey = getDegreeTileKey(lat, lng);
      let elevationM = NaN;
      // A neighbour's margin serves a segment that cuts the corner of a tile without vertices.
      for (const { grid, bounds, tileKey } of grids) {
        if (!isWithinBounds({ lat, lng }, bounds)) continue;
        elevationM = sampleGrid(grid, lat, lng);
        if (tileKey === ownTileKey) break;
      }
      return elevationM;
    },
  };
}

function getDegreeTileKey(lat: number, lng: number): number {
  return Math.floor(lat) * 1000 + Math.floor(lng);
}

function groupByTile(
  coordinates: Float64Array,
): Map<number, NumberList<Float64Array>> {
  const groups = new Map<number, NumberList<Float64Array>>();
  for (let index = 0; index < coordinates.length; index += 2) {
    const tileKey = getDegreeTileKey(
      coordinates[index + 1],
      coordinates[index],
    );
    let group = groups.get(tileKey);
    if (!group) groups.set(tileKey, (group = new NumberList(Float64Array)));
    group.push(coordinates[index]);
    group.push(coordinates[index + 1]);
  }
  return groups;
}

/** Resamples `sources` over `bounds` on the lattice of the finest. Where they overlap, the first wins. */
function mergeGrids(
  sources: ElevationGrid[],
  [minLng, minLat, maxLng, maxLat]: Bounds,
): ElevationGrid {
  const [finest] = sources.toSorted((a, b) => a.latStepDeg - b.latStepDeg);
  const lngStepDeg = Math.max(finest.lngStepDeg, MIN_STEP_DEG);
  const latStepDeg = Math.max(finest.latStepDeg, MIN_STEP_DEG);
  const west =
    finest.west + Math.floor((minLng - finest.west) / lngStepDeg) * lngStepDeg;
  const north =
    finest.north + Math.ceil((maxLat - finest.north) / latStepDeg) * latStepDeg;
  const columnCount = Math.ceil((maxLng - west) / lngStepDeg) + 1;
  const rowCount = Math.ceil((north - minLat) / latStepDeg) + 1;
  const elevationsM = new Float32Array(columnCount * rowCount).fill(NaN);
  for (const source of sources) {
    const extent = getGridExtent(source);
    for (let cell = 0; cell < elevationsM.length; cell++) {
      if (!Number.isNaN(elevationsM[cell])) continue;
      const lat = north - Math.floor(cell / columnCount) * latStepDeg;
      const lng = west + (cell % columnCount) * lngStepDeg;
      if (isWithinBounds({ lat, lng }, extent)) {
        elevationsM[cell] = sampleGrid(source, lat, lng);
      }
    }
  }
  return {
    west,
    north,
    lngStepDeg,
    latStepDeg,
    columnCount,
    rowCount,
    elevationsM,
  };
}

/** Names the tile and position of the first of `coordinates` that has no elevation. */
function describeGap(
  coordinates: Float64Array,
  sources: ElevationGrid[],
  grid: ElevationGrid | null,
): string | null {
  const extents = sources.map(getGridExtent);
  for (let index = 0; index < coordinates.length; index += 2) {
    const lng = coordinates[index];
    const lat = coordinates[index + 1];
    const isCovered =
      grid &&
      extents.some((extent) => isWithinBounds({ lat, lng }, extent)) &&
      !Number.isNaN(sampleGrid(grid, lat, lng));
    if (isCovered) continue;
    const tile = { south: Math.floor(lat), west: Math.floor(lng) };
    return `tile ${getTileNameParts(tile).join("")} (at ${lat.toFixed(4)}, ${lng.toFixed(4)})`;
  }
  return null;
}
