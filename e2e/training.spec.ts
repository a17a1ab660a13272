import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { createPlannedWorkoutRecord } from "../tests/support/records";
import { createActivityAt } from "../tests/support/training";
import {
  getButton,
  openSignedIn,
  openTab,
  pressDialogButton,
  syncDevice,
} from "./support/app";
import { expect, test } from "./support/fixtures";
import {
  chooseOption,
  fillField,
  freezeClock,
  openSection,
  runMenuAction,
} from "./support/training";
import {
  advanceWorkout,
  buildLoops,
  connectWatch,
  finishWorkout,
  openWorkoutSetup,
  pressStart,
  setGpsControls,
  startFreeWorkout,
} from "./support/workout";

test.use({ timezoneId: "Europe/Berlin" });

/** A Saturday. Clocks go forward on the next day. */
const NOW = "2026-03-28T10:00+01:00";

async function openAtFixedTime(page: Page) {
  const account = await openSignedIn(page);
  await freezeClock(page, NOW);
  await syncDevice(page);
  return account;
}

function countPendingReminders(page: Page) {
  return page.evaluate(
    async () =>
      (await window.roundwayDev.notifications.service.listReminderIds()).length,
  );
}

function readWorkoutState(page: Page) {
  return page.evaluate(() => {
    const { start, settings } = window.roundwayDev.runtime.session.store
      .getState()
      .account!.workout.store.getState().state!;
    return {
      route: start.route,
      targetPace: settings.coach.targetPaceSecPerKm,
    };
  });
}

async function downloadFile(page: Page, startDownload: () => Promise<void>) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    startDownload(),
  ]);
  return readFile(await download.path());
}

test("acceptance check 1: a new account shows the empty states of My routes and History", async ({
  page,
}) => {
  await openSignedIn(page);
  await openTab(page, "Routes");
  await expect(page.getByText("No saved routes yet")).toBeVisible();
  await openTab(page, "History");
  await expect(page.getByText("No activities yet")).toBeVisible();
  await chooseOption(page, "Stats");
  await expect(page.getByText("No stats yet")).toBeVisible();
  await getButton(page, "Build a loop").click();
  await expect(
    page.getByRole("tab", { name: "Build", selected: true }),
  ).toBeVisible();
});

test("acceptance check 10: a 4 km run is 40% of a weekly 10 km goal", async ({
  page,
}) => {
  await openAtFixedTime(page);
  await openSection(page, "Goals");
  await getButton(page, "Set a goal").click();
  await fillField(page, "Target", "0");
  await getButton(page, "Save").click();
  await expect(
    page.getByText("Choose a target between 0.1 and 10,000 km."),
  ).toBeVisible();
  await fillField(page, "Target", "10");
  await getButton(page, "Save").click();
  const goal = page.getByRole("group", { name: "Move 10 km a week" });
  await expect(goal).toContainText("0 of 10 km");

  await startFreeWorkout(page);
  await setGpsControls(page, { paceSecPerKm: 300 });
  await advanceWorkout(page, 1200, 60);
  await finishWorkout(page);
  await expect(goal).toContainText("40%");
  await getButton(page, "Save").click();
  await openSection(page, "Goals");
  await expect(goal).toContainText("40%");

  await runMenuAction(page, "Move 10 km a week", "Edit");
  await fillField(page, "Target", "3,5");
  await getButton(page, "Save").click();
  await expect(page).toHaveURL(/plan\/goals$/);
  await expect(
    page.getByRole("group", { name: "Move 3.5 km a week" }),
  ).toContainText("Goal reached");
  await runMenuAction(page, "Move 3.5 km a week", "Delete");
  await expect(page.getByText("No goals yet")).toBeVisible();
});

test("acceptance check 11: tomorrow's 30 min reminder fires at its time, and follows an edit and a deletion", async ({
  page,
  context,
}) => {
  const readDelivered = () =>
    page.evaluate(() =>
      window.roundwayDev.notifications.store
        .getState()
        .delivered.map(({ timeMs, title, body }) => ({ timeMs, title, body })),
    );
  await openAtFixedTime(page);
  await context.setOffline(true);
  await openSection(page, "Schedule");
  for (const distance of ["5", "8", "12"]) {
    await getButton(page, "Plan a workout").click();
    await chooseOption(page, /^Sunday,? 29 March/);
    await chooseOption(page, "30 min");
    await fillField(page, "Distance", distance);
    await getButton(page, "Save").click();
  }
  await runMenuAction(page, "8 km run", "Edit");
  await fillField(page, "Start time", "6pm");
  await getButton(page, "Save").click();
  await runMenuAction(page, "12 km run", "Delete");
  await expect.poll(() => countPendingReminders(page)).toBe(2);

  await freezeClock(page, "2026-03-29T06:29:59+02:00");
  expect(await readDelivered()).toEqual([]);
  for (const time of ["06:30:00", "17:29:59", "17:30:00"])
    await freezeClock(page, `2026-03-29T${time}+02:00`);
  expect(await readDelivered()).toEqual([
    {
      timeMs: Date.parse("2026-03-29T06:30+02:00"),
      title: "5 km run",
      body: "Today at 07:00",
    },
    {
      timeMs: Date.parse("2026-03-29T17:30+02:00"),
      title: "8 km run",
      body: "Today at 18:00",
    },
  ]);

  await chooseOption(page, "Goals");
  await openTab(page, "Settings");
  await page.evaluate(() =>
    window.roundwayDev.notifications.store.getState().delivered[0].reportTap!(),
  );
  await expect(getButton(page, "More actions for 5 km run")).toBeVisible();
  await context.setOffline(false);
  await syncDevice(page);
});

