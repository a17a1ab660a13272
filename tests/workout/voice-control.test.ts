import { afterEach, expect, test, vi } from "vitest";
import type { RecognitionResult } from "@/lib/platform/speech";
import { WorkoutDevice } from "./workout-device";

afterEach(() => void vi.useRealTimers());

/** Runs for 100 s. The recogniser returns `results` in order, and then listens until it is cancelled. */
async function startRun(...results: (string | RecognitionResult)[]) {
  let cancel = () => {};
  const device = await WorkoutDevice.openDevice({
    speechRecognizer: {
      async recognizeUtterance() {
        const result = results.shift();
        if (typeof result === "string") return { transcripts: [result] };
        return (
          result ??
          new Promise(
            (resolve) => (cancel = () => resolve({ failure: "cancelled" })),
          )
        );
      },
      cancelRecognition: () => cancel(),
    },
  });
  await device.startRun();
  await device.advanceTime(100);
  return { device, voiceControl: device.account.voiceControl };
}

test("runs a command, and speaks and shows the reply", async () => {
  const { device, voiceControl } = await startRun(
    "pause my run",
    "how far is left",
  );
  await voiceControl.listenForCommand();
  expect(device.status).toBe("paused");
  await voiceControl.listenForCommand();
  await device.advanceTime(0);
  expect(device.spokenTexts.at(-1)).toContain("5.7 kilometres");
  expect(voiceControl.store.getState()).toEqual({
    phase: "idle",
    replyText: device.spokenTexts.at(-1),
    failure: null,
  });
});

test("finishes only after a confirmation", async () => {
  const { device, voiceControl } = await startRun(
    "finish",
    "no",
    "yes",
    "finish",
    { transcripts: [] },
    "finish",
    "yes",
  );
  for (let attempt = 0; attempt < 3; attempt++) {
    await voiceControl.listenForCommand();
    expect(device.status).toBe("recording");
  }
  await voiceControl.listenForCommand();
  expect(await device.readActivities()).toHaveLength(1);
});

test("reports a refused microphone", async () => {
  const { voiceControl } = await startRun({ failure: "denied" });
  await voiceControl.listenForCommand();
  expect(voiceControl.store.getState()).toMatchObject({
    phase: "idle",
    failure: "denied",
  });
});

test("holds a turn prompt while it listens, and speaks it after the timeout", async () => {
  const { device, voiceControl } = await startRun();
  await device.advanceTime(330);
  vi.useFakeTimers();
  const dialog = voiceControl.listenForCommand();
  await device.advanceTime(8);
  expect(device.spokenTexts.at(-1)).not.toContain("In 200 metres");
  await vi.advanceTimersByTimeAsync(12_000);
  await dialog;
  expect(device.spokenTexts.at(-1)).toContain("In 200 metres");
});

test("stops listening by the clock while timers are suspended", async () => {
  const { device, voiceControl } = await startRun();
  vi.useFakeTimers();
  void voiceControl.listenForCommand();
  await device.advanceTime(15);
  expect(voiceControl.store.getState().phase).toBe("idle");
});
