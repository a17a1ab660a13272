import { readFileSync } from "node:fs";
import { join } from "node:path";
import { getDistanceM, offsetPosition } from "@roundway/core/geo/coordinates";
import { buildRequestSchema } from "@roundway/core/schemas/build-request";
import { routeSchema } from "@roundway/core/schemas/route";
import { loadRegions } from "@roundway/routing/regions/load-region";
import { startRoutePool } from "@roundway/server/route-building/route-pool";
import { afterAll, describe, expect, onTestFinished, test, vi } from "vitest";
import {
  SAMPLE_LANDMARK_NAMES,
  SAMPLE_REGION_ID,
  SAMPLE_START,
} from "../../dev/sample-region/sample-region";
import { signIn } from "../support/api-client";
import { getSampleRegionsDirectory } from "../support/sample-region";
import { startTestServer } from "../support/test-server";

const REQUEST = { ...SAMPLE_START, mode: "auto", activity: "run", targetKm: 5 };
const UNCOVERED_POSITION = { lat: 10, lng: 10 };

const regionsDirectory = await getSampleRegionsDirectory();
const server = await startTestServer({ regionsDirectory });
const account = await signIn(server);
afterAll(() => server.close());

function requestRoutes(overrides = {}) {
  return account.post("/routes/build", { ...REQUEST, ...overrides });
}

async function findPlace(name: string) {
  const { lat, lng } = SAMPLE_START;
  const { body } = await account.get(
    `/places?q=${encodeURIComponent(name)}&lat=${lat}&lng=${lng}`,
  );
  return body.places[0];
}

