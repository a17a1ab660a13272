import type { LatLng } from "@roundway/core/geo/coordinates";
import { decodePolyline } from "@roundway/core/geo/polyline";
import { idSchema } from "@roundway/core/schemas/fields";
import type { EndReason } from "@roundway/core/schemas/live";
import type {
  ChannelDescription,
  ChannelFrame,
  LiveUpdate,
  RelayedUpdate,
} from "@roundway/core/schemas/live-frames";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Credentials } from "@/lib/api/api-client";
import type { Unsubscribe } from "@/lib/platform/services";
import { ReconnectingSocket, type SocketServices } from "./reconnecting-socket";

const STALE_AFTER_MS = 60_000;

export interface LiveStats extends Omit<LiveUpdate, "t" | "lat" | "lng"> {
  /** On the watcher's clock. */
  receivedAtMs: number;
}

export interface WatchState {
  /** `null` before the first snapshot. */
  channel: ChannelDescription | null;
  /** Set when nothing more will arrive. The positions are then discarded. */
  outcome: EndReason | "notInvited" | null;
  isReconnecting: boolean;
  route: LatLng[];
  /** Ends at the athlete's latest position. */
  trail: LatLng[];
  stats: LiveStats | null;
  watcherCount: number;
}

export type AthleteStatus = "waiting" | "live" | "paused" | "stale";

interface LiveWatcher {
  store: StoreApi<WatchState>;
  openConnection(): Unsubscribe;
}

const INITIAL_STATE: WatchState = {
  channel: null,
  outcome: null,
  isReconnecting: false,
  route: [],
  trail: [],
  stats: null,
  watcherCount: 0,
};
const REFUSED_STATE: WatchState = { ...INITIAL_STATE, outcome: "notInvited" };

export function getAthleteStatus(
  stats: LiveStats | null,
  nowMs: number,
): AthleteStatus {
  if (!stats) return "waiting";
  if (nowMs - stats.receivedAtMs >= STALE_AFTER_MS) return "stale";
  return stats.paused ? "paused" : "live";
}

function createStats(update: RelayedUpdate, nowMs: number): LiveStats {
  const { distanceM, elapsedSec, paceSecPerKm, hr, paused, ageMs } = update;
  return {
    distanceM,
    elapsedSec,
    paceSecPerKm,
    hr,
    paused,
    receivedAtMs: nowMs - ageMs,
  };
}

function reduceFrame(
  { trail }: WatchState,
  frame: ChannelFrame,
  nowMs: number,
): Partial<WatchState> {
  switch (frame.type) {
    case "snapshot": {
      const { athlete, activity, inviteId, latestUpdate } = frame;
      return {
        channel: { athlete, activity, inviteId },
        isReconnecting: false,
        route: decodePolyline(frame.routePolyline ?? ""),
        trail: decodePolyline(frame.trailPolyline),
        stats: latestUpdate && createStats(latestUpdate, nowMs),
      };
    }
    case "update":
      return {
        trail: [...trail, { lat: frame.lat, lng: frame.lng }],
        stats: createStats(frame, nowMs),
      };
    case "watchers":
      return { watcherCount: frame.watcherCount };
    case "ended":
      return { outcome: frame.reason, route: [], trail: [] };
  }
}

/** `channelId` comes from a link, so it can be any text. */
export function createLiveWatcher(
  services: SocketServices,
  credentials: Credentials,
  channelId: string,
): LiveWatcher {
  const store = createStore(() =>
    idSchema.safeParse(channelId).success ? INITIAL_STATE : REFUSED_STATE,
  );
  return {
    store,
    openConnection() {
      if (store.getState().outcome) return () => {};
      const socket = new ReconnectingSocket<ChannelFrame>(
        services,
        credentials,
        `/live/${channelId}`,
        {
          onFrame: (frame) =>
            store.setState((state) =>
              reduceFrame(state, frame, services.clock.getTimeMs()),
            ),
          onDisconnect: () => store.setState({ isReconnecting: true }),
          onRefusal: () => store.setState(REFUSED_STATE),
        },
      );
      return () => socket.close();
    },
  };
}
