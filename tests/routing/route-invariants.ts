/** Checks a route against the ways that a random town was generated from, without the graph. */
import assert from "node:assert/strict";
import {
  ELEVATION_SPACING_M,
  getClimbM,
  getElevationSampleCount,
} from "@roundway/core/elevation/profile";
import {
  getAngleDeltaDeg,
  getBearingDeg,
  getDistanceM,
} from "@roundway/core/geo/coordinates";
import { getPositionAt, measureLine } from "@roundway/core/geo/measured-line";
import { decodePolyline } from "@roundway/core/geo/polyline";
import { getSum } from "@roundway/core/math/numbers";
import { routeSchema } from "@roundway/core/schemas/route";
import { projectOnSegment } from "@roundway/routing/planar/lines";
import { getTownElevationM } from "./random-town";
import { toPoint } from "./test-graph";

const ROUNDING_M = 2;

function assertClose(actual, expected, tolerance, name) {
  assert.ok(
    Math.abs(actual - expected) <= tolerance,
    `${name} is ${actual}, expected ${expected} ± ${tolerance}`,
  );
}

/** Returns whether each segment of the line lies on a way that is open in its direction. */
function isLegal(town, { positions }, activity) {
  const points = positions.map(toPoint);
  return points.slice(1).every((to, index) => {
    const node = town.findNode(to);
    if (node.isLocked && node.distanceM < ROUNDING_M) return false;
    return node.segments.some((segment) => {
      const ends = segment.nodes.flatMap((name) => town.points[name]);
      const [start, end] = [points[index], to].map((point) =>
        projectOnSegment(ends, 0, ...point),
      );
      const [isForwardOpen, isBackwardOpen] =
        activity === "ride" ? segment.ride : segment.foot;
      const isOpen =
        (isForwardOpen && end.fraction >= start.fraction) ||
        (isBackwardOpen && end.fraction <= start.fraction);
      return isOpen && Math.max(start.distanceM, end.distanceM) < ROUNDING_M;
    });
  });
}

function assertManeuvers(town, line, maneuvers) {
  const { positions, distancesM, lengthM } = line;
  maneuvers.forEach((maneuver, index) => {
    assert.equal(maneuver.index, index);
    assert.equal(maneuver.action === "arrive", index === maneuvers.length - 1);
    assert.ok(
      maneuver.distanceFromStartM >=
        (maneuvers[index - 1]?.distanceFromStartM ?? 0),
    );
    assertClose(
      getDistanceM(maneuver, getPositionAt(line, maneuver.distanceFromStartM)),
      0,
      ROUNDING_M,
      "maneuver offset",
    );
    if (["arrive", "uturn"].includes(maneuver.action)) return;
    const node = town.findNode(toPoint(maneuver));
    assert.ok(
      node.distanceM < ROUNDING_M && node.segments.length > 2,
      `maneuver ${index} is at no junction`,
    );
  });
  assertClose(
    maneuvers.at(-1).distanceFromStartM,
    lengthM,
    1,
    "arrival distance",
  );

  const uturnDistancesM = maneuvers
    .filter(({ action }) => action === "uturn")
    .map(({ distanceFromStartM }) => distanceFromStartM);
  for (let index = 1; index < positions.length - 1; index++) {
    const [previous, position, next] = positions.slice(index - 1, index + 2);
    const turnDeg = getAngleDeltaDeg(
      getBearingDeg(previous, position),
      getBearingDeg(position, next),
    );
    const node = town.findNode(toPoint(position));
    const isAtJunction = node.distanceM < 1 && node.segments.length > 2;
    const hasReliableAngle =
      distancesM[index] - distancesM[index - 1] > 10 &&
      distancesM[index + 1] - distancesM[index] > 10;
    const isNearUturn = uturnDistancesM.some(
      (distanceM) => Math.abs(distanceM - distancesM[index]) < 20,
    );
    if (
      Math.abs(turnDeg) < 55 ||
      !isAtJunction ||
      !hasReliableAngle ||
      isNearUturn
    ) {
      continue;
    }
    const maneuver = maneuvers.find(
      ({ distanceFromStartM }) =>
        Math.abs(distanceFromStartM - distancesM[index]) <= 1,
    );
    assert.equal(
      maneuver?.action,
      turnDeg < 0 ? "left" : "right",
      `the turn at ${distancesM[index]} m lacks its maneuver`,
    );
  }
}

function assertElevations(line, { actualKm, elevations, climbM }) {
  assert.equal(elevations.length, getElevationSampleCount(actualKm * 1000));
  elevations.forEach((elevationM, index) => {
    const point = toPoint(getPositionAt(line, index * ELEVATION_SPACING_M));
    assertClose(
      elevationM,
      getTownElevationM(...point),
      0.2,
      `elevations[${index}]`,
    );
  });
  assertClose(climbM, getClimbM(elevations), 0.5, "climbM");
}

export function assertValidRoute(town, route) {
  assert.deepEqual(routeSchema.parse(route), route);
  const line = measureLine(decodePolyline(route.polyline));
  const start = { lat: route.startLat, lng: route.startLng };
  assert.equal(
    getDistanceM(line.positions[0], start) +
      getDistanceM(line.positions.at(-1), start),
    0,
    "the line is not closed at its start",
  );
  assertClose(route.actualKm * 1000, line.lengthM, 0.51, "actualKm in metres");
  assertClose(route.actualKm / route.targetKm, 1, 0.1, "actualKm / targetKm");
  assertClose(
    getSum(Object.values(route.composition.wayTypeShares)),
    1,
    0.001,
    "the sum of wayTypeShares",
  );
  assert.ok(
    isLegal(town, line, route.activity),
    "the line leaves the open ways",
  );
  assertElevations(line, route);
  assertManeuvers(town, line, route.maneuvers);
  for (const waypoint of route.waypoints) {
    assert.ok(
      line.positions.some(
        (position) => getDistanceM(position, waypoint) < 2 * ROUNDING_M,
      ),
      "the line misses a waypoint",
    );
  }

  const reversedLine = measureLine(line.positions.toReversed());
  assert.equal(
    route.reverseManeuvers !== null,
    isLegal(town, reversedLine, route.activity),
  );
  if (route.reverseManeuvers) {
    assertManeuvers(town, reversedLine, route.reverseManeuvers);
  }
}
