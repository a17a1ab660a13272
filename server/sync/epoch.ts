import { Router } from "express";
import { requireSession } from "../auth/require-session";
import type { ServerContext, ServerModule } from "../module";

/**
 * Serves a value that changes whenever the database may have lost committed writes. It cannot be
 * stored, since a backup would contain it. A restore of files and a failover start another
 * PostgreSQL process, and a restore of a dump writes the `users` table to another file.
 */
export function createSyncEpochModule({
  database,
}: ServerContext): ServerModule {
  const router = Router();
  router.get(
    "/sync-epoch",
    requireSession(database),
    async (_request, response) => {
      const { rows } = await database.query<{ epoch: string }>(
        `SELECT left(encode(sha256(convert_to(
         extract(epoch FROM pg_postmaster_start_time()) || pg_relation_filepath('users'), 'UTF8'
       )), 'hex'), 16) AS epoch`,
      );
      response.json(rows[0]);
    },
  );
  return { router };
}
