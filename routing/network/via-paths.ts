/**
 * A via path joins the roots of two trees through one link: along the outbound tree to
 * the link, then along the inbound tree. Two trees give thousands of them, and the
 * length, cost and area of each are known without tracing it.
 */
import { getTurn } from "../graph/heading";
import type { PathTree } from "./path-tree";
import type { PathSums } from "./search-network";

export interface ViaPath extends PathSums {
  link: number;
}

/** Visits each distinct via path that does not turn back on itself. The argument is reused between calls. */
export function visitViaPaths(
  outbound: PathTree,
  inbound: PathTree,
  maxLengthM: number,
  visitPath: (path: Readonly<ViaPath>) => void,
): void {
  const {
    nodeLinkOffsets,
    nodeLinks,
    linkHeads,
    linkHeadings,
    linkAreasM2,
    chainLengthsM,
    turnCosts,
  } = outbound.network;
  const linkCosts = outbound.linkCosts;
  const path: ViaPath = { link: 0, lengthM: NaN, cost: NaN, areaM2: NaN };
  const { reachedNodes, reachedCount } =
    inbound.reachedCount < outbound.reachedCount ? inbound : outbound;
  for (let index = 0; index < reachedCount; index++) {
    const tail = reachedNodes[index];
    const backLink = outbound.parentLinks[tail] ^ 1;
    const endSlot = nodeLinkOffsets[tail + 1];
    for (let slot = nodeLinkOffsets[tail]; slot < endSlot; slot++) {
      const link = nodeLinks[slot];
      const head = linkHeads[link];
      const nextLink = inbound.parentLinks[head] ^ 1;
      if (link === backLink || (link ^ 1) === nextLink) continue;
      // A link of the outbound tree gives the same path as the link that follows it.
      if (link === outbound.parentLinks[head] && head !== inbound.root) {
        continue;
      }
      const lengthM =
        outbound.lengthsM[tail] +
        chainLengthsM[link >> 1] +
        inbound.lengthsM[head];
      let cost = outbound.costs[tail] + linkCosts[link] + inbound.costs[head];
      if (lengthM > maxLengthM || cost === Infinity) continue;
      if (backLink >= 0) {
        cost += turnCosts[getTurn(linkHeadings[backLink], linkHeadings[link])];
      }
      if (nextLink >= 0) {
        cost +=
          turnCosts[getTurn(linkHeadings[link ^ 1], linkHeadings[nextLink])];
      }
      path.link = link;
      path.lengthM = lengthM;
      path.cost = cost;
      path.areaM2 =
        outbound.areasM2[tail] + linkAreasM2[link] - inbound.areasM2[head];
      visitPath(path);
    }
  }
}

export function traceViaPath(
  outbound: PathTree,
  inbound: PathTree,
  link: number,
): number[] {
  const { linkHeads } = outbound.network;
  return outbound
    .getLinksFromRoot(linkHeads[link ^ 1])
    .concat(link, inbound.getLinksToRoot(linkHeads[link]));
}
