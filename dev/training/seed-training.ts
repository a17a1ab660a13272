import type { Activity } from "@roundway/core/schemas/activity";
import type { Goal } from "@roundway/core/schemas/goal";
import type { RegionSummary } from "@roundway/core/schemas/region";
import type { Route } from "@roundway/core/schemas/route";
import { getLocalDate, shiftDate } from "@roundway/core/stats/calendar";
import type { Account } from "@/lib/account/open-account";
import { getUser } from "@/lib/account/records";
import type { Runtime } from "@/lib/runtime";
import { simulateSession } from "./simulate-session";
import { listTrainingSessions, type TrainingSession } from "./training-plan";

const PLANNED_PAST_DAY_COUNT = 14;
/** The best loop of each of these distances is saved. */
const SAVED_ROUTE_KM = [6, 10, 16, 25];
const GOALS: Pick<Goal, "kind" | "period" | "target" | "activityType">[] = [
  { kind: "distance", period: "week", target: 40, activityType: "run" },
  { kind: "count", period: "week", target: 4, activityType: null },
  { kind: "time", period: "month", target: 960, activityType: null },
  { kind: "climb", period: "month", target: 2000, activityType: "run" },
];

/** Gives each session a loop that the server builds in its first region, rotating through the options. */
async function assignRoutes(
  { api }: Account,
  sessions: TrainingSession[],
): Promise<{ session: TrainingSession; route: Route }[]> {
  const { regions } = await api.requestJson<{ regions: RegionSummary[] }>(
    "GET",
    "/regions",
  );
  const optionsByRequest = new Map<string, Route[]>();
  const assignments = [];
  for (const session of sessions) {
    const { activity, targetKm } = session;
    const key = `${activity} ${targetKm}`;
    let options = optionsByRequest.get(key);
    if (!options) {
      const body = { ...regions[0].start, mode: "auto", activity, targetKm };
      const { routes } = await api.requestJson<{ routes: Route[] }>(
        "POST",
        "/routes/build",
        { body },
      );
      options = routes.map((route, index) => ({
        ...route,
        saved: index === 0 && SAVED_ROUTE_KM.includes(targetKm),
      }));
    }
    optionsByRequest.set(key, [...options.slice(1), options[0]]);
    assignments.push({ session, route: options[0] });
  }
  return assignments;
}

/** Gives the signed-in account six months of training, saved routes, goals and a schedule, unless it has activities. */
export async function seedTraining({
  session: appSession,
  services: { clock, createUuid },
}: Runtime): Promise<void> {
  const { account } = appSession.store.getState();
  await account?.syncQueue.syncNow();
  if (account?.activities.store.getState().records.length !== 0) return;
  const today = getLocalDate(clock.getTimeMs());
  const assignments = await assignRoutes(account, listTrainingSessions(today));
  const activities: Activity[] = [];
  for (const { session, route } of assignments.filter(
    ({ session }) => session.date < today,
  )) {
    const { activity, points } = simulateSession(
      session,
      route,
      createUuid(),
      getUser(account).weightKg ?? 0,
    );
    await account.tracks.writeTrack(activity, points);
    activities.push(activity);
  }
  await account.routes.saveRecords(
    [...new Set(assignments.map(({ route }) => route))].filter(
      ({ saved }) => saved,
    ),
  );
  await account.activities.saveRecords(activities);
  await account.goals.saveRecords(
    GOALS.map((goal) => ({ ...goal, id: createUuid(), active: true })),
  );
  await account.plannedWorkouts.saveRecords(
    assignments
      .filter(
        ({ session }) =>
          session.date >= shiftDate(today, -PLANNED_PAST_DAY_COUNT),
      )
      .map(
        ({
          session: { date, time, activity, targetKm, paceSecPerKm },
          route,
        }) => ({
          id: createUuid(),
          date,
          time,
          activity,
          targetKm,
          targetPaceSecPerKm: activity === "run" ? paceSecPerKm : null,
          routeId: route.saved ? route.id : null,
          reminderMin: 30,
          done: false,
          activityId: null,
        }),
      ),
  );
  await account.notifications.requestAccess();
}
