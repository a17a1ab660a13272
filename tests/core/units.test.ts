import { formatDuration } from "@roundway/core/units/duration";
import { parseDecimal } from "@roundway/core/units/parse-decimal";
import { describe, expect, test } from "vitest";

describe("parseDecimal", () => {
  const distanceRules = { min: 0.5, max: 50, unitLabel: "km" };

  test.each([
    ["5,5", 5.5],
    [" 5.5 ", 5.5],
    ["5 , 5", 5.5],
    ["５．５", 5.5],
    ["10 KM", 10],
    [".5", 0.5],
    ["7.", 7],
    ["42,195", 42.195],
  ])("reads %j as %d", (text, value) => {
    expect(parseDecimal(text, distanceRules)).toEqual({ value });
  });

  test.each([
    ["  ", "empty"],
    ["five", "notNumber"],
    ["5 5", "notNumber"],
    ["1e1", "notNumber"],
    ["5 mi", "notNumber"],
    ["-5", "outOfRange"],
    ["50.1", "outOfRange"],
  ])("rejects %j as %s", (text, error) => {
    expect(parseDecimal(text, distanceRules)).toEqual({ error });
  });

  test("rejects a mark that could group thousands, and accepts a grouping space", () => {
    const climbRules = { min: 1, max: 100_000 };
    expect(parseDecimal("1,500", climbRules)).toEqual({ error: "ambiguous" });
    expect(parseDecimal("1 500", climbRules)).toEqual({ value: 1500 });
  });
});

test.each([
  [359.6, "6:00"],
  [59, "0:59"],
  [3599.5, "1:00:00"],
  [36_125, "10:02:05"],
])("formatDuration(%d) is %s", (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});
