import type { HeartRateSample } from "@roundway/core/analysis/heart-rate";
import type { HealthWorkoutDetails } from "@roundway/core/health/import-workout";
import { getSum } from "@roundway/core/math/numbers";
import type { ActivityType } from "@roundway/core/schemas/fields";
import type { LocationFix } from "@roundway/core/schemas/location-fix";
import {
  aggregateRecord,
  ExerciseSegmentType,
  ExerciseType,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecord,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  type RecordResult,
} from "react-native-health-connect";
import { memoizeTask } from "@/lib/storage/task-queue";
import {
  HealthAccessError,
  type HealthStore,
  type ListedWorkout,
} from "../health-store";

/** Far below the limit of 1,000, because each listed session can carry its whole route. */
const SESSION_PAGE_SIZE = 50;
/** A query matches a series by its start time, and a series can begin before the samples that are asked for. */
const HEART_RATE_SERIES_MARGIN_MS = 60 * 60_000;

/** app.config.ts declares the same permissions. Without the history permission, only 30 days are readable. */
const READ_PERMISSIONS = (
  [
    "ExerciseSession",
    "Distance",
    "ElevationGained",
    "HeartRate",
    "ReadHealthDataHistory",
  ] as const
).map((recordType) => ({ accessType: "read" as const, recordType }));

const ACTIVITY_TYPES: Partial<Record<number, ActivityType>> = {
  [ExerciseType.RUNNING]: "run",
  [ExerciseType.RUNNING_TREADMILL]: "run",
  [ExerciseType.BIKING]: "ride",
  [ExerciseType.BIKING_STATIONARY]: "ride",
  [ExerciseType.WALKING]: "walk",
  [ExerciseType.HIKING]: "walk",
};

interface Interval {
  startTime: string;
  endTime: string;
}

const ensureInitialized = memoizeTask(() => initialize());

async function runQuery<Result>(query: () => Promise<Result>): Promise<Result> {
  await ensureInitialized();
  return query().catch((error: Error & { code?: string }) => {
    throw error.code === "PERMISSION_ERROR"
      ? new HealthAccessError(error.message)
      : error;
  });
}

function getDurationSec({ startTime, endTime }: Interval): number {
  return (Date.parse(endTime) - Date.parse(startTime)) / 1000;
}

/** The library types a route's lengths as `{value, unit}`, but its native code returns `{inMeters}`, with 0 for unknown. */
function getMeters(length: object | undefined): number {
  return length && "inMeters" in length ? Number(length.inMeters) : 0;
}

async function readFixes(sessionId: string): Promise<LocationFix[]> {
  const { exerciseRoute } = await readRecord("ExerciseSession", sessionId);
  return (exerciseRoute?.route ?? []).map((location) => ({
    timeMs: Date.parse(location.time),
    lat: location.latitude,
    lng: location.longitude,
    accuracyM: getMeters(location.horizontalAccuracy),
    altM: getMeters(location.altitude) || null,
    speedMps: null,
    headingDeg: null,
  }));
}

/** A session holds no totals. They are separate records, of which only the session's own app's count. */
async function readTotals(
  interval: Interval,
  dataOrigin: string | undefined,
): Promise<Pick<HealthWorkoutDetails, "distanceM" | "climbM">> {
  const request = {
    timeRangeFilter: { operator: "between" as const, ...interval },
    dataOriginFilter: dataOrigin ? [dataOrigin] : [],
  };
  const [distance, climb] = await Promise.all([
    aggregateRecord({ ...request, recordType: "Distance" }),
    aggregateRecord({ ...request, recordType: "ElevationGained" }).catch(
      (error: { code?: string }) => {
        if (error.code !== "PERMISSION_ERROR") throw error;
      },
    ),
  ]);
  return {
    distanceM: distance.DISTANCE.inMeters,
    climbM: climb?.ELEVATION_GAINED_TOTAL.inMeters ?? 0,
  };
}

function convertSession(
  session: RecordResult<"ExerciseSession">,
): ListedWorkout | [] {
  const { startTime, endTime, startZoneOffset, segments = [] } = session;
  const { id, dataOrigin } = session.metadata ?? {};
  const type = ACTIVITY_TYPES[session.exerciseType];
  if (!type || !id) return [];
  // The route is read again on demand, so that a long list does not hold every route in memory.
  const hasRoute = Boolean(session.exerciseRoute?.route.length);
  const pauses = segments.filter(
    ({ segmentType }) => segmentType === ExerciseSegmentType.PAUSE,
  );
  const movingSec =
    pauses.length > 0
      ? getDurationSec(session) - getSum(pauses.map(getDurationSec))
      : 0;
  return {
    externalId: id,
    type,
    name: session.title ?? null,
    startMs: Date.parse(startTime),
    endMs: Date.parse(endTime),
    utcOffsetMin: startZoneOffset
      ? Math.round(startZoneOffset.totalSeconds / 60)
      : null,
    readDetails: () =>
      runQuery(async () => ({
        ...(await readTotals({ startTime, endTime }, dataOrigin)),
        movingSec,
        kcal: 0,
        fixes: hasRoute ? await readFixes(id) : [],
      })),
  };
}

function convertSeries({
  samples,
}: RecordResult<"HeartRate">): HeartRateSample[] {
  return samples.map(({ time, beatsPerMinute }) => ({
    timeMs: Date.parse(time),
    bpm: beatsPerMinute,
  }));
}

function formatInstant(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

export const healthConnectStore: HealthStore = {
  name: "Health Connect",
  isAvailable: async () =>
    (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE,
  openAccessSettings: async () => openHealthConnectSettings(),

  async requestAccess() {
    const granted = await runQuery(() =>
      requestPermission(
        READ_PERMISSIONS as Parameters<typeof requestPermission>[0],
      ),
    );
    return granted.some(({ recordType }) => recordType === "ExerciseSession");
  },

  async readWorkouts(sinceMs, cursor) {
    const { records, pageToken } = await runQuery(() =>
      readRecords("ExerciseSession", {
        timeRangeFilter: {
          operator: "after",
          startTime: formatInstant(sinceMs),
        },
        pageSize: SESSION_PAGE_SIZE,
        pageToken: cursor ?? undefined,
      }),
    );
    // The last page's token is null or, on some Android versions, empty.
    return {
      workouts: records.flatMap(convertSession),
      nextCursor: pageToken || null,
    };
  },

  async readHeartRates(fromMs, toMs) {
    const timeRangeFilter = {
      operator: "between" as const,
      startTime: formatInstant(fromMs - HEART_RATE_SERIES_MARGIN_MS),
      endTime: formatInstant(toMs + 1),
    };
    const series: HeartRateSample[][] = [];
    let pageToken: string | undefined;
    do {
      const options = { timeRangeFilter, pageToken };
      const page = await runQuery(() => readRecords("HeartRate", options));
      series.push(...page.records.map(convertSeries));
      pageToken = page.pageToken;
    } while (pageToken);
    return series
      .flat()
      .filter(({ timeMs }) => timeMs >= fromMs && timeMs <= toMs);
  },

  async readLatestHeartRate(sinceMs) {
    const { records } = await runQuery(() =>
      readRecords("HeartRate", {
        timeRangeFilter: {
          operator: "after",
          startTime: formatInstant(sinceMs),
        },
        ascendingOrder: false,
        pageSize: 1,
      }),
    );
    const [sample] = records
      .flatMap(convertSeries)
      .sort((a, b) => b.timeMs - a.timeMs);
    const device = records[0]?.metadata?.device;
    return sample
      ? { ...sample, sourceName: device?.model || device?.manufacturer || null }
      : null;
  },
};
