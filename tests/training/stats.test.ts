import {
  getGoalProgress,
  getRecentAverageAmount,
} from "@roundway/core/goals/progress";
import { estimateDurationSec } from "@roundway/core/routes/estimate-duration";
import {
  getPeriod,
  isInPeriod,
  listDates,
  shiftDate,
  shiftPeriod,
  type Weekday,
} from "@roundway/core/stats/calendar";
import {
  getNewBests,
  getPersonalBests,
} from "@roundway/core/stats/personal-bests";
import { getRecentFlatPaceSecPerKm } from "@roundway/core/stats/recent-pace";
import {
  getComparablePeriod,
  getTotals,
  getTrend,
} from "@roundway/core/stats/totals";
import {
  getTrainingLog,
  groupByMonth,
} from "@roundway/core/stats/training-log";
import fc from "fast-check";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { createGoalFormSchema } from "@/lib/forms/goal-form";
import { formatGoalAmount, getGoalTitle } from "@/lib/goals/goal-text";
import { createDateFormatter } from "@/lib/i18n/date-formatter";
import { FORMATTERS } from "@/lib/i18n/formatter";
import { listPeriodMetrics } from "@/lib/stats/period-metrics";
import { createGoalRecord } from "../support/records";
import { createActivityAt } from "../support/training";

const SUNDAY = 0;
const MONDAY = 1;

afterEach(() => vi.unstubAllEnvs());

// Santiago skips midnight when its clocks change; Kiritimati and Pago Pago are 25 hours apart.
describe.each([
  "Europe/Berlin",
  "America/Santiago",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
])("on a device in %s", (timeZone) => {
  beforeEach(() => void vi.stubEnv("TZ", timeZone));

  test.each([
    ["week", "2027-01-03", MONDAY, "2026-12-28", "2027-01-03"],
    ["week", "2027-01-03", SUNDAY, "2027-01-03", "2027-01-09"],
    ["week", "2026-09-06", SUNDAY, "2026-09-06", "2026-09-12"],
    ["month", "2028-02-29", MONDAY, "2028-02-01", "2028-02-29"],
    ["month", "2026-12-31", MONDAY, "2026-12-01", "2026-12-31"],
  ] as const)(
    "the %s of %s with first weekday %i is %s to %s",
    (kind, date, firstWeekday, firstDate, lastDate) => {
      expect(getPeriod(kind, date, firstWeekday)).toEqual({
        kind,
        firstDate,
        lastDate,
      });
    },
  );

  test("consecutive periods cover every date once", () => {
    fc.assert(
      fc.property(
        fc.nat(4000),
        fc.constantFrom("week", "month"),
        fc.nat(6),
        (dayCount, kind, firstWeekday) => {
          const date = new Date(Date.UTC(2020, 0, 1 + dayCount))
            .toISOString()
            .slice(0, 10);
          const period = getPeriod(kind, date, firstWeekday as Weekday);
          expect(
            listDates(period).filter((other) => other === date),
          ).toHaveLength(1);
          expect(shiftPeriod(period, 1).firstDate).toBe(
            shiftDate(period.lastDate, 1),
          );
          expect(isInPeriod(date, shiftPeriod(period, -1))).toBe(false);
        },
      ),
    );
  });

  describe.each([
    ["km", ["5.0 km", "10.0 km"], ["6:00 /km", "3:00 /km"]],
    ["mi", ["3.1 mi", "6.2 mi"], ["9:39 /mi", "4:50 /mi"]],
  ] as const)("in %s", (units, expectedDistances, expectedPaces) => {
    test.each([
      ["a week", "week", "2026-06-07T23:59+02:00", "2026-06-08T00:30+02:00"],
      ["a month", "month", "2026-02-28T23:50-08:00", "2026-03-01T00:21-08:00"],
      ["a year", "month", "2026-12-31T23:20+13:00", "2027-01-01T00:00+13:00"],
      [
        "the week in which clocks go forward",
        "week",
        "2026-03-29T23:20+02:00",
        "2026-03-30T00:10+02:00",
      ],
      [
        "the week in which clocks go back",
        "week",
        "2026-10-25T23:20+01:00",
        "2026-10-26T00:10+01:00",
      ],
      [
        "a month crossed backwards on a flight",
        "month",
        "2026-05-31T19:00-10:00",
        "2026-06-01T06:00+12:00",
      ],
    ] as const)(
      "totals split at the local end of %s",
      (_, kind, earlierStart, laterStart) => {
        const log = getTrainingLog([
          createActivityAt(earlierStart),
          createActivityAt(laterStart, { distanceM: 10_000 }),
        ]);
        const metrics = getTrend(
          log,
          getPeriod(kind, laterStart.slice(0, 10), MONDAY),
          2,
        ).map((totals) => listPeriodMetrics(totals, "run", FORMATTERS[units]));
        expect(metrics.map(([distance]) => distance.quantity.text)).toEqual(
          expectedDistances,
        );
        expect(metrics.map(([, , pace]) => pace.quantity.text)).toEqual(
          expectedPaces,
        );
        expect(groupByMonth(log)[0][0].date).toBe(laterStart.slice(0, 10));
      },
    );
  });

  test("an activity shows the date and time of the place where it started", () => {
    const [entry] = getTrainingLog([
      createActivityAt("2026-12-31T23:30-08:00"),
    ]);
    const { formatDateTime } = createDateFormatter({
      languageTag: "en-US",
      firstWeekday: SUNDAY,
      uses24HourClock: false,
    });
    expect(formatDateTime(entry, "2027-01-01")).toMatch(
      /^Yesterday at 11:30\sPM$/,
    );
    expect(formatDateTime(entry, "2027-01-02")).toMatch(
      /^Dec 31, 2026 at 11:30\sPM$/,
    );
  });
});

