import type { SignInReply } from "@roundway/core/schemas/auth";
import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
  type PublicKeyCredentialRequestOptionsJSON,
} from "@simplewebauthn/server";
import { z } from "zod";
import { getUser } from "../account/users";
import { createSession } from "../auth/sessions";
import { ApiError } from "../http/api-error";
import { parseInput } from "../http/validation";
import type { ServerContext } from "../module";
import {
  base64UrlSchema,
  credentialSchema,
  getRelyingPartyId,
  verifyCeremony,
} from "./ceremony";
import { CHALLENGE_LIFETIME_SEC, storeChallenge } from "./challenges";
import { findCredential, recordCredentialUse } from "./credentials";

const assertionSchema = credentialSchema.extend({
  response: z.object({
    clientDataJSON: base64UrlSchema,
    authenticatorData: base64UrlSchema,
    signature: base64UrlSchema,
  }),
});

/** The options name no credential, so the device offers its discoverable ones. */
export async function createSignInOptions({
  database,
  settings,
}: ServerContext): Promise<PublicKeyCredentialRequestOptionsJSON> {
  const options = await generateAuthenticationOptions({
    rpID: getRelyingPartyId(settings),
    userVerification: "required",
    timeout: CHALLENGE_LIFETIME_SEC * 1000,
  });
  await storeChallenge(database, options.challenge, null);
  return options;
}

export async function signInWithPasskey(
  context: ServerContext,
  body: unknown,
): Promise<SignInReply> {
  const { database } = context;
  const assertion = parseInput(assertionSchema, body);
  const credential = await findCredential(database, assertion.id);
  if (!credential) {
    throw new ApiError(
      400,
      "unknown_passkey",
      "id: No account has this passkey",
    );
  }
  const { authenticationInfo } = await verifyCeremony(
    context,
    null,
    assertion.response.clientDataJSON,
    (expectations) =>
      verifyAuthenticationResponse({
        ...expectations,
        response: assertion,
        credential,
      }),
  );
  await recordCredentialUse(
    database,
    credential.id,
    authenticationInfo.newCounter,
  );
  return {
    token: await createSession(database, credential.userId),
    user: await getUser(database, credential.userId),
  };
}
