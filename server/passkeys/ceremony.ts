import { decodeClientDataJSON } from "@simplewebauthn/server/helpers";
import { z } from "zod";
import { ApiError } from "../http/api-error";
import type { ServerContext } from "../module";
import type { Settings } from "../settings";
import { consumeChallenge } from "./challenges";

/** WebAuthn's limit of 1,023 bytes, in base64url. */
const MAX_CREDENTIAL_ID_LENGTH = 1364;
const MAX_FIELD_LENGTH = 16_384;

export const base64UrlSchema = z
  .string()
  .max(MAX_FIELD_LENGTH)
  .regex(/^[\w-]+={0,2}$/, "Expected base64url");

/** The fields that the credentials of registration and sign-in share. */
export const credentialSchema = z.object({
  id: base64UrlSchema.max(MAX_CREDENTIAL_ID_LENGTH),
  rawId: base64UrlSchema,
  type: z.literal("public-key"),
  clientExtensionResults: z.object({}).catch({}),
});

interface Expectations {
  expectedChallenge: string;
  expectedOrigin: string[];
  expectedRPID: string;
}

export class InvalidPasskeyError extends ApiError {
  constructor(reason: string) {
    super(400, "invalid_passkey", `response: ${reason}`);
  }
}

export function getRelyingPartyId({ publicUrl }: Settings): string {
  return new URL(publicUrl).hostname;
}

/** Browsers report the page's origin, iOS the associated domain, and Android the app's certificate. */
function listAllowedOrigins(settings: Settings): string[] {
  const androidOrigins = settings.androidCertificateFingerprints.map(
    (fingerprint) => {
      const hash = Buffer.from(fingerprint.replaceAll(":", ""), "hex");
      return `android:apk-key-hash:${hash.toString("base64url")}`;
    },
  );
  const iosOrigins = settings.iosAppId
    ? [`https://${getRelyingPartyId(settings)}`]
    : [];
  return [settings.publicUrl, ...iosOrigins, ...androidOrigins];
}

/** The WebAuthn library throws plain errors for invalid input; this turns them into a 400. */
async function runCheck<Result>(
  check: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await check();
  } catch (error) {
    throw new InvalidPasskeyError(
      error instanceof Error ? error.message : "Malformed credential",
    );
  }
}

/** Consumes the challenge that `clientDataJson` answers, then runs `verify`. Any failure is a 400. */
export async function verifyCeremony<Result extends { verified: boolean }>(
  { database, settings }: ServerContext,
  userId: string | null,
  clientDataJson: string,
  verify: (expectations: Expectations) => Promise<Result>,
): Promise<Result & { verified: true }> {
  const challenge = await runCheck(() =>
    base64UrlSchema.parse(decodeClientDataJSON(clientDataJson).challenge),
  );
  if (!(await consumeChallenge(database, challenge, userId))) {
    throw new InvalidPasskeyError("The challenge is unknown, expired or used");
  }
  const result = await runCheck(() =>
    verify({
      expectedChallenge: challenge,
      expectedOrigin: listAllowedOrigins(settings),
      expectedRPID: getRelyingPartyId(settings),
    }),
  );
  if (!result.verified) throw new InvalidPasskeyError("Invalid signature");
  return { ...result, verified: true };
}