describe("totals", () => {
  test("an activity without a distance adds time but does not slow the pace", () => {
    const log = getTrainingLog([
      createActivityAt("2026-06-01T07:00Z"),
      createActivityAt("2026-06-02T07:00Z", { distanceM: 0 }),
    ]);
    expect(getTotals(log)).toMatchObject({
      activityCount: 2,
      movingSec: 3600,
      avgSpeedMps: 5000 / 1800,
    });
  });

  test.each([
    ["2026-03-10", "2026-02-10"],
    ["2026-03-30", "2026-02-28"],
    ["2026-07-01", "2026-02-28"],
  ])("on %s, March is compared with February up to %s", (today, lastDate) => {
    expect(
      getComparablePeriod(getPeriod("month", "2026-03-01", MONDAY), today),
    ).toMatchObject({ firstDate: "2026-02-01", lastDate });
  });
});

describe("goals", () => {
  const log = getTrainingLog([
    createActivityAt("2026-06-07T07:00Z", { distanceM: 9000 }),
    createActivityAt("2026-06-08T07:00Z", { distanceM: 4000 }),
    createActivityAt("2026-06-09T07:00Z", { distanceM: 20_000, type: "ride" }),
    ...(["recording", "paused", "discarded"] as const).map((state) =>
      createActivityAt("2026-06-10T07:00Z", { state }),
    ),
  ]);

  test.each([
    [{ kind: "distance", target: 10, activityType: "run" }, 40, "onTrack"],
    [{ kind: "distance", target: 40, activityType: "run" }, 10, "behind"],
    [{ kind: "distance", target: 24.01 }, 99, "onTrack"],
    [{ kind: "distance", target: 30, period: "month" }, 110, "reached"],
    [{ kind: "time", target: 120 }, 50, "onTrack"],
    [{ kind: "count", target: 2 }, 100, "reached"],
    [{ kind: "climb", target: 100, activityType: "walk" }, 0, "behind"],
  ] as const)(
    "%o is at %i percent and %s on Wednesday",
    (overrides, percent, status) => {
      expect(
        getGoalProgress(createGoalRecord(overrides), log, "2026-06-10", MONDAY),
      ).toMatchObject({ percent, status });
    },
  );

  test("Sunday's run counts where weeks start on Sunday", () => {
    const goal = createGoalRecord({ activityType: "run" });
    expect(getGoalProgress(goal, log, "2026-06-10", SUNDAY)).toMatchObject({
      amount: 13,
      remainingDayCount: 4,
    });
    expect(getRecentAverageAmount(goal, log, "2026-06-10", MONDAY)).toBe(3);
  });

  test.each([
    ["distance", " 10,5 MI", "Run 10.5 mi a week", "2.5 mi", 24],
    ["climb", "1 000", "Climb 1,000 ft a week on runs", "197 ft", 20],
    ["time", "2.5", "Run 2 h 30 min a week", "30 min", 20],
    ["count", "4", "4 runs a week", "1 run", 25],
  ] as const)(
    "a %s target typed as %j in miles",
    (kind, target, expectedTitle, expectedAmount, expectedPercent) => {
      const goal = createGoalFormSchema("mi").parse({
        kind,
        period: "week",
        activityType: "run",
        target,
      });
      const { amount, percent } = getGoalProgress(
        goal,
        log,
        "2026-06-10",
        MONDAY,
      );
      expect([
        getGoalTitle(goal, "mi"),
        formatGoalAmount(goal, amount, "mi").text,
        percent,
      ]).toEqual([expectedTitle, expectedAmount, expectedPercent]);
    },
  );
});

