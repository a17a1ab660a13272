import { Router } from "express";
import type { ServerContext, ServerModule } from "../module";

export function createHealthModule({ database }: ServerContext): ServerModule {
  const router = Router();
  router.get("/healthz", async (_request, response) => {
    await database.query("SELECT 1");
    response.json({ status: "ok" });
  });
  return { router };
}
