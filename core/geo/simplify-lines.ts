import simplify from "simplify-js";
import { getSum } from "../math/numbers";
import { getLngScale, METERS_PER_DEGREE, type LatLng } from "./coordinates";

const MIN_TOLERANCE_M = 2;

/**
 * Simplifies non-empty `lines` with a doubling tolerance until at most `maxPointCount`
 * vertices remain. The ends of each line are kept even beyond that count.
 */
export function simplifyLines(
  lines: readonly (readonly LatLng[])[],
  maxPointCount: number,
): LatLng[][] {
  let projectedLines = lines.map((line) => {
    const lngScale = getLngScale(line[0].lat);
    return line.map(({ lat, lng }) => ({ x: lng * lngScale, y: lat, lng }));
  });
  const pointLimit = Math.max(maxPointCount, 2 * lines.length);
  for (
    let toleranceM = MIN_TOLERANCE_M;
    getSum(projectedLines.map((line) => line.length)) > pointLimit;
    toleranceM *= 2
  ) {
    // simplify-js returns a subset of the input objects; its types drop their other fields.
    projectedLines = projectedLines.map(
      (line) => simplify(line, toleranceM / METERS_PER_DEGREE) as typeof line,
    );
  }
  return projectedLines.map((line) =>
    line.map(({ y, lng }) => ({ lat: y, lng })),
  );
}
