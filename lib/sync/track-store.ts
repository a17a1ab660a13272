import type { Activity } from "@roundway/core/schemas/activity";
import {
  TRACK_CHUNK_POINT_COUNT,
  type TrackChunk,
  type TrackPoint,
} from "@roundway/core/schemas/track";
import type { ApiClient } from "@/lib/api/api-client";
import type { SqlValue } from "@/lib/platform/storage";
import type { Database, SqlStatement } from "@/lib/storage/database";

type TrackReference = Pick<Activity, "id" | "trackVersion">;

const TRACK_FILTER = "user_id = ? AND activity_id = ? AND track_version = ?";

/** Keeps tracks in chunks on the device. Each chunk uploads once and downloads on first use. */
export class TrackStore {
  constructor(
    private readonly database: Database,
    private readonly api: ApiClient,
    private readonly userId: string,
  ) {}

  /** Stores `points` and resolves to their chunk count. */
  async writeTrack(
    track: TrackReference,
    points: readonly TrackPoint[],
  ): Promise<number> {
    const chunkCount = Math.ceil(points.length / TRACK_CHUNK_POINT_COUNT);
    await this.database.runTransaction(
      Array.from({ length: chunkCount }, (_, index) => {
        const chunkPoints = points.slice(
          index * TRACK_CHUNK_POINT_COUNT,
          (index + 1) * TRACK_CHUNK_POINT_COUNT,
        );
        return this.createInsert(track, index, chunkPoints, false);
      }),
    );
    return chunkCount;
  }

  /** Throws `ConnectionError`, or `ApiError` 404, when a chunk is neither here nor available from the server. */
  async loadTrack(
    activity: TrackReference & Pick<Activity, "trackChunkCount">,
  ): Promise<TrackPoint[]> {
    const storedChunks = await this.readChunks(activity, "true");
    const chunks: TrackPoint[][] = [];
    for (let index = 0; index < activity.trackChunkCount; index++) {
      chunks.push(
        storedChunks.get(index) ?? (await this.downloadChunk(activity, index)),
      );
    }
    if (storedChunks.size < chunks.length)
      await this.deleteEarlierVersions(activity);
    return chunks.flat();
  }

  async uploadTrack(track: TrackReference, api: ApiClient): Promise<void> {
    for (const [index, points] of await this.readChunks(
      track,
      "NOT is_uploaded",
    )) {
      await api.requestJson("PUT", getChunkPath(track, index), {
        body: { points },
      });
      await this.database.runTransaction([
        [
          `UPDATE track_chunks SET is_uploaded = 1 WHERE ${TRACK_FILTER} AND chunk_index = ?`,
          [...this.getKey(track), index],
        ],
      ]);
    }
    await this.deleteEarlierVersions(track);
  }

  private async deleteEarlierVersions(track: TrackReference): Promise<void> {
    if (track.trackVersion === 0) return;
    await this.database.runTransaction([
      [
        "DELETE FROM track_chunks WHERE user_id = ? AND activity_id = ? AND track_version < ?",
        this.getKey(track),
      ],
    ]);
  }

  private async readChunks(
    track: TrackReference,
    condition: "true" | "NOT is_uploaded",
  ): Promise<Map<number, TrackPoint[]>> {
    const rows = await this.database.queryRows<{
      chunk_index: number;
      points: string;
    }>(
      `SELECT chunk_index, points FROM track_chunks WHERE ${TRACK_FILTER} AND ${condition} ORDER BY chunk_index`,
      this.getKey(track),
    );
    return new Map(
      rows.map((row) => [row.chunk_index, JSON.parse(row.points)]),
    );
  }

  private async downloadChunk(
    track: TrackReference,
    index: number,
  ): Promise<TrackPoint[]> {
    const { points } = await this.api.requestJson<TrackChunk>(
      "GET",
      getChunkPath(track, index),
    );
    await this.database.runTransaction([
      this.createInsert(track, index, points, true),
    ]);
    return points;
  }

  private createInsert(
    track: TrackReference,
    index: number,
    points: readonly TrackPoint[],
    isUploaded: boolean,
  ): SqlStatement {
    return [
      "INSERT OR REPLACE INTO track_chunks VALUES (?, ?, ?, ?, ?, ?)",
      [
        ...this.getKey(track),
        index,
        Number(isUploaded),
        JSON.stringify(points),
      ],
    ];
  }

  private getKey({ id, trackVersion }: TrackReference): SqlValue[] {
    return [this.userId, id, trackVersion];
  }
}

function getChunkPath({ id }: TrackReference, index: number): string {
  return `/activities/${id}/track-chunks/${index}`;
}
