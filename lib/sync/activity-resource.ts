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
    async putRecord(activity, isOnServer) {
      // The server accepts chunks only for a known activity. A rewritten track goes first
      // instead, so that no device caches the old chunks under the new `trackVersion`.
      const createdActivity = isOnServer
        ? null
        : await resource.putRecord(activity, isOnServer);
      if (activity.trackChunkCount > 0) await tracks.uploadTrack(activity, api);
      return createdActivity ?? resource.putRecord(activity, isOnServer);
    },
  };
}
