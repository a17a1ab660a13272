import { expect, type Page } from "@playwright/test";
import type { BuildRequest } from "@roundway/core/schemas/build-request";
import type { Route } from "@roundway/core/schemas/route";
import type { GpsControls } from "../../dev/fakes/simulated-gps";
import type { TestAccount } from "../../tests/support/api-client";
import { getButton, openApp, openTab } from "./app";

export function setGpsControls(page: Page, controls: Partial<GpsControls>) {
  return page.evaluate(
    (values) => window.roundwayDev.gps.setControls(values),
    controls,
  );
}

/** Starts the workout that is getting ready. The clock is frozen, so only `advanceWorkout` moves the athlete. */
export async function pressStart(page: Page) {
  await expect(page).toHaveURL(/\/workout$/);
  await page.evaluate(() => {
    const { clock, runtime } = window.roundwayDev;
    clock.setFrozen(true);
    return runtime.session.store
      .getState()
      .account!.workoutPreferences.updateValues({ hasSeenBatteryNote: true });
  });
  await getButton(page, /^Start (run|ride|walk)$/).click();
  await expect(getButton(page, "Pause")).toBeVisible();
}

export async function startFreeWorkout(page: Page) {
  await openTab(page, "Build");
  await getButton(page, "Start without a route").click();
  await pressStart(page);
}

export function advanceWorkout(
  page: Page,
  durationSec: number,
  batchSec?: number,
) {
  return page.evaluate(
    (options) =>
      window.roundwayDev.gps.advanceSimulation(
        options.durationSec,
        options.batchSec,
      ),
    { durationSec, batchSec },
  );
}

/** Holds a button until it disappears. */
export async function holdButton(page: Page, name: string) {
  await getButton(page, name).hover();
  await page.mouse.down();
  await expect(getButton(page, name)).toBeHidden();
  await page.mouse.up();
}

export async function finishWorkout(page: Page) {
  await holdButton(page, "Finish");
  await expect(page.getByRole("heading", { name: "Summary" })).toBeVisible();
}

/** Locates a tile of the workout or a metric of the summary. */
function getMetric(page: Page, label: string) {
  return page.getByRole("group", { name: new RegExp(`^${label}: `) });
}

export function readSpokenTexts(page: Page) {
  return page.evaluate(() => window.roundwayDev.transcript.getTexts("speech"));
}

/** Builds loops at the simulated position. */
export async function buildLoops(
  page: Page,
  account: TestAccount,
  request: Partial<BuildRequest> = {},
): Promise<Route[]> {
  const position = await page.evaluate(
    () => window.roundwayDev.gps.store.getState().position,
  );
  const { status, body } = await account.post("/routes/build", {
    ...position,
    targetKm: 5,
    activity: "run",
    mode: "auto",
    seed: 1,
    ...request,
  });
  expect(status).toBe(200);
  return body.routes;
}

/** Opens the getting-ready screen for `route` directly. */
export async function openWorkoutSetup(page: Page, route: Route) {
  await page.evaluate(
    (plan) =>
      window.roundwayDev.runtime.session.store
        .getState()
        .account!.workoutDraft.updateValues({ plan }),
    { route, activity: route.activity },
  );
  await openApp(page, "/workout");
  await expect(page.getByRole("heading", { name: route.name })).toBeVisible();
}

export function connectWatch(page: Page) {
  return page.evaluate(() => {
    const { health, runtime } = window.roundwayDev;
    health.setWatchWorn(true);
    return runtime.session.store.getState().account!.health.connectStore();
  });
}

export function expectMetric(page: Page, label: string, expectedText: string) {
  return expect(getMetric(page, label)).toHaveAccessibleName(
    `${label}: ${expectedText}`,
  );
}
