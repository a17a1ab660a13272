import type { Page } from "@playwright/test";
import { readAllChanges } from "../tests/support/api-client";
import { createActivityRecord } from "../tests/support/records";
import { createRoute } from "../tests/tracking/workout-simulation";
import {
  getButton,
  openApp,
  openSignedIn,
  openTab,
  pressDialogButton,
  syncDevice,
} from "./support/app";
import { expect, test } from "./support/fixtures";
import {
  advanceWorkout,
  connectWatch,
  expectMetric,
  finishWorkout,
  pressStart,
  readSpokenTexts,
  setGpsControls,
  startFreeWorkout,
} from "./support/workout";

/** Signs in with one saved route, whose first turn is a right turn after 260 m. The athlete covers 2.5 m/s. */
async function openWithSavedRoute(page: Page) {
  const account = await openSignedIn(page);
  const route = createRoute("0,0 0,260 400,260 400,0 0,0");
  await account.put(`/routes/${route.id}`, route);
  await syncDevice(page);
  await setGpsControls(page, { paceSecPerKm: 400 });
  return account;
}

async function startSavedRoute(page: Page) {
  await openTab(page, "Routes");
  await getButton(page, /^Test loop/).click();
  await getButton(page, "Start").click();
  await pressStart(page);
}

function expectSpoken(page: Page, expectedText: string) {
  return expect
    .poll(() => readSpokenTexts(page))
    .toContainEqual(expect.stringContaining(expectedText));
}

test("acceptance check 6: a turn is announced at 200 m and at 30 m", async ({
  page,
}) => {
  await openWithSavedRoute(page);
  await startSavedRoute(page);
  const readTurnPrompts = async () =>
    (await readSpokenTexts(page)).filter((text) => text.includes("Street 0"));

  // The steps end 210, 195, 40, 25 and 10 m before the turn.
  for (const [durationSec, expectedCount] of [
    [20, 0],
    [6, 1],
    [62, 1],
    [6, 2],
    [6, 2],
  ]) {
    await advanceWorkout(page, durationSec, 31);
    expect(await readTurnPrompts()).toHaveLength(expectedCount);
  }
  expect(await readTurnPrompts()).toEqual([
    "In 200 metres, turn right onto Street 0.",
    "In 30 metres, turn right onto Street 0.",
  ]);
  await expectMetric(page, "Distance", "0.25 km");
  await expect(page.getByTestId("turn-banner")).toContainText(
    "Turn right onto Street 0",
  );
});

test("acceptance check 7: three fixes 50 m from the route say Off route", async ({
  page,
}) => {
  await openWithSavedRoute(page);
  await startSavedRoute(page);
  await advanceWorkout(page, 50, 25);
  await setGpsControls(page, { motion: "jump" });
  await advanceWorkout(page, 2);
  expect(await readSpokenTexts(page)).not.toContain("Off route.");
  await advanceWorkout(page, 1);
  expect(await readSpokenTexts(page)).toContain("Off route.");
  await expect(page.getByTestId("turn-banner")).toContainText("Off route");

  await setGpsControls(page, { motion: "follow" });
  await advanceWorkout(page, 30);
  await expectSpoken(page, "Back on route.");
  await getButton(page, "Workout options").click();
  await pressDialogButton(page, /^Take me back/);
  await expectSpoken(page, "Turn around.");
  await advanceWorkout(page, 80, 10);
  await expect(page.getByTestId("turn-banner")).toContainText("Route complete");
});

test("acceptance check 8: 1 km at 6:00/km and 70 kg gives 6:00 and 70 kcal", async ({
  page,
}) => {
  const account = await openSignedIn(page, { profile: { weightKg: 70 } });
  await setGpsControls(page, { paceSecPerKm: 360 });
  await startFreeWorkout(page);
  await advanceWorkout(page, 360, 60);
  await expectMetric(page, "Pace", "6:00 /km");
  await expectMetric(page, "Heart rate", "– bpm");
  await finishWorkout(page);

  await expectMetric(page, "Distance", "1.00 km");
  await expectMetric(page, "Time", "6:00");
  await expectMetric(page, "Calories", "70 kcal");
  await getButton(page, "Save").click();
  await expect(page).toHaveURL(/\/history$/);
  await syncDevice(page);
  const { items } = await readAllChanges(account, "/activities");
  expect(items).toMatchObject([
    { movingSec: 360, kcal: expect.closeTo(70, 0) },
  ]);
});

