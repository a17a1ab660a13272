import { randomInt } from "node:crypto";
import {
  SIGN_IN_CODE_LENGTH,
  type SignInReply,
} from "@roundway/core/schemas/auth";
import { findOrCreateUser } from "../account/users";
import { runTransaction } from "../database/pool";
import { ApiError } from "../http/api-error";
import type { MailMessage } from "../mail/mailer";
import type { ServerContext } from "../module";
import { createSession } from "./sessions";
import {
  CODE_LIFETIME_MIN,
  consumeCode,
  storeCode,
  type SignInCode,
} from "./sign-in-codes";

const ADDRESS_RATE_LIMITS = [
  "codeRequestsPerAddress",
  "dailyCodeRequestsPerAddress",
] as const;

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    "0",
  );
}

function composeCodeMessage({ email, code }: SignInCode): MailMessage {
  return {
    to: email,
    subject: `${code} is your Roundway code`,
    text: [
      `Your Roundway sign-in code is ${code}`,
      `Enter it in the app within ${CODE_LIFETIME_MIN} minutes. It works once.`,
      "If you didn't ask for it, you can ignore this e-mail.",
    ].join("\n\n"),
  };
}

/** A mail failure leaves the address's earlier code and its quota as they were. */
export async function sendSignInCode(
  { database, mailer, rateLimiter, settings }: ServerContext,
  email: string,
): Promise<void> {
  for (const name of ADDRESS_RATE_LIMITS) {
    await rateLimiter.consumeQuota(name, email);
  }
  const signInCode = { email, code: generateCode() };
  try {
    await mailer.sendMail(composeCodeMessage(signInCode));
  } catch (error) {
    for (const name of ADDRESS_RATE_LIMITS) {
      await rateLimiter.refundQuota(name, email);
    }
    throw error;
  }
  await storeCode(database, settings.authSecret, signInCode);
}

/** Creates a session, and the account on a first sign-in; throws a 400 if the code is not accepted. */
export async function signInWithCode(
  { database, settings }: ServerContext,
  signInCode: SignInCode,
): Promise<SignInReply> {
  // A failed attempt must commit too, so its error is thrown after the transaction.
  const result = await runTransaction(database, async (transaction) => {
    const outcome = await consumeCode(
      transaction,
      settings.authSecret,
      signInCode,
    );
    if (outcome !== "accepted") return outcome;
    const user = await findOrCreateUser(transaction, signInCode.email);
    return { token: await createSession(transaction, user.id), user };
  });
  if (result === "mismatch") {
    throw new ApiError(400, "invalid_code", "code: The code is incorrect");
  }
  if (result === "expired") {
    throw new ApiError(
      400,
      "code_expired",
      "code: The code is expired, used or out of attempts; request a new one",
    );
  }
  return result;
}
