/** Each row holds a JSON array of consecutive events of the account's unfinished workout. */
export const WORKOUT_JOURNAL_SCHEMA = `
  CREATE TABLE workout_journal (
    user_id TEXT NOT NULL,
    first_event_index INTEGER NOT NULL,
    events TEXT NOT NULL,
    PRIMARY KEY (user_id, first_event_index)
  ) WITHOUT ROWID;
`;
