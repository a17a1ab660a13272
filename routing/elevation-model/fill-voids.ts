import { getCellSizeM, type ElevationGrid } from "./elevation-grid";

/** A position farther than this from any sample is not covered by the DEM. */
const MAX_FILL_DISTANCE_M = 2000;
const RELAXATION_PASS_COUNT = 20;

/** Fills voids in place, inwards from their edges, then smooths the filled cells. */
export function fillVoids(grid: ElevationGrid): void {
  const { columnCount, elevationsM } = grid;

  function listNeighbors(cell: number): number[] {
    const column = cell % columnCount;
    return [
      column > 0 ? cell - 1 : cell,
      column < columnCount - 1 ? cell + 1 : cell,
      cell >= columnCount ? cell - columnCount : cell,
      cell + columnCount < elevationsM.length ? cell + columnCount : cell,
    ];
  }

  function isVoid(cell: number): boolean {
    return Number.isNaN(elevationsM[cell]);
  }

  function getNeighborMeanM(cell: number): number {
    let sumM = 0;
    let count = 0;
    for (const neighbor of listNeighbors(cell)) {
      if (isVoid(neighbor)) continue;
      sumM += elevationsM[neighbor];
      count++;
    }
    return sumM / count;
  }

  let frontier: number[] = [];
  for (let cell = 0; cell < elevationsM.length; cell++) {
    if (isVoid(cell) && !listNeighbors(cell).every(isVoid)) frontier.push(cell);
  }
  const layers: number[][] = [];
  const maxLayerCount = MAX_FILL_DISTANCE_M / getCellSizeM(grid).heightM;
  while (frontier.length > 0 && layers.length < maxLayerCount) {
    const meansM = frontier.map(getNeighborMeanM);
    frontier.forEach((cell, index) => (elevationsM[cell] = meansM[index]));
    layers.push(frontier);
    frontier = [...new Set(frontier.flatMap(listNeighbors).filter(isVoid))];
  }

  // Fronts from a high and a low edge meet in a cliff, which relaxation turns into a slope.
  const filledCells = layers.flat();
  for (let pass = 0; pass < RELAXATION_PASS_COUNT; pass++) {
    for (const cell of filledCells) elevationsM[cell] = getNeighborMeanM(cell);
  }
}
