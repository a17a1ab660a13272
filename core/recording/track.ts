import { getDistanceM, type LatLng } from "../geo/coordinates";
import { clamp } from "../math/numbers";
import {
  addAltitude,
  createClimbFilter,
  type ClimbFilter,
} from "./climb-filter";
import { getIntervalSec } from "./fix-filter";
import type { NoiseEstimate } from "./noise";
import type { Sample } from "./sample";

/**
 * Distance is the sum of chords. Short chords add noise and long ones cut corners, so
 * their length follows the noise.
 */
const MIN_CHORD_M = 3;
const MAX_CHORD_M = 35;
const CHORD_M_PER_NOISE_M = 14;

const MIN_SPEED_WINDOW_SEC = 10;
const MAX_SPEED_WINDOW_SEC = 30;
const SPEED_WINDOW_SEC_PER_NOISE_M = 15;
/** Speed is shown after this time, although it does not yet count towards the maximum. */
const MIN_PARTIAL_WINDOW_SEC = 4;

/**
 * The last point of a track, with the totals up to it. The track is a persistent linked
 * list, so appending and backdating take constant time.
 */
export interface TrackNode extends Sample {
  previous: TrackNode | null;
  segmentIndex: number;
  movingSec: number;
  distanceM: number;
  speedMps: number | null;
  maxSpeedMps: number;
  climb: ClimbFilter;
  chordStart: LatLng;
  chordStartM: number;
  /** The time at which the current movement began. No speed window reaches before it. */
  movingSinceMs: number;
}

/** Appends `sample` as the first point of a new segment, which adds no distance. */
export function startSegment(
  previous: TrackNode | null,
  sample: Sample,
  movingSec: number,
): TrackNode {
  const distanceM = previous?.distanceM ?? 0;
  return {
    fix: sample.fix,
    routeElevation: sample.routeElevation,
    previous,
    segmentIndex: previous ? previous.segmentIndex + 1 : 0,
    movingSec,
    distanceM,
    speedMps: null,
    maxSpeedMps: previous?.maxSpeedMps ?? 0,
    climb: createClimbFilter(previous?.climb.climbM ?? 0, distanceM),
    chordStart: sample.fix,
    chordStartM: distanceM,
    movingSinceMs: sample.fix.timeMs,
  };
}

function updateClimb(
  { climb, routeElevation: previousElevation }: TrackNode,
  { fix, routeElevation }: Sample,
  distanceM: number,
  noise: NoiseEstimate,
): ClimbFilter {
  if (previousElevation && routeElevation) {
    return createClimbFilter(
      climb.climbM + routeElevation.climbM - previousElevation.climbM,
      distanceM,
    );
  }
  return fix.altM === null
    ? climb
    : addAltitude(climb, fix.altM, distanceM, noise);
}

/** Appends `sample` to the segment of `previous`. `isAfterStop` restarts the speed window. */
export function appendSample(
  previous: TrackNode,
  sample: Sample,
  movingSec: number,
  noise: NoiseEstimate,
  isAfterStop = false,
): TrackNode {
  const { fix } = sample;
  const chordM = getDistanceM(previous.chordStart, fix);
  const distanceM = Math.max(previous.distanceM, previous.chordStartM + chordM);
  const isChordComplete =
    chordM >=
    clamp(CHORD_M_PER_NOISE_M * noise.positionM, MIN_CHORD_M, MAX_CHORD_M);

  const movingSinceMs = isAfterStop ? fix.timeMs : previous.movingSinceMs;
  const windowSec = clamp(
    SPEED_WINDOW_SEC_PER_NOISE_M * noise.positionM,
    MIN_SPEED_WINDOW_SEC,
    MAX_SPEED_WINDOW_SEC,
  );
  const windowStartMs = Math.max(movingSinceMs, fix.timeMs - windowSec * 1000);
  let windowStart = previous;
  while (windowStart.fix.timeMs > windowStartMs && windowStart.previous) {
    windowStart = windowStart.previous;
  }
  const spanSec = getIntervalSec(windowStart.fix, fix);
  const speedMps = (distanceM - windowStart.distanceM) / spanSec;

  return {
    fix,
    routeElevation: sample.routeElevation,
    previous,
    segmentIndex: previous.segmentIndex,
    movingSec,
    distanceM,
    speedMps: spanSec >= MIN_PARTIAL_WINDOW_SEC ? speedMps : null,
    maxSpeedMps:
      spanSec >= windowSec
        ? Math.max(previous.maxSpeedMps, speedMps)
        : previous.maxSpeedMps,
    climb: updateClimb(previous, sample, distanceM, noise),
    chordStart: isChordComplete ? fix : previous.chordStart,
    chordStartM: isChordComplete ? distanceM : previous.chordStartM,
    movingSinceMs,
  };
}

/** Removes the points after `timeMs`. */
export function truncateTrack(track: TrackNode, timeMs: number): TrackNode {
  let node = track;
  while (node.fix.timeMs > timeMs && node.previous) node = node.previous;
  return node;
}

/** Lists the points in time order. */
export function listTrackNodes(track: TrackNode | null): TrackNode[] {
  const nodes: TrackNode[] = [];
  for (let node = track; node; node = node.previous) nodes.push(node);
  return nodes.reverse();
}
