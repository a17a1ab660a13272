import type { Activity } from "@roundway/core/schemas/activity";
import type { ApiClient } from "@/lib/api/api-client";
import { createListResource, type RemoteResource } from "./remote-resource";
import type { TrackStore } from "./track-store";

/** An activity counts as uploaded only together with its whole track. */
export function createActivityResource(
  api: ApiClient,
  tracks: TrackStore,
): RemoteResource<Activity> {
  const resource = createListResource<Activity>(api, "/activities");
  return {
    ...resource,
    async putRecord(activity) {
      // The server accepts chunks only for a known activity.
      const winner = await resource.putRecord(activity);
      if (winner.trackChunkCount > 0) await tracks.uploadTrack(winner, api);
      return winner;
    },
    findIncompleteIds: () => tracks.requeueMissingChunks(api),
  };
}
