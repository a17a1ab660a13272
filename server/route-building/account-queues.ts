import pLimit, { type LimitFunction } from "p-limit";

/** One queue per account in front of the shared pool, so that an account's burst delays only its own tasks. */
export class AccountQueues {
  private readonly queues = new Map<
    string,
    { limit: LimitFunction; taskCount: number }
  >();

  /** `concurrency` is the number of one account's tasks that run at a time. */
  constructor(private readonly concurrency: number) {}

  /** Counts the running and the waiting tasks. */
  countTasks(userId: string): number {
    return this.queues.get(userId)?.taskCount ?? 0;
  }

  async runTask<Result>(
    userId: string,
    task: () => Promise<Result>,
  ): Promise<Result> {
    const queue = this.queues.get(userId) ?? {
      limit: pLimit(this.concurrency),
      taskCount: 0,
    };
    this.queues.set(userId, queue);
    queue.taskCount++;
    try {
      return await queue.limit(task);
    } finally {
      if (--queue.taskCount === 0) this.queues.delete(userId);
    }
  }
}
