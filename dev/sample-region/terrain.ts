import {
  getLngScale,
  METERS_PER_DEGREE,
  type LatLng,
} from "@roundway/core/geo/coordinates";
import { clamp } from "@roundway/core/math/numbers";
import { createRandomSource } from "@roundway/core/math/random";
import { getTileNameParts } from "@roundway/routing/elevation-model/degree-tiles";
import { getLengthM, type Point } from "./plane";
import { SAMPLE_START } from "./sample-region";

/** In the plan the river is the straight line at this northing. */
export const RIVER_Y = -560;

const METERS_PER_LNG_DEGREE = METERS_PER_DEGREE * getLngScale(SAMPLE_START.lat);
const WARP_OCTAVES = [
  { wavelengthM: 3600, amplitudeM: 330 },
  { wavelengthM: 900, amplitudeM: 75 },
  { wavelengthM: 260, amplitudeM: 11 },
];
const NOISE_LATTICE = Float64Array.from(
  { length: 2 ** 14 },
  createRandomSource(1),
);
const NOISE_ROW_STRIDE = 211;
const NOISE_SEED_STRIDE = 1543;
const HGT_SIDE_LENGTH = 1201;
/** The rest of the DEM tile, far from any road, stays at 0 m. */
const TERRAIN_RADIUS_M = 25_000;

/** Where the plan put the features that the terrain has to agree with. */
export interface TerrainAnchors {
  summit: Point;
  lake: Point;
}

function smoothStep(fraction: number): number {
  const clamped = clamp(fraction, 0, 1);
  return clamped * clamped * (3 - 2 * clamped);
}

/** Returns smooth value noise in [-1, 1]. */
export function sampleNoise(
  [x, y]: Point,
  wavelengthM: number,
  seed: number,
): number {
  const column = Math.floor(x / wavelengthM);
  const row = Math.floor(y / wavelengthM);
  const eastWeight = smoothStep(x / wavelengthM - column);
  const northWeight = smoothStep(y / wavelengthM - row);
  const index = column + row * NOISE_ROW_STRIDE + seed * NOISE_SEED_STRIDE;
  const south = interpolateLattice(index, eastWeight);
  const north = interpolateLattice(index + NOISE_ROW_STRIDE, eastWeight);
  return 2 * (south + (north - south) * northWeight) - 1;
}

function interpolateLattice(index: number, weight: number): number {
  const mask = NOISE_LATTICE.length - 1;
  return (
    NOISE_LATTICE[index & mask] * (1 - weight) +
    NOISE_LATTICE[(index + 1) & mask] * weight
  );
}

function getDisplacement(point: Point): Point {
  const [x, y] = point;
  const meanderM =
    135 * Math.sin(x / 400 + 4.6) + 330 * Math.sin(x / 1900 + 2.6);
  let eastM = 0;
  let northM = meanderM * Math.exp(-(((y - RIVER_Y) / 1700) ** 2));
  for (const { wavelengthM, amplitudeM } of WARP_OCTAVES) {
    eastM += amplitudeM * sampleNoise(point, wavelengthM, 1);
    northM += amplitudeM * sampleNoise(point, wavelengthM, 2);
  }
  return [eastM, northM];
}

const START_DISPLACEMENT = getDisplacement([0, 0]);

/** Bends the plan smoothly, which curves its roads and makes the river meander. The start stays fixed. */
function warpPoint(point: Point): Point {
  const [eastM, northM] = getDisplacement(point);
  return [
    point[0] + eastM - START_DISPLACEMENT[0],
    point[1] + northM - START_DISPLACEMENT[1],
  ];
}

export function toPosition(point: Point): LatLng {
  const [x, y] = warpPoint(point);
  return {
    lat: SAMPLE_START.lat + y / METERS_PER_DEGREE,
    lng: SAMPLE_START.lng + x / METERS_PER_LNG_DEGREE,
  };
}

/** Inverts `warpPoint` by fixed-point iteration. */
function unwarpPoint(target: Point): Point {
  let point = target;
  for (let iteration = 0; iteration < 3; iteration++) {
    const [x, y] = warpPoint(point);
    point = [point[0] + target[0] - x, point[1] + target[1] - y];
  }
  return point;
}

function getElevationM(point: Point, { summit, lake }: TerrainAnchors): number {
  const riverM = 48 + point[0] / 1500;
  const valleySide = smoothStep((Math.abs(point[1] - RIVER_Y) - 100) / 3000);
  const uplandM =
    105 +
    65 * sampleNoise(point, 4200, 3) +
    28 * sampleNoise(point, 1400, 4) +
    7 * sampleNoise(point, 500, 5);
  const hillM = 62 * Math.exp(-((getLengthM([point, summit]) / 620) ** 2));
  const lakeShore = smoothStep((getLengthM([point, lake]) - 450) / 1300);
  return riverM + (valleySide * uplandM + hillM) * lakeShore;
}

/** Returns the 3″ SRTM tile that holds the town. */
export function encodeHgtTile(anchors: TerrainAnchors): {
  fileName: string;
  bytes: Buffer;
} {
  const tile = {
    south: Math.floor(SAMPLE_START.lat),
    west: Math.floor(SAMPLE_START.lng),
  };
  const bytes = Buffer.alloc(HGT_SIDE_LENGTH ** 2 * 2);
  for (let index = 0; index < HGT_SIDE_LENGTH ** 2; index++) {
    const lat =
      tile.south +
      1 -
      Math.floor(index / HGT_SIDE_LENGTH) / (HGT_SIDE_LENGTH - 1);
    const lng = tile.west + (index % HGT_SIDE_LENGTH) / (HGT_SIDE_LENGTH - 1);
    const x = (lng - SAMPLE_START.lng) * METERS_PER_LNG_DEGREE;
    const y = (lat - SAMPLE_START.lat) * METERS_PER_DEGREE;
    if (Math.hypot(x, y) > TERRAIN_RADIUS_M) continue;
    bytes.writeInt16BE(
      Math.round(getElevationM(unwarpPoint([x, y]), anchors)),
      index * 2,
    );
  }
  return { fileName: `${getTileNameParts(tile).join("")}.hgt`, bytes };
}
