import {
  getBounds,
  isWithinBounds,
  type LatLng,
} from "@roundway/core/geo/coordinates";
import { padBounds } from "@roundway/core/geo/bounds";
import Flatbush from "flatbush";

/** About 220 m of latitude. */
const CELL_SIZE_DEG = 0.002;
const CELLS_PER_PARALLEL = 360 / CELL_SIZE_DEG;
/** The distance within which a start snaps to a path, plus one cell. */
const ADJACENT_DISTANCE_M = 720;
/** A lake or field inside a region is covered up to this distance from a path. */
const INTERIOR_DISTANCE_M = 3000;

/** An index of one network vertex per cell of a global grid, so that counts compare between regions. */
export type Coverage = Flatbush;

/** @param coordinates The network's interleaved longitudes and latitudes. */
export function buildCoverage(coordinates: Float64Array): Coverage {
  const offsetsByCell = new Map<number, number>();
  for (let offset = 0; offset < coordinates.length; offset += 2) {
    const column = Math.floor(coordinates[offset] / CELL_SIZE_DEG);
    const row = Math.floor(coordinates[offset + 1] / CELL_SIZE_DEG);
    offsetsByCell.set(row * CELLS_PER_PARALLEL + column, offset);
  }
  const coverage = new Flatbush(offsetsByCell.size);
  for (const offset of offsetsByCell.values()) {
    coverage.add(coordinates[offset], coordinates[offset + 1]);
  }
  coverage.finish();
  return coverage;
}

/** Counts the cells with network in the square that reaches `radiusM` from `position`. */
export function countCoveredCells(
  coverage: Coverage,
  position: LatLng,
  radiusM: number,
): number {
  return coverage.search(...padBounds(getBounds([position]), radiusM)).length;
}

/**
 * Returns the best region that covers `position`: of those with a path next to it,
 * the one with the most network within `radiusM`.
 */
export function findRegion<Region extends { coverage: Coverage }>(
  regions: readonly Region[],
  position: LatLng,
  radiusM: number,
): Region | undefined {
  function countCells({ coverage }: Region, distanceM: number): number {
    return countCoveredCells(coverage, position, distanceM);
  }

  function isInterior(region: Region): boolean {
    const { minX, minY, maxX, maxY } = region.coverage;
    return (
      isWithinBounds(position, [minX, minY, maxX, maxY]) &&
      countCells(region, INTERIOR_DISTANCE_M) > 0
    );
  }

  const adjacentRegions = regions.filter(
    (region) => countCells(region, ADJACENT_DISTANCE_M) > 0,
  );
  const candidates =
    adjacentRegions.length > 0 ? adjacentRegions : regions.filter(isInterior);
  return candidates.sort(
    (a, b) => countCells(b, radiusM) - countCells(a, radiusM),
  )[0];
}
