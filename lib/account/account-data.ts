import { activitySchema, type Activity } from "@roundway/core/schemas/activity";
import { coachSettingsSchema } from "@roundway/core/schemas/coach-settings";
import { goalSchema, type Goal } from "@roundway/core/schemas/goal";
import {
  plannedWorkoutSchema,
  type PlannedWorkout,
} from "@roundway/core/schemas/planned-workout";
import { routeSchema, type Route } from "@roundway/core/schemas/route";
import type { SyncedRecord } from "@roundway/core/schemas/sync";
import { z } from "zod";
import {
  createApiClient,
  type ApiClient,
  type Credentials,
} from "@/lib/api/api-client";
import type { Services } from "@/lib/platform/services";
import type { KeyValueStore } from "@/lib/platform/storage";
import type { Database } from "@/lib/storage/database";
import {
  createActivityEntryStorage,
  createKeyValueEntryStorage,
  type StorageGuards,
} from "@/lib/storage/entry-storage";
import { createScopedStore } from "@/lib/storage/scoped-store";
import { createActivityResource } from "@/lib/sync/activity-resource";
import { Collection } from "@/lib/sync/collection";
import {
  createListResource,
  createSingletonResource,
  type RemoteResource,
} from "@/lib/sync/remote-resource";
import { SyncQueue } from "@/lib/sync/sync-queue";
import { TrackStore } from "@/lib/sync/track-store";
import {
  createProfileEdit,
  hasLaterField,
  userRecordSchema,
  type UserRecord,
} from "./user-record";

const coachSettingsRecordSchema = coachSettingsSchema.extend({
  id: z.string(),
});

/** Everything that this device holds for one account. */
export interface AccountData {
  userId: string;
  api: ApiClient;
  credentials: Credentials;
  database: Database;
  /** Holds only this account's keys. */
  keyValueStore: KeyValueStore;
  syncQueue: SyncQueue;
  /** Holds one record, whose id is `userId`. */
  profile: Collection<UserRecord>;
  /** Holds at most one record, whose id is `userId`. */
  coachSettings: Collection<z.infer<typeof coachSettingsRecordSchema>>;
  routes: Collection<Route>;
  goals: Collection<Goal>;
  plannedWorkouts: Collection<PlannedWorkout>;
  activities: Collection<Activity>;
  tracks: TrackStore;
}

export function createAccountData(
  services: Pick<Services, "apiUrl" | "clock" | "keyValueStore">,
  database: Database,
  userId: string,
  credentials: Credentials,
): AccountData {
  const api = createApiClient(services.apiUrl, credentials);
  const keyValueStore = createScopedStore(
    services.keyValueStore,
    `account/${userId}`,
  );
  const { ensureOpen } = database;
  const syncQueue = new SyncQueue(api, ensureOpen);
  const { passApi } = syncQueue;
  const tracks = new TrackStore(database, api, userId);

  function addKeyValueCollection<Item extends SyncedRecord>(
    name: string,
    schema: z.ZodType<Item>,
    remote: RemoteResource<Item> = createListResource(passApi, `/${name}`),
    // Records read while another browser tab owns them would be stale when this tab takes over.
    guards: StorageGuards = {
      assertReadable: ensureOpen,
      assertWritable: ensureOpen,
    },
    hasLaterEdit?: (record: Item, serverRecord: Item) => boolean,
  ): Collection<Item> {
    const storage = createKeyValueEntryStorage<Item>(
      createScopedStore(keyValueStore, name),
      guards,
    );
    return syncQueue.addCollection(
      new Collection(schema, storage, services.clock, hasLaterEdit),
      remote,
    );
  }

  return {
    userId,
    api,
    credentials,
    database,
    keyValueStore,
    syncQueue,
    tracks,
    profile: addKeyValueCollection(
      "profile",
      userRecordSchema,
      createSingletonResource(
        passApi,
        "/me",
        "PATCH",
        userId,
        createProfileEdit,
      ),
      // Sign-in stores the profile and reads the coach settings, and has to work in a second tab too.
      {},
      hasLaterField,
    ),
    coachSettings: addKeyValueCollection(
      "coach-settings",
      coachSettingsRecordSchema,
      createSingletonResource(passApi, "/coach-settings", "PUT", userId),
      { assertWritable: ensureOpen },
    ),
    routes: addKeyValueCollection("routes", routeSchema),
    goals: addKeyValueCollection("goals", goalSchema),
    plannedWorkouts: addKeyValueCollection(
      "planned-workouts",
      plannedWorkoutSchema,
    ),
    activities: syncQueue.addCollection(
      new Collection(
        activitySchema,
        createActivityEntryStorage(database, userId),
        services.clock,
      ),
      createActivityResource(passApi, tracks),
    ),
  };
}

export const COLLECTION_NAMES = [
  "activities",
  "routes",
  "goals",
  "plannedWorkouts",
  "coachSettings",
  "profile",
] as const;
export type CollectionName = (typeof COLLECTION_NAMES)[number];

export async function loadCollections(data: AccountData): Promise<void> {
  await Promise.all(COLLECTION_NAMES.map((name) => data[name].ensureLoaded()));
}

export async function eraseAccountData({
  database,
  keyValueStore,
  userId,
}: AccountData): Promise<void> {
  const tables = await database.queryRows<{ name: string }>(
    `SELECT tables.name FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table' AND columns.name = 'user_id'`,
    [],
  );
  await database.runTransaction(
    tables.map(({ name }) => [
      `DELETE FROM ${name} WHERE user_id = ?`,
      [userId],
    ]),
  );
  for (const key of await keyValueStore.getAllKeys())
    await keyValueStore.removeItem(key);
}
