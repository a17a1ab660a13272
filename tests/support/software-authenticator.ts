import {
  createHash,
  generateKeyPairSync,
  randomBytes,
  sign,
} from "node:crypto";
import { isoCBOR } from "@simplewebauthn/server/helpers";
import type { ApiClient } from "./api-client";

const FLAGS = { userPresent: 0x01, userVerified: 0x04, attestedData: 0x40 };

interface CeremonyOverrides {
  origin?: string;
  rpId?: string;
  signatureCount?: number;
  isUserVerified?: boolean;
}

function computeSha256(data: string) {
  return createHash("sha256").update(data).digest();
}

function encodeBase64Url(data: string | Uint8Array) {
  return Buffer.from(data).toString("base64url");
}

/** A WebAuthn authenticator and client with one ES256 credential. */
export function createSoftwareAuthenticator(pageOrigin: string) {
  const { publicKey, privateKey } = generateKeyPairSync("ec", {
    namedCurve: "P-256",
  });
  const credentialId = randomBytes(32);
  const id = encodeBase64Url(credentialId);

  function createCeremonyData(
    type: string,
    challenge: string,
    overrides: CeremonyOverrides,
  ) {
    const {
      origin = pageOrigin,
      rpId = new URL(pageOrigin).hostname,
      signatureCount = 0,
      isUserVerified = true,
    } = overrides;
    const authenticatorData = Buffer.concat([computeSha256(rpId)], 37);
    authenticatorData[32] =
      FLAGS.userPresent |
      (isUserVerified ? FLAGS.userVerified : 0) |
      (type === "webauthn.create" ? FLAGS.attestedData : 0);
    authenticatorData.writeUInt32BE(signatureCount, 33);
    return {
      authenticatorData,
      clientData: JSON.stringify({ type, challenge, origin }),
    };
  }

  function encodeCoseKey() {
    const { x, y } = publicKey.export({ format: "jwk" });
    // The labels are key type, algorithm, curve, x and y.
    const fields = new Map()
      .set(1, 2)
      .set(3, -7)
      .set(-1, 1)
      .set(-2, Buffer.from(x!, "base64url"))
      .set(-3, Buffer.from(y!, "base64url"));
    return isoCBOR.encode(fields);
  }

  return {
    createAttestation(challenge: string, overrides: CeremonyOverrides = {}) {
      const { authenticatorData, clientData } = createCeremonyData(
        "webauthn.create",
        challenge,
        overrides,
      );
      const aaguid = Buffer.alloc(16);
      const idLength = Buffer.of(0, credentialId.length);
      const fields = new Map()
        .set("fmt", "none")
        .set("attStmt", new Map())
        .set(
          "authData",
          Buffer.concat([
            authenticatorData,
            aaguid,
            idLength,
            credentialId,
            encodeCoseKey(),
          ]),
        );
      const response = {
        clientDataJSON: encodeBase64Url(clientData),
        attestationObject: encodeBase64Url(isoCBOR.encode(fields)),
      };
      return { id, rawId: id, type: "public-key", response };
    },

    createAssertion(challenge: string, overrides: CeremonyOverrides = {}) {
      const { authenticatorData, clientData } = createCeremonyData(
        "webauthn.get",
        challenge,
        overrides,
      );
      const message = Buffer.concat([
        authenticatorData,
        computeSha256(clientData),
      ]);
      const response = {
        clientDataJSON: encodeBase64Url(clientData),
        authenticatorData: encodeBase64Url(authenticatorData),
        signature: encodeBase64Url(sign("sha256", message, privateKey)),
      };
      return { id, rawId: id, type: "public-key", response };
    },
  };
}

export async function requestChallenge(client: ApiClient): Promise<string> {
  return (await client.post("/auth/passkey/options")).body.challenge;
}

/** Registers a new authenticator's credential with `account`. */
export async function registerPasskey(account: ApiClient, pageOrigin: string) {
  const authenticator = createSoftwareAuthenticator(pageOrigin);
  const attestation = authenticator.createAttestation(
    await requestChallenge(account),
  );
  const reply = await account.post("/auth/passkey/verify", attestation);
  return { authenticator, reply };
}
