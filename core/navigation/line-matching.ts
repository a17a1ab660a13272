import {
  getLngScale,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type LatLng,
} from "../geo/coordinates";
import { findSegmentIndex, type MeasuredLine } from "../geo/measured-line";
import { clamp } from "../math/numbers";

/** The cost of moving exactly against the line, expressed as a lateral offset. */
const OPPOSITE_HEADING_COST_M = 30;

interface MatchWindow {
  fromM: number;
  toM: number;
  expectedM: number;
  /** The cost of each metre between a match and `expectedM`. */
  deviationWeight: number;
  headingDeg: number | null;
  /** Shortens a wide search. If every point costs more, the match has an infinite offset. */
  maxCostM?: number;
}

/** Matches the whole line by offset alone. */
export const NEAREST_POINT_WINDOW: MatchWindow = {
  fromM: 0,
  toM: Infinity,
  expectedM: 0,
  deviationWeight: 0,
  headingDeg: null,
};

export interface LineMatch {
  progressM: number;
  /** The distance from the position to the matched point. */
  offsetM: number;
  /** `offsetM` plus the cost of moving against the line. */
  errorM: number;
}

export function isAgainstLine({ offsetM, errorM }: LineMatch): boolean {
  return errorM - offsetM > OPPOSITE_HEADING_COST_M / 2;
}

/** Finds the point within `window` that best explains `position`, by offset, heading and expected progress. */
export function matchPosition(
  line: MeasuredLine,
  position: LatLng,
  window: MatchWindow,
): LineMatch {
  const { positions, distancesM } = line;
  const { expectedM, deviationWeight, headingDeg } = window;
  const fromM = clamp(window.fromM, 0, line.lengthM);
  const toM = clamp(window.toM, fromM, line.lengthM);
  const metersPerLngDegree = METERS_PER_DEGREE * getLngScale(position.lat);
  const headingX =
    headingDeg === null ? 0 : Math.sin(headingDeg * RADIANS_PER_DEGREE);
  const headingY =
    headingDeg === null ? 0 : Math.cos(headingDeg * RADIANS_PER_DEGREE);

  const best = { progressM: fromM, offsetM: Infinity, errorM: Infinity };
  let bestCost = window.maxCostM ?? Infinity;
  let index = findSegmentIndex(line, fromM);
  while (index < positions.length - 1 && distancesM[index] <= toM) {
    const start = positions[index];
    const startM = distancesM[index];
    if (deviationWeight * (startM - expectedM) > bestCost) break;
    const end = positions[++index];
    const endM = distancesM[index];
    const segmentM = endM - startM || Infinity;

    // Metres on the tangent plane, with `position` as the origin.
    const startX = (start.lng - position.lng) * metersPerLngDegree;
    const startY = (start.lat - position.lat) * METERS_PER_DEGREE;
    const unitX = ((end.lng - start.lng) * metersPerLngDegree) / segmentM;
    const unitY = ((end.lat - start.lat) * METERS_PER_DEGREE) / segmentM;
    const progressM = Math.min(
      endM,
      toM,
      Math.max(startM, fromM, startM - startX * unitX - startY * unitY),
    );
    const offsetX = startX + unitX * (progressM - startM);
    const offsetY = startY + unitY * (progressM - startM);
    const offsetM = Math.sqrt(offsetX * offsetX + offsetY * offsetY);
    // A segment of zero length has no direction, and must not win by that.
    const opposition =
      endM === startM ? 1 : Math.max(0, -headingX * unitX - headingY * unitY);
    const errorM = offsetM + OPPOSITE_HEADING_COST_M * opposition;
    const cost = errorM + deviationWeight * Math.abs(progressM - expectedM);
    if (cost < bestCost) {
      bestCost = cost;
      best.progressM = progressM;
      best.offsetM = offsetM;
      best.errorM = errorM;
      continue;
    }
    // By the triangle inequality, the offset falls by at most one metre per metre along the line.
    const nextCandidateM =
      progressM +
      offsetM +
      deviationWeight * Math.max(0, progressM - expectedM) -
      bestCost;
    if (nextCandidateM > distancesM[index + 1])
      index = findSegmentIndex(line, nextCandidateM);
  }
  return best;
}

/** Returns the distance from `position` to the nearest point of `line`, or `limitM` if that is less. */
export function getLineDistanceM(
  line: MeasuredLine,
  position: LatLng,
  limitM: number,
): number {
  const window = { ...NEAREST_POINT_WINDOW, maxCostM: limitM };
  return Math.min(limitM, matchPosition(line, position, window).offsetM);
}

/** Finds each separate section of `line` that passes within `radiusM` of `position`, in order. */
export function findPasses(
  line: MeasuredLine,
  position: LatLng,
  radiusM: number,
): LineMatch[] {
  const passes: LineMatch[] = [];
  let fromM = 0;
  while (fromM < line.lengthM) {
    const toM = fromM + radiusM;
    const match = matchPosition(line, position, {
      ...NEAREST_POINT_WINDOW,
      fromM,
      toM,
    });
    if (match.offsetM <= radiusM) {
      const last = passes.at(-1);
      // The line between two passes is a detour, even if it stays within the radius, as at a U-turn.
      if (
        !last ||
        match.progressM - last.progressM >
          last.offsetM + match.offsetM + radiusM
      )
        passes.push(match);
      else if (match.offsetM < last.offsetM) passes[passes.length - 1] = match;
    }
    fromM = toM + Math.max(0, match.offsetM - radiusM);
  }
  return passes;
}
