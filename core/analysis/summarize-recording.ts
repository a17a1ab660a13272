import { getMean, roundTo } from "../math/numbers";
import { getMovingSec, type RecorderState } from "../recording/recorder";
import { listTrackNodes, type TrackNode } from "../recording/track";
import {
  MAX_ACTIVITY_M,
  MAX_ACTIVITY_SEC,
  type Activity,
} from "../schemas/activity";
import {
  MAX_TRACK_CHUNK_COUNT,
  TRACK_CHUNK_POINT_COUNT,
  type TrackPoint,
} from "../schemas/track";
import { getBestEffortsSec } from "./best-efforts";
import { createPreviewPolyline } from "./trace";

const MAX_POINT_COUNT = MAX_TRACK_CHUNK_COUNT * TRACK_CHUNK_POINT_COUNT;

export interface RecordingSummary {
  points: TrackPoint[];
  totals: Pick<
    Activity,
    | "movingSec"
    | "distanceM"
    | "climbM"
    | "avgSpeedMps"
    | "maxSpeedMps"
    | "bestEffortsSec"
    | "previewPolyline"
    | "trackChunkCount"
  >;
}

/** Returns the mean height of the route's elevations above the device's, whose datum can differ by tens of metres. */
function getAltitudeBiasM(nodes: readonly TrackNode[]): number {
  const biasesM: number[] = [];
  for (const { fix, routeElevation } of nodes) {
    if (routeElevation && fix.altM !== null)
      biasesM.push(routeElevation.altM - fix.altM);
  }
  return biasesM.length > 0 ? getMean(biasesM) : 0;
}

function createTrackPoints(track: TrackNode | null): TrackPoint[] {
  const nodes = listTrackNodes(track);
  const altitudeBiasM = getAltitudeBiasM(nodes);
  const stride = Math.ceil(nodes.length / MAX_POINT_COUNT);
  return nodes
    .filter((_, index) => (nodes.length - 1 - index) % stride === 0)
    .map(
      ({
        fix,
        routeElevation,
        speedMps,
        distanceM,
        movingSec,
        segmentIndex,
      }) => {
        const altM =
          routeElevation?.altM ??
          (fix.altM === null ? null : fix.altM + altitudeBiasM);
        return {
          t: new Date(fix.timeMs).toISOString(),
          lat: roundTo(fix.lat, 6),
          lng: roundTo(fix.lng, 6),
          altM: altM === null ? null : roundTo(altM, 1),
          speedMps: speedMps === null ? null : roundTo(speedMps, 2),
          hr: null,
          accuracyM: roundTo(fix.accuracyM, 1),
          distanceM: roundTo(distanceM, 1),
          movingSec: roundTo(movingSec, 1),
          segmentIndex,
        };
      },
    );
}

export function summarizeRecording(
  recorder: RecorderState,
  endedAtMs: number,
): RecordingSummary {
  const { track } = recorder;
  const points = createTrackPoints(track);
  const movingSec = Math.min(
    Math.round(getMovingSec(recorder, endedAtMs)),
    MAX_ACTIVITY_SEC,
  );
  const distanceM = Math.min(roundTo(track?.distanceM ?? 0, 1), MAX_ACTIVITY_M);
  const avgSpeedMps = movingSec > 0 ? distanceM / movingSec : 0;
  return {
    points,
    totals: {
      movingSec,
      distanceM,
      climbM: roundTo(track?.climb.climbM ?? 0, 1),
      avgSpeedMps: roundTo(avgSpeedMps, 4),
      maxSpeedMps: roundTo(Math.max(avgSpeedMps, track?.maxSpeedMps ?? 0), 4),
      bestEffortsSec: getBestEffortsSec(points),
      previewPolyline: createPreviewPolyline(points),
      trackChunkCount: Math.ceil(points.length / TRACK_CHUNK_POINT_COUNT),
    },
  };
}
