/** Random walks find the loops that least-cost paths miss, such as two blocks in a figure of eight. */
import { NO_LINK } from "../network/path-tree";
import { MAX_DISTANCE_ERROR } from "./loop-score";
import type { LoopSearch } from "./loop-search";

/** Adds closed walks of the target length. Each step keeps the start within reach. */
export function addRandomLoops(
  search: LoopSearch,
  maxRepeatedShare: number,
  walkCount: number,
): void {
  const { network, start, targetM, random } = search;
  const { nodeLinkOffsets, nodeLinks, linkHeads, linkCosts, chainLengthsM } =
    network;
  const maxLengthM = (1 + MAX_DISTANCE_ERROR) * targetM;
  const { lengthsM: returnLengthsM } = search.scratchTrees[0].grow({
    root: start,
    direction: "inbound",
    costs: linkCosts.map((cost, link) =>
      cost < Infinity ? chainLengthsM[link >> 1] : cost,
    ),
    maxLengthM,
  });
  const chainWalks = new Int32Array(chainLengthsM.length);
  for (let walk = 1; walk <= walkCount; walk++) {
    const links: number[] = [];
    let node = start;
    let link = NO_LINK;
    let lengthM = 0;
    let repeatableM = maxRepeatedShare * maxLengthM;
    do {
      const backLink = link ^ 1;
      let choiceCount = 0;
      link = NO_LINK;
      for (
        let slot = nodeLinkOffsets[node];
        slot < nodeLinkOffsets[node + 1];
        slot++
      ) {
        const next = nodeLinks[slot];
        const chainM = chainLengthsM[next >> 1];
        if (
          next !== backLink &&
          linkCosts[next] < Infinity &&
          lengthM + chainM + returnLengthsM[linkHeads[next]] <= maxLengthM &&
          (chainWalks[next >> 1] !== walk || chainM <= repeatableM) &&
          random() * ++choiceCount < 1
        ) {
          link = next;
        }
      }
      if (link === NO_LINK) break;
      if (chainWalks[link >> 1] === walk)
        repeatableM -= chainLengthsM[link >> 1];
      chainWalks[link >> 1] = walk;
      lengthM += chainLengthsM[link >> 1];
      node = linkHeads[link];
      links.push(link);
    } while (node !== start || lengthM < (1 - MAX_DISTANCE_ERROR) * targetM);
    if (link !== NO_LINK) search.addCandidate(links);
  }
}
