import type { OsmTags } from "@roundway/routing/osm/osm-visitor";
import type { Plan } from "./plan";
import {
  clipPolygon,
  getCenter,
  getLengthM,
  getPolarPoint,
  intersectLine,
  listEdges,
  listSegments,
  splitPolygon,
  type Point,
  type Polygon,
  type Segment,
} from "./plane";
import { RIVER_Y, sampleNoise } from "./terrain";
import { RADIAL_ROADS } from "./zones";

const [WEST_X, SOUTH_Y, EAST_X, NORTH_Y] = [-11_500, -10_500, 18_000, 13_000];
const MAP_OUTLINE: Polygon = [
  [WEST_X, SOUTH_Y],
  [EAST_X, SOUTH_Y],
  [EAST_X, NORTH_Y],
  [WEST_X, NORTH_Y],
];
const ORIGIN: Point = [0, 0];
const TOWN_EDGE_M = 2500;
/** The distance of each ring road's junctions along `RADIAL_ROADS`. */
const INNER_RING_M = [430, 370, 450, 420, 340, 440];
const OUTER_RING_M = [1650, 1380, 1600, 1750, 1450, 1700];
const INNER_RING_NAMES = [
  "Northgate",
  "Castle Wall",
  "Westgate",
  "Tanners' Wall",
  "Watergate",
  "Eastgate",
];
const OUTER_RING_NAMES = [
  "Victoria Avenue",
  "Beacon Avenue",
  "Western Avenue",
  "Station Avenue",
  "Southern Avenue",
  "Lakeside Avenue",
];
const TOWN_ROAD_TAGS = {
  surface: "asphalt",
  lit: "yes",
  sidewalk: "both",
  cycleway: "lane",
  maxspeed: "50",
};

const BANK_OFFSET_M = 62;
/** Each has the land on its left. */
const NORTH_BANK: Segment = [
  [WEST_X, RIVER_Y + BANK_OFFSET_M],
  [EAST_X, RIVER_Y + BANK_OFFSET_M],
];
const SOUTH_BANK: Segment = [
  [EAST_X, RIVER_Y - BANK_OFFSET_M],
  [WEST_X, RIVER_Y - BANK_OFFSET_M],
];
const SHARED_PATH_TAGS = {
  highway: "cycleway",
  foot: "designated",
  surface: "asphalt",
};
const FOOTBRIDGE_X_BY_NAME = {
  "Stowe Bridge": -9300,
  "Packhorse Bridge": -5800,
  "Weir Bridge": -2700,
  "Millers' Bridge": -330,
  "Swan Bridge": 360,
  "Heron Bridge": 2300,
  "Osier Bridge": 4400,
  "Ferry Bridge": 7600,
  "Hadley Bridge": 11_500,
  "Drovers' Bridge": 15_800,
};

/** Adds the river and the ring and radial roads. Returns the polygons between them. */
export function addMainRoads(plan: Plan): Polygon[] {
  addRiver(plan);
  const [innerRing, outerRing] = [INNER_RING_M, OUTER_RING_M].map((radiiM) =>
    RADIAL_ROADS.map(({ angleDeg }, index) =>
      getPolarPoint(angleDeg, radiiM[index]),
    ),
  );
  const sectors = RADIAL_ROADS.flatMap(({ angleDeg, name, highway }, index) => {
    const innerEdge = listEdges(innerRing)[index];
    const outerEdge = listEdges(outerRing)[index];
    const [gate, nextGate] = innerEdge;
    const borders: Segment[] = [
      [ORIGIN, gate],
      [nextGate, ORIGIN],
      [nextGate, gate],
    ];
    const townEdge = getPolarPoint(angleDeg, TOWN_EDGE_M);
    addRoad(plan, [gate, townEdge], { ...TOWN_ROAD_TAGS, highway, name });
    addRoad(plan, [townEdge, findMapEdge(townEdge)], {
      highway,
      name,
      surface: "asphalt",
      maxspeed: "70",
    });
    addRoad(plan, innerEdge, {
      ...TOWN_ROAD_TAGS,
      highway: "tertiary",
      name: INNER_RING_NAMES[index],
    });
    addRoad(plan, outerEdge, {
      ...TOWN_ROAD_TAGS,
      highway: "tertiary",
      name: OUTER_RING_NAMES[index],
    });
    return splitPolygon(borders.reduce(clipPolygon, MAP_OUTLINE), outerEdge);
  });
  return [
    ...addCrossroads(plan, innerRing),
    ...sectors
      .flatMap((sector) => [
        clipPolygon(sector, NORTH_BANK),
        clipPolygon(sector, SOUTH_BANK),
      ])
      .filter((polygon) => polygon.length > 0),
  ];
}

