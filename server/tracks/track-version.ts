import type { Activity } from "@roundway/core/schemas/activity";
import type { Queryable } from "../database/pool";
import { deleteChunks } from "./chunks";

/** Returns an activity's track fields if its track is a later version than that of `otherActivity`. */
export function selectNewerTrack(
  { trackVersion, trackChunkCount }: Activity,
  otherActivity: Activity,
): Pick<Activity, "trackVersion" | "trackChunkCount"> | null {
  return trackVersion > otherActivity.trackVersion
    ? { trackVersion, trackChunkCount }
    : null;
}

/** Keeps an edited activity's track fields consistent with its chunks, and returns the record to store. */
export async function reconcileTrackVersion(
  transaction: Queryable,
  userId: string,
  activity: Activity,
  storedActivity: Activity,
): Promise<Activity> {
  if (activity.trackVersion > storedActivity.trackVersion) {
    // A rewritten track can be shorter. Its other chunks stay until their replacements arrive.
    await deleteChunks(transaction, {
      userId,
      activityId: activity.id,
      index: activity.trackChunkCount,
    });
  }
  return { ...activity, ...selectNewerTrack(storedActivity, activity) };
}
