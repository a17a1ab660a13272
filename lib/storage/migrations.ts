import { TILE_CACHE_SCHEMA } from "@/lib/map/tile-cache-schema";
import { WORKOUT_JOURNAL_SCHEMA } from "@/lib/workout/journal-schema";

const INITIAL_SCHEMA = `
  CREATE TABLE activities (
    user_id TEXT NOT NULL,
    id TEXT NOT NULL,
    entry TEXT NOT NULL,
    PRIMARY KEY (user_id, id)
  );

  CREATE TABLE activity_cursors (
    user_id TEXT PRIMARY KEY,
    cursor TEXT NOT NULL
  );

  CREATE TABLE track_chunks (
    user_id TEXT NOT NULL,
    activity_id TEXT NOT NULL,
    track_version INTEGER NOT NULL,
    chunk_index INTEGER NOT NULL,
    is_uploaded INTEGER NOT NULL,
    points TEXT NOT NULL,
    PRIMARY KEY (user_id, activity_id, chunk_index)
  );

  CREATE TRIGGER delete_track AFTER UPDATE ON activities
  WHEN NEW.entry ->> 'record' IS NULL BEGIN
    DELETE FROM track_chunks WHERE user_id = OLD.user_id AND activity_id = OLD.id;
  END;
`;

/**
 * Element `i` upgrades the device database from version `i` to `i + 1`. A released
 * element never changes. A table with a `user_id` column is erased with that account.
 */
export const MIGRATIONS: readonly string[] = [
  INITIAL_SCHEMA + TILE_CACHE_SCHEMA + WORKOUT_JOURNAL_SCHEMA,
];
