import { randomUUID } from "node:crypto";
import { getElevationSampleCount } from "@roundway/core/elevation/profile";
import { encodePolyline } from "@roundway/core/geo/polyline";
import { createRandomSource } from "@roundway/core/math/random";
import { activitySchema, type Activity } from "@roundway/core/schemas/activity";
import { goalSchema, type Goal } from "@roundway/core/schemas/goal";
import {
  plannedWorkoutSchema,
  type PlannedWorkout,
} from "@roundway/core/schemas/planned-workout";
import { routeSchema, type Route } from "@roundway/core/schemas/route";
import { trackChunkSchema } from "@roundway/core/schemas/track";

const START_TIME = "2025-03-01T08:00:00.000Z";
const START = { lat: 47.5, lng: 8.5 };

function createRandomWalk(pointCount: number, stepDeg: number) {
  const random = createRandomSource(pointCount);
  let { lat, lng } = START;
  return Array.from({ length: pointCount }, () => ({
    lat: (lat += (random() - 0.5) * stepDeg),
    lng: (lng += (random() - 0.5) * stepDeg),
  }));
}

/** A valid record, as large as a real route of `actualKm`. Its geometry is a random walk. */
export function createRouteRecord(overrides: Partial<Route> = {}) {
  const { actualKm = 5 } = overrides;
  const sampleCount = getElevationSampleCount(actualKm * 1000);
  const turns = createRandomWalk(Math.ceil(actualKm * 5), 0.004);
  const maneuvers = turns.map((position, index) => ({
    ...position,
    index,
    distanceFromStartM: index * 200,
    instruction: `Turn left onto Street ${index}`,
    streetName: `Street ${index}`,
    action: "left",
  }));
  return routeSchema.parse({
    id: randomUUID(),
    updatedAt: START_TIME,
    createdAt: START_TIME,
    name: "River loop",
    mode: "auto",
    activity: "run",
    startLat: START.lat,
    startLng: START.lng,
    targetKm: actualKm,
    actualKm,
    polyline: encodePolyline(createRandomWalk(sampleCount, 0.0006)),
    elevations: Array.from(
      { length: sampleCount },
      (_, index) => Math.round(4000 + 300 * Math.sin(index / 20)) / 10,
    ),
    climbM: 60,
    maxGradePct: 6,
    maneuvers,
    reverseManeuvers: maneuvers,
    saved: true,
    ...overrides,
  });
}

export function createActivityRecord(overrides: Partial<Activity> = {}) {
  return activitySchema.parse({
    id: randomUUID(),
    updatedAt: START_TIME,
    type: "run",
    state: "finished",
    startedAt: START_TIME,
    endedAt: "2025-03-01T08:30:00.000Z",
    movingSec: 1800,
    distanceM: 5000,
    climbM: 60,
    avgSpeedMps: 2.78,
    maxSpeedMps: 4,
    kcal: 350,
    source: "app",
    previewPolyline: encodePolyline(createRandomWalk(100, 0.002)),
    ...overrides,
  });
}

export function createGoalRecord(overrides: Partial<Goal> = {}) {
  return goalSchema.parse({
    id: randomUUID(),
    updatedAt: START_TIME,
    kind: "distance",
    period: "week",
    target: 10,
    active: true,
    ...overrides,
  });
}

export function createPlannedWorkoutRecord(
  overrides: Partial<PlannedWorkout> = {},
) {
  return plannedWorkoutSchema.parse({
    id: randomUUID(),
    updatedAt: START_TIME,
    date: "2025-03-02",
    activity: "run",
    done: false,
    ...overrides,
  });
}

export function createTrackChunk(pointCount: number) {
  const random = createRandomSource(pointCount);
  return trackChunkSchema.parse({
    points: createRandomWalk(pointCount, 0.00006).map((position, index) => ({
      ...position,
      t: new Date(Date.parse(START_TIME) + index * 1000).toISOString(),
      altM: Math.round(4000 + random() * 50) / 10,
      speedMps: Math.round(250 + random() * 50) / 100,
      hr: Math.round(140 + random() * 20),
      accuracyM: 5,
      distanceM: index * 2.75,
      movingSec: index,
    })),
  });
}

/** The record factory of each synced resource, by path. */
export const RECORD_FACTORIES = {
  "/routes": createRouteRecord,
  "/activities": createActivityRecord,
  "/goals": createGoalRecord,
  "/planned-workouts": createPlannedWorkoutRecord,
};
