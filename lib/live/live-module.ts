import { MAX_INVITE_COUNT, type SentInvite } from "@roundway/core/schemas/live";
import type { AccountData } from "@/lib/account/account-data";
import type { Contact } from "@/lib/platform/contacts";
import {
  loadStoredSettings,
  type StoredSettings,
} from "@/lib/storage/stored-settings";
import type { WorkoutController } from "@/lib/workout/workout-controller";
import { createInbox, type Inbox } from "./inbox";
import { LivePublisher } from "./publisher";
import type { SocketServices } from "./reconnecting-socket";

/** One account's live share, as an athlete and as a watcher. */
export interface LiveModule {
  publisher: LivePublisher;
  inbox: Inbox;
  /** The people last invited, newest first. Their names stay on this device. */
  recentWatchers: StoredSettings<{ contacts: Contact[] }>;
  inviteWatcher(sessionId: string, contact: Contact): Promise<void>;
  /** Also removes the person from `recentWatchers`, so that a stray tap cannot invite them again. */
  removeWatcher(invite: SentInvite): Promise<void>;
}

export async function openLiveModule(
  services: SocketServices,
  data: AccountData,
  workout: WorkoutController,
): Promise<LiveModule> {
  const recentWatchers = await loadStoredSettings<{ contacts: Contact[] }>(
    data.keyValueStore,
    "recent-watchers",
    { contacts: [] },
  );
  const getRecentContacts = (): Contact[] =>
    recentWatchers.store.getState().contacts;

  function replaceRecentContact(
    email: string,
    replacements: Contact[],
  ): Promise<void> {
    const others = getRecentContacts().filter(
      (contact) => contact.email !== email,
    );
    const contacts = [...replacements, ...others].slice(0, MAX_INVITE_COUNT);
    return recentWatchers.updateValues({ contacts }).catch(console.warn);
  }

  return {
    publisher: new LivePublisher(services, data, workout),
    inbox: createInbox(services, data.credentials),
    recentWatchers,
    async inviteWatcher(sessionId, { name, email }) {
      await data.api.requestJson(
        "POST",
        `/live-sessions/${sessionId}/invites`,
        { body: { email } },
      );
      const known = getRecentContacts().find(
        (contact) => contact.email === email,
      );
      await replaceRecentContact(email, [
        { name: name || (known?.name ?? ""), email },
      ]);
    },
    async removeWatcher({ id, email }) {
      await data.api.requestJson("DELETE", `/invites/${id}`);
      await replaceRecentContact(email, []);
    },
  };
}
