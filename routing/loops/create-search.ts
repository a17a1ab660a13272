import type { LatLng } from "@roundway/core/geo/coordinates";
import {
  createRandomSource,
  type RandomSource,
} from "@roundway/core/math/random";
import { type EdgePoint, getEdgePointPosition } from "../graph/edge-geometry";
import type { SnappedPoint } from "../graph/snapping";
import { buildSearchNetwork } from "../network/build-search-network";
import type { SearchNetwork } from "../network/search-network";
import { findLevel, type SubgraphExtent } from "../network/select-subgraph";
import { getNorm } from "../planar/lines";
import type { CostModel } from "../profiles/cost-model";
import { MAX_START_SHIFT_M } from "./enumerate-loops";
import { LoopSearch } from "./loop-search";

export interface LoopQuery {
  costModel: CostModel;
  /** The requested start, before it was snapped. */
  position: LatLng;
  start: SnappedPoint;
  /** If there are any, each loop passes one of them. */
  waypoints: readonly EdgePoint[];
  targetM: number;
  seed: number;
  deadlineTimeMs: number;
}

const DETAILED_NODE_COUNT = 200;
const DETAILED_NODES_PER_WAYPOINT = 80;
const HUBS_PER_LOOP = 10;
const DETAIL_FACTOR = 8;
/**
 * The search area limits the straight-line round trip through a node, as a share of the
 * target. Only in a sparse network, which has few loops, are longer ones worth a search.
 */
const ROUND_TRIP_SHARE = 0.64;
const WAYPOINT_DETOUR_SHARE = 0.25;
const SPARSE_NODE_COUNT = 2000;

/** A seed raises costs by up to this ratio, in patches that have this share of the target as their size. */
const SEED_COST_RATIO = 0.6;
const SEED_PATCH_SHARE = 0.08;
const SEED_GRID_SIZE = 16;

export function getLoopExtent({
  costModel: { graph },
  start,
  waypoints,
  targetM,
}: LoopQuery): SubgraphExtent {
  const [startX, startY, viaX, viaY] = graph.projection.projectPositions(
    [start, waypoints[0] ?? start].map((point) =>
      getEdgePointPosition(graph, point),
    ),
  );
  const viaM = getNorm(viaX - startX, viaY - startY);
  const maxRoundTripM = Math.max(
    ROUND_TRIP_SHARE * targetM,
    2 * viaM + WAYPOINT_DETOUR_SHARE * targetM,
  );
  return {
    detailedNodeCount:
      DETAILED_NODE_COUNT + DETAILED_NODES_PER_WAYPOINT * waypoints.length,
    coarsestLevel: findLevel(targetM / HUBS_PER_LOOP),
    isInside: (x, y, visitIndex) => {
      const roundTripM =
        viaM + getNorm(x - viaX, y - viaY) + getNorm(x - startX, y - startY);
      return (
        roundTripM <= maxRoundTripM ||
        (visitIndex < SPARSE_NODE_COUNT &&
          roundTripM <= targetM + 2 * MAX_START_SHIFT_M)
      );
    },
  };
}

/** Returns the extent for a second search: the backbone holds only the most pleasant ways. */
export function getDetailedLoopExtent(query: LoopQuery): SubgraphExtent {
  const extent = getLoopExtent(query);
  return {
    ...extent,
    detailedNodeCount: extent.detailedNodeCount * DETAIL_FACTOR,
    coarsestLevel: findLevel(query.targetM / HUBS_PER_LOOP / DETAIL_FACTOR),
  };
}

/** Makes random patches of the network less attractive, so that other loops become the best. */
function perturbCosts(
  { linkHeads, linkCosts, nodeX, nodeY }: SearchNetwork,
  patchSizeM: number,
  random: RandomSource,
): void {
  const factors = Float32Array.from(
    { length: SEED_GRID_SIZE ** 2 },
    () => 1 + SEED_COST_RATIO * random(),
  );
  for (let link = 0; link < linkHeads.length; link++) {
    const node = linkHeads[link & ~1];
    const column = Math.floor(nodeX[node] / patchSizeM) & (SEED_GRID_SIZE - 1);
    const row = Math.floor(nodeY[node] / patchSizeM) & (SEED_GRID_SIZE - 1);
    linkCosts[link] *= factors[row * SEED_GRID_SIZE + column];
  }
}

export function createLoopSearch(
  query: LoopQuery,
  extent = getLoopExtent(query),
): LoopSearch {
  const { costModel, start, waypoints, targetM, seed, deadlineTimeMs } = query;
  const network = buildSearchNetwork(costModel, [start, ...waypoints], extent);
  const random = createRandomSource(seed);
  if (seed !== 0) perturbCosts(network, SEED_PATCH_SHARE * targetM, random);
  return new LoopSearch(
    network,
    targetM,
    seed === 0 ? 0 : 360 * random(),
    random,
    deadlineTimeMs,
  );
}
