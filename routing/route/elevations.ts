import {
  ELEVATION_SPACING_M,
  getElevationSampleCount,
} from "@roundway/core/elevation/profile";
import { roundTo } from "@roundway/core/math/numbers";
import { getArcElevationM } from "../graph/edge-geometry";
import type { TracedPath } from "./traced-path";

/** Samples the elevations of a route whose stated length is `lengthM`. */
export function sampleElevations(
  { graph, spans, spanStartsM }: TracedPath,
  lengthM: number,
): number[] {
  const sampleCount = getElevationSampleCount(lengthM);
  const elevations: number[] = [];
  let spanIndex = 0;
  for (let sample = 0; sample < sampleCount - 1; sample++) {
    const distanceM = sample * ELEVATION_SPACING_M;
    while (
      spanIndex < spans.length - 1 &&
      spanStartsM[spanIndex + 1] < distanceM
    ) {
      spanIndex++;
    }
    const { arc, fromM } = spans[spanIndex];
    elevations.push(
      roundTo(
        getArcElevationM(
          graph,
          arc,
          fromM + distanceM - spanStartsM[spanIndex],
        ),
        1,
      ),
    );
  }
  // A route ends where it starts.
  elevations.push(elevations[0]);
  return elevations;
}
