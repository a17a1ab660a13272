import { createLogger } from "@roundway/server/logger";
import { RATE_LIMITS } from "@roundway/server/rate-limits/rules";
import pg from "pg";
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from "vitest";
import { dropDatabase } from "../../dev/database";
import { startMailCatcher } from "../../dev/mail/mail-catcher";
import {
  createAccount,
  generateEmail,
  signIn,
  type TestAccount,
} from "../support/api-client";
import { createPopulatedAccount } from "../support/endpoints";
import { createGoalRecord } from "../support/records";
import { startDatabaseProxy, startTcpProxy } from "../support/tcp-proxy";
import {
  generateDatabaseUrl,
  startTestServer,
  type TestServer,
} from "../support/test-server";

const databaseUrl = generateDatabaseUrl();
const databaseProxy = await startDatabaseProxy(databaseUrl);
const mailCatcher = await startMailCatcher();
const smtpProxy = await startTcpProxy({
  host: "127.0.0.1",
  port: Number(new URL(mailCatcher.smtpUrl).port),
});
const logLines: string[] = [];
const logger = createLogger("info", { write: (line) => logLines.push(line) });

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({
    databaseUrl: databaseProxy.databaseUrl,
    environment: { SMTP_URL: `smtp://127.0.0.1:${smtpProxy.port}` },
    rateLimits: RATE_LIMITS,
    logger,
  });
});
afterAll(async () => {
  await server.close();
  databaseProxy.close();
  smtpProxy.close();
  await mailCatcher.close();
  await dropDatabase(databaseUrl);
});

/** Starts a write that waits inside its transaction until `releaseLock` is called. */
async function startBlockedWrite(account: TestAccount) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query("BEGIN; LOCK goals");
  const goal = createGoalRecord();
  const reply = account.put(`/goals/${goal.id}`, goal);
  await vi.waitUntil(
    async () =>
      (
        await client.query(
          "SELECT FROM pg_locks WHERE relation = 'goals'::regclass AND NOT granted",
        )
      ).rowCount,
    { timeout: 10_000, interval: 10 },
  );
  return { goal, reply, releaseLock: () => client.query("COMMIT") };
}

it("replies 503 during a database outage and recovers unaided", async () => {
  const account = await createAccount(server);
  const { goal, reply, releaseLock } = await startBlockedWrite(account);
  databaseProxy.setAvailable(false);
  const expected = { status: 503, body: { error: { code: "unavailable" } } };
  expect(await reply).toMatchObject(expected);
  expect(await account.get("/me")).toMatchObject(expected);
  expect(await account.get("/healthz")).toMatchObject(expected);

  await releaseLock();
  databaseProxy.setAvailable(true);
  expect((await account.get("/healthz")).status).toBe(200);
  expect((await account.put(`/goals/${goal.id}`, goal)).status).toBe(200);
});

it("completes a request in progress during shutdown", async () => {
  const instance = await startTestServer({ databaseUrl });
  const { reply, releaseLock } = await startBlockedWrite(
    await createAccount(instance),
  );
  const shutdown = instance.close();
  expect(instance.context.httpServer.listening).toBe(false);
  await releaseLock();
  expect((await reply).status).toBe(200);
  await shutdown;
});

it("reports a mail failure, which costs neither the earlier code nor the address's quota", async () => {
  const email = generateEmail();
  await server.anonymous.post("/auth/code", { email });
  const [{ code }] = mailCatcher.listMessages(email);
  smtpProxy.setAvailable(false);
  for (let count = 0; count < 6; count++) {
    expect(await server.anonymous.post("/auth/code", { email })).toMatchObject({
      status: 502,
      body: { error: { code: "mail_failed" } },
    });
  }
  smtpProxy.setAvailable(true);
  expect(logLines.join()).toContain("Mail delivery failed");
  const reply = await server.anonymous.post("/auth/verify", { email, code });
  expect(reply.status).toBe(200);
  expect((await server.anonymous.post("/auth/code", { email })).status).toBe(
    204,
  );
});

it("logs no code, token, address or position", async () => {
  const account = await signIn({ url: server.url, mailCatcher });
  const [{ code, to }] = mailCatcher.listMessages(account.user.email);
  const secrets = [code!, to, account.token, "37.774929", "127.0.0.1"];
  logLines.length = 0;
  await account.get("/goals?lat=37.774929");
  await account.get(`/unknown/${secrets.join("/")}`);
  await account.post("/auth/verify", { email: to, code });
  const error = Object.assign(new Error(`Rejected ${secrets.join(" ")}`), {
    detail: secrets,
  });
  logger.error({ error }, "Request failed");

  const entries = logLines.map((line) => ({
    ...JSON.parse(line),
    pid: 0,
    hostname: "",
  }));
  expect(entries).toContainEqual(
    expect.objectContaining({ method: "GET", route: "/goals", status: 200 }),
  );
  for (const secret of secrets)
    expect(JSON.stringify(entries)).not.toContain(secret);
});

it("deletes expired codes, sessions, challenges and counters at start", async () => {
  const tables = ["sign_in_codes", "sessions", "passkey_challenges"];
  await createPopulatedAccount(server);
  for (const table of tables)
    await server.database.query(`UPDATE ${table} SET expires_at = now()`);
  await server.database.query("UPDATE rate_limits SET expire = 0");
  await createAccount(server);

  await (await startTestServer({ databaseUrl })).close();
  for (const table of [...tables, "rate_limits"]) {
    const { rowCount } = await server.database.query(`SELECT FROM ${table}`);
    expect(rowCount, table).toBe(table === "sessions" ? 1 : 0);
  }
});
