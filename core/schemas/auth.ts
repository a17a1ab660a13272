import { z } from "zod";
import { emailSchema } from "./fields";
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

export interface SignInReply {
  token: string;
  user: User;
}

/** An element of the `passkeys` array in the reply of `GET /auth/passkeys`. */
export interface PasskeySummary {
  id: string;
  name: string;
  createdAt: string;
  lastUsedAt: string | null;
}
