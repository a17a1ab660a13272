import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import zlib from "node:zlib";
import { profileEditSchema } from "@roundway/core/schemas/user";
import compression from "compression";
import { Router } from "express";
import { getSession, requireSession } from "../auth/require-session";
import { runTransaction } from "../database/pool";
import { parseInput } from "../http/validation";
import type { ServerContext, ServerModule } from "../module";
import { EXPORT_BLOCK_LENGTH, joinFragments, serializeAccount } from "./export";
import { deleteUser, getUser, updateProfile } from "./users";

/** A year of tracks is about 100 MB, and compression at the default levels would dominate an export. */
const compressExport = compression({
  chunkSize: EXPORT_BLOCK_LENGTH,
  level: zlib.constants.Z_BEST_SPEED,
  brotli: {
    chunkSize: EXPORT_BLOCK_LENGTH,
    params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 1 },
  },
});

/** `modules` are those whose data the export and the deletion cover. */
export function createAccountModule(
  { database, logger, rateLimiter }: ServerContext,
  modules: ServerModule[],
): ServerModule {
  const router = Router();
  const authenticate = requireSession(database);

  router.get("/me", authenticate, async (request, response) => {
    response.json(await getUser(database, getSession(request).userId));
  });

  router.patch("/me", authenticate, async (request, response) => {
    const edit = parseInput(profileEditSchema, request.body);
    const { userId } = getSession(request);
    response.json(await updateProfile(database, userId, edit));
  });

  router.delete("/me", authenticate, async (request, response) => {
    const user = await getUser(database, getSession(request).userId);
    await rateLimiter.deleteCounters(user.id);
    await rateLimiter.deleteCounters(user.email);
    await runTransaction(database, async (transaction) => {
      for (const module of modules) {
        await module.prepareAccountDeletion?.(transaction, user);
      }
      await deleteUser(transaction, user);
    });
    response.sendStatus(204);
  });

  router.get(
    "/me/export",
    authenticate,
    compressExport,
    async (request, response) => {
      const user = await getUser(database, getSession(request).userId);
      await rateLimiter.consumeQuota("exportsPerUser", user.id);
      response.attachment("roundway-export.json");
      const fragments = serializeAccount(user, modules, new Date());
      // A failure destroys the response, so the client cannot mistake a partial export for a whole one.
      await pipeline(Readable.from(joinFragments(fragments)), response).catch(
        (error: unknown) => logger.warn({ error }, "Export aborted"),
      );
    },
  );

  return { router };
}
