import type { Activity } from "@roundway/core/schemas/activity";
import type { TrackPoint } from "@roundway/core/schemas/track";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useAccount } from "./use-account";

export function useTrack(activity: Activity): UseQueryResult<TrackPoint[]> {
  const { tracks } = useAccount();
  return useQuery({
    queryKey: ["track", activity.id, activity.trackVersion],
    queryFn: () => tracks.loadTrack(activity),
    // A track takes megabytes, and one version of it never changes.
    gcTime: 0,
    staleTime: Infinity,
  });
}
