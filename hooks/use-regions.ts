import type { RegionSummary } from "@roundway/core/schemas/region";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { useAccount } from "./use-account";

/** Returns the covered regions. It fails only if this device has never reached the server. */
export function useRegions(): UseQueryResult<RegionSummary[]> {
  const { regions } = useAccount().map;
  const query = useQuery({
    queryKey: ["regions"],
    queryFn: () => regions.getRegions(),
  });
  const { refetch } = query;
  useEffect(() => regions.subscribeToChanges(refetch), [regions, refetch]);
  return query;
}
