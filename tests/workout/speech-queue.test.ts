import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { SpeechQueue } from "@/lib/workout/speech-queue";

const UTTERANCE_MS = 1000;
const UNSTARTED_TEXT = "a long text that an engine ignores after its shutdown";
let calls: string[];
let queue: SpeechQueue;

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  calls = [];
  queue = new SpeechQueue(
    {
      canDuckMusic: true,
      acquireAudio: async () => void calls.push("acquire"),
      releaseAudio: async () => void calls.push("release"),
      stopSpeaking: async () => void calls.push("stop"),
      speakText(text, onStart) {
        calls.push(text);
        if (text === UNSTARTED_TEXT) return new Promise(() => {});
        onStart();
        return new Promise((resolve, reject) => {
          if (text === "failing") reject(new Error("synthesis failed"));
          else if (text !== "hanging") setTimeout(resolve, UTTERANCE_MS);
        });
      },
    },
    { getTimeMs: () => Date.now() },
    () => true,
  );
});
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

function enqueueText(text: string, priority = 0, expiresAtMs = Infinity) {
  queue.enqueueUtterances([{ text, priority, expiresAtMs }]);
}

test("speaks by priority and then by age, inside one audio session", async () => {
  enqueueText("coach");
  enqueueText("first turn", 3);
  enqueueText("second turn", 3);
  await vi.advanceTimersByTimeAsync(UTTERANCE_MS / 2);
  expect(calls).toEqual(["acquire", "first turn"]);
  await vi.runAllTimersAsync();
  expect(calls).toEqual([
    "acquire",
    "first turn",
    "second turn",
    "coach",
    "release",
  ]);
});

test("lets a turn interrupt the coach, and not another turn", async () => {
  for (const [text, priority] of [
    ["coach", 0],
    ["first turn", 3],
    ["second turn", 3],
  ] as const) {
    enqueueText(text, priority);
    await vi.advanceTimersByTimeAsync(100);
  }
  await vi.runAllTimersAsync();
  expect(calls).toEqual([
    "acquire",
    "coach",
    "stop",
    "first turn",
    "second turn",
    "release",
  ]);
});

test("drops an utterance that expires while it waits", async () => {
  enqueueText("first");
  enqueueText("stale", 0, UTTERANCE_MS - 1);
  await vi.runAllTimersAsync();
  expect(calls).toEqual(["acquire", "first", "release"]);
});

test.each(["failing", "hanging"])(
  "continues and restores the music after a %s utterance",
  async (text) => {
    vi.spyOn(console, "warn").mockImplementation(() => {});
    enqueueText(text);
    enqueueText("next");
    await vi.runAllTimersAsync();
    expect(calls).toEqual(["acquire", text, "stop", "next", "release"]);
  },
);

test("restores the music after 5 s if the utterance does not start, and reports failure until one completes", async () => {
  enqueueText(UNSTARTED_TEXT);
  await vi.advanceTimersByTimeAsync(5000);
  expect(calls).toEqual(["acquire", UNSTARTED_TEXT, "stop", "release"]);
  expect(queue.store.getState().isFailing).toBe(true);
  enqueueText("next");
  await vi.runAllTimersAsync();
  expect(queue.store.getState().isFailing).toBe(false);
});

test("gives a started utterance more than 5 s, and reports no failure when it is interrupted", async () => {
  enqueueText("hanging");
  await vi.advanceTimersByTimeAsync(5500);
  expect(calls).toEqual(["acquire", "hanging"]);
  queue.cancelUtterances();
  await vi.runAllTimersAsync();
  expect(queue.store.getState().isFailing).toBe(false);
});

test("times out by the clock while timers are suspended", async () => {
  enqueueText("hanging");
  await vi.advanceTimersByTimeAsync(0);
  vi.setSystemTime(60_000);
  queue.checkTimeout();
  await queue.waitUntilIdle();
  expect(calls).toEqual(["acquire", "hanging", "stop", "release"]);
});

test("is silent during recognition, and activates the session again afterwards", async () => {
  enqueueText("coach");
  await vi.advanceTimersByTimeAsync(100);
  await queue.suspendDuring(async () => {
    enqueueText("turn", 3);
    await vi.advanceTimersByTimeAsync(UTTERANCE_MS);
    calls.push("recognized");
  });
  await vi.runAllTimersAsync();
  expect(calls).toEqual([
    "acquire",
    "coach",
    "stop",
    "release",
    "recognized",
    "acquire",
    "turn",
    "release",
  ]);
});

test("releases the session after a recognition without a reply", async () => {
  await queue.suspendDuring(async () => {});
  await queue.waitUntilIdle();
  expect(calls).toEqual(["release"]);
});
