import { createTransport, type NodemailerError } from "nodemailer";
import type { Logger } from "pino";
import { ApiError } from "../http/api-error";
import type { Settings } from "../settings";

/** Below the app's 10 s request timeout, so that the app can report the cause. */
const SMTP_TIMEOUT_MS = 8000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once the SMTP server has accepted `message`; otherwise throws a 502 `mail_failed`. */
  sendMail(message: MailMessage): Promise<void>;
  /** Sends nothing. Fails like `sendMail` if the SMTP login fails, or the server refused the last message. */
  simulateDelivery(): Promise<void>;
}

export function createMailer(settings: Settings, logger: Logger): Mailer {
  const transport = createTransport(
    {
      url: settings.smtpUrl,
      dnsTimeout: SMTP_TIMEOUT_MS,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: settings.mailFrom },
  );
  /** The last refusal since an accepted message, unless it concerned only the recipient. */
  let lastRefusal: NodemailerError | null = null;

  function reportFailure(error: NodemailerError): never {
    if (error.command === "MAIL FROM" || error.command === "DATA")
      lastRefusal = error;
    logger.error({ error }, "Mail delivery failed");
    throw new ApiError(
      502,
      "mail_failed",
      "The mail server did not accept the message",
    );
  }

  return {
    async sendMail(message) {
      await transport.sendMail(message).catch(reportFailure);
      lastRefusal = null;
    },
    async simulateDelivery() {
      await transport.verify().catch(reportFailure);
      if (lastRefusal) reportFailure(lastRefusal);
    },
  };
}
