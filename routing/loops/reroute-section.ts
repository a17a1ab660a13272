import { NO_LINK } from "../network/path-tree";
import { penalizeLinks, sumLinks } from "../network/search-network";
import { traceViaPath, visitViaPaths } from "../network/via-paths";
import { BestList } from "./best-list";
import {
  estimateScore,
  MAX_DISTANCE_ERROR,
  OVERLAP_WEIGHT,
  REPEAT_WEIGHT,
} from "./loop-score";
import type { Loop } from "./loop-search";
import type { OptionSet, RatedLoop } from "./option-set";

const REPLACEMENT_COUNT = 5;
/** A valid loop does not improve by moving farther from the target than this. */
const MAX_LENGTHENING_SHARE = 0.01;

/**
 * Replaces the links `[fromIndex, toIndex)` by the via paths that bring the loop nearest to the
 * target while they avoid the rest of the loop and the selected options. `avoidance`
 * multiplies both penalties. Returns the new candidates.
 */
export function rerouteSection(
  options: OptionSet,
  { loop, isValid }: RatedLoop,
  [fromIndex, toIndex]: readonly [number, number],
  avoidance: number,
): Loop[] {
  const { links } = loop;
  const { search } = options;
  const { network, targetM } = search;
  const [outbound, inbound] = search.scratchTrees;
  const before = links.slice(0, fromIndex);
  const after = links.slice(toIndex);
  const keptLinks = before.concat(after);
  const kept = sumLinks(network, keptLinks);
  const maxLoopM = isValid
    ? Math.max(loop.lengthM, targetM) + MAX_LENGTHENING_SHARE * targetM
    : (1 + MAX_DISTANCE_ERROR) * targetM;
  const maxLengthM = maxLoopM - kept.lengthM;

  const costs = network.linkCosts.slice();
  penalizeLinks(network, costs, keptLinks, avoidance * REPEAT_WEIGHT);
  for (const option of options.loops)
    penalizeLinks(
      network,
      costs,
      option.links,
      avoidance * OVERLAP_WEIGHT * 0.5,
    );

  const fromNode = network.linkHeads[links[fromIndex] ^ 1];
  const toNode = network.linkHeads[links[toIndex - 1]];
  outbound.grow({
    root: fromNode,
    rootLink: before.at(-1),
    direction: "outbound",
    costs,
    maxLengthM,
    goal: toNode,
  });
  inbound.grow({
    root: toNode,
    rootLink: after.length > 0 ? after[0] ^ 1 : NO_LINK,
    direction: "inbound",
    costs,
    maxLengthM,
    remainingM: outbound.lengthsM,
  });

  const viaLinks = new BestList<number>(REPLACEMENT_COUNT);
  visitViaPaths(
    outbound,
    inbound,
    maxLengthM,
    ({ link, lengthM, cost, areaM2 }) => {
      viaLinks.addItem(
        link,
        estimateScore(
          kept.lengthM + lengthM,
          kept.cost + cost,
          kept.areaM2 + areaM2,
          targetM,
        ),
      );
    },
  );
  return viaLinks.items.flatMap(
    (link) =>
      search.addCandidate(
        before.concat(traceViaPath(outbound, inbound, link), after),
      ) ?? [],
  );
}
