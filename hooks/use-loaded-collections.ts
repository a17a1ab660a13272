import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { loadCollections, type AccountData } from "@/lib/account/account-data";

/** Loads the collections of `account` from device storage, once. */
export function useLoadedCollections(
  account: AccountData | null,
): UseQueryResult<boolean> {
  return useQuery({
    queryKey: ["loaded-collections", account?.userId],
    queryFn: async () => {
      if (account) await loadCollections(account);
      return true;
    },
    staleTime: Infinity,
  });
}
