import { createHmac } from "node:crypto";

/** HMAC-SHA-256. Without `secret`, the database's contents cannot be tested against guessed values. */
export function computeKeyedHash(secret: string, ...values: string[]): string {
  return createHmac("sha256", secret)
    .update(JSON.stringify(values))
    .digest("base64url");
}
