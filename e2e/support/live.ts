import { expect, type Page } from "@playwright/test";
import { getButton } from "./app";

/** Turns live share on from the workout screen, which opens Live share. */
export async function startLiveShare(page: Page) {
  await getButton(page, "Share live").click();
  await expect(page.getByText("You're live")).toBeVisible();
}

export async function inviteByEmail(page: Page, email: string) {
  await page.getByRole("textbox", { name: "Invite by e-mail" }).fill(email);
  await getButton(page, "Invite").click();
  await expect(getButton(page, `Remove ${email}`)).toBeVisible();
}

/** Shares the running workout with `email` and returns to the workout screen. */
export async function shareWorkoutWith(page: Page, email: string) {
  await startLiveShare(page);
  await inviteByEmail(page, email);
  await getButton(page, "Back").click();
  await expect(getButton(page, /^Live share is on/)).toBeVisible();
}

function getMapFrame(page: Page) {
  return page.frameLocator('iframe[title="Live map"]');
}

export function getAthleteMarker(page: Page) {
  return getMapFrame(page).locator('[data-marker-id="athlete"]');
}

/** Opens the invite in the bar above the tabs. */
export async function openInvite(page: Page) {
  await getButton(page, /^Watch .* live$/).click();
  await expect(getAthleteMarker(page)).toBeVisible();
}

export function readAthletePosition(page: Page) {
  return getAthleteMarker(page).evaluate(({ dataset }) => ({
    lat: Number(dataset.lat),
    lng: Number(dataset.lng),
  }));
}

export function expectSessionEnded(page: Page) {
  return expect(
    page.getByRole("heading", { name: "Session ended" }),
  ).toBeVisible();
}
