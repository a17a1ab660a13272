import { isDeepStrictEqual } from "node:util";
import { encodePolyline } from "@roundway/core/geo/polyline";
import type { EndReason } from "@roundway/core/schemas/live";
import type {
  ChannelFrame,
  LiveUpdate,
} from "@roundway/core/schemas/live-frames";
import {
  readChannel,
  storeUpdate,
  type ChannelState,
  type UpdateEvent,
} from "./channel-queries";
import { setPresence } from "./presence";
import { Subscription, type SubscriptionContext } from "./subscription";

/** Serves `/live/:channelId` to the session's owner or to one of its watchers. */
export class ChannelSubscription extends Subscription {
  /** `null` for the owner, and before the snapshot. */
  inviteId: string | null = null;
  /** The sequence of the last update that the socket has; `null` before the snapshot. */
  private lastSequence: number | null = null;
  private watchersFrame: ChannelFrame | null = null;

  constructor(
    context: SubscriptionContext,
    private readonly channelId: string,
  ) {
    super(context);
  }

  /** Notifications arrive in commit order, so a change of access invalidates the socket before any later update gets here. */
  relayUpdate({ sequence, data }: UpdateEvent): void {
    if (this.isRefreshing) return void this.invalidate();
    if (this.lastSequence === null || sequence <= this.lastSequence) return;
    this.lastSequence = sequence;
    this.context.socket.sendFrame({ type: "update", ...data, ageMs: 0 });
  }

  async publishUpdate(update: LiveUpdate): Promise<void> {
    const { database, socket, signIn } = this.context;
    if (this.lastSequence === null || this.inviteId !== null) {
      return socket.close("forbidden", "Only the owner can publish");
    }
    const isStored = await storeUpdate(
      database,
      signIn,
      this.channelId,
      update,
    );
    if (!isStored) await this.invalidate();
  }

  /** Call after the socket has closed. Another socket of the same watcher then restores the presence. */
  async releasePresence(): Promise<void> {
    await this.invalidate();
    const { inviteId, context } = this;
    if (inviteId === null) return;
    await context.limitQueries(
      setPresence,
      context.database,
      [inviteId],
      false,
    );
  }

  protected async sendChanges(): Promise<void> {
    const { database, socket, signIn } = this.context;
    const hasSnapshot = this.lastSequence !== null;
    const { exists, state } = await readChannel(
      database,
      signIn,
      this.channelId,
      this.lastSequence,
    );
    // Only the deletion of its owner's account removes an active session.
    if (hasSnapshot && !exists) return this.sendEnd("stopped");
    if (!state) return socket.close("notFound", "Live session not found");
    if (state.endReason) return this.sendEnd(state.endReason);

    if (hasSnapshot) {
      for (const update of state.updates.reverse()) {
        socket.sendFrame({ type: "update", ...update });
      }
    } else this.sendSnapshot(state);
    this.inviteId = state.inviteId;
    this.lastSequence = state.lastSequence;

    const invite = state.invites.find(({ id }) => id === state.inviteId);
    if (invite && !invite.isWatching && socket.isOpen) {
      await setPresence(database, [invite.id], true);
      invite.isWatching = true;
    }
    this.sendWatchers(state);
  }

  private sendSnapshot(state: ChannelState): void {
    this.context.socket.sendFrame({
      type: "snapshot",
      athlete: state.athlete,
      activity: state.activity,
      inviteId: state.inviteId,
      routePolyline: state.routePolyline,
      trailPolyline: encodePolyline(state.trail),
      latestUpdate: state.updates.at(0) ?? null,
    });
  }

  private sendWatchers({ inviteId, invites }: ChannelState): void {
    const frame: ChannelFrame = {
      type: "watchers",
      watcherCount: invites.filter(({ isWatching }) => isWatching).length,
      invites: inviteId === null ? invites : undefined,
    };
    // An unchanged frame would tell the owner that someone declined.
    if (isDeepStrictEqual(frame, this.watchersFrame)) return;
    this.watchersFrame = frame;
    this.context.socket.sendFrame(frame);
  }

  private sendEnd(reason: EndReason): void {
    this.context.socket.sendFrame({ type: "ended", reason });
    this.context.socket.close("ended", "The live session has ended");
  }
}
