import type { Queryable } from "../database/pool";
import { isTombstone, type RecordKey, type SyncedTable } from "./records";

const REFERENCING_TABLES: SyncedTable[] = ["activities", "planned_workouts"];

/** Clears a `routeId` that names a deleted route. One that is not uploaded yet stays. */
export async function dropDeletedRouteId<
  Item extends { routeId: string | null },
>(transaction: Queryable, userId: string, record: Item): Promise<Item> {
  const isDeleted =
    record.routeId !== null &&
    (await isTombstone(transaction, {
      table: "routes",
      userId,
      id: record.routeId,
    }));
  return isDeleted ? { ...record, routeId: null } : record;
}

/** Keeps each record's `updatedAt`, so that an edit made offline before the deletion still applies. */
export async function clearRouteReferences(
  transaction: Queryable,
  route: RecordKey,
): Promise<void> {
  for (const table of REFERENCING_TABLES) {
    await transaction.query(
      `UPDATE ${table}
       SET data = (data::jsonb || '{"routeId": null}')::json, revision = allocate_revision(user_id)
       WHERE user_id = $1 AND route_id = $2`,
      [route.userId, route.id],
    );
  }
}
