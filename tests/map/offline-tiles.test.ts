import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { encodePolyline } from "@roundway/core/geo/polyline";
import { expect, onTestFinished, test, vi } from "vitest";
import { RegionCatalog } from "@/lib/map/region-catalog";
import { listRouteTiles, RouteTiles } from "@/lib/map/route-tiles";
import { TileCache } from "@/lib/map/tile-cache";
import { TileSource } from "@/lib/map/tile-source";
import type { Services } from "@/lib/platform/services";
import { DatabaseLockedError } from "@/lib/platform/storage";
import { createDatabase } from "@/lib/storage/database";
import { createTestServices } from "../support/test-device";
import {
  createStreetPack,
  getAddress,
  getPosition,
  ORIGIN,
  readStreetNames,
  type TestPack,
} from "../support/tile-packs";

const oldPack = await createStreetPack("Old Road");
const newPack = await createStreetPack("New Road");
const ROUTE = {
  id: "route",
  polyline: encodePolyline([getPosition(-1500, 0), getPosition(1500, 0)]),
  updatedAt: "2026-01-01T00:00:00.000Z",
};

/** Serves packs that a test can replace, and drops every connection while it is offline. */
async function startPackServer(packs: TestPack[]) {
  const state = { packs, isOffline: false, packRequestCount: 0, url: "" };
  const server = createServer(({ url, headers, socket }, response) => {
    if (state.isOffline) return socket.destroy();
    if (url === "/regions") {
      return response.end(
        JSON.stringify({ regions: state.packs.map(({ region }) => region) }),
      );
    }
    state.packRequestCount++;
    const { bytes } = state.packs.find(
      ({ region }) => region.id === url!.split("/")[2],
    )!;
    const [first, last] = headers.range!.match(/\d+/g)!.map(Number);
    response.statusCode = 206;
    response.end(bytes.subarray(first, last + 1));
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => server.close().closeAllConnections());
  state.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return state;
}

async function createFixture({
  packs = [oldPack],
  overrides = {} as Partial<Services>,
  maxUnpinnedByteCount = 1e6,
} = {}) {
  const server = await startPackServer(packs);
  const services = await createTestServices({
    apiUrl: server.url,
    ...overrides,
  });
  const startApp = () => {
    const catalog = new RegionCatalog(services);
    const cache = new TileCache(
      createDatabase(services.openDatabase),
      "user",
      services.clock,
      maxUnpinnedByteCount,
    );
    const source = new TileSource(services, catalog, cache);
    return {
      catalog,
      cache,
      routeTiles: new RouteTiles(catalog, source, cache),
      loadStreetNames: async (position = ORIGIN) =>
        readStreetNames(await source.loadTile(getAddress(position))),
    };
  };
  return { server, startApp, ...startApp() };
}

test("a viewed tile and the region list are available offline after a restart", async () => {
  const { server, startApp, loadStreetNames } = await createFixture();
  expect(await loadStreetNames()).toEqual(["Old Road"]);
  server.isOffline = true;
  const app = startApp();
  expect(await app.catalog.getRegions()).toEqual([oldPack.region]);
  expect(await app.loadStreetNames()).toEqual(["Old Road"]);
});

test("a tile fails while offline and loads once the server is back", async () => {
  const { server, catalog, loadStreetNames } = await createFixture();
  await catalog.getRegions();
  server.isOffline = true;
  await expect(loadStreetNames()).rejects.toThrow();
  server.isOffline = false;
  expect(await loadStreetNames()).toEqual(["Old Road"]);
});

test("simultaneous loads of a tile share one download", async () => {
  const { server, loadStreetNames } = await createFixture();
  await loadStreetNames(getPosition(1500, 0));
  server.packRequestCount = 0;
  await Promise.all([loadStreetNames(), loadStreetNames()]);
  expect(server.packRequestCount).toBe(1);
});

test("a tile outside every region is empty and costs no request", async () => {
  const { server, loadStreetNames } = await createFixture();
  expect(await loadStreetNames({ lat: 0, lng: 0 })).toEqual([]);
  expect(server.packRequestCount).toBe(0);
});

test("tiles load without SQLite, as in a second browser tab", async () => {
  const openDatabase = vi.fn().mockRejectedValue(new DatabaseLockedError());
  const { loadStreetNames } = await createFixture({
    overrides: { openDatabase },
  });
  expect(await loadStreetNames()).toEqual(["Old Road"]);
  openDatabase.mockReturnValue(new Promise(() => {}));
  expect(await loadStreetNames(getPosition(1500, 0))).toEqual(["Old Road"]);
});

test("a tile combines the regions that meet in it, without a neighbour's margin", async () => {
  const packs = [
    oldPack,
    await createStreetPack("East Road", {
      id: "east",
      center: getPosition(2500, 0),
    }),
    await createStreetPack("Margin Road", {
      id: "west",
      center: getPosition(-5000, 0),
    }),
  ];
  const { loadStreetNames } = await createFixture({ packs });
  expect(await loadStreetNames()).toEqual(["Old Road", "East Road"]);
});

test.each([
  { origin: "cached", bundledTilePacks: [] },
  { origin: "bundled", bundledTilePacks: [oldPack] },
])(
  "a new pack version replaces a $origin tile, which serves until then",
  async ({ bundledTilePacks }) => {
    const { server, catalog, loadStreetNames } = await createFixture({
      overrides: { bundledTilePacks },
    });
    await catalog.getRegions();
    await loadStreetNames();
    server.packs = [newPack];
    catalog.refreshInBackground();
    await new Promise<void>((resolve) => catalog.subscribeToChanges(resolve));
    server.isOffline = true;
    expect(await loadStreetNames()).toEqual(["Old Road"]);
    server.isOffline = false;
    await expect.poll(() => loadStreetNames()).toEqual(["New Road"]);
  },
);

test("a current bundled pack is never downloaded", async () => {
  const { server, routeTiles, loadStreetNames } = await createFixture({
    overrides: { bundledTilePacks: [oldPack] },
  });
  await routeTiles.cacheSavedRoutes([ROUTE]);
  expect(await loadStreetNames()).toEqual(["Old Road"]);
  expect(server.packRequestCount).toBe(0);
});

test("a saved route's tiles are downloaded once and survive eviction until it is deleted", async () => {
  const { server, cache, routeTiles, loadStreetNames } = await createFixture({
    maxUnpinnedByteCount: 100,
  });
  const fillCache = () =>
    cache.writeTile(
      "other",
      { z: 1, x: 0, y: 0 },
      { version: "1", bytes: new Uint8Array(100) },
    );
  await routeTiles.cacheSavedRoutes([ROUTE]);
  server.isOffline = true;
  await routeTiles.cacheSavedRoutes([ROUTE]);
  await fillCache();
  for (const eastM of [-1500, 0, 1500]) {
    expect(await loadStreetNames(getPosition(eastM, 0))).toEqual(["Old Road"]);
  }
  await routeTiles.cacheSavedRoutes([]);
  await fillCache();
  await expect(loadStreetNames()).rejects.toThrow();
});

test("an interrupted route download is completed by the next pass", async () => {
  const { server, catalog, routeTiles, loadStreetNames } =
    await createFixture();
  await catalog.getRegions();
  server.isOffline = true;
  await expect(routeTiles.cacheSavedRoutes([ROUTE])).rejects.toThrow();
  server.isOffline = false;
  await routeTiles.cacheSavedRoutes([ROUTE]);
  server.isOffline = true;
  expect(await loadStreetNames()).toEqual(["Old Road"]);
});

test("eviction removes the least recently used tile", async () => {
  let timeMs = 0;
  const clock = { getTimeMs: () => (timeMs += 48 * 3_600_000) };
  const { cache } = await createFixture({
    overrides: { clock },
    maxUnpinnedByteCount: 250,
  });
  const addresses = [0, 1, 2].map((x) => ({ z: 14, x, y: 0 }));
  const tile = { version: "1", bytes: new Uint8Array(100) };
  await cache.writeTile("test", addresses[0], tile);
  await cache.writeTile("test", addresses[1], tile);
  await cache.readTile("test", addresses[0]);
  await cache.writeTile("test", addresses[2], tile);
  const versions = await Promise.all(
    addresses.map((address) => cache.readVersion("test", address)),
  );
  expect(versions).toEqual(["1", undefined, "1"]);
});

test("a long route's tiles follow its line rather than fill its bounds", () => {
  const tiles = listRouteTiles(
    encodePolyline([ORIGIN, getPosition(30_000, 30_000)]),
  );
  expect(tiles).toContainEqual(getAddress(getPosition(15_000, 16_000)));
  expect(tiles).not.toContainEqual(getAddress(getPosition(25_000, 5000)));
  expect(tiles).toContainEqual(getAddress(getPosition(25_000, 5000), 9));
});

test("a line with impossible coordinates lists a bounded number of tiles", () => {
  const polyline = encodePolyline([
    ORIGIN,
    { lat: ORIGIN.lat - 360, lng: ORIGIN.lng + 360 },
    { lat: -45, lng: -170 },
  ]);
  expect(listRouteTiles(polyline).length).toBeLessThan(20_000);
});
