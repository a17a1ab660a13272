import { getDistanceM, offsetPosition } from "@roundway/core/geo/coordinates";
import { decodePolyline } from "@roundway/core/geo/polyline";
import {
  SAMPLE_LANDMARK_NAMES,
  SAMPLE_START,
  SAMPLE_TOWN_NAME,
} from "../dev/sample-region/sample-region";
import { getButton, openSignedIn, pressDialogButton } from "./support/app";
import { expect, test } from "./support/fixtures";
import {
  buildOptions,
  getDistanceInput,
  getMap,
  getOptionCards,
  getRadio,
  readBuiltRoutes,
  readMarkerPosition,
  SNAP_TAPS,
  tapSnapPoints,
  transformNextBuild,
  waitForMap,
} from "./support/routes";

test("acceptance check 2: a 5 km run gives five loops from the current position", async ({
  page,
}) => {
  await openSignedIn(page);
  const routes = await buildOptions(page);
  const map = getMap(page);
  const position = await readMarkerPosition(
    map.locator('[data-kind="position"]'),
  );

  expect(new Set(routes.map(({ polyline }) => polyline)).size).toBe(5);
  for (const [index, route] of routes.entries()) {
    const line = decodePolyline(route.polyline);
    expect(Math.abs(route.actualKm - 5)).toBeLessThanOrEqual(0.5);
    expect(getDistanceM(position, line[0])).toBeLessThan(30);
    expect(line.at(-1)).toEqual(line[0]);
    await expect(getOptionCards(page).nth(index)).toContainText(
      `${route.actualKm.toFixed(2)} km`,
    );
    await expect(
      map.locator(`[data-line-id="option-${index}"]`),
    ).toHaveAttribute("data-position-count", String(line.length));
  }

  await test.step("numbers, markers and the carousel select the same option", async () => {
    await getRadio(page, /^Option 4/).click();
    await expect(map.locator('[data-variant="selected"]')).toHaveAttribute(
      "data-line-id",
      "option-3",
    );
    await expect(getOptionCards(page).nth(3)).toBeInViewport({ ratio: 0.9 });
    await map.locator('[data-marker-id="option-1"]').press("Enter");
    await expect(getOptionCards(page).nth(1)).toBeInViewport({ ratio: 0.9 });
    await getOptionCards(page).nth(4).scrollIntoViewIfNeeded();
    await expect(getRadio(page, /^Option 5/)).toBeChecked();
  });

  await test.step("Five more gives other loops, which outlast a reload", async () => {
    const moreRoutes = await readBuiltRoutes(page, () =>
      getButton(page, "Five more").click(),
    );
    expect(moreRoutes.map(({ polyline }) => polyline)).not.toEqual(
      routes.map(({ polyline }) => polyline),
    );
    await expect(getButton(page, "Previous five")).toBeVisible();
    await page.reload();
    await expect(getOptionCards(page)).toContainText(
      moreRoutes.map(({ name }) => name),
    );
    await getButton(page, "Back").click();
    await getButton(page, "Start without a route").click();
    await expect(page).toHaveURL("/workout");
  });
});

test("a late scroll event of the carousel does not undo a selection", async ({
  page,
}) => {
  await openSignedIn(page);
  await buildOptions(page);
  const card = await getOptionCards(page).first().elementHandle();

  // Both events are dispatched in one task, so React cannot render between them.
  await getRadio(page, /^Option 2/).evaluate((radio: HTMLElement, card) => {
    let carousel: Element = card!;
    while (getComputedStyle(carousel).overflowX !== "auto")
      carousel = carousel.parentElement!;
    radio.click();
    carousel.dispatchEvent(new Event("scroll"));
  }, card);

  await expect(getOptionCards(page).nth(1)).toBeInViewport({ ratio: 0.9 });
  await expect(getRadio(page, /^Option 2/)).toBeChecked();
});

test("acceptance check 3: a landmark 20 km away is refused for 5 km", async ({
  page,
}) => {
  await openSignedIn(page);
  await getRadio(page, "Landmark").click();
  await getButton(page, "Search for a landmark").click();
  const searchBox = page.getByRole("textbox", {
    name: "Search for a landmark",
  });
  await searchBox.fill(" ravenscar ");
  await page
    .getByRole("dialog")
    .getByText(SAMPLE_LANDMARK_NAMES.distant, { exact: true })
    .click();
  await getButton(page, "Build").click();
  await expect(page.getByRole("alert")).toContainText(
    `${SAMPLE_LANDMARK_NAMES.distant} is too far for 5 km`,
  );
  await expect(getOptionCards(page)).toHaveCount(0);

  await test.step("the offered distance reaches a landmark", async () => {
    await getButton(page, /^Landmark: /).click();
    await searchBox.fill("heron lak");
    await page
      .getByRole("dialog")
      .getByText(SAMPLE_LANDMARK_NAMES.lake, { exact: true })
      .click();
    await expect(page.getByRole("alert")).toHaveCount(0);
    await getDistanceInput(page).fill("1");
    await getButton(page, "Build").click();
    await getButton(page, /^Build [\d.]+ km$/).click();
    await expect(getOptionCards(page).first()).toBeVisible();
    await expect(getMap(page).locator('[data-kind="landmark"]')).toHaveText(
      SAMPLE_LANDMARK_NAMES.lake,
    );
  });
});

