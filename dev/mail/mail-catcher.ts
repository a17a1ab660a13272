import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { SIGN_IN_CODE_LENGTH } from "@roundway/core/schemas/auth";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import type { CaughtMessage } from "./caught-message";

const MAX_MESSAGE_COUNT = 10_000;
const CODE_PATTERN = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

export interface MailCatcher {
  smtpUrl: string;
  /** Returns the messages to `recipient`, or all of them, newest first. */
  listMessages(recipient?: string): CaughtMessage[];
  close(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port. It keeps messages in memory and delivers none. */
export async function startMailCatcher(): Promise<MailCatcher> {
  const messages: CaughtMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData(stream, session, callback): void {
      simpleParser(stream).then(({ subject = "", text = "" }) => {
        const code = subject.match(CODE_PATTERN)?.[0] ?? null;
        const receivedAt = new Date().toISOString();
        for (const { address } of session.envelope.rcptTo) {
          messages.unshift({ to: address, subject, text, code, receivedAt });
        }
        messages.splice(MAX_MESSAGE_COUNT);
        callback();
      }, callback);
    },
  });
  // A sender that disconnects in the middle of a message raises "error".
  smtpServer.on("error", (error) => {
    console.warn(`Mail catcher: ${error.message}`);
  });
  const listener = smtpServer.listen(0, "127.0.0.1");
  await once(listener, "listening");

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    listMessages(recipient) {
      const address = recipient?.trim().toLowerCase();
      return messages.filter(({ to }) => !address || to === address);
    },
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