test("a planned workout passes its route and pace on, is done after the run, and reopens when that is deleted", async ({
  page,
}) => {
  const account = await openAtFixedTime(page);
  const [route] = await buildLoops(page, account, { targetKm: 1.5 });
  const workout = createPlannedWorkoutRecord({
    date: "2026-03-28",
    targetKm: 1.5,
    targetPaceSecPerKm: 315,
    routeId: route.id,
  });
  await account.put(`/routes/${route.id}`, { ...route, saved: true });
  await account.put(`/planned-workouts/${workout.id}`, workout);
  await syncDevice(page);
  await openSection(page, "Schedule");
  await getButton(page, "Open route").click();
  await getButton(page, /^Start/).click();
  await pressStart(page);
  expect(await readWorkoutState(page)).toMatchObject({
    route: { id: route.id },
    targetPace: 315,
  });
  await advanceWorkout(page, 480, 60);
  await finishWorkout(page);
  await getButton(page, "Save").click();
  await openSection(page, "Schedule");
  await expect(page.getByText("1 of 1 done")).toBeVisible();

  await openSection(page, "Activities");
  await page.getByTestId("activity-card").click();
  await runMenuAction(page, route.name, "Delete");
  await pressDialogButton(page, "Delete");
  await expect(page.getByText("No activities yet")).toBeVisible();
  await account.delete(`/routes/${route.id}`);
  await syncDevice(page);
  await openSection(page, "Schedule");
  await expect(page.getByText("0 of 1 done")).toBeVisible();
  await getButton(page, "Build loops").click();
  await expect(page.getByRole("textbox", { name: "Distance" })).toHaveValue(
    "1.5",
  );
});

test("an activity is exported, shared and run again along its own track", async ({
  page,
}) => {
  const account = await openAtFixedTime(page);
  const [route] = await buildLoops(page, account, { targetKm: 2 });
  await openWorkoutSetup(page, route);
  await connectWatch(page);
  await pressStart(page);
  await advanceWorkout(page, route.actualKm * 360, 60);
  await finishWorkout(page);
  await getButton(page, "Save").click();
  await page.getByTestId("activity-card").first().click();

  const gpx = await downloadFile(page, () =>
    runMenuAction(page, route.name, /^Export GPX/),
  );
  expect(gpx.toString()).toMatch(/<time>[^]*:hr>1\d\d</);
  await getButton(page, "Share stats card").click();
  await expect(
    page.getByRole("switch", { name: "Hide start and end" }),
  ).toBeChecked();
  const png = await downloadFile(page, () => pressDialogButton(page, "Share"));
  expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1080, 1920]);

  await getButton(page, "Run this route again").click();
  await pressStart(page);
  expect((await readWorkoutState(page)).route?.actualKm).toBeCloseTo(
    route.actualKm,
    0.7,
  );
});

test("History filters, and Stats compares periods and shows values on touch, offline and in miles", async ({
  page,
  context,
}) => {
  const account = await openSignedIn(page, { profile: { units: "mi" } });
  await freezeClock(page, NOW);
  for (const activity of [
    createActivityAt("2026-03-23T00:10+01:00", {
      distanceM: 16_093,
      movingSec: 4800,
      bestEffortsSec: { "5k": 1450 },
    }),
    createActivityAt("2026-03-22T23:00+01:00"),
    createActivityAt("2026-02-01T09:00+01:00", {
      type: "ride",
      distanceM: 0,
      previewPolyline: null,
    }),
  ])
    await account.put(`/activities/${activity.id}`, activity);
  await syncDevice(page);
  await context.setOffline(true);

  await openSection(page, "Activities");
  await expect(page.getByText("2 activities · 13.1 mi")).toBeVisible();
  await chooseOption(page, "Ride");
  await expect(page.getByTestId("activity-card")).toHaveText([
    /Morning ride.*30:00/,
  ]);
  await page.getByTestId("activity-card").click();
  await expect(page.getByRole("group", { name: "Time: 30:00" })).toBeVisible();
  await getButton(page, "Back").click();

  await chooseOption(page, "Stats");
  await expect(
    page.getByRole("group", {
      name: "Distance. This week: 10.0 mi. Last week: 3.1 mi",
    }),
  ).toBeVisible();
  await expect(getButton(page, /^5 km.*24:10/)).toBeVisible();
  const paceChart = page.getByRole("slider", { name: "Pace trend" });
  await paceChart.click({ position: { x: 60, y: 60 } });
  await expect(paceChart).toHaveAttribute(
    "aria-valuetext",
    /^9:39 \/mi · 16 Mar/,
  );
  const distanceChart = page.getByRole("slider", { name: "Distance by week" });
  await distanceChart.click({
    position: {
      x: ((await distanceChart.boundingBox())!.width * 10.5) / 12,
      y: 80,
    },
  });
  await expect(
    page.getByRole("group", { name: "Distance: 3.1 mi" }),
  ).toBeVisible();
  await chooseOption(page, "Month");
  await expect(
    page.getByText("13.1 mi more than this point last month"),
  ).toBeVisible();
});
