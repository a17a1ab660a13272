import { ROUTE_OPTION_COUNT } from "@roundway/core/schemas/build-request";
import {
  addCircleLoops,
  addLoopsThrough,
  growStartTrees,
  growWaypointTrees,
} from "./circle-loops";
import { addEnumeratedLoops, addNearbyLoops } from "./enumerate-loops";
import { improveLoop, repairCandidates } from "./local-search";
import type { Loop, LoopSearch } from "./loop-search";
import { getOwnScore, OptionSet } from "./option-set";

export const MAX_REPEATED_SHARE = 0.148;
/** Where no true loop fits, a loop at the end of a long approach still beats an out-and-back. */
const FALLBACK_MAX_REPEATED_SHARE = 0.35;
const MAX_ENUMERATED_NODE_COUNT = 150;
const MAX_FIRST_WAYPOINT_COUNT = 2;

function addInitialCandidates(search: LoopSearch): void {
  const trees = growStartTrees(search);
  const { outbound, inbound } = trees;
  if (search.requiredNodes.length === 0) addCircleLoops(search, trees);
  const reachableNodes = search.requiredNodes.filter(
    (node) => outbound.lengthsM[node] + inbound.lengthsM[node] < Infinity,
  );
  for (const node of reachableNodes) addLoopsThrough(search, trees, node, -1);
  for (const node of reachableNodes.slice(0, MAX_FIRST_WAYPOINT_COUNT)) {
    addCircleLoops(search, growWaypointTrees(search, trees, node));
  }
  if (search.network.nodeCount <= MAX_ENUMERATED_NODE_COUNT) {
    addEnumeratedLoops(search);
  }
}

/** Selects the options one at a time, and improves each before it is fixed. */
function selectOptions(search: LoopSearch, maxRepeatedShare: number): Loop[] {
  const options = new OptionSet(search, maxRepeatedShare);
  while (options.loops.length < ROUTE_OPTION_COUNT) {
    let best = options.findBestLoop(search.candidates);
    if (best && !best.isValid) best = repairCandidates(options);
    if (!best) break;
    options.addLoop(improveLoop(options, best).loop);
  }
  return options.loops.sort((a, b) => getOwnScore(a) - getOwnScore(b));
}

/** Returns up to five different loops, best first. */
export function findLoops(search: LoopSearch): Loop[] {
  addInitialCandidates(search);
  const loops = selectOptions(search, MAX_REPEATED_SHARE);
  if (loops.length > 0) return loops;
  addNearbyLoops(search);
  const nearbyLoops = selectOptions(search, MAX_REPEATED_SHARE);
  return nearbyLoops.length > 0
    ? nearbyLoops
    : selectOptions(search, FALLBACK_MAX_REPEATED_SHARE);
}
