import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { getDistanceM } from "@roundway/core/geo/coordinates";
import { getPositionAt, measureLine } from "@roundway/core/geo/measured-line";
import { decodePolyline } from "@roundway/core/geo/polyline";
import { createRouteRecord } from "../tests/support/records";
import {
  getButton,
  openSignedIn,
  openTab,
  pressDialogButton,
  syncDevice,
} from "./support/app";
import { expect, test } from "./support/fixtures";
import {
  buildOptions,
  getMap,
  getOptionCards,
  getRadio,
  OFFLINE_MESSAGE,
  readMarkerPosition,
  saveFirstOption,
  seedRoutes,
  waitForCachedTiles,
  transformNextBuild,
  waitForMap,
} from "./support/routes";

const EMPTY_MESSAGE = "No saved routes yet — build your first loop.";

async function readDownload(page: Page, buttonName: string | RegExp) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressDialogButton(page, buttonName),
  ]);
  return {
    fileName: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
}

test("acceptance check 5: an option shows its elevation chart and climb before Start", async ({
  page,
}) => {
  await openSignedIn(page);
  const route = (await buildOptions(page))[2];
  await getOptionCards(page).nth(2).click();
  const chart = page.getByRole("slider", { name: "Elevation profile" });
  await expect(chart).toBeInViewport();
  await expect(
    page.getByRole("group", { name: `Climb: ${route.climbM} m` }),
  ).toBeVisible();
  await expect(getButton(page, "Start")).toBeVisible();

  const line = measureLine(decodePolyline(route.polyline));
  const expectCursorOnMap = async (isReversed: boolean) => {
    await chart.hover({ position: { x: 200, y: 60 } });
    await page.mouse.down();
    await page.mouse.move(140, (await chart.boundingBox())!.y + 60, {
      steps: 4,
    });
    await page.mouse.up();
    await expect(chart).toHaveAttribute("aria-valuetext", /^At 1\.\d\d km/);
    const distanceM =
      1000 *
      Number((await chart.getAttribute("aria-valuetext"))!.split(" ")[1]);
    const expectedPosition = getPositionAt(
      line,
      isReversed ? line.lengthM - distanceM : distanceM,
    );
    await expect
      .poll(async () =>
        getDistanceM(
          await readMarkerPosition(
            getMap(page).locator('[data-kind="cursor"]'),
          ),
          expectedPosition,
        ),
      )
      .toBeLessThan(10);
  };
  await expectCursorOnMap(false);
  await getButton(page, "Reverse direction").click();
  await expect(page.getByText("Direction reversed.")).toBeVisible();
  await page.reload();
  await expectCursorOnMap(true);

  await page.goto("/route/unknown");
  await expect(page.getByText("This route isn't here")).toBeVisible();
  await getButton(page, "Build a loop").click();
  await expect(getButton(page, "Build")).toBeVisible();
});

test("a saved ride is rerouted to reverse it, and Undo restores its line", async ({
  page,
}) => {
  const account = await openSignedIn(page);
  await getRadio(page, "Ride").click();
  await transformNextBuild(page, (routes) =>
    routes.map((route) => ({ ...route, reverseManeuvers: null })),
  );
  const route = await saveFirstOption(page);
  const readPolyline = async () => {
    await syncDevice(page);
    return (await account.get(`/routes/${route.id}`)).body.polyline;
  };
  const reply = page.waitForResponse("**/routes/reverse");
  await getButton(page, "Reverse direction").click();
  await getButton(page, "Undo").click();
  expect((await (await reply).json()).polyline).not.toBe(route.polyline);
  await expect.poll(readPolyline).toBe(route.polyline);
});

