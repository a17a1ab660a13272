import type { Activity } from "@roundway/core/schemas/activity";
import {
  TRACK_CHUNK_POINT_COUNT,
  type StoredTrack,
  type TrackChunk,
  type TrackPoint,
} from "@roundway/core/schemas/track";
import type { ApiClient } from "@/lib/api/api-client";
import type { Database, SqlStatement } from "@/lib/storage/database";

type TrackReference = Pick<Activity, "id" | "trackVersion" | "trackChunkCount">;

const TRACK_FILTER = "user_id = ? AND activity_id = ?";

/** Keeps tracks in chunks on the device. Each chunk uploads once and downloads on first use. */
export class TrackStore {
  constructor(
    private readonly database: Database,
    private readonly api: ApiClient,
    private readonly userId: string,
  ) {}

  /** Replaces the track by `points` and resolves to their chunk count. */
  async writeTrack(
    { id, trackVersion }: Omit<TrackReference, "trackChunkCount">,
    points: readonly TrackPoint[],
  ): Promise<number> {
    const chunkCount = Math.ceil(points.length / TRACK_CHUNK_POINT_COUNT);
    await this.database.runTransaction([
      [`DELETE FROM track_chunks WHERE ${TRACK_FILTER}`, [this.userId, id]],
      ...Array.from({ length: chunkCount }, (_, index) => {
        const chunkPoints = points.slice(
          index * TRACK_CHUNK_POINT_COUNT,
          (index + 1) * TRACK_CHUNK_POINT_COUNT,
        );
        return this.createInsert(
          id,
          index,
          { trackVersion, points: chunkPoints },
          false,
        );
      }),
    ]);
    return chunkCount;
  }

  /** Throws `ConnectionError`, or `ApiError` 404, when a chunk is neither here nor available from the server. */
  async loadTrack({
    id,
    trackVersion,
    trackChunkCount,
  }: TrackReference): Promise<TrackPoint[]> {
    const storedChunks = await this.readChunks(
      id,
      "track_version >= ?",
      trackVersion,
    );
    const chunks: TrackChunk[] = [];
    for (let index = 0; index < trackChunkCount; index++)
      chunks.push(
        storedChunks.get(index) ?? (await this.downloadChunk(id, index)),
      );
    return chunks.flatMap(({ points }) => points);
  }

  async uploadTrack(
    { id, trackChunkCount }: TrackReference,
    api: ApiClient,
  ): Promise<void> {
    const chunks = await this.readChunks(
      id,
      "NOT is_uploaded AND chunk_index < ?",
      trackChunkCount,
    );
    for (const [index, chunk] of chunks) {
      await api.requestJson("PUT", getChunkPath(id, index), { body: chunk });
      await this.database.runTransaction([
        [
          `UPDATE track_chunks SET is_uploaded = 1 WHERE ${TRACK_FILTER} AND chunk_index = ? AND track_version = ?`,
          [this.userId, id, index, chunk.trackVersion],
        ],
      ]);
    }
  }

  /** Marks the chunks that the server lacks as not uploaded, and resolves to the ids of their activities. */
  async requeueMissingChunks(api: ApiClient): Promise<string[]> {
    const { tracks } = await api.requestJson<{ tracks: StoredTrack[] }>(
      "GET",
      "/tracks",
    );
    const rows = await this.database.queryRows<{ id: string }>(
      `UPDATE track_chunks SET is_uploaded = 0
       WHERE user_id = ?1 AND rowid NOT IN (
         SELECT chunks.rowid FROM json_each(?2) CROSS JOIN track_chunks AS chunks
         WHERE user_id = ?1 AND activity_id = value ->> 'activityId'
           AND chunk_index < value ->> 'chunkCount' AND track_version <= value ->> 'trackVersion'
       ) RETURNING activity_id AS id`,
      [this.userId, JSON.stringify(tracks)],
    );
    return [...new Set(rows.map(({ id }) => id))];
  }

  private async readChunks(
    activityId: string,
    condition: string,
    parameter: number,
  ): Promise<Map<number, TrackChunk>> {
    const rows = await this.database.queryRows<{
      chunk_index: number;
      track_version: number;
      points: string;
    }>(
      `SELECT chunk_index, track_version, points FROM track_chunks
       WHERE ${TRACK_FILTER} AND ${condition} ORDER BY chunk_index`,
      [this.userId, activityId, parameter],
    );
    return new Map(
      rows.map((row) => [
        row.chunk_index,
        { trackVersion: row.track_version, points: JSON.parse(row.points) },
      ]),
    );
  }

  /** The server returns an earlier version of a chunk until the rewritten one has been uploaded. */
  private async downloadChunk(
    activityId: string,
    index: number,
  ): Promise<TrackChunk> {
    const chunk = await this.api.requestJson<TrackChunk>(
      "GET",
      getChunkPath(activityId, index),
    );
    await this.database.runTransaction([
      this.createInsert(activityId, index, chunk, true),
    ]);
    return chunk;
  }

  private createInsert(
    activityId: string,
    index: number,
    { trackVersion, points }: TrackChunk,
    isUploaded: boolean,
  ): SqlStatement {
    return [
      `INSERT INTO track_chunks VALUES (?1, ?2, ?3, ?4, ?5, ?6)
       ON CONFLICT DO UPDATE SET track_version = ?3, is_uploaded = ?5, points = ?6 WHERE track_version < ?3`,
      [
        this.userId,
        activityId,
        trackVersion,
        index,
        Number(isUploaded),
        JSON.stringify(points),
      ],
    ];
  }
}

function getChunkPath(activityId: string, index: number): string {
  return `/activities/${activityId}/track-chunks/${index}`;
}
