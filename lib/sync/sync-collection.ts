import type { SyncedRecord } from "@roundway/core/schemas/sync";
import { ApiError } from "@/lib/api/errors";
import type { Entry } from "@/lib/storage/entry-storage";
import type { Collection, UploadResult } from "./collection";
import type { RemoteResource } from "./remote-resource";

const UPLOAD_BATCH_SIZE = 4;
/** Storing results costs a disk flush and a render. An upload whose result a crash loses is repeated. */
const RESULT_STORE_INTERVAL_MS = 500;
/** Statuses that refuse one record, and that repeating the same request does not change. */
const REJECTION_STATUSES = new Set([400, 404, 409, 413, 422]);
/** Error codes after which the local copy has no reason to exist. */
const OBSOLETE_RECORD_CODES = new Set(["deleted", "duplicate_import"]);

async function uploadEntry<Item>(
  remote: RemoteResource<Item>,
  sentEntry: Entry<Item>,
): Promise<UploadResult<Item>> {
  try {
    if (sentEntry.record)
      return { sentEntry, record: await remote.putRecord(sentEntry.record) };
    await remote.deleteRecord?.(sentEntry.id, sentEntry.deletedSpan);
    return { sentEntry, record: null };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (OBSOLETE_RECORD_CODES.has(error.code))
      return { sentEntry, record: null };
    if (REJECTION_STATUSES.has(error.status))
      return { sentEntry, rejectionCode: error.code };
    throw error;
  }
}

function isInternalServerError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 500;
}

/** Resolves to the errors of the failed uploads. */
async function uploadEntries<Item extends SyncedRecord>(
  collection: Collection<Item>,
  remote: RemoteResource<Item>,
  entries: Entry<Item>[],
): Promise<unknown[]> {
  const errors: unknown[] = [];
  const results: UploadResult<Item>[] = [];
  let lastStoreMs = performance.now();
  for (let offset = 0; offset < entries.length;) {
    // The first entry goes alone, so that a weak signal still makes progress within the timeout.
    const batch = entries.slice(
      offset,
      offset + (offset === 0 ? 1 : UPLOAD_BATCH_SIZE),
    );
    offset += batch.length;
    const outcomes = await Promise.allSettled(
      batch.map((entry) => uploadEntry(remote, entry)),
    );
    for (const outcome of outcomes)
      if (outcome.status === "fulfilled") results.push(outcome.value);
    if (performance.now() - lastStoreMs >= RESULT_STORE_INTERVAL_MS) {
      await collection.applyUploadResults(results.splice(0));
      lastStoreMs = performance.now();
    }
    const batchErrors = outcomes.flatMap((outcome) =>
      outcome.status === "rejected" ? [outcome.reason] : [],
    );
    errors.push(...batchErrors);
    // One record can cause a 500 or a timeout, but a full batch of other failures means an outage.
    if (
      batchErrors.length === UPLOAD_BATCH_SIZE &&
      !batchErrors.some(isInternalServerError)
    )
      break;
  }
  await collection.applyUploadResults(results);
  return errors;
}

/** In a new `epoch`, reads all of the server's records and queues whatever the server has lost. */
async function downloadChanges<Item extends SyncedRecord>(
  collection: Collection<Item>,
  remote: RemoteResource<Item>,
  epoch: string,
): Promise<void> {
  if (collection.cursor.epoch !== epoch) {
    const incompleteIds = (await remote.findIncompleteIds?.()) ?? [];
    await collection.requeueEntries(incompleteIds, { epoch, revision: 0 });
  }
  for (let hasMore = true; hasMore;) {
    const page = await remote.listChanges(collection.cursor.revision);
    await collection.applyChangePage(page);
    hasMore = page.hasMore;
  }
  await collection.requeueEntries(
    collection.listUnconfirmedEntries(epoch).map(({ id }) => id),
  );
}

export interface PassOptions {
  /** The server's sync epoch, read before any other request of the pass. */
  epoch: string;
  includeRejected: boolean;
}

/** Uploads local changes and downloads remote ones. Throws if a later attempt has work left. */
export async function syncCollection<Item extends SyncedRecord>(
  collection: Collection<Item>,
  remote: RemoteResource<Item>,
  { epoch, includeRejected }: PassOptions,
): Promise<void> {
  const { dirtyEntries } = collection.store.getState();
  const errors = await uploadEntries(
    collection,
    remote,
    dirtyEntries.filter(
      ({ rejectionCode }) => includeRejected || !rejectionCode,
    ),
  );
  await downloadChanges(collection, remote, epoch);
  errors.push(
    ...(await uploadEntries(
      collection,
      remote,
      collection.listQueuedSince(dirtyEntries),
    )),
  );
  if (errors.length > 0) throw errors[0];
}
