import { getCellSizeM, type ElevationGrid } from "./elevation-grid";

/** Spikes and pits narrower than this are buildings, trees or radar faults. A 3″ model has averaged them already. */
const MORPHOLOGY_WINDOW_M = 100;
const SMOOTHING_WINDOW_M = 900;
/** The standard deviation that a surface model shows over flat, built-up ground. */
const NOISE_DEVIATION_M = 4;

/**
 * Approximates bare earth from a surface model, in place. An opening and a closing remove
 * spikes and pits. A Lee filter then moves each sample towards its local mean by the share
 * of the local variance that noise explains, which levels flat ground and keeps hills.
 */
export function filterSurface(grid: ElevationGrid): void {
  let elevationsM: Float64Array = Float64Array.from(grid.elevationsM);
  for (const statistic of ["min", "max", "max", "min"] as const) {
    elevationsM = applyWindow(
      grid,
      elevationsM,
      statistic,
      MORPHOLOGY_WINDOW_M,
    );
  }
  const meansM = applyWindow(grid, elevationsM, "mean", SMOOTHING_WINDOW_M);
  const squares = elevationsM.map((elevationM) => elevationM ** 2);
  const meanSquares = applyWindow(grid, squares, "mean", SMOOTHING_WINDOW_M);
  meansM.forEach((meanM, cell) => {
    const variance = meanSquares[cell] - meanM ** 2;
    const reliefShare = variance / (variance + NOISE_DEVIATION_M ** 2);
    grid.elevationsM[cell] = meanM + (elevationsM[cell] - meanM) * reliefShare;
  });
}

/** Returns `statistic` of `values` over the square of at most `windowM` around each cell. Edge cells repeat outwards. */
function applyWindow(
  grid: ElevationGrid,
  values: Float64Array,
  statistic: "min" | "max" | "mean",
  windowM: number,
): Float64Array {
  const { widthM, heightM } = getCellSizeM(grid);
  const axes = [
    { stride: 1, length: grid.columnCount, cellM: widthM },
    { stride: grid.columnCount, length: grid.rowCount, cellM: heightM },
  ];
  return axes.reduce((input, { stride, length, cellM }) => {
    const radius = Math.floor(windowM / cellM / 2);
    return input.map((value, cell) => {
      const index = Math.floor(cell / stride) % length;
      let result = value;
      for (let offset = 1; offset <= radius; offset++) {
        const before = input[cell - Math.min(offset, index) * stride];
        const after =
          input[cell + Math.min(offset, length - 1 - index) * stride];
        if (statistic === "min") result = Math.min(result, before, after);
        else if (statistic === "max") result = Math.max(result, before, after);
        else result += before + after;
      }
      return statistic === "mean" ? result / (2 * radius + 1) : result;
    });
  }, values);
}
