import {
  getLngScale,
  METERS_PER_DEGREE,
  type Bounds,
} from "@roundway/core/geo/coordinates";
import { clamp } from "@roundway/core/math/numbers";
import {
  getTileBounds,
  type TileAddress,
} from "@roundway/core/tiles/tile-grid";
import { MAX_SHADE_LEVEL } from "@roundway/core/tiles/tile-schema";
import type { ElevationModel } from "../elevation-model/elevation-model";

/** A cell is a tile of this zoom, at most 76 m wide, unless that gives more than 2^7 cells a side. */
const MAX_CELL_ZOOM = 19;
const MAX_CELL_ZOOM_OFFSET = 7;
/** Gentler slopes stay unshaded, which hides the noise of a surface model on flat ground. */
const MIN_SHADED_SLOPE = 0.012;
const HALF_SHADE_SLOPE = 0.24;
/** Shading fades out over this distance from the network, before the elevation model ends. */
const FADE_DISTANCE_M = 1500;

/**
 * Returns a tile's relief, lit from the north-west, in the layout of `TileFeatureProperties.shade`.
 * A flat tile gives `undefined`.
 */
export function createHillshade(
  address: TileAddress,
  elevationModel: ElevationModel,
  [west, south, east, north]: Bounds,
): Int8Array | undefined {
  const cellZoom = Math.min(MAX_CELL_ZOOM, address.z + MAX_CELL_ZOOM_OFFSET);
  const cellCount = 2 ** (cellZoom - address.z);
  const size = cellCount + 2;
  const diagonalCells = Array.from({ length: size + 1 }, (_, index) =>
    getTileBounds({
      z: cellZoom,
      x: address.x * cellCount + index - 1,
      y: address.y * cellCount + index - 1,
    }),
  );
  const lngs = diagonalCells.map((bounds) => bounds[0]);
  const lats = diagonalCells.map((bounds) => bounds[3]);
  const cornerElevationsM = lats.map((lat) =>
    lngs.map((lng) => elevationModel.getElevationM(lat, lng)),
  );

  const levels = new Int8Array(size * size);
  for (let row = 0; row < size; row++) {
    const lat = lats[row];
    const lngScale = getLngScale(lat);
    const diagonalM = (lat - lats[row + 1]) * METERS_PER_DEGREE * Math.SQRT2;
    for (let column = 0; column < size; column++) {
      const lng = lngs[column];
      const slope =
        (cornerElevationsM[row + 1][column + 1] -
          cornerElevationsM[row][column]) /
        diagonalM;
      const steepness = Math.abs(slope) - MIN_SHADED_SLOPE;
      if (!(steepness > 0)) continue;
      const outsideM =
        METERS_PER_DEGREE *
        Math.max(
          south - lat,
          lat - north,
          (west - lng) * lngScale,
          (lng - east) * lngScale,
        );
      const strength =
        (steepness / (steepness + HALF_SHADE_SLOPE)) *
        clamp(1 - outsideM / FADE_DISTANCE_M, 0, 1);
      levels[row * size + column] =
        Math.sign(slope) * Math.round(strength * MAX_SHADE_LEVEL);
    }
  }
  return levels.some((level) => level !== 0) ? levels : undefined;
}