test("acceptance check 4: four taps give a closed loop with its distance", async ({
  page,
}) => {
  await openSignedIn(page);
  await getRadio(page, "Snap").click();
  await expect(getButton(page, "Build")).toBeDisabled();
  await waitForMap(page);
  const map = getMap(page);
  const markers = map.locator('[data-kind="snapPoint"]');
  const loop = map.locator('[data-line-id="snap-route"]');
  const reply = page.waitForResponse(
    (response) =>
      response.url().endsWith("/routes/build") &&
      response.request().postDataJSON().points.length === SNAP_TAPS.length,
  );
  await tapSnapPoints(page);
  const [route] = (await (await reply).json()).routes;
  const line = decodePolyline(route.polyline);
  const distance = page.getByRole("status", {
    name: `Distance: ${route.actualKm.toFixed(2)} km`,
  });

  expect(line.at(-1)).toEqual(line[0]);
  await expect(distance).toBeVisible();
  await expect(loop).toHaveAttribute(
    "data-position-count",
    String(line.length),
  );
  for (const marker of await markers.all()) {
    await expect
      .poll(async () => {
        const position = await readMarkerPosition(marker);
        return Math.min(
          ...line.map((vertex) => getDistanceM(vertex, position)),
        );
      })
      .toBeLessThan(2);
  }

  await test.step("a drag, a removal and Clear can each be undone", async () => {
    await markers.nth(1).hover();
    await page.mouse.down();
    await page.mouse.move(250, 90, { steps: 4 });
    await page.mouse.up();
    await expect(distance).toBeHidden();
    await markers.nth(3).click();
    await expect(markers).toHaveCount(3);
    await getButton(page, "Clear all points").click();
    await expect(markers).toHaveCount(0);
    await expect(loop).toHaveCount(0);
    for (const expectedCount of [3, 4, 4]) {
      await getButton(page, "Undo the last change").click();
      await expect(markers).toHaveCount(expectedCount);
    }
    await expect(distance).toBeVisible();
  });

  await getButton(page, "Build").click();
  await expect(
    page.getByRole("group", {
      name: `Distance: ${route.actualKm.toFixed(2)} km`,
    }),
  ).toBeVisible();
});

test("a draft in miles is validated, remembered and sent in kilometres", async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openSignedIn(page, { profile: { units: "mi" } });
  const input = getDistanceInput(page);
  await expect(input).toHaveValue("3.1");
  await waitForMap(page);
  await page.getByRole("slider").click({ position: { x: 1, y: 20 } });
  await expect(input).toHaveValue("0.5");
  await input.fill("40");
  await getButton(page, "Build").click();
  await expect(page.getByRole("alert")).toHaveText(
    "Choose a distance between 0.3 and 31.1 mi.",
  );
  await input.fill(" 2,5 ");
  await getRadio(page, "Walk").click();
  await getButton(page, "Preferences").click();
  await getRadio(page, "Hilly").click();
  await pressDialogButton(page, "Done");

  await page.reload();
  await expect(input).toHaveValue("2.5");
  await getButton(page, "Enlarge the map").hover();
  await page.mouse.down();
  await page.mouse.move(160, 400, { steps: 12 });
  await page.mouse.up();
  await expect(page.getByRole("slider")).toHaveCount(0);
  await getButton(page, "Shrink the map").click();
  await expect(page.getByRole("slider")).toBeVisible();

  const request = page.waitForRequest("**/routes/build");
  await buildOptions(page);
  expect((await request).postDataJSON()).toMatchObject({
    targetKm: expect.closeTo(4.023, 2),
    activity: "walk",
    preferences: { hills: "hilly" },
  });
  await expect(getOptionCards(page).first()).toContainText(/2\.\d\d mi.*\d ft/);
});

test("without location, a long press sets the start", async ({ page }) => {
  await openSignedIn(page);
  await page.evaluate(() => window.roundwayDev.gps.setAccessLevel("denied"));
  await page.reload();
  await expect(page.getByRole("alert")).toContainText("Location is off");
  await waitForMap(page);
  await getMap(page).locator("#map").hover({ position: SNAP_TAPS[0] });
  await page.mouse.down();
  await expect(getButton(page, "Remove: From the pin")).toBeVisible();
  await page.mouse.up();
  await expect(page.getByRole("alert")).toHaveCount(0);
  const pin = await readMarkerPosition(
    getMap(page).locator('[data-kind="start"]'),
  );
  const request = page.waitForRequest("**/routes/build");
  await buildOptions(page);
  expect((await request).postDataJSON()).toMatchObject({ ...pin });
  expect(getDistanceM(pin, SAMPLE_START)).toBeGreaterThan(100);
});

test("no coverage, a busy server and no loop each leave a way forward", async ({
  page,
}) => {
  await openSignedIn(page);
  await waitForMap(page);
  await page.evaluate(() =>
    window.roundwayDev.gps.setPosition({ lat: -40, lng: -120 }),
  );
  await expect(page.getByRole("alert")).toContainText(
    `Roundway covers ${SAMPLE_TOWN_NAME}`,
  );
  await getButton(page, "Plan there").click();

  await page.route(
    "**/routes/build",
    (interception) =>
      interception.fulfill({
        status: 503,
        json: { error: { code: "server_busy", message: "The queue is full" } },
      }),
    { times: 1 },
  );
  await getButton(page, "Build").click();
  await expect(page.getByRole("alert")).toContainText("Roundway is busy");

  await transformNextBuild(page, ([route]) => {
    const start = offsetPosition(
      { lat: route.startLat, lng: route.startLng },
      0,
      120,
    );
    return [{ ...route, shape: "outAndBack", startLat: start.lat }];
  });
  await buildOptions(page);
  await expect(
    page.getByText("No loop fits here. Try this out-and-back."),
  ).toBeVisible();
  await expect(getMap(page).locator('[data-variant="dotted"]')).toBeAttached();
});
