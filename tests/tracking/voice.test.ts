import { parseVoiceCommand } from "@roundway/core/voice/commands";
import {
  IDLE_VOICE_DIALOG,
  interpretSpeech,
  isAwaitingConfirmation,
} from "@roundway/core/voice/dialog";
import { describe, expect, test } from "vitest";

test.each([
  [
    "pause",
    [
      "pause",
      " Pause my run. ",
      "PAWS",
      "stop",
      "hold on a second",
      "pause for the time being",
    ],
  ],
  ["resume", ["resume", "Résumé", "unpause", "let’s go", "continue my ride"]],
  [
    "requestStatus",
    [
      "status",
      "How am I doing?",
      "what's my pace",
      "how long have I been running",
    ],
  ],
  [
    "requestDistance",
    [
      "how far",
      "how far is left",
      "How far to the finish?",
      "how many miles have I done",
      "how long to go",
    ],
  ],
  ["takeMeBack", ["take me back", "take me home", "back to the start"]],
  [
    "finish",
    ["finish", "Finnish", "end my workout", "stop the run", "I'm done"],
  ],
  [null, ["", "what a weekend", "don't stop", "I'm not finished", "yes"]],
])("parses the phrases for %s", (expectedCommand, transcripts) => {
  for (const transcript of transcripts)
    expect(parseVoiceCommand(transcript), transcript).toBe(expectedCommand);
});

test("the first understood alternative is used", () => {
  expect(
    interpretSpeech(IDLE_VOICE_DIALOG, ["cause", "pause", "status"], 5).event,
  ).toEqual({ type: "pause", timeMs: 5 });
  expect(interpretSpeech(IDLE_VOICE_DIALOG, ["cause"], 5)).toMatchObject({
    event: null,
    prompts: [{ kind: "notUnderstood" }],
  });
});

describe("finish", () => {
  const question = interpretSpeech(IDLE_VOICE_DIALOG, ["finish"], 0);

  test("asks first", () => {
    expect(question).toMatchObject({
      event: null,
      prompts: [{ kind: "confirmFinish" }],
    });
    expect(isAwaitingConfirmation(question.dialog, 5000)).toBe(true);
  });

  test.each(["yes", "Yeah, finish it", "finish", "yes stop"])(
    "is confirmed by %j",
    (answer) => {
      expect(interpretSpeech(question.dialog, [answer], 5000).event).toEqual({
        type: "finish",
        timeMs: 5000,
      });
    },
  );

  test.each(["no", "don't finish", "not sure", "yes, no, wait", "banana", ""])(
    "is cancelled by %j",
    (answer) => {
      expect(interpretSpeech(question.dialog, [answer], 5000)).toMatchObject({
        dialog: IDLE_VOICE_DIALOG,
        event: null,
        prompts: [{ kind: "finishCancelled" }],
      });
    },
  );

  test("is replaced by another command", () => {
    expect(
      interpretSpeech(question.dialog, ["okay how far"], 5000).event.type,
    ).toBe("requestDistance");
  });

  test("is not confirmed by a late answer", () => {
    expect(interpretSpeech(question.dialog, ["yes"], 60_000).event).toBeNull();
  });
});
