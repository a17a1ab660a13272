/** An element of the `messages` array in the reply of `GET /dev/mail`. */
export interface CaughtMessage {
  to: string;
  subject: string;
  text: string;
  /** The sign-in code, if the message has one. */
  code: string | null;
  receivedAt: string;
}
