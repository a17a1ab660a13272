import { setMaxListeners } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import {
  getAthleteName,
  getWatchPath,
  MAX_LIVE_SESSION_HOURS,
  type Athlete,
} from "@roundway/core/schemas/live";
import type { MailMessage } from "../mail/mailer";
import type { ServerContext } from "../module";

const RETRY_DELAYS_MS = [15_000, 60_000, 240_000];

interface InviteMailer {
  /** Returns at once: a reply that waited for the mail server would reveal who blocks the sender. */
  queueMail(athlete: Athlete, email: string, channelId: string): void;
  /** Awaits the attempts in progress and cancels the retries. */
  close(): Promise<void>;
}

function composeInviteMessage(
  athlete: Athlete,
  email: string,
  link: string,
): MailMessage {
  const sender = athlete.displayName
    ? `${athlete.displayName} (${athlete.email})`
    : athlete.email;
  return {
    to: email,
    subject: `Follow ${getAthleteName(athlete)} live on Roundway`,
    text: [
      `${sender} is out on a workout and has invited you to follow along on the map:`,
      link,
      `Sign in as ${email} to watch, in the app or in your browser. The link works only for invited addresses, until the workout ends and for at most ${MAX_LIVE_SESSION_HOURS} hours.`,
      "If you don't know the sender, ignore this e-mail, or block them from the invite's menu in Roundway.",
    ].join("\n\n"),
  };
}

export function createInviteMailer({
  mailer,
  settings,
}: ServerContext): InviteMailer {
  const deliveries = new Set<Promise<void>>();
  const shutdown = new AbortController();
  setMaxListeners(Infinity, shutdown.signal);

  async function deliverMessage(message: MailMessage): Promise<void> {
    for (const delayMs of RETRY_DELAYS_MS) {
      try {
        return await mailer.sendMail(message);
      } catch {
        await sleep(delayMs, undefined, { signal: shutdown.signal });
      }
    }
    await mailer.sendMail(message);
  }

  return {
    queueMail(athlete, email, channelId) {
      const link = settings.publicUrl + getWatchPath(channelId);
      const delivery = deliverMessage(
        composeInviteMessage(athlete, email, link),
      )
        // The mailer has logged each failure.
        .catch(() => {})
        .finally(() => deliveries.delete(delivery));
      deliveries.add(delivery);
    },
    async close() {
      shutdown.abort();
      await Promise.all(deliveries);
    },
  };
}
