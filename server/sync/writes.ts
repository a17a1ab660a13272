import type { DeletedSpan, SyncedRecord } from "@roundway/core/schemas/sync";
import type pg from "pg";
import { runAccountTransaction } from "../account/account-transaction";
import { LimitReachedError } from "../http/api-error";
import { resolveUpdatedAt } from "./last-write-wins";
import {
  countRows,
  findRow,
  RecordDeletedError,
  upsertRow,
  type RecordKey,
} from "./records";
import type { SyncedResource } from "./resources";

/** Applies only to IDs that were never uploaded; a stored record can always be deleted. */
const MAX_TOMBSTONE_COUNT = 100_000;

/** Stores `record` unless the stored version is newer than `editedAt`, and returns the winner. */
export function putRecord(
  database: pg.Pool,
  resource: SyncedResource,
  key: RecordKey,
  record: SyncedRecord,
  editedAt: string | undefined,
): Promise<SyncedRecord> {
  const { table, userId } = key;
  return runAccountTransaction(database, userId, async (transaction) => {
    const storedRecord = (await findRow(transaction, key))?.data;
    if (storedRecord === null) throw new RecordDeletedError();
    const updatedAt = resolveUpdatedAt(
      editedAt,
      storedRecord?.updatedAt,
      Date.now(),
    );
    let edit = { ...record, updatedAt, userId };
    if (storedRecord && updatedAt <= storedRecord.updatedAt) {
      const fields = resource.selectNewerFields?.(record, storedRecord);
      if (!fields) return storedRecord;
      edit = { ...storedRecord, ...fields, userId };
    }

    if (!storedRecord) {
      const { recordCount } = await countRows(transaction, table, userId);
      if (recordCount >= resource.maxRecordCount) {
        throw new LimitReachedError(resource.maxRecordCount, resource.name);
      }
    }
    const winner =
      (await resource.prepareWrite?.(
        transaction,
        userId,
        edit,
        storedRecord,
      )) ?? edit;
    await upsertRow(transaction, key, winner);
    return winner;
  });
}

/** Leaves a tombstone even for an unknown ID, because its upload can still be in transit. */
export function deleteRecord(
  database: pg.Pool,
  resource: SyncedResource,
  key: RecordKey,
  deletedSpan: DeletedSpan | undefined,
): Promise<void> {
  const { table, userId } = key;
  return runAccountTransaction(database, userId, async (transaction) => {
    const storedRecord = (await findRow(transaction, key))?.data;
    if (storedRecord === null && !deletedSpan) return;
    if (!storedRecord) {
      const { tombstoneCount } = await countRows(transaction, table, userId);
      if (tombstoneCount >= MAX_TOMBSTONE_COUNT) {
        throw new LimitReachedError(
          MAX_TOMBSTONE_COUNT,
          `deleted ${resource.name}`,
        );
      }
    }
    await upsertRow(transaction, key, null, deletedSpan);
    await resource.cascadeDeletion?.(transaction, key);
  });
}
