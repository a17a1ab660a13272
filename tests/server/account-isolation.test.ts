import { afterAll, beforeAll, expect, it } from "vitest";
import { createAccount, createApiClient, signIn } from "../support/api-client";
import { createPopulatedAccount } from "../support/endpoints";
import {
  createActivityRecord,
  createGoalRecord,
  createRouteRecord,
  createTrackChunk,
} from "../support/records";
import { startTestServer, type TestServer } from "../support/test-server";

const PUBLIC_ENDPOINTS = [
  "GET /healthz",
  "GET /.well-known/apple-app-site-association",
  "GET /.well-known/assetlinks.json",
  "GET /regions",
  "GET /regions/:id/tiles.pmtiles",
  "POST /auth/code",
  "POST /auth/verify",
  "POST /auth/revoke",
  "POST /auth/passkey/options",
  "POST /auth/passkey/verify",
];

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function isPrivate({ name }: { name: string }) {
  return !PUBLIC_ENDPOINTS.includes(name);
}

/** Returns the rows of all tables as text, without the rate-limit counters of client addresses. */
async function dumpTables() {
  const tables = await server.database.query(
    `SELECT tablename AS name FROM pg_tables
     WHERE schemaname = 'public' AND tablename NOT IN ('schema_migrations', 'user_id_salts')`,
  );
  const dump: Record<string, string[]> = {};
  for (const { name } of tables.rows) {
    const { rows } = await server.database.query(
      `SELECT ${name}::text AS text FROM ${name} ORDER BY 1`,
    );
    dump[name] = rows
      .map(({ text }) => text)
      .filter((text) => !text.includes("PerClient:"));
  }
  return dump;
}

it("replies 401 on every private endpoint without a valid token", async () => {
  const { account, endpoints } = await createPopulatedAccount(server);
  await account.delete("/auth/session");
  const expectedDump = await dumpTables();
  const clients = [
    server.anonymous,
    createApiClient(server.url, "unknown"),
    account,
  ];
  for (const { name, method, path, body } of endpoints.filter(isPrivate)) {
    for (const client of clients) {
      expect(await client.sendRequest(method, path, body), name).toMatchObject({
        status: 401,
        body: { error: { code: "unauthorized" } },
      });
    }
  }
  expect(await dumpTables()).toEqual(expectedDump);
});

it("lets another account neither read, overwrite nor delete on any endpoint", async () => {
  const { account, endpoints, privateValues } =
    await createPopulatedAccount(server);
  const expectedRows = Object.values(await dumpTables()).flat();
  const privateEndpoints = endpoints.filter(isPrivate);
  const idEndpoints = privateEndpoints.filter(({ pattern }) =>
    pattern.includes(":"),
  );
  for (const endpoint of privateEndpoints) {
    const { name, method, path, body } = endpoint;
    const otherAccount = await createAccount(server);
    const reply = await otherAccount.sendRequest(method, path, body);
    if (idEndpoints.includes(endpoint)) expect(reply.status, name).toBe(404);
    for (const value of privateValues) {
      expect(JSON.stringify(reply.body), name).not.toContain(value);
    }
  }
  expect(Object.values(await dumpTables()).flat()).toEqual(
    expect.arrayContaining(expectedRows),
  );

  // The same requests succeed for the owner, so the 404s above are not those of invalid examples.
  const deletions = idEndpoints.filter(({ method }) => method === "DELETE");
  const others = idEndpoints.filter(({ method }) => method !== "DELETE");
  for (const { name, method, path, body } of [
    ...others,
    ...deletions.reverse(),
  ]) {
    const { status } = await account.sendRequest(method, path, body);
    expect(status, name).toBeLessThan(300);
  }
});

it("leaves no row of a deleted account in any table, and every other row", async () => {
  await createPopulatedAccount(server);
  const expectedDump = await dumpTables();
  const { account } = await createPopulatedAccount(server);
  await account.get("/me/export");
  for (const [table, rows] of Object.entries(await dumpTables())) {
    expect(
      rows.length,
      `rows that createPopulatedAccount adds to ${table}`,
    ).toBeGreaterThan(expectedDump[table].length);
  }

  expect((await account.delete("/me")).status).toBe(204);
  expect(await dumpTables()).toEqual(expectedDump);
  expect((await account.get("/me")).status).toBe(401);
  const { user } = await signIn(server, account.user.email);
  expect(user.id).not.toBe(account.user.id);
});

it("replies 200 or 401 to writes that race the account's deletion", async () => {
  const account = await createAccount(server);
  const replies = await Promise.all(
    Array.from({ length: 30 }, (_, index) => {
      const goal = createGoalRecord();
      if (index === 10) return account.delete("/me");
      return index % 2
        ? account.put(`/goals/${goal.id}`, goal)
        : account.post("/auth/passkey/options");
    }),
  );
  for (const { status } of replies) expect([200, 204, 401]).toContain(status);
  expect(JSON.stringify(await dumpTables())).not.toContain(account.user.id);
});

it("exports all records and tracks across several database pages", async () => {
  const account = await createAccount(server);
  const routes = [1, 2].map(() =>
    createRouteRecord({ actualKm: 200, name: `"Vélo" \\ <b> 🏃` }),
  );
  for (const route of routes) await account.put(`/routes/${route.id}`, route);
  const activity = createActivityRecord();
  await account.put(`/activities/${activity.id}`, activity);
  const trackChunks = Array.from({ length: 25 }, (_, index) => ({
    activityId: activity.id,
    index,
    points: createTrackChunk(index + 1).points,
  }));
  for (const chunk of trackChunks) {
    await account.put(
      `/activities/${activity.id}/track-chunks/${chunk.index}`,
      chunk,
    );
  }
  await account.delete(`/goals/${createGoalRecord().id}`);

  const { headers, body } = await account.get("/me/export");
  expect(headers.get("Content-Disposition")).toContain("attachment");
  expect(body).toMatchObject({
    user: account.user,
    coachSettings: { style: "calm" },
    routes,
    activities: [activity],
    trackChunks,
    goals: [],
    plannedWorkouts: [],
    passkeys: [],
  });
});
