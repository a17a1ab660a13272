import {
  getPositionAt,
  measureLine,
  type MeasuredLine,
  sliceLine,
} from "@roundway/core/geo/measured-line";
import { decodePolyline } from "@roundway/core/geo/polyline";
import { reverseRoute } from "@roundway/core/routes/reverse-route";
import type { Route } from "@roundway/core/schemas/route";
import { assertBeforeDeadline } from "../deadline";
import { projectOnLine } from "../graph/edge-geometry";
import type { Graph } from "../graph/graph";
import { type SnappedPoint, snapPosition } from "../graph/snapping";
import { getDistanceError, MAX_DISTANCE_ERROR } from "../loops/loop-score";
import { buildSearchNetwork } from "../network/build-search-network";
import { findLinksWithin, routeLegs, trimSpur } from "../network/route-legs";
import { expandLinks, scaleLinks } from "../network/search-network";
import { Corridor } from "../planar/corridor";
import { isTwoWay } from "../profiles/attributes";
import { CostModel } from "../profiles/cost-model";
import { describePath } from "../route/describe-path";
import { type TracedPath, tracePath } from "../route/traced-path";
import { RoutingError } from "../routing-error";

const COMFORT_WEIGHT = 0.5;
/** The new route passes guide points on the old line. Fewer of them allow a shorter route. */
const GUIDE_COUNTS = [16, 24, 12, 9, 6, 4, 2];
const MIN_GUIDE_SPACING_M = 200;
const ON_LINE_DISTANCE_M = 3;
/** Each of these corridors around the old line lowers the cost of the links inside it. */
const CORRIDOR_RADII_M = [30, 250];
const CORRIDOR_COST_FACTOR = 0.6;
/** A Snap route has no target, but one that changes more than this is another route. */
const MAX_SNAP_DISTANCE_CHANGE = 0.5;
const SEARCH_RADIUS_M = 600;
const SPARSE_NODE_COUNT = 5000;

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

function followLine(
  costModel: CostModel,
  line: MeasuredLine,
  guides: readonly Guide[],
): TracedPath | null {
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
  if (!legs) return null;
  legs.forEach((leg, index) => {
    if (!guides[index].isRequired) {
      trimSpur(network, legs[index - 1], leg, Infinity);
    }
  });
  const links = legs.flat();
  return links.length > 0
    ? tracePath(graph, expandLinks(network, links))
    : null;
}

/** Returns `route` in the opposite direction, with legal detours around its one-way streets. */
export function rerouteReversed(
  graph: Graph,
  route: Route,
  deadlineTimeMs = Infinity,
): Route {
  const line = measureLine(decodePolyline(route.polyline).reverse());
  if (
    getDistanceError(line.lengthM, route.actualKm * 1000) > MAX_DISTANCE_ERROR
  ) {
    throw new RoutingError(
      "not_reversible",
      `The polyline's length of ${Math.round(line.lengthM)} m contradicts actualKm=${route.actualKm}`,
    );
  }
  const reversed = reverseRoute(route);
  if (reversed) return reversed;
  const costModel = new CostModel(graph, route.activity).withComfortWeight(
    COMFORT_WEIGHT,
  );
  const maxError =
    route.mode === "snap" ? MAX_SNAP_DISTANCE_CHANGE : MAX_DISTANCE_ERROR;
  for (const guideCount of GUIDE_COUNTS) {
    const guides = listGuides(costModel, line, route, guideCount);
    const path = guides && followLine(costModel, line, guides);
    if (
      path &&
      getDistanceError(path.line.lengthM, route.targetKm * 1000) <= maxError
    ) {
      return { ...route, ...describePath(path, route.activity) };
    }
    assertBeforeDeadline(deadlineTimeMs);
  }
  throw new RoutingError(
    "not_reversible",
    `No legal route of targetKm=${route.targetKm} follows the polyline backwards`,
  );
}
