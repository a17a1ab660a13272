import { SEEN_WORKOUTS_SCHEMA } from "@/lib/health/seen-workouts";
import { TILE_CACHE_SCHEMA } from "@/lib/map/tile-cache-schema";
import { WORKOUT_JOURNAL_SCHEMA } from "@/lib/workout/journal-schema";

const INITIAL_SCHEMA = `
  CREATE TABLE activities (
    user_id TEXT NOT NULL,
    id TEXT NOT NULL,
    entry TEXT NOT NULL,
    PRIMARY KEY (user_id, id)
  );

  CREATE TABLE activity_revisions (
    user_id TEXT PRIMARY KEY,
    revision INTEGER NOT NULL
  );

  CREATE TABLE track_chunks (
    user_id TEXT NOT NULL,
    activity_id TEXT NOT NULL,
    track_version INTEGER NOT NULL,
    chunk_index INTEGER NOT NULL,
    is_uploaded INTEGER NOT NULL,
    points TEXT NOT NULL,
    PRIMARY KEY (user_id, activity_id, track_version, chunk_index)
  );

  CREATE TRIGGER delete_track AFTER DELETE ON activities BEGIN
    DELETE FROM track_chunks WHERE user_id = OLD.user_id AND activity_id = OLD.id;
  END;
`;

/**
 * Element `i` upgrades the device database from version `i` to `i + 1`. A released
 * element never changes. A table with a `user_id` column is erased with that account.
 */
export const MIGRATIONS: readonly string[] = [
  INITIAL_SCHEMA +
    TILE_CACHE_SCHEMA +
    SEEN_WORKOUTS_SCHEMA +
    WORKOUT_JOURNAL_SCHEMA,
];
