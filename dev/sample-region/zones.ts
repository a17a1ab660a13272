import { getLengthM, getPolarPoint, type Point } from "./plane";
import { RIVER_Y, sampleNoise } from "./terrain";

export type Zone =
  "oldTown" | "terraces" | "suburb" | "village" | "wood" | "farmland";

/** The main roads, counter-clockwise from east, and the villages along them by distance in metres. */
export const RADIAL_ROADS = [
  {
    angleDeg: 35,
    name: "Ravenscar Road",
    highway: "primary",
    villages: { Thornby: 5200, "Long Marston": 10_800, Ravenscar: 19_200 },
  },
  {
    angleDeg: 88,
    name: "Highfield Road",
    highway: "secondary",
    villages: { Highfield: 4700, "Cold Ashby": 9600 },
  },
  {
    angleDeg: 147,
    name: "Wexcombe Road",
    highway: "secondary",
    villages: { Wexcombe: 5600, Elmstead: 10_200 },
  },
  {
    angleDeg: 218,
    name: "Saltley Road",
    highway: "primary",
    villages: { Saltley: 5000, "Nether Stowe": 10_400 },
  },
  {
    angleDeg: 272,
    name: "Bridge Road",
    highway: "secondary",
    villages: { Oakhanger: 6100 },
  },
  {
    angleDeg: 322,
    name: "Fenwick Road",
    highway: "secondary",
    villages: { Fenwick: 5400, "Little Hadley": 11_300 },
  },
];

export const VILLAGES = RADIAL_ROADS.flatMap(({ angleDeg, villages }) =>
  Object.entries(villages).map(([name, distanceM]) => ({
    name,
    point: getPolarPoint(angleDeg, distanceM),
  })),
);

const VILLAGE_RADIUS_M = 380;

export function getZone(point: Point): Zone {
  const distanceM = Math.hypot(...point);
  if (distanceM < 400) return "oldTown";
  const irregularDistanceM =
    distanceM * (1 + 0.22 * sampleNoise(point, 1100, 6));
  if (irregularDistanceM < 1050) return "terraces";
  if (irregularDistanceM < 2350) return "suburb";
  if (
    VILLAGES.some(
      (village) => getLengthM([point, village.point]) < VILLAGE_RADIUS_M,
    )
  )
    return "village";
  const isFloodplain = Math.abs(point[1] - RIVER_Y) < 500;
  const woodNoise =
    sampleNoise(point, 2300, 7) + 0.45 * sampleNoise(point, 700, 8);
  return !isFloodplain && woodNoise > 0.3 ? "wood" : "farmland";
}

export function isRural(zone: Zone): boolean {
  return zone === "wood" || zone === "farmland";
}
