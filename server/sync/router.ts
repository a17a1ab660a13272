import { deletedSpanSchema } from "@roundway/core/schemas/sync";
import { Router, type Request } from "express";
import { z } from "zod";
import { getSession, requireSession } from "../auth/require-session";
import { ApiError, NotFoundError } from "../http/api-error";
import { idParametersSchema, parseInput } from "../http/validation";
import type { ServerContext, ServerModule } from "../module";
import { listChanges, serializeChangePage, streamRecords } from "./changes";
import { findRow, listDeletedSpans, type RecordKey } from "./records";
import type { SyncedResource } from "./resources";
import { deleteRecord, putRecord } from "./writes";

const changeQuerySchema = z.object({
  since: z.coerce.number().int().nonnegative().default(0),
});
const objectSchema = z.record(z.string(), z.unknown());

export function createSyncModule(
  { database }: ServerContext,
  resource: SyncedResource,
): ServerModule {
  const { path, table, deletedSpansName } = resource;
  const router = Router();
  const authenticate = requireSession(database);

  function parseRecordKey(request: Request): RecordKey {
    const { id } = parseInput(idParametersSchema, request.params);
    return { table, userId: getSession(request).userId, id };
  }

  router.get(path, authenticate, async (request, response) => {
    const { since } = parseInput(changeQuerySchema, request.query);
    const { userId } = getSession(request);
    const changes = await listChanges(database, table, userId, since);
    response.type("json").send(serializeChangePage(changes, since));
  });

  router.get(`${path}/:id`, authenticate, async (request, response) => {
    const row = await findRow(database, parseRecordKey(request));
    if (!row?.data) throw new NotFoundError("Record");
    response.json(row.data);
  });

  router.put(`${path}/:id`, authenticate, async (request, response) => {
    const key = parseRecordKey(request);
    const body = parseInput(objectSchema, request.body);
    const record = parseInput(resource.schema, { id: key.id, ...body });
    if (record.id !== key.id) {
      throw new ApiError(
        400,
        "invalid_request",
        `id: Expected ${key.id}, as in the path`,
      );
    }
    const editedAt = "updatedAt" in body ? record.updatedAt : undefined;
    response.json(await putRecord(database, resource, key, record, editedAt));
  });

  router.delete(`${path}/:id`, authenticate, async (request, response) => {
    const deletedSpan =
      deletedSpansName && "startedAt" in request.query
        ? parseInput(deletedSpanSchema, request.query)
        : undefined;
    await deleteRecord(
      database,
      resource,
      parseRecordKey(request),
      deletedSpan,
    );
    response.sendStatus(204);
  });

  return {
    router,
    exportSections: {
      [resource.name]: (user) => streamRecords(database, table, user.id),
      ...(deletedSpansName && {
        [deletedSpansName]: (user) =>
          listDeletedSpans(database, table, user.id),
      }),
    },
  };
}
