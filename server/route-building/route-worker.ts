import { buildRequestSchema } from "@roundway/core/schemas/build-request";
import { ACTIVITY_TYPES } from "@roundway/core/schemas/fields";
import { buildRoutes } from "@roundway/routing/build-routes";
import { DeadlineError } from "@roundway/routing/deadline";
import { openGraph } from "@roundway/routing/graph/graph-file";
import { rerouteReversed } from "@roundway/routing/modes/reverse";
import { RoutingError } from "@roundway/routing/routing-error";
import { workerData } from "piscina";
import type { QueuedTask, TaskResult, WorkerRegion } from "./route-task";

const WARM_UP_TARGET_KM = 5;

const regions: WorkerRegion[] = workerData;
const graphsByRegionId = Object.fromEntries(
  regions.map(({ summary, graphBuffer }) => [
    summary.id,
    openGraph(graphBuffer),
  ]),
);

export function runTask({ task, deadlineTimeMs }: QueuedTask): TaskResult {
  if (Date.now() >= deadlineTimeMs) return { status: "expired" };
  const graph = graphsByRegionId[task.regionId];
  try {
    const routes =
      task.type === "build"
        ? buildRoutes(graph, task.request, {
            landmark: task.landmark,
            deadlineTimeMs,
          })
        : [rerouteReversed(graph, task.route, deadlineTimeMs)];
    return { status: "completed", routes };
  } catch (error) {
    if (error instanceof DeadlineError) return { status: "expired" };
    if (!(error instanceof RoutingError)) throw error;
    const { code, message, details } = error;
    return { status: "failed", code, message, details };
  }
}

/** Does nothing. The pool gives a worker no task before this module has loaded, warm-up included. */
export function confirmReady(): void {}

// Compiles the search and allocates its per-graph buffers before the first request.
for (const { summary } of regions) {
  for (const activity of ACTIVITY_TYPES) {
    const request = buildRequestSchema.parse({
      ...summary.start,
      activity,
      mode: "auto",
      targetKm: WARM_UP_TARGET_KM,
    });
    runTask({
      task: { type: "build", regionId: summary.id, request },
      deadlineTimeMs: Infinity,
    });
  }
}
