import type { TrackPoint } from "../schemas/track";

/** A shorter step during an auto-pause is position noise. */
const MIN_SLOW_STEP_M = 15;

/**
 * Movement below the auto-pause speed adds distance but no moving time, which would read
 * as infinitely fast. Returns `points` with the elapsed time of such steps added.
 */
export function restoreSlowMovementTime(
  points: readonly TrackPoint[],
): TrackPoint[] {
  let addedSec = 0;
  return points.map((point, index) => {
    const previous = points[Math.max(0, index - 1)];
    if (
      point.movingSec === previous.movingSec &&
      point.distanceM - previous.distanceM >= MIN_SLOW_STEP_M
    ) {
      addedSec += (Date.parse(point.t) - Date.parse(previous.t)) / 1000;
    }
    return addedSec === 0
      ? point
      : { ...point, movingSec: point.movingSec + addedSec };
  });
}
