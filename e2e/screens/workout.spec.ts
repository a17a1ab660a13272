import { createGoalRecord } from "../../tests/support/records";
import {
  createAccount,
  getButton,
  openApp,
  openSignedIn,
  openTab,
  pressDialogButton,
} from "../support/app";
import { expect, test } from "../support/screen-capture";
import {
  advanceWorkout,
  buildLoops,
  connectWatch,
  holdButton,
  openWorkoutSetup,
  pressStart,
  setGpsControls,
} from "../support/workout";

test("screens of a guided run", async ({ page, server, captureScreen }) => {
  const account = await createAccount(server.url);
  const goal = createGoalRecord();
  await account.put(`/goals/${goal.id}`, goal);
  await openSignedIn(page, { account });
  await connectWatch(page);
  const [route] = await buildLoops(page, account);
  await openWorkoutSetup(page, route);
  await expect(page.getByText("GPS ready")).toBeVisible();
  await captureScreen("workout-ready");

  await pressStart(page);
  await advanceWorkout(page, 500, 50);
  await captureScreen("workout-active");
  await setGpsControls(page, { motion: "leave" });
  await advanceWorkout(page, 25);
  await getButton(page, "Lock screen").click();
  await captureScreen("workout-off-route-locked");
  await holdButton(page, "Hold to unlock");
  await setGpsControls(page, { motion: "follow" });
  await advanceWorkout(page, 200, 50);
  await getButton(page, "Workout options").click();
  await captureScreen("workout-options");
  await pressDialogButton(page, "Close");
  await getButton(page, "Pause").click();
  await getButton(page, "Speak a command").click();
  await pressDialogButton(page, "Continue");
  await expect(page.getByText("Listening…")).toBeVisible();
  await captureScreen("workout-paused-listening");

  await getButton(page, "Minimise workout").click();
  await openTab(page, "Settings");
  await captureScreen("workout-bar");
  await openApp(page, "/history");
  await expect(page.getByText("Your run is safe")).toBeVisible();
  await captureScreen("workout-recovery");
  await getButton(page, "Resume").click();
  await expect(getButton(page, "Pause")).toBeVisible();
  await advanceWorkout(page, 1200, 100);
  await getButton(page, "Finish").click();
  await pressDialogButton(page, "Finish");

  await expect(page.getByRole("heading", { name: "Splits" })).toBeVisible();
  await captureScreen("summary");
  for (const name of ["Splits", "Pace"]) {
    await page
      .getByRole("heading", { name, exact: true })
      .evaluate((heading) => heading.scrollIntoView());
    await captureScreen(`summary-${name.toLowerCase()}`);
  }
});

test("coach screens, and a workout without precise location", async ({
  page,
  captureScreen,
}) => {
  await openSignedIn(page);
  await openTab(page, "Plan");
  await page.getByRole("radio", { name: "Coach" }).click();
  await page.getByRole("radio", { name: "Push" }).click();
  await captureScreen("coach");
  await getButton(page, /^Run/).click();
  await page.getByRole("textbox", { name: "Pace" }).fill("5:75");
  await pressDialogButton(page, "Save");
  await captureScreen("coach-target-error");

  await setGpsControls(page, { isPrecise: false });
  await openApp(page, "/workout");
  await expect(page.getByText("too rough to record")).toBeVisible();
  await expect(getButton(page, "Start run")).toBeDisabled();
  await captureScreen("workout-ready-approximate");
  await openApp(page, "/summary?id=unknown");
  await expect(page.getByText("This workout is gone")).toBeVisible();
  await captureScreen("summary-missing");
});
