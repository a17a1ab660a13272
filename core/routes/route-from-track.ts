import { getElevationSeries } from "../analysis/series";
import { getTraceSegments } from "../analysis/trace";
import {
  getClimbM,
  getElevationSampleCount,
  getMaxGradePct,
  smoothElevations,
} from "../elevation/profile";
import { getDistanceM } from "../geo/coordinates";
import {
  getPositionAt,
  getTurnDeg,
  measureLine,
  type MeasuredLine,
} from "../geo/measured-line";
import { decodePolyline, encodePolyline } from "../geo/polyline";
import { getMean, interpolate, roundTo } from "../math/numbers";
import type { Turn } from "../navigation/course";
import type { Activity } from "../schemas/activity";
import { MIN_TARGET_KM } from "../schemas/build-request";
import { MAX_ROUTE_KM, type Route } from "../schemas/route";
import type { TrackPoint } from "../schemas/track";

const MAX_LOOP_OPENING_M = 150;
/** A line that is this much longer than the recorded distance contains a jump, such as a paused tram ride. */
const MAX_JUMP_M = 200;
/** The mean spacing of the simplified line: coarse enough to drop position noise, fine enough to keep corners. */
const VERTEX_SPACING_M = 30;
/** Altitude noise would add climb at a finer spacing. */
const ALTITUDE_SPACING_M = 75;
const TURN_BASELINE_M = 25;
const MIN_TURN_DEG = 55;
const MIN_UTURN_DEG = 150;

/** True if the activity's track is one continuous loop of a length that a route can have. */
export function hasRepeatableTrack({
  previewPolyline,
  distanceM,
  trackChunkCount,
}: Activity): boolean {
  if (!previewPolyline || trackChunkCount === 0) return false;
  const { positions, lengthM } = measureLine(decodePolyline(previewPolyline));
  return (
    lengthM >= 1000 * MIN_TARGET_KM &&
    lengthM <= Math.min(distanceM + MAX_JUMP_M, 1000 * MAX_ROUTE_KM) &&
    getDistanceM(positions[0], positions[positions.length - 1]) <=
      MAX_LOOP_OPENING_M
  );
}

/** Returns the sharpest vertex of each corner. */
function findCorners(line: MeasuredLine): Turn[] {
  const candidates = line.distancesM
    .filter(
      (distanceM) =>
        distanceM > TURN_BASELINE_M &&
        distanceM < line.lengthM - TURN_BASELINE_M,
    )
    .map((distanceM) => {
      const angleDeg = getTurnDeg(line, distanceM, distanceM, TURN_BASELINE_M);
      return {
        distanceM,
        side: angleDeg > 0 ? ("right" as const) : ("left" as const),
        sizeDeg: Math.abs(angleDeg),
      };
    })
    .filter(({ sizeDeg }) => sizeDeg >= MIN_TURN_DEG);
  return candidates
    .filter(
      ({ distanceM, side, sizeDeg }) =>
        !candidates.some(
          (other) =>
            other.side === side &&
            other.sizeDeg > sizeDeg &&
            Math.abs(other.distanceM - distanceM) < TURN_BASELINE_M,
        ),
    )
    .map(({ distanceM, side, sizeDeg }) => ({
      action: sizeDeg >= MIN_UTURN_DEG ? "uturn" : side,
      distanceFromStartM: distanceM,
    }));
}

function sampleElevations(
  points: readonly TrackPoint[],
  lengthM: number,
): number[] {
  const altitudes = smoothElevations(
    getElevationSeries(points, Math.ceil(lengthM / ALTITUDE_SPACING_M)).map(
      ({ value }) => value,
    ),
  );
  const sampleCount = getElevationSampleCount(lengthM);
  return Array.from({ length: sampleCount }, (_, index) => {
    if (altitudes.length === 0) return 0;
    const position = (index * (altitudes.length - 1)) / (sampleCount - 1);
    return interpolate(
      altitudes[Math.floor(position)],
      altitudes[Math.ceil(position)],
      position % 1,
    );
  });
}

/** Flattens `elevations` until they climb at most `climbM`, since the recorder has judged the excess to be noise. */
function limitClimb(elevations: readonly number[], climbM: number): number[] {
  const factor = Math.min(1, climbM / (getClimbM(elevations) || 1));
  const meanM = getMean(elevations);
  return elevations.map((elevationM) =>
    roundTo(interpolate(meanM, elevationM, factor), 1),
  );
}

/** Makes an unsaved route of a repeatable track. Its turns are the track's corners, so they have no street names. */
export function createRouteFromTrack(
  { id, name, type, startedAt, climbM }: Activity & { name: string },
  points: readonly TrackPoint[],
  getInstruction: (turn: Turn) => string,
): Route {
  const positions = getTraceSegments(
    points,
    Math.ceil(points[points.length - 1].distanceM / VERTEX_SPACING_M),
  ).flat();
  const polyline = encodePolyline([...positions, positions[0]]);
  const line = measureLine(decodePolyline(polyline));
  const elevations = limitClimb(sampleElevations(points, line.lengthM), climbM);
  const turns: Turn[] = [
    ...findCorners(line),
    { action: "arrive", distanceFromStartM: line.lengthM },
  ];
  return {
    id,
    name,
    mode: "snap",
    shape: "loop",
    activity: type,
    startLat: positions[0].lat,
    startLng: positions[0].lng,
    targetKm: line.lengthM / 1000,
    actualKm: line.lengthM / 1000,
    polyline,
    elevations,
    climbM: getClimbM(elevations),
    maxGradePct: getMaxGradePct(elevations),
    estimatedSec: null,
    maneuvers: turns.map((turn, index) => ({
      ...turn,
      ...getPositionAt(line, turn.distanceFromStartM),
      index,
      instruction: getInstruction(turn),
    })),
    reverseManeuvers: null,
    composition: null,
    waypoints: [],
    landmarkName: null,
    createdAt: startedAt,
    updatedAt: startedAt,
    saved: false,
  };
}
