import { randomUUID } from "node:crypto";
import { DEFAULT_COACH_SETTINGS } from "@roundway/core/schemas/coach-settings";
import { afterAll, beforeAll, beforeEach, describe, expect, it } from "vitest";
import {
  readAllChanges,
  createAccount,
  type TestAccount,
} from "../support/api-client";
import {
  createActivityRecord,
  createGoalRecord,
  createPlannedWorkoutRecord,
  createRouteRecord,
  createTrackChunk,
  RECORD_FACTORIES,
} from "../support/records";
import { startTestServer, type TestServer } from "../support/test-server";

const EARLIER = "2025-01-01T00:00:00.000Z";
const LATER = "2025-06-01T00:00:00.000Z";

let server: TestServer;
let account: TestAccount;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  account = await createAccount(server);
});
afterAll(() => server.close());

function putRecord(
  path: string,
  record: { id: string; [field: string]: unknown },
) {
  return account.put(`${path}/${record.id}`, record);
}

/** Inserts goals, or tombstones for `null`, faster than the API would. */
function insertGoalRows(rowCount: number, data: object | null) {
  return server.database.query(
    `INSERT INTO goals (id, user_id, revision, data)
     SELECT gen_random_uuid(), $1, revision, $3 FROM generate_series(1, $2) AS revision`,
    [account.user.id, rowCount, data],
  );
}

it.each(Object.entries(RECORD_FACTORIES))(
  "stores, lists and deletes %s",
  async (path, createRecord) => {
    const record = createRecord();
    const recordPath = `${path}/${record.id}`;
    const expected = { ...record, userId: account.user.id };
    expect(await putRecord(path, record)).toMatchObject({
      status: 200,
      body: expected,
    });
    expect((await account.get(recordPath)).body).toEqual(expected);
    const page = (await account.get(path)).body;
    expect(page).toEqual({
      items: [expected],
      deletedIds: [],
      deletedSpans: {},
      revision: expect.any(Number),
      hasMore: false,
    });

    expect((await account.delete(recordPath)).status).toBe(204);
    expect((await account.delete(recordPath)).status).toBe(204);
    expect((await account.get(recordPath)).status).toBe(404);
    expect(await readAllChanges(account, path, page.revision)).toMatchObject({
      items: [],
      deletedIds: [record.id],
    });
    expect(
      await putRecord(path, { ...record, updatedAt: LATER }),
    ).toMatchObject({
      status: 410,
      body: { error: { code: "deleted" } },
    });
  },
);

describe("conflicts", () => {
  it("applies only a later edit, and gives a repeated one no revision", async () => {
    const goal = createGoalRecord();
    await putRecord("/goals", goal);
    const { revision } = await readAllChanges(account, "/goals");
    for (const updatedAt of [EARLIER, goal.updatedAt]) {
      const reply = await putRecord("/goals", {
        ...goal,
        target: 1,
        updatedAt,
      });
      expect(reply.body).toMatchObject(goal);
    }
    expect(await readAllChanges(account, "/goals", revision)).toMatchObject({
      items: [],
      revision,
    });
    const edit = { ...goal, target: 2, updatedAt: LATER };
    expect((await putRecord("/goals", edit)).body).toMatchObject(edit);
  });

  it("applies a body without id and updatedAt, even after an edit from a fast clock", async () => {
    const updatedAt = new Date(Date.now() + 60_000).toISOString();
    const goal = createGoalRecord({ updatedAt });
    await putRecord("/goals", goal);
    const edit = { ...goal, target: 3, id: undefined, updatedAt: undefined };
    const { body } = await account.put(`/goals/${goal.id.toUpperCase()}`, edit);
    expect(body).toMatchObject({ id: goal.id, target: 3 });
    expect(body.updatedAt > updatedAt).toBe(true);
  });

  it("clamps a far-future updatedAt", async () => {
    const goal = createGoalRecord({ updatedAt: "2900-01-01T00:00:00Z" });
    const { body } = await putRecord("/goals", goal);
    expect(Date.parse(body.updatedAt)).toBeLessThanOrEqual(Date.now());
  });

  it("rejects an id that differs from the path", async () => {
    const reply = await account.put(
      `/goals/${randomUUID()}`,
      createGoalRecord(),
    );
    expect(reply.status).toBe(400);
    expect(reply.body.error.message).toMatch(/^id: /);
  });

  it("honours a deletion that arrives before the upload", async () => {
    const goal = createGoalRecord();
    await account.delete(`/goals/${goal.id}`);
    expect((await putRecord("/goals", goal)).status).toBe(410);
  });
});

