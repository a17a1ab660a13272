import { expect, test, type Page } from "@playwright/test";
import { getBounds, getDistanceM } from "@roundway/core/geo/coordinates";
import { MAP_COLORS } from "../constants/map-colors";
import type { MapCamera, MapLine, MapMarker } from "../lib/map/map-scene";
import { EMPTY_MAP_STATE, NO_INSETS } from "../tests/support/map-state";
import {
  createSquare,
  createTestPack,
  getPosition,
  ORIGIN,
} from "../tests/support/tile-packs";
import { openMapPage } from "./support/map-page";

const { readTile } = await createTestPack([
  { tags: { natural: "water" }, rings: [createSquare(0, 0, 9000)] },
]);
const CENTER = { x: 195, y: 422 };
const LOOP: MapLine = {
  id: "loop",
  color: "#1462D6",
  positions: createSquare(0, 0, 1300).map(([lng, lat]) => ({ lat, lng })),
};
const FIT_LOOP: MapCamera = { kind: "fit", bounds: getBounds(LOOP.positions) };

async function getMarkerCenter(page: Page, id: string) {
  const box = (await page.locator(`[data-marker-id="${id}"]`).boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

function expectMarkerAt(
  page: Page,
  id: string,
  expected: { x: number; y: number },
) {
  return expect
    .poll(async () => {
      const { x, y } = await getMarkerCenter(page, id);
      return Math.hypot(x - expected.x, y - expected.y);
    })
    .toBeLessThan(3);
}

function expectTileColor(page: Page, expectedColor: string) {
  const readColor = () =>
    page
      .locator("canvas")
      .first()
      .evaluate((canvas: HTMLCanvasElement) => {
        const channels = [
          ...canvas.getContext("2d")!.getImageData(9, 9, 1, 1).data.slice(0, 3),
        ];
        return `#${channels.map((value) => value.toString(16).padStart(2, "0")).join("")}`;
      });
  return expect.poll(readColor).toBe(expectedColor.toLowerCase());
}

test.afterEach(async ({ page }) => expect(await page.pageErrors()).toEqual([]));

test("the map draws its host's tiles in both themes, with no request of its own", async ({
  page,
}) => {
  const { updateState } = await openMapPage(page, readTile);
  await expectTileColor(page, MAP_COLORS.light.areas.water);
  await updateState({
    settings: { ...EMPTY_MAP_STATE.settings, colors: MAP_COLORS.dark },
  });
  await expectTileColor(page, MAP_COLORS.dark.areas.water);
  expect(await page.requests()).toEqual([]);
});

test("lines draw without tiles, and a retry falls back to a lower zoom", async ({
  page,
}) => {
  let maxAvailableZoom = 0;
  await page.clock.install();
  const { container } = await openMapPage(
    page,
    (address) =>
      address.z <= maxAvailableZoom
        ? readTile(address)
        : Promise.reject(new Error("offline")),
    { lines: [LOOP] },
  );
  await expect(container).toHaveAttribute("data-tile-count", "0");
  await expect(page.locator('[data-line-id="loop"]')).toBeVisible();
  maxAvailableZoom = 12;
  await page.clock.fastForward(5000);
  await expectTileColor(page, MAP_COLORS.light.areas.water);
});

test("fitted bounds and the credit stay clear of insets that change during a zoom", async ({
  page,
}) => {
  const { updateState } = await openMapPage(page, readTile, {
    markers: [
      { id: "south-west", kind: "start", position: LOOP.positions[0] },
      { id: "north-east", kind: "finish", position: LOOP.positions[2] },
    ],
  });
  await Promise.all(
    [100, 500].map((bottom) =>
      updateState({
        viewport: {
          camera: FIT_LOOP,
          insets: { ...NO_INSETS, top: 100, bottom },
        },
      }),
    ),
  );
  const top = (await getMarkerCenter(page, "north-east")).y;
  const bottom = (await getMarkerCenter(page, "south-west")).y;
  expect(top).toBeGreaterThan(120);
  expect(bottom).toBeLessThan(324);
  expect(bottom - top).toBeGreaterThan(160);
  const credit = (await page.getByText("© OpenStreetMap").boundingBox())!;
  expect(credit.y + credit.height).toBeLessThan(344);
});

test("taps, long presses and marker drags each report one event", async ({
  page,
}) => {
  const { events } = await openMapPage(page, readTile, {
    lines: [LOOP],
    markers: [
      {
        id: "point",
        kind: "snapPoint",
        number: 1,
        position: getPosition(0, -300),
      },
    ],
  });
  const expectEvent = async (expected: object) => {
    await expect.poll(() => events).toMatchObject([expected]);
    return events.pop() as { position: typeof ORIGIN };
  };
  await page.mouse.click(CENTER.x, CENTER.y);
  const press = await expectEvent({ type: "press" });
  expect(press).not.toHaveProperty("lineId");
  expect(getDistanceM(press.position, ORIGIN)).toBeLessThan(5);

  // The loop's north side is 192 points above the centre.
  await page.mouse.click(CENTER.x, CENTER.y - 180);
  await expectEvent({ type: "press", lineId: "loop" });

  await page.mouse.down();
  await expectEvent({ type: "longPress" });
  await page.mouse.up();

  await page.locator('[data-marker-id="point"]').click();
  await expectEvent({ type: "markerPress", markerId: "point" });

  await page.mouse.down();
  await page.mouse.move(CENTER.x, CENTER.y, { steps: 3 });
  await page.mouse.up();
  const drag = await expectEvent({ type: "markerDragEnd", markerId: "point" });
  expect(getDistanceM(drag.position, ORIGIN)).toBeLessThan(10);
});

test("a pan suspends following until the camera is requested again", async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  const { container, events, updateState, waitUntilIdle } = await openMapPage(
    page,
    readTile,
  );
  const followPosition = (northM: number, requestId: number) => {
    const position = getPosition(0, northM);
    return updateState({
      viewport: {
        camera: { kind: "follow", position, requestId },
        insets: { ...NO_INSETS, bottom: 244 },
      },
      markers: [{ id: "me", kind: "position", position }],
    });
  };
  await followPosition(0, 1);
  await followPosition(100, 1);
  await expectMarkerAt(page, "me", { x: 195, y: 300 });

  await page.mouse.move(100, 100);
  await page.mouse.down();
  await page.mouse.move(200, 100, { steps: 3 });
  await page.mouse.up();
  await waitUntilIdle();
  expect(events).toContainEqual({ type: "userPan" });
  const pannedLat = await container.getAttribute("data-lat");
  await followPosition(200, 1);
  await expect(container).toHaveAttribute("data-lat", pannedLat!);

  await followPosition(200, 2);
  await expectMarkerAt(page, "me", { x: 195, y: 300 });
});

test("distance markers follow the units and leave the passed part", async ({
  page,
}) => {
  const { updateState } = await openMapPage(page, readTile, {
    viewport: { camera: FIT_LOOP, insets: NO_INSETS },
  });
  const distanceMarkers = page.locator(".distance-marker");
  await updateState({ lines: [{ ...LOOP, distanceMarkerUnits: "km" }] });
  await expect(distanceMarkers).toHaveText(["1", "2", "3", "4", "5"]);
  await updateState({
    lines: [{ ...LOOP, distanceMarkerUnits: "mi", passedDistanceM: 2000 }],
  });
  await expect(distanceMarkers).toHaveText(["2", "3"]);
});

test("an athlete's name stays text, and the marker glides to a new position", async ({
  page,
}) => {
  const label = `<img src=x onerror="alert(1)"> '🏃'`;
  const athlete: MapMarker = {
    id: "athlete",
    kind: "athlete",
    label,
    position: getPosition(200, 0),
  };
  const { updateState } = await openMapPage(page, readTile, {
    markers: [athlete],
  });
  await expect(page.locator('[data-marker-id="athlete"]')).toHaveText(label);
  await updateState({ markers: [{ ...athlete, position: ORIGIN }] });
  await expectMarkerAt(page, "athlete", CENTER);
});
