import { getDistanceM } from "@roundway/core/geo/coordinates";
import { assertBeforeDeadline } from "../deadline";
import { type EdgePoint, getEdgePointPosition } from "../graph/edge-geometry";
import { getNorm } from "../planar/lines";
import type { CostModel } from "../profiles/cost-model";
import { buildSearchNetwork } from "./build-search-network";
import type { SearchNetwork } from "./search-network";
import { findLevel, type SubgraphExtent } from "./select-subgraph";

const DETAILED_NODES_PER_ANCHOR = 400;
const HUBS_PER_LEG = 8;
/** The first search area of a leg is the ellipse that allows this detour. */
const DETOUR_RATIO = 1.2;
const DETOUR_M = 800;
/** A network of this size is searched whole, however far it extends. */
const SPARSE_NODE_COUNT = 5000;

interface Tour {
  network: SearchNetwork;
  /** Leg `i` starts at anchor `i`. */
  legs: number[][];
}

function isWithinDetour(
  points: Float64Array,
  legLengthsM: readonly number[],
  x: number,
  y: number,
): boolean {
  let toM = getNorm(x - points[0], y - points[1]);
  for (let leg = legLengthsM.length - 1; leg >= 0; leg--) {
    const fromM = getNorm(x - points[2 * leg], y - points[2 * leg + 1]);
    if (fromM + toM <= DETOUR_RATIO * legLengthsM[leg] + DETOUR_M) return true;
    toM = fromM;
  }
  return false;
}

/** Calls `findLegs` on ever larger networks until it connects `anchors`, which must share a component. */
export function connectAnchors(
  costModel: CostModel,
  anchors: readonly EdgePoint[],
  deadlineTimeMs: number,
  findLegs: (network: SearchNetwork) => number[][] | null,
): Tour {
  const { graph } = costModel;
  const positions = anchors.map((anchor) =>
    getEdgePointPosition(graph, anchor),
  );
  const points = graph.projection.projectPositions(positions);
  const legLengthsM = positions.map((position, index) =>
    getDistanceM(position, positions[(index + 1) % positions.length]),
  );
  const narrowExtent: SubgraphExtent = {
    detailedNodeCount: DETAILED_NODES_PER_ANCHOR * anchors.length,
    coarsestLevel: findLevel(Math.max(...legLengthsM) / HUBS_PER_LEG),
    isInside: (x, y, visitIndex) =>
      visitIndex < SPARSE_NODE_COUNT ||
      isWithinDetour(points, legLengthsM, x, y),
  };
  const unboundedExtent = { ...narrowExtent, isInside: (): boolean => true };
  for (const extent of [
    narrowExtent,
    unboundedExtent,
    { ...unboundedExtent, coarsestLevel: 0 },
  ]) {
    const network = buildSearchNetwork(costModel, anchors, extent);
    const legs = findLegs(network);
    if (legs) return { network, legs };
    assertBeforeDeadline(deadlineTimeMs);
  }
  throw new RangeError("anchors must lie in one strongly connected component");
}
