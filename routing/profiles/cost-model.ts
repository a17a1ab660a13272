import {
  type RoutePreferences,
  routePreferencesSchema,
} from "@roundway/core/schemas/build-request";
import type { ActivityType } from "@roundway/core/schemas/fields";
import type { Graph } from "../graph/graph";
import { convertHeadingToDeg, HEADING_COUNT } from "../graph/heading";
import {
  COST_FACTOR_MASK,
  ENDS_AT_MAJOR_ROAD,
  getProfile,
  isUnpaved,
  type Profile,
  STARTS_AT_MAJOR_ROAD,
} from "./attributes";
import { getCostFactor } from "./cost-factors";

const DEFAULT_PREFERENCES = routePreferencesSchema.parse({});

/** Costs are in metres of park path. */
const RIGHT_ANGLE_TURN_COSTS: Record<ActivityType, number> = {
  run: 75,
  walk: 55,
  ride: 130,
};
const MAJOR_ROAD_CROSSING_COSTS: Record<ActivityType, number> = {
  run: 50,
  walk: 30,
  ride: 50,
};
/** A bend needs no decision, so it costs less than a turn. */
const BEND_COST_RATIO = 0.7;
const FREE_TURN_DEG = 20;
/** A sharper turn is a U-turn onto a parallel way. */
const MAX_TURN_DEG = 160;
const UTURN_COST_RATIO = 6;

/** Without a hill preference, only the elevation change beyond this grade has a cost. */
const STEEP_GRADE = 0.08;
const STEEP_COSTS_PER_ELEVATION_M: Record<ActivityType, number> = {
  run: 4,
  walk: 2,
  ride: 20,
};
/** On a steeper unpaved way a bicycle has to be pushed, whatever the hill preference. */
const MAX_RIDEABLE_GRADE = 0.2;
const UNRIDEABLE_COST_PER_M = 10;
const FLAT_COST_PER_ELEVATION_M = 40;
/** Under "hilly", a level edge costs this much more than one with `HILLY_GRADE`. */
const HILLY_LEVEL_SURCHARGE = 1.2;
const HILLY_GRADE = 0.08;

function buildTurnCosts(activity: ActivityType): Float32Array {
  return Float32Array.from({ length: HEADING_COUNT }, (_, turn) => {
    const turnDeg = Math.abs(convertHeadingToDeg(turn));
    const ratio =
      turnDeg > MAX_TURN_DEG
        ? UTURN_COST_RATIO
        : Math.max(0, turnDeg - FREE_TURN_DEG) / (90 - FREE_TURN_DEG);
    return RIGHT_ANGLE_TURN_COSTS[activity] * ratio;
  });
}

/** The costs of edges and turns for one request. Both directions of an edge cost the same. */
export class CostModel {
  readonly profile: Profile;
  /** Indexed by the result of `getTurn`. */
  readonly turnCosts: Float32Array;
  /** Memoized cost factors by attributes; 0 is not yet computed. */
  private readonly factors = new Float32Array(COST_FACTOR_MASK + 1);

  constructor(
    readonly graph: Graph,
    private readonly activity: ActivityType,
    private readonly preferences: RoutePreferences = DEFAULT_PREFERENCES,
    private readonly comfortWeight = 1,
  ) {
    this.profile = getProfile(activity);
    this.turnCosts = buildTurnCosts(activity).map(
      (cost) => cost * comfortWeight,
    );
  }

  /** `comfortWeight` scales every cost other than distance; 0 gives shortest paths. */
  withComfortWeight(comfortWeight: number): CostModel {
    return new CostModel(
      this.graph,
      this.activity,
      this.preferences,
      comfortWeight,
    );
  }

  getEdgeCost(edge: number): number {
    const { graph, activity } = this;
    const attributes = graph.edgeAttributes[edge];
    const lengthM = graph.edgeLengthsM[edge];
    const factorIndex = attributes & COST_FACTOR_MASK;
    this.factors[factorIndex] ||= getCostFactor(
      attributes,
      activity,
      this.preferences,
    );
    let cost =
      lengthM * this.factors[factorIndex] + this.getHillCost(edge, lengthM);
    if (graph.edgeBendCounts[edge] > 0) {
      cost +=
        graph.edgeBendCounts[edge] *
        BEND_COST_RATIO *
        RIGHT_ANGLE_TURN_COSTS[activity];
    }
    if (attributes & STARTS_AT_MAJOR_ROAD) {
      cost += MAJOR_ROAD_CROSSING_COSTS[activity] / 2;
    }
    if (attributes & ENDS_AT_MAJOR_ROAD) {
      cost += MAJOR_ROAD_CROSSING_COSTS[activity] / 2;
    }
    if (
      activity === "ride" &&
      isUnpaved(attributes) &&
      graph.edgeElevationChangesM[edge] > MAX_RIDEABLE_GRADE * lengthM
    ) {
      cost += UNRIDEABLE_COST_PER_M * lengthM;
    }
    return lengthM + (cost - lengthM) * this.comfortWeight;
  }

  private getHillCost(edge: number, lengthM: number): number {
    const { hills } = this.preferences;
    const changeM = this.graph.edgeElevationChangesM[edge];
    if (hills === "any") {
      return (
        STEEP_COSTS_PER_ELEVATION_M[this.activity] *
        Math.max(0, changeM - STEEP_GRADE * lengthM)
      );
    }
    return hills === "flat"
      ? changeM * FLAT_COST_PER_ELEVATION_M
      : HILLY_LEVEL_SURCHARGE * Math.max(0, lengthM - changeM / HILLY_GRADE);
  }
}
