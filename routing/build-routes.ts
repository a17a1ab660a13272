import { randomUUID } from "node:crypto";
import type { BuildRequest } from "@roundway/core/schemas/build-request";
import type { Route } from "@roundway/core/schemas/route";
import type { Graph } from "./graph/graph";
import { snapStart, START_SNAP_RADIUS_M } from "./graph/snapping";
import { planAutomaticRoutes } from "./modes/automatic";
import { type Landmark, planLandmarkRoutes } from "./modes/landmark";
import type { RoutePlan } from "./modes/route-plan";
import { planSnapRoute } from "./modes/snap";
import { CostModel } from "./profiles/cost-model";
import { describePath } from "./route/describe-path";
import { chooseRouteName } from "./route/route-names";
import { tracePath } from "./route/traced-path";
import { RoutingError } from "./routing-error";

interface BuildOptions {
  /** The place that `landmarkId` names. Landmark mode requires it. */
  landmark?: Landmark;
  /** Epoch milliseconds after which the search returns the loops that it has, or throws a `DeadlineError`. */
  deadlineTimeMs?: number;
}

function planRoutes(
  graph: Graph,
  request: BuildRequest,
  { landmark, deadlineTimeMs = Infinity }: BuildOptions,
): RoutePlan[] {
  const { activity, preferences, seed } = request;
  const costModel = new CostModel(graph, activity, preferences);
  if (request.mode === "snap") {
    return [planSnapRoute(costModel, request.points, deadlineTimeMs)];
  }
  const targetM = request.targetKm * 1000;
  const start = snapStart(
    graph,
    request,
    costModel.profile,
    START_SNAP_RADIUS_M,
    targetM,
  );
  if (!start) return [];
  const query = {
    costModel,
    position: request,
    start,
    waypoints: [],
    targetM,
    seed,
    deadlineTimeMs,
  };
  if (request.mode === "auto") return planAutomaticRoutes(query);
  if (!landmark) {
    throw new TypeError('options.landmark is required for mode="landmark"');
  }
  return planLandmarkRoutes(query, landmark);
}

function getRouteNoun({ shape, lapCount }: RoutePlan): string {
  const noun = shape === "loop" ? "loop" : "out-and-back";
  return lapCount > 1 ? `${noun}, ${lapCount} laps` : noun;
}

/** Builds the routes of a request, best first. Throws a `RoutingError` if there is none. */
export function buildRoutes(
  graph: Graph,
  request: BuildRequest,
  options: BuildOptions = {},
): Route[] {
  const { mode, activity } = request;
  const createdAt = new Date().toISOString();
  const routes: Route[] = [];
  for (const plan of planRoutes(graph, request, options)) {
    const path = tracePath(graph, plan.path);
    const pathFields = describePath(path, activity);
    routes.push({
      id: randomUUID(),
      name: chooseRouteName(
        path,
        getRouteNoun(plan),
        routes.map(({ name }) => name),
      ),
      mode,
      shape: plan.shape,
      activity,
      targetKm: mode === "snap" ? pathFields.actualKm : request.targetKm,
      ...pathFields,
      waypoints: plan.waypoints,
      landmarkName:
        mode === "landmark" ? (options.landmark?.name ?? null) : null,
      createdAt,
      updatedAt: createdAt,
      saved: false,
    });
  }
  if (routes.length === 0) {
    throw new RoutingError(
      "no_path_nearby",
      `No network for activity=${activity} lies within ${START_SNAP_RADIUS_M} m of the start`,
    );
  }
  return routes;
}
