import { vi } from "vitest";

const realFetch = fetch;

/** Calls `getReply` with "METHOD /path" of each request, and sends the request unless it returns a reply. */
export function interceptRequests(
  getReply: (request: string) => Promise<Response | void> | Response | void,
) {
  vi.stubGlobal(
    "fetch",
    async (url: string, init: RequestInit) =>
      (await getReply(`${init.method} ${new URL(url).pathname}`)) ??
      realFetch(url, init),
  );
}
