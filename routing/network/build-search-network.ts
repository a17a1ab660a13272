import type { EdgePoint } from "../graph/edge-geometry";
import type { CostModel } from "../profiles/cost-model";
import { contractSubgraph } from "./contract-subgraph";
import type { SearchNetwork } from "./search-network";
import { selectSubgraph, type SubgraphExtent } from "./select-subgraph";
import { removeDeadEnds } from "./subgraph";

/** Builds the network around `anchors`, without the dead ends that hold no anchor. */
export function buildSearchNetwork(
  costModel: CostModel,
  anchors: readonly EdgePoint[],
  extent: SubgraphExtent,
): SearchNetwork {
  const subgraph = selectSubgraph(
    costModel.graph,
    costModel.profile,
    anchors,
    extent,
  );
  removeDeadEnds(
    subgraph,
    anchors.map(({ edge }) => edge),
  );
  return contractSubgraph(subgraph, anchors, costModel);
}
