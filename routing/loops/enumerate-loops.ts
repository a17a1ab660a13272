import { reverseLinks } from "../network/search-network";
import { getNorm } from "../planar/lines";
import { getDistanceError, MAX_DISTANCE_ERROR } from "./loop-score";
import type { LoopSearch } from "./loop-search";

const MAX_STEP_COUNT = 20_000;
const MAX_LOOP_COUNT = 100;
const NOT_ON_PATH = -1;

/**
 * Adds the simple cycles of the target length by depth-first search, including those that
 * are reached from the start over a path that is then retraced. This is exhaustive on the
 * small networks where a circle's waypoints have too few junctions to choose from.
 */
export function addEnumeratedLoops(search: LoopSearch): void {
  const { network, start, targetM } = search;
  const {
    nodeLinkOffsets,
    nodeLinks,
    nodeX,
    nodeY,
    linkHeads,
    linkCosts,
    chainLengthsM,
  } = network;
  const maxLengthM = (1 + MAX_DISTANCE_ERROR) * targetM;
  const links: number[] = [];
  const depths = new Int32Array(network.nodeCount).fill(NOT_ON_PATH);
  const distancesM = new Float64Array(network.nodeCount);
  let stepCount = 0;
  let loopCount = 0;

  function visitNode(node: number, distanceM: number): void {
    if (++stepCount > MAX_STEP_COUNT || loopCount >= MAX_LOOP_COUNT) return;
    depths[node] = links.length;
    distancesM[node] = distanceM;
    for (
      let slot = nodeLinkOffsets[node];
      slot < nodeLinkOffsets[node + 1];
      slot++
    ) {
      const link = nodeLinks[slot];
      if (linkCosts[link] === Infinity || (link ^ 1) === links.at(-1)) continue;
      const head = linkHeads[link];
      const headDistanceM = distanceM + chainLengthsM[link >> 1];
      if (
        headDistanceM +
          getNorm(nodeX[head] - nodeX[start], nodeY[head] - nodeY[start]) >
        maxLengthM
      )
        continue;
      links.push(link);
      if (depths[head] === NOT_ON_PATH) {
        visitNode(head, headDistanceM);
      } else if (
        getDistanceError(headDistanceM + distancesM[head], targetM) <=
        MAX_DISTANCE_ERROR
      ) {
        if (
          search.addCandidate(
            links.concat(reverseLinks(links.slice(0, depths[head]))),
          )
        )
          loopCount++;
      }
      links.pop();
    }
    depths[node] = NOT_ON_PATH;
  }

  visitNode(start, 0);
}
