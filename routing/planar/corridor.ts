import { getNorm, type Points, samplePoints } from "./lines";

const SAMPLES_PER_RADIUS = 1.5;
/** Samples that are at most this many apart along a loop are neighbours, not repeats. */
const NEIGHBOR_SAMPLE_COUNT = 6;
const NO_SAMPLE = -1;
/** Two directions agree if they differ by less than 60°. */
const MIN_DIRECTION_COSINE = 0.5;

/** The points within `radiusM` of a line: the line's samples in a spatial hash table. */
export class Corridor {
  private readonly samples: number[];
  private readonly sampleCount: number;
  /** Each bucket is a linked list in ascending order of sample index. */
  private readonly bucketHeads: Int32Array;
  private readonly nextSamples: Int32Array;
  private readonly cellsPerM: number;

  constructor(
    points: Points,
    readonly radiusM: number,
  ) {
    const samples = samplePoints(points, radiusM / SAMPLES_PER_RADIUS);
    this.samples = samples;
    this.sampleCount = samples.length / 2;
    this.cellsPerM = 1 / (2 * radiusM);
    this.bucketHeads = new Int32Array(
      2 ** Math.ceil(Math.log2(samples.length + 1)),
    ).fill(NO_SAMPLE);
    this.nextSamples = new Int32Array(this.sampleCount);
    for (let sample = this.sampleCount - 1; sample >= 0; sample--) {
      const bucket = this.getBucket(
        Math.floor(samples[2 * sample] * this.cellsPerM),
        Math.floor(samples[2 * sample + 1] * this.cellsPerM),
      );
      this.nextSamples[sample] = this.bucketHeads[bucket];
      this.bucketHeads[bucket] = sample;
    }
  }

  /** Returns whether (x, y) is near one of the samples in `[firstSample, endSample)`. */
  containsPoint(
    x: number,
    y: number,
    firstSample = 0,
    endSample = this.sampleCount,
    acceptsSample?: (sample: number) => boolean,
  ): boolean {
    const { samples, bucketHeads, nextSamples, radiusM, cellsPerM } = this;
    const column = Math.floor((x - radiusM) * cellsPerM);
    const row = Math.floor((y - radiusM) * cellsPerM);
    // A cell is as wide as the search circle, which therefore touches at most 2 × 2 cells.
    for (let corner = 0; corner < 4; corner++) {
      let sample =
        bucketHeads[this.getBucket(column + (corner & 1), row + (corner >> 1))];
      for (
        ;
        sample !== NO_SAMPLE && sample < endSample;
        sample = nextSamples[sample]
      ) {
        const deltaX = samples[2 * sample] - x;
        const deltaY = samples[2 * sample + 1] - y;
        if (
          sample >= firstSample &&
          deltaX * deltaX + deltaY * deltaY <= radiusM * radiusM &&
          (!acceptsSample || acceptsSample(sample))
        ) {
          return true;
        }
      }
    }
    return false;
  }

  /** Returns the share of `points` that lie in this corridor, from every `stride`-th point. */
  getContainedShare(points: Points, stride = 1): number {
    let count = 0;
    for (let index = 0; index < points.length; index += 2 * stride) {
      if (this.containsPoint(points[index], points[index + 1])) count++;
    }
    return count / Math.max(1, Math.ceil(points.length / 2 / stride));
  }

  /** Returns the share of this line that lies in `other`, from every `stride`-th sample. */
  getOverlapShare(other: Corridor, stride = 1): number {
    return other.getContainedShare(this.samples, stride);
  }

  /** Returns the share of the line `points` that lies in this corridor and runs in its direction. */
  getFollowingShare(points: Points): number {
    const { samples, sampleCount, radiusM } = this;
    const steps = samplePoints(points, radiusM / SAMPLES_PER_RADIUS);
    steps.push(points[points.length - 2], points[points.length - 1]);
    let count = 0;
    for (let index = 2; index < steps.length; index += 2) {
      const deltaX = steps[index] - steps[index - 2];
      const deltaY = steps[index + 1] - steps[index - 1];
      const isFollowing = this.containsPoint(
        steps[index] - deltaX / 2,
        steps[index + 1] - deltaY / 2,
        1,
        sampleCount,
        (sample) =>
          deltaX * (samples[2 * sample] - samples[2 * sample - 2]) +
            deltaY * (samples[2 * sample + 1] - samples[2 * sample - 1]) >
          (MIN_DIRECTION_COSINE * getNorm(deltaX, deltaY) * radiusM) /
            SAMPLES_PER_RADIUS,
      );
      if (isFollowing) count++;
    }
    return count / Math.max(1, steps.length / 2 - 1);
  }

  /** Returns the share of this closed line that retraces an earlier part. An out-and-back gives 0.5. */
  getRepeatedShare(): number {
    const { samples, sampleCount } = this;
    const gap = NEIGHBOR_SAMPLE_COUNT;
    let count = 0;
    for (let sample = gap; sample < sampleCount; sample++) {
      const firstSample = sample + gap + 1 - sampleCount;
      if (
        this.containsPoint(
          samples[2 * sample],
          samples[2 * sample + 1],
          firstSample,
          sample - gap,
        )
      ) {
        count++;
      }
    }
    return count / sampleCount;
  }

  private getBucket(column: number, row: number): number {
    return (
      (Math.imul(column, 73_856_093) ^ Math.imul(row, 19_349_663)) &
      (this.bucketHeads.length - 1)
    );
  }
}
