import { buildRequestSchema } from "@roundway/core/schemas/build-request";
import { routeSchema } from "@roundway/core/schemas/route";
import type { Region } from "@roundway/routing/regions/load-region";
import { Router, type RequestHandler } from "express";
import { getSession, requireSession } from "../auth/require-session";
import { parseInput } from "../http/validation";
import type { ServerContext, ServerModule } from "../module";
import { createBuildTask, createReverseTask } from "./create-tasks";
import { startRoutePool } from "./route-pool";

/** Under load the session lookup waits too, and that counts towards the deadline. */
const recordArrivalTime: RequestHandler = (_request, response, next) => {
  response.locals.arrivalTimeMs = Date.now();
  next();
};

export async function createRouteBuildingModule(
  { database }: ServerContext,
  regions: readonly Region[],
): Promise<ServerModule> {
  const pool = await startRoutePool(regions);
  const router = Router();

  router.post(
    "/routes/build",
    recordArrivalTime,
    requireSession(database),
    async (request, response) => {
      const buildRequest = parseInput(buildRequestSchema, request.body);
      const routes = await pool.runTask(
        createBuildTask(regions, buildRequest),
        getSession(request).userId,
        response.locals.arrivalTimeMs,
      );
      response.json({ routes });
    },
  );

  router.post(
    "/routes/reverse",
    recordArrivalTime,
    requireSession(database),
    async (request, response) => {
      const route = parseInput(routeSchema, request.body);
      const [reversedRoute] = await pool.runTask(
        createReverseTask(regions, route),
        getSession(request).userId,
        response.locals.arrivalTimeMs,
      );
      response.json(reversedRoute);
    },
  );

  return { router, close: pool.close };
}
