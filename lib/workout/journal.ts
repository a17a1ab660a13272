import type { StartEvent, WorkoutEvent } from "@roundway/core/workout/events";
import type { Database } from "@/lib/storage/database";
import { createTaskQueue } from "@/lib/storage/task-queue";

export interface JournalStartEvent extends StartEvent {
  /** Overrides the coach's target for this workout. */
  targetPaceSecPerKm: number | null;
}

type JournalEvents = [JournalStartEvent, ...WorkoutEvent[]];

/** Bounds the cost of each attempt while writes keep failing. */
const MAX_ROW_EVENT_COUNT = 200;

/** The stored events of one account's unfinished workout. An event stays pending until a write of it succeeds. */
export class Journal {
  private pendingEvents: JournalEvents[number][] = [];
  private storedEventCount = 0;
  private readonly enqueueTask = createTaskQueue();

  constructor(
    private readonly database: Database,
    private readonly userId: string,
  ) {}

  /** Must complete before the first `appendEvent`. Resolves to `null` if no workout is stored. */
  async readEvents(): Promise<JournalEvents | null> {
    const rows = await this.database.queryRows<{ events: string }>(
      "SELECT events FROM workout_journal WHERE user_id = ? ORDER BY first_event_index",
      [this.userId],
    );
    const events = rows.flatMap((row) => JSON.parse(row.events));
    this.storedEventCount = events.length;
    return events.length > 0 ? (events as JournalEvents) : null;
  }

  appendEvent(event: JournalEvents[number]): void {
    this.pendingEvents.push(event);
  }

  writePendingEvents(): Promise<void> {
    return this.enqueueTask(async () => {
      while (this.pendingEvents.length > 0) {
        const events = this.pendingEvents.slice(0, MAX_ROW_EVENT_COUNT);
        await this.database.runTransaction([
          [
            "INSERT OR REPLACE INTO workout_journal VALUES (?, ?, ?)",
            [this.userId, this.storedEventCount, JSON.stringify(events)],
          ],
        ]);
        this.pendingEvents.splice(0, events.length);
        this.storedEventCount += events.length;
      }
    });
  }

  deleteEvents(): Promise<void> {
    return this.enqueueTask(async () => {
      await this.database.runTransaction([
        ["DELETE FROM workout_journal WHERE user_id = ?", [this.userId]],
      ]);
      this.pendingEvents = [];
      this.storedEventCount = 0;
    });
  }
}
