import { coachSettingsSchema } from "@roundway/core/schemas/coach-settings";
import { Router } from "express";
import { getSession, requireSession } from "../auth/require-session";
import { parseInput } from "../http/validation";
import type { ServerContext, ServerModule } from "../module";
import { getCoachSettings, putCoachSettings } from "./queries";

export function createCoachSettingsModule({
  database,
}: ServerContext): ServerModule {
  const router = Router();
  const authenticate = requireSession(database);

  router.get("/coach-settings", authenticate, async (request, response) => {
    const { userId } = getSession(request);
    response.json({ ...(await getCoachSettings(database, userId)), userId });
  });

  router.put("/coach-settings", authenticate, async (request, response) => {
    const { userId } = getSession(request);
    const settings = parseInput(coachSettingsSchema, request.body);
    const editedAt =
      "updatedAt" in request.body ? settings.updatedAt : undefined;
    const winner = await putCoachSettings(database, userId, settings, editedAt);
    response.json({ ...winner, userId });
  });

  return {
    router,
    exportSections: {
      coachSettings: (user) => getCoachSettings(database, user.id),
    },
  };
}
