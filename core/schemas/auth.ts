import { z } from "zod";
import { emailSchema, idSchema } from "./fields";
import type { User } from "./user";

export const SIGN_IN_CODE_LENGTH = 6;

/** Accepts a code as it is pasted or typed, such as " 123 456". */
export const signInCodeSchema = z
  .string()
  .max(32)
  .transform((text) => text.normalize("NFKC").replace(/[\s-]/g, ""))
  .pipe(
    z.string().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/, "Expected digits"),
  );

export const codeRequestSchema = z.object({ email: emailSchema });
export const codeVerificationSchema = codeRequestSchema.extend({
  code: signInCodeSchema,
});

/** The body of `POST /auth/revoke`. */
export const revocationRequestSchema = z.object({ signInId: idSchema });

export interface SignInReply {
  /** The sign-in's ID and a secret, joined by a dot. */
  token: string;
  user: User;
}

export function getSignInId(token: string): string {
  return token.split(".")[0];
}

/** An element of the `passkeys` array in the reply of `GET /auth/passkeys`. */
export interface PasskeySummary {
  id: string;
  name: string;
  createdAt: string;
  lastUsedAt: string | null;
}
