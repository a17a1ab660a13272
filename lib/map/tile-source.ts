import { doBoundsIntersect, padBounds } from "@roundway/core/geo/bounds";
import type { RegionSummary } from "@roundway/core/schemas/region";
import {
  getTileBounds,
  getTileKey,
  PACK_MARGIN_M,
  type TileAddress,
} from "@roundway/core/tiles/tile-grid";
import type { Services } from "@/lib/platform/services";
import type { RegionCatalog } from "./region-catalog";
import type { CachedTile, TileCache } from "./tile-cache";
import {
  createPackReader,
  createServerSource,
  type PackReader,
} from "./tile-packs";

/** A locked database takes a second to fail, which would otherwise delay every tile. */
const CACHE_RETRY_DELAY_MS = 60_000;

/** A pack's margin holds an extrapolated coast, so it is used only where no region has real data. */
function selectRegions(
  regions: readonly RegionSummary[],
  address: TileAddress,
): RegionSummary[] {
  const tileBounds = getTileBounds(address);
  const listWithin = (marginM: number): RegionSummary[] =>
    regions.filter(({ bounds }) =>
      doBoundsIntersect(padBounds(bounds, marginM), tileBounds),
    );
  const coveringRegions = listWithin(0);
  return coveringRegions.length > 0
    ? coveringRegions
    : listWithin(PACK_MARGIN_M);
}

/** Serves tiles from the bundled packs, then the cache, then the server. */
export class TileSource {
  private readonly bundledPacks: {
    region: RegionSummary;
    readTile: PackReader;
  }[];
  private readonly serverReaders = new Map<string, PackReader>();
  private readonly downloads = new Map<string, ReturnType<PackReader>>();
  private cacheRetryTimeMs = 0;

  constructor(
    private readonly services: Pick<
      Services,
      "apiUrl" | "bundledTilePacks" | "clock"
    >,
    private readonly catalog: RegionCatalog,
    private readonly cache: TileCache,
  ) {
    this.bundledPacks = services.bundledTilePacks.map(({ region, source }) => ({
      region,
      readTile: createPackReader(source),
    }));
  }

  /** Returns the gzip-compressed tile of each region at `address`. Rejects if one is unavailable. */
  async loadTile(address: TileAddress): Promise<Uint8Array[]> {
    const regions = await this.listRegions(address);
    const tiles = await Promise.all(
      regions.map((region) => this.loadRegionTile(region, address)),
    );
    return tiles.filter((bytes) => bytes !== null);
  }

  /** Resolves once the current version of the tile is on the device. */
  async storeTile(address: TileAddress): Promise<void> {
    for (const region of await this.listRegions(address)) {
      if (this.isBundled(region)) continue;
      const cachedVersion = await this.cache.readVersion(region.id, address);
      if (cachedVersion === region.tilePackVersion) continue;
      await this.cache.writeTile(
        region.id,
        address,
        await this.fetchTile(region, address),
      );
    }
  }

  private async listRegions(address: TileAddress): Promise<RegionSummary[]> {
    const bundledRegions = this.bundledPacks.map(({ region }) => region);
    const serverRegions =
      selectRegions(bundledRegions, address).length > 0
        ? ((await this.catalog.getKnownRegions()) ?? [])
        : await this.catalog.getRegions();
    const regionsById = new Map(
      [...bundledRegions, ...serverRegions].map((region) => [
        region.id,
        region,
      ]),
    );
    return selectRegions([...regionsById.values()], address);
  }

  private isBundled({ id, tilePackVersion }: RegionSummary): boolean {
    return this.bundledPacks.some(
      ({ region }) =>
        region.id === id && region.tilePackVersion === tilePackVersion,
    );
  }

  private async loadRegionTile(
    region: RegionSummary,
    address: TileAddress,
  ): Promise<Uint8Array | null> {
    const readBundledTile = async (): Promise<Uint8Array | null | undefined> =>
      this.bundledPacks
        .find((pack) => pack.region.id === region.id)
        ?.readTile(address)
        .catch(() => undefined);
    if (this.isBundled(region)) {
      const bytes = await readBundledTile();
      if (bytes !== undefined) return bytes;
    }
    const cachedTile = await this.readCachedTile(region, address);
    if (cachedTile?.version === region.tilePackVersion) return cachedTile.bytes;

    const download = this.fetchTile(region, address);
    download
      .then((tile) => this.cache.writeTile(region.id, address, tile))
      .catch(() => {});
    // A tile of an older version is shown at once, and the download replaces it for the next view.
    return (
      cachedTile?.bytes ?? (await readBundledTile()) ?? (await download).bytes
    );
  }

  /** The cache fails in a second browser tab and on a full disk; the map works without it. */
  private async readCachedTile(
    region: RegionSummary,
    address: TileAddress,
  ): Promise<CachedTile | undefined> {
    const { clock } = this.services;
    if (clock.getTimeMs() < this.cacheRetryTimeMs) return undefined;
    return this.cache.readTile(region.id, address).catch(() => {
      this.cacheRetryTimeMs = clock.getTimeMs() + CACHE_RETRY_DELAY_MS;
      return undefined;
    });
  }

  private async fetchTile(
    region: RegionSummary,
    address: TileAddress,
  ): Promise<CachedTile> {
    const key = `${region.id}/${region.tilePackVersion}`;
    const readTile =
      this.serverReaders.get(key) ??
      createPackReader(createServerSource(this.services.apiUrl, region));
    this.serverReaders.set(key, readTile);
    const tileKey = `${key}/${getTileKey(address)}`;
    const download =
      this.downloads.get(tileKey) ??
      readTile(address).finally(() => this.downloads.delete(tileKey));
    this.downloads.set(tileKey, download);
    return { version: region.tilePackVersion, bytes: await download };
  }
}