test("offline, Build says so and a saved route opens with its map", async ({
  page,
  context,
}) => {
  await openSignedIn(page);
  const route = await saveFirstOption(page);
  await waitForCachedTiles(page);

  // A browser needs the network to load the app, so the restart has every request but the API's.
  await page.route(/\/(regions|routes|me)\b/, (interception) =>
    interception.abort(),
  );
  await page.goto("/my-routes");
  await expect(page.getByText(route.name)).toBeVisible();
  await context.setOffline(true);
  await openTab(page, "Build");
  await getButton(page, "Build").click();
  await expect(page.getByText(OFFLINE_MESSAGE)).toBeVisible();

  await openTab(page, "Routes");
  await page.getByText(route.name).click();
  await expect(
    page.getByRole("slider", { name: "Elevation profile" }),
  ).toBeVisible();
  await expect(getMap(page).locator('[data-line-id="route"]')).toBeAttached();
  await waitForMap(page);
  await getButton(page, /^Show all \d+ turns/).click();
  await expect(getButton(page, /\d km$/)).toHaveCount(route.maneuvers.length);
  await getButton(page, "Start").click();
  await expect(page).toHaveURL("/workout");
});

test("a name with quotes, markup and emoji stays text on screen, in files and in file names", async ({
  page,
}) => {
  const name = `Tom's "5k" <img src=x onerror=alert(1)> & 🏃‍♀️/100%`;
  const expectedBaseName = "Tom's 5k img src=x onerror=alert(1) & 🏃";
  const account = await openSignedIn(page);
  const route = await saveFirstOption(page);
  await getButton(page, /^More actions/).click();
  await pressDialogButton(page, "Rename");
  const nameInput = page.getByRole("textbox", { name: "Name" });
  await nameInput.fill("   ");
  await pressDialogButton(page, "Save");
  await expect(page.getByText("Give the route a name.")).toBeVisible();
  await nameInput.fill(` ${name} `);
  await pressDialogButton(page, "Save");
  await expect(page.getByRole("heading", { name, exact: true })).toBeVisible();
  await syncDevice(page);
  expect((await account.get(`/routes/${route.id}`)).body.name).toBe(name);

  await getButton(page, "Share").click();
  const gpx = await readDownload(page, /^Export GPX/);
  expect(gpx.fileName).toContain(expectedBaseName);
  expect(
    await page.evaluate((text) => {
      const document = new DOMParser().parseFromString(text, "application/xml");
      return {
        name: document.querySelector("trk > name")?.textContent,
        turnCount: document.querySelectorAll("wpt").length,
        errorCount: document.querySelectorAll("parsererror").length,
      };
    }, gpx.bytes.toString()),
  ).toEqual({ name, turnCount: route.maneuvers.length - 1, errorCount: 0 });

  await getButton(page, "Share").click();
  await pressDialogButton(page, /^Share image/);
  await expect(page.getByRole("img", { name: /^Preview/ })).toContainText(name);
  const image = await readDownload(page, "Share");
  expect(image.fileName).toBe(gpx.fileName.replace(/gpx$/, "png"));
  expect([image.bytes.readUInt32BE(16), image.bytes.readUInt32BE(20)]).toEqual([
    1080, 1920,
  ]);
});

test("a swipe deletes a route unless it is undone", async ({ page }) => {
  const account = await openSignedIn(page);
  await openTab(page, "Routes");
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
  const routes = ["Canal loop", "Hill loop"].map((name) =>
    createRouteRecord({ name }),
  );
  await seedRoutes(page, routes);
  await syncDevice(page);
  const swipeCard = async (name: string) => {
    const card = getButton(page, new RegExp(`^${name}`));
    await card.hover({ position: { x: 290, y: 40 } });
    await page.mouse.down();
    await page.mouse.move(30, (await card.boundingBox())!.y + 40, { steps: 8 });
    await page.mouse.up();
    await expect(page.getByText(`Deleted “${name}”`)).toBeVisible();
    await expect(card).toHaveCount(0);
  };

  await swipeCard("Canal loop");
  await getButton(page, "Undo").click();
  await swipeCard("Hill loop");
  await expect(page).toHaveURL("/my-routes");
  await getButton(page, "More actions for Canal loop").click();
  await pressDialogButton(page, "Delete");
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
  await getButton(page, "Undo").click();
  await syncDevice(page);
  expect((await account.get(`/routes/${routes[0].id}`)).status).toBe(200);
  expect((await account.get(`/routes/${routes[1].id}`)).status).toBe(404);
  await getButton(page, /^Canal loop/).press("Enter");
  await expect(page).toHaveURL(`/route/${routes[0].id}`);
});
