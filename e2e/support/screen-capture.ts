import path from "node:path";
import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import { expect, test as baseTest } from "./fixtures";

const COLOR_SCHEMES = ["dark", "light"] as const;
// The last viewport and colour scheme are the defaults, in which the walk continues.
const VIEWPORTS = {
  desktop: { width: 1280, height: 800 },
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
};
const LAYOUT_SETTLE_MS = 350;

async function expectAccessible(page: Page, name: string) {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(
      () =>
        new Promise((resolve) =>
          requestAnimationFrame(() => requestAnimationFrame(resolve)),
        ),
    );
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ["violations"], iframes: false })
      .analyze();
    const seriousViolations = violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .flatMap(({ id, nodes }) =>
        nodes.map(
          (node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 300)}`,
        ),
      );
    expect.soft(seriousViolations, `${name}, ${colorScheme}`).toEqual([]);
  }
}

async function saveScreenshots(page: Page, name: string) {
  const style = await page.addStyleTag({
    content: '[data-testid="dev-panel"] { display: none }',
  });
  for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_SETTLE_MS);
      for (const frame of await page
        .locator('iframe[data-testid="map-frame"]:visible')
        .all()) {
        await frame.contentFrame().locator('#map[data-idle="true"]').waitFor();
      }
      await page.screenshot({
        path: path.join(
          "screenshots",
          `${name}.${sizeName}.${colorScheme}.png`,
        ),
      });
    }
  }
  await style.evaluate((element: HTMLElement) => element.remove());
}

/** `captureScreen` checks the current state with axe, or saves its screenshots in the `screenshots` project. */
export const test = baseTest.extend<{
  captureScreen(name: string, targetPage?: Page): Promise<void>;
}>({
  captureScreen: ({ page }, provide, { project }) =>
    provide((name, targetPage = page) =>
      (project.name === "screenshots" ? saveScreenshots : expectAccessible)(
        targetPage,
        name,
      ),
    ),
});

export { expect };
