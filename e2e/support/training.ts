import type { Page } from "@playwright/test";
import { getButton, openTab, pressDialogButton } from "./app";

const SECTION_TABS = {
  Activities: "History",
  Stats: "History",
  Schedule: "Plan",
  Goals: "Plan",
} as const;

export function chooseOption(page: Page, name: string | RegExp) {
  return page.getByRole("radio", { name, exact: true }).click();
}

export async function openSection(page: Page, name: keyof typeof SECTION_TABS) {
  await openTab(page, SECTION_TABS[name]);
  await chooseOption(page, name);
}

export async function runMenuAction(
  page: Page,
  itemName: string,
  actionName: string | RegExp,
) {
  await getButton(page, `More actions for ${itemName}`).click();
  await pressDialogButton(page, actionName);
}

export function fillField(page: Page, name: string, text: string) {
  return page.getByRole("textbox", { name }).fill(text);
}

/** Stops the app's clock at the ISO 8601 `time`. */
export function freezeClock(page: Page, time: string) {
  return page.evaluate((timeMs) => {
    window.roundwayDev.clock.setFrozen(true);
    window.roundwayDev.clock.setTime(timeMs);
  }, Date.parse(time));
}
