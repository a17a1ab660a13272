import { focusManager, QueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import type { Runtime } from "@/lib/runtime";

// The default network mode pauses offline, which would show a spinner instead of the offline message.
const REQUEST_DEFAULTS = { networkMode: "always", retry: false } as const;

/** Creates the query client. Its cache is emptied when an account closes, and refreshed on return to the foreground. */
export function useSessionQueryClient({
  services,
  session,
}: Runtime): QueryClient {
  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: {
          queries: REQUEST_DEFAULTS,
          mutations: REQUEST_DEFAULTS,
        },
      }),
  );
  useEffect(
    () =>
      focusManager.setEventListener((reportFocus) =>
        services.subscribeToForeground(reportFocus),
      ),
    [services],
  );
  useEffect(
    () =>
      session.store.subscribe(({ account }, previous) => {
        if (previous.account && account !== previous.account)
          queryClient.clear();
      }),
    [queryClient, session],
  );
  return queryClient;
}
