import {
  getButton,
  openSignedIn,
  openTab,
  pressDialogButton,
} from "../support/app";
import {
  buildOptions,
  getDistanceInput,
  getMap,
  getOptionCards,
  getRadio,
  OFFLINE_MESSAGE,
  seedRoutes,
  tapSnapPoints,
  transformNextBuild,
  waitForMap,
} from "../support/routes";
import { expect, test } from "../support/screen-capture";

test("Build screen", async ({ page, context, captureScreen }) => {
  await openSignedIn(page);
  await waitForMap(page);
  await captureScreen("build");

  await getButton(page, "Preferences").click();
  await getRadio(page, "Flat").click();
  await page.getByRole("switch", { name: "Avoid steps" }).click();
  await captureScreen("build-preferences");
  await pressDialogButton(page, "Done");

  await getRadio(page, "Landmark").click();
  await getButton(page, "Search for a landmark").click();
  const distantPlace = page
    .getByRole("dialog")
    .getByRole("button", { name: / (0\.[7-9]|[1-9]\.\d) km$/ })
    .first();
  await expect(distantPlace).toBeVisible();
  await captureScreen("build-landmark-search");
  await distantPlace.click();
  await getDistanceInput(page).fill("0.5");
  await getButton(page, "Build").click();
  await expect(page.getByRole("alert")).toContainText("too far");
  await captureScreen("build-landmark-too-far");

  await getRadio(page, "Snap").click();
  await waitForMap(page);
  await tapSnapPoints(page);
  await expect(
    getMap(page).locator('[data-line-id="snap-route"]'),
  ).toBeAttached();
  await captureScreen("build-snap");

  await getRadio(page, "Automatic").click();
  await getRadio(page, "Half").click();
  await context.setOffline(true);
  await getButton(page, "Build").click();
  await expect(page.getByText(OFFLINE_MESSAGE)).toBeVisible();
  await captureScreen("build-offline");
  await context.setOffline(false);

  await page.evaluate(() =>
    window.roundwayDev.gps.setPosition({ lat: -40, lng: -120 }),
  );
  await expect(page.getByText("No map here yet")).toBeVisible();
  await captureScreen("build-outside-coverage");

  await page.evaluate(() => window.roundwayDev.gps.setAccessLevel("denied"));
  await page.reload();
  await expect(page.getByText("Location is off")).toBeVisible();
  await captureScreen("build-location-off");
  await getButton(page, "Choose a start").click();
  await expect(page.getByText("Covered areas")).toBeVisible();
  await captureScreen("build-start");
});

test("Route options, Route detail and My routes screens", async ({
  page,
  captureScreen,
}) => {
  await openSignedIn(page);
  await openTab(page, "Routes");
  await expect(page.getByText("No saved routes yet")).toBeVisible();
  await captureScreen("my-routes-empty");

  await getButton(page, "Build a loop").click();
  const routes = await buildOptions(page);
  // In a wide window the pointer would highlight the card under it.
  await page.mouse.move(0, 0);
  await captureScreen("options");

  await getOptionCards(page).first().click();
  await page.getByRole("slider", { name: "Elevation profile" }).click();
  await captureScreen("route-detail");
  await getButton(page, "Save").click();
  await page
    .getByRole("heading", { name: "Surface" })
    .evaluate((heading) => heading.scrollIntoView());
  await expect(getButton(page, "Saved")).toBeVisible();
  await captureScreen("route-detail-turns");
  await getButton(page, "Share").click();
  await pressDialogButton(page, /^Share image/);
  await captureScreen("route-share-image");
  await pressDialogButton(page, "Close");

  await getButton(page, "Back").click();
  await transformNextBuild(page, (nextRoutes) => nextRoutes.slice(0, 3));
  await getButton(page, "Five more").click();
  await expect(page.getByText("Only 3 loops fit here")).toBeVisible();
  await getRadio(page, /^Option 2/).click();
  await captureScreen("options-few");

  await getButton(page, "Back").click();
  await seedRoutes(page, [
    ...routes,
    {
      ...routes[1],
      id: crypto.randomUUID(),
      activity: "walk",
      name: "Sunday's long way round with the dog, past the bakery and back along the water 🐕",
    },
  ]);
  await openTab(page, "Routes");
  await expect(page.getByText("Sunday's long way round")).toBeVisible();
  await captureScreen("my-routes");
  await getButton(page, /^More actions/)
    .first()
    .click();
  await pressDialogButton(page, "Rename");
  await captureScreen("my-routes-rename");
});
