import { tzOffset } from "@date-fns/tz";
import {
  isHealthDataAvailableAsync,
  queryQuantitySamples,
  queryWorkoutSamplesWithAnchor,
  requestAuthorization,
  WorkoutActivityType,
  type WorkoutProxyTyped,
} from "@kingstinct/react-native-healthkit";
import type { HealthWorkoutDetails } from "@roundway/core/health/import-workout";
import type { ActivityType } from "@roundway/core/schemas/fields";
import { Linking } from "react-native";
import type { HealthStore, ListedWorkout } from "../health-store";

const HEART_RATE = "HKQuantityTypeIdentifierHeartRate";
const HEART_RATE_UNIT = "count/min";
const WORKOUT_PAGE_SIZE = 500;
const NO_LIMIT = 0;

const ACTIVITY_TYPES: Partial<Record<WorkoutActivityType, ActivityType>> = {
  [WorkoutActivityType.running]: "run",
  [WorkoutActivityType.cycling]: "ride",
  [WorkoutActivityType.handCycling]: "ride",
  [WorkoutActivityType.walking]: "walk",
  [WorkoutActivityType.hiking]: "walk",
};

/** The library converts these quantities to seconds, metres and kilocalories. */
async function readDetails(
  workout: WorkoutProxyTyped,
): Promise<HealthWorkoutDetails> {
  const routes = await workout.getWorkoutRoutes();
  return {
    movingSec: workout.duration.quantity,
    distanceM: workout.totalDistance?.quantity ?? 0,
    climbM: workout.metadata.HKElevationAscended?.quantity ?? 0,
    kcal: workout.totalEnergyBurned?.quantity ?? 0,
    // Core Location marks an invalid value with a negative accuracy, speed or course.
    fixes: routes
      .flatMap(({ locations }) => locations)
      .filter(({ horizontalAccuracy }) => horizontalAccuracy >= 0)
      .map((location) => ({
        timeMs: location.date.getTime(),
        lat: location.latitude,
        lng: location.longitude,
        accuracyM: location.horizontalAccuracy,
        altM: location.verticalAccuracy < 0 ? null : location.altitude,
        speedMps: location.speed < 0 ? null : location.speed,
        headingDeg: location.course < 0 ? null : location.course,
      })),
  };
}

function convertWorkout(workout: WorkoutProxyTyped): ListedWorkout | [] {
  const type = ACTIVITY_TYPES[workout.workoutActivityType];
  if (!type) return [];
  const timeZone = workout.metadata.HKTimeZone;
  const utcOffsetMin = timeZone ? tzOffset(timeZone, workout.startDate) : NaN;
  return {
    externalId: workout.uuid,
    type,
    name: null,
    startMs: workout.startDate.getTime(),
    endMs: workout.endDate.getTime(),
    utcOffsetMin: Number.isInteger(utcOffsetMin) ? utcOffsetMin : null,
    readDetails: () => readDetails(workout),
  };
}

export const healthKitStore: HealthStore = {
  name: "Apple Health",
  isAvailable: () => isHealthDataAvailableAsync(),
  // HealthKit never discloses a refusal to read: the request succeeds and queries return nothing.
  requestAccess: () =>
    requestAuthorization({
      toRead: [
        "HKWorkoutTypeIdentifier",
        "HKWorkoutRouteTypeIdentifier",
        HEART_RATE,
      ],
    }),
  openAccessSettings: () => Linking.openURL("x-apple-health://"),

  async readWorkouts(sinceMs, cursor) {
    const { workouts, deletedSamples, newAnchor } =
      await queryWorkoutSamplesWithAnchor({
        filter: { date: { startDate: new Date(sinceMs) } },
        limit: WORKOUT_PAGE_SIZE,
        anchor: cursor ?? undefined,
      });
    // Deletions count towards the limit, so only an empty reply marks the end.
    const isLastPage = workouts.length + deletedSamples.length === 0;
    return {
      workouts: workouts.flatMap(convertWorkout),
      nextCursor: isLastPage ? null : newAnchor,
    };
  },

  async readHeartRates(fromMs, toMs) {
    const samples = await queryQuantitySamples(HEART_RATE, {
      filter: {
        date: { startDate: new Date(fromMs), endDate: new Date(toMs) },
      },
      limit: NO_LIMIT,
      unit: HEART_RATE_UNIT,
    });
    return samples.map(({ startDate, quantity }) => ({
      timeMs: startDate.getTime(),
      bpm: quantity,
    }));
  },

  async readLatestHeartRate(sinceMs) {
    const [sample] = await queryQuantitySamples(HEART_RATE, {
      filter: { date: { startDate: new Date(sinceMs) } },
      limit: 1,
      ascending: false,
      unit: HEART_RATE_UNIT,
    });
    return sample
      ? {
          timeMs: sample.startDate.getTime(),
          bpm: sample.quantity,
          sourceName: sample.device?.name ?? sample.sourceRevision.source.name,
        }
      : null;
  },
};
