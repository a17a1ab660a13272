/** Exhaustive search for small networks, where a circle's waypoints have few junctions to choose from. */
import { reverseLinks } from "../network/search-network";
import { getNorm } from "../planar/lines";
import { getDistanceError, MAX_DISTANCE_ERROR } from "./loop-score";
import type { LoopSearch } from "./loop-search";

const MAX_STEP_COUNT = 20_000;
const MAX_LOOP_COUNT = 100;
export const MAX_START_SHIFT_M = 90;
const NOT_ON_PATH = -1;

/** A path from the start whose last link ends on the path, after its first `approachLinkCount` links. */
interface Cycle {
  links: readonly number[];
  approachLinkCount: number;
  approachM: number;
  cycleM: number;
}

/** Finds cycles by depth-first search, and adds the closed walks that `getWalk` makes of them. */
function addCycles(
  search: LoopSearch,
  maxLengthM: number,
  getWalk: (cycle: Cycle) => number[] | null,
): void {
  const { network, start } = search;
  const {
    nodeLinkOffsets,
    nodeLinks,
    nodeX,
    nodeY,
    linkHeads,
    linkCosts,
    chainLengthsM,
  } = network;
  const links: number[] = [];
  const depths = new Int32Array(network.nodeCount).fill(NOT_ON_PATH);
  const distancesM = new Float64Array(network.nodeCount);
  let stepCount = 0;
  let loopCount = 0;

  function visitNode(node: number, distanceM: number): void {
    if (++stepCount > MAX_STEP_COUNT || loopCount >= MAX_LOOP_COUNT) return;
    const lastLink = links.at(-1);
    depths[node] = links.length;
    distancesM[node] = distanceM;
    for (
      let slot = nodeLinkOffsets[node];
      slot < nodeLinkOffsets[node + 1];
      slot++
    ) {
      const link = nodeLinks[slot];
      if (linkCosts[link] === Infinity || (link ^ 1) === lastLink) continue;
      const head = linkHeads[link];
      const headDistanceM = distanceM + chainLengthsM[link >> 1];
      const returnM = getNorm(
        nodeX[head] - nodeX[start],
        nodeY[head] - nodeY[start],
      );
      if (headDistanceM + returnM > maxLengthM) continue;
      links.push(link);
      if (depths[head] === NOT_ON_PATH) {
        visitNode(head, headDistanceM);
      } else {
        const approachM = distancesM[head];
        const walk = getWalk({
          links,
          approachLinkCount: depths[head],
          approachM,
          cycleM: headDistanceM - approachM,
        });
        if (walk && search.addCandidate(walk)) loopCount++;
      }
      links.pop();
    }
    depths[node] = NOT_ON_PATH;
  }

  visitNode(start, 0);
}

/** Adds the cycles that have the target length together with the way to them and back. */
export function addEnumeratedLoops(search: LoopSearch): void {
  const { targetM } = search;
  addCycles(
    search,
    (1 + MAX_DISTANCE_ERROR) * targetM,
    ({ links, approachLinkCount, approachM, cycleM }) =>
      getDistanceError(cycleM + 2 * approachM, targetM) <= MAX_DISTANCE_ERROR
        ? links.concat(reverseLinks(links.slice(0, approachLinkCount)))
        : null,
  );
}

/** Adds the cycles of the target length that begin a short walk from the start. */
export function addNearbyLoops(search: LoopSearch): void {
  const { targetM } = search;
  addCycles(
    search,
    (1 + MAX_DISTANCE_ERROR) * targetM + 2 * MAX_START_SHIFT_M,
    ({ links, approachLinkCount, approachM, cycleM }) =>
      approachM <= MAX_START_SHIFT_M &&
      getDistanceError(cycleM, targetM) <= MAX_DISTANCE_ERROR
        ? links.slice(approachLinkCount)
        : null,
  );
}
