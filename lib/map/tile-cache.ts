import { MS_PER_DAY } from "@roundway/core/stats/calendar";
import { getTileKey, type TileAddress } from "@roundway/core/tiles/tile-grid";
import type { Clock } from "@/lib/platform/services";
import type { Database, SqlStatement } from "@/lib/storage/database";

export interface CachedTile {
  /** The version of the pack that the tile came from. */
  version: string;
  /** `null` records that the pack has no tile at this address. */
  bytes: Uint8Array | null;
}

const MAX_UNPINNED_BYTE_COUNT = 50_000_000;
/** Eviction runs each time this share of the limit has been written. */
const EVICTION_INTERVAL_SHARE = 0.05;
/** A read renews a tile's time of use only after this long, since that rewrites its row. */
const USE_TIME_RESOLUTION_MS = MS_PER_DAY;

const KEY_SQL = "user_id = ? AND region_id = ? AND address = ?";
const EVICTION_SQL = `
  DELETE FROM map_tiles WHERE rowid IN (
    SELECT rowid FROM (
      SELECT rowid, TOTAL(LENGTH(bytes)) OVER (ORDER BY used_at_ms DESC, rowid DESC) AS byte_count
      FROM map_tiles
      WHERE address NOT IN (SELECT value FROM map_tile_pins, json_each(addresses))
    ) WHERE byte_count > ?
  )`;

/**
 * Downloaded tiles in SQLite. The least recently used are evicted unless a pin names them.
 * They show where a user has been, so they belong to the account and are erased with it.
 */
export class TileCache {
  private byteCountSinceEviction = Infinity;
  private isClosed = false;

  constructor(
    private readonly database: Database,
    private readonly userId: string,
    private readonly clock: Clock,
    private readonly maxUnpinnedByteCount = MAX_UNPINNED_BYTE_COUNT,
  ) {}

  async readTile(
    regionId: string,
    address: TileAddress,
  ): Promise<CachedTile | undefined> {
    const key = [this.userId, regionId, getTileKey(address)];
    const [tile] = await this.database.queryRows<
      CachedTile & { usedAtMs: number }
    >(
      `SELECT version, bytes, used_at_ms AS usedAtMs FROM map_tiles WHERE ${KEY_SQL}`,
      key,
    );
    const timeMs = this.clock.getTimeMs();
    if (tile && timeMs - tile.usedAtMs > USE_TIME_RESOLUTION_MS) {
      // A full disk must not hide a tile that was read.
      await this.runStatements([
        [
          `UPDATE map_tiles SET used_at_ms = ? WHERE ${KEY_SQL}`,
          [timeMs, ...key],
        ],
      ]).catch(() => {});
    }
    return tile;
  }

  async readVersion(
    regionId: string,
    address: TileAddress,
  ): Promise<string | undefined> {
    const [tile] = await this.database.queryRows<{ version: string }>(
      `SELECT version FROM map_tiles WHERE ${KEY_SQL}`,
      [this.userId, regionId, getTileKey(address)],
    );
    return tile?.version;
  }

  async writeTile(
    regionId: string,
    address: TileAddress,
    { version, bytes }: CachedTile,
  ): Promise<void> {
    const statements: SqlStatement[] = [
      [
        `REPLACE INTO map_tiles (user_id, region_id, address, version, used_at_ms, bytes)
         VALUES (?, ?, ?, ?, ?, ?)`,
        [
          this.userId,
          regionId,
          getTileKey(address),
          version,
          this.clock.getTimeMs(),
          bytes,
        ],
      ],
    ];
    this.byteCountSinceEviction += bytes?.length ?? 0;
    if (
      this.byteCountSinceEviction >=
      this.maxUnpinnedByteCount * EVICTION_INTERVAL_SHARE
    ) {
      this.byteCountSinceEviction = 0;
      statements.push([EVICTION_SQL, [this.maxUnpinnedByteCount]]);
    }
    await this.runStatements(statements);
  }

  /** Returns the fingerprint of each pin, by pin id. */
  async readPins(): Promise<Map<string, string | null>> {
    const rows = await this.database.queryRows<{
      id: string;
      fingerprint: string | null;
    }>("SELECT id, fingerprint FROM map_tile_pins WHERE user_id = ?", [
      this.userId,
    ]);
    return new Map(rows.map(({ id, fingerprint }) => [id, fingerprint]));
  }

  /** Keeps `addresses` from eviction. `fingerprint` is `null` until all of them are downloaded. */
  async writePin(
    id: string,
    addresses: readonly TileAddress[],
    fingerprint: string | null,
  ): Promise<void> {
    await this.runStatements([
      [
        "REPLACE INTO map_tile_pins (user_id, id, fingerprint, addresses) VALUES (?, ?, ?, ?)",
        [
          this.userId,
          id,
          fingerprint,
          JSON.stringify(addresses.map(getTileKey)),
        ],
      ],
    ]);
  }

  async deletePin(id: string): Promise<void> {
    await this.runStatements([
      [
        "DELETE FROM map_tile_pins WHERE user_id = ? AND id = ?",
        [this.userId, id],
      ],
    ]);
  }

  /** Rejects later writes, so that a download in progress adds no row after the account is erased. */
  closeCache(): void {
    this.isClosed = true;
  }

  private async runStatements(statements: SqlStatement[]): Promise<void> {
    if (this.isClosed) throw new Error("The tile cache is closed");
    await this.database.runTransaction(statements);
  }
}
