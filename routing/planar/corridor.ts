import { type Points, samplePoints } from "./lines";

const SAMPLES_PER_RADIUS = 1.5;
/** Samples that are at most this many apart along a loop are neighbours, not repeats. */
const NEIGHBOR_SAMPLE_COUNT = 6;
const NO_SAMPLE = -1;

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
    private readonly radiusM: number,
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
          deltaX * deltaX + deltaY * deltaY <= radiusM * radiusM
        ) {
          return true;
        }
      }
    }
    return false;
  }

  /** Returns the share of this line that lies in `other`, from every `stride`-th sample. */
  getOverlapShare(other: Corridor, stride = 1): number {
    const { samples, sampleCount } = this;
    let count = 0;
    for (let sample = 0; sample < sampleCount; sample += stride) {
      if (other.containsPoint(samples[2 * sample], samples[2 * sample + 1])) {
        count++;
      }
    }
    return count / Math.ceil(sampleCount / stride);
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
