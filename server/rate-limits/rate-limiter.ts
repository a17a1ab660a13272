import type pg from "pg";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { ApiError } from "../http/api-error";
import { computeKeyedHash } from "../keyed-hash";
import type { RateLimitName, RateLimits } from "./rules";

/** Counts events per `subject` (an e-mail address, a client key or a user ID) across all instances. */
export interface RateLimiter {
  /** Counts one event, or throws a 429 if the rule's `maxCount` is exceeded. */
  consumeQuota(name: RateLimitName, subject: string): Promise<void>;
  /** Reverts one `consumeQuota`. */
  refundQuota(name: RateLimitName, subject: string): Promise<void>;
  deleteCounters(subject: string): Promise<void>;
}

class RateLimitError extends ApiError {
  constructor(retryAfterSec: number) {
    super(
      429,
      "rate_limited",
      `Too many requests; retry in ${retryAfterSec} s`,
    );
    this.headers["Retry-After"] = String(retryAfterSec);
  }
}

export function createRateLimiter(
  database: pg.Pool,
  secret: string,
  rules: RateLimits,
): RateLimiter {
  const limiters = Object.fromEntries(
    Object.entries(rules).map(([name, rule]) => [
      name,
      new RateLimiterPostgres({
        storeClient: database,
        storeType: "pool",
        tableName: "rate_limits",
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: rule.maxCount,
        duration: rule.windowSec,
      }),
    ]),
  );
  return {
    async consumeQuota(name, subject) {
      try {
        await limiters[name].consume(computeKeyedHash(secret, subject));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new RateLimitError(Math.ceil(rejection.msBeforeNext / 1000));
      }
    },
    async refundQuota(name, subject) {
      await limiters[name].reward(computeKeyedHash(secret, subject));
    },
    async deleteCounters(subject) {
      for (const limiter of Object.values(limiters)) {
        await limiter.delete(computeKeyedHash(secret, subject));
      }
    },
  };
}

export async function deleteExpiredCounters(database: pg.Pool): Promise<void> {
  await database.query("DELETE FROM rate_limits WHERE expire < $1", [
    Date.now(),
  ]);
}
