import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { createRouteRecord } from "../tests/support/records";
import {
  createAccount,
  getButton,
  openApp,
  openSignedIn,
  openTab,
  pressDialogButton,
  syncDevice,
} from "./support/app";
import { expect, test } from "./support/fixtures";

async function createAccountWithRoutes(origin: string, names: string[]) {
  const account = await createAccount(origin);
  for (const name of names) {
    const route = createRouteRecord({ name, actualKm: 1 });
    await account.put(`/routes/${route.id}`, route);
  }
  return account;
}

async function runRouteAction(page: Page, routeName: string, action: string) {
  await getButton(page, `More actions for ${routeName}`).click();
  await pressDialogButton(page, action);
}

async function renameRoute(page: Page, routeName: string, newName: string) {
  await runRouteAction(page, routeName, "Rename");
  await page.getByRole("textbox", { name: "Name" }).fill(newName);
  await pressDialogButton(page, "Save");
}

function expectRouteNames(page: Page, names: string[]) {
  const readLabels = () =>
    getButton(page, /^More actions/).evaluateAll((buttons) =>
      buttons.map(({ ariaLabel }) => ariaLabel).sort(),
    );
  return expect
    .poll(readLabels)
    .toEqual(names.map((name) => `More actions for ${name}`));
}

test("two browser profiles that edit and delete offline converge after reconnecting", async ({
  page,
  openDevice,
  server,
}) => {
  const account = await createAccountWithRoutes(server.url, [
    "Alpha",
    "Bravo",
    "Charlie",
    "Delta",
  ]);
  const devices = [page, await openDevice()];
  for (const device of devices) {
    await openSignedIn(device, { account });
    await openTab(device, "Routes");
    await expectRouteNames(device, ["Alpha", "Bravo", "Charlie", "Delta"]);
    await device.context().setOffline(true);
  }
  await runRouteAction(devices[0], "Bravo", "Delete");
  await runRouteAction(devices[1], "Delta", "Delete");
  await renameRoute(devices[0], "Alpha", "Alpha, earlier edit");
  await renameRoute(devices[0], "Charlie", "Charlie, only edit");
  await renameRoute(devices[1], "Alpha", "Alpha, later edit");
  await renameRoute(devices[1], "Bravo", "Bravo, edited after its deletion");

  for (const device of devices.toReversed()) {
    await expect(getButton(device, "Undo")).toBeHidden();
    await device.context().setOffline(false);
    await syncDevice(device);
  }
  await syncDevice(devices[1]);
  for (const device of devices)
    await expectRouteNames(device, ["Alpha, later edit", "Charlie, only edit"]);
});

test("a reload during a long query opens the data again", async ({
  page,
  server,
}) => {
  await openSignedIn(page, {
    account: await createAccountWithRoutes(server.url, ["Alpha"]),
  });
  await syncDevice(page);
  await page.evaluate(async () => {
    const endlessQuery =
      "WITH RECURSIVE counter(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM counter) SELECT count(*) FROM counter";
    void window.roundwayDev.runtime.database.queryRows(endlessQuery, []);
  });
  await openApp(page, "/my-routes");
  await expectRouteNames(page, ["Alpha"]);
});

test("a user exports all data and deletes the account", async ({
  page,
  server,
}) => {
  const account = await createAccountWithRoutes(server.url, ["Alpha"]);
  await openSignedIn(page, { account });
  await openTab(page, "Settings");
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    getButton(page, /^Export all my data/).click(),
  ]);
  expect(
    JSON.parse(await readFile(await download.path(), "utf8")).routes,
  ).toMatchObject([{ name: "Alpha" }]);

  await getButton(page, "Delete account").click();
  await pressDialogButton(page, "Delete everything");
  await expect(page.getByText("Your account has been deleted.")).toBeVisible();
  expect((await account.get("/me")).status).toBe(401);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    account.user.id,
  );
});

test("a sheet takes the keyboard focus, closes on Escape and returns the focus", async ({
  page,
}) => {
  await openSignedIn(page);
  await openTab(page, "Settings");
  await getButton(page, "Delete account").press("Enter");
  await expect(page.getByRole("dialog")).toBeFocused();
  await getButton(page, "Sign out").focus();
  await expect(page.getByRole("dialog")).toBeFocused();
  await page.keyboard.press("Escape");
  await expect(getButton(page, "Delete account")).toBeFocused();
});
