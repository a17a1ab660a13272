import { getDistanceM, type LatLng } from "../geo/coordinates";
import { getPositionAt, measureLine, sliceLine } from "../geo/measured-line";
import { roundTo } from "../math/numbers";

/** A zone's centre is rounded by up to 79 m, so that the ends of many traces do not point to the true start. */
const ZONE_CENTER_DECIMAL_COUNT = 3;
/** Hides at least 200 m around the true start and end. */
const ZONE_RADIUS_M = 280;
const STEP_M = 10;

/** Removes every part of `lines` that lies near their start or end, including a pass in mid-run. */
export function hideTraceEnds(
  lines: readonly (readonly LatLng[])[],
): LatLng[][] {
  const positions = lines.flat();
  const zoneCenters = [...positions.slice(0, 1), ...positions.slice(-1)].map(
    ({ lat, lng }) => ({
      lat: roundTo(lat, ZONE_CENTER_DECIMAL_COUNT),
      lng: roundTo(lng, ZONE_CENTER_DECIMAL_COUNT),
    }),
  );
  return lines.map(measureLine).flatMap((line) => {
    const ranges: { fromM: number; toM: number }[] = [];
    for (let distanceM = 0; distanceM <= line.lengthM; distanceM += STEP_M) {
      const position = getPositionAt(line, distanceM);
      if (
        zoneCenters.some(
          (center) => getDistanceM(center, position) < ZONE_RADIUS_M,
        )
      )
        continue;
      const lastRange = ranges.at(-1);
      if (lastRange?.toM === distanceM - STEP_M) lastRange.toM = distanceM;
      else ranges.push({ fromM: distanceM, toM: distanceM });
    }
    return ranges
      .filter(({ fromM, toM }) => toM > fromM)
      .map(({ fromM, toM }) => sliceLine(line, fromM, toM));
  });
}
