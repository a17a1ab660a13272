import { createStore } from "zustand/vanilla";
import type { Services } from "@/lib/platform/services";

const STORAGE_KEY = "pending-watch-link";
const LINK_LIFETIME_MS = 30 * 60_000;

type LinkServices = Pick<Services, "clock" | "keyValueStore">;

/** The live session to open after sign-in. */
export const pendingLinkStore = createStore<{ channelId: string | null }>(
  () => ({ channelId: null }),
);

/** Accepts `https://host/watch/ID` and `roundway://watch/ID`. */
export function parseWatchLink(url: string | null): string | null {
  return url?.match(/\/watch\/([\w-]+)/)?.[1] ?? null;
}

/** The link is also stored, because a phone can discard the app or its tab while the user fetches the sign-in code. */
export function setPendingLink(
  { clock, keyValueStore }: LinkServices,
  channelId: string | null,
): void {
  pendingLinkStore.setState({ channelId });
  const expiresAtMs = clock.getTimeMs() + LINK_LIFETIME_MS;
  const write = channelId
    ? keyValueStore.setItem(
        STORAGE_KEY,
        JSON.stringify({ channelId, expiresAtMs }),
      )
    : keyValueStore.removeItem(STORAGE_KEY);
  write.catch(console.warn);
}

export async function restorePendingLink({
  clock,
  keyValueStore,
}: LinkServices): Promise<void> {
  const stored = JSON.parse(
    (await keyValueStore.getItem(STORAGE_KEY)) ?? "null",
  );
  if (stored && stored.expiresAtMs > clock.getTimeMs())
    pendingLinkStore.setState(({ channelId }) => ({
      channelId: channelId ?? stored.channelId,
    }));
}
