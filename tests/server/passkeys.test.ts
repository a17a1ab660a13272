import { afterAll, beforeAll, beforeEach, expect, it } from "vitest";
import {
  createApiClient,
  createAccount,
  type TestAccount,
} from "../support/api-client";
import {
  createSoftwareAuthenticator,
  registerPasskey,
  requestChallenge,
} from "../support/software-authenticator";
import { startTestServer, type TestServer } from "../support/test-server";

const FINGERPRINT = Array(32).fill("FB").join(":");
const ANDROID_ORIGIN = `android:apk-key-hash:${"-_v7".repeat(10)}-_s`;
const INVALID_PASSKEY = {
  status: 400,
  body: { error: { code: "invalid_passkey" } },
};

let server: TestServer;
let account: TestAccount;
let authenticator: ReturnType<typeof createSoftwareAuthenticator>;
beforeAll(async () => {
  server = await startTestServer({
    environment: {
      IOS_APP_ID: "ABCDE12345.test.roundway",
      ANDROID_PACKAGE_NAME: "test.roundway",
      ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT.toLowerCase(),
    },
  });
});
beforeEach(async () => {
  account = await createAccount(server);
  ({ authenticator } = await registerPasskey(account, server.url));
});
afterAll(() => server.close());

function verifyAssertion(assertion: object) {
  return server.anonymous.post("/auth/passkey/verify", assertion);
}

async function createAssertion(overrides = {}) {
  const challenge = await requestChallenge(server.anonymous);
  return authenticator.createAssertion(challenge, overrides);
}

it("signs in without an address and records the use", async () => {
  const { body } = await verifyAssertion(await createAssertion());
  expect(body.user).toEqual(account.user);
  const list = await createApiClient(server.url, body.token).get(
    "/auth/passkeys",
  );
  expect(list.body.passkeys).toEqual([
    {
      id: expect.any(String),
      name: "Passkey",
      createdAt: expect.any(String),
      lastUsedAt: expect.any(String),
    },
  ]);
});

it("asks for a discoverable credential that the account does not have", async () => {
  const { body } = await account.post("/auth/passkey/options");
  expect(body).toMatchObject({
    rp: { id: "localhost" },
    authenticatorSelection: { residentKey: "required" },
    excludeCredentials: [{ id: (await createAssertion()).id }],
  });
});

it("accepts a challenge once among concurrent attempts", async () => {
  const assertion = await createAssertion();
  const replies = await Promise.all(
    Array(3).fill(assertion).map(verifyAssertion),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
});

it("rejects an expired challenge", async () => {
  const assertion = await createAssertion();
  await server.database.query(
    "UPDATE passkey_challenges SET expires_at = now()",
  );
  expect(await verifyAssertion(assertion)).toMatchObject(INVALID_PASSKEY);
});

it.each([
  { origin: "https://other.test" },
  { origin: "android:apk-key-hash:AAAA" },
  { rpId: "other.test" },
  { isUserVerified: false },
])("rejects an assertion with %o", async (overrides) => {
  const reply = await verifyAssertion(await createAssertion(overrides));
  expect(reply).toMatchObject(INVALID_PASSKEY);
});

it("rejects another key's signature", async () => {
  const assertion = await createAssertion();
  const { response } = createSoftwareAuthenticator(server.url).createAssertion(
    await requestChallenge(server.anonymous),
  );
  const reply = await verifyAssertion({ ...assertion, response });
  expect(reply).toMatchObject(INVALID_PASSKEY);
});

it("rejects a signature count that does not increase", async () => {
  const first = await verifyAssertion(
    await createAssertion({ signatureCount: 7 }),
  );
  const second = await verifyAssertion(
    await createAssertion({ signatureCount: 7 }),
  );
  expect([first.status, second.status]).toEqual([200, 400]);
});

it("rejects a registration with another account's challenge or credential", async () => {
  const other = await createAccount(server);
  const attestations = [
    createSoftwareAuthenticator(server.url).createAttestation(
      await requestChallenge(account),
    ),
    authenticator.createAttestation(await requestChallenge(other)),
  ];
  for (const attestation of attestations) {
    const reply = await other.post("/auth/passkey/verify", attestation);
    expect(reply).toMatchObject(INVALID_PASSKEY);
  }
});

it("rejects a removed passkey", async () => {
  const [{ id }] = (await account.get("/auth/passkeys")).body.passkeys;
  expect((await account.delete(`/auth/passkeys/${id}`)).status).toBe(204);
  const { body } = await verifyAssertion(await createAssertion());
  expect(body.error.code).toBe("unknown_passkey");
});

it("limits an account to 20 passkeys", async () => {
  await Promise.all(
    Array.from({ length: 22 }, () => registerPasskey(account, server.url)),
  );
  expect((await account.get("/auth/passkeys")).body.passkeys).toHaveLength(20);
  const { body } = await account.post("/auth/passkey/options");
  expect(body.error.code).toBe("limit_reached");
});

it.each([ANDROID_ORIGIN, "https://localhost"])(
  "accepts the phone origin %s",
  async (origin) => {
    const reply = await verifyAssertion(await createAssertion({ origin }));
    expect(reply.status).toBe(200);
  },
);

it("serves the association files from the settings", async () => {
  const apple = await server.anonymous.get(
    "/.well-known/apple-app-site-association",
  );
  expect(apple.body.webcredentials.apps).toEqual(["ABCDE12345.test.roundway"]);
  const android = await server.anonymous.get("/.well-known/assetlinks.json");
  expect(android.body[0].target).toEqual({
    namespace: "android_app",
    package_name: "test.roundway",
    sha256_cert_fingerprints: [FINGERPRINT],
  });
});
