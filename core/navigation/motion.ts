import { getBearingDeg, getDistanceM } from "../geo/coordinates";
import { getIntervalSec, SIGNAL_GAP_SEC } from "../recording/fix-filter";
import type { LocationFix } from "../schemas/location-fix";

const MIN_ANCHOR_SPACING_M = 8;
const SPEED_AVERAGING_SEC = 20;

/** Heading and speed from positions alone, since devices report neither reliably. */
export interface Motion {
  fix: LocationFix;
  /** The distance and time from the previous fix. */
  stepM: number;
  intervalSec: number;
  headingDeg: number | null;
  speedMps: number;
  /** The distance along the anchors, which grows little while standing. */
  odometerM: number;
  /** The latest two of a series of fixes that lie far enough apart to give a heading. */
  anchor: LocationFix;
  previousAnchor: LocationFix;
}

export function createMotion(fix: LocationFix): Motion {
  return {
    fix,
    stepM: 0,
    intervalSec: 0,
    headingDeg: null,
    speedMps: 0,
    odometerM: 0,
    anchor: fix,
    previousAnchor: fix,
  };
}

export function updateMotion(motion: Motion, fix: LocationFix): Motion {
  const next = {
    ...motion,
    fix,
    stepM: getDistanceM(motion.fix, fix),
    intervalSec: Math.abs(getIntervalSec(motion.fix, fix)),
  };
  const { anchor } = motion;
  const anchorDistanceM = getDistanceM(anchor, fix);
  // The athlete can have turned round in a gap, even one that ends where it began.
  const isAfterGap = next.intervalSec > SIGNAL_GAP_SEC;
  if (
    !isAfterGap &&
    anchorDistanceM < Math.max(MIN_ANCHOR_SPACING_M, fix.accuracyM)
  )
    return next;

  const anchorAgeSec = Math.abs(getIntervalSec(anchor, fix));
  next.headingDeg = isAfterGap
    ? null
    : getBearingDeg(motion.previousAnchor, fix);
  next.speedMps =
    (motion.speedMps * SPEED_AVERAGING_SEC + anchorDistanceM) /
    (SPEED_AVERAGING_SEC + anchorAgeSec);
  // The straight line across a gap understates the speed on a winding path.
  if (isAfterGap) next.speedMps = Math.max(next.speedMps, motion.speedMps);
  next.odometerM += anchorDistanceM;
  next.anchor = fix;
  next.previousAnchor = isAfterGap ? fix : anchor;
  return next;
}
