import { ELEVATION_SPACING_M } from "../elevation/profile";

export interface Climb {
  startM: number;
  lengthM: number;
  riseM: number;
}

const MIN_RISE_M = 15;
/** A climb extends as far as its grade stays above this value on average. */
const MIN_GRADE = 0.03;
/** A level or falling section ends a climb once it lacks this much height against `MIN_GRADE`. */
const MAX_DEFICIT_M = 6;

/** Finds the ascents that deserve a spoken notice in smoothed `elevations`. */
export function findClimbs(elevations: readonly number[]): Climb[] {
  const excessesM = elevations.map(
    (elevationM, index) => elevationM - MIN_GRADE * ELEVATION_SPACING_M * index,
  );
  const climbs: Climb[] = [];
  let startIndex = 0;
  let endIndex = 0;
  for (let index = 1; index <= excessesM.length; index++) {
    const excessM = index < excessesM.length ? excessesM[index] : -Infinity;
    if (excessM > excessesM[endIndex]) {
      endIndex = index;
    } else if (
      excessM <=
      Math.max(excessesM[startIndex], excessesM[endIndex] - MAX_DEFICIT_M)
    ) {
      const riseM = elevations[endIndex] - elevations[startIndex];
      if (riseM >= MIN_RISE_M) {
        climbs.push({
          startM: startIndex * ELEVATION_SPACING_M,
          lengthM: (endIndex - startIndex) * ELEVATION_SPACING_M,
          riseM,
        });
      }
      startIndex = endIndex = index;
    }
  }
  return climbs;
}
