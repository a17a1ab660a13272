import { parseTimeOfDay } from "@roundway/core/schedule/parse-time";
import { formatDuration } from "@roundway/core/units/duration";
import { describe, expect, test } from "vitest";
import { createGoalFormSchema } from "@/lib/forms/goal-form";
import {
  createPaceFieldSchema,
  formatTargetPace,
} from "@/lib/forms/pace-input";
import {
  createPlannedWorkoutFormSchema,
  getPlannedWorkoutFormInput,
} from "@/lib/forms/planned-workout-form";
import { createPlannedWorkoutRecord } from "../support/records";

describe("pace", () => {
  const schema = createPaceFieldSchema("run", "km");

  test.each([
    "5:30",
    "5.30",
    "5,30",
    "5'30",
    `5'30"`,
    "5’30”",
    "5′30″",
    " 05 : 30 ",
    "530",
    "5m30s",
    "５：３０",
    "5:30 MIN/KM",
  ])("%j is 5:30 per kilometre", (text) => {
    expect(schema.parse(text)).toBe(330);
  });

  test.each([
    ["6", 360],
    ["12", 720],
    ["1205", 725],
    ["6.0", 360],
    ["8:51 /mi", 329.95],
  ])("%j is %i seconds", (text, expectedSec) => {
    expect(schema.parse(text)).toBe(expectedSec);
  });

  test.each([
    ["", "Enter a pace"],
    ["5.5", "two digits"],
    ["5:75", "up to 59"],
    ["-5:30", "minutes and seconds"],
    ["1:05:30", "minutes and seconds"],
    ["0", "between 2:00 and 30:00 /km"],
    ["45", "between 2:00 and 30:00 /km"],
  ])("%j is refused with %j", (text, expectedMessage) => {
    expect(schema.safeParse(text).error?.issues[0].message).toContain(
      expectedMessage,
    );
  });

  test("mile paces and speeds read back as typed", () => {
    const readBack = (text: string, activity: "run" | "ride") =>
      formatTargetPace(
        createPaceFieldSchema(activity, "mi").parse(text),
        activity,
        "mi",
      ).value;
    for (let paceSec = 240; paceSec <= 1500; paceSec++)
      expect(readBack(formatDuration(paceSec), "run")).toBe(
        formatDuration(paceSec),
      );
    for (let speed = 2; speed <= 40; speed += 0.1)
      expect(readBack(`${speed.toFixed(1)} mph`, "ride")).toBe(
        speed.toFixed(1),
      );
  });
});

test.each([
  ["7", "07:00"],
  ["18", "18:00"],
  ["730", "07:30"],
  ["1815", "18:15"],
  ["18.15", "18:15"],
  ["18h", "18:00"],
  [" 6:15 P.M. ", "18:15"],
  ["12am", "00:00"],
  ["12 pm", "12:00"],
  ["24:00", null],
  ["7:60", null],
  ["7:5", null],
  ["13 pm", null],
  ["", null],
])("the time %j is %j", (text, expectedTime) => {
  expect(parseTimeOfDay(text)).toBe(expectedTime);
});

test.each([
  ["distance", "0", "Choose a target between 0.1 and 10,000 km."],
  ["time", "-3", "Choose a target between 0.1 and 500 h."],
  ["count", "2.5", "Use a whole number of activities."],
  ["climb", "", "Enter a number."],
])("a %s goal of %j is refused", (kind, target, message) => {
  const { error } = createGoalFormSchema("km").safeParse({
    kind,
    period: "week",
    activityType: null,
    target,
  });
  expect(error?.issues).toMatchObject([{ path: ["target"], message }]);
});

describe("planned workout", () => {
  const workout = createPlannedWorkoutRecord({
    date: "2026-06-10",
    time: "07:00",
    reminderMin: 30,
  });
  const input = getPlannedWorkoutFormInput(workout, "mi");
  const clock = { getTimeMs: () => new Date(2026, 5, 10, 6, 40).getTime() };
  const schema = createPlannedWorkoutFormSchema("mi", clock, null);

  test("miles are stored as kilometres", () => {
    expect(
      schema.parse({ ...input, time: "6pm", distance: "3,1", pace: "8'00" }),
    ).toMatchObject({
      time: "18:00",
      targetKm: 4.989,
      targetPaceSecPerKm: 298.26,
    });
  });

  test("every invalid field is reported at once", () => {
    const { error } = schema.safeParse({
      ...input,
      distance: "-1",
      pace: "fast",
    });
    expect(error?.issues.map(({ path }) => path[0])).toEqual([
      "reminderMin",
      "distance",
      "pace",
    ]);
  });

  test("a reminder that is still ahead, absent or unchanged is accepted", () => {
    expect(schema.safeParse({ ...input, reminderMin: 15 }).success).toBe(true);
    expect(schema.safeParse({ ...input, reminderMin: null }).success).toBe(
      true,
    );
    expect(
      createPlannedWorkoutFormSchema("mi", clock, workout).safeParse(input)
        .success,
    ).toBe(true);
  });
});
