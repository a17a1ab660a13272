import { getCellSizeM, type ElevationGrid } from "./elevation-grid";

const MORPHOLOGY_WINDOW_M = 150;

/** Removes buildings, trees and noise from a surface model, in place: an opening, then a closing. */
export function filterSurface(grid: ElevationGrid): void {
  const { columnCount, rowCount, elevationsM } = grid;
  const { widthM, heightM } = getCellSizeM(grid);
  const axes = [
    { stride: 1, length: columnCount, cellM: widthM },
    { stride: columnCount, length: rowCount, cellM: heightM },
  ];
  for (const select of [Math.min, Math.max, Math.max, Math.min]) {
    for (const { stride, length, cellM } of axes) {
      const radius = Math.max(1, Math.floor(MORPHOLOGY_WINDOW_M / cellM / 2));
      const input = elevationsM.slice();
      for (let cell = 0; cell < input.length; cell++) {
        const index = Math.floor(cell / stride) % length;
        const lastOffset = Math.min(radius, length - 1 - index);
        for (
          let offset = -Math.min(radius, index);
          offset <= lastOffset;
          offset++
        ) {
          const neighborM = input[cell + offset * stride];
          if (!Number.isNaN(neighborM)) {
            elevationsM[cell] = select(elevationsM[cell], neighborM);
          }
        }
      }
    }
  }
}
