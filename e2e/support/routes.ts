import { expect, type Locator, type Page } from "@playwright/test";
import type { LatLng } from "@roundway/core/geo/coordinates";
import type { Route } from "@roundway/core/schemas/route";
import { getButton } from "./app";

export const OFFLINE_MESSAGE = "No connection — saved routes still work.";
/** Four positions on the Build screen's map, clear of its controls. */
export const SNAP_TAPS = [
  { x: 110, y: 170 },
  { x: 270, y: 190 },
  { x: 280, y: 380 },
  { x: 120, y: 400 },
];

/** The map of the topmost screen. */
export function getMap(page: Page) {
  return page
    .locator('iframe[data-testid="map-frame"]:visible')
    .last()
    .contentFrame();
}

export async function waitForMap(page: Page) {
  await expect(getMap(page).locator('#map[data-idle="true"]')).toHaveAttribute(
    "data-tile-count",
    /^[1-9]/,
  );
}

export function getRadio(page: Page, name: string | RegExp) {
  return page.getByRole("radio", { name, exact: true });
}

export function getOptionCards(page: Page) {
  return getButton(page, /^Option \d, /);
}

export function getDistanceInput(page: Page) {
  return page.getByRole("textbox", { name: "Distance" });
}

export function readMarkerPosition(marker: Locator): Promise<LatLng> {
  return marker.evaluate(({ dataset }) => ({
    lat: Number(dataset.lat),
    lng: Number(dataset.lng),
  }));
}

/** Returns the routes of the build request that `runAction` causes. */
export async function readBuiltRoutes(
  page: Page,
  runAction: () => Promise<void>,
): Promise<Route[]> {
  const [response] = await Promise.all([
    page.waitForResponse("**/routes/build"),
    runAction(),
  ]);
  return (await response.json()).routes;
}

/** Presses Build and waits for the Options screen. */
export async function buildOptions(page: Page) {
  const routes = await readBuiltRoutes(page, () =>
    getButton(page, "Build").click(),
  );
  await expect(getOptionCards(page)).toHaveCount(routes.length);
  return routes;
}

/** Builds loops, opens the first one and saves it. The page stays on Route detail. */
export async function saveFirstOption(page: Page) {
  const [route] = await buildOptions(page);
  await getOptionCards(page).first().click();
  await getButton(page, "Save").click();
  await expect(getButton(page, "Saved")).toBeVisible();
  return route;
}

export async function tapSnapPoints(page: Page, taps = SNAP_TAPS) {
  const markers = getMap(page).locator('[data-kind="snapPoint"]');
  for (const position of taps) {
    const markerCount = await markers.count();
    await getMap(page).locator("#map").click({ position });
    await expect(markers).toHaveCount(markerCount + 1);
  }
}

/** Stores `routes` on the device, as if the user had saved them. */
export function seedRoutes(page: Page, routes: Route[]) {
  return page.evaluate(
    (json) =>
      window.roundwayDev.runtime.session.store
        .getState()
        .account!.routes.saveRecords(JSON.parse(json)),
    JSON.stringify(routes.map((route) => ({ ...route, saved: true }))),
  );
}

/** Waits until the tiles along a saved route are on the device. */
export async function waitForCachedTiles(page: Page) {
  const readCompletePins = () =>
    page.evaluate(() =>
      window.roundwayDev.runtime.database.queryRows(
        "SELECT id FROM map_tile_pins WHERE fingerprint IS NOT NULL",
        [],
      ),
    );
  await expect.poll(readCompletePins).not.toEqual([]);
}

/** Passes the routes of the next build reply through `transformRoutes`. */
export function transformNextBuild(
  page: Page,
  transformRoutes: (routes: Route[]) => Route[],
) {
  return page.route(
    "**/routes/build",
    async (interception) => {
      const { routes } = await (await interception.fetch()).json();
      await interception.fulfill({ json: { routes: transformRoutes(routes) } });
    },
    { times: 1 },
  );
}
