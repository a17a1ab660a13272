import { activitySchema, type Activity } from "@roundway/core/schemas/activity";
import { goalSchema, type Goal } from "@roundway/core/schemas/goal";
import {
  plannedWorkoutSchema,
  type PlannedWorkout,
} from "@roundway/core/schemas/planned-workout";
import { routeSchema, type Route } from "@roundway/core/schemas/route";
import type { SyncedRecord } from "@roundway/core/schemas/sync";
import type { z } from "zod";
import type { Queryable } from "../database/pool";
import { deleteChunks } from "../tracks/chunks";
import {
  reconcileTrackVersion,
  selectNewerTrack,
} from "../tracks/track-version";
import { reserveExternalId } from "./imported-workouts";
import type { RecordKey, SyncedTable } from "./records";
import { clearRouteReferences, dropDeletedRouteId } from "./route-references";

/** What distinguishes one synced resource from the others. The hooks run in the write's transaction. */
export interface SyncedResource<Item extends SyncedRecord = SyncedRecord> {
  path: string;
  table: SyncedTable;
  /** The property name in the account export. */
  name: string;
  schema: z.ZodType<Item>;
  maxRecordCount: number;
  /** Set if tombstones keep a `DeletedSpan`: the property name of those spans in the account export. */
  deletedSpansName?: string;
  /** Returns the fields of `record` that win over `otherRecord` regardless of `updatedAt`. */
  selectNewerFields?(record: Item, otherRecord: Item): Partial<Item> | null;
  /** Returns the record to store for an edit that has won. */
  prepareWrite?(
    transaction: Queryable,
    userId: string,
    record: Item,
    storedRecord: Item | undefined,
  ): Promise<Item>;
  cascadeDeletion?(transaction: Queryable, key: RecordKey): Promise<void>;
}

const routes: SyncedResource<Route> = {
  path: "/routes",
  table: "routes",
  name: "routes",
  schema: routeSchema,
  maxRecordCount: 5000,
  cascadeDeletion: clearRouteReferences,
};

const activities: SyncedResource<Activity> = {
  path: "/activities",
  table: "activities",
  name: "activities",
  schema: activitySchema,
  maxRecordCount: 50_000,
  deletedSpansName: "deletedActivities",
  selectNewerFields: selectNewerTrack,
  async prepareWrite(transaction, userId, activity, storedActivity) {
    await reserveExternalId(transaction, userId, activity);
    const record = storedActivity
      ? await reconcileTrackVersion(
          transaction,
          userId,
          activity,
          storedActivity,
        )
      : activity;
    return dropDeletedRouteId(transaction, userId, record);
  },
  cascadeDeletion: (transaction, { userId, id }) =>
    deleteChunks(transaction, { userId, activityId: id, index: 0 }),
};

const goals: SyncedResource<Goal> = {
  path: "/goals",
  table: "goals",
  name: "goals",
  schema: goalSchema,
  maxRecordCount: 500,
};

const plannedWorkouts: SyncedResource<PlannedWorkout> = {
  path: "/planned-workouts",
  table: "planned_workouts",
  name: "plannedWorkouts",
  schema: plannedWorkoutSchema,
  maxRecordCount: 20_000,
  prepareWrite: dropDeletedRouteId,
};

export const SYNCED_RESOURCES: SyncedResource[] = [
  routes,
  activities,
  goals,
  plannedWorkouts,
];
