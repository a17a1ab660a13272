import { createTransport } from "nodemailer";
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
  return {
    async sendMail(message) {
      try {
        await transport.sendMail(message);
      } catch (error) {
        logger.error({ error }, "Mail delivery failed");
        throw new ApiError(
          502,
          "mail_failed",
          "The mail server did not accept the message",
        );
      }
    },
  };
}
