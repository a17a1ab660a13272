import { UnauthorizedError } from "../http/api-error";
import { listReceivedInvites } from "./invites";
import { Subscription } from "./subscription";

/** Serves `/inbox`: an `invite` frame for each new invite, and a `snapshot` at first and when one is gone. */
export class InboxSubscription extends Subscription {
  private knownIds: Set<string> | null = null;

  protected async sendChanges(): Promise<void> {
    const { database, socket, signIn } = this.context;
    const invites = await listReceivedInvites(database, signIn.userId);
    // A sign-in that exists after the read also existed during it.
    const { rowCount } = await database.query(
      "SELECT FROM sessions WHERE id = $1",
      [signIn.id],
    );
    if (rowCount === 0) throw new UnauthorizedError();

    const { knownIds } = this;
    this.knownIds = new Set(invites.map(({ id }) => id));
    const newInvites = invites.filter(
      ({ id }) => knownIds && !knownIds.has(id),
    );
    for (const invite of newInvites.reverse()) {
      socket.sendFrame({ type: "invite", ...invite });
    }
    if (knownIds?.size !== invites.length - newInvites.length) {
      socket.sendFrame({ type: "snapshot", invites });
    }
  }
}
