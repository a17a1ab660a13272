import type { OsmTags } from "@roundway/routing/osm/osm-visitor";
import { addHillPark, addLakePark, addTownPark } from "./parks";
import type { Plan } from "./plan";
import {
  getCenter,
  getLengthM,
  getPointAlong,
  getPolarPoint,
  getSizeM,
  insetPolygon,
  listEdges,
  roundCorners,
  type Point,
  type Polygon,
} from "./plane";
import { SAMPLE_LANDMARK_NAMES, SAMPLE_TOWN_NAME } from "./sample-region";
import { VILLAGES } from "./zones";

/** Takes the first polygon around `point` that is no larger than `maxSizeM`. */
interface Site {
  name: string;
  point: Point;
  maxSizeM: number;
  addTo(plan: Plan, polygon: Polygon, name: string): void;
}

const MAX_BUILDING_UNIT_M = 14;
/** A nave with transepts, in units along and across its axis. */
const CROSS_FOOTPRINT: Point[] = [
  [-3, -1],
  [1, -1],
  [1, -2],
  [2.2, -2],
  [2.2, -1],
  [3.2, -1],
  [3.2, 1],
  [2.2, 1],
  [2.2, 2],
  [1, 2],
  [1, 1],
  [-3, 1],
];
const WINGED_FOOTPRINT: Point[] = [
  [-3, -2],
  [-1.5, -2],
  [-1.5, 0],
  [1.5, 0],
  [1.5, -2],
  [3, -2],
  [3, 1.8],
  [-3, 1.8],
];

/** Returns an `addTo` for one building on a lawn. */
function createBuildingSite(
  tags: OsmTags,
  footprint = WINGED_FOOTPRINT,
): Site["addTo"] {
  return (plan, polygon, name) => {
    const [front] = listEdges(polygon).sort(
      (a, b) => getLengthM(b) - getLengthM(a),
    );
    const center = getCenter(polygon);
    const axisEnd: Point = [
      center[0] + front[1][0] - front[0][0],
      center[1] + front[1][1] - front[0][1],
    ];
    const unitM = Math.min(MAX_BUILDING_UNIT_M, getSizeM(polygon) / 11);
    plan.addArea(insetPolygon(polygon, 7), { landuse: "grass" });
    plan.addArea(
      footprint.map(([along, across]) =>
        getPointAlong(
          [center, axisEnd],
          (along * unitM) / getLengthM(front),
          across * unitM,
        ),
      ),
      { ...tags, building: "yes", name },
    );
    plan.addFeature([getCenter(front), center], {
      highway: "footway",
      surface: "paving_stones",
    });
  };
}

/** Returns an `addTo` for a paved square around a point of interest. */
function createSquareSite(centerTags: OsmTags): Site["addTo"] {
  return (plan, polygon, name) => {
    const center = getCenter(polygon);
    plan.addArea(insetPolygon(polygon, 5), {
      place: "square",
      highway: "pedestrian",
      area: "yes",
      name,
    });
    plan.addFeature([center], centerTags);
    for (const corner of polygon) {
      plan.addFeature([corner, center], {
        highway: "footway",
        surface: "paving_stones",
        lit: "yes",
      });
    }
  };
}

function addStadium(plan: Plan, polygon: Polygon, name: string): void {
  plan.addArea(insetPolygon(polygon, 8), { leisure: "stadium", name });
  plan.addArea(roundCorners(insetPolygon(polygon, 30)), { leisure: "pitch" });
}

const addChurch = createBuildingSite(
  { amenity: "place_of_worship" },
  CROSS_FOOTPRINT,
);
const addSchool = createBuildingSite({ amenity: "school" });

export const LAKE_SITE: Site = {
  name: SAMPLE_LANDMARK_NAMES.lake,
  point: [1750, 50],
  maxSizeM: 1150,
  addTo: addLakePark,
};
export const HILL_SITE: Site = {
  name: "Beacon Hill",
  point: [-750, 1500],
  maxSizeM: 1050,
  addTo: addHillPark,
};

export const SITES: Site[] = [
  LAKE_SITE,
  HILL_SITE,
  ...(
    [
      [SAMPLE_LANDMARK_NAMES.park, [-700, 50], 720, addTownPark],
      ["Abbey Gardens", [300, 650], 420, addTownPark],
      ["Southbank Park", [350, -850], 560, addTownPark],
      ["Jubilee Fields", [-750, -1750], 560, addTownPark],
      ["Thornby Green", [950, 1550], 480, addTownPark],
      [
        "Market Square",
        [30, 30],
        110,
        createSquareSite({ amenity: "fountain", name: "Market Fountain" }),
      ],
      [
        "Founders' Square",
        [-220, -190],
        110,
        createSquareSite({
          historic: "monument",
          name: SAMPLE_LANDMARK_NAMES.monument,
        }),
      ],
      ["St Brigid's Cathedral", [-130, 170], 150, addChurch],
      [
        "Town Hall",
        [170, -90],
        120,
        createBuildingSite({ amenity: "townhall" }),
      ],
      [
        `${SAMPLE_TOWN_NAME} Museum`,
        [560, -250],
        170,
        createBuildingSite({ tourism: "museum" }),
      ],
      [
        `${SAMPLE_TOWN_NAME} University`,
        [-250, 850],
        260,
        createBuildingSite({ amenity: "university" }),
      ],
      ["Eastfield School", [1000, 350], 200, addSchool],
      ["Millbrook School", [-1700, 300], 200, addSchool],
      ["Riverside Stadium", [-400, -850], 280, addStadium],
      [
        SAMPLE_LANDMARK_NAMES.distant,
        getPolarPoint(35.2, 20_000),
        320,
        createBuildingSite({ historic: "castle", tourism: "attraction" }),
      ],
    ] as const
  ).map(([name, point, maxSizeM, addTo]) => ({ name, point, maxSizeM, addTo })),
  ...VILLAGES.map(({ name, point: [x, y] }): Site => ({
    name: `${name} Church`,
    point: [x + 25, y - 5],
    maxSizeM: 130,
    addTo: addChurch,
  })),
];

const NAMED_POINTS: [name: string, Point, OsmTags][] = [
  [SAMPLE_TOWN_NAME, [40, 230], { place: "town" }],
  ["Old Town", [90, -200], { place: "quarter" }],
  ["Eastfield", [950, 50], { place: "suburb" }],
  ["Abbeyside", [550, 1050], { place: "suburb" }],
  ["College Hill", [-520, 760], { place: "suburb" }],
  ["Millbrook", [-1750, -50], { place: "suburb" }],
  ["Southbank", [-300, -1200], { place: "suburb" }],
  ["Osier End", [850, -1650], { place: "suburb" }],
  ["Café Crème", [-60, 12], { amenity: "cafe" }],
  ["The Ferryman", [330, -480], { amenity: "pub" }],
  ["Millstone Bakery", [-14, -120], { shop: "bakery" }],
];

export function addNamedPoints(plan: Plan): void {
  for (const [name, point, tags] of NAMED_POINTS)
    plan.addFeature([point], { ...tags, name });
  for (const { name, point } of VILLAGES)
    plan.addFeature([point], { place: "village", name });
}