/** Returns where the ray from the origin through a point leaves the map. */
function findMapEdge([x, y]: Point): Point {
  const scale = Math.min(
    (x > 0 ? EAST_X : WEST_X) / x,
    (y > 0 ? NORTH_Y : SOUTH_Y) / y,
  );
  return [x * scale, y * scale];
}

function addCrossroads(plan: Plan, oldTown: Polygon): Polygon[] {
  let quarters = [oldTown];
  for (const [name, angleDeg] of [
    ["High Street", 4],
    ["Market Street", 88],
  ] as const) {
    const line: Segment = [ORIGIN, getPolarPoint(angleDeg, 100)];
    const ends = listEdges(oldTown).map((edge) => intersectLine(edge, line));
    plan.addFeature([...new Set(ends.filter((end) => end !== null))], {
      highway: "living_street",
      name,
      lit: "yes",
      surface: "paving_stones",
    });
    quarters = quarters.flatMap((quarter) => splitPolygon(quarter, line));
  }
  return quarters;
}

/** Adds a road, with a bridge where it crosses the river. */
function addRoad(plan: Plan, road: Segment, tags: OsmTags): void {
  const bridgeEnds = [NORTH_BANK, SOUTH_BANK]
    .map((bank) => intersectLine(road, bank))
    .filter((point) => point !== null)
    .sort((a, b) => getLengthM([road[0], a]) - getLengthM([road[0], b]));
  for (const section of listSegments([road[0], ...bridgeEnds, road[1]])) {
    const isBridge = Math.abs(getCenter(section)[1] - RIVER_Y) < BANK_OFFSET_M;
    plan.addFeature(
      section,
      isBridge ? { ...tags, bridge: "yes", layer: "1" } : tags,
    );
  }
}

function addRiver(plan: Plan): void {
  const [southShore, northShore] = [-1, 1].map((side) =>
    Array.from({ length: (EAST_X - WEST_X) / 50 + 1 }, (_, index): Point => {
      const x = WEST_X + index * 50;
      return [
        x,
        RIVER_Y + side * (35 + 13 * sampleNoise([x, 0], 320, 10 + side)),
      ];
    }),
  );
  plan.addArea([...NORTH_BANK, ...SOUTH_BANK], { landuse: "grass" });
  plan.addArea([...southShore, ...northShore.reverse()], {
    natural: "water",
    water: "river",
  });
  plan.addFeature(
    [
      [EAST_X, RIVER_Y],
      [WEST_X, RIVER_Y],
    ],
    { waterway: "river", name: "River Alder" },
  );
  plan.addFeature(NORTH_BANK, { ...SHARED_PATH_TAGS, name: "Riverside Walk" });
  plan.addFeature(SOUTH_BANK, {
    ...SHARED_PATH_TAGS,
    name: "Alder Towpath",
    surface: "compacted",
  });
  for (const [name, x] of Object.entries(FOOTBRIDGE_X_BY_NAME)) {
    plan.addFeature(
      [
        [x, RIVER_Y - BANK_OFFSET_M],
        [x, RIVER_Y + BANK_OFFSET_M],
      ],
      {
        ...SHARED_PATH_TAGS,
        bridge: "yes",
        layer: "1",
        name,
        "bridge:name": name,
      },
    );
  }
}
