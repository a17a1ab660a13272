import { roundTo } from "@roundway/core/math/numbers";
import {
  type RouteComposition,
  WAY_TYPES,
  type WayType,
} from "@roundway/core/schemas/route";
import {
  getRoadClass,
  GREEN,
  isMajorRoad,
  isUnpaved,
  LIT,
  RoadClass,
} from "../profiles/attributes";
import type { TracedPath } from "./traced-path";

const SHARE_DECIMAL_COUNT = 4;

function getWayType(attributes: number): WayType {
  switch (getRoadClass(attributes)) {
    case RoadClass.Path:
    case RoadClass.Footway:
    case RoadClass.Pedestrian:
    case RoadClass.Track:
      return "path";
    case RoadClass.Cycleway:
      return "cycleway";
    case RoadClass.Steps:
      return "steps";
    default:
      return isMajorRoad(attributes) ? "majorRoad" : "street";
  }
}

export function measureComposition({
  graph,
  spans,
  spanStartsM,
  line,
}: TracedPath): RouteComposition {
  const wayTypeShares = {
    path: 0,
    cycleway: 0,
    street: 0,
    majorRoad: 0,
    steps: 0,
  };
  let greenShare = 0;
  let unpavedShare = 0;
  let litShare = 0;
  for (let index = 0; index < spans.length; index++) {
    const attributes = graph.edgeAttributes[spans[index].arc >> 1];
    const share = (spanStartsM[index + 1] - spanStartsM[index]) / line.lengthM;
    wayTypeShares[getWayType(attributes)] += share;
    if (attributes & GREEN) greenShare += share;
    if (attributes & LIT) litShare += share;
    if (isUnpaved(attributes)) unpavedShare += share;
  }
  for (const wayType of WAY_TYPES) {
    wayTypeShares[wayType] = roundTo(
      wayTypeShares[wayType],
      SHARE_DECIMAL_COUNT,
    );
  }
  return {
    greenShare: roundTo(greenShare, SHARE_DECIMAL_COUNT),
    unpavedShare: roundTo(unpavedShare, SHARE_DECIMAL_COUNT),
    litShare: roundTo(litShare, SHARE_DECIMAL_COUNT),
    wayTypeShares,
  };
}
