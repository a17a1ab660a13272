import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { WorkoutDevice } from "./workout-device";

const EXPECTED_TURN_TEXTS = [
  expect.stringContaining("In 200 metres"),
  expect.stringContaining("In 30 metres"),
];

let device: WorkoutDevice;
let postedTexts: string[];

beforeEach(async () => {
  postedTexts = [];
  device = await WorkoutDevice.openDevice({
    notifications: {
      getAccess: async () => "granted",
      listReminderIds: async () => [],
      postTurnPrompt: async (text) => void postedTexts.push(text),
    },
  });
  vi.useFakeTimers();
  await device.startRun();
});
afterEach(() => {
  vi.useRealTimers();
});

/** After its shutdown, Android's engine accepts each utterance and reports no event for it. */
function shutDownEngine() {
  return vi
    .spyOn(device.services.speechOutput!, "speakText")
    .mockImplementation(() => new Promise(() => {}));
}

/** Fires no timer, as in the background on Android. The first turn is at 1,500 m. */
async function advanceToDistance(distanceM: number) {
  while (device.simulator.distanceM < distanceM) {
    await device.workout.handleFixes(device.simulator.advance(1));
    await vi.advanceTimersByTimeAsync(0);
  }
}

test("posts each turn once if the user asks for it, also while speech fails", async () => {
  await device.account.notifications.settings.updateValues({
    postsTurnPrompts: true,
  });
  await advanceToDistance(1400);
  shutDownEngine();
  await advanceToDistance(1550);
  expect(postedTexts).toEqual(EXPECTED_TURN_TEXTS);
});

test("posts the first prompt that fails before its turn is reached", async () => {
  await advanceToDistance(1400);
  shutDownEngine();
  await advanceToDistance(1494);
  expect(postedTexts).toEqual(EXPECTED_TURN_TEXTS.slice(1));
});

test("posts turns without delay after a failure, until speech works again", async () => {
  const speakText = shutDownEngine();
  await advanceToDistance(1476);
  expect(postedTexts).toEqual(EXPECTED_TURN_TEXTS);
  speakText.mockRestore();
  await advanceToDistance(3050);
  expect(postedTexts).toEqual(EXPECTED_TURN_TEXTS);
});

test("posts no passed turn when a later prompt fails, and none while the voice is off", async () => {
  await advanceToDistance(1600);
  shutDownEngine();
  await advanceToDistance(2100);
  expect(device.account.announcer.queue.store.getState().isFailing).toBe(true);
  await device.account.workoutPreferences.updateValues({
    isVoiceEnabled: false,
  });
  await advanceToDistance(3050);
  expect(postedTexts).toEqual([]);
});
