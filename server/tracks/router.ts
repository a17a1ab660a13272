import {
  MAX_TRACK_CHUNK_COUNT,
  trackChunkSchema,
} from "@roundway/core/schemas/track";
import { Router, type Request } from "express";
import { z } from "zod";
import { runAccountTransaction } from "../account/account-transaction";
import { getSession, requireSession } from "../auth/require-session";
import { NotFoundError } from "../http/api-error";
import { idParametersSchema, parseInput } from "../http/validation";
import type { ServerContext, ServerModule } from "../module";
import { findRow, RecordDeletedError } from "../sync/records";
import {
  findChunk,
  listStoredTracks,
  streamChunks,
  upsertChunk,
  type ChunkKey,
} from "./chunks";

const CHUNK_PATH = "/activities/:id/track-chunks/:index";

const chunkParametersSchema = idParametersSchema.extend({
  index: z.coerce.number().int().nonnegative().lt(MAX_TRACK_CHUNK_COUNT),
});

function parseChunkKey(request: Request): ChunkKey {
  const { id, index } = parseInput(chunkParametersSchema, request.params);
  return { userId: getSession(request).userId, activityId: id, index };
}

export function createTracksModule({ database }: ServerContext): ServerModule {
  const router = Router();
  const authenticate = requireSession(database);

  router.get("/tracks", authenticate, async (request, response) => {
    const { userId } = getSession(request);
    response.json({ tracks: await listStoredTracks(database, userId) });
  });

  router.get(CHUNK_PATH, authenticate, async (request, response) => {
    const chunkJson = await findChunk(database, parseChunkKey(request));
    if (!chunkJson) throw new NotFoundError("Track chunk");
    response.type("json").send(chunkJson);
  });

  router.put(CHUNK_PATH, authenticate, async (request, response) => {
    const key = parseChunkKey(request);
    const chunk = parseInput(trackChunkSchema, request.body);
    await runAccountTransaction(database, key.userId, async (transaction) => {
      const activity = await findRow(transaction, {
        table: "activities",
        userId: key.userId,
        id: key.activityId,
      });
      if (!activity) throw new NotFoundError("Record");
      if (!activity.data) throw new RecordDeletedError();
      await upsertChunk(transaction, key, chunk);
    });
    response.sendStatus(204);
  });

  return {
    router,
    exportSections: { trackChunks: (user) => streamChunks(database, user.id) },
  };
}
