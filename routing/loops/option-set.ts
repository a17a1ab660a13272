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
import { SelectedLoop } from "./selected-loop";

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
/** The wide corridor takes a spur of this length for a bend. */
const HIDDEN_SPUR_M = 50;
/** With this overlap by links, parallel ways often take a loop beyond the limit. */
const MIN_SUSPECT_OVERLAP_SHARE = 0.4;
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
  private readonly corridorRadiusM: number;

  /** Candidates cache their overlap with one set, so a new set invalidates the previous one. */
  constructor(
    readonly search: LoopSearch,
    readonly maxRepeatedShare: number,
    readonly selected: SelectedLoop[] = [],
  ) {
    this.corridorRadiusM = clamp(
      CORRIDOR_RADIUS_SHARE * search.targetM,
      MIN_CORRIDOR_RADIUS_M,
      MAX_CORRIDOR_RADIUS_M,
    );
    for (const loop of search.candidates) {
      loop.overlapShare = loop.ratedOptionCount = loop.measuredOptionCount = 0;
    }
  }

  addLoop(loop: Loop): void {
    this.selected.push(
      new SelectedLoop(this.search, loop, this.getCorridor(loop)),
    );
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
    const validEstimates: RatedLoop[] = [];
    for (const loop of candidates) {
      const estimate = this.rateLoop(loop);
      if (estimate.isValid) validEstimates.push(estimate);
      else if (!best || estimate.score < best.score) best = estimate;
    }
    for (const estimate of validEstimates.sort((a, b) => a.score - b.score)) {
      if (best && estimate.score >= best.score - MIN_SCORE_GAIN) break;
      const rated = this.measureLoop(estimate.loop);
      if (!best || rated.score < best.score) best = rated;
    }
    return best;
  }

  /**
   * Rates `loop` by its geometry, which also finds repeats and overlaps on parallel ways.
   * The cheapest measures come first, and an invalid loop skips the rest.
   */
  measureLoop(loop: Loop): RatedLoop {
    for (const option of this.selected) {
      if (option.estimateOverlapShare(loop) > MIN_SUSPECT_OVERLAP_SHARE) {
        loop.overlapShare = Math.max(
          loop.overlapShare,
          option.measureOverlapShare(loop),
        );
      }
    }
    const isValid = (): boolean => this.getViolation(loop) === 0;
    if (!isValid()) return this.rateLoop(loop);
    const corridor = this.getCorridor(loop);
    while (loop.measuredOptionCount < this.selected.length && isValid()) {
      const option = this.selected[loop.measuredOptionCount++];
      let share = corridor.getOverlapShare(
        option.corridor,
        COARSE_SAMPLE_STRIDE,
      );
      // The options are sorted later, so a share near the limit must hold in both directions.
      if (share > MAX_COARSE_OVERLAP_SHARE) {
        share = Math.max(
          option.measureOverlapShare(loop),
          option.corridor.getOverlapShare(corridor),
        );
      }
      loop.overlapShare = Math.max(loop.overlapShare, share);
    }
    if (
      !loop.hasMeasuredRepeats &&
      loop.adjacentShare + HIDDEN_SPUR_M / loop.lengthM >
        this.maxRepeatedShare / 2 &&
      isValid()
    ) {
      loop.hasMeasuredRepeats = true;
      loop.repeatedShare = this.createCorridor(
        loop,
        SAME_STREET_DISTANCE_M,
      ).getRepeatedShare();
    }
    return this.rateLoop(loop);
  }

  private createCorridor({ links }: Loop, radiusM: number): Corridor {
    return new Corridor(getLinkPoints(this.search.network, links), radiusM);
  }

  private getCorridor(loop: Loop): Corridor {
    if (!loop.corridor) {
      loop.corridor = this.createCorridor(loop, this.corridorRadiusM);
      loop.adjacentShare = loop.corridor.getRepeatedShare();
    }
    return loop.corridor;
  }

  private updateOverlapShare(loop: Loop): number {
    while (loop.ratedOptionCount < this.selected.length) {
      loop.overlapShare = Math.max(
        loop.overlapShare,
        this.selected[loop.ratedOptionCount++].estimateOverlapShare(loop),
      );
    }
    return loop.overlapShare;
  }

  /** Returns how far the known measures of `loop` exceed their limits. */
  private getViolation(loop: Loop): number {
    const overlapShare = this.updateOverlapShare(loop);
    const distanceError = getDistanceError(loop.lengthM, this.search.targetM);
    const repeatedShare = Math.max(
      loop.repeatedShare,
      loop.adjacentShare - ADJACENT_ALLOWANCE_SHARE,
    );
    return (
      Math.max(0, distanceError - MAX_DISTANCE_ERROR) +
      Math.max(0, repeatedShare - this.maxRepeatedShare) +
      Math.max(0, overlapShare - MAX_OVERLAP_SHARE) +
      Math.max(0, loop.selfCrossingCount - MAX_SELF_CROSSING_COUNT) *
        VIOLATION_PER_SELF_CROSSING
    );
  }

  private rateLoop(loop: Loop): RatedLoop {
    const violation = this.getViolation(loop);
    const isValid = violation === 0;
    const score = getOwnScore(loop) + getOverlapScore(loop.overlapShare);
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