describe("pages", () => {
  it("bounds a page by change count", async () => {
    await insertGoalRows(1000, null);
    const { deletedIds, pageCount } = await readAllChanges(account, "/goals");
    expect([new Set(deletedIds).size, pageCount]).toEqual([1000, 2]);
  });

  it("bounds a page by size, and returns a record above that size", async () => {
    const routes = [1, 2, 3].map(() => createRouteRecord({ actualKm: 200 }));
    for (const route of routes) await putRecord("/routes", route);
    const { items, pageCount } = await readAllChanges(account, "/routes");
    expect(items.map(({ id }) => id)).toEqual(routes.map(({ id }) => id));
    expect(pageCount).toBe(3);
  });

  it("skips no change when an earlier write commits slowly", async () => {
    await server.database.query(
      `CREATE FUNCTION delay_write() RETURNS trigger LANGUAGE plpgsql AS
         'BEGIN PERFORM pg_sleep(0.05); RETURN NULL; END';
       CREATE TRIGGER delay_write AFTER INSERT ON goals FOR EACH ROW
         WHEN (NEW.data ->> 'target' = '777') EXECUTE FUNCTION delay_write()`,
    );
    const goals = Array.from({ length: 30 }, (_, index) =>
      createGoalRecord({ target: index % 10 ? 1 : 777 }),
    );
    let isWriting = true;
    const writes = Promise.all(
      goals.map((goal) => putRecord("/goals", goal)),
    ).finally(() => (isWriting = false));

    const receivedIds: string[] = [];
    for (let revision = 0, isLastRead = false; !isLastRead;) {
      isLastRead = !isWriting;
      const changes = await readAllChanges(account, "/goals", revision);
      receivedIds.push(...changes.items.map(({ id }) => id));
      revision = changes.revision;
    }
    await writes;
    expect(receivedIds.sort()).toEqual(goals.map(({ id }) => id).sort());
  });
});

describe("routeId", () => {
  it.each([
    ["/activities", createActivityRecord],
    ["/planned-workouts", createPlannedWorkoutRecord],
  ])(
    "is cleared for good on %s when the route is deleted",
    async (path, createRecord) => {
      const route = createRouteRecord();
      const records = [1, 2].map(() => createRecord({ routeId: route.id }));
      for (const record of records) {
        expect((await putRecord(path, record)).body.routeId).toBe(route.id);
      }
      await putRecord(path, createRecord({ routeId: randomUUID() }));
      await putRecord("/routes", route);
      const { revision } = await readAllChanges(account, path);

      await account.delete(`/routes/${route.id}`);
      const { items } = await readAllChanges(account, path, revision);
      expect(new Set(items)).toEqual(
        new Set(
          records.map((record) => ({
            ...record,
            routeId: null,
            userId: account.user.id,
          })),
        ),
      );
      const { body } = await putRecord(path, {
        ...records[0],
        updatedAt: LATER,
      });
      expect(body).toMatchObject({ routeId: null, updatedAt: LATER });
    },
  );
});

describe("externalId", () => {
  it("counts once per user, even after a deletion", async () => {
    const createImport = () =>
      createActivityRecord({ source: "healthImport", externalId: "workout-1" });
    const replies = await Promise.all(
      [1, 2].map(() => putRecord("/activities", createImport())),
    );
    const [stored, duplicate] = replies.sort((a, b) => a.status - b.status);
    expect(duplicate).toMatchObject({
      status: 409,
      body: { error: { code: "duplicate_import" } },
    });
    const edit = { ...stored.body, updatedAt: LATER };
    expect((await putRecord("/activities", edit)).body).toEqual(edit);

    await account.delete(`/activities/${edit.id}`);
    expect((await putRecord("/activities", createImport())).status).toBe(409);
    account = await createAccount(server);
    expect((await putRecord("/activities", createImport())).status).toBe(200);
  });
});

