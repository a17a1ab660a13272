import type { ErrorDetails } from "@roundway/core/schemas/api-error";
import type { BuildRequest } from "@roundway/core/schemas/build-request";
import type { Route } from "@roundway/core/schemas/route";
import type { Landmark } from "@roundway/routing/modes/landmark";
import type { Region } from "@roundway/routing/regions/load-region";

// The messages between the pool and its workers.

export type WorkerRegion = Pick<Region, "summary" | "graphBuffer">;

export type RouteTask = { regionId: string } & (
  | { type: "build"; request: BuildRequest; landmark?: Landmark }
  | { type: "reverse"; route: Route }
);

export interface QueuedTask {
  task: RouteTask;
  /** In epoch milliseconds. */
  deadlineTimeMs: number;
}

/** A failure is data, because an error loses its class and fields between threads. */
export type TaskResult =
  | { status: "completed"; routes: Route[] }
  | { status: "failed"; code: string; message: string; details: ErrorDetails }
  | { status: "expired" };
