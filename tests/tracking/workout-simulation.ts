import {
  ELEVATION_SPACING_M,
  getClimbM,
  getElevationSampleCount,
} from "@roundway/core/elevation/profile";
import {
  getAngleDeltaDeg,
  getBearingDeg,
  offsetPosition,
} from "@roundway/core/geo/coordinates";
import { measureLine } from "@roundway/core/geo/measured-line";
import { encodePolyline } from "@roundway/core/geo/polyline";
import { DEFAULT_COACH_SETTINGS } from "@roundway/core/schemas/coach-settings";
import { routeSchema } from "@roundway/core/schemas/route";
import { reduceWorkout, startWorkout } from "@roundway/core/workout/reducer";
import {
  getGuidance,
  getWorkoutMetrics,
  getWorkoutStatus,
} from "@roundway/core/workout/selectors";
import { createActivityRecord } from "@roundway/core/workout/to-activity";
import { MovementSimulator } from "@/dev/simulation/movement-simulator";

export const START_TIME_MS = Date.UTC(2026, 4, 1, 7);
const ORIGIN = { lat: 49.4, lng: 8.7 };

export function toPosition([eastM, northM]) {
  return {
    lat: offsetPosition(ORIGIN, 0, northM).lat,
    lng: offsetPosition(ORIGIN, 90, eastM).lng,
  };
}

/** Parses vertices written as "east,north east,north", in metres from the origin. */
function parsePath(path) {
  return path
    .split(" ")
    .map((vertex) => toPosition(vertex.split(",").map(Number)));
}

function createManeuvers(positions) {
  const { distancesM } = measureLine(positions);
  return positions.slice(1).map((position, index) => {
    const next = positions[index + 2];
    const angleDeg =
      next &&
      getAngleDeltaDeg(
        getBearingDeg(positions[index], position),
        getBearingDeg(position, next),
      );
    const side = angleDeg > 0 ? "right" : "left";
    const action = !next ? "arrive" : Math.abs(angleDeg) > 170 ? "uturn" : side;
    return {
      ...position,
      index,
      action,
      instruction: action,
      streetName: `Street ${index}`,
      distanceFromStartM: distancesM[index + 1],
    };
  });
}

/** Creates a route with a maneuver at each vertex of `path`. */
export function createRoute(
  path,
  { activity = "run", getElevationM = () => 100 } = {},
) {
  const positions = parsePath(path);
  const { lengthM } = measureLine(positions);
  const elevations = Array.from(
    { length: getElevationSampleCount(lengthM) },
    (_, index) => getElevationM(Math.min(index * ELEVATION_SPACING_M, lengthM)),
  );
  return routeSchema.parse({
    id: crypto.randomUUID(),
    name: "Test loop",
    mode: "auto",
    activity,
    startLat: positions[0].lat,
    startLng: positions[0].lng,
    targetKm: lengthM / 1000,
    actualKm: lengthM / 1000,
    polyline: encodePolyline(positions),
    elevations,
    climbM: getClimbM(elevations),
    maxGradePct: 0,
    maneuvers: createManeuvers(positions),
    reverseManeuvers:
      activity === "ride" ? null : createManeuvers(positions.toReversed()),
    createdAt: new Date(START_TIME_MS).toISOString(),
    saved: true,
  });
}

/** Moves along `path`, feeds the workout reducer, and logs its events and prompts. */
export class WorkoutSimulation {
  constructor({
    path = "0,0 0,200000",
    route = null,
    activity = "run",
    speedMps = 3,
    autoPause = true,
    coach = {},
    ...movementOptions
  } = {}) {
    this.simulator = new MovementSimulator({
      positions: parsePath(path),
      startTimeMs: START_TIME_MS,
      speedMps,
      ...movementOptions,
    });
    const start = {
      type: "start",
      timeMs: START_TIME_MS,
      activityId: crypto.randomUUID(),
      activity,
      route,
      weightKg: 70,
      utcOffsetMin: 120,
      settings: {
        units: "km",
        autoPause,
        coach: { ...DEFAULT_COACH_SETTINGS, ...coach },
      },
    };
    this.journal = [start];
    this.state = startWorkout(start).state;
    /** Each prompt has `atM`, the true distance along the path at which it was given. */
    this.prompts = [];
    this.reportFix();
  }

  get metrics() {
    return getWorkoutMetrics(this.state, this.simulator.timeMs);
  }

  get status() {
    return getWorkoutStatus(this.state);
  }

  get guidance() {
    return getGuidance(this.state);
  }

  dispatchEvent(type, fields = {}) {
    const event = { type, timeMs: this.simulator.timeMs, ...fields };
    const { state, prompts } = reduceWorkout(this.state, event);
    this.journal.push(event);
    this.state = state;
    this.prompts.push(
      ...prompts.map((prompt) => ({
        ...prompt,
        atM: this.simulator.distanceM,
      })),
    );
    return this;
  }

  reportFix(overrides = {}) {
    return this.dispatchEvent("fix", {
      fix: { ...this.simulator.getFix(), ...overrides },
    });
  }

  /** Advances with the simulator's `controls` and each fix's `overrides` applied for that time only. */
  advanceTime(durationSec, controls = {}, overrides = {}) {
    const { speedMps, lateralOffsetM, hasSignal } = this.simulator;
    Object.assign(this.simulator, controls);
    for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec++) {
      for (const fix of this.simulator.advance(1))
        this.dispatchEvent("fix", { fix: { ...fix, ...overrides } });
    }
    Object.assign(this.simulator, { speedMps, lateralOffsetM, hasSignal });
    return this;
  }

  advanceToDistance(distanceM, controls = {}) {
    while (this.simulator.distanceM < distanceM && !this.simulator.isAtEnd)
      this.advanceTime(1, controls);
    return this;
  }

  advanceToEnd() {
    return this.advanceToDistance(Infinity);
  }

  finishWorkout() {
    return createActivityRecord(this.dispatchEvent("finish").state);
  }

  getPrompts(...kinds) {
    return this.prompts.filter(({ kind }) => kinds.includes(kind));
  }

  getPromptKinds(...kinds) {
    return this.getPrompts(...kinds).map(({ kind }) => kind);
  }
}
