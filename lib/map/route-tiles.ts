import { padBounds } from "@roundway/core/geo/bounds";
import { getBounds } from "@roundway/core/geo/coordinates";
import { getPositionAt, measureLine } from "@roundway/core/geo/measured-line";
import { decodePolyline } from "@roundway/core/geo/polyline";
import type { Route } from "@roundway/core/schemas/route";
import {
  getMetersPerPoint,
  getTileKey,
  listTiles,
  type TileAddress,
} from "@roundway/core/tiles/tile-grid";
import {
  MAX_TILE_ZOOM,
  MIN_TILE_ZOOM,
  TILE_ZOOM_OFFSET,
} from "@roundway/core/tiles/tile-schema";
import { descending } from "d3-array";
import type { RegionCatalog } from "./region-catalog";
import type { TileCache } from "./tile-cache";
import type { TileSource } from "./tile-source";

type RouteLine = Pick<Route, "id" | "polyline" | "updatedAt">;

/** In points: half a phone's height, when a fractional zoom shrinks tiles the most. */
const CORRIDOR_HALF_WIDTH = 600;
const SAMPLE_SPACING = 64;
/** Bounds the work for a line that spans continents, which only a faulty client can store. */
const MAX_CACHED_LENGTH_M = 500_000;
const CONCURRENT_DOWNLOAD_COUNT = 3;
const STARTED_ROUTE_PIN_ID = "started";

/** Returns the tiles that a map needs to show or follow the line, the most detailed first. */
export function listRouteTiles(polyline: string): TileAddress[] {
  const line = measureLine(decodePolyline(polyline));
  const tilesByKey = new Map<string, TileAddress>();
  for (let z = MAX_TILE_ZOOM; z >= MIN_TILE_ZOOM; z--) {
    const mapZoom = z + TILE_ZOOM_OFFSET;
    const stepM = getMetersPerPoint(0, mapZoom) * SAMPLE_SPACING;
    for (
      let distanceM = 0;
      distanceM < Math.min(line.lengthM, MAX_CACHED_LENGTH_M);
      distanceM += stepM
    ) {
      const position = getPositionAt(line, distanceM);
      const paddingM =
        CORRIDOR_HALF_WIDTH * getMetersPerPoint(position.lat, mapZoom);
      for (const address of listTiles(
        padBounds(getBounds([position]), paddingM),
        z,
      )) {
        tilesByKey.set(getTileKey(address), address);
      }
    }
  }
  return [...tilesByKey.values()];
}

/** Downloads the tiles along routes and pins them in the cache. */
export class RouteTiles {
  constructor(
    private readonly catalog: RegionCatalog,
    private readonly source: TileSource,
    private readonly cache: TileCache,
  ) {}

  /** Caches `routes` and releases the tiles of routes that are gone. Finished routes cost no request. */
  async cacheSavedRoutes(routes: readonly RouteLine[]): Promise<void> {
    const pins = await this.cache.readPins();
    const pinIds = new Set([
      STARTED_ROUTE_PIN_ID,
      ...routes.map(({ id }) => id),
    ]);
    for (const id of pins.keys()) {
      if (!pinIds.has(id)) await this.cache.deletePin(id);
    }
    if (routes.length === 0) return;
    const packVersions = (await this.catalog.getRegions()).map(
      (region) => region.tilePackVersion,
    );
    const newestFirst = [...routes].sort((a, b) =>
      descending(a.updatedAt, b.updatedAt),
    );
    for (const { id, polyline, updatedAt } of newestFirst) {
      const fingerprint = [updatedAt, ...packVersions].join();
      if (pins.get(id) !== fingerprint)
        await this.cacheLine(id, polyline, fingerprint);
    }
  }

  /** Caches the route of a workout, saved or not. Its pin lasts until another route is started. */
  async cacheStartedRoute(polyline: string): Promise<void> {
    await this.cacheLine(STARTED_ROUTE_PIN_ID, polyline, "");
  }

  private async cacheLine(
    pinId: string,
    polyline: string,
    fingerprint: string,
  ): Promise<void> {
    const addresses = listRouteTiles(polyline);
    await this.cache.writePin(pinId, addresses, null);
    const pendingAddresses = addresses.values();
    await Promise.all(
      Array.from({ length: CONCURRENT_DOWNLOAD_COUNT }, async () => {
        for (const address of pendingAddresses)
          await this.source.storeTile(address);
      }),
    );
    await this.cache.writePin(pinId, addresses, fingerprint);
  }
}
