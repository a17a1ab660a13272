import { getDistanceM } from "@roundway/core/geo/coordinates";
import type { GeometryStore } from "./geometry-store";
import { getRingAreaM2, isInsideRing } from "./rings";

/** Consecutive node indices. */
type Chain = number[];

const MIN_RING_NODE_COUNT = 4;
/** Rings can touch, so containment is the majority of the vertices at these fractions. */
const CONTAINMENT_SAMPLE_FRACTIONS = [0, 0.2, 0.4, 0.6, 0.8];

/**
 * Joins `chains` into polygons, each an outer ring and its holes. Nesting decides
 * which is which, since member roles are often absent or wrong. A gap, where the
 * extract lacks a member or a node, is closed with a straight line.
 */
export function assemblePolygons(
  chains: Chain[],
  store: GeometryStore,
): Float64Array[][] {
  const joinedChains = joinAtSharedEnds(chains);
  const openChains = joinedChains.filter((chain) => !isClosed(chain));
  return nestRings(
    [...joinedChains.filter(isClosed), ...closeGaps(openChains, store)]
      .filter((chain) => chain.length >= MIN_RING_NODE_COUNT)
      .map((chain) => store.getCoordinates(chain)),
  );
}

export function isClosed(chain: readonly number[]): boolean {
  return chain.length >= MIN_RING_NODE_COUNT && chain[0] === chain.at(-1);
}

function getLastNode(chain: Chain): number {
  return chain[chain.length - 1];
}

function joinAtSharedEnds(chains: Chain[]): Chain[] {
  const chainsByEnd = new Map<number, Chain[]>();
  for (const chain of chains) {
    for (const end of [chain[0], getLastNode(chain)]) {
      chainsByEnd.set(end, [...(chainsByEnd.get(end) ?? []), chain]);
    }
  }
  const unusedChains = new Set(chains.filter((chain) => !isClosed(chain)));

  function extendChain(chain: Chain): Chain {
    while (!isClosed(chain)) {
      const end = getLastNode(chain);
      const next = chainsByEnd
        .get(end)
        ?.find((other) => unusedChains.has(other));
      if (!next) break;
      unusedChains.delete(next);
      chain.push(...(next[0] === end ? next : next.toReversed()).slice(1));
    }
    return chain;
  }

  const joinedChains = chains.filter(isClosed);
  for (const chain of unusedChains) {
    unusedChains.delete(chain);
    joinedChains.push(extendChain(extendChain([...chain]).reverse()));
  }
  return joinedChains;
}

/** Continues each open chain at the nearest free end, until that end is its own start. */
function closeGaps(openChains: Chain[], store: GeometryStore): Chain[] {
  const unusedChains = new Set(openChains);
  const rings: Chain[] = [];
  for (let ring of unusedChains) {
    unusedChains.delete(ring);
    for (;;) {
      const end = store.getPosition(getLastNode(ring));
      let minGapM = getDistanceM(end, store.getPosition(ring[0]));
      let next: { chain: Chain; node: number } | undefined;
      for (const chain of unusedChains) {
        for (const node of [chain[0], getLastNode(chain)]) {
          const gapM = getDistanceM(end, store.getPosition(node));
          if (gapM < minGapM) [minGapM, next] = [gapM, { chain, node }];
        }
      }
      if (!next) break;
      const { chain, node } = next;
      unusedChains.delete(chain);
      ring = ring.concat(chain[0] === node ? chain : chain.toReversed());
    }
    rings.push([...ring, ring[0]]);
  }
  return rings;
}

function nestRings(rings: Float64Array[]): Float64Array[][] {
  const polygons: Float64Array[][] = [];
  const ringsByArea = rings
    .map((ring) => ({ ring, areaM2: getRingAreaM2(ring) }))
    .sort((a, b) => b.areaM2 - a.areaM2);
  for (const { ring } of ringsByArea) {
    const parent = polygons.find(
      (polygon) =>
        containsRing(polygon[0], ring) &&
        !polygon.slice(1).some((hole) => containsRing(hole, ring)),
    );
    if (parent) parent.push(ring);
    else polygons.push([ring]);
  }
  return polygons;
}

function containsRing(outer: Float64Array, inner: Float64Array): boolean {
  const insideCount = CONTAINMENT_SAMPLE_FRACTIONS.filter((fraction) => {
    const offset = 2 * Math.floor((fraction * inner.length) / 2);
    return isInsideRing(inner[offset], inner[offset + 1], outer);
  }).length;
  return insideCount > CONTAINMENT_SAMPLE_FRACTIONS.length / 2;
}
