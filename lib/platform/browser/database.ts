import { openDatabaseAsync } from "expo-sqlite";
import {
  DATABASE_NAME,
  DatabaseLockedError,
  type SqlConnection,
} from "../storage";

/** Long enough for a reloading tab to release its own previous lock. */
const LOCK_RETRY_DELAY_MS = 1000;

/** Tries to take a lock that lasts until this tab closes. */
function tryAcquireTabLock(): Promise<boolean> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(DATABASE_NAME, { ifAvailable: true }, (lock) => {
        resolve(lock !== null);
        return lock && new Promise(() => {});
      })
      .catch(reject);
  });
}

/** After a reload, the previous page's SQLite worker can outlive the lock, and expo-sqlite cannot retry a failed start. */
function waitForFileRelease(): Promise<unknown> {
  const worker = new Worker(
    new URL("./file-release-worker", window.location.href),
  );
  return new Promise((resolve) => {
    worker.onmessage = worker.onerror = resolve;
  }).finally(() => worker.terminate());
}

/** The origin-private file system admits one tab to the database file. */
export async function openBrowserDatabase(): Promise<SqlConnection> {
  if (!(await tryAcquireTabLock())) {
    await new Promise((resolve) => setTimeout(resolve, LOCK_RETRY_DELAY_MS));
    if (!(await tryAcquireTabLock())) throw new DatabaseLockedError();
  }
  await waitForFileRelease();
  const connection = await openDatabaseAsync(DATABASE_NAME);
  // Each page is one file read, and in a browser a read costs far more than its bytes.
  await connection.execAsync("PRAGMA page_size = 32768");
  return connection;
}
