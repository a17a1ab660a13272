import { offsetPosition, type LatLng } from "@roundway/core/geo/coordinates";
import type { MeasuredLine } from "@roundway/core/geo/measured-line";
import { clamp } from "@roundway/core/math/numbers";
import type { ActivityType } from "@roundway/core/schemas/fields";
import type { LocationFix } from "@roundway/core/schemas/location-fix";
import {
  getGuidance,
  getWorkoutStatus,
} from "@roundway/core/workout/selectors";
import type { WorkoutState } from "@roundway/core/workout/state";
import { MovementSimulator } from "../simulation/movement-simulator";

export interface MotionControls {
  /** `leave` moves off the line step by step, and `jump` at once. */
  motion: "follow" | "leave" | "jump" | "stop";
  /** `null` selects a pace that varies around a typical one for the activity. */
  paceSecPerKm: number | null;
}

const TYPICAL_PACES_SEC_PER_KM: Record<ActivityType, number> = {
  run: 340,
  ride: 160,
  walk: 700,
};
const OFF_ROUTE_OFFSET_M = 50;
const MAX_LATERAL_SHARE = 0.9;
const WANDER_STEP_M = 25;
const WANDER_STEP_COUNT = 180;

function getNaturalPace(activity: ActivityType, distanceM: number): number {
  const variation =
    0.06 * Math.sin(distanceM / 620) + 0.025 * Math.sin(distanceM / 110);
  return TYPICAL_PACES_SEC_PER_KM[activity] * (1 + variation);
}

/** Returns a closed, winding line through `origin`. */
function createWanderLoop(origin: LatLng): LatLng[] {
  const positions = [origin];
  for (let index = 1; index < WANDER_STEP_COUNT; index++) {
    const share = index / WANDER_STEP_COUNT;
    const bearingDeg = 360 * share + 50 * Math.sin(10 * Math.PI * share);
    positions.push(
      offsetPosition(positions[index - 1], bearingDeg, WANDER_STEP_M),
    );
  }
  return [...positions, origin];
}

/** Follows a workout's guidance, or wanders if the workout has no route. */
export class SimulatedAthlete {
  private simulator: MovementSimulator | null = null;
  private guidanceLine: MeasuredLine | undefined;

  constructor(private readonly origin: LatLng) {}

  /** Returns the fix one second later. The first call returns the initial position. */
  takeStep(
    state: WorkoutState,
    { motion, paceSecPerKm }: MotionControls,
  ): LocationFix {
    const guidance = getGuidance(state);
    const isFirstStep = !this.simulator;
    if (!this.simulator || guidance?.line !== this.guidanceLine) {
      this.guidanceLine = guidance?.line;
      this.simulator = new MovementSimulator({
        positions: guidance?.line.positions ?? createWanderLoop(this.origin),
        startTimeMs: 0,
        speedMps: 0,
      });
      this.simulator.distanceM = guidance?.progressM ?? 0;
    }
    const { simulator } = this;
    if (!guidance && simulator.isAtEnd) simulator.distanceM = 0;
    const isStanding =
      motion === "stop" || getWorkoutStatus(state) === "paused";
    const stepM = isStanding
      ? 0
      : 1000 /
        (paceSecPerKm ??
          getNaturalPace(state.start.activity, simulator.distanceM));
    if (motion === "jump") simulator.lateralOffsetM = OFF_ROUTE_OFFSET_M;
    const lateralStepM = clamp(
      (motion === "follow" ? 0 : OFF_ROUTE_OFFSET_M) - simulator.lateralOffsetM,
      -MAX_LATERAL_SHARE * stepM,
      MAX_LATERAL_SHARE * stepM,
    );
    simulator.lateralOffsetM += lateralStepM;
    simulator.speedMps = Math.sqrt(stepM ** 2 - lateralStepM ** 2);
    return isFirstStep ? simulator.getFix() : simulator.advance(1)[0];
  }
}
