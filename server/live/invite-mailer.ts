import {
  getAthleteName,
  getWatchPath,
  MAX_LIVE_SESSION_HOURS,
  type Athlete,
} from "@roundway/core/schemas/live";
import { getUser } from "../account/users";
import type { MailMessage } from "../mail/mailer";
import type { ServerContext } from "../module";
import { claimDueMails, storeMailResult, type DueMail } from "./mail-queue";

export const MAIL_POLL_INTERVAL_MS = 15_000;

interface InviteMailer {
  /** Returns at once. The sender's socket reports each result. */
  sendDueMails(): void;
  /** Awaits the attempts in progress. */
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
  database,
  logger,
  mailer,
  settings,
}: ServerContext): InviteMailer {
  const batches = new Set<Promise<unknown>>();
  const logFailure = (error: unknown): void =>
    logger.warn({ error }, "Invite mail queue failed");

  async function deliverMail(mail: DueMail): Promise<void> {
    const message = composeInviteMessage(
      await getUser(database, mail.senderId),
      mail.email,
      settings.publicUrl + getWatchPath(mail.channelId),
    );
    // An e-mail that could never fail would reveal the block during an outage.
    const [{ status }] = await Promise.allSettled([
      mail.isBlocked ? mailer.simulateDelivery() : mailer.sendMail(message),
    ]);
    await storeMailResult(
      database,
      mail.inviteId,
      status === "fulfilled" ? "sent" : "failed",
    );
  }

  function sendDueMails(): void {
    const batch = claimDueMails(database)
      .then((mails) =>
        Promise.all(mails.map((mail) => deliverMail(mail).catch(logFailure))),
      )
      .catch(logFailure)
      .finally(() => batches.delete(batch));
    batches.add(batch);
  }

  const timer = setInterval(sendDueMails, MAIL_POLL_INTERVAL_MS);
  return {
    sendDueMails,
    async close() {
      clearInterval(timer);
      await Promise.all(batches);
    },
  };
}
