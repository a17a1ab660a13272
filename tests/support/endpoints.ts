import { randomUUID } from "node:crypto";
import { DEFAULT_COACH_SETTINGS } from "@roundway/core/schemas/coach-settings";
import {
  SAMPLE_REGION_ID,
  SAMPLE_START,
} from "../../dev/sample-region/sample-region";
import { createAccount } from "./api-client";
import { populateLiveShare } from "./live-endpoints";
import {
  createActivityRecord,
  createGoalRecord,
  createPlannedWorkoutRecord,
  createRouteRecord,
  createTrackChunk,
} from "./records";
import { registerPasskey, requestChallenge } from "./software-authenticator";
import type { TestServer } from "./test-server";

export interface ExampleRequest {
  /** Default: the endpoint's pattern. */
  path?: string;
  body?: object;
  headers?: Record<string, string>;
  /** Other forms of the request, which reach other code. */
  variants?: ExampleRequest[];
}

/**
 * Creates an account with rows in every table, and a valid request on its data for every endpoint.
 * The isolation and malformed-request tests fail until a new table or endpoint is covered here.
 */
export async function createPopulatedAccount(server: TestServer) {
  const account = await createAccount(server);
  const { email } = account.user;
  const route = createRouteRecord({ actualKm: 0.5 });
  const activity = createActivityRecord({
    routeId: route.id,
    externalId: randomUUID(),
  });
  const goal = createGoalRecord();
  const plannedWorkout = createPlannedWorkoutRecord({ routeId: route.id });
  const { authenticator, reply } = await registerPasskey(account, server.url);
  const attestation = authenticator.createAttestation(
    await requestChallenge(account),
  );
  await account.post("/auth/code", { email });

  // A server without the sample region has neither places nor built routes.
  const placesPath = `/places?q=park&lat=${SAMPLE_START.lat}&lng=${SAMPLE_START.lng}`;
  const [place] = (await account.get(placesPath)).body.places;
  const buildRequest = {
    ...SAMPLE_START,
    mode: "auto",
    activity: "run",
    targetKm: 2,
    seed: 1,
    preferences: { hills: "flat" },
  };
  const builtRoutes = (await account.post("/routes/build", buildRequest)).body
    .routes;

  const live = await populateLiveShare(server, account, route.polyline);

  const examples: Record<string, ExampleRequest> = {
    ...live.examples,
    "GET /healthz": {},
    "GET /.well-known/apple-app-site-association": {},
    "GET /.well-known/assetlinks.json": {},
    "POST /auth/code": { body: { email } },
    "POST /auth/verify": { body: { email, code: "123456" } },
    "DELETE /auth/session": {},
    "POST /auth/revoke": { body: { signInId: randomUUID() } },
    "POST /auth/passkey/options": {},
    "POST /auth/passkey/verify": {
      body: attestation,
      variants: [
        {
          body: authenticator.createAssertion("AAAA"),
          headers: { Authorization: "" },
        },
      ],
    },
    "GET /auth/passkeys": {},
    "DELETE /auth/passkeys/:id": { path: `/auth/passkeys/${reply.body.id}` },
    "GET /me": {},
    "PATCH /me": {
      body: {
        displayName: "Pacer",
        weightKg: 60,
        units: "mi",
        fieldUpdatedAt: { weightKg: route.updatedAt },
      },
    },
    "DELETE /me": {},
    "GET /me/export": {},
    "GET /sync-epoch": {},
    "GET /tracks": {},
    "GET /regions": {},
    "GET /regions/:id/tiles.pmtiles": {
      path: `/regions/${SAMPLE_REGION_ID}/tiles.pmtiles`,
    },
    "GET /places": { path: placesPath },
    "POST /routes/build": {
      body: buildRequest,
      variants: [
        { body: { ...buildRequest, mode: "landmark", landmarkId: place?.id } },
        {
          body: {
            ...buildRequest,
            mode: "snap",
            points: [SAMPLE_START, place],
          },
        },
      ],
    },
    "POST /routes/reverse": {
      body: { ...(builtRoutes?.[0] ?? route), id: randomUUID() },
    },
  };

  async function storeDocument(pattern: string, path: string, body: object) {
    await account.put(path, body);
    examples[`GET ${pattern}`] = { path };
    examples[`PUT ${pattern}`] = {
      path,
      body: { ...body, updatedAt: new Date().toISOString() },
    };
  }

  const records = {
    "/routes": route,
    "/activities": activity,
    "/goals": goal,
    "/planned-workouts": plannedWorkout,
  };
  for (const [collection, record] of Object.entries(records)) {
    const path = `${collection}/${record.id}`;
    await storeDocument(`${collection}/:id`, path, record);
    examples[`GET ${collection}`] = { path: `${collection}?since=0` };
    examples[`DELETE ${collection}/:id`] = { path };
  }
  examples["DELETE /activities/:id"].path +=
    `?startedAt=${activity.startedAt}&endedAt=${activity.endedAt}`;
  await storeDocument(
    "/activities/:id/track-chunks/:index",
    `/activities/${activity.id}/track-chunks/0`,
    createTrackChunk(2),
  );
  await storeDocument("/coach-settings", "/coach-settings", {
    ...DEFAULT_COACH_SETTINGS,
    style: "push",
    updatedAt: route.updatedAt,
  });

  const endpoints = listEndpoints(server).map(({ method, pattern }) => {
    const name = `${method} ${pattern}`;
    if (!examples[name]) {
      throw new Error(`createPopulatedAccount has no example for ${name}`);
    }
    return { name, method, pattern, path: pattern, ...examples[name] };
  });
  const privateValues: string[] = [
    email,
    ...live.privateValues,
    ...[account.user, reply.body, ...Object.values(records)].map(
      ({ id }) => id,
    ),
  ];
  return { account, endpoints, privateValues };
}
export type Endpoint = Awaited<
  ReturnType<typeof createPopulatedAccount>
>["endpoints"][number];

/** Lists the routes that the server's modules have registered. */
function listEndpoints(server: TestServer) {
  return server.modules
    .flatMap(({ router }) => router.stack)
    .flatMap(({ route, name }) => {
      if (!route) throw new Error(`Expected a route, got middleware ${name}`);
      const methods = new Set(
        route.stack.map(({ method }) => method.toUpperCase()),
      );
      return [...methods].map((method) => ({ method, pattern: route.path }));
    });
}
