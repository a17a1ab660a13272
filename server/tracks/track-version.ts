import type { Activity } from "@roundway/core/schemas/activity";
import type { Queryable } from "../database/pool";
import { deleteChunks } from "./chunks";

/** Keeps an edited activity's track fields consistent with its chunks, and returns the record to store. */
export async function reconcileTrackVersion(
  transaction: Queryable,
  userId: string,
  activity: Activity,
  storedActivity: Activity,
): Promise<Activity> {
  const { trackVersion, trackChunkCount } = storedActivity;
  if (activity.trackVersion < trackVersion) {
    return { ...activity, trackVersion, trackChunkCount };
  }
  if (activity.trackVersion > trackVersion) {
    // A rewritten track can be shorter. Its other chunks stay until their replacements arrive.
    await deleteChunks(transaction, {
      userId,
      activityId: activity.id,
      index: activity.trackChunkCount,
    });
  }
  return activity;
}
