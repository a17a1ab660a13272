import type { Activity } from "@roundway/core/schemas/activity";
import { createActivityRecord } from "./records";

/** An activity that starts at `localStart`, such as "2026-03-29T07:00+02:00". The default is 5 km in 30 minutes. */
export function createActivityAt(
  localStart: string,
  overrides: Partial<Activity> = {},
) {
  const startMs = Date.parse(localStart);
  const { movingSec = 1800, distanceM = 5000 } = overrides;
  return createActivityRecord({
    startedAt: new Date(startMs).toISOString(),
    endedAt: new Date(startMs + movingSec * 1000).toISOString(),
    utcOffsetMin:
      (Date.parse(`${localStart.slice(0, 16)}Z`) - startMs) / 60_000,
    avgSpeedMps: distanceM / movingSec,
    ...overrides,
  });
}
