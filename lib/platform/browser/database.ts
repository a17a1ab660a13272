import { openDatabaseAsync } from "expo-sqlite";
import {
  DATABASE_NAME,
  DatabaseLockedError,
  type SqlConnection,
} from "../storage";

/** Long enough for a reloading tab to release its own previous lock. */
const LOCK_TIMEOUT_MS = 1000;

/** Takes a lock that lasts until this tab closes. */
function acquireTabLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(
        DATABASE_NAME,
        { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) },
        () => {
          resolve();
          return new Promise(() => {});
        },
      )
      .catch(() => reject(new DatabaseLockedError()));
  });
}

/** The origin-private file system admits one tab to the database file. */
export async function openBrowserDatabase(): Promise<SqlConnection> {
  await acquireTabLock();
  return openDatabaseAsync(DATABASE_NAME);
}