test("acceptance check 12: offline, Build says so and a saved route still starts", async ({
  page,
  context,
}) => {
  const account = await openWithSavedRoute(page);
  await context.setOffline(true);
  await getButton(page, /^Build/).click();
  await expect(
    page.getByText("No connection — saved routes still work."),
  ).toBeVisible();

  await startSavedRoute(page);
  await advanceWorkout(page, 30, 10);
  await expectSpoken(page, "In 200 metres");
  await finishWorkout(page);
  await expectMetric(page, "Time", "0:30");
  await context.setOffline(false);
  await expect
    .poll(async () => (await readAllChanges(account, "/activities")).items)
    .toHaveLength(1);
});

test("voice commands control the workout, and Discard asks first and keeps a watch's recording", async ({
  page,
}) => {
  const account = await openSignedIn(page);
  await startFreeWorkout(page);
  await advanceWorkout(page, 60, 60);
  const sayText = async (text: string) => {
    await expect(getButton(page, "Stop listening")).toBeVisible();
    await page.evaluate(
      (words) => window.roundwayDev.microphone.sayText(words),
      text,
    );
  };
  await getButton(page, "Speak a command").click();
  await pressDialogButton(page, "Continue");
  await sayText("Pause my run");
  await expect(getButton(page, "Resume")).toBeVisible();
  for (const [command, expectedReply] of [
    ["resume", "Resumed."],
    ["status", "Averaging"],
    ["how far", "so far."],
    ["play some music", "didn't catch that"],
    ["finish", "Say yes or no."],
  ]) {
    await getButton(page, "Speak a command").click();
    await sayText(command);
    await expectSpoken(page, expectedReply);
  }
  await expect(page.getByRole("status")).toContainText("Say yes or no.");
  await sayText("yes");

  await getButton(page, "Discard").click();
  await pressDialogButton(page, "Keep it");
  await expectMetric(page, "Time", "1:00");
  await syncDevice(page);
  const [{ startedAt, endedAt }] = (
    await readAllChanges(account, "/activities")
  ).items;
  const watchCopy = createActivityRecord({
    startedAt,
    endedAt,
    source: "healthImport",
    externalId: "watch-workout",
  });
  await account.put(`/activities/${watchCopy.id}`, watchCopy);
  await syncDevice(page);
  await getButton(page, "Discard").click();
  await pressDialogButton(page, "Discard");
  await expect(page).toHaveURL(/\/history$/);
  await syncDevice(page);
  expect((await readAllChanges(account, "/activities")).items).toMatchObject([
    { id: watchCopy.id },
  ]);
});

test("the coach follows its settings, and the watch gives heart rate and mirrors turns", async ({
  page,
}) => {
  await openWithSavedRoute(page);
  await connectWatch(page);
  await page.evaluate(async () => {
    const { notifications } =
      window.roundwayDev.runtime.session.store.getState().account!;
    await notifications.requestAccess();
    await notifications.settings.updateValues({ postsTurnPrompts: true });
  });
  await openTab(page, "Plan");
  await page.getByRole("radio", { name: "Coach" }).click();
  await page.getByRole("radio", { name: "0.5 km" }).click();
  await getButton(page, /^Run/).click();
  await page.getByRole("textbox", { name: "Pace" }).fill("6.20");
  await pressDialogButton(page, "Save");
  await getButton(page, "Play a sample").click();
  await expectSpoken(page, await page.getByTestId("coach-sample").innerText());

  await startSavedRoute(page);
  await advanceWorkout(page, 205, 41);
  await expectSpoken(page, "20 seconds behind");
  await expect(
    page.getByRole("group", { name: /^Heart rate: \d+/ }),
  ).toBeVisible();
  expect(
    await page.evaluate(() =>
      window.roundwayDev.transcript.getTexts("notification"),
    ),
  ).toContain("In 30 metres, turn right onto Street 0.");
});

test("a first workout asks for location and shows the battery note, and the dev panel drives it", async ({
  page,
}) => {
  await openSignedIn(page);
  await setGpsControls(page, { accessLevel: "undetermined" });
  await openApp(page, "/workout");
  await expect(getButton(page, "Start run")).toBeDisabled();
  await getButton(page, "Allow location").click();
  await page.getByRole("radio", { name: "Walk" }).click();
  await getButton(page, "Start walk").click();
  await expect(page.getByRole("dialog")).toContainText("drains the battery");
  await pressDialogButton(page, "Got it, start");

  await getButton(page, "Dev tools").click();
  await getButton(page, "60×").click();
  await getButton(page, "Stand").click();
  await expect(page.getByRole("log")).toContainText("Auto-paused.");
  await getButton(page, "Follow").click();
  await expect(page.getByText("Recording", { exact: true })).toBeVisible();
  await getButton(page, "Lost").click();
  await expect(page.getByText("Searching for GPS")).toBeVisible();
});
