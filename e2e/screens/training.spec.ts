import type { Locator } from "@playwright/test";
import {
  getButton,
  openSignedIn,
  openTab,
  pressDialogButton,
} from "../support/app";
import { expect, test } from "../support/screen-capture";
import { chooseOption, fillField, openSection } from "../support/training";

function scrollToTop(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}

test("training screens of a new account", async ({ page, captureScreen }) => {
  await openSignedIn(page, { profile: { units: "mi" } });
  await openSection(page, "Activities");
  await expect(page.getByText("No activities yet")).toBeVisible();
  await captureScreen("history-empty");
  await openSection(page, "Goals");
  await captureScreen("goals-empty");

  await openSection(page, "Schedule");
  await getButton(page, "Plan a workout").click();
  await getButton(page, "Previous week").click();
  await fillField(page, "Distance", "0");
  await getButton(page, "Save").click();
  await expect(page.getByText("would be in the past")).toBeVisible();
  await captureScreen("planned-workout-errors");
  await getButton(page, "Next week").click();
  await fillField(page, "Distance", "6.2");
  await page.evaluate(() =>
    window.roundwayDev.notifications.store.setState({ promptAnswer: "denied" }),
  );
  await getButton(page, "Save").click();
  await expect(page.getByText("Notifications are blocked")).toBeVisible();
  await captureScreen("schedule-denied");

  await page.evaluate(() =>
    window.roundwayDev.health.store.setState({ condition: "denied" }),
  );
  await openTab(page, "Settings");
  await page.getByRole("switch", { name: "Test Health" }).click();
  await scrollToTop(page.getByRole("heading", { name: "Health and watch" }));
  await captureScreen("health-denied");
  await getButton(page, "Open Test Health").click();
  await page.getByRole("switch", { name: "Test Health" }).click();
  await expect(page.getByText("12 workouts imported")).toBeVisible();
  await captureScreen("health-connected");
  await openSection(page, "Activities");
  await captureScreen("history-imported");
});

test("training screens after six months", async ({ page, captureScreen }) => {
  await openSignedIn(page);
  await page.evaluate(() => window.roundwayDev.seedTraining());
  await openSection(page, "Activities");
  await captureScreen("history");
  await page.getByTestId("activity-card").first().click();
  await expect(page.getByRole("heading", { name: "Splits" })).toBeVisible();
  await captureScreen("activity");
  await getButton(page, "Share stats card").click();
  await captureScreen("activity-share");
  await pressDialogButton(page, "Close");
  await getButton(page, "Back").click();

  await openSection(page, "Stats");
  await captureScreen("stats");
  await getButton(page, "Previous week").click();
  await getButton(page, "Share this week").click();
  await captureScreen("stats-share");
  await pressDialogButton(page, "Close");
  await chooseOption(page, "Month");
  await scrollToTop(page.getByRole("heading", { name: "Pace trend" }));
  await captureScreen("stats-bests");

  await openSection(page, "Goals");
  await captureScreen("goals");
  await getButton(page, "New goal").click();
  await chooseOption(page, "50");
  await captureScreen("goal-editor");
  await getButton(page, "Save").click();

  await openSection(page, "Schedule");
  await captureScreen("schedule");
  await getButton(page, "Plan a workout").click();
  await getButton(page, /^No saved route/).click();
  await captureScreen("planned-workout-routes");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: "climb" })
    .first()
    .click();
  await fillField(page, "Target pace", "5.30");
  await captureScreen("planned-workout-editor");
});
