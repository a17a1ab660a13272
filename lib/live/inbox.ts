import type { ReceivedInvite } from "@roundway/core/schemas/live";
import type { InboxFrame } from "@roundway/core/schemas/live-frames";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Credentials } from "@/lib/api/api-client";
import type { Unsubscribe } from "@/lib/platform/services";
import { ReconnectingSocket, type SocketServices } from "./reconnecting-socket";

export interface Inbox {
  /** The invites to active sessions, newest first. */
  store: StoreApi<{ invites: ReceivedInvite[] }>;
  /** Keeps `store` current until the result is called. All callers share one socket. */
  openConnection(): Unsubscribe;
}

export function createInbox(
  services: SocketServices,
  credentials: Credentials,
): Inbox {
  const store = createStore<{ invites: ReceivedInvite[] }>(() => ({
    invites: [],
  }));
  let socket: ReconnectingSocket<InboxFrame> | null = null;
  let referenceCount = 0;

  function applyFrame(frame: InboxFrame): void {
    store.setState(({ invites }) => ({
      invites: frame.type === "snapshot" ? frame.invites : [frame, ...invites],
    }));
  }

  return {
    store,
    openConnection() {
      if (referenceCount++ === 0)
        socket = new ReconnectingSocket(services, credentials, "/inbox", {
          onFrame: applyFrame,
        });
      return () => {
        if (--referenceCount === 0) socket?.close();
      };
    },
  };
}
