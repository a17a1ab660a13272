import type { Corridor } from "../planar/corridor";
import type { Loop, LoopSearch } from "./loop-search";

/** An option, with the length of each chain that runs along it. Candidates share most chains, so each is measured once. */
export class SelectedLoop {
  /** 0 until the chain has been measured. */
  private readonly chainOverlapsM: Float32Array;
  private readonly isChainMeasured: Uint8Array;
  private readonly overlappingChains: number[] = [];

  constructor(
    private readonly search: LoopSearch,
    readonly loop: Loop,
    readonly corridor: Corridor,
  ) {
    const chainCount = search.network.chainLengthsM.length;
    this.chainOverlapsM = new Float32Array(chainCount);
    this.isChainMeasured = new Uint8Array(chainCount);
    for (const link of loop.links) {
      if (!this.isChainMeasured[link >> 1]) this.setChainShare(link >> 1, 1);
    }
  }

  /** Returns a lower bound of `measureOverlapShare`, from the chains that have been measured. */
  estimateOverlapShare({ links, lengthM }: Loop): number {
    let overlapM = 0;
    for (const link of links) overlapM += this.chainOverlapsM[link >> 1];
    return overlapM / lengthM;
  }

  /** Returns the share of `other` that lies in this option's corridor. */
  measureOverlapShare(other: Loop): number {
    for (const link of other.links) {
      if (this.isChainMeasured[link >> 1]) continue;
      const samples = this.search.getChainSamples(link >> 1);
      this.setChainShare(link >> 1, this.corridor.getContainedShare(samples));
    }
    return this.estimateOverlapShare(other);
  }

  /** Adds `costPerM` to the parts of links that are known to run along this option. */
  penalizeOverlaps(costs: Float32Array, costPerM: number): void {
    for (const chain of this.overlappingChains) {
      costs[2 * chain] += costPerM * this.chainOverlapsM[chain];
      costs[2 * chain + 1] += costPerM * this.chainOverlapsM[chain];
    }
  }

  private setChainShare(chain: number, share: number): void {
    this.isChainMeasured[chain] = 1;
    this.chainOverlapsM[chain] =
      share * this.search.network.chainLengthsM[chain];
    if (share > 0) this.overlappingChains.push(chain);
  }
}
