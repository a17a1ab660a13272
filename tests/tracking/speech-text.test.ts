import { createCoachReport } from "@roundway/core/coach/coach";
import { DEFAULT_COACH_SETTINGS } from "@roundway/core/schemas/coach-settings";
import { expect, test } from "vitest";
import {
  getCoachPreviewText,
  getPromptText,
} from "@/lib/speech-text/prompt-text";
import { getPaceText } from "@/lib/speech-text/quantity-text";
import { getTurnText } from "@/lib/speech-text/turn-text";

const METRIC_RUN = { units: "km", activity: "run" };
const IMPERIAL_RUN = { units: "mi", activity: "run" };
const METRIC_RIDE = { units: "km", activity: "ride" };

test.each([
  [
    { action: "left", streetName: "O'Farrell & 5th" },
    "Turn left onto O'Farrell & 5th",
  ],
  [
    { action: "left", streetName: "$t(speech.paused)" },
    "Turn left onto $t(speech.paused)",
  ],
  [{ action: "right", modifier: "slight" }, "Bear right"],
  [{ action: "uturn", streetName: "Oak Street" }, "Turn around"],
  [
    { action: "straight", roundaboutExit: 2, streetName: "Ring" },
    "At the roundabout, take the second exit onto Ring",
  ],
  [{ action: "left", roundaboutExit: 11 }, "At the roundabout, take exit 11"],
])("turn %j", (turn, expectedText) => {
  expect(getTurnText(turn)).toBe(expectedText);
});

test.each([
  [200, METRIC_RUN, "In 200 metres, "],
  [30, METRIC_RUN, "In 30 metres, "],
  [400, METRIC_RIDE, "In 400 metres, "],
  [200, IMPERIAL_RUN, "In 650 feet, "],
  [30, IMPERIAL_RUN, "In 100 feet, "],
  [0, METRIC_RUN, "Now "],
])("a turn in %d m with %j", (distanceM, context, expectedPrefix) => {
  const turns = [
    { action: "left", streetName: "Oak Street" },
    { action: "right", streetName: "Elm Street" },
  ];
  expect(getPromptText({ kind: "turn", distanceM, turns }, context)).toBe(
    `${expectedPrefix}turn left onto Oak Street, then turn right.`,
  );
});

test.each([
  [338, "five minutes thirty-eight per kilometre"],
  [359.6, "six minutes per kilometre"],
  [301, "five minutes one second per kilometre"],
  [1220, "twenty minutes twenty per kilometre"],
  [4512, "75 minutes twelve per kilometre"],
])("a pace of %d s/km is spoken in words", (paceSecPerKm, expectedText) => {
  expect(getPaceText(paceSecPerKm, METRIC_RUN)).toBe(expectedText);
});

test.each([
  [
    1000,
    338,
    METRIC_RUN,
    "1 kilometre. Five minutes thirty-eight per kilometre. 22 seconds ahead of target.",
  ],
  [
    2000,
    363,
    METRIC_RUN,
    "2 kilometres. Six minutes three seconds per kilometre. Right on target.",
  ],
  [
    1609.3,
    372.8,
    IMPERIAL_RUN,
    "1 mile. Ten minutes per mile. 21 seconds behind target.",
  ],
  [
    5000,
    200,
    METRIC_RIDE,
    "5 kilometres. 18 kilometres per hour. 2 kilometres per hour behind target.",
  ],
])(
  "the coach at %d m and %d s/km with %j",
  (distanceM, paceSecPerKm, context, expectedText) => {
    const report = createCoachReport(
      { distanceM, paceSecPerKm, splitIndex: 0 },
      DEFAULT_COACH_SETTINGS,
      context.activity,
    );
    expect(getPromptText({ kind: "coach", ...report }, context)).toBe(
      expectedText,
    );
  },
);

test("the push style adds an encouragement that differs between reports", () => {
  const encouragements = Array.from({ length: 12 }, (_, index) => {
    const [calm, push] = ["calm", "push"].map((style) =>
      getCoachPreviewText(
        { ...DEFAULT_COACH_SETTINGS, style },
        METRIC_RUN,
        index,
      ),
    );
    expect(push.startsWith(calm)).toBe(true);
    return push.slice(calm.length);
  });
  expect(new Set(encouragements).size).toBe(12);
});

test.each([
  [{ kind: "depart", bearingDeg: 130 }, "Head south-east."],
  [{ kind: "offRoute" }, "Off route."],
  [
    { kind: "rejoin", distanceM: 52, bearingDeg: 0, relativeDirection: "left" },
    "The route is 50 metres to your left.",
  ],
  [
    {
      kind: "rejoin",
      distanceM: 990,
      bearingDeg: 350,
      relativeDirection: null,
    },
    "The route is 1 kilometre to the north.",
  ],
  [
    { kind: "climb", lengthM: 1225, riseM: 61.7 },
    "Climb ahead: 62 metres up over 1.2 kilometres.",
  ],
  [
    { kind: "takeMeBack", remainingM: 880, shouldTurnAround: true },
    "Turn around. It's 900 metres back to the start.",
  ],
  [
    { kind: "distance", distanceM: 2454, remainingM: 2560 },
    "2.45 kilometres so far. 2.6 kilometres to go.",
  ],
  [
    {
      kind: "status",
      distanceM: 0,
      movingSec: 0,
      avgPaceSecPerKm: null,
      heartRateBpm: null,
    },
    "0 kilometres in 0 seconds.",
  ],
  [
    {
      kind: "status",
      distanceM: 12_400,
      movingSec: 3725,
      avgPaceSecPerKm: 300,
      heartRateBpm: 151,
    },
    "12.4 kilometres in 1 hour 2 minutes. Averaging five minutes per kilometre. Heart rate 151.",
  ],
  [
    { kind: "finished", distanceM: 1000, movingSec: 359.7 },
    "Run finished. 1 kilometre in 6 minutes.",
  ],
])("prompt %j", (prompt, expectedText) => {
  expect(getPromptText(prompt, METRIC_RUN)).toBe(expectedText);
});
