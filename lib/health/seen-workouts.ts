import type { AccountData } from "@/lib/account/account-data";

/** A row outlasts its activity, so a deleted import stays deleted offline too. The trigger also sees other devices' imports. */
export const SEEN_WORKOUTS_SCHEMA = `
  CREATE TABLE seen_workouts (
    user_id TEXT NOT NULL,
    external_id TEXT NOT NULL,
    PRIMARY KEY (user_id, external_id)
  ) WITHOUT ROWID;

  CREATE TRIGGER mark_workout_seen AFTER INSERT ON activities
  WHEN NEW.entry ->> '$.record.externalId' IS NOT NULL BEGIN
    INSERT INTO seen_workouts VALUES (NEW.user_id, NEW.entry ->> '$.record.externalId') ON CONFLICT DO NOTHING;
  END;
`;

export async function readSeenIds({
  database,
  userId,
}: AccountData): Promise<Set<string>> {
  const [{ ids }] = await database.queryRows<{ ids: string }>(
    "SELECT json_group_array(external_id) AS ids FROM seen_workouts WHERE user_id = ?",
    [userId],
  );
  return new Set(JSON.parse(ids));
}

export function markWorkoutsSeen(
  { database, userId }: AccountData,
  externalIds: readonly string[],
): Promise<void> {
  return database.runTransaction([
    [
      "INSERT OR IGNORE INTO seen_workouts SELECT ?, value FROM json_each(?)",
      [userId, JSON.stringify(externalIds)],
    ],
  ]);
}