describe("personal bests", () => {
  const first = createActivityAt("2026-06-01T07:00Z", {
    bestEffortsSec: { "1k": 300, "5k": 1700 },
  });
  const second = createActivityAt("2026-06-02T07:00Z", {
    distanceM: 12_000,
    bestEffortsSec: { "1k": 299.8, "5k": 1600, "10k": 3400 },
  });
  const log = getTrainingLog([
    second,
    first,
    createActivityAt("2026-06-03T07:00Z", { bestEffortsSec: { "1k": 90 } }),
    createActivityAt("2026-06-04T07:00Z", {
      type: "ride",
      distanceM: 40_000,
      bestEffortsSec: { "1k": 150 },
    }),
  ]);

  test("ties, rides and impossible speeds set no running best", () => {
    expect(
      getPersonalBests(log, "run").map(({ kind, value, entry }) => [
        kind,
        value,
        entry.activity.id,
      ]),
    ).toEqual([
      ["1k", 300, first.id],
      ["5k", 1600, second.id],
      ["10k", 3400, second.id],
      ["longest", 12_000, second.id],
      ["mostClimb", 60, first.id],
    ]);
    expect(getPersonalBests(log, "ride").map(({ kind }) => kind)).toEqual([
      "longest",
      "mostClimb",
    ]);
  });

  test("an activity is compared with those before it", () => {
    expect(getNewBests(log, first).map(({ kind }) => kind)).toEqual([
      "1k",
      "5k",
    ]);
    expect(
      getNewBests(log, second).map(({ kind, previousValue }) => [
        kind,
        previousValue,
      ]),
    ).toEqual([
      ["5k", 1700],
      ["10k", null],
      ["longest", 5000],
    ]);
  });
});

test("a route's time follows the recent pace and its hills, and ignores one outlier", () => {
  const log = getTrainingLog([
    ...Array.from({ length: 20 }, (_, index) =>
      createActivityAt(`2026-05-${10 + index}T07:00Z`, {
        movingSec: index < 12 ? 2400 : 1650,
        climbM: 100,
      }),
    ),
    createActivityAt("2026-06-01T07:00Z", { movingSec: 7000 }),
  ]);
  const estimateSec = (climbM: number) =>
    estimateDurationSec(
      { activity: "run", actualKm: 5, climbM },
      getRecentFlatPaceSecPerKm(log, "run"),
    );
  expect([0, 100, 200].map(estimateSec)).toEqual([1500, 1650, 1800]);
  expect(getRecentFlatPaceSecPerKm(log, "walk")).toBe(720);
});
