import {
  MAX_ELEVATION_M,
  MIN_ELEVATION_M,
} from "@roundway/core/elevation/profile";
import {
  getLngScale,
  METERS_PER_DEGREE,
  type Bounds,
} from "@roundway/core/geo/coordinates";
import { clamp } from "@roundway/core/math/numbers";

/** The positions of regular samples, in rows from north to south. */
export interface GridLayout {
  /** The position of the first sample. */
  west: number;
  north: number;
  lngStepDeg: number;
  latStepDeg: number;
  columnCount: number;
  rowCount: number;
}

export interface ElevationGrid extends GridLayout {
  /** Row-major; `NaN` marks a void. */
  elevationsM: Float32Array;
}

/** Returns the area within half a step of a sample. */
export function getGridExtent(grid: GridLayout): Bounds {
  return [
    grid.west - grid.lngStepDeg / 2,
    grid.north - (grid.rowCount - 0.5) * grid.latStepDeg,
    grid.west + (grid.columnCount - 0.5) * grid.lngStepDeg,
    grid.north + grid.latStepDeg / 2,
  ];
}

export function getCellSizeM(grid: GridLayout): {
  widthM: number;
  heightM: number;
} {
  return {
    widthM: grid.lngStepDeg * METERS_PER_DEGREE * getLngScale(grid.north),
    heightM: grid.latStepDeg * METERS_PER_DEGREE,
  };
}

/** Returns the smallest part of `grid` that spans `bounds`, or `null` if they are disjoint. */
export function getGridWindow(
  grid: GridLayout,
  [west, south, east, north]: Bounds,
): (GridLayout & { firstColumn: number; firstRow: number }) | null {
  const { lngStepDeg, latStepDeg } = grid;
  const firstColumn = Math.max(0, Math.floor((west - grid.west) / lngStepDeg));
  const firstRow = Math.max(0, Math.floor((grid.north - north) / latStepDeg));
  const lastColumn = Math.ceil((east - grid.west) / lngStepDeg);
  const lastRow = Math.ceil((grid.north - south) / latStepDeg);
  const columnCount = Math.min(grid.columnCount, lastColumn + 1) - firstColumn;
  const rowCount = Math.min(grid.rowCount, lastRow + 1) - firstRow;
  if (columnCount < 1 || rowCount < 1) return null;
  return {
    west: grid.west + firstColumn * lngStepDeg,
    north: grid.north - firstRow * latStepDeg,
    lngStepDeg,
    latStepDeg,
    columnCount,
    rowCount,
    firstColumn,
    firstRow,
  };
}

/** Samples with less total weight than this do not determine an elevation. */
const MIN_SAMPLE_WEIGHT = 0.25;

/** Interpolates bilinearly between the valid samples around a position, clamped to the grid. Returns `NaN` in a void. */
export function sampleGrid(
  grid: ElevationGrid,
  lat: number,
  lng: number,
): number {
  const { columnCount, rowCount, elevationsM } = grid;
  const x = clamp((lng - grid.west) / grid.lngStepDeg, 0, columnCount - 1);
  const y = clamp((grid.north - lat) / grid.latStepDeg, 0, rowCount - 1);
  let weightedSumM = 0;
  let weightSum = 0;
  for (let row = Math.floor(y); row < y + 1; row++) {
    for (let column = Math.floor(x); column < x + 1; column++) {
      const elevationM = elevationsM[row * columnCount + column];
      if (Number.isNaN(elevationM)) continue;
      const weight = (1 - Math.abs(x - column)) * (1 - Math.abs(y - row));
      weightedSumM += weight * elevationM;
      weightSum += weight;
    }
  }
  return weightSum < MIN_SAMPLE_WEIGHT ? NaN : weightedSumM / weightSum;
}

/** Returns `NaN` for a no-data marker or an ocean depth. */
export function toElevationM(sample: number): number {
  return sample >= MIN_ELEVATION_M && sample <= MAX_ELEVATION_M ? sample : NaN;
}
