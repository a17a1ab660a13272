import type { Activity } from "@roundway/core/schemas/activity";
import {
  DEFAULT_COACH_SETTINGS,
  type CoachSettings,
} from "@roundway/core/schemas/coach-settings";
import type { TrackPoint } from "@roundway/core/schemas/track";
import {
  PROFILE_FIELDS,
  type ProfilePatch,
  type User,
} from "@roundway/core/schemas/user";
import type { Draft } from "@/lib/sync/collection";
import type { AccountData } from "./account-data";

/** An account opens only after its profile is stored, so the record exists. */
export function getUser({ profile }: AccountData): User {
  return profile.store.getState().records[0];
}

/** A field whose value is unchanged does not count as edited, so it overrides no other device's edit. */
export function updateProfile(
  { profile }: AccountData,
  patch: ProfilePatch,
): Promise<void> {
  return profile.editRecords(([user]) => {
    const draft = {
      ...user,
      ...patch,
      fieldUpdatedAt: { ...user.fieldUpdatedAt },
    };
    for (const field of PROFILE_FIELDS)
      if (draft[field] !== user[field])
        draft.fieldUpdatedAt[field] = profile.createEditTime(
          user.fieldUpdatedAt[field],
        );
    return [draft];
  });
}

export function getCoachSettings({
  coachSettings,
}: AccountData): CoachSettings {
  return coachSettings.store.getState().records[0] ?? DEFAULT_COACH_SETTINGS;
}

export function updateCoachSettings(
  data: AccountData,
  patch: Partial<CoachSettings>,
): Promise<void> {
  return data.coachSettings.editRecords(() => [
    { ...getCoachSettings(data), ...patch, id: data.userId },
  ]);
}

/** Stores a new activity with its track, or replaces both. Repeating it after a crash is safe. */
export async function saveActivityWithTrack(
  { activities, tracks }: AccountData,
  activity: Omit<Draft<Activity>, "trackChunkCount" | "trackVersion">,
  points: readonly TrackPoint[],
): Promise<void> {
  await activities.ensureLoaded();
  const trackVersion =
    (activities.getRecord(activity.id)?.trackVersion ?? -1) + 1;
  const trackChunkCount = await tracks.writeTrack(
    { id: activity.id, trackVersion },
    points,
  );
  await activities.saveRecord({ ...activity, trackVersion, trackChunkCount });
}

/** Deletes a route and clears the references to it. Its activities and planned workouts remain. */
export async function deleteRoute(
  { routes, activities, plannedWorkouts }: AccountData,
  routeId: string,
): Promise<void> {
  const hasRoute = (record: { routeId: string | null }): boolean =>
    record.routeId === routeId;
  await routes.deleteRecord(routeId);
  await activities.patchLocally(hasRoute, { routeId: null });
  await plannedWorkouts.patchLocally(hasRoute, { routeId: null });
}
