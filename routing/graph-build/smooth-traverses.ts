/**
 * Where a way traverses a steep slope or follows a gorge, a few metres of horizontal error
 * in the DEM become false hills. Such samples are pulled towards an even grade, the more so
 * the steeper the slope and the more engineered the road. Other samples keep their value.
 */
import { getRoadClass, isMajorRoad, RoadClass } from "../profiles/attributes";
import { type GroundSamples, MAX_SAMPLE_SPACING_M } from "./ground-samples";
import { STRUCTURE } from "./structure-elevations";

const MAX_RELIABLE_CROSS_SLOPE = 0.22;
/** The length over which a footpath is smoothed, per unit of cross slope above the reliable one. */
const SMOOTHING_M_PER_SLOPE = 400;
const MINOR_ROAD_STIFFNESS = 6;
const MAJOR_ROAD_STIFFNESS = 60;
const ITERATION_COUNT = 100;
const OVER_RELAXATION = 1.7;

function getStiffness(attributes: number): number {
  if (isMajorRoad(attributes)) return MAJOR_ROAD_STIFFNESS;
  return [RoadClass.Path, RoadClass.Footway, RoadClass.Steps].includes(
    getRoadClass(attributes),
  )
    ? 1
    : MINOR_ROAD_STIFFNESS;
}

/**
 * Minimises the squared corrections, weighted by reliability, plus the squared grades,
 * weighted by stiffness. The method is successive over-relaxation on the dual problem.
 */
export function smoothTraverses(samples: GroundSamples): void {
  const { topology, elevationsM, crossSlopes } = samples;
  const variances = crossSlopes.map(
    (slope) =>
      (SMOOTHING_M_PER_SLOPE * Math.max(0, slope - MAX_RELIABLE_CROSS_SLOPE)) **
        2 /
      MAX_SAMPLE_SPACING_M,
  );
  const intervals: {
    from: number;
    to: number;
    compliance: number;
    multiplier: number;
  }[] = [];
  topology.edgeAttributes.forEach((attributes, edge) => {
    const intervalCount = samples.getIntervalCount(edge);
    // The DEM says nothing about a bridge or tunnel between its nodes.
    const stride = attributes & STRUCTURE ? intervalCount : 1;
    const lengthM = (topology.edgeLengthsM[edge] * stride) / intervalCount;
    for (let index = 0; index < intervalCount; index += stride) {
      const from = samples.getSlot(edge, index);
      const to = samples.getSlot(edge, index + stride);
      if (variances[from] + variances[to] === 0) continue;
      intervals.push({
        from,
        to,
        compliance: lengthM / getStiffness(attributes),
        multiplier: 0,
      });
    }
  });
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    for (const interval of intervals) {
      const { from, to, compliance, multiplier } = interval;
      const residualM =
        elevationsM[from] - elevationsM[to] - compliance * multiplier;
      const change =
        (OVER_RELAXATION * residualM) /
        (variances[from] + variances[to] + compliance);
      interval.multiplier += change;
      elevationsM[from] -= change * variances[from];
      elevationsM[to] += change * variances[to];
    }
  }
}
