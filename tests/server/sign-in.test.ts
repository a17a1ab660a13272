import { getSignInId } from "@roundway/core/schemas/auth";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { createApiClient, generateEmail, signIn } from "../support/api-client";
import { startTestServer, type TestServer } from "../support/test-server";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function requestCode(email = generateEmail()) {
  const reply = await server.anonymous.post("/auth/code", { email });
  expect(reply.status).toBe(204);
  const code = server.mailCatcher.listMessages(email)[0].code!;
  return { email, code, wrongCode: code === "000000" ? "000001" : "000000" };
}

function verifyCode(email: string, code: string) {
  return server.anonymous.post("/auth/verify", { email, code });
}

function verifyConcurrently(email: string, code: string, length: number) {
  return Promise.all(Array.from({ length }, () => verifyCode(email, code)));
}

describe("e-mail codes", () => {
  it("creates an empty profile on the first sign-in", async () => {
    const { email, code } = await requestCode();
    const { status, body } = await verifyCode(email, code);
    expect(status).toBe(200);
    expect(body.user).toEqual({
      id: expect.any(String),
      email,
      displayName: "",
      weightKg: null,
      units: "km",
      defaultActivity: "run",
      createdAt: expect.stringMatching(/^\d{4}-.*Z$/),
      fieldUpdatedAt: {},
    });
    const profile = await createApiClient(server.url, body.token).get("/me");
    expect(profile.body).toEqual(body.user);
  });

  it("ignores letter case and stray spaces", async () => {
    const { user } = await signIn(server, "pacer@roundway.test");
    const { code } = await requestCode("  Pacer@Roundway.TEST ");
    const spacedCode = ` ${code.slice(0, 3)} ${code.slice(3)}`;
    const reply = await verifyCode("PACER@roundway.test", spacedCode);
    expect(reply.body.user.id).toBe(user.id);
  });

  it("accepts the fifth attempt", async () => {
    const { email, code, wrongCode } = await requestCode();
    await verifyConcurrently(email, wrongCode, 4);
    expect((await verifyCode(email, code)).status).toBe(200);
  });

  it("evaluates five of many concurrent attempts", async () => {
    const { email, code, wrongCode } = await requestCode();
    const replies = await verifyConcurrently(email, wrongCode, 30);
    expect(
      replies.filter(({ body }) => body.error.code === "invalid_code"),
    ).toHaveLength(5);
    expect(await verifyCode(email, code)).toMatchObject({
      status: 400,
      body: { error: { code: "code_expired" } },
    });
  });

  it("accepts a code once among concurrent attempts", async () => {
    const { email, code } = await requestCode();
    const replies = await verifyConcurrently(email, code, 4);
    const statuses = replies.map(({ status }) => status);
    expect(statuses.sort()).toEqual([200, 400, 400, 400]);
  });

  it.each([
    ["9 minutes", 200],
    ["10 minutes", 400],
  ])("replies to a code aged %s with %i", async (age, expectedStatus) => {
    const { email, code } = await requestCode();
    await server.database.query(
      "UPDATE sign_in_codes SET expires_at = expires_at - $1::interval",
      [age],
    );
    expect((await verifyCode(email, code)).status).toBe(expectedStatus);
  });

  it("rejects a replaced code and another address's code", async () => {
    const { email, code: replacedCode } = await requestCode();
    const { code } = await requestCode(email);
    const other = await requestCode();
    expect((await verifyCode(email, replacedCode)).status).toBe(400);
    expect((await verifyCode(email, other.code)).status).toBe(400);
    expect((await verifyCode(email, code)).status).toBe(200);
  });

  it("stores neither codes, unverified addresses nor tokens", async () => {
    const { token } = await signIn(server);
    const { email, code } = await requestCode();
    const { rows } = await server.database.query(
      `SELECT email_hash || ' ' || code_hash AS text FROM sign_in_codes
       UNION ALL SELECT encode(token_hash, 'escape') FROM sessions`,
    );
    for (const value of [token, email]) {
      expect(JSON.stringify(rows)).not.toContain(value);
    }
    // Six digits can occur inside a hash by chance.
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`\\b${code}\\b`));
  });
});

describe("sessions", () => {
  function setRemainingLifetime(userId: string, interval: string) {
    return server.database.query(
      "UPDATE sessions SET expires_at = now() + $2::interval WHERE user_id = $1",
      [userId, interval],
    );
  }

  it("revokes only the session that signs out", async () => {
    const phone = await signIn(server);
    const laptop = await signIn(server, phone.user.email);
    expect((await phone.delete("/auth/session")).status).toBe(204);
    expect((await phone.get("/me")).status).toBe(401);
    expect((await laptop.get("/me")).status).toBe(200);
  });

  it("accepts a sign-in's ID to revoke it, repeatedly, but not to authenticate", async () => {
    const phone = await signIn(server);
    const laptop = await signIn(server, phone.user.email);
    const signInId = getSignInId(phone.token);
    const client = createApiClient(server.url, signInId);
    expect((await client.get("/me")).status).toBe(401);
    for (const id of [signInId, signInId, phone.user.id]) {
      const reply = await server.anonymous.post("/auth/revoke", {
        signInId: id,
      });
      expect(reply.status).toBe(204);
    }
    expect((await phone.get("/me")).status).toBe(401);
    expect((await laptop.get("/me")).status).toBe(200);
  });

  it("rejects an expired token", async () => {
    const account = await signIn(server);
    await setRemainingLifetime(account.user.id, "0 seconds");
    expect((await account.get("/me")).status).toBe(401);
  });

  it("extends a session on use", async () => {
    const account = await signIn(server);
    await setRemainingLifetime(account.user.id, "1 hour");
    const [session] = (await account.get("/me/export")).body.sessions;
    const remainingDays = (Date.parse(session.expiresAt) - Date.now()) / 864e5;
    expect(remainingDays).toBeCloseTo(90, 0);
  });
});

describe("PATCH /me", () => {
  it("changes only the given profile fields", async () => {
    const account = await signIn(server);
    const displayName = `Vélo "Z" <b>'); -- 🏃`;
    await account.patch("/me", { displayName, weightKg: 70.5 });
    const reply = await account.patch("/me", { units: "mi", email: "a@b.co" });
    expect(reply.body).toEqual({
      ...account.user,
      displayName,
      weightKg: 70.5,
      units: "mi",
      fieldUpdatedAt: expect.any(Object),
    });
  });

  it("names the invalid field", async () => {
    const account = await signIn(server);
    const { status, body } = await account.patch("/me", { weightKg: 5 });
    expect(status).toBe(400);
    expect(body.error).toEqual({
      code: "invalid_request",
      message: expect.stringMatching(/^weightKg: /),
    });
  });
});
