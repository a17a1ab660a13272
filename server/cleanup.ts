import type { Logger } from "pino";
import type { ServerModule } from "./module";

const CLEANUP_INTERVAL_MS = 5 * 60_000;

/** Deletes expired rows now and periodically. The returned function stops it and awaits a run in progress. */
export function scheduleCleanup(
  modules: ServerModule[],
  logger: Logger,
): () => Promise<void> {
  async function runCleanup(): Promise<void> {
    for (const module of modules) {
      await module.deleteExpiredRows?.().catch((error: unknown) => {
        logger.warn({ error }, "Deleting expired rows failed");
      });
    }
  }

  let lastRun = runCleanup();
  const timer = setInterval(() => {
    lastRun = lastRun.then(runCleanup);
  }, CLEANUP_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return lastRun;
  };
}