describe("track chunks", () => {
  const chunk = createTrackChunk(3);
  let activity: ReturnType<typeof createActivityRecord>;
  const getChunkPath = (index: number) =>
    `/activities/${activity.id}/track-chunks/${index}`;

  async function getTrackByteCount() {
    const { rows } = await server.database.query(
      "SELECT track_byte_count FROM users WHERE id = $1",
      [account.user.id],
    );
    return rows[0].track_byte_count;
  }

  beforeEach(async () => {
    activity = createActivityRecord({ trackChunkCount: 2 });
    await putRecord("/activities", activity);
    await account.put(getChunkPath(0), chunk);
    await account.put(getChunkPath(1), chunk);
  });

  it("replaces a chunk", async () => {
    const largestChunk = createTrackChunk(1000);
    expect((await account.put(getChunkPath(1), largestChunk)).status).toBe(204);
    expect((await account.get(getChunkPath(0))).body).toEqual(chunk);
    expect((await account.get(getChunkPath(1))).body).toEqual(largestChunk);
    expect(await getTrackByteCount()).toBe(
      JSON.stringify(chunk.points).length +
        JSON.stringify(largestChunk.points).length,
    );
  });

  it("deletes the chunks with their activity and accepts no orphan", async () => {
    await account.delete(`/activities/${activity.id}`);
    expect((await account.get(getChunkPath(0))).status).toBe(404);
    expect((await account.put(getChunkPath(0), chunk)).status).toBe(410);
    activity = createActivityRecord();
    expect((await account.put(getChunkPath(0), chunk)).status).toBe(404);
    expect(await getTrackByteCount()).toBe(0);
  });

  it("truncates a track that is rewritten shorter", async () => {
    await putRecord("/activities", {
      ...activity,
      updatedAt: LATER,
      trackVersion: 1,
      trackChunkCount: 1,
    });
    expect((await account.get(getChunkPath(0))).status).toBe(200);
    expect((await account.get(getChunkPath(1))).status).toBe(404);
  });

  it("keeps a rewritten track when a device with the older one edits the activity", async () => {
    const track = { trackVersion: 1, trackChunkCount: 3 };
    await putRecord("/activities", { ...activity, ...track, updatedAt: LATER });
    const edit = { ...activity, name: "Tempo", updatedAt: undefined };
    expect((await putRecord("/activities", edit)).body).toMatchObject({
      ...track,
      name: "Tempo",
    });
  });

  it("keeps a rewritten track that arrives after a later edit, or before a delayed earlier chunk", async () => {
    const edit = { name: "Tempo", updatedAt: LATER };
    await putRecord("/activities", { ...activity, ...edit });
    const track = { trackVersion: 1, trackChunkCount: 1 };
    const { body } = await putRecord("/activities", { ...activity, ...track });
    expect(body).toMatchObject({ ...edit, ...track });
    const rewrittenChunk = { ...createTrackChunk(4), trackVersion: 1 };
    await account.put(getChunkPath(0), rewrittenChunk);
    await account.put(getChunkPath(0), chunk);
    expect((await account.get(getChunkPath(0))).body).toEqual(rewrittenChunk);
  });

  it("lists a track under its earliest version, and not at all with a gap", async () => {
    await account.put(getChunkPath(0), { ...chunk, trackVersion: 1 });
    expect((await account.get("/tracks")).body.tracks).toEqual([
      { activityId: activity.id, trackVersion: 0, chunkCount: 2 },
    ]);
    await account.put(getChunkPath(3), chunk);
    expect((await account.get("/tracks")).body.tracks).toEqual([]);
  });

  it("rejects a chunk above the account's storage limit", async () => {
    await server.database.query(
      "UPDATE users SET track_byte_count = 5e9 WHERE id = $1",
      [account.user.id],
    );
    expect((await account.put(getChunkPath(2), chunk)).status).toBe(422);
    expect((await account.get(getChunkPath(2))).status).toBe(404);
  });
});

it("rejects new records at the count limit, but not edits or deletions", async () => {
  await insertGoalRows(499, createGoalRecord());
  const replies = await Promise.all(
    [1, 2].map(() => putRecord("/goals", createGoalRecord())),
  );
  const [stored, rejected] = replies.sort((a, b) => a.status - b.status);
  expect(rejected).toMatchObject({
    status: 422,
    body: {
      error: {
        code: "limit_reached",
        message: "An account can hold at most 500 goals",
      },
    },
  });
  const edit = { ...stored.body, updatedAt: LATER };
  expect((await putRecord("/goals", edit)).body).toEqual(edit);
  await account.delete(`/goals/${edit.id}`);
  expect((await putRecord("/goals", createGoalRecord())).status).toBe(200);
});

it("returns default coach settings until a later version is stored", async () => {
  const defaults = { ...DEFAULT_COACH_SETTINGS, userId: account.user.id };
  expect((await account.get("/coach-settings")).body).toEqual(defaults);
  const edit = { ...defaults, style: "push", updatedAt: LATER };
  await account.put("/coach-settings", edit);
  const staleReply = await account.put("/coach-settings", {
    ...defaults,
    updatedAt: EARLIER,
  });
  expect(staleReply.body).toEqual(edit);
  expect((await account.get("/coach-settings")).body).toEqual(edit);
});
