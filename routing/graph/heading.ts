/** A heading is a byte: 256ths of a full turn, clockwise from north. */
export const HEADING_COUNT = 256;
const HALF_TURN = HEADING_COUNT / 2;

export function getHeading(eastM: number, northM: number): number {
  return Math.round((Math.atan2(eastM, northM) / Math.PI) * HALF_TURN) & 0xff;
}

/**
 * Returns the turn at a node as a heading. Both arguments point away from the node:
 * `backHeading` along the way of arrival and `nextHeading` along the way of departure.
 */
export function getTurn(backHeading: number, nextHeading: number): number {
  return (nextHeading - backHeading + HALF_TURN) & 0xff;
}

/** Converts a heading to degrees in [-180, 180). */
export function convertHeadingToDeg(heading: number): number {
  return (
    ((heading < HALF_TURN ? heading : heading - HEADING_COUNT) * 180) /
    HALF_TURN
  );
}
