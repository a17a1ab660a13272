import type { StoredTrack, TrackChunk } from "@roundway/core/schemas/track";
import type { Queryable } from "../database/pool";
import { LimitReachedError } from "../http/api-error";

/** About 8,000 hours of recording at 1 Hz. */
const MAX_ACCOUNT_TRACK_BYTES = 5e9;
const EXPORT_BATCH_CHUNK_COUNT = 20;
const NIL_UUID = "00000000-0000-0000-0000-000000000000";

export interface ChunkKey {
  userId: string;
  activityId: string;
  index: number;
}

/** Returns the JSON text of a `TrackChunk`. */
export async function findChunk(
  database: Queryable,
  { userId, activityId, index }: ChunkKey,
): Promise<string | undefined> {
  const { rows } = await database.query<{ json: string }>(
    `SELECT json_build_object('trackVersion', track_version, 'points', points)::text AS json
     FROM track_chunks WHERE user_id = $1 AND activity_id = $2 AND chunk_index = $3`,
    [userId, activityId, index],
  );
  return rows.at(0)?.json;
}

/** Lists the user's tracks, except those with a gap between their chunks. */
export async function listStoredTracks(
  database: Queryable,
  userId: string,
): Promise<StoredTrack[]> {
  const { rows } = await database.query<StoredTrack>(
    `SELECT activity_id AS "activityId", min(track_version) AS "trackVersion", count(*) AS "chunkCount"
     FROM track_chunks WHERE user_id = $1
     GROUP BY activity_id HAVING count(*) = max(chunk_index) + 1`,
    [userId],
  );
  return rows;
}

/**
 * Stores a chunk unless a later version of it is stored. Throws a 422, which rolls `transaction`
 * back, if the account's tracks would exceed their limit.
 */
export async function upsertChunk(
  transaction: Queryable,
  { userId, activityId, index }: ChunkKey,
  { points, trackVersion }: TrackChunk,
): Promise<void> {
  const { rows } = await transaction.query<{ byteCount: number }>(
    `WITH replaced AS (
       SELECT coalesce(sum(byte_count), 0) AS byte_count FROM track_chunks
       WHERE activity_id = $2 AND chunk_index = $3
     ), stored AS (
       INSERT INTO track_chunks (user_id, activity_id, chunk_index, track_version, points)
       VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT (activity_id, chunk_index) DO UPDATE
       SET track_version = excluded.track_version, points = excluded.points
       WHERE track_chunks.track_version <= excluded.track_version
       RETURNING byte_count
     )
     UPDATE users SET track_byte_count = track_byte_count + stored.byte_count - replaced.byte_count
     FROM stored, replaced WHERE id = $1
     RETURNING track_byte_count AS "byteCount"`,
    [userId, activityId, index, trackVersion, JSON.stringify(points)],
  );
  if (rows.some(({ byteCount }) => byteCount > MAX_ACCOUNT_TRACK_BYTES)) {
    throw new LimitReachedError(MAX_ACCOUNT_TRACK_BYTES, "bytes of tracks");
  }
}

/** Deletes the chunk at `index` and all later chunks of the activity. */
export async function deleteChunks(
  transaction: Queryable,
  { userId, activityId, index }: ChunkKey,
): Promise<void> {
  await transaction.query(
    `WITH deleted AS (
       DELETE FROM track_chunks WHERE user_id = $1 AND activity_id = $2 AND chunk_index >= $3
       RETURNING byte_count
     )
     UPDATE users
     SET track_byte_count = track_byte_count - (SELECT coalesce(sum(byte_count), 0) FROM deleted)
     WHERE id = $1`,
    [userId, activityId, index],
  );
}

/** Yields each of the user's chunks as the JSON text of `{activityId, index, points}`. */
export async function* streamChunks(
  database: Queryable,
  userId: string,
): AsyncGenerator<string> {
  let cursor = { activityId: NIL_UUID, index: -1 };
  for (;;) {
    const { rows } = await database.query<
      Omit<ChunkKey, "userId"> & { json: string }
    >(
      `SELECT activity_id AS "activityId", chunk_index AS index, points::text AS json
       FROM (
         SELECT * FROM track_chunks
         WHERE user_id = $1 AND (activity_id, chunk_index) > ($2, $3)
         ORDER BY activity_id, chunk_index LIMIT $4
       ) AS batch ORDER BY activity_id, chunk_index`,
      [userId, cursor.activityId, cursor.index, EXPORT_BATCH_CHUNK_COUNT],
    );
    for (const row of rows) {
      yield `{"activityId":"${row.activityId}","index":${row.index},"points":${row.json}}`;
      cursor = row;
    }
    if (rows.length < EXPORT_BATCH_CHUNK_COUNT) return;
  }
}
