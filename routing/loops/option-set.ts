import { clamp } from "@roundway/core/math/numbers";
import { getLinkPoints } from "../network/search-network";
import { Corridor } from "../planar/corridor";
import {
  getDistanceError,
  getOverlapScore,
  MAX_DISTANCE_ERROR,
  MAX_OVERLAP_SHARE,
  REPEAT_WEIGHT,
  SAME_STREET_DISTANCE_M,
} from "./loop-score";
import type { Loop, LoopSearch } from "./loop-search";

/** Ranks every invalid loop behind every valid one, and by its distance from validity. */
const INVALID_SCORE = 1000;
const VIOLATION_WEIGHT = 40;
/** A figure of eight is a loop, but a line that crosses itself more often is hard to follow. */
const MAX_SELF_CROSSING_COUNT = 3;
const VIOLATION_PER_SELF_CROSSING = 0.02;
/** A candidate that can win by no more than this is not worth measuring. */
const MIN_SCORE_GAIN = 0.03;
/** Options are compared in a corridor that spans an avenue, unless the loops are very short. */
const MAX_CORRIDOR_RADIUS_M = 33;
const MIN_CORRIDOR_RADIUS_M = 24;
const CORRIDOR_RADIUS_SHARE = 0.016;
/** How much more of a loop may run beside itself, as on switchbacks, than may repeat itself. */
const ADJACENT_ALLOWANCE_SHARE = 0.1;
/** An overlap is first measured on a subset of the samples, which suffices far from its limit. */
const COARSE_SAMPLE_STRIDE = 3;
const MAX_COARSE_OVERLAP_SHARE = 0.5;

export interface RatedLoop {
  loop: Loop;
  score: number;
  isValid: boolean;
}

/** The loops that have been selected, and the rating of a candidate as the next one. */
export class OptionSet {
  readonly loops: Loop[] = [];
  /** Bit `i` is set on the chains of `loops[i]`. */
  private readonly chainMasks: Uint8Array;

  constructor(
    readonly search: LoopSearch,
    private readonly maxRepeatedShare: number,
  ) {
    this.chainMasks = new Uint8Array(search.network.chainLengthsM.length);
  }

  addLoop(loop: Loop): void {
    for (const link of loop.links) {
      this.chainMasks[link >> 1] |= 1 << this.loops.length;
    }
    this.loops.push(loop);
  }

  /** Rates `candidates` without measuring any further geometry, best first. */
  rankLoops(candidates: readonly Loop[]): RatedLoop[] {
    return candidates
      .map((loop) => this.rateLoop(loop))
      .sort((a, b) => a.score - b.score);
  }

  /**
   * Returns the best of `candidates` and `incumbent`. A rating by links is a lower bound
   * of the rating by geometry, so only the first few candidates have to be measured.
   */
  findBestLoop(
    candidates: readonly Loop[],
    incumbent: RatedLoop | null = null,
  ): RatedLoop | null {
    let best = incumbent;
    for (const estimate of this.rankLoops(candidates)) {
      if (best && estimate.score >= best.score - MIN_SCORE_GAIN) break;
      const rated = estimate.isValid
        ? this.measureLoop(estimate.loop)
        : estimate;
      if (!best || rated.score < best.score) best = rated;
    }
    return best;
  }

  /** Rates `loop` by its geometry, which also finds repeats and overlaps on parallel ways. */
  measureLoop(loop: Loop): RatedLoop {
    const corridor = this.getCorridor(loop);
    while (loop.measuredOptionCount < this.loops.length) {
      const other = this.getCorridor(this.loops[loop.measuredOptionCount++]);
      let share = corridor.getOverlapShare(other, COARSE_SAMPLE_STRIDE);
      // The options are sorted later, so a share near the limit must hold in both directions.
      if (share > MAX_COARSE_OVERLAP_SHARE) {
        share = Math.max(
          corridor.getOverlapShare(other),
          other.getOverlapShare(corridor),
        );
      }
      loop.overlapShare = Math.max(loop.overlapShare, share);
    }
    return this.rateLoop(loop);
  }

  private getCorridor(loop: Loop): Corridor {
    if (!loop.corridor) {
      const { network, targetM } = this.search;
      const points = getLinkPoints(network, loop.links);
      const radiusM = clamp(
        CORRIDOR_RADIUS_SHARE * targetM,
        MIN_CORRIDOR_RADIUS_M,
        MAX_CORRIDOR_RADIUS_M,
      );
      loop.corridor = new Corridor(points, radiusM);
      loop.adjacentShare = loop.corridor.getRepeatedShare();
      if (loop.adjacentShare > this.maxRepeatedShare / 2) {
        loop.repeatedShare = new Corridor(
          points,
          SAME_STREET_DISTANCE_M,
        ).getRepeatedShare();
      }
    }
    return loop.corridor;
  }

  private updateOverlapShare(loop: Loop): number {
    const { chainLengthsM } = this.search.network;
    while (loop.ratedOptionCount < this.loops.length) {
      const optionMask = 1 << loop.ratedOptionCount++;
      let sharedM = 0;
      for (const link of loop.links) {
        if (this.chainMasks[link >> 1] & optionMask) {
          sharedM += chainLengthsM[link >> 1];
        }
      }
      loop.overlapShare = Math.max(loop.overlapShare, sharedM / loop.lengthM);
    }
    return loop.overlapShare;
  }

  private rateLoop(loop: Loop): RatedLoop {
    const overlapShare = this.updateOverlapShare(loop);
    const distanceError = getDistanceError(loop.lengthM, this.search.targetM);
    const repeatedShare = Math.max(
      loop.repeatedShare,
      loop.adjacentShare - ADJACENT_ALLOWANCE_SHARE,
    );
    const violation =
      Math.max(0, distanceError - MAX_DISTANCE_ERROR) +
      Math.max(0, repeatedShare - this.maxRepeatedShare) +
      Math.max(0, overlapShare - MAX_OVERLAP_SHARE) +
      Math.max(0, loop.selfCrossingCount - MAX_SELF_CROSSING_COUNT) *
        VIOLATION_PER_SELF_CROSSING;
    const isValid = violation === 0;
    const score = getOwnScore(loop) + getOverlapScore(overlapShare);
    return {
      loop,
      isValid,
      score: isValid
        ? score
        : score + INVALID_SCORE + VIOLATION_WEIGHT * violation,
    };
  }
}

/** Scores a loop regardless of the other options. */
export function getOwnScore({
  baseScore,
  repeatedShare,
  adjacentShare,
}: Loop): number {
  return baseScore + REPEAT_WEIGHT * Math.max(repeatedShare, adjacentShare);
}
