/** Routes legally along a line, through guide points on it. */
import {
  getPositionAt,
  type MeasuredLine,
  sliceLine,
} from "@roundway/core/geo/measured-line";
import type { Route } from "@roundway/core/schemas/route";
import { projectOnLine } from "../graph/edge-geometry";
import { type SnappedPoint, snapPosition } from "../graph/snapping";
import { buildSearchNetwork } from "../network/build-search-network";
import { findLinksWithin, routeLegs, trimSpur } from "../network/route-legs";
import { scaleLinks, type SearchNetwork } from "../network/search-network";
import { Corridor } from "../planar/corridor";
import { isTwoWay } from "../profiles/attributes";
import type { CostModel } from "../profiles/cost-model";
import { MAX_WIDE_RADIUS_M, NARROW_RADIUS_M } from "./line-match";

const MIN_GUIDE_SPACING_M = 200;
const ON_LINE_DISTANCE_M = 3;
/** Each of these corridors around the line lowers the cost of the links inside it. */
const CORRIDOR_RADII_M = [NARROW_RADIUS_M, MAX_WIDE_RADIUS_M];
const CORRIDOR_COST_FACTOR = 0.6;
const SEARCH_RADIUS_M = 600;
const SPARSE_NODE_COUNT = 5000;

export interface GuidedWalk {
  /** Its anchors are the start and the route's waypoints. */
  network: SearchNetwork;
  /** Empty if the network does not connect the guides. */
  links: number[];
}

interface Guide {
  point: SnappedPoint;
  distanceM: number;
  /** The start, a tap or a landmark, which the route must reach even at the end of a spur. */
  isRequired: boolean;
}

/** Returns the required points, and up to `guideCount` further points on two-way edges. */
function listGuides(
  { graph, profile }: CostModel,
  line: MeasuredLine,
  route: Route,
  guideCount: number,
): Guide[] | null {
  const findGuide = (distanceM: number, isRequired: boolean): Guide[] => {
    const point = snapPosition(graph, getPositionAt(line, distanceM), {
      profile,
      radiusM: ON_LINE_DISTANCE_M,
      getPenaltyM: (edge) =>
        isRequired || isTwoWay(graph.edgeAttributes[edge], profile)
          ? 0
          : Infinity,
    });
    return point ? [{ point, distanceM, isRequired }] : [];
  };
  const requiredDistancesM = [
    0,
    ...route.waypoints.map(
      (waypoint) => projectOnLine(graph, line, waypoint).offsetM,
    ),
  ];
  const guides = requiredDistancesM.flatMap((distanceM) =>
    findGuide(distanceM, true),
  );
  if (guides.length < requiredDistancesM.length) return null;
  const spacingM = Math.max(
    MIN_GUIDE_SPACING_M,
    line.lengthM / (guideCount + 1),
  );
  for (
    let distanceM = spacingM;
    distanceM < line.lengthM - spacingM / 2;
    distanceM += spacingM
  ) {
    guides.push(...findGuide(distanceM, false));
  }
  return guides.sort((a, b) => a.distanceM - b.distanceM);
}

/** Returns `null` if the start or a waypoint of `route` is not on the network. */
export function followLine(
  costModel: CostModel,
  line: MeasuredLine,
  route: Route,
  guideCount: number,
): GuidedWalk | null {
  const guides = listGuides(costModel, line, route, guideCount);
  if (!guides) return null;
  const { graph } = costModel;
  const searchArea = new Corridor(
    graph.projection.projectPositions(line.positions),
    SEARCH_RADIUS_M,
  );
  const network = buildSearchNetwork(
    costModel,
    guides.map(({ point }) => point),
    {
      detailedNodeCount: 0,
      coarsestLevel: 0,
      isInside: (x, y, visitIndex) =>
        visitIndex < SPARSE_NODE_COUNT || searchArea.containsPoint(x, y),
    },
  );
  const legs = routeLegs(network, ({ length: index }) => {
    const section = sliceLine(
      line,
      guides[index].distanceM,
      guides[index + 1]?.distanceM ?? line.lengthM,
    );
    const costs = network.linkCosts.slice();
    for (const radiusM of CORRIDOR_RADII_M) {
      const corridor = new Corridor(
        graph.projection.projectPositions(section),
        radiusM,
      );
      scaleLinks(
        costs,
        findLinksWithin(network, (x, y) => corridor.containsPoint(x, y)),
        CORRIDOR_COST_FACTOR,
      );
    }
    return costs;
  });
  legs?.forEach((leg, index) => {
    if (!guides[index].isRequired) {
      trimSpur(network, legs[index - 1], leg, Infinity);
    }
  });
  const anchorNodes = network.anchorNodes.filter(
    (_, index) => guides[index].isRequired,
  );
  return { network: { ...network, anchorNodes }, links: legs?.flat() ?? [] };
}
