type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order. */
export function createTaskQueue(): TaskQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => {});
    return result;
  };
}

/** Shares one successful run of `task` among all callers. After a failure, the next call runs it again. */
export function memoizeTask<Result>(
  task: () => Promise<Result>,
): () => Promise<Result> {
  let result: Promise<Result> | null = null;
  return () =>
    (result ??= task().catch((error: unknown) => {
      result = null;
      throw error;
    }));
}
