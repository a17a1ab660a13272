import type { AccountData } from "@/lib/account/account-data";
import type { Services } from "@/lib/platform/services";
import { createTaskQueue } from "@/lib/storage/task-queue";
import { RegionCatalog } from "./region-catalog";
import { RouteTiles } from "./route-tiles";
import { TileCache } from "./tile-cache";
import { TileSource } from "./tile-source";

export interface MapData {
  regions: RegionCatalog;
  tiles: TileSource;
  /** Caches the tiles along a workout's route in the background, with retries while offline. */
  cacheStartedRoute(polyline: string): void;
  closeMapData(): void;
}

type MapServices = Pick<
  Services,
  | "apiUrl"
  | "bundledTilePacks"
  | "clock"
  | "keyValueStore"
  | "subscribeToReconnect"
>;

/** Lets a burst of changes, such as a sync, share one pass. */
const PASS_DELAY_MS = 100;
const RETRY_DELAY_MS = 60_000;

/** Opens an account's map data and keeps the tiles of its saved routes on the device. */
export function openMapData(
  services: MapServices,
  {
    database,
    routes,
    userId,
  }: Pick<AccountData, "database" | "routes" | "userId">,
): MapData {
  const regions = new RegionCatalog(services);
  const cache = new TileCache(database, userId, services.clock);
  const tiles = new TileSource(services, regions, cache);
  const routeTiles = new RouteTiles(regions, tiles, cache);
  const enqueueTask = createTaskQueue();
  let pendingPolyline: string | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  async function runPass(): Promise<void> {
    const polyline = pendingPolyline;
    if (polyline) await routeTiles.cacheStartedRoute(polyline);
    if (polyline === pendingPolyline) pendingPolyline = null;
    await routes.ensureLoaded();
    await routeTiles.cacheSavedRoutes(routes.store.getState().records);
  }

  function schedulePass(delayMs = PASS_DELAY_MS): void {
    clearTimeout(timer);
    if (isClosed) return;
    timer = setTimeout(() => {
      timer = undefined;
      enqueueTask(runPass).catch(() => {
        if (timer === undefined) schedulePass(RETRY_DELAY_MS);
      });
    }, delayMs);
  }

  const subscriptions = [
    routes.store.subscribe(() => schedulePass()),
    regions.subscribeToChanges(schedulePass),
    services.subscribeToReconnect(() => {
      regions.refreshInBackground();
      schedulePass();
    }),
  ];
  schedulePass();

  return {
    regions,
    tiles,
    cacheStartedRoute(polyline) {
      pendingPolyline = polyline;
      schedulePass(0);
    },
    closeMapData() {
      isClosed = true;
      clearTimeout(timer);
      cache.closeCache();
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