test("building and searching need a session", async () => {
  const { anonymous } = server;
  const replies = await Promise.all([
    anonymous.post("/routes/build", REQUEST),
    anonymous.post("/routes/reverse", {}),
    anonymous.get("/places?q=park"),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([401, 401, 401]);
});

describe("POST /routes/build", () => {
  test.each([
    ["walk", 1],
    ["run", 5],
    ["ride", 50],
  ])(
    "the sample town has five loops for a %s of %d km",
    async (activity, targetKm) => {
      const { body } = await requestRoutes({ activity, targetKm });
      const routes = routeSchema.array().parse(body.routes);
      expect(new Set(routes.map(({ polyline }) => polyline)).size).toBe(5);
      for (const { actualKm } of routes)
        expect(Math.abs(actualKm / targetKm - 1)).toBeLessThanOrEqual(0.1);
    },
  );

  test("passes a landmark that the search found", async () => {
    const { id, name } = await findPlace(SAMPLE_LANDMARK_NAMES.park);
    const { body } = await requestRoutes({ mode: "landmark", landmarkId: id });
    expect(body.routes[0].landmarkName).toBe(name);
  });

  test("says what distance reaches a landmark that is too far", async () => {
    const { id } = await findPlace(SAMPLE_LANDMARK_NAMES.distant);
    const { status, body } = await requestRoutes({
      mode: "landmark",
      landmarkId: id,
    });
    expect([status, body.error.code]).toEqual([422, "landmark_too_far"]);
    expect(body.error.requiredKm).toBeGreaterThan(38);
  });

  test("selects the region of a Snap loop by its points, and names a point without a path", async () => {
    const points = [0, 120, 240].map((bearingDeg) =>
      offsetPosition(SAMPLE_START, bearingDeg, 300),
    );
    const request = { ...UNCOVERED_POSITION, mode: "snap" };
    expect(
      (await requestRoutes({ ...request, points })).body.routes,
    ).toHaveLength(1);
    expect(
      await requestRoutes({
        ...request,
        points: [UNCOVERED_POSITION, ...points],
      }),
    ).toMatchObject({
      status: 422,
      body: { error: { code: "point_not_routable", pointIndex: 0 } },
    });
  });

  test.each([
    [UNCOVERED_POSITION, 422, "outside_coverage"],
    [{ mode: "landmark", landmarkId: "n0" }, 422, "landmark_not_found"],
    [{ targetKm: 51 }, 400, "targetKm"],
    [{ lat: 91 }, 400, "lat"],
  ])("refuses %j", async (overrides, expectedStatus, expectedText) => {
    const { status, body } = await requestRoutes(overrides);
    expect(status).toBe(expectedStatus);
    expect(JSON.stringify(body.error)).toContain(expectedText);
  });
});

test("POST /routes/reverse returns the ride in the other direction", async () => {
  const [route] = (await requestRoutes({ activity: "ride" })).body.routes;
  const { body } = await account.post("/routes/reverse", route);
  expect(routeSchema.parse(body).id).toBe(route.id);
  expect(body.polyline).not.toBe(route.polyline);
  expect(Math.abs(body.actualKm - route.actualKm)).toBeLessThan(1);
});

describe("GET /places", () => {
  test.each([
    ["monument", 200, 400],
    ["park", 300, 1000],
    ["lake", 1000, 2500],
    ["viewpoint", 1000, 2500],
    ["distant", 19_500, 20_500],
  ] as const)(
    "finds the sample town's %s between %d and %d m from the start",
    async (key, minM, maxM) => {
      const place = await findPlace(SAMPLE_LANDMARK_NAMES[key]);
      expect(Object.keys(place)).toEqual(["id", "name", "kind", "lat", "lng"]);
      expect(place.name).toBe(SAMPLE_LANDMARK_NAMES[key]);
      expect(getDistanceM(SAMPLE_START, place)).toBeGreaterThan(minM);
      expect(getDistanceM(SAMPLE_START, place)).toBeLessThan(maxM);
    },
  );

  test("searches every region without a position", async () => {
    const { body } = await account.get("/places?q=cafe+creme");
    expect(body.places[0].name).toBe("Café Crème");
  });

  test.each([
    "q=a&q=b",
    `q=${"a".repeat(101)}`,
    "lat=1",
    "lat=&lng=",
    "lat=north&lng=1",
  ])("refuses %s", async (query) => {
    expect((await account.get(`/places?${query}`)).status).toBe(400);
  });
});

describe("GET /regions", () => {
  const tilePack = readFileSync(
    join(regionsDirectory, SAMPLE_REGION_ID, "tiles.pmtiles"),
  );

  async function fetchTilePack(
    headers: Record<string, string>,
    id = SAMPLE_REGION_ID,
  ) {
    const response = await fetch(`${server.url}/regions/${id}/tiles.pmtiles`, {
      headers,
    });
    return {
      status: response.status,
      headers: response.headers,
      bytes: Buffer.from(await response.arrayBuffer()),
    };
  }

  test("lists the sample town as generated, and serves a range of its tile pack", async () => {
    const [region] = (await server.anonymous.get("/regions")).body.regions;
    expect(region.name).toContain("generated");
    const { status, headers, bytes } = await fetchTilePack({
      Range: "bytes=100-4999",
    });
    expect(status).toBe(206);
    expect(headers.get("ETag")).toBe(`"${region.tilePackVersion}"`);
    expect(headers.get("Content-Range")).toBe(
      `bytes 100-4999/${tilePack.length}`,
    );
    expect(bytes.equals(tilePack.subarray(100, 5000))).toBe(true);
  });

  test("serves the whole pack to a download that resumes another version", async () => {
    const { status, bytes } = await fetchTilePack({
      Range: "bytes=100-",
      "If-Range": '"old"',
    });
    expect([status, bytes.equals(tilePack)]).toEqual([200, true]);
  });

  test("refuses a range past the end and an unknown region", async () => {
    expect(
      (await fetchTilePack({ Range: `bytes=${tilePack.length}-` })).status,
    ).toBe(416);
    expect((await fetchTilePack({}, "unknown")).status).toBe(404);
  });
});

describe("route pool", () => {
  const TASK = {
    type: "build",
    regionId: SAMPLE_REGION_ID,
    request: buildRequestSchema.parse(REQUEST),
  } as const;
  const BUSY_RESULT = {
    status: "rejected",
    reason: {
      status: 503,
      code: "server_busy",
      headers: { "Retry-After": "2" },
    },
  };

  /** Returns a function that submits `count` builds at once. */
  async function startPool(limits: Parameters<typeof startRoutePool>[1]) {
    const pool = await startRoutePool(await loadRegions(regionsDirectory), {
      threadCount: 1,
      ...limits,
    });
    onTestFinished(pool.close);
    return (count: number, userId = "user") =>
      Promise.allSettled(
        Array.from({ length: count }, () =>
          pool.runTask(TASK, userId, Date.now()),
        ),
      );
  }

  test("refuses tasks beyond its queue, then recovers", async () => {
    const submitTasks = await startPool({ maxQueuedTaskCount: 1 });
    const success = { status: "fulfilled" };
    expect(await submitTasks(3)).toMatchObject([success, success, BUSY_RESULT]);
    expect(await submitTasks(1)).toMatchObject([success]);
  });

  test("serves another account ahead of one that has filled its queue", async () => {
    const submitTasks = await startPool({
      maxQueuedTaskCount: 5,
      deadlineMs: 60_000,
    });
    const burst = submitTasks(7);
    const first = await Promise.race([burst, submitTasks(1, "other-user")]);
    expect(first).toMatchObject([{ status: "fulfilled" }]);
    expect((await burst).slice(5)).toMatchObject([
      { status: "fulfilled" },
      BUSY_RESULT,
    ]);
  });

  test("refuses a task whose deadline passed in the queue", async () => {
    const submitTasks = await startPool({ deadlineMs: 0 });
    expect(await submitTasks(1)).toMatchObject([BUSY_RESULT]);
  });

  test("abandons a search that overruns its deadline, and replaces the worker", async () => {
    const pool = await startRoutePool(await loadRegions(regionsDirectory), {
      threadCount: 1,
      deadlineMs: 60_000,
      overrunMs: 0,
    });
    onTestFinished(pool.close);
    const timeout = new AbortController();
    vi.spyOn(AbortSignal, "timeout").mockReturnValueOnce(timeout.signal);
    const result = pool.runTask(TASK, "user", Date.now());
    timeout.abort();
    await expect(result).rejects.toMatchObject(BUSY_RESULT.reason);
    expect(await pool.runTask(TASK, "user", Date.now())).toHaveLength(5);
  });
});
