import type { PasskeySummary } from "@roundway/core/schemas/auth";
import {
  generateRegistrationOptions,
  verifyRegistrationResponse,
  type PublicKeyCredentialCreationOptionsJSON,
} from "@simplewebauthn/server";
import {
  decodeAttestationObject,
  isoBase64URL,
  isoCBOR,
} from "@simplewebauthn/server/helpers";
import { z } from "zod";
import { runAccountTransaction } from "../account/account-transaction";
import { getUser } from "../account/users";
import type { Queryable } from "../database/pool";
import { LimitReachedError } from "../http/api-error";
import { parseInput } from "../http/validation";
import type { ServerContext } from "../module";
import {
  base64UrlSchema,
  credentialSchema,
  getRelyingPartyId,
  InvalidPasskeyError,
  verifyCeremony,
} from "./ceremony";
import { CHALLENGE_LIFETIME_SEC, storeChallenge } from "./challenges";
import { insertPasskey, listCredentialDescriptors } from "./credentials";
import { getPasskeyName } from "./provider-names";

const MAX_PASSKEY_COUNT = 20;

const attestationSchema = credentialSchema.extend({
  response: z.object({
    clientDataJSON: base64UrlSchema,
    attestationObject: base64UrlSchema,
  }),
});

/** Returns the user's credentials, or throws a 422 if no other may be added. */
async function checkPasskeyLimit(
  database: Queryable,
  userId: string,
): Promise<{ id: string }[]> {
  const descriptors = await listCredentialDescriptors(database, userId);
  if (descriptors.length >= MAX_PASSKEY_COUNT) {
    throw new LimitReachedError(MAX_PASSKEY_COUNT, "passkeys");
  }
  return descriptors;
}

/**
 * Roundway accepts any authenticator, and verifying an unrequested attestation could fetch
 * revocation lists from URLs in certificates that the client supplies.
 */
function removeAttestationStatement(attestationObject: string): string {
  const decoded = decodeAttestationObject(
    isoBase64URL.toBuffer(attestationObject),
  );
  const fields = new Map()
    .set("fmt", "none")
    .set("attStmt", new Map())
    .set("authData", decoded.get("authData"));
  return isoBase64URL.fromBuffer(isoCBOR.encode(fields));
}

export async function createRegistrationOptions(
  { database, settings }: ServerContext,
  userId: string,
): Promise<PublicKeyCredentialCreationOptionsJSON> {
  const user = await getUser(database, userId);
  const options = await generateRegistrationOptions({
    rpName: "Roundway",
    rpID: getRelyingPartyId(settings),
    userID: new TextEncoder().encode(user.id),
    userName: user.email,
    userDisplayName: user.displayName || user.email,
    excludeCredentials: await checkPasskeyLimit(database, userId),
    authenticatorSelection: {
      residentKey: "required",
      userVerification: "required",
    },
    timeout: CHALLENGE_LIFETIME_SEC * 1000,
  });
  await storeChallenge(database, options.challenge, userId);
  return options;
}

export async function registerPasskey(
  context: ServerContext,
  userId: string,
  body: unknown,
): Promise<PasskeySummary> {
  const attestation = parseInput(attestationSchema, body);
  const { clientDataJSON, attestationObject } = attestation.response;
  const { registrationInfo } = await verifyCeremony(
    context,
    userId,
    clientDataJSON,
    (expectations) =>
      verifyRegistrationResponse({
        ...expectations,
        response: {
          ...attestation,
          response: {
            clientDataJSON,
            attestationObject: removeAttestationStatement(attestationObject),
          },
        },
      }),
  );
  const { credential, aaguid } = registrationInfo;
  if (credential.id !== attestation.id) {
    throw new InvalidPasskeyError("The attested credential ID differs from id");
  }
  return runAccountTransaction(
    context.database,
    userId,
    async (transaction) => {
      await checkPasskeyLimit(transaction, userId);
      const name = getPasskeyName(aaguid);
      const passkey = await insertPasskey(
        transaction,
        userId,
        credential,
        name,
      );
      if (!passkey)
        throw new InvalidPasskeyError("The credential is already registered");
      return passkey;
    },
  );
}
