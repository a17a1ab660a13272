import { afterAll, beforeAll, beforeEach, expect, it } from "vitest";
import { generateEmail } from "../support/api-client";
import { startTestServer, type TestServer } from "../support/test-server";

const rule = { maxCount: 2, windowSec: 600 };
const rateLimits = {
  codeRequestsPerAddress: rule,
  codeRequestsPerClient: { ...rule, maxCount: 4 },
  signInAttemptsPerClient: rule,
};

let directServer: TestServer;
let proxiedServer: TestServer;
beforeAll(async () => {
  directServer = await startTestServer({ rateLimits });
  proxiedServer = await startTestServer({
    rateLimits,
    databaseUrl: directServer.databaseUrl,
    environment: { TRUSTED_PROXY_COUNT: "1" },
  });
});
beforeEach(() => directServer.database.query("DELETE FROM rate_limits"));
afterAll(async () => {
  await proxiedServer.close();
  await directServer.close();
});

/** Makes one sign-in attempt per X-Forwarded-For value and returns the statuses. */
async function attemptSignIns(server: TestServer, headerValues: string[]) {
  const statuses = [];
  for (const value of headerValues) {
    const body = { email: generateEmail(), code: "123456" };
    const reply = await server.anonymous.sendRequest(
      "POST",
      "/auth/verify",
      body,
      { "X-Forwarded-For": value },
    );
    statuses.push(reply.status);
  }
  return statuses;
}

it("limits code requests per address across instances and spellings", async () => {
  const email = generateEmail();
  const servers = [directServer, proxiedServer];
  const replies = await Promise.all(
    servers.flatMap(({ anonymous }) => [
      anonymous.post("/auth/code", { email }),
      anonymous.post("/auth/code", { email: ` ${email.toUpperCase()}` }),
    ]),
  );
  replies.sort((a, b) => a.status - b.status);
  expect(replies.map(({ status }) => status)).toEqual([204, 204, 429, 429]);
  expect(replies[3].body.error.code).toBe("rate_limited");
  expect(Number(replies[3].headers.get("Retry-After"))).toBeGreaterThan(500);
  expect(
    servers.flatMap(({ mailCatcher }) => mailCatcher.listMessages(email)),
  ).toHaveLength(2);
});

it("limits code requests per client", async () => {
  const replies = await Promise.all(
    Array.from({ length: 5 }, () =>
      directServer.anonymous.post("/auth/code", { email: generateEmail() }),
    ),
  );
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(1);
});

it("ignores X-Forwarded-For without a trusted proxy", async () => {
  const statuses = await attemptSignIns(directServer, [
    "192.0.2.1",
    "192.0.2.2",
    "192.0.2.3",
  ]);
  expect(statuses).toEqual([400, 400, 429]);
});

it("takes only the address that the trusted proxy appended", async () => {
  const statuses = await attemptSignIns(proxiedServer, [
    "192.0.2.1",
    "192.0.2.7, ::ffff:192.0.2.1",
    "192.0.2.8, 192.0.2.1",
    "192.0.2.2",
  ]);
  expect(statuses).toEqual([400, 400, 429, 400]);
});

it("counts an IPv6 /64 as one client", async () => {
  const statuses = await attemptSignIns(proxiedServer, [
    "2001:db8::1",
    "2001:db8::2",
    "2001:db8:0:0:ffff::3",
    "2001:db8:0:1::1",
  ]);
  expect(statuses).toEqual([400, 400, 429, 400]);
});
