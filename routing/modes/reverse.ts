import {
  type MeasuredLine,
  measureLine,
} from "@roundway/core/geo/measured-line";
import { decodePolyline } from "@roundway/core/geo/polyline";
import { createRandomSource } from "@roundway/core/math/random";
import { reverseRoute } from "@roundway/core/routes/reverse-route";
import type { Route } from "@roundway/core/schemas/route";
import { assertBeforeDeadline } from "../deadline";
import type { Span } from "../graph/edge-geometry";
import type { Graph } from "../graph/graph";
import { findScarceLoops } from "../loops/find-loops";
import { getDistanceError, MAX_DISTANCE_ERROR } from "../loops/loop-score";
import { LoopSearch } from "../loops/loop-search";
import { getOwnScore } from "../loops/option-set";
import { expandLinks } from "../network/search-network";
import { CostModel } from "../profiles/cost-model";
import { describePath } from "../route/describe-path";
import { tracePath } from "../route/traced-path";
import { RoutingError } from "../routing-error";
import { followLine, type GuidedWalk } from "./follow-line";
import { LineMatch } from "./line-match";

const COMFORT_WEIGHT = 0.5;
/** The new route passes guide points on the old line. Fewer of them allow a shorter route. */
const GUIDE_COUNTS = [16, 24, 12, 9, 6, 4, 2];
/** A Snap route has no target, but one that changes more than this is another route. */
const MAX_SNAP_DISTANCE_CHANGE = 0.5;
const MAX_CANDIDATE_COUNT = 200;

/**
 * Yields legal paths along `line`, the most promising first: those through guide points,
 * then the loops of a search that fits the distance and is drawn to the line by its costs.
 */
function* generatePaths(
  costModel: CostModel,
  route: Route,
  line: MeasuredLine,
  match: LineMatch,
  deadlineTimeMs: number,
): Generator<Span[]> {
  let firstWalk: GuidedWalk | undefined;
  for (const guideCount of GUIDE_COUNTS) {
    const walk = followLine(costModel, line, route, guideCount);
    if (!walk) break;
    firstWalk ??= walk;
    yield expandLinks(walk.network, walk.links);
  }
  if (!firstWalk || route.mode === "snap") return;
  const { network, links } = firstWalk;
  const targetM = route.targetKm * 1000;
  match.penalizeDeviations(network);
  const search = new LoopSearch(
    network,
    targetM,
    0,
    createRandomSource(0),
    deadlineTimeMs,
  );
  if (links.length > 0) search.addCandidate(links);
  findScarceLoops(search);
  const loops = search.candidates
    .filter(
      ({ lengthM }) => getDistanceError(lengthM, targetM) <= MAX_DISTANCE_ERROR,
    )
    .sort((a, b) => getOwnScore(a) - getOwnScore(b))
    .slice(0, MAX_CANDIDATE_COUNT);
  for (const loop of loops) yield expandLinks(network, loop.links);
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
  const match = new LineMatch(graph.projection, line);
  for (const spans of generatePaths(
    costModel,
    route,
    line,
    match,
    deadlineTimeMs,
  )) {
    const path = spans.length > 0 ? tracePath(graph, spans) : null;
    if (
      path &&
      getDistanceError(path.line.lengthM, route.targetKm * 1000) <= maxError &&
      match.hasSameDirection(path.line) &&
      // The taps define a Snap route, whatever detours they need.
      (route.mode === "snap" || match.hasSameCourse(path.line))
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
