import type { Page } from "@playwright/test";
import { openApp, openSignedIn, syncDevice } from "./support/app";
import { expect, test } from "./support/fixtures";
import { buildLoops } from "./support/workout";

async function expectMapTiles(page: Page) {
  const frame = page.frameLocator('iframe[data-testid="map-frame"]:visible');
  await expect(frame.locator('#map[data-idle="true"]')).toHaveAttribute(
    "data-tile-count",
    /^[1-9]/,
  );
}

function countCachedRoutes(page: Page) {
  return page.evaluate(async () => {
    const { database } = window.roundwayDev.runtime;
    return (
      await database.queryRows(
        "SELECT id FROM map_tile_pins WHERE fingerprint NOT NULL",
        [],
      )
    ).length;
  });
}

// On a taller screen, the part of the map under the panel can reach past the cached tiles.
test.use({ viewport: { width: 320, height: 568 } });

test("a route saved on another device shows its map after a restart with no tile request", async ({
  page,
}) => {
  const account = await openSignedIn(page);
  const [route] = await buildLoops(page, account, { targetKm: 12 });
  await account.put(`/routes/${route.id}`, { ...route, saved: true });
  await syncDevice(page);
  await expect.poll(() => countCachedRoutes(page)).toBe(1);

  const packRequests: string[] = [];
  await page.route(/tiles\.pmtiles/, (request) => {
    packRequests.push(request.request().url());
    return request.abort();
  });
  await openApp(page, `/route/${route.id}`);
  await expectMapTiles(page);
  expect(packRequests).toEqual([]);
});
