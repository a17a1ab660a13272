interface RateLimitRule {
  maxCount: number;
  windowSec: number;
}

const MINUTE_SEC = 60;
const DAY_SEC = 86_400;

export const RATE_LIMITS = {
  codeRequestsPerAddress: { maxCount: 5, windowSec: 10 * MINUTE_SEC },
  /** With five attempts per code, this bounds guessing at 100 of a million codes a day. */
  dailyCodeRequestsPerAddress: { maxCount: 20, windowSec: DAY_SEC },
  codeRequestsPerClient: { maxCount: 40, windowSec: 10 * MINUTE_SEC },
  signInAttemptsPerClient: { maxCount: 120, windowSec: 10 * MINUTE_SEC },
  exportsPerUser: { maxCount: 10, windowSec: 10 * MINUTE_SEC },
  liveSessionsPerUser: { maxCount: 20, windowSec: 10 * MINUTE_SEC },
  invitesPerUser: { maxCount: 30, windowSec: 10 * MINUTE_SEC },
  dailyInvitesPerUser: { maxCount: 100, windowSec: DAY_SEC },
} satisfies Record<string, RateLimitRule>;

export type RateLimitName = keyof typeof RATE_LIMITS;
export type RateLimits = Record<RateLimitName, RateLimitRule>;
