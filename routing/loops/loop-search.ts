import type { RandomSource } from "@roundway/core/math/random";
import { getTurn } from "../graph/heading";
import { PathTree } from "../network/path-tree";
import { getLinkPoints, type SearchNetwork } from "../network/search-network";
import type { Corridor } from "../planar/corridor";
import { samplePoints } from "../planar/lines";
import { estimateScore, getFaultScore } from "./loop-score";

const MAX_SAMPLE_SPACING_M = 20;

export interface Loop {
  links: number[];
  lengthM: number;
  /** Covers everything but the repeated share and the overlap with other options. */
  baseScore: number;
  selfCrossingCount: number;
  /** The share of repeated links. Near its limit it is measured again, with parallel ways included. */
  repeatedShare: number;
  hasMeasuredRepeats: boolean;
  /** The share that runs within the corridor of an earlier part; 0 until the loop has a `corridor`. */
  adjacentShare: number;
  corridor: Corridor | null;
  /** The largest share that is known to lie on one selected option. */
  overlapShare: number;
  /** How many options the loop has been compared with by links, and how many by geometry. */
  ratedOptionCount: number;
  measuredOptionCount: number;
}

/**
 * The state that the steps of one search share. The network's first anchor is the start.
 * If it has further anchors, each loop must pass one of them.
 */
export class LoopSearch {
  readonly start: number;
  readonly requiredNodes: number[];
  /** Every distinct loop found so far. */
  readonly candidates: Loop[] = [];
  /** Any step may overwrite these. */
  readonly scratchTrees: [PathTree, PathTree];
  readonly scratchCosts: Float32Array;
  private readonly candidateKeys = new Set<number>();
  private readonly chainVisits: Int32Array;
  private readonly nodeVisits: Int32Array;
  private readonly chainSamples = new Map<number, number[]>();
  private visit = 0;

  constructor(
    readonly network: SearchNetwork,
    readonly targetM: number,
    /** Added to each bearing of the circle rule. */
    readonly rotationDeg: number,
    readonly random: RandomSource,
    private readonly deadlineTimeMs: number,
  ) {
    [this.start, ...this.requiredNodes] = network.anchorNodes;
    this.scratchTrees = [new PathTree(network), new PathTree(network)];
    this.scratchCosts = new Float32Array(network.linkCosts.length);
    this.chainVisits = new Int32Array(network.chainLengthsM.length);
    this.nodeVisits = new Int32Array(network.nodeCount);
  }

  isPastDeadline(): boolean {
    return Date.now() >= this.deadlineTimeMs;
  }

  /** Returns the midpoints of equal parts of `chain`. */
  getChainSamples(chain: number): number[] {
    let samples = this.chainSamples.get(chain);
    if (!samples) {
      const lengthM = this.network.chainLengthsM[chain];
      const spacingM = lengthM / Math.ceil(lengthM / MAX_SAMPLE_SPACING_M);
      const points = getLinkPoints(this.network, [2 * chain]);
      samples = samplePoints(points, spacingM, spacingM / 2);
      this.chainSamples.set(chain, samples);
    }
    return samples;
  }

  /** Measures a closed walk and adds it, unless it is known or misses the required nodes. */
  addCandidate(links: number[]): Loop | null {
    const { chainVisits, nodeVisits, requiredNodes } = this;
    const {
      chainLengthsM,
      linkCosts,
      linkAreasM2,
      linkHeads,
      linkHeadings,
      turnCosts,
    } = this.network;
    const visit = ++this.visit;
    let lengthM = 0;
    let cost = 0;
    let areaM2 = 0;
    let repeatedM = 0;
    let uturnCount = 0;
    let selfCrossingCount = 0;
    let key = 0;
    for (let index = 0; index < links.length; index++) {
      const link = links[index];
      const chain = link >> 1;
      lengthM += chainLengthsM[chain];
      cost += linkCosts[link];
      areaM2 += linkAreasM2[link];
      key = (key + hashChain(chain)) & 0x3fffffff;
      if (index > 0) {
        const backLink = links[index - 1] ^ 1;
        cost += turnCosts[getTurn(linkHeadings[backLink], linkHeadings[link])];
        if (link === backLink) uturnCount++;
      }
      if (chainVisits[chain] === visit) repeatedM += chainLengthsM[chain];
      else if (nodeVisits[linkHeads[link]] === visit) selfCrossingCount++;
      chainVisits[chain] = nodeVisits[linkHeads[link]] = visit;
    }
    if (this.candidateKeys.has(key) || cost === Infinity) return null;
    if (
      requiredNodes.length > 0 &&
      !requiredNodes.some((node) => nodeVisits[node] === visit)
    ) {
      return null;
    }
    const loop: Loop = {
      links,
      lengthM,
      baseScore:
        estimateScore(lengthM, cost, areaM2, this.targetM) +
        getFaultScore(uturnCount, selfCrossingCount),
      repeatedShare: repeatedM / lengthM,
      hasMeasuredRepeats: false,
      selfCrossingCount,
      adjacentShare: 0,
      corridor: null,
      overlapShare: 0,
      ratedOptionCount: 0,
      measuredOptionCount: 0,
    };
    this.candidateKeys.add(key);
    this.candidates.push(loop);
    return loop;
  }
}

/** The sum of these hashes identifies a loop in either direction. */
function hashChain(chain: number): number {
  const hash = Math.imul(chain + 1, 0x9e3779b1);
  return Math.imul(hash ^ (hash >>> 15), 0x85ebca6b) >>> 2;
}
