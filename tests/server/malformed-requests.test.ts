import { randomUUID } from "node:crypto";
import { createRandomSource } from "@roundway/core/math/random";
import { apiErrorBodySchema } from "@roundway/core/schemas/api-error";
import { afterAll, beforeAll, expect, it } from "vitest";
import { createAccount } from "../support/api-client";
import { createPopulatedAccount } from "../support/endpoints";
import { createMalformedRequest } from "../support/malformed-requests";
import { getSampleRegionsDirectory } from "../support/sample-region";
import { startTestServer, type TestServer } from "../support/test-server";

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const REQUEST_COUNT_WITH_BODY = 100;
const REQUEST_COUNT_WITHOUT_BODY = 20;

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({
    regionsDirectory: await getSampleRegionsDirectory(),
    environment: { TRUSTED_PROXY_COUNT: "1" },
  });
});
afterAll(() => server.close());

it(
  "replies to seeded malformed requests on every endpoint without a server error",
  { timeout: 180_000 },
  async () => {
    const random = createRandomSource(SEED);
    let fixture = await createPopulatedAccount(server);
    for (const index of fixture.endpoints.keys()) {
      const endpoint = fixture.endpoints[index];
      const requestCount = endpoint.body
        ? REQUEST_COUNT_WITH_BODY
        : REQUEST_COUNT_WITHOUT_BODY;
      for (let count = 0; count < requestCount; count++) {
        const request = createMalformedRequest(endpoint, random);
        const response = await fetch(server.url + request.path, {
          method: endpoint.method,
          body: request.body,
          headers: {
            Authorization: `Bearer ${fixture.account.token}`,
            "Content-Type": "application/json",
            ...request.headers,
          },
        });
        const text = await response.text();
        const description = `${endpoint.name} ${JSON.stringify(request).slice(0, 2000)}`;
        expect(response.status, description).toBeLessThan(500);
        if (!response.ok) {
          expect(
            () => apiErrorBodySchema.parse(JSON.parse(text)),
            description,
          ).not.toThrow();
        }
      }
      if (endpoint.method === "DELETE")
        fixture = await createPopulatedAccount(server);
    }
  },
);

it.each([
  [undefined, 400, /^body: /],
  [{ points: [{ lat: 91 }] }, 400, /^points\.0\.lat: /],
  [{ points: Array(300_000).fill({}) }, 400, /^points: .*10000/],
  [{ points: "x".repeat(2 ** 20) }, 413, /^body: .*1048576/],
])(
  "names the field and limit of invalid body %#",
  async (body, expectedStatus, expectedMessage) => {
    const account = await createAccount(server);
    const reply = await account.put(
      `/activities/${randomUUID()}/track-chunks/0`,
      body,
    );
    expect(reply.status).toBe(expectedStatus);
    expect(reply.body.error.message).toMatch(expectedMessage);
  },
);
