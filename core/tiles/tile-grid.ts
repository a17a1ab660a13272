import {
  getLngScale,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type Bounds,
} from "../geo/coordinates";
import { clamp } from "../math/numbers";

/** A tile of the Web Mercator grid. */
export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** A tile pack extends this far beyond its region's network, so that a coast has sea beside it. */
export const PACK_MARGIN_M = 4000;

const MAX_MERCATOR_LAT = 85.051;

export function getTileKey({ z, x, y }: TileAddress): string {
  return `${z}/${x}/${y}`;
}

/** Returns the tiles of zoom `z` that intersect `bounds`. */
export function listTiles(
  [west, south, east, north]: Bounds,
  z: number,
): TileAddress[] {
  const toIndex = (fraction: number): number =>
    clamp(Math.floor(fraction * 2 ** z), 0, 2 ** z - 1);
  const getColumn = (lng: number): number => toIndex(lng / 360 + 0.5);
  const getRow = (lat: number): number => {
    const latRad =
      clamp(lat, -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT) * RADIANS_PER_DEGREE;
    return toIndex(0.5 - Math.asinh(Math.tan(latRad)) / (2 * Math.PI));
  };
  const tiles: TileAddress[] = [];
  for (let y = getRow(north); y <= getRow(south); y++) {
    for (let x = getColumn(west); x <= getColumn(east); x++) {
      tiles.push({ z, x, y });
    }
  }
  return tiles;
}

/** Returns the bounds of a tile, extended on each side by `buffer` tile widths. */
export function getTileBounds({ z, x, y }: TileAddress, buffer = 0): Bounds {
  const getLng = (column: number): number => (column / 2 ** z - 0.5) * 360;
  const getLat = (row: number): number =>
    Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** z))) /
    RADIANS_PER_DEGREE;
  return [
    getLng(x - buffer),
    getLat(y + 1 + buffer),
    getLng(x + 1 + buffer),
    getLat(y - buffer),
  ];
}

/** Returns the ground length of one point on screen. */
export function getMetersPerPoint(lat: number, mapZoom: number): number {
  return (360 * METERS_PER_DEGREE * getLngScale(lat)) / (256 * 2 ** mapZoom);
}
