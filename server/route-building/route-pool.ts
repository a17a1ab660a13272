import { availableParallelism } from "node:os";
import { extname } from "node:path";
import type { Route } from "@roundway/core/schemas/route";
import { Piscina } from "piscina";
import { ApiError } from "../http/api-error";
import { AccountQueues } from "./account-queues";
import type {
  QueuedTask,
  RouteTask,
  TaskResult,
  WorkerRegion,
} from "./route-task";

const RETRY_AFTER_SEC = 2;
/** Capped, because each worker has its own search buffers for every region. */
const THREAD_COUNT = Math.min(availableParallelism(), 8);
const QUEUED_TASKS_PER_THREAD = 64;

const DEFAULT_LIMITS = {
  threadCount: THREAD_COUNT,
  maxQueuedTaskCount: QUEUED_TASKS_PER_THREAD * THREAD_COUNT,
  /** This long after a request arrives, its search returns the loops found so far. */
  deadlineMs: 6000,
  /** A worker that overruns the deadline by this much is replaced. The app waits for 10 s. */
  overrunMs: 3000,
};

interface RoutePool {
  /**
   * @param arrivalTimeMs When the request arrived, in epoch milliseconds.
   * @throws ApiError 422 if there is no such route, or 503 if the pool cannot complete `task` in time.
   */
  runTask(
    task: RouteTask,
    userId: string,
    arrivalTimeMs: number,
  ): Promise<Route[]>;
  close(): Promise<void>;
}

class ServerBusyError extends ApiError {
  constructor(message: string) {
    super(503, "server_busy", message);
    this.headers["Retry-After"] = String(RETRY_AFTER_SEC);
  }
}

/** Starts workers that share the graphs of `regions`, and waits until one is warm. */
export async function startRoutePool(
  regions: readonly WorkerRegion[],
  limits: Partial<typeof DEFAULT_LIMITS> = {},
): Promise<RoutePool> {
  const { threadCount, maxQueuedTaskCount, deadlineMs, overrunMs } = {
    ...DEFAULT_LIMITS,
    ...limits,
  };
  // The worker is this file's sibling both in the source tree and in the bundle.
  const extension = extname(import.meta.filename);
  const pool = new Piscina<QueuedTask | null, TaskResult>({
    filename: new URL(`route-worker${extension}`, import.meta.url).href,
    name: "runTask",
    execArgv: extension === ".ts" ? ["--import", "tsx"] : [],
    workerData: regions.map(({ summary, graphBuffer }) => ({
      summary,
      graphBuffer,
    })),
    minThreads: regions.length > 0 ? threadCount : 0,
    maxThreads: threadCount,
    stricterFIFO: true,
  });
  if (regions.length > 0) await pool.run(null, { name: "confirmReady" });

  const accountQueues = new AccountQueues(threadCount);

  async function runInPool(
    task: RouteTask,
    arrivalTimeMs: number,
  ): Promise<Route[]> {
    if (pool.queueSize >= maxQueuedTaskCount) {
      throw new ServerBusyError("The route queue is full");
    }
    const deadlineTimeMs = arrivalTimeMs + deadlineMs;
    const signal = AbortSignal.timeout(
      Math.max(0, deadlineTimeMs - Date.now()) + overrunMs,
    );
    const result = await pool
      .run({ task, deadlineTimeMs }, { signal })
      .catch((error: unknown): TaskResult => {
        if (!signal.aborted) throw error;
        return { status: "expired" };
      });
    if (result.status === "expired") {
      throw new ServerBusyError(
        `No worker completed the request within ${deadlineMs} ms`,
      );
    }
    if (result.status === "failed") {
      throw new ApiError(422, result.code, result.message, result.details);
    }
    return result.routes;
  }

  return {
    async runTask(task, userId, arrivalTimeMs) {
      if (
        accountQueues.countTasks(userId) >=
        threadCount + maxQueuedTaskCount
      ) {
        throw new ServerBusyError("The account's route queue is full");
      }
      return accountQueues.runTask(userId, () =>
        runInPool(task, arrivalTimeMs),
      );
    },
    close: () => pool.destroy(),
  };
}
