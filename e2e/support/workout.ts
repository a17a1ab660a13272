import { expect, type Page } from "@playwright/test";
import type { GpsControls } from "../../dev/fakes/simulated-gps";
import { getButton, openApp } from "./app";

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
  await openApp(page, "/workout");
  await expect(getButton(page, /^Start (run|ride|walk)$/)).toBeVisible();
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
export function getMetric(page: Page, label: string) {
  return page.getByRole("group", { name: new RegExp(`^${label}: `) });
}

export function readSpokenTexts(page: Page) {
  return page.evaluate(() => window.roundwayDev.transcript.getTexts("speech"));
}
