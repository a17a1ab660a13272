import type { MeasuredLine } from "@roundway/core/geo/measured-line";
import { clamp } from "@roundway/core/math/numbers";
import type { Projection } from "../graph/projection";
import { SAME_STREET_DISTANCE_M } from "../loops/loop-score";
import { findLinksWithin } from "../network/route-legs";
import {
  getLinkPoints,
  reverseLinks,
  type SearchNetwork,
} from "../network/search-network";
import { Corridor } from "../planar/corridor";

/** The narrow corridor holds the opposite carriageway, and the wide one the next parallel street. */
export const NARROW_RADIUS_M = 30;
export const MAX_WIDE_RADIUS_M = 250;
const WIDE_RADIUS_SHARE = 0.07;
/** How much more of a route must follow the line than oppose it. */
const MIN_NET_FOLLOWING_SHARE = 0.2;
const MIN_COMMON_SHARE = 2 / 3;
const MAX_ADDED_REPEATED_SHARE = 0.15;
/** Applies once for each corridor that a link does not follow. */
const DEVIATION_COST_PER_M = 8;

/** Compares routes and links with a directed line. */
export class LineMatch {
  private readonly narrow: Corridor;
  private readonly wide: Corridor;
  private readonly maxRepeatedShare: number;

  constructor(
    private readonly projection: Projection,
    { positions, lengthM }: MeasuredLine,
  ) {
    const points = projection.projectPositions(positions);
    this.narrow = new Corridor(points, NARROW_RADIUS_M);
    this.wide = new Corridor(
      points,
      clamp(WIDE_RADIUS_SHARE * lengthM, NARROW_RADIUS_M, MAX_WIDE_RADIUS_M),
    );
    this.maxRepeatedShare =
      new Corridor(points, SAME_STREET_DISTANCE_M).getRepeatedShare() +
      MAX_ADDED_REPEATED_SHARE;
  }

  /** Detours around one-way streets can add up to a route in the opposite direction. */
  hasSameDirection({ positions }: MeasuredLine): boolean {
    const [followingShare, opposingShare] = [
      positions,
      positions.toReversed(),
    ].map((line) =>
      this.narrow.getFollowingShare(this.projection.projectPositions(line)),
    );
    return followingShare - opposingShare >= MIN_NET_FOLLOWING_SHARE;
  }

  /** Returns whether each line mostly lies along the other, without many more repeats. */
  hasSameCourse({ positions }: MeasuredLine): boolean {
    const { wide } = this;
    const points = this.projection.projectPositions(positions);
    return (
      wide.getFollowingShare(points) >= MIN_COMMON_SHARE &&
      wide.getOverlapShare(new Corridor(points, wide.radiusM)) >=
        MIN_COMMON_SHARE &&
      new Corridor(points, SAME_STREET_DISTANCE_M).getRepeatedShare() <=
        this.maxRepeatedShare
    );
  }

  /** Raises the cost of each link by the part of it that leaves the line or opposes it. */
  penalizeDeviations(network: SearchNetwork): void {
    const { narrow, wide } = this;
    const { linkCosts, linkHeads, chainLengthsM } = network;
    const deviations = new Float32Array(linkHeads.length).fill(2);
    const nearLinks = findLinksWithin(network, (x, y) =>
      wide.containsPoint(x, y),
    );
    for (const link of nearLinks.concat(reverseLinks(nearLinks))) {
      const points = getLinkPoints(network, [link]);
      deviations[link] -=
        narrow.getFollowingShare(points) + wide.getFollowingShare(points);
    }
    deviations.forEach((deviation, link) => {
      linkCosts[link] +=
        DEVIATION_COST_PER_M * deviation * chainLengthsM[link >> 1];
    });
    // The two directions of a link now differ in cost, as they do on a one-way street.
    network.hasOneways = true;
  }
}
